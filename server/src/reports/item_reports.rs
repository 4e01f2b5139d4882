//! Items sold by day, and the ranking over a range.

use std::borrow::Cow;
use std::collections::HashMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QuerySelect,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::day_range::DayRange;
use crate::access::AuthorizedShop;
use crate::database::build_statement;
use crate::entities::{daily_item_report, report_progress};
use crate::state::AppState;

const TOP_ITEM_COUNT: usize = 10;

/// Builds the stale days of one shop. Concurrent calls write days in the same order, so they do
/// not deadlock, and the newer version wins. A negative price marks a refunded quantity.
const BUILD_SQL: &str = r#"
    INSERT INTO daily_item_report
    SELECT report.shop_id, report.day, report.invoices_version, items.*
    FROM daily_report report
    CROSS JOIN LATERAL (
        SELECT coalesce(json_agg(json_build_array(name, quantity, amount)), '[]')
        FROM (
            SELECT line."itemName" COLLATE "C" AS name,
                   (sum(CASE WHEN line."unitPrice" < 0 THEN -line.qty ELSE line.qty END) * 1000)::bigint AS quantity,
                   sum(line.amount)::bigint AS amount
            FROM invoice, jsonb_to_recordset(invoice.lines) AS line (
                "itemName" text, qty numeric, "unitPrice" bigint, amount bigint, "isAdjustment" boolean)
            WHERE invoice.shop_id = report.shop_id AND invoice.shift_day = report.day
              AND invoice.status <> 'deleted' AND NOT line."isAdjustment"
            GROUP BY 1
        ) item
    ) items
    WHERE report.shop_id = $1 AND report.day BETWEEN $2 AND $3
      AND report.invoices_version > coalesce((
          SELECT invoices_version FROM daily_item_report WHERE shop_id = $1 AND day = report.day), 0)
    ORDER BY report.day
    ON CONFLICT (shop_id, day) DO UPDATE
    SET invoices_version = excluded.invoices_version, items = excluded.items
    WHERE excluded.invoices_version > daily_item_report.invoices_version"#;

/// Locks the next shop after `$1` whose invoices changed since the job last built it.
const CLAIM_SQL: &str = "
    SELECT shop_id, (topic_versions ->> 'invoices')::bigint AS invoices_version
    FROM report_progress JOIN shop ON shop.id = shop_id
    WHERE shop_id > $1 AND (topic_versions ->> 'invoices')::bigint > report_progress.invoices_version
    ORDER BY shop_id LIMIT 1
    FOR UPDATE OF report_progress SKIP LOCKED";

/// An element of `daily_item_report.items`: the name, the quantity in thousandths and the amount.
/// The name is borrowed, because a year repeats each one hundreds of times.
#[derive(Deserialize)]
struct SoldItem<'a>(#[serde(borrow)] Cow<'a, str>, i64, i64);

#[derive(Serialize, ToSchema)]
pub struct TopItem {
    name: String,
    qty: Decimal,
    amount: i64,
}

/// The scheduled job. It builds the reports of locked shops too.
pub async fn build_stale_reports(state: AppState) -> anyhow::Result<()> {
    let all_days = DayRange {
        from: NaiveDate::from_yo_opt(1, 1).unwrap(),
        to: NaiveDate::from_yo_opt(9999, 1).unwrap(),
    };
    let mut last_shop_id = Uuid::nil();
    loop {
        let transaction = state.database.begin().await?;
        let claim = report_progress::Entity::find()
            .from_raw_sql(build_statement(CLAIM_SQL, [last_shop_id.into()]));
        let Some(progress) = claim.one(&transaction).await? else {
            return Ok(transaction.commit().await?);
        };
        last_shop_id = progress.shop_id;
        build_stale_days(&transaction, progress.shop_id, all_days).await?;
        report_progress::ActiveModel::from(progress)
            .reset_all()
            .update(&transaction)
            .await?;
        transaction.commit().await?;
    }
}

async fn build_stale_days(
    connection: &impl ConnectionTrait,
    shop_id: Uuid,
    range: DayRange,
) -> Result<(), DbErr> {
    let values = [shop_id.into(), range.from.into(), range.to.into()];
    connection
        .execute_raw(build_statement(BUILD_SQL, values))
        .await?;
    Ok(())
}

/// Ranks by amount over the whole range, after building any day that is stale.
pub async fn load_top_items(
    state: &AppState,
    authorized: &AuthorizedShop,
    range: DayRange,
) -> Result<Vec<TopItem>, DbErr> {
    build_stale_days(&state.database, authorized.shop.id, range).await?;
    let items_by_day: Vec<String> = daily_item_report::Entity::find()
        .select_only()
        .expr(Expr::cust("items::text"))
        .filter(daily_item_report::Column::ShopId.eq(authorized.shop.id))
        .filter(daily_item_report::Column::Day.between(range.from, range.to))
        .into_tuple()
        .all(&state.database)
        .await?;

    let mut totals_by_name: HashMap<Cow<str>, (i64, i64)> = HashMap::new();
    for json in &items_by_day {
        let items: Vec<SoldItem> =
            serde_json::from_str(json).map_err(|error| DbErr::Json(error.to_string()))?;
        for SoldItem(name, quantity, amount) in items {
            let (total_quantity, total_amount) = totals_by_name.entry(name).or_default();
            *total_quantity += quantity;
            *total_amount += amount;
        }
    }
    let mut items: Vec<_> = totals_by_name
        .into_iter()
        .filter(|(_, totals)| *totals != (0, 0))
        .collect();
    items.sort_by_cached_key(|(name, (_, amount))| (-amount, name.clone()));
    let top_items = items
        .into_iter()
        .take(TOP_ITEM_COUNT)
        .map(|(name, (quantity, amount))| TopItem {
            name: name.into_owned(),
            qty: Decimal::new(quantity, 3),
            amount,
        });
    Ok(top_items.collect())
}

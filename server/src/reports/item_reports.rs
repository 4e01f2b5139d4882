//! Builds the items sold in each day and each month.

use std::ops::Range;

use chrono::NaiveDate;
use sea_orm::{ActiveModelTrait, ConnectionTrait, DbErr, EntityTrait};
use uuid::Uuid;

use super::day_range::DayRange;
use crate::database::build_statement;
use crate::entities::report_progress;
use crate::state::AppState;

/// Builds the stale days of one shop. Concurrent calls write days in the same order, so they do
/// not deadlock, and the newer version wins. A negative price marks a refunded quantity.
const BUILD_DAYS_SQL: &str = r#"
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

/// Builds the stale months of one shop from its days, with the same order and version rule.
const BUILD_MONTHS_SQL: &str = r#"
    INSERT INTO monthly_item_report
    SELECT $1, month.first_day, month.invoices_version, (
        SELECT coalesce(json_agg(json_build_array(name, quantity, amount)), '[]')
        FROM (
            SELECT (item ->> 0) COLLATE "C" AS name,
                   sum((item ->> 1)::bigint) AS quantity, sum((item ->> 2)::bigint) AS amount
            FROM daily_item_report, json_array_elements(items) item
            WHERE shop_id = $1 AND day >= month.first_day AND day < (month.first_day + interval '1 month')::date
            GROUP BY 1
        ) item)
    FROM (
        SELECT date_trunc('month', day::timestamp)::date AS first_day, sum(invoices_version)::bigint AS invoices_version
        FROM daily_item_report WHERE shop_id = $1 AND day >= $2 AND day < $3
        GROUP BY 1
    ) month
    WHERE month.invoices_version > coalesce((
        SELECT invoices_version FROM monthly_item_report WHERE shop_id = $1 AND first_day = month.first_day), 0)
    ORDER BY month.first_day
    ON CONFLICT (shop_id, first_day) DO UPDATE
    SET invoices_version = excluded.invoices_version, items = excluded.items
    WHERE excluded.invoices_version > monthly_item_report.invoices_version"#;

/// Locks the next shop after `$1` whose invoices changed since the job last built it.
const CLAIM_SQL: &str = "
    SELECT shop_id, (topic_versions ->> 'invoices')::bigint AS invoices_version
    FROM report_progress JOIN shop ON shop.id = shop_id
    WHERE shop_id > $1 AND (topic_versions ->> 'invoices')::bigint > report_progress.invoices_version
    ORDER BY shop_id LIMIT 1
    FOR UPDATE OF report_progress SKIP LOCKED";

/// The scheduled job. It builds the reports of locked shops too.
pub async fn build_stale_reports(state: AppState) -> anyhow::Result<()> {
    let all_days = DayRange {
        from: NaiveDate::from_yo_opt(1, 1).unwrap(),
        to: NaiveDate::from_yo_opt(9999, 1).unwrap(),
    };
    // The current month changes with every sale, and few ranges include all of it.
    let past_days = DayRange {
        to: state.clock.now().date_naive(),
        ..all_days
    };
    let past_months = past_days.get_whole_months();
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
        build_stale_months(&transaction, progress.shop_id, &past_months).await?;
        report_progress::ActiveModel::from(progress)
            .reset_all()
            .update(&transaction)
            .await?;
        transaction.commit().await?;
    }
}

pub async fn build_stale_days(
    connection: &impl ConnectionTrait,
    shop_id: Uuid,
    range: DayRange,
) -> Result<(), DbErr> {
    let values = [shop_id.into(), range.from.into(), range.to.into()];
    connection
        .execute_raw(build_statement(BUILD_DAYS_SQL, values))
        .await?;
    Ok(())
}

/// `months` starts and ends on the first day of a month. Build its days first.
pub async fn build_stale_months(
    connection: &impl ConnectionTrait,
    shop_id: Uuid,
    months: &Range<NaiveDate>,
) -> Result<(), DbErr> {
    if !months.is_empty() {
        let values = [shop_id.into(), months.start.into(), months.end.into()];
        connection
            .execute_raw(build_statement(BUILD_MONTHS_SQL, values))
            .await?;
    }
    Ok(())
}

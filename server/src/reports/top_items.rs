//! The ranking of items over a range of days.

use std::borrow::Cow;
use std::collections::HashMap;

use rust_decimal::Decimal;
use sea_orm::{ConnectionTrait, DbErr};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::day_range::DayRange;
use super::item_reports::{build_stale_days, build_stale_months};
use crate::access::AuthorizedShop;
use crate::database::{Database, build_statement};

const TOP_ITEM_COUNT: usize = 10;

/// The range `$2` to `$3`, as its whole months from `$4` up to `$5`, and the days around them.
const ITEMS_SQL: &str = "
    SELECT items::text FROM monthly_item_report WHERE shop_id = $1 AND first_day >= $4 AND first_day < $5
    UNION ALL
    SELECT items::text FROM daily_item_report WHERE shop_id = $1 AND day BETWEEN $2 AND least($3, $4 - 1)
    UNION ALL
    SELECT items::text FROM daily_item_report WHERE shop_id = $1 AND day BETWEEN $5 AND $3";

/// An element of a report's `items`: the name, the quantity in thousandths and the amount.
/// The name is borrowed, because every report repeats it.
#[derive(Deserialize)]
struct SoldItem<'a>(#[serde(borrow)] Cow<'a, str>, i64, i64);

#[derive(Serialize, ToSchema)]
pub struct TopItem {
    name: String,
    qty: Decimal,
    amount: i64,
}

/// Ranks by amount over the whole range, after building any report that is stale.
pub async fn load_top_items(
    database: &Database,
    authorized: &AuthorizedShop,
    range: DayRange,
) -> Result<Vec<TopItem>, DbErr> {
    let (shop_id, months) = (authorized.shop.id, range.get_whole_months());
    build_stale_days(database, shop_id, range).await?;
    build_stale_months(database, shop_id, &months).await?;
    let values = [
        shop_id.into(),
        range.from.into(),
        range.to.into(),
        months.start.into(),
        months.end.into(),
    ];
    let rows = database
        .query_all_raw(build_statement(ITEMS_SQL, values))
        .await?;
    let reports = rows.iter().map(|row| row.try_get_by_index(0));
    rank_items(&reports.collect::<Result<Vec<String>, _>>()?)
}

fn rank_items(reports: &[String]) -> Result<Vec<TopItem>, DbErr> {
    let mut totals_by_name: HashMap<Cow<str>, (i64, i64)> = HashMap::new();
    for json in reports {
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

//! Reads the stored figures behind any number of summaries in one statement.

use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{DbErr, FromQueryResult};
use uuid::Uuid;

use super::shop_clock::ShopClock;
use crate::database::{Database, build_statement};
use crate::entities::daily_report::RevenueByHour;
use crate::entities::rejected_change;

/// Today's sales come from `daily_report`. The only invoices read are one hour's, from last week.
const FIGURES_SQL: &str = "
    SELECT
        coalesce(today.revenue, 0) AS revenue,
        coalesce(today.invoice_count, 0) AS invoice_count,
        coalesce(today.revenue_by_hour, '{}') AS revenue_by_hour,
        coalesce(today.item_cancel_count, 0) AS item_cancel_count,
        coalesce(today.invoice_edit_count, 0) AS invoice_edit_count,
        coalesce(today.invoice_delete_count, 0) AS invoice_delete_count,
        (SELECT revenue_by_hour FROM daily_report
         WHERE shop_id = request.shop_id AND day = request.day - 7 AND invoice_count > 0
        ) AS last_week_revenue_by_hour,
        (SELECT coalesce(sum(total), 0)::bigint FROM invoice
         WHERE shop_id = request.shop_id AND shift_day = request.day - 7
           AND created_at BETWEEN request.last_week_time - interval '1 hour' AND request.last_week_time
           AND shift_hour = request.hour AND status <> 'deleted'
        ) AS last_week_partial_hour_revenue,
        (SELECT count(*) FROM inventory_item WHERE shop_id = request.shop_id AND is_low
        ) AS low_stock_count,
        (SELECT count(*) FROM rejected_change WHERE shop_id = request.shop_id AND rejected_at > $5
        ) AS rejected_change_count
    FROM unnest($1::uuid[], $2::date[], $3::integer[], $4::timestamptz[])
        WITH ORDINALITY AS request (shop_id, day, hour, last_week_time, index)
    LEFT JOIN LATERAL (
        SELECT * FROM daily_report WHERE shop_id = request.shop_id AND day = request.day LIMIT 1
    ) today ON true
    ORDER BY request.index";

#[derive(FromQueryResult)]
pub struct StoredFigures {
    pub revenue: i64,
    pub invoice_count: i64,
    pub revenue_by_hour: RevenueByHour,
    pub item_cancel_count: i64,
    pub invoice_edit_count: i64,
    pub invoice_delete_count: i64,
    /// `None` if the shop did not trade on that day.
    pub last_week_revenue_by_hour: Option<RevenueByHour>,
    pub last_week_partial_hour_revenue: i64,
    pub low_stock_count: i64,
    pub rejected_change_count: i64,
}

/// Returns one row for each of `shops`, in the same order.
pub async fn load_figures(
    database: &Database,
    shops: &[(Uuid, ShopClock)],
    now: DateTime<Utc>,
) -> Result<Vec<StoredFigures>, DbErr> {
    let clocks = || shops.iter().map(|(_, clock)| clock);
    let shop_ids: Vec<Uuid> = shops.iter().map(|(shop_id, _)| *shop_id).collect();
    let days: Vec<NaiveDate> = clocks().map(ShopClock::get_current_shift_day).collect();
    let hours: Vec<i32> = clocks()
        .map(|clock| clock.get_shift_hour(clock.get_shop_time()))
        .collect();
    let last_week_times: Vec<_> = clocks().map(ShopClock::get_same_time_last_week).collect();
    let values = [
        shop_ids.into(),
        days.into(),
        hours.into(),
        last_week_times.into(),
        (now - rejected_change::RETENTION).into(),
    ];
    StoredFigures::find_by_statement(build_statement(FIGURES_SQL, values))
        .all(database)
        .await
}

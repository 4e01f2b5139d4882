//! The summary of a shop: the body of `shop:state` and of a chain overview card.

use chrono::{DateTime, NaiveDate, SecondsFormat, Utc};
use sea_orm::{DbErr, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::shop_clock::ShopClock;
use super::summary_query::{StoredFigures, load_figures};
use crate::database::{Database, build_statement};
use crate::entities::daily_report::RevenueByHour;
use crate::entities::shop::{self, TopicVersions};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum AgentStatus {
    Online,
    Offline,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LastWeekComparison {
    revenue_at_same_time: i64,
    revenue_by_hour: RevenueByHour,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopSummary {
    pub id: Uuid,
    name: String,
    timezone: String,
    /// `HH:mm` in `timezone`.
    shift_day_start_time: String,
    photo_url: Option<String>,
    reporting_enabled: bool,
    agent_status: AgentStatus,
    /// Null if the shop has never synced.
    last_sync_at: Option<DateTime<Utc>>,
    pending_change_count: i64,
    rejected_change_count: i64,
    /// Positive when the shop's clock is ahead.
    clock_offset_seconds: i64,
    has_clock_warning: bool,
    shift_day: NaiveDate,
    /// In server time.
    shift_day_ends_at: DateTime<Utc>,
    /// On the scale of `revenueByHour`.
    current_hour: i32,
    table_count: i64,
    /// Occupied and awaiting payment.
    occupied_table_count: i64,
    awaiting_payment_table_count: i64,
    revenue: i64,
    invoice_count: i64,
    unpaid_amount: i64,
    revenue_by_hour: RevenueByHour,
    /// Null without online reporting, or if the shop did not trade seven days ago.
    last_week: Option<LastWeekComparison>,
    item_cancel_count: i64,
    invoice_edit_count: i64,
    invoice_delete_count: i64,
    low_stock_count: i64,
    version: i64,
    topic_versions: TopicVersions,
    /// The database's time, always with six decimals. Keep the summary with the latest one.
    #[schema(format = DateTime)]
    computed_at: String,
    /// The server time at which this summary changes even if the shop sends nothing.
    #[serde(skip)]
    pub expires_at: DateTime<Utc>,
}

/// A shop row with the database's time of reading it.
#[derive(FromQueryResult)]
pub struct ShopSnapshot {
    #[sea_orm(nested)]
    shop: shop::Model,
    read_at: DateTime<Utc>,
}

/// Shops that no longer exist are left out.
pub async fn load_summaries(
    database: &Database,
    shop_ids: Vec<Uuid>,
    now: DateTime<Utc>,
) -> Result<Vec<ShopSummary>, DbErr> {
    let sql = "SELECT *, statement_timestamp() AS read_at FROM shop WHERE id = ANY ($1)";
    let statement = build_statement(sql, [shop_ids.into()]);
    let snapshots = ShopSnapshot::find_by_statement(statement)
        .all(database)
        .await?;
    compute_summaries(database, snapshots, now).await
}

/// Returns one summary for each snapshot, in the same order.
pub async fn compute_summaries(
    database: &Database,
    snapshots: Vec<ShopSnapshot>,
    now: DateTime<Utc>,
) -> Result<Vec<ShopSummary>, DbErr> {
    let clocks: Vec<_> = snapshots
        .iter()
        .map(|snapshot| (snapshot.shop.id, ShopClock::new(&snapshot.shop, now)))
        .collect();
    let figures = load_figures(database, &clocks, now).await?;
    let inputs = snapshots.into_iter().zip(clocks).zip(figures);
    Ok(inputs
        .map(|((snapshot, (_, clock)), figures)| build_summary(snapshot, &clock, figures))
        .collect())
}

pub fn build_shop_photo_url(shop_id: Uuid, photo_name: &str) -> String {
    format!("/v1/shops/{shop_id}/photos/{photo_name}")
}

fn build_summary(
    ShopSnapshot { shop, read_at }: ShopSnapshot,
    clock: &ShopClock,
    figures: StoredFigures,
) -> ShopSummary {
    let current_hour = clock.get_shift_hour(clock.get_shop_time());
    let shift_day_ends_at = clock.get_rollover_time();
    let floor = shop.floor_totals;
    let time_charges = floor
        .timers
        .values()
        .map(|timer| timer.compute_charge(clock.get_charge_time()).amount);
    let expires_at = floor
        .timers
        .values()
        .filter_map(|timer| timer.get_next_charge_time(clock))
        .chain(clock.get_online_deadline())
        .fold(shift_day_ends_at, DateTime::min);
    let last_week = figures
        .last_week_revenue_by_hour
        .filter(|_| shop.reporting_enabled)
        .map(|revenue_by_hour| {
            let whole_hours_revenue: i64 = revenue_by_hour
                .0
                .range(..current_hour)
                .map(|(_, revenue)| revenue)
                .sum();
            LastWeekComparison {
                revenue_at_same_time: whole_hours_revenue + figures.last_week_partial_hour_revenue,
                revenue_by_hour,
            }
        });

    ShopSummary {
        id: shop.id,
        name: shop.name,
        timezone: shop.timezone.to_string(),
        shift_day_start_time: shop.shift_day_start_time.format("%H:%M").to_string(),
        photo_url: shop
            .photo_name
            .map(|name| build_shop_photo_url(shop.id, &name)),
        reporting_enabled: shop.reporting_enabled,
        agent_status: if clock.is_online() {
            AgentStatus::Online
        } else {
            AgentStatus::Offline
        },
        last_sync_at: shop.last_sync_at,
        pending_change_count: shop.pending_change_count,
        rejected_change_count: figures.rejected_change_count,
        clock_offset_seconds: shop.clock_offset_seconds,
        has_clock_warning: clock.has_warning(),
        shift_day: clock.get_current_shift_day(),
        shift_day_ends_at,
        current_hour,
        table_count: floor.table_count,
        occupied_table_count: floor.occupied_count,
        awaiting_payment_table_count: floor.awaiting_payment_count,
        revenue: figures.revenue,
        invoice_count: figures.invoice_count,
        unpaid_amount: time_charges.fold(floor.item_total, i64::saturating_add),
        revenue_by_hour: figures.revenue_by_hour,
        last_week,
        item_cancel_count: figures.item_cancel_count,
        invoice_edit_count: figures.invoice_edit_count,
        invoice_delete_count: figures.invoice_delete_count,
        low_stock_count: figures.low_stock_count,
        version: shop.version,
        topic_versions: shop.topic_versions,
        computed_at: read_at.to_rfc3339_opts(SecondsFormat::Micros, true),
        expires_at,
    }
}

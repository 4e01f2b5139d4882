//! Compares a closed shift's totals in the shop software with the invoices that have synced.

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Days, Utc};
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;

use super::feed::{Activity, load_activity};
use crate::access::{AuthorizedShop, ShopPath, ShopRecordPath};
use crate::database::build_statement;
use crate::entities::activity::{self, ShiftTotals};
use crate::error::ApiResult;
use crate::http::extract::Path;
use crate::state::AppState;

/// Invoices count as they stood at the close, so a later edit or deletion is not a sync gap.
/// A revision without a time of its own is later only if it arrived after the close did ($6).
const SYNCED_TOTALS_SQL: &str = "
    SELECT coalesce(sum(revenue), 0)::bigint AS revenue, count(revenue) AS invoice_count
    FROM (
        SELECT CASE WHEN later.revision IS NOT NULL THEN later.previous_revenue
                    WHEN invoice.status <> 'deleted' THEN invoice.total END AS revenue
        FROM invoice
        LEFT JOIN LATERAL (
            SELECT revision, previous_revenue FROM invoice_revision
            WHERE shop_id = invoice.shop_id AND invoice_id = invoice.id AND occurred_at > $3
              AND (has_sent_time OR occurred_at > $6)
            ORDER BY revision LIMIT 1
        ) later ON true
        WHERE shop_id = $1 AND created_at BETWEEN $2 AND $3 AND shift_day BETWEEN $4 AND $5
    ) invoices_at_close";

#[derive(Default, FromQueryResult)]
struct SyncedTotals {
    revenue: i64,
    invoice_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShiftSummary {
    #[serde(flatten)]
    totals: ShiftTotals,
    closed_at: DateTime<Utc>,
    /// Counted minus expected.
    cash_difference: i64,
    synced_revenue: i64,
    synced_invoice_count: i64,
    /// The shop software's revenue minus the server's. May be negative.
    unsynced_revenue: i64,
    unsynced_invoice_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct ActivityDetail {
    #[serde(flatten)]
    activity: Activity,
    /// Null unless this is a shift close that carried totals.
    shift: Option<ShiftSummary>,
    version: i64,
}

/// One activity, with its shift summary.
#[utoipa::path(get, path = "/v1/shops/{shopId}/activities/{id}", tag = "activities",
    params(ShopPath, ShopRecordPath), responses((status = OK, body = ActivityDetail)))]
pub async fn get_activity(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Path(path): Path<ShopRecordPath>,
) -> ApiResult<Json<ActivityDetail>> {
    let row = load_activity(&state, &authorized, path.id).await?;
    let shift = match row.activity.shift.clone() {
        Some(totals) => Some(build_summary(&state, &authorized, totals, &row.activity).await?),
        None => None,
    };
    Ok(Json(ActivityDetail {
        activity: row.into(),
        shift,
        version: authorized.shop.version,
    }))
}

async fn build_summary(
    state: &AppState,
    authorized: &AuthorizedShop,
    totals: ShiftTotals,
    close: &activity::Model,
) -> ApiResult<ShiftSummary> {
    let closed_at = close.occurred_at;
    // A day of margin on each side covers a timezone or start time that has changed since.
    let clock = authorized.get_clock();
    let first_day = clock.get_shift_day(totals.opened_at) - Days::new(1);
    let last_day = clock.get_shift_day(closed_at) + Days::new(1);
    let values = [
        authorized.shop.id.into(),
        totals.opened_at.into(),
        closed_at.into(),
        first_day.into(),
        last_day.into(),
        close.received_at.into(),
    ];
    let synced = SyncedTotals::find_by_statement(build_statement(SYNCED_TOTALS_SQL, values))
        .one(&state.database)
        .await?
        .unwrap_or_default();
    Ok(ShiftSummary {
        closed_at,
        cash_difference: totals.counted_cash - totals.expected_cash,
        synced_revenue: synced.revenue,
        synced_invoice_count: synced.invoice_count,
        unsynced_revenue: totals.revenue - synced.revenue,
        unsynced_invoice_count: totals.invoice_count - synced.invoice_count,
        totals,
    })
}

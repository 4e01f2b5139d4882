use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, EntityTrait, FromQueryResult, QueryFilter, QuerySelect};
use serde::Serialize;
use utoipa::ToSchema;

use super::feed::{TIME_INDEX_PREDICATE, build_range_condition};
use crate::access::{AuthorizedShop, ShopPath};
use crate::entities::activity::{self, Column};
use crate::error::ApiResult;
use crate::http::extract::Query;
use crate::reports::day_range::{DayRange, OptionalRangeQuery};
use crate::state::AppState;

/// The column prefix of each category in `StaffTotals`, and the activities that it counts.
const CATEGORY_CONDITIONS: [(&str, &str); 3] = [
    ("cancelled", "activity_type = 'item_cancel'"),
    (
        "edit_reduction",
        "activity_type = 'invoice_edit' AND amount < 0",
    ),
    (
        "deleted",
        "activity_type = 'invoice_delete' AND amount >= 0",
    ),
];

/// Amounts are positive.
#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
struct StaffTotals {
    staff_name: String,
    cancelled_amount: i64,
    cancelled_count: i64,
    /// Only edits that lowered an invoice's total.
    edit_reduction_amount: i64,
    edit_reduction_count: i64,
    /// Without deleted refunds, which raise revenue.
    deleted_amount: i64,
    deleted_count: i64,
    total_amount: i64,
}

#[derive(Serialize, ToSchema)]
pub struct StaffSummary {
    from: NaiveDate,
    to: NaiveDate,
    /// Largest total first.
    items: Vec<StaffTotals>,
    version: i64,
}

/// Cancellations, reductions and deletions by staff member.
///
/// Covers the current shift day. Any other range needs online reporting.
#[utoipa::path(get, path = "/v1/shops/{shopId}/staff-summary", tag = "activities",
    params(ShopPath, OptionalRangeQuery), responses((status = OK, body = StaffSummary)))]
pub async fn get_staff_summary(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Query(query): Query<OptionalRangeQuery>,
) -> ApiResult<Json<StaffSummary>> {
    let shift_day = authorized.get_current_shift_day();
    let today = DayRange {
        from: shift_day,
        to: shift_day,
    };
    let range = query.parse_range()?.unwrap_or(today);
    if range != today {
        authorized.require_reporting()?;
    }

    let is_counted = CATEGORY_CONDITIONS
        .map(|(_, condition)| condition)
        .join(" OR ");
    let mut select = activity::Entity::find()
        .select_only()
        .column(Column::StaffName)
        .column_as(
            Expr::cust("coalesce(sum(abs(amount)), 0)::bigint"),
            "total_amount",
        )
        .filter(Column::ShopId.eq(authorized.shop.id))
        .filter(build_range_condition(range))
        .filter(Expr::cust(TIME_INDEX_PREDICATE))
        .filter(Expr::cust(format!("({is_counted})")))
        .group_by(Column::StaffName);
    for (prefix, condition) in CATEGORY_CONDITIONS {
        let amount = format!("coalesce(sum(abs(amount)) FILTER (WHERE {condition}), 0)::bigint");
        select = select
            .column_as(Expr::cust(amount), format!("{prefix}_amount"))
            .column_as(
                Expr::cust(format!("count(*) FILTER (WHERE {condition})")),
                format!("{prefix}_count"),
            );
    }
    let mut items = select
        .into_model::<StaffTotals>()
        .all(&state.database)
        .await?;
    items.sort_by(|left, right| {
        right
            .total_amount
            .cmp(&left.total_amount)
            .then_with(|| left.staff_name.cmp(&right.staff_name))
    });
    Ok(Json(StaffSummary {
        from: range.from,
        to: range.to,
        items,
        version: authorized.shop.version,
    }))
}

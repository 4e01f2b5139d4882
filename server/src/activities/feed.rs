use axum::Json;
use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, FromQueryResult, QueryFilter, QuerySelect, Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::access::{AuthorizedShop, ShopPath};
use crate::entities::activity::{self, ActivityType, Column};
use crate::error::{ApiError, ApiResult};
use crate::fields::{Name, Timestamp};
use crate::http::extract::Query;
use crate::http::pagination::{Page, PageQuery, build_position_expression};
use crate::reports::day_range::{DayRange, OptionalRangeQuery};
use crate::shops::shop_clock::get_possible_time_range;
use crate::state::AppState;

/// What `target_ref` is called in the shop. Null while that record has not synced.
pub const TARGET_LABEL_SQL: &str = "
    CASE split_part(activity.target_ref, ':', 1)
        WHEN 'session' THEN (SELECT table_name FROM table_session
            WHERE shop_id = activity.shop_id AND id = substr(activity.target_ref, length('session:') + 1))
        WHEN 'table' THEN (SELECT name FROM dining_table
            WHERE shop_id = activity.shop_id AND id = substr(activity.target_ref, length('table:') + 1))
        WHEN 'invoice' THEN (SELECT number FROM invoice
            WHERE shop_id = activity.shop_id AND id = substr(activity.target_ref, length('invoice:') + 1))
        WHEN 'shift' THEN nullif(substr(activity.target_ref, length('shift:') + 1), '')
    END";

/// Always true. It enables the index on time alone, for queries without a type or staff filter.
pub const TIME_INDEX_PREDICATE: &str = "activity.id <> ''";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Activity {
    id: String,
    #[serde(rename = "type")]
    activity_type: ActivityType,
    staff_name: String,
    /// `session:<id>`, `table:<id>`, `invoice:<id>` or `shift:<label>`.
    target_ref: String,
    /// The table's name, the invoice's number or the shift's label.
    target_label: Option<String>,
    amount: Option<i64>,
    note: String,
    occurred_at: DateTime<Utc>,
    shift_day: NaiveDate,
    has_shift_summary: bool,
}

#[derive(FromQueryResult)]
pub struct LabelledActivity {
    #[sea_orm(nested)]
    pub activity: activity::Model,
    pub target_label: Option<String>,
}

impl From<LabelledActivity> for Activity {
    fn from(
        LabelledActivity {
            activity,
            target_label,
        }: LabelledActivity,
    ) -> Self {
        Self {
            id: activity.id,
            activity_type: activity.activity_type,
            staff_name: activity.staff_name,
            target_ref: activity.target_ref,
            target_label,
            amount: activity.amount,
            note: activity.note,
            occurred_at: activity.occurred_at,
            shift_day: activity.shift_day,
            has_shift_summary: activity.shift.is_some(),
        }
    }
}

fn select_activities(authorized: &AuthorizedShop) -> Select<activity::Entity> {
    activity::Entity::find()
        .column_as(Expr::cust(TARGET_LABEL_SQL), "target_label")
        .filter(Column::ShopId.eq(authorized.shop.id))
}

pub async fn load_activity(
    state: &AppState,
    authorized: &AuthorizedShop,
    id: Name,
) -> ApiResult<LabelledActivity> {
    let activity = select_activities(authorized)
        .filter(Column::Id.eq(id.0))
        .into_model();
    activity
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("activity"))
}

/// The bound on `occurred_at` adds nothing to the one on `shift_day`, but it is indexed.
pub fn build_range_condition(range: DayRange) -> Condition {
    let (earliest_time, latest_time) = get_possible_time_range(range.from, range.to);
    Condition::all()
        .add(Column::OccurredAt.between(earliest_time, latest_time))
        .add(Column::ShiftDay.between(range.from, range.to))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ActivityQuery {
    #[serde(rename = "type")]
    activity_type: Option<ActivityType>,
    staff_name: Option<Name>,
    /// Leaves out activities that are newer than this one.
    until_id: Option<Name>,
}

/// The shop's activities, newest first.
#[utoipa::path(get, path = "/v1/shops/{shopId}/activities", tag = "activities",
    params(ShopPath, ActivityQuery, OptionalRangeQuery, PageQuery), responses((status = OK, body = Page<Activity>)))]
pub async fn list_activities(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Query(query): Query<ActivityQuery>,
    Query(range_query): Query<OptionalRangeQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Activity>>> {
    let is_unfiltered = query.activity_type.is_none() && query.staff_name.is_none();
    let mut condition = Condition::all()
        .add_option(is_unfiltered.then(|| Expr::cust(TIME_INDEX_PREDICATE)))
        .add_option(
            query
                .activity_type
                .map(|activity_type| Column::ActivityType.eq(activity_type)),
        )
        .add_option(query.staff_name.map(|name| Column::StaffName.eq(name.0)))
        .add_option(range_query.parse_range()?.map(build_range_condition));
    if let Some(id) = query.until_id {
        let newest = load_activity(&state, &authorized, id).await?.activity;
        let position = Expr::tuple([Expr::val(newest.occurred_at), Expr::val(newest.id)]);
        condition =
            condition.add(build_position_expression(Column::OccurredAt, Column::Id).lte(position));
    }

    let rows = page
        .apply_to::<Timestamp, _>(
            select_activities(&authorized).filter(condition),
            Column::OccurredAt,
            Column::Id,
        )?
        .into_model::<LabelledActivity>()
        .all(&state.database)
        .await?;
    let activities = rows.into_iter().map(Activity::from).collect();
    Ok(Json(page.build_page(
        activities,
        authorized.shop.version,
        |activity| (activity.occurred_at, &activity.id),
    )))
}

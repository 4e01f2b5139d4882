use std::collections::HashMap;

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schemas::{Table, TableDetail, TableList, compute_session_charge, is_merged};
use super::time_charge::SessionTimer;
use crate::access::{AuthorizedShop, ShopPath, ShopRecordPath};
use crate::database::{build_lookup_sql, build_statement};
use crate::entities::dining_table::{self, TableState};
use crate::entities::table_session;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Path;
use crate::sales::invoices::load_session_invoices;
use crate::state::AppState;

/// With many open tables some minute changes every second, so the grid shows minutes this late.
const GRID_REFRESH_SECONDS: i64 = 30;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_tables))
        .routes(routes!(get_table))
        .routes(routes!(get_session))
}

/// Every table of the shop, in no particular order.
#[utoipa::path(get, path = "/v1/shops/{shopId}/tables", tag = "tables", params(ShopPath),
    responses((status = OK, body = TableList)))]
async fn list_tables(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
) -> ApiResult<Json<TableList>> {
    let clock = authorized.get_clock();
    let tables = dining_table::Entity::find()
        .filter(dining_table::Column::ShopId.eq(authorized.shop.id))
        .all(&state.database)
        .await?;
    let session_ids: Vec<String> = tables
        .iter()
        .filter_map(|table| table.session_id.clone())
        .collect();
    let sql = format!(
        "SELECT table_session.* FROM {}",
        build_lookup_sql("table_session", "$1", "id", "$2::text[]")
    );
    let sessions = table_session::Entity::find()
        .from_raw_sql(build_statement(
            sql,
            [authorized.shop.id.into(), session_ids.into()],
        ))
        .all(&state.database)
        .await?;

    let sessions_by_id: HashMap<_, _> = sessions
        .iter()
        .map(|session| (&session.id, session))
        .collect();
    let items = tables.iter().map(|table| {
        let session = table
            .session_id
            .as_ref()
            .and_then(|id| sessions_by_id.get(id).copied());
        Table::new(table, session, is_merged(table, &tables), &clock)
    });
    let refresh_in_seconds = sessions
        .iter()
        .map(SessionTimer::from)
        .filter(|timer| timer.get_next_minute_time(&clock).is_some())
        .map(|timer| {
            let next_charge_time = timer.get_next_charge_time(&clock);
            next_charge_time
                .map_or(i64::MAX, |time| count_seconds_until(time, &authorized))
                .min(GRID_REFRESH_SECONDS)
        })
        .min();
    Ok(Json(TableList {
        items: items.collect(),
        refresh_in_seconds,
        version: authorized.shop.version,
    }))
}

/// A table with its current session.
#[utoipa::path(get, path = "/v1/shops/{shopId}/tables/{id}", tag = "tables",
    params(ShopPath, ShopRecordPath), responses((status = OK, body = TableDetail)))]
async fn get_table(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Path(path): Path<ShopRecordPath>,
) -> ApiResult<Json<TableDetail>> {
    let table = dining_table::Entity::find_by_id((authorized.shop.id, path.id.0))
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("table"))?;
    let session = match &table.session_id {
        Some(session_id) => Some(load_session(&state, &authorized, session_id).await?),
        None => None,
    };
    Ok(Json(
        build_detail(&state, &authorized, table, session).await?,
    ))
}

/// One session, open or closed, with the table that last held it.
#[utoipa::path(get, path = "/v1/shops/{shopId}/sessions/{id}", tag = "tables",
    params(ShopPath, ShopRecordPath), responses((status = OK, body = TableDetail)))]
async fn get_session(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Path(path): Path<ShopRecordPath>,
) -> ApiResult<Json<TableDetail>> {
    let session = load_session(&state, &authorized, &path.id.0).await?;
    let holding_table =
        dining_table::Entity::find_by_id((session.shop_id, session.table_id.clone()))
            .filter(dining_table::Column::SessionId.eq(&session.id))
            .one(&state.database)
            .await?;
    let table = holding_table.unwrap_or_else(|| dining_table::Model {
        shop_id: session.shop_id,
        id: session.table_id.clone(),
        area: session.table_area.clone(),
        name: session.table_name.clone(),
        state: TableState::Free,
        session_id: None,
    });
    Ok(Json(
        build_detail(&state, &authorized, table, Some(session)).await?,
    ))
}

async fn load_session(
    state: &AppState,
    authorized: &AuthorizedShop,
    session_id: &str,
) -> ApiResult<table_session::Model> {
    let session = table_session::Entity::find_by_id((authorized.shop.id, session_id.to_owned()));
    session
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("session"))
}

async fn build_detail(
    state: &AppState,
    authorized: &AuthorizedShop,
    table: dining_table::Model,
    session: Option<table_session::Model>,
) -> ApiResult<TableDetail> {
    let clock = authorized.get_clock();
    let (mut merged_tables, mut invoices) = (Vec::new(), Vec::new());
    if let Some(session) = &session {
        merged_tables = dining_table::Entity::find()
            .filter(dining_table::Column::ShopId.eq(authorized.shop.id))
            .filter(dining_table::Column::SessionId.eq(&session.id))
            .filter(dining_table::Column::Id.ne(&table.id))
            .order_by_asc(dining_table::Column::Name)
            .all(&state.database)
            .await?;
        invoices = load_session_invoices(state, authorized, &session.id).await?;
    }
    let next_minute_time = session
        .as_ref()
        .and_then(|session| SessionTimer::from(session).get_next_minute_time(&clock));

    Ok(TableDetail {
        table: Table::new(&table, session.as_ref(), !merged_tables.is_empty(), &clock),
        closed_at: session.as_ref().and_then(|session| session.closed_at),
        is_open: table.session_id.is_some(),
        hourly_rate: session.as_ref().map_or(0, |session| session.hourly_rate),
        charged_minutes: compute_session_charge(session.as_ref(), &clock).charged_minutes,
        lines: session.map(|session| session.lines.0).unwrap_or_default(),
        merged_table_names: merged_tables.into_iter().map(|table| table.name).collect(),
        invoices,
        refresh_in_seconds: next_minute_time.map(|time| count_seconds_until(time, authorized)),
        version: authorized.shop.version,
    })
}

/// Rounded up, so that a read after that delay sees the change.
fn count_seconds_until(time: DateTime<Utc>, authorized: &AuthorizedShop) -> i64 {
    (time - authorized.now).as_seconds_f64().ceil() as i64
}

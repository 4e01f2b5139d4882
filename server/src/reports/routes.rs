use axum::Json;
use axum::extract::State;
use sea_orm::{
    ColumnTrait, EntityTrait, JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait,
};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::day_range::RangeQuery;
use super::range_totals::{PeriodTotals, RangeTotals, load_range_totals};
use super::top_items::{TopItem, load_top_items};
use crate::access::{AuthorizedShop, ShopPath};
use crate::auth::session::Session;
use crate::entities::{shop, shop_access};
use crate::error::ApiResult;
use crate::http::extract::Query;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_shop_report))
        .routes(routes!(get_chain_report))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShopReport {
    #[serde(flatten)]
    totals: RangeTotals,
    /// The ten largest by amount, net of refunds and without adjustment lines.
    top_items: Vec<TopItem>,
    version: i64,
}

/// A shop's report. Needs online reporting.
#[utoipa::path(get, path = "/v1/shops/{shopId}/reports", tag = "reports", params(ShopPath, RangeQuery),
    responses((status = OK, body = ShopReport)))]
async fn get_shop_report(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    query: ApiResult<Query<RangeQuery>>,
) -> ApiResult<Json<ShopReport>> {
    authorized.require_reporting()?;
    let range = query?.0.parse_range()?;
    let (totals, top_items) = tokio::try_join!(
        load_range_totals(&state.database, vec![authorized.shop.id], range),
        load_top_items(&state.database, &authorized, range),
    )?;
    Ok(Json(ShopReport {
        totals,
        top_items,
        version: authorized.shop.version,
    }))
}

#[derive(Serialize, ToSchema)]
struct RankedShop {
    id: Uuid,
    name: String,
    #[serde(flatten)]
    totals: PeriodTotals,
}

#[derive(Serialize, ToSchema)]
struct ExcludedShop {
    id: Uuid,
    name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChainReport {
    #[serde(flatten)]
    totals: RangeTotals,
    /// Highest revenue first.
    shops: Vec<RankedShop>,
    /// The account's shops without online reporting.
    excluded_shops: Vec<ExcludedShop>,
}

/// The report over every shop of the account that has online reporting.
#[utoipa::path(get, path = "/v1/reports/chain", tag = "reports", params(RangeQuery),
    responses((status = OK, body = ChainReport)))]
async fn get_chain_report(
    State(state): State<AppState>,
    session: Session,
    Query(query): Query<RangeQuery>,
) -> ApiResult<Json<ChainReport>> {
    let range = query.parse_range()?;
    let accessible_shops = shop::Entity::find()
        .join_rev(JoinType::InnerJoin, shop_access::Relation::Shop.def())
        .filter(shop_access::Column::AccountId.eq(session.account_id))
        .order_by_asc(shop::Column::Name)
        .all(&state.database)
        .await?;
    let (included, excluded): (Vec<_>, Vec<_>) = accessible_shops
        .into_iter()
        .partition(|shop| shop.reporting_enabled);
    let totals = load_range_totals(
        &state.database,
        included.iter().map(|shop| shop.id).collect(),
        range,
    )
    .await?;

    let mut shops: Vec<_> = included
        .into_iter()
        .map(|shop| RankedShop {
            totals: totals
                .totals_by_shop
                .get(&shop.id)
                .copied()
                .unwrap_or_default(),
            id: shop.id,
            name: shop.name,
        })
        .collect();
    shops.sort_by_key(|shop| -shop.totals.revenue);
    let excluded_shops = excluded
        .into_iter()
        .map(|shop| ExcludedShop {
            id: shop.id,
            name: shop.name,
        })
        .collect();
    Ok(Json(ChainReport {
        totals,
        shops,
        excluded_shops,
    }))
}

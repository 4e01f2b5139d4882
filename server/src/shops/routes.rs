use axum::Json;
use axum::extract::State;
use sea_orm::FromQueryResult;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::summary::{ShopSnapshot, ShopSummary, compute_summaries};
use crate::auth::session::Session;
use crate::database::build_statement;
use crate::entities::shop_access::Role;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_shops))
}

/// A shop's summary with the account's role in that shop.
#[derive(Serialize, ToSchema)]
pub struct LinkedShop {
    #[serde(flatten)]
    pub summary: ShopSummary,
    role: Role,
}

#[derive(Serialize, ToSchema)]
struct ShopList {
    shops: Vec<LinkedShop>,
}

/// Every shop that the account can access, by name.
#[utoipa::path(get, path = "/v1/shops", tag = "shops", responses((status = OK, body = ShopList)))]
async fn list_shops(State(state): State<AppState>, session: Session) -> ApiResult<Json<ShopList>> {
    Ok(Json(ShopList {
        shops: load_linked_shops(&state, session.account_id).await?,
    }))
}

#[derive(FromQueryResult)]
struct LinkedShopRow {
    #[sea_orm(nested)]
    snapshot: ShopSnapshot,
    role: Role,
}

pub async fn load_linked_shops(state: &AppState, account_id: Uuid) -> ApiResult<Vec<LinkedShop>> {
    let sql = "
        SELECT shop.*, statement_timestamp() AS read_at, role
        FROM shop_access JOIN shop ON shop.id = shop_id
        WHERE account_id = $1 ORDER BY name, id";
    let rows = LinkedShopRow::find_by_statement(build_statement(sql, [account_id.into()]))
        .all(&state.database)
        .await?;
    let (snapshots, roles): (Vec<_>, Vec<_>) =
        rows.into_iter().map(|row| (row.snapshot, row.role)).unzip();
    let summaries = compute_summaries(&state.database, snapshots, state.clock.now()).await?;
    Ok(summaries
        .into_iter()
        .zip(roles)
        .map(|(summary, role)| LinkedShop { summary, role })
        .collect())
}

//! Stock levels. The app holds the whole list, so that search works offline.

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::access::{AuthorizedShop, ShopPath};
use crate::entities::inventory_item;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_inventory))
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InventoryItem {
    id: String,
    name: String,
    unit: String,
    on_hand: Decimal,
    min_level: Decimal,
    /// `onHand < minLevel`.
    is_low: bool,
    updated_at: DateTime<Utc>,
}

impl From<inventory_item::Model> for InventoryItem {
    fn from(item: inventory_item::Model) -> Self {
        let inventory_item::Model {
            id,
            name,
            unit,
            on_hand,
            min_level,
            is_low,
            updated_at,
            ..
        } = item;
        Self {
            id,
            name,
            unit,
            on_hand,
            min_level,
            is_low,
            updated_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
struct Inventory {
    items: Vec<InventoryItem>,
    version: i64,
}

/// Every inventory item of the shop, in no particular order.
#[utoipa::path(get, path = "/v1/shops/{shopId}/inventory", tag = "inventory", params(ShopPath),
    responses((status = OK, body = Inventory)))]
async fn list_inventory(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
) -> ApiResult<Json<Inventory>> {
    let items = inventory_item::Entity::find()
        .filter(inventory_item::Column::ShopId.eq(authorized.shop.id))
        .all(&state.database)
        .await?;
    Ok(Json(Inventory {
        items: items.into_iter().map(Into::into).collect(),
        version: authorized.shop.version,
    }))
}

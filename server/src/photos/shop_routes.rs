use axum::Json;
use axum::extract::State;
use axum::response::Response;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter, SqlErr};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::PhotoPath;
use super::storage::store_photo;
use super::upload::PhotoUpload;
use crate::access::{AuthorizedShop, ShopPath, ShopRecordPath};
use crate::entities::member_photo::{self, Column};
use crate::entities::shop;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Path;
use crate::ingest::agent::AgentShop;
use crate::realtime::events::ShopEvent;
use crate::shops::summary::build_shop_photo_url;
use crate::shops::versions::raise_topic_versions;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoredPhoto {
    photo_url: String,
}

/// Replaces the shop's photo.
#[utoipa::path(put, path = "/v1/agent/shop/photo", tag = "agent", security(("agentKey" = [])),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = StoredPhoto)))]
pub async fn replace_shop_photo(
    State(state): State<AppState>,
    AgentShop(shop): AgentShop,
    upload: PhotoUpload,
) -> ApiResult<Json<StoredPhoto>> {
    let name = store_photo(&state, upload).await?;
    shop::Entity::update_many()
        .col_expr(shop::Column::PhotoName, Expr::value(&name))
        .filter(shop::Column::Id.eq(shop.id))
        .exec(&state.database)
        .await?;
    Ok(publish_photo(&state, shop.id, &name))
}

/// Replaces the photo of a member that has been synced.
#[utoipa::path(put, path = "/v1/agent/members/{id}/photo", tag = "agent", security(("agentKey" = [])),
    params(ShopRecordPath), request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = StoredPhoto)))]
pub async fn replace_member_photo(
    State(state): State<AppState>,
    AgentShop(shop): AgentShop,
    Path(path): Path<ShopRecordPath>,
    upload: PhotoUpload,
) -> ApiResult<Json<StoredPhoto>> {
    let name = store_photo(&state, upload).await?;
    let photo = member_photo::Model {
        shop_id: shop.id,
        member_id: path.id.0,
        photo_name: name.clone(),
    };

    // The shop row is locked before the member row, in the same order as by a batch.
    let transaction = state.database.begin().await?;
    raise_topic_versions(&transaction, shop.id, &["members"], state.clock.now()).await?;
    member_photo::Entity::insert(photo.into_active_model())
        .on_conflict(
            OnConflict::columns([Column::ShopId, Column::MemberId])
                .update_column(Column::PhotoName)
                .to_owned(),
        )
        .exec_without_returning(&transaction)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::ForeignKeyConstraintViolation(_)) => ApiError::not_found("member"),
            _ => error.into(),
        })?;
    transaction.commit().await?;
    Ok(publish_photo(&state, shop.id, &name))
}

fn publish_photo(state: &AppState, shop_id: Uuid, name: &str) -> Json<StoredPhoto> {
    state
        .realtime
        .publish_event(ShopEvent::for_summary(shop_id));
    Json(StoredPhoto {
        photo_url: build_shop_photo_url(shop_id, name),
    })
}

/// The file of the `photoUrl` of the shop or of one of its members.
#[utoipa::path(get, path = "/v1/shops/{shopId}/photos/{name}", tag = "shops",
    params(ShopPath, PhotoPath), responses((status = OK, content_type = "image/jpeg")))]
pub async fn get_shop_photo(
    State(state): State<AppState>,
    AuthorizedShop { shop, .. }: AuthorizedShop,
    Path(path): Path<PhotoPath>,
) -> ApiResult<Response> {
    let name = path.name.0;
    let member_photos = member_photo::Entity::find()
        .filter(Column::ShopId.eq(shop.id))
        .filter(Column::PhotoName.eq(&name));
    if shop.photo_name.as_ref() == Some(&name) || member_photos.count(&state.database).await? > 0 {
        state.photo_storage.serve_file(&name).await
    } else {
        Err(ApiError::not_found("photo"))
    }
}

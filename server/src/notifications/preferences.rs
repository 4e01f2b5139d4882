//! Each account's switches, per shop and type. A type is on until it is switched off.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, QueryOrder, SqlErr};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::access::grants::load_accesses;
use crate::access::{AuthorizedShop, ShopPath, build_shop_error};
use crate::auth::session::Session;
use crate::entities::notification_preference::{self, Column, NotificationType};
use crate::error::ApiResult;
use crate::http::extract::{JsonBody, Path};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct NotificationPreferences {
    shops: Vec<ShopPreferences>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShopPreferences {
    shop_id: Uuid,
    disabled_types: Vec<NotificationType>,
}

/// The types that are switched off, for every shop that the account can access.
#[utoipa::path(get, path = "/v1/notification-preferences", tag = "notifications",
    responses((status = OK, body = NotificationPreferences)))]
pub async fn list_preferences(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<NotificationPreferences>> {
    let accesses = load_accesses(&state.database, session.account_id).await?;
    let disabled_preferences = notification_preference::Entity::find()
        .filter(Column::AccountId.eq(session.account_id))
        .filter(Column::Enabled.eq(false))
        .order_by_asc(Column::NotificationType)
        .all(&state.database)
        .await?;
    let shops = accesses.iter().map(|access| ShopPreferences {
        shop_id: access.shop_id,
        disabled_types: disabled_preferences
            .iter()
            .filter(|preference| preference.shop_id == access.shop_id)
            .map(|preference| preference.notification_type)
            .collect(),
    });
    Ok(Json(NotificationPreferences {
        shops: shops.collect(),
    }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct PreferencePath {
    #[serde(rename = "type")]
    notification_type: NotificationType,
}

#[derive(Deserialize, ToSchema)]
pub struct PreferenceRequest {
    enabled: bool,
}

/// Switches one type on or off for this account and shop.
#[utoipa::path(put, path = "/v1/shops/{shopId}/notification-preferences/{type}", tag = "notifications",
    params(ShopPath, PreferencePath), request_body = PreferenceRequest, responses((status = NO_CONTENT)))]
pub async fn set_preference(
    State(state): State<AppState>,
    AuthorizedShop { access, .. }: AuthorizedShop,
    Path(path): Path<PreferencePath>,
    JsonBody(request): JsonBody<PreferenceRequest>,
) -> ApiResult<StatusCode> {
    let preference = notification_preference::Model {
        account_id: access.account_id,
        shop_id: access.shop_id,
        notification_type: path.notification_type,
        enabled: request.enabled,
    };
    notification_preference::Entity::insert(preference.into_active_model())
        .on_conflict(
            OnConflict::columns([Column::AccountId, Column::ShopId, Column::NotificationType])
                .update_column(Column::Enabled)
                .to_owned(),
        )
        .exec_without_returning(&state.database)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::ForeignKeyConstraintViolation(_)) => build_shop_error(),
            _ => error.into(),
        })?;
    Ok(StatusCode::NO_CONTENT)
}

//! Authentication of shop software.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::entities::shop;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::get_bearer_token;
use crate::secrets::compute_hash;
use crate::state::AppState;

/// The hash of the request's agent key, not yet verified. Sync and heartbeat verify it by finding
/// the shop within their own first statement.
pub struct AgentKeyHash(pub String);

impl<S: Send + Sync> FromRequestParts<S> for AgentKeyHash {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        get_bearer_token(parts)
            .map(|key| Self(compute_hash(key)))
            .ok_or_else(build_key_error)
    }
}

/// The shop that the request's agent key belongs to.
pub struct AgentShop(pub shop::Model);

impl FromRequestParts<AppState> for AgentShop {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let AgentKeyHash(key_hash) = AgentKeyHash::from_request_parts(parts, state).await?;
        let shop = shop::Entity::find()
            .filter(shop::Column::AgentKeyHash.eq(key_hash))
            .one(&state.database)
            .await?;
        shop.map(Self).ok_or_else(build_key_error)
    }
}

pub fn build_key_error() -> ApiError {
    ApiError::new(
        ErrorCode::AgentKeyInvalid,
        "the agent key is missing, unknown or rotated",
    )
}

//! Authentication of shop software.

use axum::extract::FromRequestParts;
use axum::http::header::CONTENT_LENGTH;
use axum::http::request::Parts;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::entities::shop;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::get_bearer_token;
use crate::secrets::compute_hash;
use crate::state::AppState;

const MAX_UNVERIFIED_BODY_BYTES: u64 = 16 * 1024;

/// The hash of the request's agent key. Sync and heartbeat verify it by finding the shop within
/// their own first statement. A large body is not read until the key has been verified.
pub struct AgentKeyHash(pub String);

impl FromRequestParts<AppState> for AgentKeyHash {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let body_size: Option<u64> = parts
            .headers
            .get(CONTENT_LENGTH)
            .and_then(|value| value.to_str().ok()?.parse().ok());
        if body_size.is_none_or(|size| size > MAX_UNVERIFIED_BODY_BYTES) {
            AgentShop::from_request_parts(parts, state).await?;
        }
        compute_key_hash(parts).map(Self)
    }
}

/// The shop that the request's agent key belongs to.
pub struct AgentShop(pub shop::Model);

impl FromRequestParts<AppState> for AgentShop {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let key_hash = compute_key_hash(parts)?;
        let shop = shop::Entity::find()
            .filter(shop::Column::AgentKeyHash.eq(key_hash))
            .one(&state.database)
            .await?;
        shop.map(Self).ok_or_else(build_key_error)
    }
}

fn compute_key_hash(parts: &Parts) -> ApiResult<String> {
    get_bearer_token(parts)
        .map(compute_hash)
        .ok_or_else(build_key_error)
}

pub fn build_key_error() -> ApiError {
    ApiError::new(
        ErrorCode::AgentKeyInvalid,
        "the agent key is missing, unknown or rotated",
    )
}

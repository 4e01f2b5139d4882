//! Bearer tokens. A token names a session row, and deleting the row revokes it.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::entities::session;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::get_bearer_token;
use crate::state::AppState;

pub const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(30);
/// `last_seen_at` is written at most this often, so that reads stay reads.
const TOUCH_INTERVAL: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

pub struct TokenKeys {
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> jsonwebtoken::errors::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The session row decides expiry, so the token has no `exp` claim.
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding: EncodingKey::from_secret(secret.as_bytes())?,
            decoding: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }
}

/// The signed-in account of a request or socket.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        authenticate_token(state, get_bearer_token(parts).unwrap_or_default()).await
    }
}

/// Stores a new session and returns its token.
pub async fn create_session(
    state: &AppState,
    connection: &impl ConnectionTrait,
    account_id: Uuid,
) -> ApiResult<String> {
    let id = Uuid::new_v4();
    let session = session::Model {
        id,
        account_id,
        last_seen_at: state.clock.now(),
    };
    session::Entity::insert(session.into_active_model())
        .exec_without_returning(connection)
        .await?;
    jsonwebtoken::encode(
        &Header::default(),
        &Claims { sid: id },
        &state.token_keys.encoding,
    )
    .map_err(ApiError::internal)
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    let keys = &state.token_keys;
    let claims = jsonwebtoken::decode::<Claims>(token, &keys.decoding, &keys.validation)
        .map_err(|_| build_expired_error())?
        .claims;
    let now = state.clock.now();
    let session = session::Entity::find_by_id(claims.sid)
        .one(&state.database)
        .await?
        .filter(|session| now - session.last_seen_at < IDLE_TIMEOUT)
        .ok_or_else(build_expired_error)?;

    if now - session.last_seen_at > TOUCH_INTERVAL {
        session::Entity::update_many()
            .col_expr(session::Column::LastSeenAt, Expr::value(now))
            .filter(session::Column::Id.eq(session.id))
            .exec(&state.database)
            .await?;
    }
    Ok(Session {
        id: session.id,
        account_id: session.account_id,
    })
}

pub fn build_expired_error() -> ApiError {
    ApiError::new(
        ErrorCode::SessionExpired,
        "the bearer token is missing, invalid or expired",
    )
}

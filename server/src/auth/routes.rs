use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, QuerySelect, SqlErr,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::fields::{DisplayName, Email, NewPassword, Password};
use super::session::{Session, create_session};
use crate::account::schemas::Account;
use crate::entities::account::{self, Language};
use crate::entities::session;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::client_address::ClientAddress;
use crate::http::extract::JsonBody;
use crate::rate_limit::Limit;
use crate::state::AppState;

// Address limits are generous because many phones share one carrier address.
const REGISTRATIONS_PER_ADDRESS: Limit = Limit {
    name: "registrations from this address",
    max_count: 100,
    window: TimeDelta::hours(1),
};
const FAILED_SIGN_INS_PER_ADDRESS: Limit = Limit {
    name: "failed sign-ins from this address",
    max_count: 100,
    window: TimeDelta::minutes(15),
};
pub const FAILED_SIGN_INS_PER_EMAIL: Limit = Limit {
    name: "failed sign-ins for this e-mail",
    max_count: 10,
    window: TimeDelta::minutes(15),
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register))
        .routes(routes!(sign_in))
        .routes(routes!(sign_out))
}

#[derive(Serialize, ToSchema)]
struct SignInResponse {
    token: String,
    account: Account,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RegisterRequest {
    display_name: DisplayName,
    email: Email,
    password: NewPassword,
    /// The language of mail. Vietnamese when absent.
    language: Option<Language>,
}

/// Creates an account and signs it in.
#[utoipa::path(post, path = "/v1/auth/register", tag = "auth", security(()),
    request_body = RegisterRequest, responses((status = OK, body = SignInResponse)))]
async fn register(
    State(state): State<AppState>,
    address: ClientAddress,
    JsonBody(request): JsonBody<RegisterRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let now = state.clock.now();
    state
        .rate_limiter
        .count_attempt(&[REGISTRATIONS_PER_ADDRESS.for_subject(address)], now)?;
    let account = account::Model {
        id: Uuid::new_v4(),
        email: request.email.0,
        display_name: request.display_name.0,
        password_hash: state
            .password_hasher
            .hash_password(request.password)
            .await?,
        language: request.language.unwrap_or_default(),
        photo_name: None,
        created_at: now,
    };

    let transaction = state.database.begin().await?;
    let account = account
        .into_active_model()
        .insert(&transaction)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => {
                ApiError::new(ErrorCode::EmailTaken, "an account with this email exists")
            }
            _ => error.into(),
        })?;
    let token = create_session(&state, &transaction, account.id).await?;
    transaction.commit().await?;
    Ok(Json(SignInResponse {
        token,
        account: account.into(),
    }))
}

#[derive(Deserialize, ToSchema)]
struct SignInRequest {
    email: Email,
    password: Password,
}

/// Starts a session.
#[utoipa::path(post, path = "/v1/auth/sign-in", tag = "auth", security(()),
    request_body = SignInRequest, responses((status = OK, body = SignInResponse)))]
async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    JsonBody(request): JsonBody<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let counters = [
        FAILED_SIGN_INS_PER_EMAIL.for_subject(&request.email.0),
        FAILED_SIGN_INS_PER_ADDRESS.for_subject(address),
    ];
    let verification = verify_credentials(&state, request);
    let account = state
        .rate_limiter
        .limit_failures(&counters, state.clock.now(), verification)
        .await?;

    // A password change during verification must not leave a session that used the old password.
    let transaction = state.database.begin().await?;
    account::Entity::find_by_id(account.id)
        .filter(account::Column::PasswordHash.eq(&account.password_hash))
        .lock_shared()
        .one(&transaction)
        .await?
        .ok_or_else(build_credentials_error)?;
    let token = create_session(&state, &transaction, account.id).await?;
    transaction.commit().await?;
    Ok(Json(SignInResponse {
        token,
        account: account.into(),
    }))
}

async fn verify_credentials(state: &AppState, request: SignInRequest) -> ApiResult<account::Model> {
    let account = account::Entity::find_by_email(&request.email.0)
        .one(&state.database)
        .await?;
    let stored_hash = account
        .as_ref()
        .map(|account| account.password_hash.as_str());
    let is_correct = state
        .password_hasher
        .verify_password(request.password, stored_hash)
        .await?;
    account
        .filter(|_| is_correct)
        .ok_or_else(build_credentials_error)
}

fn build_credentials_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "email or password is incorrect",
    )
}

/// Ends this session, closes its sockets and drops its device token.
#[utoipa::path(post, path = "/v1/auth/sign-out", tag = "auth", responses((status = NO_CONTENT)))]
async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    session::Entity::delete_by_id(session.id)
        .exec(&state.database)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use sea_orm::{EntityTrait, NotSet, Set};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::password_change::replace_password;
use super::schemas::Account;
use super::{load_account, save_account};
use crate::access::ownership::{begin_access_change, ensure_other_owner};
use crate::auth::fields::{DisplayName, NewPassword, Password};
use crate::auth::session::Session;
use crate::entities::account::{self, Language};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::JsonBody;
use crate::rate_limit::Limit;
use crate::state::AppState;

const WRONG_PASSWORDS_PER_ACCOUNT: Limit = Limit {
    name: "wrong passwords for this account",
    max_count: 10,
    window: TimeDelta::minutes(15),
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, update_account))
        .routes(routes!(change_password))
        .routes(routes!(delete_account))
}

/// The signed-in account.
#[utoipa::path(get, path = "/v1/account", tag = "account", responses((status = OK, body = Account)))]
async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<Account>> {
    Ok(Json(load_account(&state, session).await?.into()))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountChanges {
    display_name: Option<DisplayName>,
    /// The language of mail.
    language: Option<Language>,
}

/// Changes the fields that are present.
#[utoipa::path(patch, path = "/v1/account", tag = "account", request_body = AccountChanges,
    responses((status = OK, body = Account)))]
async fn update_account(
    State(state): State<AppState>,
    session: Session,
    JsonBody(request): JsonBody<AccountChanges>,
) -> ApiResult<Json<Account>> {
    let changes = account::ActiveModel {
        display_name: request.display_name.map_or(NotSet, |name| Set(name.0)),
        language: request.language.map_or(NotSet, Set),
        ..Default::default()
    };
    Ok(Json(save_account(&state, session, changes).await?.into()))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasswordChangeRequest {
    current_password: Password,
    new_password: NewPassword,
}

/// Changes the password and ends the account's other sessions.
#[utoipa::path(put, path = "/v1/account/password", tag = "account",
    request_body = PasswordChangeRequest, responses((status = NO_CONTENT)))]
async fn change_password(
    State(state): State<AppState>,
    session: Session,
    JsonBody(request): JsonBody<PasswordChangeRequest>,
) -> ApiResult<StatusCode> {
    let account = confirm_password(&state, session, request.current_password).await?;
    if replace_password(&state, &account, request.new_password, Some(session.id)).await? {
        Ok(StatusCode::NO_CONTENT)
    } else {
        Err(build_password_error())
    }
}

#[derive(Deserialize, ToSchema)]
struct AccountDeletionRequest {
    password: Password,
}

/// Deletes the account with its sessions, access, invitations, device tokens and photo.
#[utoipa::path(post, path = "/v1/account/deletion", tag = "account",
    request_body = AccountDeletionRequest, responses((status = NO_CONTENT)))]
async fn delete_account(
    State(state): State<AppState>,
    session: Session,
    JsonBody(request): JsonBody<AccountDeletionRequest>,
) -> ApiResult<StatusCode> {
    let account = confirm_password(&state, session, request.password).await?;
    let transaction = begin_access_change(&state.database).await?;
    ensure_other_owner(&transaction, account.id, None).await?;
    account::Entity::delete_by_id(account.id)
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the session's account if `password` is its password.
async fn confirm_password(
    state: &AppState,
    session: Session,
    password: Password,
) -> ApiResult<account::Model> {
    let verification = async {
        let account = load_account(state, session).await?;
        let is_correct = state
            .password_hasher
            .verify_password(password, Some(&account.password_hash))
            .await?;
        is_correct
            .then_some(account)
            .ok_or_else(build_password_error)
    };
    let counters = [WRONG_PASSWORDS_PER_ACCOUNT.for_subject(session.account_id)];
    state
        .rate_limiter
        .limit_failures(&counters, state.clock.now(), verification)
        .await
}

fn build_password_error() -> ApiError {
    ApiError::new(ErrorCode::WrongPassword, "the password is incorrect")
}

use axum::Json;
use axum::extract::State;
use axum::response::Response;
use chrono::TimeDelta;
use sea_orm::Set;

use super::PhotoPath;
use super::storage::store_photo;
use super::upload::PhotoUpload;
use crate::account::schemas::Account;
use crate::account::{load_account, save_account};
use crate::auth::session::Session;
use crate::entities::account;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Path;
use crate::rate_limit::Limit;
use crate::state::AppState;

const UPLOADS_PER_ACCOUNT: Limit = Limit {
    name: "photo uploads for this account",
    max_count: 30,
    window: TimeDelta::minutes(15),
};

/// Replaces the account's photo. A failed upload keeps the previous one.
#[utoipa::path(put, path = "/v1/account/photo", tag = "account",
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Account)))]
pub async fn replace_account_photo(
    State(state): State<AppState>,
    session: Session,
    upload: PhotoUpload,
) -> ApiResult<Json<Account>> {
    let counters = [UPLOADS_PER_ACCOUNT.for_subject(session.account_id)];
    state
        .rate_limiter
        .count_attempt(&counters, state.clock.now())?;
    let name = store_photo(&state, upload).await?;
    set_photo_name(&state, session, Some(name)).await
}

/// Removes the account's photo.
#[utoipa::path(delete, path = "/v1/account/photo", tag = "account",
    responses((status = OK, body = Account)))]
pub async fn remove_account_photo(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Account>> {
    set_photo_name(&state, session, None).await
}

async fn set_photo_name(
    state: &AppState,
    session: Session,
    name: Option<String>,
) -> ApiResult<Json<Account>> {
    let changes = account::ActiveModel {
        photo_name: Set(name),
        ..Default::default()
    };
    Ok(Json(save_account(state, session, changes).await?.into()))
}

/// The file of the account's `photoUrl`.
#[utoipa::path(get, path = "/v1/account/photos/{name}", tag = "account", params(PhotoPath),
    responses((status = OK, content_type = "image/jpeg")))]
pub async fn get_account_photo(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<PhotoPath>,
) -> ApiResult<Response> {
    match load_account(&state, session).await?.photo_name {
        Some(name) if name == path.name.0 => state.photo_storage.serve_file(&name).await,
        _ => Err(ApiError::not_found("photo")),
    }
}

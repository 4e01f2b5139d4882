//! Device tokens. A session has at most one, and a token belongs to one session.

use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel, QueryFilter, QuerySelect,
};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::auth::session::{Session, build_expired_error};
use crate::entities::account::Language;
use crate::entities::device_token::{self, Column, Platform};
use crate::entities::session;
use crate::error::ApiResult;
use crate::http::extract::JsonBody;
use crate::state::AppState;

const MAX_TOKEN_LENGTH: usize = 1024;

/// A native APNs or FCM token: 1 to 1,024 printable ASCII characters.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
struct DeviceToken(String);

impl TryFrom<String> for DeviceToken {
    type Error = String;

    fn try_from(token: String) -> Result<Self, String> {
        if (1..=MAX_TOKEN_LENGTH).contains(&token.len())
            && token.bytes().all(|byte| byte.is_ascii_graphic())
        {
            Ok(Self(token))
        } else {
            Err(format!(
                "expected 1 to {MAX_TOKEN_LENGTH} printable ASCII characters"
            ))
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct DeviceRegistration {
    token: DeviceToken,
    platform: Platform,
    /// The language of pushes. Vietnamese when absent.
    language: Option<Language>,
}

/// Sets this session's device token, and takes it from any session that had it.
#[utoipa::path(put, path = "/v1/device-token", tag = "notifications", request_body = DeviceRegistration,
    responses((status = NO_CONTENT)))]
pub async fn register_device_token(
    State(state): State<AppState>,
    session: Session,
    JsonBody(request): JsonBody<DeviceRegistration>,
) -> ApiResult<StatusCode> {
    let device = device_token::Model {
        token: request.token.0,
        session_id: session.id,
        platform: request.platform,
        language: request.language.unwrap_or_default(),
        updated_at: state.clock.now(),
    };
    let transaction = state.database.begin().await?;
    // The lock orders this request with the session's other registrations and its sign-out.
    session::Entity::find_by_id(session.id)
        .lock_exclusive()
        .one(&transaction)
        .await?
        .ok_or_else(build_expired_error)?;
    delete_session_token(&transaction, session).await?;
    device_token::Entity::insert(device.into_active_model())
        .on_conflict(
            OnConflict::column(Column::Token)
                .update_columns([
                    Column::SessionId,
                    Column::Platform,
                    Column::Language,
                    Column::UpdatedAt,
                ])
                .to_owned(),
        )
        .exec_without_returning(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Drops this session's device token, if it has one.
#[utoipa::path(delete, path = "/v1/device-token", tag = "notifications", responses((status = NO_CONTENT)))]
pub async fn unregister_device_token(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    delete_session_token(&state.database, session).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_session_token(
    connection: &impl ConnectionTrait,
    session: Session,
) -> Result<(), DbErr> {
    device_token::Entity::delete_many()
        .filter(Column::SessionId.eq(session.id))
        .exec(connection)
        .await?;
    Ok(())
}

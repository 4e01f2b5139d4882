//! The one error shape of the API.

use std::fmt::Display;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use sea_orm::{DbErr, RuntimeErr, sqlx};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidCursor,
    InvalidDateRange,
    DateOutsideShiftDay,
    PhotoInvalid,
    SessionExpired,
    InvalidCredentials,
    AgentKeyInvalid,
    WrongPassword,
    PairingCodeExpired,
    OwnerRoleRequired,
    OwnerRemovalForbidden,
    ReportingDisabled,
    InvitationExpired,
    InvitationEmailMismatch,
    ShopNotFound,
    NotFound,
    PairingCodeUnknown,
    InvitationUnknown,
    MethodNotAllowed,
    RequestTimeout,
    EmailTaken,
    ShopAlreadyLinked,
    LastOwner,
    SequenceConflict,
    PayloadTooLarge,
    PhotoTooLarge,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest | InvalidCursor | InvalidDateRange | DateOutsideShiftDay
            | PhotoInvalid => StatusCode::BAD_REQUEST,
            SessionExpired | InvalidCredentials | AgentKeyInvalid => StatusCode::UNAUTHORIZED,
            WrongPassword
            | PairingCodeExpired
            | OwnerRoleRequired
            | OwnerRemovalForbidden
            | ReportingDisabled
            | InvitationExpired
            | InvitationEmailMismatch => StatusCode::FORBIDDEN,
            ShopNotFound | NotFound | PairingCodeUnknown | InvitationUnknown => {
                StatusCode::NOT_FOUND
            }
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            EmailTaken | ShopAlreadyLinked | LastOwner | SequenceConflict => StatusCode::CONFLICT,
            PayloadTooLarge | PhotoTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApiError {
    pub code: ErrorCode,
    /// For developers. The app shows its own text for `code`.
    pub message: String,
    /// The path of the invalid field, with `invalid_request`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub field: Option<String>,
    /// The sequence to continue from, with `sequence_conflict`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub next_sequence: Option<i64>,
    /// The shops that would lose their last owner, with `last_owner`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub shop_names: Option<Vec<String>>,
    #[serde(skip)]
    pub retry_after_seconds: Option<i64>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
            next_sequence: None,
            shop_names: None,
            retry_after_seconds: None,
        }
    }

    pub fn invalid_field(field: &str, cause: impl Display) -> Self {
        Self {
            field: Some(field.to_owned()),
            ..Self::new(ErrorCode::InvalidRequest, format!("{field}: {cause}"))
        }
    }

    pub fn not_found(record_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{record_name} not found"))
    }

    pub fn is_client_error(&self) -> bool {
        self.code.get_status().is_client_error()
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "request failed");
        Self::new(ErrorCode::InternalError, "internal server error")
    }
}

impl Display for ApiError {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.write_str(&self.message)
    }
}

impl std::error::Error for ApiError {}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after_seconds
            .map(|seconds| [(header::RETRY_AFTER, seconds.to_string())]);
        (self.code.get_status(), retry_after, Json(self)).into_response()
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        if !is_transient(&error) {
            return Self::internal(error);
        }
        tracing::warn!(%error, "database unavailable");
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
    }
}

/// Whether the same request may succeed later.
fn is_transient(error: &DbErr) -> bool {
    // SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
    const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Query(RuntimeErr::SqlxError(cause)) | DbErr::Exec(RuntimeErr::SqlxError(cause)) => {
            match cause.as_ref() {
                sqlx::Error::Io(_) | sqlx::Error::Tls(_) | sqlx::Error::PoolTimedOut => true,
                sqlx::Error::Database(cause) => cause.code().is_some_and(|code| {
                    TRANSIENT_CLASSES
                        .iter()
                        .any(|class| code.starts_with(class))
                }),
                _ => false,
            }
        }
        _ => false,
    }
}

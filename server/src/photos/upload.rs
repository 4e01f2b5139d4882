//! The multipart body of a photo upload.

use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

const FIELD_NAME: &str = "photo";
const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;
/// Leaves room for the boundaries and headers around the photo.
pub const MAX_FORM_BYTES: usize = MAX_PHOTO_BYTES + 64 * 1024;

#[derive(ToSchema)]
pub struct PhotoUpload {
    /// JPEG, PNG or WebP, at most 5 MiB and 25 megapixels. The content decides the type.
    #[schema(value_type = String, format = Binary)]
    pub photo: Bytes,
}

impl<S: Send + Sync> FromRequest<S> for PhotoUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let mut form = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| ApiError::invalid_field(FIELD_NAME, rejection.body_text()))?;
        while let Some(field) = form.next_field().await.map_err(convert_form_error)? {
            if field.name() == Some(FIELD_NAME) {
                let photo = field.bytes().await.map_err(convert_form_error)?;
                if photo.len() > MAX_PHOTO_BYTES {
                    return Err(build_size_error());
                }
                return Ok(Self { photo });
            }
        }
        Err(ApiError::invalid_field(
            FIELD_NAME,
            "is missing from the form",
        ))
    }
}

fn convert_form_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_size_error(),
        _ => ApiError::invalid_field(FIELD_NAME, error.body_text()),
    }
}

fn build_size_error() -> ApiError {
    let message = format!("photo is larger than {MAX_PHOTO_BYTES} bytes");
    ApiError::new(ErrorCode::PhotoTooLarge, message)
}

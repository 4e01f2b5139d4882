//! Extractors whose rejections have the API's error shape and name the invalid field.

use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::request::Parts;
use axum::http::{StatusCode, header};
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body = Bytes::from_request(request, state)
            .await
            .map_err(|rejection| {
                let code = match rejection.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
                    _ => ErrorCode::InvalidRequest,
                };
                ApiError::new(code, rejection.body_text())
            })?;
        // .NET and PowerShell writers start UTF-8 with a byte order mark.
        let json = body.strip_prefix("\u{feff}".as_bytes()).unwrap_or(&body);
        let mut deserializer = serde_json::Deserializer::from_slice(json);
        let value =
            serde_path_to_error::deserialize(&mut deserializer).map_err(convert_field_error)?;
        deserializer.end().map_err(build_request_error)?;
        Ok(Self(value))
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    /// A parameter with an empty value, as in `?cursor=`, counts as absent. To filter by an
    /// empty name, send a space.
    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = parts.uri.query().unwrap_or_default().split('&');
        let query = pairs
            .filter(|pair| !pair.ends_with('='))
            .collect::<Vec<_>>()
            .join("&");
        let deserializer =
            serde_urlencoded::Deserializer::new(url::form_urlencoded::parse(query.as_bytes()));
        serde_path_to_error::deserialize(deserializer)
            .map(Self)
            .map_err(convert_field_error)
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        path.map(|path| Self(path.0)).map_err(build_request_error)
    }
}

/// The credential of the `Authorization: Bearer` header.
pub fn get_bearer_token(parts: &Parts) -> Option<&str> {
    let (scheme, token) = parts
        .headers
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

fn convert_field_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    match error.path().iter().len() {
        0 => build_request_error(error.inner()),
        _ => ApiError::invalid_field(&error.path().to_string(), error.inner()),
    }
}

fn build_request_error(cause: impl Display) -> ApiError {
    ApiError::new(ErrorCode::InvalidRequest, cause.to_string())
}

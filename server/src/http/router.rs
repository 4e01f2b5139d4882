//! The route table and the middleware around it.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, Request, State};
use axum::http::{Method, header};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use sea_orm::ConnectionTrait;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::cors::CorsLayer;
use tower_http::trace::TraceLayer;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::{
    access, account, activities, auth, ingest, inventory, members, notifications, pairing,
    password_reset, photos, reports, sales, shops, tables,
};

/// Routes that take more, such as sync and photo uploads, set their own limit.
const DEFAULT_BODY_LIMIT_BYTES: usize = 64 * 1024;
const MIN_COMPRESSED_BYTES: u16 = 16 * 1024;
/// Below the app's 15 s timeout, so that a database that hangs gives 503.
const READ_TIMEOUT: Duration = Duration::from_secs(10);
/// Includes receiving the body, which may be several megabytes on a slow line.
const WRITE_TIMEOUT: Duration = Duration::from_secs(60);

pub fn build_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .merge(auth::routes::build_routes())
        .merge(account::build_routes())
        .merge(password_reset::build_routes())
        .merge(access::build_routes())
        .merge(notifications::build_routes())
        .merge(photos::build_routes())
        .merge(pairing::build_routes())
        .merge(ingest::routes::build_routes())
        .merge(shops::routes::build_routes())
        .merge(tables::routes::build_routes())
        .merge(sales::build_routes())
        .merge(activities::build_routes())
        .merge(inventory::build_routes())
        .merge(reports::routes::build_routes())
        .merge(members::routes::build_routes())
}

pub fn build_router(state: &AppState, socket_routes: Router) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(state.config.cors_allowed_origins.clone())
        .allow_methods([
            Method::GET,
            Method::POST,
            Method::PUT,
            Method::PATCH,
            Method::DELETE,
        ])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(Duration::from_secs(3600));
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES.into())));
    // The span omits the query string, which can hold a password reset token.
    let trace = TraceLayer::new_for_http().make_span_with(|request: &Request| {
        tracing::info_span!("request", method = %request.method(), path = request.uri().path())
    });

    Router::from(build_api_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async |method: Method| {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                format!("{method} is not allowed on this route"),
            )
        })
        .with_state(state.clone())
        .layer((
            trace,
            cors.clone(),
            compression,
            CatchPanicLayer::custom(|_| ApiError::internal("handler panicked").into_response()),
            middleware::from_fn(enforce_timeout),
            DefaultBodyLimit::max(DEFAULT_BODY_LIMIT_BYTES),
        ))
        .merge(socket_routes.route_layer(cors))
}

async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    let (timeout, code) = match *request.method() {
        Method::GET => (READ_TIMEOUT, ErrorCode::ServiceUnavailable),
        _ => (WRITE_TIMEOUT, ErrorCode::RequestTimeout),
    };
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| {
            ApiError::new(
                code,
                format!("the request took over {} s", timeout.as_secs()),
            )
        })
}

/// Answers 200 while the database answers.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = OK)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<()> {
    state.database.execute_unprepared("SELECT 1").await?;
    Ok(())
}

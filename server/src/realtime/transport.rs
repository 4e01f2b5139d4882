//! The Socket.IO endpoint and its limits.

use axum::Router;
use axum::extract::{OriginalUri, Request};
use axum::http::HeaderValue;
use axum::middleware::map_request;
use socketioxide::SocketIo;

/// A client sends only its token and pongs.
const MAX_INBOUND_BYTES: usize = 4096;
const READ_BUFFER_BYTES: usize = 256;

pub fn build_transport() -> (Router, SocketIo) {
    let (service, io) = SocketIo::builder()
        .max_payload(MAX_INBOUND_BYTES as u64)
        .ws_max_message_size(MAX_INBOUND_BYTES)
        .ws_max_frame_size(MAX_INBOUND_BYTES)
        .ws_read_buffer_size(READ_BUFFER_BYTES)
        .build_svc();
    let routes = Router::new()
        .route_service("/socket.io/", service)
        .route_layer(map_request(copy_request_head));
    (routes, io)
}

/// A socket keeps the head of its first request for life. The URI and header values point into
/// the connection's 8 KiB read buffer, so they are copied to let that buffer go.
async fn copy_request_head(mut request: Request) -> Request {
    if let Ok(uri) = request.uri().to_string().parse() {
        *request.uri_mut() = uri;
    }
    for value in request.headers_mut().values_mut() {
        if let Ok(copy) = HeaderValue::from_bytes(value.as_bytes()) {
            *value = copy;
        }
    }
    request.extensions_mut().remove::<OriginalUri>();
    request
}

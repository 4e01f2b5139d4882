use reqwest::Method;

use crate::support::client::send_request;
use crate::support::server::TestServer;

#[tokio::test]
async fn only_configured_origins_are_allowed() {
    let server =
        TestServer::start_with_settings(&[("CORS_ALLOWED_ORIGINS", "http://localhost:8081/")])
            .await;
    for (origin, is_allowed) in [
        ("http://localhost:8081", true),
        ("https://example.com", false),
    ] {
        let response = send_request(
            server
                .anonymous
                .build_request(Method::GET, "/health")
                .header("origin", origin),
        )
        .await;
        assert_eq!(
            response.headers.contains_key("access-control-allow-origin"),
            is_allowed
        );
    }
}

use chrono::TimeDelta;
use futures_util::future::join;
use quanlive_server::entities::password_reset_token;
use reqwest::Method;
use sea_orm::EntityTrait;
use serde_json::json;

use crate::support::client::{Client, Response, send_request};
use crate::support::server::{PASSWORD, TestServer};
use crate::support::socket::TestSocket;

const EMAIL: &str = "lan.anh@example.com";
const NEW_PASSWORD: &str = "mật khẩu mới & dài";

/// Returns the server, a signed-in session and the path of a reset link.
async fn start_reset() -> (TestServer, Client, String) {
    let server = TestServer::start().await;
    let account = server.register_email(EMAIL).await;
    let path = request_link(&server).await;
    (server, account, path)
}

async fn request_link(server: &TestServer) -> String {
    server.request_password_reset(EMAIL).await.expect_success();
    server.deliver_mail().await.get_link_path()
}

async fn submit_form(
    server: &TestServer,
    path: &str,
    password: &str,
    confirmation: &str,
) -> Response {
    let request = server.anonymous.build_request(Method::POST, path);
    send_request(request.form(&[("password", password), ("confirmation", confirmation)])).await
}

async fn submit_password(server: &TestServer, path: &str) -> Response {
    submit_form(server, path, NEW_PASSWORD, NEW_PASSWORD).await
}

#[track_caller]
fn assert_page(response: Response, status: u16, text: &str) {
    assert_eq!(response.status, status);
    assert!(
        response.get_text().contains(text),
        "{text:?} is missing from {}",
        response.get_text()
    );
}

#[tokio::test]
async fn unknown_address_gets_the_same_response_and_no_mail() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    let known = server.request_password_reset(EMAIL).await;
    let unknown = server.request_password_reset("unknown@example.com").await;
    assert_eq!((unknown.status, unknown.bytes), (known.status, known.bytes));
    assert_eq!(server.deliver_mail().await.recipient, EMAIL);
}

#[tokio::test]
async fn sixth_request_for_an_address_is_refused_even_if_it_is_unknown() {
    let server = TestServer::start().await;
    for _ in 0..5 {
        server.request_password_reset(EMAIL).await.expect_success();
    }
    server
        .request_password_reset(EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn mailed_link_sets_a_new_password() {
    let (server, _, path) = start_reset().await;
    assert_page(
        submit_password(&server, &path).await,
        200,
        "Password changed",
    );
    assert_eq!(server.try_sign_in(EMAIL, NEW_PASSWORD).await.status, 200);
    assert_eq!(server.try_sign_in(EMAIL, PASSWORD).await.status, 401);
}

#[tokio::test]
async fn opening_the_link_does_not_use_it() {
    let (server, _, path) = start_reset().await;
    server.anonymous.get(&path).await;
    assert_page(server.anonymous.get(&path).await, 200, "New password");
}

#[tokio::test]
async fn reset_ends_sessions_and_closes_their_sockets() {
    let (server, account, path) = start_reset().await;
    let mut socket = TestSocket::connect(&account).await;
    submit_password(&server, &path).await;
    socket.assert_closes().await;
    account
        .get("/v1/account")
        .await
        .assert_error(401, "session_expired");
}

#[tokio::test]
async fn reset_clears_the_limit_on_failed_sign_ins() {
    let (server, _, path) = start_reset().await;
    for _ in 0..10 {
        server.try_sign_in(EMAIL, "incorrect").await;
    }
    submit_password(&server, &path).await;
    assert_eq!(server.try_sign_in(EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn used_link_says_so() {
    let (server, _, path) = start_reset().await;
    submit_password(&server, &path).await;
    assert_page(server.anonymous.get(&path).await, 410, "already used");
}

#[tokio::test]
async fn link_submitted_twice_at_once_works_once() {
    let (server, _, path) = start_reset().await;
    let (first, second) = join(
        submit_password(&server, &path),
        submit_password(&server, &path),
    )
    .await;
    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 410]);
}

#[tokio::test]
async fn reset_voids_the_other_links() {
    let (server, _, first_path) = start_reset().await;
    submit_password(&server, &request_link(&server).await).await;
    assert_eq!(submit_password(&server, &first_path).await.status, 410);
}

#[tokio::test]
async fn link_expires_after_thirty_minutes() {
    let (server, _, path) = start_reset().await;
    server.clock.advance(TimeDelta::minutes(30));
    assert_eq!(server.anonymous.get(&path).await.status, 200);
    server.clock.advance(TimeDelta::seconds(1));
    assert_page(submit_password(&server, &path).await, 410, "has expired");
}

#[tokio::test]
async fn incomplete_link_gets_a_page_in_the_browser_language() {
    let server = TestServer::start().await;
    for (path, language, heading) in [
        ("/reset-password?token=abc", "en-US,en;q=0.9", "not valid"),
        ("/reset-password", "vi-VN", "không hợp lệ"),
    ] {
        let request = server.anonymous.build_request(Method::GET, path);
        assert_page(
            send_request(request.header("accept-language", language)).await,
            404,
            heading,
        );
    }
}

#[tokio::test]
async fn short_password_is_refused_and_keeps_the_link() {
    let (server, _, path) = start_reset().await;
    let response = submit_form(&server, &path, "1234567", "1234567").await;
    assert_page(
        response,
        400,
        r#"id="password-hint" class="hint" role="alert""#,
    );
    assert_eq!(submit_password(&server, &path).await.status, 200);
}

#[tokio::test]
async fn different_confirmation_is_refused() {
    let (server, _, path) = start_reset().await;
    assert_page(
        submit_form(&server, &path, NEW_PASSWORD, "another one").await,
        400,
        "did not match",
    );
}

#[tokio::test]
async fn mail_and_page_use_the_account_language() {
    let (server, account, _) = start_reset().await;
    account
        .patch("/v1/account", json!({"language": "vi"}))
        .await
        .expect_success();
    server.request_password_reset(EMAIL).await;
    let mail = server.deliver_mail().await;
    assert_eq!(mail.subject, "Đặt lại mật khẩu QuanLive");
    assert_page(
        server.anonymous.get(&mail.get_link_path()).await,
        200,
        "Mật khẩu mới",
    );
}

#[tokio::test]
async fn page_is_neither_cached_nor_sent_as_a_referrer() {
    let (server, _, path) = start_reset().await;
    let headers = server.anonymous.get(&path).await.headers;
    assert_eq!(headers["cache-control"], "no-store");
    assert_eq!(headers["referrer-policy"], "no-referrer");
}

#[tokio::test]
async fn stored_token_does_not_open_the_page() {
    let (server, _, _) = start_reset().await;
    let row = password_reset_token::Entity::find()
        .one(&server.state.database)
        .await
        .unwrap();
    let path = format!("/reset-password?token={}", row.unwrap().token_hash);
    assert_eq!(server.anonymous.get(&path).await.status, 404);
}

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::changes::merge_fields;
use crate::support::client::{Response, send_request};
use crate::support::server::{PASSWORD, TestServer};
use crate::support::shop::start_shop;
use crate::support::socket::TestSocket;

const EMAIL: &str = "lan.anh@example.com";

async fn try_register(server: &TestServer, overrides: Value) -> Response {
    let defaults = json!({"displayName": "Lan Anh", "email": EMAIL, "password": PASSWORD});
    server
        .anonymous
        .post("/v1/auth/register", merge_fields(defaults, overrides))
        .await
}

/// Signs in to an unknown account through a proxy that reports `forwarded_for`.
async fn fail_sign_in_from(server: &TestServer, forwarded_for: &str, index: usize) -> Response {
    let body = json!({"email": format!("unknown{index}@example.com"), "password": PASSWORD});
    let request = server
        .anonymous
        .build_request(Method::POST, "/v1/auth/sign-in");
    send_request(request.header("x-forwarded-for", forwarded_for).json(&body)).await
}

#[tokio::test]
async fn registration_signs_the_account_in() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    assert_eq!(
        account.get("/v1/shops").await.expect_success(),
        json!({"shops": []})
    );
}

#[tokio::test]
async fn email_is_trimmed_and_case_insensitive() {
    let server = TestServer::start().await;
    server.register_email(" Lan.Anh@Example.com ").await;
    let body = server
        .try_sign_in("LAN.ANH@example.COM", PASSWORD)
        .await
        .expect_success();
    assert_eq!(body["account"]["email"], EMAIL);
}

#[tokio::test]
async fn registered_email_cannot_register_again() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    try_register(&server, json!({}))
        .await
        .assert_error(409, "email_taken");
}

#[tokio::test]
async fn invalid_registration_names_the_field() {
    let server = TestServer::start().await;
    for (field, value) in [
        ("displayName", "  "),
        ("email", "lan.anh@"),
        ("password", "1234567"),
    ] {
        let response = try_register(&server, json!({field: value})).await;
        response.assert_error(400, "invalid_request");
        assert_eq!(response.body["field"], field);
    }
}

#[tokio::test]
async fn password_matches_however_its_accents_are_composed() {
    let server = TestServer::start().await;
    try_register(&server, json!({"password": "c\u{e0} ph\u{ea} s\u{1eef}a"}))
        .await
        .expect_success();
    assert_eq!(
        server
            .try_sign_in(EMAIL, "ca\u{300} phe\u{302} su\u{31b}\u{303}a")
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn wrong_password_and_unknown_email_get_the_same_error() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    let wrong_password = server.try_sign_in(EMAIL, "incorrect").await;
    wrong_password.assert_error(401, "invalid_credentials");
    assert_eq!(
        server
            .try_sign_in("unknown@example.com", PASSWORD)
            .await
            .body,
        wrong_password.body
    );
}

#[tokio::test]
async fn ten_failed_sign_ins_block_the_email_until_the_window_ends() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    for _ in 0..10 {
        server.try_sign_in(EMAIL, "incorrect").await;
    }

    let refusal = server.try_sign_in(EMAIL, PASSWORD).await;
    refusal.assert_error(429, "rate_limited");
    server.clock.advance(TimeDelta::seconds(
        refusal.headers["retry-after"]
            .to_str()
            .unwrap()
            .parse()
            .unwrap(),
    ));
    assert_eq!(server.try_sign_in(EMAIL, PASSWORD).await.status, 200);
}

#[tokio::test]
async fn successful_sign_ins_do_not_count_against_the_limit() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    for _ in 0..11 {
        assert_eq!(server.try_sign_in(EMAIL, PASSWORD).await.status, 200);
    }
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let server = TestServer::start().await;
    for index in 0..100 {
        fail_sign_in_from(&server, &format!("203.0.113.{index}"), index).await;
    }
    fail_sign_in_from(&server, "203.0.113.200", 100)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn trusted_proxy_separates_clients_by_the_address_that_it_appended() {
    let server = TestServer::start_with_settings(&[("TRUSTED_PROXIES", "127.0.0.1")]).await;
    for index in 0..100 {
        fail_sign_in_from(&server, &format!("198.51.100.{index}, 203.0.113.1"), index).await;
    }
    assert_eq!(
        fail_sign_in_from(&server, "203.0.113.1", 100).await.status,
        429
    );
    assert_eq!(
        fail_sign_in_from(&server, "203.0.113.2", 100).await.status,
        401
    );
}

#[tokio::test]
async fn sign_out_revokes_only_that_session() {
    let server = TestServer::start().await;
    let first_phone = server.register_email(EMAIL).await;
    let second_phone = server.sign_in(EMAIL).await;
    first_phone
        .post("/v1/auth/sign-out", Value::Null)
        .await
        .expect_success();

    first_phone
        .get("/v1/shops")
        .await
        .assert_error(401, "session_expired");
    assert_eq!(second_phone.get("/v1/shops").await.status, 200);
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    let mut socket = TestSocket::connect(&account).await;
    account
        .post("/v1/auth/sign-out", Value::Null)
        .await
        .expect_success();
    socket.assert_closes().await;
}

#[tokio::test]
async fn session_expires_after_thirty_idle_days() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    server.clock.advance(TimeDelta::days(30));
    account
        .get("/v1/shops")
        .await
        .assert_error(401, "session_expired");
}

#[tokio::test]
async fn active_session_outlives_thirty_days() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    for _ in 0..3 {
        server.clock.advance(TimeDelta::days(29));
        assert_eq!(account.get("/v1/shops").await.status, 200);
    }
}

#[tokio::test]
async fn agent_key_and_account_token_are_not_interchangeable() {
    let (_server, shop) = start_shop().await;
    shop.agent
        .get("/v1/shops")
        .await
        .assert_error(401, "session_expired");
    shop.owner
        .post("/v1/agent/sync", shop.build_batch(1, &[]))
        .await
        .assert_error(401, "agent_key_invalid");
}

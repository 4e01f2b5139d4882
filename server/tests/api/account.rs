use chrono::TimeDelta;
use futures_util::future::join;
use serde_json::json;

use crate::support::assert_fields;
use crate::support::client::{Client, Response};
use crate::support::server::{PASSWORD, TestServer};
use crate::support::shop::start_shop;
use crate::support::socket::TestSocket;

const EMAIL: &str = "lan.anh@example.com";
const NEW_PASSWORD: &str = "battery staple";

async fn start_account() -> (TestServer, Client) {
    let server = TestServer::start().await;
    let account = server.register_email(EMAIL).await;
    (server, account)
}

async fn change_password(account: &Client, current_password: &str) -> Response {
    let body = json!({"currentPassword": current_password, "newPassword": NEW_PASSWORD});
    account.put("/v1/account/password", body).await
}

async fn delete_account(account: &Client, password: &str) -> Response {
    account
        .post("/v1/account/deletion", json!({"password": password}))
        .await
}

#[tokio::test]
async fn update_changes_only_the_fields_that_are_present() {
    let (_server, account) = start_account().await;
    account
        .patch("/v1/account", json!({"displayName": " Chị Lan "}))
        .await
        .expect_success();
    assert_fields(
        &account.get("/v1/account").await.expect_success(),
        json!({"displayName": "Chị Lan", "language": "en", "email": EMAIL}),
    );
}

#[tokio::test]
async fn empty_update_returns_the_account() {
    let (_server, account) = start_account().await;
    let body = account
        .patch("/v1/account", json!({}))
        .await
        .expect_success();
    assert_eq!(body["displayName"], "Lan Anh");
}

#[tokio::test]
async fn changed_password_replaces_the_previous_one() {
    let (server, account) = start_account().await;
    change_password(&account, PASSWORD).await.expect_success();
    assert_eq!(server.try_sign_in(EMAIL, PASSWORD).await.status, 401);
    assert_eq!(server.try_sign_in(EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn password_change_ends_only_the_other_sessions() {
    let (server, account) = start_account().await;
    let other_session = server.sign_in(EMAIL).await;
    change_password(&account, PASSWORD).await.expect_success();
    assert_eq!(account.get("/v1/account").await.status, 200);
    other_session
        .get("/v1/account")
        .await
        .assert_error(401, "session_expired");
}

#[tokio::test]
async fn wrong_password_is_not_an_expired_session() {
    let (_server, account) = start_account().await;
    change_password(&account, "incorrect")
        .await
        .assert_error(403, "wrong_password");
    delete_account(&account, "incorrect")
        .await
        .assert_error(403, "wrong_password");
}

#[tokio::test]
async fn ten_wrong_passwords_block_attempts_for_fifteen_minutes() {
    let (server, account) = start_account().await;
    for _ in 0..10 {
        change_password(&account, "incorrect").await;
    }
    delete_account(&account, PASSWORD)
        .await
        .assert_error(429, "rate_limited");
    server.clock.advance(TimeDelta::minutes(15));
    assert_eq!(delete_account(&account, PASSWORD).await.status, 204);
}

#[tokio::test]
async fn deleted_account_cannot_sign_in() {
    let (server, account) = start_account().await;
    delete_account(&account, PASSWORD).await.expect_success();
    server
        .try_sign_in(EMAIL, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
}

#[tokio::test]
async fn account_deletion_closes_its_sockets() {
    let (_server, account) = start_account().await;
    let mut socket = TestSocket::connect(&account).await;
    delete_account(&account, PASSWORD).await.expect_success();
    socket.assert_closes().await;
}

#[tokio::test]
async fn last_owner_is_told_which_shops_prevent_deletion() {
    let (_server, shop) = start_shop().await;
    let response = delete_account(&shop.owner, PASSWORD).await;
    response.assert_error(409, "last_owner");
    assert_eq!(response.body["shopNames"], json!(["Mộc Coffee"]));
}

#[tokio::test]
async fn owners_who_delete_their_accounts_at_once_leave_one_owner() {
    let (server, shop) = start_shop().await;
    let second_owner = server.register_account().await;
    shop.link_account(&second_owner).await.expect_success();

    let (first, second) = join(
        delete_account(&shop.owner, PASSWORD),
        delete_account(&second_owner, PASSWORD),
    )
    .await;
    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [204, 409]);
}

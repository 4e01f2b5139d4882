use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::assert_fields;
use crate::support::client::{Client, Response};
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};

async fn start_unlinked_shop() -> (TestServer, TestShop) {
    let server = TestServer::start().await;
    let shop = server
        .create_unlinked_shop(&server.register_account().await)
        .await;
    (server, shop)
}

async fn enter_code(account: &Client, code: &str) -> Response {
    account.post("/v1/shops/link", json!({"code": code})).await
}

#[tokio::test]
async fn valid_code_makes_the_account_an_owner() {
    let (_server, shop) = start_unlinked_shop().await;
    shop.link_account(&shop.owner).await.expect_success();
    assert_fields(
        &shop.read_summary().await,
        json!({"name": "Mộc Coffee", "role": "owner"}),
    );
}

#[tokio::test]
async fn code_is_accepted_in_lower_case_with_separators() {
    let (_server, shop) = start_unlinked_shop().await;
    let code = shop.create_pairing_code().await.to_lowercase();
    assert_eq!(
        enter_code(&shop.owner, &format!(" {}-{} ", &code[..4], &code[4..]))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn code_older_than_fifteen_minutes_grants_nothing() {
    let (server, shop) = start_unlinked_shop().await;
    let code = shop.create_pairing_code().await;
    server.clock.advance(TimeDelta::seconds(15 * 60 + 1));

    enter_code(&shop.owner, &code)
        .await
        .assert_error(403, "pairing_code_expired");
    assert_eq!(shop.owner.get("/v1/shops").await.body["shops"], json!([]));
}

#[tokio::test]
async fn new_code_voids_the_previous_one() {
    let (_server, shop) = start_unlinked_shop().await;
    let previous_code = shop.create_pairing_code().await;
    shop.create_pairing_code().await;
    enter_code(&shop.owner, &previous_code)
        .await
        .assert_error(404, "pairing_code_unknown");
}

#[tokio::test]
async fn linked_shop_cannot_be_linked_again() {
    let (_server, shop) = start_shop().await;
    shop.link_account(&shop.owner)
        .await
        .assert_error(409, "shop_already_linked");
}

#[tokio::test]
async fn code_entered_by_several_accounts_at_once_links_one() {
    let (server, shop) = start_unlinked_shop().await;
    let accounts = join_all((0..4).map(|_| server.register_account())).await;
    let code = shop.create_pairing_code().await;

    let responses = join_all(accounts.iter().map(|account| enter_code(account, &code))).await;
    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 404, 404, 404]);
}

#[tokio::test]
async fn ten_failed_codes_block_a_valid_one() {
    let (_server, shop) = start_unlinked_shop().await;
    for _ in 0..10 {
        enter_code(&shop.owner, "AAAAAAAA").await;
    }
    shop.link_account(&shop.owner)
        .await
        .assert_error(429, "rate_limited");
}

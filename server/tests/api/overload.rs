use std::time::Duration;

use futures_util::StreamExt;
use futures_util::stream::FuturesUnordered;
use sea_orm::ConnectionTrait;
use serde_json::json;

use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::start_shop;
use crate::support::socket::TestSocket;

#[tokio::test]
async fn socket_that_stops_reading_does_not_block_others() {
    let (_server, shop) = start_shop().await;
    let _unread_socket = TestSocket::connect(&shop.owner).await;
    let mut socket = TestSocket::connect(&shop.owner).await;
    // About 65 kB an event, which fills the kernel's buffers and then the socket's packet queue.
    let long_text = json!({"name": "ữ".repeat(200), "unit": "ữ".repeat(200)});
    let items: Vec<_> = (0..50)
        .map(|index| build_inventory_item(&format!("N{index}"), 1.0, long_text.clone()))
        .collect();
    for _ in 0..150 {
        shop.sync(&items).await;
        socket.wait_for_event("inventory:change", |_| true).await;
    }

    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    assert_eq!(
        socket.wait_for_summary("invoiceCount", 1).await["revenue"],
        1000
    );
}

#[tokio::test]
async fn sync_finishes_before_queued_sign_ins() {
    let (server, shop) = start_shop().await;
    let sign_in = |index| {
        let body = json!({"email": format!("flood{index}@example.com"), "password": "incorrect"});
        let client = server.anonymous.clone();
        tokio::spawn(async move { client.post("/v1/auth/sign-in", body).await })
    };
    let mut sign_ins: FuturesUnordered<_> = (0..100).map(sign_in).collect();
    sign_ins.next().await;

    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    assert!(sign_ins.iter().any(|request| !request.is_finished()));
}

#[tokio::test]
async fn cancelled_statement_does_not_block_the_next_request() {
    let server = TestServer::start_with_settings(&[("DATABASE_POOL_SIZE", "1")]).await;
    let statement = server
        .state
        .database
        .execute_unprepared("SELECT pg_sleep(60)");
    let result = tokio::time::timeout(Duration::from_millis(500), statement).await;
    assert!(result.is_err());

    assert_eq!(server.anonymous.get("/health").await.status, 200);
}

use serde_json::json;

use crate::support::assert_fields;
use crate::support::changes::*;
use crate::support::process::Installation;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;

async fn start_shop_with_state() -> (TestServer, TestShop) {
    let (server, shop) = start_shop().await;
    shop.sync(&[
        build_occupied_table("a1:T1", "a1:S1", json!({"hourlyRate": 120_000})),
        build_inventory_item("a1:M1", 0.0, json!({})),
        build_member("a1:K1", json!({})),
        build_invoice("a1:I1", 100_000, json!({})),
    ])
    .await;
    (server, shop)
}

async fn clear_state(server: &TestServer, shop: &TestShop) {
    Installation::new(&server.database)
        .run_json_command(&["shop", "clear-state", &shop.id.to_string(), "--yes"])
        .await;
}

#[tokio::test]
async fn tables_sent_after_clear_state_are_the_only_ones_counted() {
    let (server, shop) = start_shop_with_state().await;
    clear_state(&server, &shop).await;
    shop.sync(&[build_free_table("a2:T1")]).await;
    assert_fields(
        &shop.read_summary().await,
        json!({"tableCount": 1, "occupiedTableCount": 0, "unpaidAmount": 0}),
    );
}

#[tokio::test]
async fn clear_state_deletes_inventory_and_members() {
    let (server, shop) = start_shop_with_state().await;
    clear_state(&server, &shop).await;
    assert_eq!(shop.read("inventory").await["items"], json!([]));
    assert_eq!(shop.read("members").await["items"], json!([]));
}

#[tokio::test]
async fn clear_state_closes_open_sessions() {
    let (server, shop) = start_shop_with_state().await;
    clear_state(&server, &shop).await;
    let body = shop.read("sessions/a1:S1").await;
    assert!(body["closedAt"].is_string(), "{body}");
}

#[tokio::test]
async fn clear_state_keeps_invoices() {
    let (server, shop) = start_shop_with_state().await;
    clear_state(&server, &shop).await;
    assert_eq!(shop.read("invoices/a1:I1").await["total"], 100_000);
}

#[tokio::test]
async fn clear_state_keeps_the_tables_of_other_shops() {
    let (server, shop) = start_shop_with_state().await;
    let other_shop = server.create_linked_shop(&shop.owner).await;
    clear_state(&server, &other_shop).await;
    assert_eq!(shop.try_read("tables/a1:T1").await.status, 200);
}

#[tokio::test]
async fn clear_state_sends_sockets_a_newer_tables_version() {
    let (server, shop) = start_shop_with_state().await;
    let previous_version = shop.read_summary().await["topicVersions"]["tables"].as_i64();
    let mut socket = TestSocket::connect(&shop.owner).await;
    clear_state(&server, &shop).await;

    let summary = socket
        .wait_for_event("shop:state", |summary| summary["tableCount"] == 0)
        .await;
    assert!(summary["topicVersions"]["tables"].as_i64() > previous_version);
}

#[tokio::test]
async fn clear_state_needs_confirmation() {
    let (server, shop) = start_shop_with_state().await;
    Installation::new(&server.database)
        .run_failing_command(&["shop", "clear-state", &shop.id.to_string()])
        .await;
    assert_eq!(shop.read_summary().await["tableCount"], 1);
}

#[tokio::test]
async fn clear_rejected_changes_ends_the_warning() {
    let (server, shop) = start_shop().await;
    shop.try_sync(&[build_free_table("Bàn 1")]).await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 1);

    Installation::new(&server.database)
        .run_json_command(&["shop", "clear-rejected-changes", &shop.id.to_string()])
        .await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 0);
}

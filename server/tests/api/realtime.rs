use chrono::TimeDelta;
use futures_util::future::join_all;
use quanlive_server::shops::provisioning::set_reporting;
use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;
use crate::support::{assert_fields, collect_field};

async fn start_shop_with_socket() -> (TestServer, TestShop, TestSocket) {
    let (server, shop) = start_shop().await;
    let socket = TestSocket::connect(&shop.owner).await;
    (server, shop, socket)
}

#[tokio::test]
async fn socket_without_a_valid_token_is_refused() {
    let (server, shop) = start_shop().await;
    for client in [&server.anonymous, &shop.agent] {
        assert_eq!(
            TestSocket::try_connect(client).await.err().as_deref(),
            Some("session_expired")
        );
    }
}

#[tokio::test]
async fn sale_reaches_the_socket_as_a_summary() {
    let (_server, shop, mut socket) = start_shop_with_socket().await;
    shop.sync(&[build_invoice("I1", 100_000, json!({}))]).await;
    assert_eq!(
        socket.wait_for_summary("invoiceCount", 1).await["revenue"],
        100_000
    );
}

#[tokio::test]
async fn heartbeat_reaches_the_socket_as_a_summary() {
    let (_server, shop, mut socket) = start_shop_with_socket().await;
    shop.send_heartbeat(42).await.expect_success();
    assert_eq!(
        socket.wait_for_summary("agentStatus", "online").await["pendingChangeCount"],
        42
    );
}

#[tokio::test]
async fn silent_shop_turns_offline_without_any_request() {
    let (server, shop, mut socket) = start_shop_with_socket().await;
    shop.send_heartbeat(0).await.expect_success();
    let online = socket.wait_for_summary("agentStatus", "online").await;
    server.clock.advance(TimeDelta::seconds(121));

    let offline = socket.wait_for_summary("agentStatus", "offline").await;
    assert!(offline["computedAt"].as_str() > online["computedAt"].as_str());
}

#[tokio::test]
async fn rollover_reaches_the_socket_without_any_request() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 100_000, json!({}))]).await;
    server.clock.set_time("2027-01-12T03:59:00+07:00");
    let mut socket = TestSocket::connect(&shop.owner).await;
    socket.wait_for_summary("agentStatus", "offline").await;

    server.clock.set_time("2027-01-12T04:00:00+07:00");
    assert_eq!(
        socket.wait_for_summary("shiftDay", "2027-01-12").await["revenue"],
        0
    );
}

#[tokio::test]
async fn time_charge_step_reaches_the_socket_without_any_request() {
    let (server, shop, mut socket) = start_shop_with_socket().await;
    let session =
        json!({"hourlyRate": 60_000, "openedAt": "2027-01-11T11:45:00+07:00", "lines": []});
    shop.sync(&[build_occupied_table("T1", "S1", session)])
        .await;
    socket.wait_for_summary("unpaidAmount", 15_000).await;

    server.clock.advance(TimeDelta::minutes(1));
    assert_eq!(
        socket.wait_for_summary("unpaidAmount", 30_000).await["agentStatus"],
        "online"
    );
}

#[tokio::test]
async fn table_update_patches_the_previous_version() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_free_table("T1"), build_free_table("T2")])
        .await;
    let previous_version = shop.read("tables").await["version"].clone();
    let mut socket = TestSocket::connect(&shop.owner).await;
    shop.sync(&[
        build_occupied_table("T1", "S1", json!({})),
        build_removal("table", "T2"),
    ])
    .await;

    let update = socket
        .wait_for_event("table:update", |update| {
            update["version"] != previous_version
        })
        .await;
    let tables = shop.read("tables").await;
    let expected = json!({
        "shopId": shop.id, "version": tables["version"], "previousVersion": previous_version,
        "items": tables["items"], "removedIds": ["T2"],
    });
    assert_eq!(update, expected);
}

#[tokio::test]
async fn table_update_includes_the_other_table_of_a_merged_session() {
    let (_server, shop, mut socket) = start_shop_with_socket().await;
    shop.sync(&[build_occupied_table("T1", "S1", json!({}))])
        .await;
    socket.wait_for_event("table:update", |_| true).await;
    shop.sync(&[build_occupied_table("T2", "S1", json!({"guestCount": 8}))])
        .await;

    let update = socket.wait_for_event("table:update", |_| true).await;
    assert_eq!(collect_field(&update["items"], "guestCount"), json!([8, 8]));
}

#[tokio::test]
async fn large_batch_emits_one_event_for_each_topic() {
    let (_server, shop, mut socket) = start_shop_with_socket().await;
    let build_changes = |index: i32| {
        let id = format!("X{index}");
        [
            build_free_table(&id),
            build_invoice(&id, 1000, json!({})),
            build_item_cancel(&id, 1000, json!({})),
            build_inventory_item(&id, 1.0, json!({})),
        ]
    };
    shop.sync(&(0..250).flat_map(build_changes).collect::<Vec<_>>())
        .await;
    shop.send_heartbeat(1).await.expect_success();
    socket.wait_for_event("activity:new", |_| true).await;
    socket.wait_for_summary("pendingChangeCount", 1).await;

    socket
        .events
        .retain(|(name, _)| !["shop:state", "access:change"].contains(&name.as_str()));
    let names: Vec<_> = socket.events.iter().map(|(name, _)| name).collect();
    assert_eq!(
        names,
        [
            "table:update",
            "inventory:change",
            "invoice:change",
            "activity:new"
        ]
    );
    assert_eq!(socket.events[0].1["items"], Value::Null);
}

#[tokio::test]
async fn socket_gets_nothing_from_a_shop_without_access() {
    let (server, shop, mut socket) = start_shop_with_socket().await;
    let other_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    other_shop
        .sync(&[build_invoice("I1", 1000, json!({}))])
        .await;
    shop.sync(&[build_invoice("I1", 2000, json!({}))]).await;

    socket.wait_for_summary("revenue", 2000).await;
    assert!(
        !json!(socket.events)
            .to_string()
            .contains(&other_shop.id.to_string())
    );
}

#[tokio::test]
async fn open_socket_follows_a_newly_linked_shop() {
    let server = TestServer::start().await;
    let owner = server.register_account().await;
    let mut socket = TestSocket::connect(&owner).await;
    let shop = server.create_linked_shop(&owner).await;
    socket.wait_for_event("access:change", |_| true).await;

    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    assert_eq!(
        socket.wait_for_summary("revenue", 1000).await["id"],
        json!(shop.id)
    );
}

#[tokio::test]
async fn operator_change_reaches_the_socket() {
    let (server, shop, mut socket) = start_shop_with_socket().await;
    socket.wait_for_summary("reportingEnabled", true).await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();
    assert_fields(
        &socket.wait_for_summary("reportingEnabled", false).await,
        json!({"id": shop.id}),
    );
}

#[tokio::test]
async fn sockets_that_connect_at_once_all_get_the_next_sale() {
    let (_server, shop) = start_shop().await;
    let mut sockets = join_all((0..100).map(|_| TestSocket::connect(&shop.owner))).await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    let summaries = join_all(
        sockets
            .iter_mut()
            .map(|socket| socket.wait_for_summary("invoiceCount", 1)),
    )
    .await;
    assert!(summaries.iter().all(|summary| summary["revenue"] == 1000));
}

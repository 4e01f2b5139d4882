use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;

/// The agent talks to the first instance, and the socket to the second.
async fn start_two_instances() -> ([TestServer; 2], TestShop, TestSocket) {
    let (server, shop) = start_shop().await;
    let peer = server.start_peer(&[]).await;
    let socket = TestSocket::connect(&peer.redirect_client(&shop.owner)).await;
    ([server, peer], shop, socket)
}

#[tokio::test]
async fn sale_reaches_a_socket_on_another_instance() {
    let (_servers, shop, mut socket) = start_two_instances().await;
    shop.sync(&[build_invoice("I1", 100_000, json!({}))]).await;
    socket.wait_for_event("invoice:change", |_| true).await;
    assert_eq!(
        socket.wait_for_summary("invoiceCount", 1).await["revenue"],
        100_000
    );
}

#[tokio::test]
async fn event_too_large_for_a_notification_arrives_without_its_records() {
    let (_servers, shop, mut socket) = start_two_instances().await;
    let build_item =
        |index| build_inventory_item(&format!("N{index}"), 1.0, json!({"name": "ữ".repeat(200)}));
    shop.sync(&(0..20).map(build_item).collect::<Vec<_>>())
        .await;
    assert_eq!(
        socket.wait_for_event("inventory:change", |_| true).await["items"],
        Value::Null
    );
}

#[tokio::test]
async fn shop_turns_offline_on_another_instance() {
    let ([server, _peer], shop, mut socket) = start_two_instances().await;
    shop.send_heartbeat(0).await.expect_success();
    socket.wait_for_summary("agentStatus", "online").await;
    server.clock.advance(TimeDelta::seconds(121));
    assert_eq!(
        socket.wait_for_summary("agentStatus", "offline").await["id"],
        json!(shop.id)
    );
}

#[tokio::test]
async fn sign_out_closes_a_socket_on_another_instance() {
    let (_servers, shop, mut socket) = start_two_instances().await;
    shop.owner
        .post("/v1/auth/sign-out", Value::Null)
        .await
        .expect_success();
    socket.assert_closes().await;
}

#[tokio::test]
async fn batch_sent_to_both_instances_applies_once() {
    let ([_server, peer], shop, _socket) = start_two_instances().await;
    let batch = shop.build_batch(1, &[build_invoice("I1", 100_000, json!({}))]);
    let peer_agent = peer.redirect_client(&shop.agent);
    let responses = tokio::join!(
        shop.agent.post("/v1/agent/sync", batch.clone()),
        peer_agent.post("/v1/agent/sync", batch)
    );

    assert_eq!(responses.0.expect_success(), responses.1.expect_success());
    assert_eq!(shop.read_summary().await["revenue"], 100_000);
}

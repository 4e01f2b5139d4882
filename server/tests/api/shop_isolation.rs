use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::changes::build_invoice;
use crate::support::client::{Client, send_request};
use crate::support::generate_document;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;

/// The method and path of every operation under a shop, with `shop_id` filled in.
fn list_shop_operations(shop_id: Uuid) -> Vec<(Method, String)> {
    let document = generate_document();
    let mut operations = Vec::new();
    for (template, item) in document["paths"].as_object().unwrap() {
        if !template.contains("{shopId}") {
            continue;
        }
        let segments = template.split('/').map(|segment| match segment {
            "{shopId}" => shop_id.to_string(),
            _ if segment.starts_with('{') => Uuid::nil().to_string(),
            _ => segment.to_owned(),
        });
        let path = segments.collect::<Vec<_>>().join("/");
        for method in item.as_object().unwrap().keys() {
            operations.push((method.to_uppercase().parse().unwrap(), path.clone()));
        }
    }
    assert!(operations.len() >= 15, "found only {operations:?}");
    operations
}

async fn assert_every_operation_fails(client: &Client, shop_id: Uuid, status: u16, code: &str) {
    for (method, path) in list_shop_operations(shop_id) {
        let response = send_request(client.build_request(method.clone(), &path)).await;
        assert_eq!(
            (response.status, response.body["code"].as_str()),
            (status, Some(code)),
            "{method} {path}"
        );
    }
}

/// Syncs to the hidden shop and then to the visible one, and reads the socket past both.
async fn assert_socket_omits_shop(
    socket: &mut TestSocket,
    hidden_shop: &TestShop,
    visible_shop: &TestShop,
) {
    socket.events.clear();
    hidden_shop
        .sync(&[build_invoice("I1", 70_000, json!({}))])
        .await;
    visible_shop
        .sync(&[build_invoice("I1", 50_000, json!({}))])
        .await;
    socket.wait_for_summary("revenue", 50_000).await;
    let is_hidden = |payload: &Value| {
        payload["shopId"] == json!(hidden_shop.id) || payload["revenue"] == 70_000
    };
    assert_eq!(
        socket.events.iter().find(|(_, payload)| is_hidden(payload)),
        None
    );
}

#[tokio::test]
async fn every_shop_route_hides_a_shop_from_a_manager_of_another() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    let other_shop = server.create_linked_shop(&shop.owner).await;
    assert_every_operation_fails(&manager, other_shop.id, 404, "shop_not_found").await;
}

#[tokio::test]
async fn every_shop_route_hides_a_shop_from_a_removed_manager() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    shop.remove_person(&shop.owner, &manager)
        .await
        .expect_success();
    assert_every_operation_fails(&manager, shop.id, 404, "shop_not_found").await;
}

#[tokio::test]
async fn every_shop_route_refuses_the_shops_agent_key() {
    let (_server, shop) = start_shop().await;
    assert_every_operation_fails(&shop.agent, shop.id, 401, "session_expired").await;
}

#[tokio::test]
async fn manager_socket_gets_no_events_of_another_shop() {
    let (server, shop) = start_shop().await;
    let other_shop = server.create_linked_shop(&shop.owner).await;
    let mut socket = TestSocket::connect(&server.add_manager(&shop).await).await;
    assert_socket_omits_shop(&mut socket, &other_shop, &shop).await;
}

#[tokio::test]
async fn open_socket_gets_no_events_of_a_shop_after_removal() {
    let (server, shop) = start_shop().await;
    let own_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    let mut socket = TestSocket::connect(&own_shop.owner).await;
    own_shop
        .owner
        .accept_invitation(&server.invite_account(&shop, &own_shop.owner).await)
        .await
        .expect_success();
    socket.wait_for_summary("id", shop.id.to_string()).await;

    shop.remove_person(&shop.owner, &own_shop.owner)
        .await
        .expect_success();
    socket.wait_for_event("access:change", |_| true).await;
    assert_socket_omits_shop(&mut socket, &shop, &own_shop).await;
}

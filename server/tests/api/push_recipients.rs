use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::changes::{build_inventory_item, build_item_cancel};
use crate::support::client::send_request;
use crate::support::collect_field;
use crate::support::relay::{DEVICE_TOKEN, PushFixture};
use crate::support::shop::start_shop;

async fn deliver_to_tokens(fixture: &PushFixture) -> Vec<String> {
    let pushes = fixture.deliver_pushes().await;
    let mut tokens = Vec::from_iter(
        pushes
            .iter()
            .map(|push| push["tokens"][0].as_str().unwrap().to_owned()),
    );
    tokens.sort();
    tokens
}

async fn sync_stock_levels(fixture: &PushFixture, levels: &[f64], updated_at: &str) {
    fixture.server.clock.set_time(updated_at);
    for &level in levels {
        let item = build_inventory_item("N1", level, json!({"updatedAt": updated_at}));
        fixture.shop.sync(&[item]).await;
    }
}

#[tokio::test]
async fn every_type_is_on_until_switched_off() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    shop.set_preference("low_stock", false).await;
    for (account, disabled_types) in [(&shop.owner, json!(["low_stock"])), (&manager, json!([]))] {
        let expected = json!({"shops": [{"shopId": shop.id, "disabledTypes": disabled_types}]});
        assert_eq!(
            account.get("/v1/notification-preferences").await.body,
            expected
        );
    }
}

#[tokio::test]
async fn preference_disables_only_its_type() {
    let fixture = PushFixture::start().await;
    fixture.shop.set_preference("item_cancel", false).await;
    fixture.cancel_item("A1").await;
    fixture
        .shop
        .sync(&[build_inventory_item("N1", 9.0, json!({}))])
        .await;
    assert_eq!(fixture.deliver_push().await["data"]["type"], "low_stock");
}

#[tokio::test]
async fn preference_disables_only_its_shop() {
    let fixture = PushFixture::start().await;
    let other_shop = fixture.server.create_linked_shop(&fixture.shop.owner).await;
    other_shop.set_preference("item_cancel", false).await;
    fixture.cancel_item("A1").await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn type_that_is_switched_on_again_is_pushed() {
    let fixture = PushFixture::start().await;
    fixture.shop.set_preference("item_cancel", false).await;
    fixture.shop.set_preference("item_cancel", true).await;
    fixture.cancel_item("A1").await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn switching_off_stops_a_queued_push() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture.shop.set_preference("item_cancel", false).await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn each_device_with_access_gets_one_push() {
    let fixture = PushFixture::start().await;
    let (server, shop) = (&fixture.server, &fixture.shop);
    let second_session = server
        .sign_in(&shop.owner.read_account_field("email").await)
        .await;
    second_session
        .register_device("owner-tablet", "ios", "en")
        .await;
    server
        .add_manager(shop)
        .await
        .register_device("manager-phone", "android", "vi")
        .await;
    fixture.cancel_item("A1").await;
    assert_eq!(
        deliver_to_tokens(&fixture).await,
        ["manager-phone", DEVICE_TOKEN, "owner-tablet"]
    );
}

#[tokio::test]
async fn manager_of_another_shop_gets_no_push() {
    let fixture = PushFixture::start().await;
    let other_shop = fixture.server.create_linked_shop(&fixture.shop.owner).await;
    fixture
        .server
        .add_manager(&other_shop)
        .await
        .register_device("manager-phone", "android", "vi")
        .await;
    fixture.cancel_item("A1").await;
    assert_eq!(deliver_to_tokens(&fixture).await, [DEVICE_TOKEN]);
}

#[tokio::test]
async fn lost_access_stops_a_queued_push() {
    let fixture = PushFixture::start().await;
    let manager = fixture.server.add_manager(&fixture.shop).await;
    manager
        .register_device("manager-phone", "android", "vi")
        .await;
    fixture.cancel_item("A1").await;
    fixture
        .shop
        .remove_person(&fixture.shop.owner, &manager)
        .await
        .expect_success();
    assert_eq!(deliver_to_tokens(&fixture).await, [DEVICE_TOKEN]);
}

#[tokio::test]
async fn event_from_before_the_link_is_silent() {
    let fixture = PushFixture::start().await;
    let history = build_item_cancel(
        "A1",
        30_000,
        json!({"occurredAt": "2027-01-11T11:59:00+07:00"}),
    );
    fixture.shop.sync(&[history]).await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn resent_activity_is_pushed_once() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture.cancel_item("A1").await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn token_moves_to_the_user_who_last_registered_it() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture
        .server
        .register_account()
        .await
        .register_device(DEVICE_TOKEN, "android", "en")
        .await;
    fixture.cancel_item("A2").await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn refreshed_token_gets_the_queued_push() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture
        .shop
        .owner
        .register_device("refreshed", "android", "en")
        .await;
    assert_eq!(deliver_to_tokens(&fixture).await, ["refreshed"]);
}

#[tokio::test]
async fn concurrent_registrations_leave_a_session_one_token() {
    let fixture = PushFixture::start().await;
    join_all(
        ["a", "b", "c", "d"].map(|token| fixture.shop.owner.register_device(token, "ios", "en")),
    )
    .await;
    fixture.cancel_item("A1").await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn unregistered_device_gets_no_push() {
    let fixture = PushFixture::start().await;
    fixture
        .shop
        .owner
        .delete("/v1/device-token")
        .await
        .expect_success();
    fixture.cancel_item("A1").await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn sign_out_stops_a_queued_push() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture
        .shop
        .owner
        .post("/v1/auth/sign-out", Value::Null)
        .await
        .expect_success();
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn password_reset_stops_pushes() {
    let fixture = PushFixture::start().await;
    let (server, owner) = (&fixture.server, &fixture.shop.owner);
    server
        .request_password_reset(&owner.read_account_field("email").await)
        .await;
    let request = server
        .anonymous
        .build_request(Method::POST, &server.deliver_mail().await.get_link_path());
    send_request(request.form(&[
        ("password", "new password"),
        ("confirmation", "new password"),
    ]))
    .await;
    fixture.cancel_item("A1").await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn expired_session_gets_no_push() {
    let fixture = PushFixture::start().await;
    fixture.server.clock.advance(TimeDelta::days(30));
    fixture.cancel_item("A1").await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn invalid_device_token_names_the_field() {
    let (_server, shop) = start_shop().await;
    for token in [String::new(), "a\0b".into(), "a".repeat(1025)] {
        let response = shop
            .owner
            .put(
                "/v1/device-token",
                json!({"token": token, "platform": "ios"}),
            )
            .await;
        response.assert_error(400, "invalid_request");
        assert_eq!(response.body["field"], "token");
    }
}

#[tokio::test]
async fn low_stock_is_pushed_once_a_shift_day() {
    let fixture = PushFixture::start().await;
    sync_stock_levels(
        &fixture,
        &[10.0, 9.0, 9.0, 12.0, -2.0],
        "2027-01-11T13:00:00+07:00",
    )
    .await;
    let data = collect_field(&fixture.deliver_pushes().await.into(), "data");
    assert_eq!(collect_field(&data, "targetRef"), json!(["inventory:N1"]));
}

#[tokio::test]
async fn low_stock_is_not_pushed_again_by_another_instance() {
    let mut fixture = PushFixture::start().await;
    sync_stock_levels(&fixture, &[9.0], "2027-01-11T13:00:00+07:00").await;
    fixture.deliver_push().await;
    let peer = fixture.start_peer().await;
    fixture.shop.agent = peer.redirect_client(&fixture.shop.agent);
    sync_stock_levels(&fixture, &[12.0, 8.0], "2027-01-12T03:59:00+07:00").await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn low_stock_is_pushed_again_on_the_next_shift_day() {
    let fixture = PushFixture::start().await;
    sync_stock_levels(&fixture, &[9.0], "2027-01-11T13:00:00+07:00").await;
    sync_stock_levels(&fixture, &[12.0, 8.0], "2027-01-12T04:00:00+07:00").await;
    assert_eq!(fixture.deliver_pushes().await.len(), 2);
}

#[tokio::test]
async fn low_stock_is_pushed_when_the_shop_software_leaves_updated_at_unchanged() {
    let fixture = PushFixture::start().await;
    for level in [20.0, 2.0] {
        let item = build_inventory_item(
            "N1",
            level,
            json!({"updatedAt": "2026-06-01T08:00:00+07:00"}),
        );
        fixture.shop.sync(&[item]).await;
    }
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::assert_fields;
use crate::support::changes::{
    build_inventory_item, build_invoice, build_item_cancel, build_occupied_table, build_removal,
};
use crate::support::relay::{DEVICE_TOKEN, PushFixture};

async fn deliver_changes(changes: &[Value]) -> Value {
    let fixture = PushFixture::start().await;
    fixture.shop.sync(changes).await;
    fixture.deliver_push().await
}

fn build_item_cancels(count: usize) -> Vec<Value> {
    let build_cancel = |index| {
        let occurred_at = format!("2027-01-11T12:00:00.{index:03}+07:00");
        build_item_cancel(
            &format!("A{index}"),
            30_000,
            json!({"occurredAt": occurred_at}),
        )
    };
    (1..=count).map(build_cancel).collect()
}

#[tokio::test]
async fn android_push_has_flat_data_and_no_topic() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A:1").await;
    let push = fixture.deliver_push().await;
    let data =
        json!({"type": "item_cancel", "shopId": fixture.shop.id, "targetRef": "activity:A:1"});
    assert_fields(
        &push,
        json!({"platform": 2, "tokens": [DEVICE_TOKEN], "data": data}),
    );
    assert_eq!(push.get("topic"), None);
}

#[tokio::test]
async fn ios_push_has_the_bundle_id_and_its_data_under_body() {
    let fixture = PushFixture::start().await;
    fixture
        .shop
        .owner
        .register_device(DEVICE_TOKEN, "ios", "en")
        .await;
    fixture.cancel_item("A1").await;
    let body =
        json!({"type": "item_cancel", "shopId": fixture.shop.id, "targetRef": "activity:A1"});
    assert_fields(
        &fixture.deliver_push().await,
        json!({"platform": 1, "topic": "vn.quanlive.app", "data": {"body": body}}),
    );
}

#[tokio::test]
async fn cancellation_names_the_table_amount_staff_and_item() {
    let changes = [
        build_occupied_table("B5", "S1", json!({})),
        build_item_cancel("A1", 30_000, json!({})),
    ];
    assert_fields(
        &deliver_changes(&changes).await,
        json!({"title": "Item cancelled · Mộc Coffee", "message": "B5 · 30,000 ₫ · Thư · Bánh flan"}),
    );
}

#[tokio::test]
async fn text_is_in_the_language_that_the_device_has_at_send_time() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture
        .shop
        .owner
        .register_device(DEVICE_TOKEN, "android", "vi")
        .await;
    assert_fields(
        &fixture.deliver_push().await,
        json!({"title": "Hủy món · Mộc Coffee", "message": "30.000 ₫ · Thư · Bánh flan"}),
    );
}

#[tokio::test]
async fn invoice_edit_shows_the_signed_change() {
    let changes = [
        build_invoice("7", 100_000, json!({})),
        build_invoice("7", 120_000, json!({"revision": 2})),
    ];
    assert_fields(
        &deliver_changes(&changes).await,
        json!({"title": "Invoice edited · Mộc Coffee", "message": "HD-7 · +20,000 ₫ · Thư"}),
    );
}

#[tokio::test]
async fn invoice_deletion_shows_the_last_total() {
    let deletion = build_invoice("7", 100_000, json!({"revision": 2, "status": "deleted"}));
    assert_fields(
        &deliver_changes(&[build_invoice("7", 100_000, json!({})), deletion]).await,
        json!({"title": "Invoice deleted · Mộc Coffee", "message": "HD-7 · 100,000 ₫ · Thư"}),
    );
}

#[tokio::test]
async fn shift_close_names_the_shift() {
    let fields =
        json!({"type": "shift_close", "targetRef": "shift:Ca sáng", "amount": null, "note": null});
    assert_fields(
        &deliver_changes(&[build_item_cancel("A1", 0, fields)]).await,
        json!({"title": "Shift closed · Mộc Coffee", "message": "Ca sáng · Thư"}),
    );
}

#[tokio::test]
async fn low_stock_shows_the_minimum_and_the_quantity() {
    let push = deliver_changes(&[build_inventory_item("N1", 2.5, json!({}))]).await;
    assert_eq!(
        push["message"],
        "Sữa tươi fell below its minimum of 10 l. Now 2.5 l."
    );
}

#[tokio::test]
async fn removed_item_is_not_pushed() {
    let fixture = PushFixture::start().await;
    fixture
        .shop
        .sync(&[build_inventory_item("N1", 2.5, json!({}))])
        .await;
    fixture
        .shop
        .sync(&[build_removal("inventory_item", "N1")])
        .await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn long_note_is_shortened_to_fit_a_push() {
    let push = deliver_changes(&[build_item_cancel(
        "A1",
        1,
        json!({"note": "ệ".repeat(2000)}),
    )])
    .await;
    assert!(push.to_string().len() < 2048);
}

#[tokio::test]
async fn activity_that_syncs_late_states_its_shop_time() {
    let fixture = PushFixture::start().await;
    for (id, delay, time) in [
        ("A1", TimeDelta::hours(1), "12:00"),
        ("A2", TimeDelta::days(1), "12:00, 11 Jan"),
    ] {
        fixture.server.clock.advance(delay);
        fixture
            .shop
            .sync(&[build_item_cancel(id, 30_000, json!({}))])
            .await;
        assert_eq!(
            fixture.deliver_push().await["message"],
            format!("{time} · 30,000 ₫ · Thư · Bánh flan")
        );
    }
}

#[tokio::test]
async fn ten_alerts_at_once_are_pushed_separately() {
    let fixture = PushFixture::start().await;
    fixture.shop.sync(&build_item_cancels(10)).await;
    assert_eq!(fixture.deliver_pushes().await.len(), 10);
}

#[tokio::test]
async fn backlog_becomes_one_push_that_opens_the_newest_alert() {
    let push = deliver_changes(&build_item_cancels(300)).await;
    assert_eq!(
        push["message"],
        "300 items were cancelled. Tap to see them."
    );
    assert_eq!(push["data"]["targetRef"], "activity:A300");
}

#[tokio::test]
async fn backlog_does_not_hide_an_alert_of_another_type() {
    let fixture = PushFixture::start().await;
    let mut changes = build_item_cancels(20);
    changes.insert(5, build_invoice("7", 100_000, json!({"status": "deleted"})));
    fixture.shop.sync(&changes).await;
    let pushes = fixture.deliver_pushes().await;
    assert_eq!(
        Vec::from_iter(pushes.iter().map(|push| &push["data"]["type"])),
        ["invoice_delete", "item_cancel"]
    );
}

use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};
use crate::support::{assert_fields, collect_field};

/// A shop with invoice I1: 100,000 in cash.
async fn start_shop_with_invoice() -> (TestServer, TestShop) {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 100_000, json!({}))]).await;
    (server, shop)
}

/// The type and amount of each activity, newest first.
async fn read_audit_events(shop: &TestShop) -> Value {
    let page = shop.read("activities").await;
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| json!([item["type"], item["amount"]]))
        .collect()
}

#[tokio::test]
async fn deletion_removes_the_revenue_and_records_the_last_total() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice(
        "I1",
        0,
        json!({"revision": 2, "status": "deleted"}),
    )])
    .await;
    assert_fields(
        &shop.read("sales").await,
        json!({"revenue": 0, "invoiceCount": 0}),
    );
    assert_eq!(
        read_audit_events(&shop).await,
        json!([["invoice_delete", 100_000]])
    );
}

#[tokio::test]
async fn deleted_invoice_can_still_be_opened() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice(
        "I1",
        100_000,
        json!({"revision": 2, "status": "deleted"}),
    )])
    .await;
    assert_eq!(shop.read("invoices/I1").await["status"], "deleted");
}

#[tokio::test]
async fn changed_total_is_an_edit_even_when_sent_as_paid() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice("I1", 70_000, json!({"revision": 2}))])
        .await;
    assert_eq!(shop.read("invoices/I1").await["status"], "edited");
    assert_eq!(
        read_audit_events(&shop).await,
        json!([["invoice_edit", -30_000]])
    );
}

#[tokio::test]
async fn changed_payment_method_moves_the_amount_and_records_one_edit() {
    let (_server, shop) = start_shop_with_invoice().await;
    let payments = json!([{"method": "card", "amount": 100_000}]);
    shop.sync(&[build_invoice(
        "I1",
        100_000,
        json!({"revision": 2, "payments": payments}),
    )])
    .await;
    assert_fields(
        &shop.read("sales").await["byMethod"],
        json!({"cash": 0, "card": 100_000}),
    );
    assert_eq!(read_audit_events(&shop).await, json!([["invoice_edit", 0]]));
}

#[tokio::test]
async fn history_says_who_changed_what_when_and_why() {
    let (_server, shop) = start_shop_with_invoice().await;
    let edit = json!({"revision": 2, "staffName": "Bảo", "note": "Khách trả món", "updatedAt": "2027-01-11T05:10:00Z"});
    shop.sync(&[build_invoice("I1", 70_000, edit)]).await;

    let entry = &shop.read("invoices/I1").await["history"][0];
    assert_fields(
        entry,
        json!({"staffName": "Bảo", "note": "Khách trả món", "occurredAt": "2027-01-11T05:10:00Z"}),
    );
    assert_eq!(
        [&entry["before"]["total"], &entry["after"]["total"]],
        [100_000, 70_000]
    );
}

#[tokio::test]
async fn every_revision_within_one_batch_records_an_event() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 100_000, json!({})),
        build_invoice("I1", 80_000, json!({"revision": 2})),
        build_invoice("I1", 80_000, json!({"revision": 3, "status": "deleted"})),
    ])
    .await;
    assert_eq!(
        read_audit_events(&shop).await,
        json!([["invoice_delete", 80_000], ["invoice_edit", -20_000]])
    );
}

#[tokio::test]
async fn invoice_first_seen_as_edited_or_deleted_records_its_event() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 1000, json!({"revision": 2, "status": "edited"})),
        build_invoice("I2", 2000, json!({"revision": 2, "status": "deleted"})),
    ])
    .await;
    assert_eq!(
        read_audit_events(&shop).await,
        json!([["invoice_delete", 2000], ["invoice_edit", null]])
    );
}

#[tokio::test]
async fn restoring_a_deleted_invoice_is_an_edit() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice(
        "I1",
        100_000,
        json!({"revision": 2, "status": "deleted"}),
    )])
    .await;
    shop.sync(&[build_invoice("I1", 100_000, json!({"revision": 3}))])
        .await;
    assert_eq!(
        collect_field(&shop.read("invoices").await["items"], "status"),
        json!(["edited"])
    );
    assert_eq!(read_audit_events(&shop).await[0][0], "invoice_edit");
}

#[tokio::test]
async fn replayed_and_outdated_revisions_record_nothing() {
    let (_server, shop) = start_shop().await;
    let time = "2027-01-11T11:00:00.123456789+07:00";
    let revisions = [
        build_invoice("I1", 100_000, json!({"createdAt": time})),
        build_invoice("I1", 70_000, json!({"createdAt": time, "revision": 2})),
    ];
    shop.sync(&revisions).await;
    shop.sync(&revisions).await;
    assert_eq!(
        read_audit_events(&shop).await,
        json!([["invoice_edit", -30_000]])
    );
    assert_eq!(shop.read("sales").await["revenue"], 70_000);
}

#[tokio::test]
async fn new_revision_with_only_a_new_note_is_no_edit() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice(
        "I1",
        100_000,
        json!({"revision": 2, "note": "In lại"}),
    )])
    .await;
    assert_fields(
        &shop.read("invoices/I1").await,
        json!({"status": "paid", "history": []}),
    );
}

#[tokio::test]
async fn stored_revision_with_other_content_is_rejected() {
    let (_server, shop) = start_shop_with_invoice().await;
    let rejections = shop.try_sync(&[build_invoice("I1", 5000, json!({}))]).await;
    assert_eq!(rejections[0]["code"], "invoice_revision_conflict");
    assert_eq!(shop.read("sales").await["revenue"], 100_000);
}

#[tokio::test]
async fn reused_id_with_another_creation_time_is_rejected() {
    let (_server, shop) = start_shop_with_invoice().await;
    let reused = build_invoice(
        "I1",
        5000,
        json!({"revision": 2, "createdAt": "2027-01-11T12:30:00+07:00"}),
    );
    assert_eq!(
        shop.try_sync(&[reused]).await[0]["code"],
        "invoice_id_conflict"
    );
    assert_eq!(shop.read("sales").await["revenue"], 100_000);
}

#[tokio::test]
async fn invoice_number_may_repeat() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice("I2", 5000, json!({"number": "HD-I1"}))])
        .await;
    assert_eq!(shop.read("sales").await["invoiceCount"], 2);
}

#[tokio::test]
async fn edit_keeps_the_shift_day_after_the_day_start_changes() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_shop_settings(json!({"shiftDayStartTime": "13:00"}))])
        .await;
    shop.sync(&[build_invoice("I1", 70_000, json!({"revision": 2}))])
        .await;
    let report = shop.read("reports?from=2027-01-10&to=2027-01-11").await;
    assert_eq!(
        collect_field(&report["days"], "revenue"),
        json!([0, 70_000])
    );
}

#[tokio::test]
async fn edit_by_someone_else_keeps_the_name_of_the_seller() {
    let (_server, shop) = start_shop_with_invoice().await;
    shop.sync(&[build_invoice(
        "I1",
        70_000,
        json!({"revision": 2, "staffName": "Bảo"}),
    )])
    .await;
    assert_eq!(shop.read("invoices/I1").await["staffName"], "Thư");
}

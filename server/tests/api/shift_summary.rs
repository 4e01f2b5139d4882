use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::assert_fields;
use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};

const SALE_TIME: &str = "2027-01-11T09:00:00+07:00";

/// The shop software closed 06:00 to 11:00 with 3 invoices and 300,000. Two of them have synced.
async fn start_shop_with_closed_shift() -> (TestServer, TestShop) {
    let (server, shop) = start_shop().await;
    shop.sync(&[
        build_shift_invoice("I1"),
        build_shift_invoice("I2"),
        build_shift_close(),
    ])
    .await;
    (server, shop)
}

fn build_shift_close() -> Value {
    let shift = json!({
        "openedAt": "2027-01-11T06:00:00+07:00", "revenue": 300_000, "invoiceCount": 3,
        "expectedCash": 300_000, "countedCash": 280_000,
    });
    let close = json!({"type": "shift_close", "targetRef": "shift:Sáng", "occurredAt": "2027-01-11T11:00:00+07:00", "shift": shift});
    build_item_cancel("A1", 300_000, close)
}

fn build_shift_invoice(id: &str) -> Value {
    build_invoice(id, 100_000, json!({"createdAt": SALE_TIME}))
}

async fn read_shift(shop: &TestShop) -> Value {
    shop.read("activities/A1").await["shift"].take()
}

#[tokio::test]
async fn cash_difference_is_counted_minus_expected() {
    let (_server, shop) = start_shop_with_closed_shift().await;
    assert_eq!(read_shift(&shop).await["cashDifference"], -20_000);
}

#[tokio::test]
async fn missing_invoice_shows_as_unsynced_until_it_arrives() {
    let (_server, shop) = start_shop_with_closed_shift().await;
    assert_fields(
        &read_shift(&shop).await,
        json!({"unsyncedRevenue": 100_000, "unsyncedInvoiceCount": 1}),
    );
    shop.sync(&[build_shift_invoice("I3")]).await;
    assert_fields(
        &read_shift(&shop).await,
        json!({"unsyncedRevenue": 0, "unsyncedInvoiceCount": 0}),
    );
}

#[tokio::test]
async fn invoices_of_other_shifts_are_left_out() {
    let (_server, shop) = start_shop_with_closed_shift().await;
    shop.sync(&[
        build_invoice("I3", 5000, json!({})),
        build_invoice(
            "I4",
            5000,
            json!({"createdAt": "2027-01-11T05:00:00+07:00"}),
        ),
    ])
    .await;
    assert_eq!(read_shift(&shop).await["syncedRevenue"], 200_000);
}

#[tokio::test]
async fn changes_after_the_close_are_not_a_sync_gap() {
    let (server, shop) = start_shop_with_closed_shift().await;
    server.clock.advance(TimeDelta::minutes(1));
    shop.sync(&[
        build_invoice(
            "I1",
            100_000,
            json!({"createdAt": SALE_TIME, "revision": 2, "status": "deleted"}),
        ),
        build_invoice("I2", 40_000, json!({"createdAt": SALE_TIME, "revision": 2})),
    ])
    .await;
    assert_fields(
        &read_shift(&shop).await,
        json!({"syncedRevenue": 200_000, "syncedInvoiceCount": 2}),
    );
}

#[tokio::test]
async fn invoice_deleted_during_the_shift_does_not_count() {
    let (_server, shop) = start_shop_with_closed_shift().await;
    let deletion = json!({"createdAt": SALE_TIME, "revision": 2, "status": "deleted", "updatedAt": "2027-01-11T10:00:00+07:00"});
    shop.sync(&[build_invoice("I1", 100_000, deletion)]).await;
    assert_fields(
        &read_shift(&shop).await,
        json!({"syncedRevenue": 100_000, "syncedInvoiceCount": 1}),
    );
}

#[tokio::test]
async fn undated_edit_that_arrives_before_the_close_belongs_to_the_shift() {
    let (_server, shop) = start_shop().await;
    let edit = build_invoice("I1", 60_000, json!({"createdAt": SALE_TIME, "revision": 2}));
    shop.sync(&[build_shift_invoice("I1"), edit, build_shift_close()])
        .await;
    assert_eq!(read_shift(&shop).await["syncedRevenue"], 60_000);
}

use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::shop::start_shop;
use crate::support::{assert_fields, collect_field};

fn build_payments(payments: &[(&str, i64)]) -> Value {
    let payments: Vec<_> = payments
        .iter()
        .map(|(method, amount)| json!({"method": method, "amount": amount}))
        .collect();
    json!({"payments": payments})
}

#[tokio::test]
async fn change_given_as_a_negative_payment_is_no_mismatch() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice(
        "I1",
        180_000,
        build_payments(&[("card", 200_000), ("cash", -20_000)]),
    )])
    .await;
    let by_method =
        json!({"cash": -20_000, "card": 200_000, "transfer": 0, "e_wallet": 0, "other": 0});
    assert_fields(
        &shop.read("sales").await,
        json!({"revenue": 180_000, "byMethod": by_method, "hasPaymentMismatch": false}),
    );
}

#[tokio::test]
async fn mismatches_that_cancel_out_still_lead_to_both_invoices() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 100_000, build_payments(&[("cash", 110_000)])),
        build_invoice("I2", 100_000, build_payments(&[("cash", 90_000)])),
        build_invoice("I3", 100_000, json!({})),
    ])
    .await;
    assert_fields(
        &shop.read("sales").await,
        json!({"hasPaymentMismatch": true, "mismatchCount": 2}),
    );
    assert_eq!(
        collect_field(
            &shop.read("invoices?mismatchOnly=true").await["items"],
            "id"
        ),
        json!(["I2", "I1"])
    );
}

#[tokio::test]
async fn correcting_the_payments_clears_the_mismatch() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 100_000, build_payments(&[]))])
        .await;
    shop.sync(&[build_invoice("I1", 100_000, json!({"revision": 2}))])
        .await;
    assert_eq!(shop.read("sales").await["hasPaymentMismatch"], false);
}

#[tokio::test]
async fn date_selects_part_of_a_shift_day_that_spans_midnight() {
    let (server, shop) = start_shop().await;
    server.clock.set_time("2027-01-12T02:00:00+07:00");
    shop.sync(&[
        build_invoice("I1", 1000, json!({})),
        build_invoice(
            "I2",
            2000,
            json!({"createdAt": "2027-01-12T00:00:00+07:00"}),
        ),
    ])
    .await;

    assert_fields(
        &shop.read("sales").await,
        json!({"revenue": 3000, "dates": ["2027-01-11", "2027-01-12"]}),
    );
    assert_eq!(shop.read("sales?date=2027-01-11").await["revenue"], 1000);
    assert_eq!(
        collect_field(&shop.read("invoices?date=2027-01-12").await["items"], "id"),
        json!(["I2"])
    );
}

#[tokio::test]
async fn date_outside_the_shift_day_is_refused() {
    let (_server, shop) = start_shop().await;
    for resource in ["sales?date=2027-01-10", "invoices?date=2027-01-10"] {
        shop.try_read(resource)
            .await
            .assert_error(400, "date_outside_shift_day");
    }
}

#[tokio::test]
async fn invoice_list_omits_deleted_invoices_and_other_days() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 1000, json!({})),
        build_invoice("I2", 1000, json!({"status": "deleted"})),
        build_invoice(
            "I3",
            1000,
            json!({"createdAt": "2027-01-11T03:59:59+07:00"}),
        ),
    ])
    .await;
    assert_eq!(
        collect_field(&shop.read("invoices").await["items"], "id"),
        json!(["I1"])
    );
}

#[tokio::test]
async fn pages_neither_skip_nor_repeat_when_a_sale_arrives_between_them() {
    let (_server, shop) = start_shop().await;
    shop.sync(&["I1", "I2", "I3", "I4"].map(|id| build_invoice(id, 1000, json!({}))))
        .await;
    let first_page = shop.read("invoices?limit=2&cursor=").await;
    shop.sync(&[build_invoice("I5", 1000, json!({}))]).await;
    let second_page = shop
        .read(&format!(
            "invoices?limit=2&cursor={}",
            first_page["nextCursor"].as_str().unwrap()
        ))
        .await;

    assert_eq!(
        collect_field(&first_page["items"], "id"),
        json!(["I4", "I3"])
    );
    assert_eq!(
        collect_field(&second_page["items"], "id"),
        json!(["I2", "I1"])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn invoice_row_shows_its_table_or_that_it_is_a_takeaway() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_occupied_table("T1", "S1", json!({})),
        build_invoice("I1", 1000, json!({"sessionId": "S1"})),
        build_invoice("I2", 1000, json!({})),
    ])
    .await;
    let items = &shop.read("invoices").await["items"];
    assert_eq!(collect_field(items, "tableName"), json!([null, "T1"]));
    assert_eq!(collect_field(items, "isTakeaway"), json!([true, false]));
}

#[tokio::test]
async fn detail_shows_the_difference_from_lines_and_time_charge_as_an_adjustment() {
    let (_server, shop) = start_shop().await;
    let lines = json!([{"itemName": "Khô mực", "qty": 0.5, "unitPrice": 33_333}]);
    shop.sync(&[build_invoice(
        "I1",
        60_000,
        json!({"lines": lines, "timeCharge": 45_000}),
    )])
    .await;
    assert_eq!(
        shop.read("invoices/I1").await["adjustmentAmount"],
        60_000 - 16_667 - 45_000
    );
}

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use crate::support::changes::*;
use crate::support::client::send_request;
use crate::support::shop::start_shop;
use crate::support::{assert_fields, collect_field};

#[tokio::test]
async fn invalid_change_does_not_block_its_batch() {
    let (_server, shop) = start_shop().await;
    let changes = [
        build_invoice("I1", 1000, json!({})),
        json!(42),
        build_invoice("I2", 2000, json!({})),
    ];
    let rejections = shop.try_sync(&changes).await;

    assert_eq!(collect_field(&rejections, "index"), json!([1]));
    assert_fields(
        &shop.read_summary().await,
        json!({"revenue": 3000, "rejectedChangeCount": 1}),
    );
}

#[tokio::test]
async fn rejection_names_the_invalid_field() {
    let (_server, shop) = start_shop().await;
    let build_lines = |qty: f64, price: i64| json!({"lines": [{"itemName": "Trà", "qty": qty, "unitPrice": price}]});
    let too_many_lines = vec![json!({"itemName": "Trà", "qty": 1, "unitPrice": 1}); 501];
    let cases = [
        ("type", json!({"type": "invo\0ice", "data": {}})),
        ("data.id", build_invoice("Bàn 1", 1000, json!({}))),
        (
            "data.total",
            build_invoice("I1", 1000, json!({"total": 1000.5})),
        ),
        (
            "data.total",
            build_invoice("I1", 1000, json!({"total": "1000"})),
        ),
        (
            "data.total",
            build_invoice("I1", 1000, json!({"total": 1_000_000_000_001_i64})),
        ),
        (
            "data.revision",
            build_invoice("I1", 1000, json!({"revision": 0})),
        ),
        (
            "data.createdAt",
            build_invoice("I1", 1000, json!({"createdAt": "2027-01-11 12:00:00"})),
        ),
        (
            "data.createdAt",
            build_invoice("I1", 1000, json!({"createdAt": "0001-01-01T00:00:00Z"})),
        ),
        (
            "data.staffName",
            build_invoice("I1", 1000, json!({"staffName": "Th\0ư"})),
        ),
        (
            "data.staffName",
            build_invoice("I1", 1000, json!({"staffName": "ư".repeat(201)})),
        ),
        (
            "data.note",
            build_invoice("I1", 1000, json!({"note": "x".repeat(2001)})),
        ),
        (
            "data.lines",
            build_invoice("I1", 1000, json!({"lines": too_many_lines})),
        ),
        (
            "data.lines[0].qty",
            build_invoice("I1", 1000, build_lines(0.0005, 1000)),
        ),
        (
            "data.lines[0]",
            build_invoice("I1", 1000, build_lines(2.0, 1_000_000_000_000)),
        ),
        (
            "data.payments[0].method",
            build_invoice(
                "I1",
                1000,
                json!({"payments": [{"method": "gold", "amount": 1}]}),
            ),
        ),
        (
            "data.session.hourlyRate",
            build_occupied_table("T1", "S1", json!({"hourlyRate": -1})),
        ),
        (
            "data.timezone",
            build_shop_settings(json!({"timezone": "Saigon"})),
        ),
        (
            "data.shiftDayStartTime",
            build_shop_settings(json!({"shiftDayStartTime": "24:00"})),
        ),
        (
            "data.type",
            build_item_cancel("A1", 1000, json!({"type": "invoice_delete"})),
        ),
        (
            "data.targetRef",
            build_item_cancel("A1", 1000, json!({"targetRef": "T1"})),
        ),
    ];
    for (field, change) in cases {
        let rejection = &shop.try_sync(&[change]).await[0];
        assert_eq!(rejection["code"], "invalid_change", "{field}");
        assert!(
            rejection["message"]
                .as_str()
                .unwrap()
                .starts_with(&format!("{field}: ")),
            "{field}: {rejection}"
        );
    }
}

#[tokio::test]
async fn text_with_half_a_surrogate_pair_rejects_only_its_change() {
    let (_server, shop) = start_shop().await;
    let batch = shop.build_batch(
        1,
        &[
            build_member("M1", json!({"name": "SURROGATE"})),
            build_free_table("T1"),
        ],
    );
    let request = shop.agent.build_request(Method::POST, "/v1/agent/sync");
    let body = send_request(request.body(batch.to_string().replace("SURROGATE", r"\ud83d")))
        .await
        .expect_success();
    assert_eq!(collect_field(&body["rejectedChanges"], "index"), json!([0]));
}

#[tokio::test]
async fn numbers_as_floating_point_code_prints_them_are_accepted() {
    let (_server, shop) = start_shop().await;
    let lines = json!([{"itemName": "Tôm", "qty": 0.1 + 0.2, "unitPrice": 500_000.0}]);
    shop.sync(&[build_invoice(
        "I1",
        150_000,
        json!({"total": 150_000.0, "lines": lines}),
    )])
    .await;
    assert_fields(
        &shop.read("invoices/I1").await["lines"][0],
        json!({"qty": 0.3, "amount": 150_000}),
    );
}

#[tokio::test]
async fn record_rejected_twice_counts_once() {
    let (_server, shop) = start_shop().await;
    shop.try_sync(&[build_invoice("I1", 1000, json!({"total": null}))])
        .await;
    shop.try_sync(&[build_invoice("I1", 1000, json!({"status": null}))])
        .await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 1);
}

#[tokio::test]
async fn accepting_the_record_clears_its_rejection() {
    let (_server, shop) = start_shop().await;
    shop.try_sync(&[build_invoice("I1", 1000, json!({"total": null}))])
        .await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 0);
}

#[tokio::test]
async fn outdated_revision_does_not_clear_a_rejection() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 1000, json!({"revision": 2}))])
        .await;
    shop.try_sync(&[build_invoice(
        "I1",
        1000,
        json!({"revision": 3, "total": null}),
    )])
    .await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 1);
}

#[tokio::test]
async fn rejection_stops_counting_after_seven_days() {
    let (server, shop) = start_shop().await;
    shop.try_sync(&[json!("unreadable")]).await;
    server.clock.advance(TimeDelta::days(7));
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 0);
}

#[tokio::test]
async fn replay_of_the_stored_revision_does_not_clear_a_rejection() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    shop.try_sync(&[build_invoice(
        "I1",
        1000,
        json!({"revision": 2, "total": null}),
    )])
    .await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 1);
}

#[tokio::test]
async fn record_with_an_invalid_id_counts_once() {
    let (_server, shop) = start_shop().await;
    shop.try_sync(&[
        build_free_table("Bàn 1"),
        build_occupied_table("Bàn 1", "S1", json!({})),
    ])
    .await;
    assert_eq!(shop.read_summary().await["rejectedChangeCount"], 1);
}

use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::collect_field;
use crate::support::shop::{TestShop, start_shop};

fn build_cancel_at(id: &str, local_time: &str) -> Value {
    build_item_cancel(
        id,
        1000,
        json!({"occurredAt": format!("{local_time}+07:00")}),
    )
}

async fn read_ids(shop: &TestShop, query: &str) -> Value {
    collect_field(
        &shop.read(&format!("activities?{query}")).await["items"],
        "id",
    )
}

#[tokio::test]
async fn feed_is_ordered_by_time_of_occurrence_and_not_of_arrival() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_cancel_at("A1", "2027-01-11T11:00:00")])
        .await;
    shop.sync(&[build_cancel_at("A2", "2027-01-11T10:00:00")])
        .await;
    assert_eq!(read_ids(&shop, "").await, json!(["A1", "A2"]));
}

#[tokio::test]
async fn feed_filters_by_type() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_item_cancel("A1", 1000, json!({})),
        build_invoice("I1", 1000, json!({"status": "deleted"})),
    ])
    .await;
    assert_eq!(read_ids(&shop, "type=item_cancel").await, json!(["A1"]));
}

#[tokio::test]
async fn feed_filters_by_staff_name_however_its_accents_are_composed() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_item_cancel("A1", 1000, json!({"staffName": "Thu\u{31b} "})),
        build_item_cancel("A2", 1000, json!({"staffName": "Bảo"})),
    ])
    .await;
    assert_eq!(read_ids(&shop, "staffName=Th%C6%B0").await, json!(["A1"]));
}

#[tokio::test]
async fn feed_filters_by_shift_days() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_cancel_at("A1", "2027-01-11T03:59:59"),
        build_cancel_at("A2", "2027-01-11T04:00:00"),
    ])
    .await;
    assert_eq!(
        read_ids(&shop, "from=2027-01-10&to=2027-01-10").await,
        json!(["A1"])
    );
}

#[tokio::test]
async fn feed_can_start_at_a_given_activity() {
    let (_server, shop) = start_shop().await;
    shop.sync(&["A1", "A2", "A3"].map(|id| build_item_cancel(id, 1000, json!({}))))
        .await;
    assert_eq!(read_ids(&shop, "untilId=A2").await, json!(["A2", "A1"]));
}

#[tokio::test]
async fn targets_are_labelled_as_the_shop_calls_them() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_occupied_table("T1", "S:1", json!({})),
        build_invoice("I1", 1000, json!({})),
    ])
    .await;
    let targets = [
        "session:S:1",
        "table:T1",
        "invoice:I1",
        "shift:Ca sáng",
        "table:unknown",
    ];
    for (index, target) in targets.iter().rev().enumerate() {
        shop.sync(&[build_item_cancel(
            &format!("A{index}"),
            1000,
            json!({"targetRef": target}),
        )])
        .await;
    }
    let labels = collect_field(&shop.read("activities").await["items"], "targetLabel");
    assert_eq!(labels, json!(["T1", "T1", "HD-I1", "Ca sáng", null]));
}

#[tokio::test]
async fn repeated_activity_is_ignored() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_item_cancel("A1", 1000, json!({}))]).await;
    shop.sync(&[build_item_cancel("A1", 1000, json!({}))]).await;
    assert_eq!(shop.read_summary().await["itemCancelCount"], 1);
}

#[tokio::test]
async fn repeated_id_with_other_content_is_rejected() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_item_cancel("A1", 1000, json!({}))]).await;
    assert_eq!(
        shop.try_sync(&[build_item_cancel("A1", 1, json!({}))])
            .await[0]["code"],
        "activity_id_conflict"
    );
    assert_eq!(shop.read("activities/A1").await["amount"], 1000);
}

#[tokio::test]
async fn cancellation_sent_as_a_negative_amount_counts_as_positive() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_item_cancel("A1", -25_000, json!({}))])
        .await;
    assert_eq!(
        shop.read("reports?from=2027-01-11&to=2027-01-11").await["cancelledAmount"],
        25_000
    );
}

use quanlive_server::shops::provisioning::set_reporting;
use serde_json::json;

use crate::support::changes::*;
use crate::support::collect_field;
use crate::support::shop::start_shop;

#[tokio::test]
async fn cancellations_reductions_and_deletions_add_up_as_positive_amounts() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_item_cancel("A1", 25_000, json!({})),
        build_invoice("I1", 100_000, json!({})),
        build_invoice("I1", 70_000, json!({"revision": 2})),
        build_invoice("I1", 70_000, json!({"revision": 3, "status": "deleted"})),
    ])
    .await;
    let expected = json!([{
        "staffName": "Thư", "cancelledAmount": 25_000, "cancelledCount": 1, "editReductionAmount": 30_000,
        "editReductionCount": 1, "deletedAmount": 70_000, "deletedCount": 1, "totalAmount": 125_000,
    }]);
    assert_eq!(shop.read("staff-summary").await["items"], expected);
}

#[tokio::test]
async fn edit_that_raises_the_total_is_left_out() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 100_000, json!({})),
        build_invoice("I1", 130_000, json!({"revision": 2})),
    ])
    .await;
    assert_eq!(shop.read("staff-summary").await["items"], json!([]));
}

#[tokio::test]
async fn deleted_refund_is_left_out() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", -35_000, json!({})),
        build_invoice("I1", -35_000, json!({"revision": 2, "status": "deleted"})),
    ])
    .await;
    assert_eq!(shop.read("staff-summary").await["items"], json!([]));
}

#[tokio::test]
async fn largest_total_comes_first() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_item_cancel("A1", 1000, json!({"staffName": "Bảo"})),
        build_item_cancel("A2", 2000, json!({})),
    ])
    .await;
    assert_eq!(
        collect_field(&shop.read("staff-summary").await["items"], "staffName"),
        json!(["Thư", "Bảo"])
    );
}

#[tokio::test]
async fn earlier_days_count_only_when_the_range_includes_them() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_item_cancel(
        "A1",
        1000,
        json!({"occurredAt": "2027-01-09T20:00:00+07:00"}),
    )])
    .await;
    assert_eq!(shop.read("staff-summary").await["items"], json!([]));
    assert_eq!(
        shop.read("staff-summary?from=2027-01-09&to=2027-01-11")
            .await["items"][0]["totalAmount"],
        1000
    );
}

#[tokio::test]
async fn only_the_current_day_is_available_without_reporting() {
    let (server, shop) = start_shop().await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();
    assert_eq!(shop.try_read("staff-summary").await.status, 200);
    shop.try_read("staff-summary?from=2027-01-10&to=2027-01-11")
        .await
        .assert_error(403, "reporting_disabled");
}

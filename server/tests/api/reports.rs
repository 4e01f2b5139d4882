use chrono::{Days, NaiveDate};
use quanlive_server::shops::provisioning::set_reporting;
use serde_json::json;

use crate::support::changes::*;
use crate::support::shop::start_shop;
use crate::support::{assert_fields, collect_field};

const MONDAY_REPORT: &str = "reports?from=2027-01-11&to=2027-01-11";

#[tokio::test]
async fn report_is_locked_without_reporting() {
    let (server, shop) = start_shop().await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();
    shop.try_read(MONDAY_REPORT)
        .await
        .assert_error(403, "reporting_disabled");
}

#[tokio::test]
async fn history_from_a_locked_period_appears_once_reporting_is_on() {
    let (server, shop) = start_shop().await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    set_reporting(&server.state.database, shop.id, true)
        .await
        .unwrap();
    assert_eq!(shop.read(MONDAY_REPORT).await["revenue"], 1000);
}

#[tokio::test]
async fn later_deletion_corrects_the_day_of_the_sale() {
    let (server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 100_000, json!({})),
        build_invoice("I2", 60_000, json!({})),
    ])
    .await;
    shop.read(MONDAY_REPORT).await;
    server.clock.set_time("2027-01-13T12:00:00+07:00");
    shop.sync(&[build_invoice(
        "I2",
        60_000,
        json!({"revision": 2, "status": "deleted"}),
    )])
    .await;

    let top_items = json!([{"name": "Cà phê", "qty": 1.0, "amount": 100_000}]);
    assert_fields(
        &shop.read(MONDAY_REPORT).await,
        json!({"revenue": 100_000, "invoiceCount": 1, "topItems": top_items}),
    );
}

#[tokio::test]
async fn range_of_366_days_adds_up_past_32_bits() {
    let (_server, shop) = start_shop().await;
    let first_day = NaiveDate::from_ymd_opt(2024, 1, 1).unwrap();
    let build_day = |index| {
        build_invoice_on(
            &format!("I{index}"),
            20_000_000,
            first_day + Days::new(index),
            json!({}),
        )
    };
    shop.sync(&(0..366).map(build_day).collect::<Vec<_>>())
        .await;
    assert_eq!(
        shop.read("reports?from=2024-01-01&to=2024-12-31").await["revenue"],
        7_320_000_000_i64
    );
}

#[tokio::test]
async fn reversed_range_and_range_of_367_days_are_refused() {
    let (_server, shop) = start_shop().await;
    for query in [
        "from=2024-01-01&to=2025-01-01",
        "from=2027-01-11&to=2027-01-10",
    ] {
        shop.try_read(&format!("reports?{query}"))
            .await
            .assert_error(400, "invalid_date_range");
    }
}

#[tokio::test]
async fn days_without_sales_are_listed_as_zero() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice_on("I1", 1000, "2027-01-10", json!({}))])
        .await;
    let report = shop.read("reports?from=2027-01-09&to=2027-01-11").await;
    assert_eq!(
        collect_field(&report["days"], "revenue"),
        json!([0, 1000, 0])
    );
}

#[tokio::test]
async fn previous_period_has_the_same_length_and_ends_the_day_before() {
    let (_server, shop) = start_shop().await;
    let days = [
        ("2027-01-07", 1),
        ("2027-01-08", 2),
        ("2027-01-09", 4),
        ("2027-01-10", 8),
    ];
    shop.sync(&days.map(|(day, total)| build_invoice_on(day, total, day, json!({}))))
        .await;
    assert_fields(
        &shop.read("reports?from=2027-01-10&to=2027-01-11").await,
        json!({"revenue": 8, "previousRevenue": 6}),
    );
}

#[tokio::test]
async fn cancelled_amount_sums_item_cancellations_only() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_item_cancel("A1", 25_000, json!({})),
        build_item_cancel("A2", 45_000, json!({})),
        build_invoice("I1", 100_000, json!({"status": "deleted"})),
    ])
    .await;
    assert_eq!(shop.read(MONDAY_REPORT).await["cancelledAmount"], 70_000);
}

#[tokio::test]
async fn chain_report_ranks_shops_and_adds_their_days() {
    let (server, first_shop) = start_shop().await;
    let second_shop = server.create_linked_shop(&first_shop.owner).await;
    first_shop
        .sync(&[build_invoice("I1", 1000, json!({}))])
        .await;
    second_shop
        .sync(&[
            build_invoice("I1", 3000, json!({})),
            build_invoice_on("I2", 500, "2027-01-10", json!({})),
        ])
        .await;

    let report = first_shop
        .owner
        .get("/v1/reports/chain?from=2027-01-11&to=2027-01-11")
        .await
        .expect_success();
    assert_eq!(
        collect_field(&report["shops"], "id"),
        json!([second_shop.id, first_shop.id])
    );
    assert_eq!(
        collect_field(&report["shops"], "previousRevenue"),
        json!([500, 0])
    );
    assert_eq!(
        report["days"],
        json!([{"day": "2027-01-11", "revenue": 4000, "invoiceCount": 2}])
    );
}

#[tokio::test]
async fn chain_report_names_a_locked_shop_and_leaves_out_its_figures() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();

    let report = shop
        .owner
        .get("/v1/reports/chain?from=2027-01-11&to=2027-01-11")
        .await
        .expect_success();
    assert_fields(
        &report,
        json!({"revenue": 0, "shops": [], "excludedShops": [{"id": shop.id, "name": "Mộc Coffee"}]}),
    );
}

#[tokio::test]
async fn chain_report_leaves_out_shops_of_other_accounts() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    let report = server
        .register_account()
        .await
        .get("/v1/reports/chain?from=2027-01-11&to=2027-01-11")
        .await;
    assert_fields(
        &report.expect_success(),
        json!({"revenue": 0, "shops": [], "excludedShops": []}),
    );
}

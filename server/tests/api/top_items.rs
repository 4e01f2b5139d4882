use chrono::NaiveDate;
use quanlive_server::entities::daily_item_report;
use quanlive_server::reports::item_reports::build_stale_reports;
use quanlive_server::shops::provisioning::set_reporting;
use sea_orm::EntityTrait;
use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};

const MONDAY_REPORT: &str = "reports?from=2027-01-11&to=2027-01-11";

fn build_line(name: &str, qty: i64, unit_price: i64) -> Value {
    json!({"itemName": name, "qty": qty, "unitPrice": unit_price})
}

#[tokio::test]
async fn item_outside_every_daily_top_ten_can_lead_the_range() {
    let (_server, shop) = start_shop().await;
    for day in ["2027-01-10", "2027-01-11"] {
        let mut lines: Vec<_> = (0..10)
            .map(|index| build_line(&format!("{day} {index}"), 1, 3000))
            .collect();
        lines.push(build_line("Trà đá", 1, 2000));
        shop.sync(&[build_invoice_on(day, 32_000, day, json!({"lines": lines}))])
            .await;
    }
    let report = shop.read("reports?from=2027-01-10&to=2027-01-11").await;
    assert_eq!(
        report["topItems"][0],
        json!({"name": "Trà đá", "qty": 2.0, "amount": 4000})
    );
}

/// Sells one coffee at 1,000 on each day from 30 October 2026 to 2 January 2027.
async fn start_shop_with_daily_sales() -> (TestServer, TestShop) {
    let (server, shop) = start_shop().await;
    let days = NaiveDate::from_ymd_opt(2026, 10, 30).unwrap().iter_days();
    let invoices = days
        .take(65)
        .map(|day| build_invoice_on(&day.to_string(), 1000, day, json!({})));
    shop.sync(&invoices.collect::<Vec<_>>()).await;
    (server, shop)
}

async fn read_top_item(shop: &TestShop, from: &str, to: &str) -> Value {
    shop.read(&format!("reports?from={from}&to={to}")).await["topItems"][0].take()
}

#[tokio::test]
async fn top_items_count_each_day_once_around_whole_months() {
    let (_server, shop) = start_shop_with_daily_sales().await;
    let cases = [
        ("2026-11-01", "2026-11-30", 30),
        ("2026-11-02", "2026-11-30", 29),
        ("2026-11-01", "2026-11-29", 29),
        ("2026-11-10", "2026-11-12", 3),
        ("2026-11-29", "2026-12-02", 4),
        ("2026-10-31", "2027-01-01", 63),
    ];
    for (from, to, day_count) in cases {
        let expected =
            json!({"name": "Cà phê", "qty": f64::from(day_count), "amount": day_count * 1000});
        assert_eq!(
            read_top_item(&shop, from, to).await,
            expected,
            "{from} to {to}"
        );
    }
}

#[tokio::test]
async fn later_edit_corrects_the_top_items_of_a_whole_month() {
    let (server, shop) = start_shop_with_daily_sales().await;
    build_stale_reports(server.state.clone()).await.unwrap();
    let edit = build_invoice_on("2026-11-15", 8000, "2026-11-15", json!({"revision": 2}));
    shop.sync(&[edit]).await;
    let top_item = read_top_item(&shop, "2026-11-01", "2026-11-30").await;
    assert_eq!(top_item["amount"], 37_000);
}

#[tokio::test]
async fn top_items_are_net_of_refunds_and_without_adjustments() {
    let (_server, shop) = start_shop().await;
    let fee = merge_fields(
        build_line("Phí phục vụ", 1, 9000),
        json!({"isAdjustment": true}),
    );
    shop.sync(&[
        build_invoice(
            "I1",
            14_000,
            json!({"lines": [build_line("Bia", 5, 1000), fee]}),
        ),
        build_invoice("I2", -1000, json!({"lines": [build_line("Bia", -1, 1000)]})),
        build_invoice("I3", -1000, json!({"lines": [build_line("Bia", 1, -1000)]})),
    ])
    .await;
    assert_eq!(
        shop.read(MONDAY_REPORT).await["topItems"],
        json!([{"name": "Bia", "qty": 3.0, "amount": 3000}])
    );
}

#[tokio::test]
async fn job_on_two_instances_builds_the_item_reports_of_a_locked_shop() {
    let (server, shop) = start_shop().await;
    let peer = server.start_peer(&[]).await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    tokio::try_join!(
        build_stale_reports(server.state.clone()),
        build_stale_reports(peer.state.clone())
    )
    .unwrap();

    let rows = daily_item_report::Entity::find()
        .all(&server.state.database)
        .await
        .unwrap();
    assert_eq!(
        rows.into_iter().map(|row| row.items).collect::<Vec<_>>(),
        [json!([["Cà phê", 1000, 1000]])]
    );
}

#[tokio::test]
async fn item_name_with_quotes_is_reported_as_sent() {
    let (_server, shop) = start_shop().await;
    let name = r#"Pizza 12" \ cay"#;
    shop.sync(&[build_invoice(
        "I1",
        1000,
        json!({"lines": [build_line(name, 1, 1000)]}),
    )])
    .await;
    assert_eq!(shop.read(MONDAY_REPORT).await["topItems"][0]["name"], name);
}

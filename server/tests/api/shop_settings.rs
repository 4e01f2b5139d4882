use serde_json::json;

use crate::support::assert_fields;
use crate::support::changes::*;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};

/// At 12:00, a shop with 900,000 yesterday and 100,000 today moves its day start to 15:00.
async fn start_shop_with_later_day_start() -> (TestServer, TestShop) {
    let (server, shop) = start_shop().await;
    let yesterday = json!({"createdAt": "2027-01-10T20:00:00+07:00"});
    shop.sync(&[
        build_invoice("I1", 900_000, yesterday),
        build_invoice("I2", 100_000, json!({})),
    ])
    .await;
    shop.sync(&[build_shop_settings(json!({"shiftDayStartTime": "15:00"}))])
        .await;
    (server, shop)
}

#[tokio::test]
async fn later_day_start_does_not_make_yesterday_current() {
    let (_server, shop) = start_shop_with_later_day_start().await;
    assert_fields(
        &shop.read_summary().await,
        json!({"shiftDay": "2027-01-11", "revenue": 100_000}),
    );
}

#[tokio::test]
async fn sale_before_the_later_day_start_counts_today() {
    let (server, shop) = start_shop_with_later_day_start().await;
    let created_at = "2027-01-11T13:00:00+07:00";
    server.clock.set_time(created_at);
    shop.sync(&[build_invoice("I3", 5000, json!({"createdAt": created_at}))])
        .await;
    assert_eq!(shop.read_summary().await["revenue"], 105_000);
}

#[tokio::test]
async fn later_day_start_applies_from_the_next_rollover() {
    let (server, shop) = start_shop_with_later_day_start().await;
    server.clock.set_time("2027-01-12T14:59:59+07:00");
    assert_eq!(shop.read_summary().await["shiftDay"], "2027-01-11");
    server.clock.set_time("2027-01-12T15:00:00+07:00");
    assert_eq!(shop.read_summary().await["shiftDay"], "2027-01-12");
}

#[tokio::test]
async fn history_sent_after_a_later_day_start_keeps_its_own_day() {
    let (_server, shop) = start_shop_with_later_day_start().await;
    let last_week = json!({"createdAt": "2027-01-04T20:00:00+07:00"});
    shop.sync(&[build_invoice("I3", 5000, last_week)]).await;
    let report = shop.read("reports?from=2027-01-04&to=2027-01-04").await;
    assert_eq!(report["revenue"], 5000);
}

#[tokio::test]
async fn timezone_further_west_does_not_make_yesterday_current() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 100_000, json!({}))]).await;
    shop.sync(&[build_shop_settings(
        json!({"timezone": "America/Los_Angeles"}),
    )])
    .await;
    assert_fields(
        &shop.read_summary().await,
        json!({"shiftDay": "2027-01-11", "revenue": 100_000, "currentHour": 0}),
    );
}

#[tokio::test]
async fn shop_change_sets_name_timezone_and_day_start() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_shop_settings(
        json!({"name": "Sao Đêm", "timezone": "Asia/Tokyo", "shiftDayStartTime": "14:30"}),
    )])
    .await;
    let expected = json!({"name": "Sao Đêm", "timezone": "Asia/Tokyo", "shiftDay": "2027-01-10", "shiftDayEndsAt": "2027-01-11T05:30:00Z"});
    assert_fields(&shop.read_summary().await, expected);
}

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::shop::start_shop;
use crate::support::{assert_fields, collect_field};

/// Open for 40 minutes at 60,000 an hour, with 60,000 ordered.
fn build_hourly_room(table_id: &str) -> Value {
    build_occupied_table(
        table_id,
        "S1",
        json!({"hourlyRate": 60_000, "openedAt": "2027-01-11T11:20:00+07:00"}),
    )
}

#[tokio::test]
async fn subtotal_is_active_lines_plus_the_time_charge() {
    let (_server, shop) = start_shop().await;
    let mut room = build_hourly_room("T1");
    let cancelled_line = json!({"id": "L2", "itemName": "Flan", "qty": 1, "unitPrice": 25_000, "status": "cancelled"});
    room["data"]["session"]["lines"]
        .as_array_mut()
        .unwrap()
        .push(cancelled_line);
    shop.sync(&[room]).await;

    let expected = json!({"elapsedMinutes": 40, "chargedMinutes": 45, "timeCharge": 45_000, "subtotal": 105_000});
    assert_fields(&shop.read("tables/T1").await, expected);
}

#[tokio::test]
async fn elapsed_time_follows_a_slow_shop_clock() {
    let (_server, mut shop) = start_shop().await;
    shop.clock_offset = TimeDelta::hours(-2);
    shop.sync(&[build_occupied_table(
        "T1",
        "S1",
        json!({"hourlyRate": 120_000, "openedAt": "2027-01-11T09:20:00+07:00"}),
    )])
    .await;
    assert_eq!(shop.read("tables/T1").await["timeCharge"], 90_000);
}

#[tokio::test]
async fn timer_stops_at_the_last_sync_while_the_shop_is_offline() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T1")]).await;
    server.clock.advance(TimeDelta::hours(3));
    assert_fields(
        &shop.read("tables/T1").await,
        json!({"elapsedMinutes": 40, "refreshInSeconds": null}),
    );
}

#[tokio::test]
async fn timer_stops_at_closed_at() {
    let (_server, shop) = start_shop().await;
    let session =
        json!({"openedAt": "2027-01-11T11:00:00+07:00", "closedAt": "2027-01-11T11:30:00+07:00"});
    shop.sync(&[build_table(
        "T1",
        "awaiting_payment",
        build_session("S1", session),
    )])
    .await;
    assert_fields(
        &shop.read("tables/T1").await,
        json!({"elapsedMinutes": 30, "isOpen": true}),
    );
}

#[tokio::test]
async fn detail_asks_for_a_refresh_when_the_minute_changes() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T1")]).await;
    server.clock.advance(TimeDelta::seconds(45));
    assert_eq!(shop.read("tables/T1").await["refreshInSeconds"], 15);
}

#[tokio::test]
async fn grid_asks_for_a_refresh_when_a_charge_steps() {
    let (server, shop) = start_shop().await;
    server.clock.set_time("2027-01-11T12:05:50+07:00");
    shop.sync(&[build_hourly_room("T1")]).await;
    assert_eq!(shop.read("tables").await["refreshInSeconds"], 10);
}

#[tokio::test]
async fn session_that_no_table_refers_to_closes_at_shop_time() {
    let (server, mut shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T1")]).await;
    shop.clock_offset = TimeDelta::minutes(10);
    shop.sync(&[build_free_table("T1")]).await;
    server.clock.advance(TimeDelta::minutes(1));

    let expected = json!({"isOpen": false, "closedAt": "2027-01-11T05:10:00Z", "elapsedMinutes": 50, "name": "T1"});
    assert_fields(&shop.read("sessions/S1").await, expected);
}

#[tokio::test]
async fn resending_a_free_table_keeps_the_end_of_its_session() {
    let (server, shop) = start_shop().await;
    let changes = [build_table("T1", "free", build_session("S1", json!({})))];
    shop.sync(&changes).await;
    server.clock.advance(TimeDelta::hours(1));
    shop.sync(&changes).await;
    assert_eq!(
        shop.read("sessions/S1").await["closedAt"],
        "2027-01-11T05:00:00Z"
    );
}

#[tokio::test]
async fn transferred_session_stays_open_at_its_new_table() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T1")]).await;
    shop.sync(&[build_free_table("T1")]).await;
    shop.sync(&[build_hourly_room("T2")]).await;
    assert_fields(
        &shop.read("sessions/S1").await,
        json!({"isOpen": true, "closedAt": null, "name": "T2"}),
    );
}

#[tokio::test]
async fn merged_tables_name_each_other() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T1"), build_hourly_room("T2")])
        .await;
    assert_fields(
        &shop.read("tables/T1").await,
        json!({"isMerged": true, "mergedTableNames": ["T2"]}),
    );
}

#[tokio::test]
async fn merged_session_stays_open_when_one_table_is_freed() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T1"), build_hourly_room("T2")])
        .await;
    shop.sync(&[build_free_table("T2")]).await;
    assert_fields(
        &shop.read("sessions/S1").await,
        json!({"isOpen": true, "name": "T1", "isMerged": false}),
    );
}

#[tokio::test]
async fn old_session_is_not_confused_with_the_current_one() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_occupied_table("T1", "S1", json!({"guestCount": 2}))])
        .await;
    shop.sync(&[build_occupied_table("T1", "S2", json!({"guestCount": 6}))])
        .await;
    assert_fields(
        &shop.read("sessions/S1").await,
        json!({"guestCount": 2, "isOpen": false}),
    );
}

#[tokio::test]
async fn session_lists_every_invoice_of_a_split_bill() {
    let (_server, shop) = start_shop().await;
    let build_part = |id| build_invoice(id, 30_000, json!({"sessionId": "S1"}));
    shop.sync(&[
        build_hourly_room("T1"),
        build_part("I1"),
        build_part("I2"),
        build_free_table("T1"),
    ])
    .await;
    assert_eq!(
        collect_field(&shop.read("sessions/S1").await["invoices"], "id"),
        json!(["I1", "I2"])
    );
}

#[tokio::test]
async fn removed_table_is_not_found() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_free_table("T1")]).await;
    shop.sync(&[build_removal("table", "T1")]).await;
    shop.try_read("tables/T1")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn last_session_of_a_free_table_does_not_replace_the_transferred_one() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_hourly_room("T2")]).await;
    shop.sync(&[build_table(
        "T1",
        "free",
        build_session("S1", json!({"lines": []})),
    )])
    .await;
    assert_fields(
        &shop.read("tables/T2").await,
        json!({"subtotal": 105_000, "closedAt": null}),
    );
}

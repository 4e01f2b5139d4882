use chrono::TimeDelta;
use quanlive_server::shops::provisioning::set_reporting;
use serde_json::{Value, json};

use crate::support::assert_fields;
use crate::support::changes::*;
use crate::support::shop::start_shop;

fn build_invoice_at(id: &str, total: i64, local_time: &str) -> Value {
    build_invoice(
        id,
        total,
        json!({"createdAt": format!("{local_time}+07:00")}),
    )
}

#[tokio::test]
async fn shop_that_never_synced_is_offline_without_a_sync_time() {
    let (_server, shop) = start_shop().await;
    assert_fields(
        &shop.read_summary().await,
        json!({"agentStatus": "offline", "lastSyncAt": null, "revenue": 0}),
    );
}

#[tokio::test]
async fn shop_is_online_for_two_minutes_after_a_heartbeat() {
    let (server, shop) = start_shop().await;
    shop.send_heartbeat(0).await.expect_success();
    server.clock.advance(TimeDelta::minutes(2));
    assert_eq!(shop.read_summary().await["agentStatus"], "online");
    server.clock.advance(TimeDelta::seconds(1));
    assert_eq!(shop.read_summary().await["agentStatus"], "offline");
}

#[tokio::test]
async fn occupancy_counts_occupied_and_awaiting_tables_that_are_not_removed() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_free_table("T1"),
        build_table("T2", "occupied", Value::Null),
        build_table("T3", "awaiting_payment", build_session("S3", json!({}))),
        build_occupied_table("T4", "S4", json!({})),
    ])
    .await;
    shop.sync(&[build_removal("table", "T4")]).await;
    let expected = json!({"tableCount": 3, "occupiedTableCount": 2, "awaitingPaymentTableCount": 1, "unpaidAmount": 60_000});
    assert_fields(&shop.read_summary().await, expected);
}

#[tokio::test]
async fn session_of_merged_tables_is_unpaid_once() {
    let (_server, shop) = start_shop().await;
    let session = json!({"hourlyRate": 60_000, "openedAt": "2027-01-11T11:20:00+07:00"});
    shop.sync(&[
        build_occupied_table("T1", "S1", session.clone()),
        build_occupied_table("T2", "S1", session),
    ])
    .await;
    assert_eq!(shop.read_summary().await["unpaidAmount"], 105_000);
}

#[tokio::test]
async fn refund_lowers_revenue() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_invoice("I1", 100_000, json!({})),
        build_invoice("I2", -30_000, json!({})),
    ])
    .await;
    assert_fields(
        &shop.read_summary().await,
        json!({"revenue": 70_000, "invoiceCount": 2}),
    );
}

#[tokio::test]
async fn figures_reset_at_the_rollover_without_a_sync() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_invoice("I1", 100_000, json!({}))]).await;
    server.clock.set_time("2027-01-12T03:59:59+07:00");
    assert_fields(
        &shop.read_summary().await,
        json!({"shiftDay": "2027-01-11", "revenue": 100_000}),
    );
    server.clock.set_time("2027-01-12T04:00:00+07:00");
    assert_fields(
        &shop.read_summary().await,
        json!({"shiftDay": "2027-01-12", "revenue": 0}),
    );
}

#[tokio::test]
async fn shift_close_does_not_end_the_day() {
    let (_server, shop) = start_shop().await;
    let shift_close = build_item_cancel(
        "A1",
        100_000,
        json!({"type": "shift_close", "targetRef": "shift:Sáng"}),
    );
    shop.sync(&[build_invoice("I1", 100_000, json!({})), shift_close])
        .await;
    assert_eq!(shop.read_summary().await["revenue"], 100_000);
}

#[tokio::test]
async fn current_shift_day_follows_the_shop_clock() {
    let (server, mut shop) = start_shop().await;
    server.clock.set_time("2027-01-12T05:00:00+07:00");
    shop.clock_offset = TimeDelta::hours(-2);
    shop.send_heartbeat(0).await.expect_success();
    assert_fields(
        &shop.read_summary().await,
        json!({"shiftDay": "2027-01-11", "clockOffsetSeconds": -7200}),
    );
}

#[tokio::test]
async fn clock_warning_starts_past_two_minutes() {
    let (_server, mut shop) = start_shop().await;
    for (offset_seconds, expected) in [(120, false), (121, true), (-121, true)] {
        shop.clock_offset = TimeDelta::seconds(offset_seconds);
        shop.send_heartbeat(0).await.expect_success();
        assert_eq!(shop.read_summary().await["hasClockWarning"], expected);
    }
}

#[tokio::test]
async fn revenue_by_hour_continues_past_midnight() {
    let (server, shop) = start_shop().await;
    server.clock.set_time("2027-01-12T02:00:00+07:00");
    shop.sync(&[
        build_invoice_at("I1", 1000, "2027-01-11T23:00:00"),
        build_invoice_at("I2", 2000, "2027-01-11T23:59:59"),
        build_invoice_at("I3", 4000, "2027-01-12T01:15:00"),
    ])
    .await;
    assert_fields(
        &shop.read_summary().await,
        json!({"revenueByHour": {"23": 3000, "25": 4000}, "currentHour": 26}),
    );
}

#[tokio::test]
async fn last_week_is_compared_up_to_the_same_second() {
    let (server, shop) = start_shop().await;
    server.clock.set_time("2027-01-11T12:30:00+07:00");
    shop.sync(&[
        build_invoice_at("I1", 1000, "2027-01-04T11:45:00"),
        build_invoice_at("I2", 2000, "2027-01-04T12:30:00"),
        build_invoice_at("I3", 4000, "2027-01-04T12:30:01"),
        build_invoice(
            "I4",
            8000,
            json!({"createdAt": "2027-01-04T12:10:00+07:00", "status": "deleted"}),
        ),
    ])
    .await;
    let expected = json!({"revenueAtSameTime": 3000, "revenueByHour": {"11": 1000, "12": 6000}});
    assert_eq!(shop.read_summary().await["lastWeek"], expected);
}

#[tokio::test]
async fn shop_that_did_not_trade_last_week_has_no_comparison() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_invoice_at("I1", 1000, "2027-01-05T11:00:00")])
        .await;
    assert_eq!(shop.read_summary().await["lastWeek"], Value::Null);
}

#[tokio::test]
async fn comparison_needs_reporting() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_invoice_at("I1", 1000, "2027-01-04T11:00:00")])
        .await;
    set_reporting(&server.state.database, shop.id, false)
        .await
        .unwrap();
    assert_eq!(shop.read_summary().await["lastWeek"], Value::Null);
}

#[tokio::test]
async fn activity_counts_cover_only_the_current_shift_day() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_item_cancel("A1", 1000, json!({})),
        build_item_cancel(
            "A2",
            1000,
            json!({"occurredAt": "2027-01-11T03:00:00+07:00"}),
        ),
        build_invoice("I1", 1000, json!({"status": "deleted"})),
    ])
    .await;
    assert_fields(
        &shop.read_summary().await,
        json!({"itemCancelCount": 1, "invoiceEditCount": 0, "invoiceDeleteCount": 1}),
    );
}

#[tokio::test]
async fn batch_advances_only_the_topics_that_it_changes() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_free_table("T1")]).await;
    let tables_version = shop.read("tables").await["version"].clone();
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;

    let summary = shop.read_summary().await;
    assert_ne!(summary["version"], tables_version);
    assert_fields(
        &summary["topicVersions"],
        json!({"tables": tables_version, "invoices": summary["version"], "members": 0}),
    );
}

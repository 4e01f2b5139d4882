use chrono::TimeDelta;
use futures_util::future::try_join;
use quanlive_server::notifications::outage::report_shop_outages;
use serde_json::json;

use crate::support::assert_fields;
use crate::support::changes::{build_free_table, build_occupied_table};
use crate::support::relay::PushFixture;

async fn start_with_guests() -> PushFixture {
    let fixture = PushFixture::start().await;
    let tables = [
        build_occupied_table("B1", "S1", json!({})),
        build_free_table("B2"),
    ];
    fixture.shop.sync(&tables).await;
    report_shop_outages(fixture.server.state.clone())
        .await
        .unwrap();
    fixture
}

/// Advances the clock as if the server were running: the outage job runs every minute.
async fn run_minutes(fixture: &PushFixture, minute_count: u32) {
    for _ in 0..minute_count {
        fixture.server.clock.advance(TimeDelta::minutes(1));
        report_shop_outages(fixture.server.state.clone())
            .await
            .unwrap();
    }
}

#[tokio::test]
async fn ten_minutes_without_a_sync_raise_an_alert() {
    let fixture = start_with_guests().await;
    run_minutes(&fixture, 9).await;
    fixture.assert_no_push().await;

    run_minutes(&fixture, 1).await;
    let shop_id = fixture.shop.id;
    assert_fields(
        &fixture.deliver_push().await,
        json!({
            "message": "No sync since 12:00, with 1 table in use.",
            "data": {"type": "shop_offline", "shopId": shop_id, "targetRef": format!("shop:{shop_id}")},
        }),
    );
}

#[tokio::test]
async fn long_outage_raises_one_alert() {
    let fixture = start_with_guests().await;
    run_minutes(&fixture, 45).await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn next_outage_raises_another_alert() {
    let fixture = start_with_guests().await;
    run_minutes(&fixture, 11).await;
    fixture.deliver_push().await;
    fixture.shop.send_heartbeat(0).await.expect_success();
    run_minutes(&fixture, 10).await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn shop_that_closes_with_free_tables_raises_nothing() {
    let fixture = start_with_guests().await;
    fixture.shop.sync(&[build_free_table("B1")]).await;
    run_minutes(&fixture, 15).await;
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn queued_alert_is_dropped_when_the_shop_returns() {
    let fixture = start_with_guests().await;
    run_minutes(&fixture, 11).await;
    fixture.shop.send_heartbeat(0).await.expect_success();
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn shop_has_ten_minutes_to_reconnect_after_the_service_was_down() {
    let fixture = start_with_guests().await;
    fixture.server.clock.advance(TimeDelta::minutes(30));
    run_minutes(&fixture, 10).await;
    fixture.assert_no_push().await;

    run_minutes(&fixture, 1).await;
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn two_instances_raise_one_alert() {
    let fixture = start_with_guests().await;
    let peer = fixture.start_peer().await;
    run_minutes(&fixture, 9).await;
    fixture.server.clock.advance(TimeDelta::minutes(1));
    try_join(
        report_shop_outages(fixture.server.state.clone()),
        report_shop_outages(peer.state.clone()),
    )
    .await
    .unwrap();
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

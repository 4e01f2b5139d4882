use chrono::TimeDelta;
use futures_util::future::join;
use quanlive_server::jobs::start_scheduler;
use quanlive_server::notifications::delivery::send_due_pushes;
use serde_json::json;

use crate::support::changes::build_item_cancel;
use crate::support::database::TestDatabase;
use crate::support::mail::Behavior;
use crate::support::process::Installation;
use crate::support::relay::{DEVICE_TOKEN, PushFixture};
use crate::support::wait_until;

const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);

async fn start_with_queued_push() -> PushFixture {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture
}

/// Makes one attempt in which the relay reports `error` for the owner's token.
async fn fail_attempt(fixture: &PushFixture, error: &str) {
    fixture.relay.state.lock().unwrap().token_errors = [(DEVICE_TOKEN.into(), error.into())].into();
    fixture.deliver_pushes().await;
    fixture.relay.state.lock().unwrap().token_errors.clear();
}

async fn add_manager_device(fixture: &PushFixture, token: &str, platform: &str) {
    let manager = fixture.server.add_manager(&fixture.shop).await;
    manager.register_device(token, platform, "vi").await;
}

#[tokio::test]
async fn scheduler_sends_a_queued_push() {
    let fixture = start_with_queued_push().await;
    let mut scheduler = start_scheduler(&fixture.server.state).await.unwrap();
    wait_until("the push arrives", async || {
        fixture.relay.take_pushes().len() == 1
    })
    .await;
    scheduler.shutdown().await.unwrap();
}

#[tokio::test]
async fn delivered_push_is_not_sent_again() {
    let fixture = start_with_queued_push().await;
    fixture.deliver_push().await;
    fixture.server.clock.advance(TimeDelta::hours(1));
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn refused_push_is_retried_after_a_delay() {
    let fixture = start_with_queued_push().await;
    fixture.relay.set_behavior(Behavior::Refuse);
    fixture.deliver_pushes().await;
    fixture.relay.set_behavior(Behavior::Accept);

    fixture.assert_no_push().await;
    fixture.server.clock.advance(FIRST_RETRY_DELAY);
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn push_is_dropped_after_eight_attempts() {
    let fixture = start_with_queued_push().await;
    fixture.relay.set_behavior(Behavior::Refuse);
    for _ in 0..10 {
        fixture.deliver_pushes().await;
        fixture.server.clock.advance(TimeDelta::hours(2));
    }
    assert_eq!(fixture.relay.get_request_count(), 8);
}

#[tokio::test]
async fn only_the_failed_push_of_a_request_is_retried() {
    let fixture = PushFixture::start().await;
    add_manager_device(&fixture, "manager-phone", "android").await;
    fixture.cancel_item("A1").await;
    fail_attempt(&fixture, "The service is currently unavailable.").await;

    fixture.server.clock.advance(FIRST_RETRY_DELAY);
    assert_eq!(
        fixture.deliver_push().await["tokens"],
        json!([DEVICE_TOKEN])
    );
}

#[tokio::test]
async fn invalid_token_is_dropped() {
    for error in ["Unregistered", "Requested entity was not found."] {
        let fixture = start_with_queued_push().await;
        fail_attempt(&fixture, error).await;
        fixture.server.clock.advance(FIRST_RETRY_DELAY);
        fixture.cancel_item("A2").await;
        fixture.assert_no_push().await;
    }
}

#[tokio::test]
async fn only_the_platform_that_the_relay_skipped_is_retried() {
    let fixture = PushFixture::start().await;
    add_manager_device(&fixture, "iphone", "ios").await;
    fixture.relay.state.lock().unwrap().is_ios_disabled = true;
    fixture.cancel_item("A1").await;
    fixture.deliver_push().await;

    fixture.relay.state.lock().unwrap().is_ios_disabled = false;
    fixture.server.clock.advance(FIRST_RETRY_DELAY);
    assert_eq!(fixture.deliver_push().await["tokens"], json!(["iphone"]));
}

#[tokio::test]
async fn two_instances_send_each_of_many_pushes_once() {
    let fixture = PushFixture::start().await;
    let peer = fixture.start_peer().await;
    let changes =
        Vec::from_iter((0..10).map(|index| build_item_cancel(&format!("A{index}"), 1, json!({}))));
    for _ in 0..12 {
        fixture
            .server
            .create_linked_shop(&fixture.shop.owner)
            .await
            .sync(&changes)
            .await;
    }

    let jobs = join(
        send_due_pushes(fixture.server.state.clone()),
        send_due_pushes(peer.state.clone()),
    )
    .await;
    assert!(matches!(jobs, (Ok(()), Ok(()))));
    assert_eq!(fixture.relay.take_pushes().len(), 120);
}

#[tokio::test]
async fn push_in_progress_is_not_claimed_by_another_instance() {
    let fixture = start_with_queued_push().await;
    let peer = fixture.start_peer().await;
    fixture.relay.set_behavior(Behavior::Hang);
    tokio::spawn(send_due_pushes(peer.state.clone()));
    wait_until("the peer posts", async || {
        fixture.relay.get_request_count() == 1
    })
    .await;

    fixture.relay.set_behavior(Behavior::Accept);
    fixture.assert_no_push().await;
}

#[tokio::test]
async fn hanging_relay_delays_neither_ingest_nor_the_activity_feed() {
    let mut fixture = start_with_queued_push().await;
    let peer = fixture.start_peer().await;
    fixture.shop.agent = peer.redirect_client(&fixture.shop.agent);
    fixture.relay.set_behavior(Behavior::Hang);
    let job = tokio::spawn(send_due_pushes(peer.state.clone()));
    wait_until("the job posts", async || {
        fixture.relay.get_request_count() == 1
    })
    .await;

    fixture.cancel_item("A2").await;
    assert_eq!(
        fixture.shop.read("activities").await["items"]
            .as_array()
            .unwrap()
            .len(),
        2
    );
    assert!(!job.is_finished());
}

#[tokio::test]
async fn push_is_retried_after_the_relay_hangs() {
    let fixture = start_with_queued_push().await;
    fixture.relay.set_behavior(Behavior::Hang);
    fixture.deliver_pushes().await;
    fixture.relay.set_behavior(Behavior::Accept);
    fixture.server.clock.advance(FIRST_RETRY_DELAY);
    assert_eq!(fixture.deliver_pushes().await.len(), 1);
}

#[tokio::test]
async fn server_without_a_relay_says_that_pushes_are_off() {
    let database = TestDatabase::create_migrated().await;
    let installation = Installation::new(&database);
    let log = installation.start_server().await.terminate().await;
    assert!(log.contains("push notifications are off"), "{log}");
}

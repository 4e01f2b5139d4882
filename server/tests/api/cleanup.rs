use chrono::TimeDelta;
use quanlive_server::entities::{pairing_code, rejected_change, session};
use quanlive_server::jobs::cleanup::delete_expired_rows;
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::json;

use crate::support::relay::PushFixture;
use crate::support::server::TestServer;
use crate::support::shop::start_shop;

const EMAIL: &str = "minh@example.com";

async fn run_cleanup_after(server: &TestServer, duration: TimeDelta) {
    server.clock.advance(duration);
    delete_expired_rows(server.state.clone()).await.unwrap();
}

/// The numbers of sessions, pairing codes and rejected changes that the job leaves of one each.
async fn count_rows_left_after(duration: TimeDelta) -> [u64; 3] {
    let (server, shop) = start_shop().await;
    shop.try_sync(&[json!("unreadable")]).await;
    run_cleanup_after(&server, duration).await;
    let database = &server.state.database;
    [
        session::Entity::find().count(database).await.unwrap(),
        pairing_code::Entity::find().count(database).await.unwrap(),
        rejected_change::Entity::find()
            .count(database)
            .await
            .unwrap(),
    ]
}

#[tokio::test]
async fn current_rows_stay() {
    assert_eq!(count_rows_left_after(TimeDelta::hours(1)).await, [1, 1, 1]);
}

#[tokio::test]
async fn expired_rows_are_deleted() {
    assert_eq!(count_rows_left_after(TimeDelta::days(31)).await, [0, 0, 0]);
}

#[tokio::test]
async fn expired_reset_token_is_deleted_after_a_week() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    server.request_password_reset(EMAIL).await;
    let path = server.deliver_mail().await.get_link_path();

    run_cleanup_after(&server, TimeDelta::days(7)).await;
    assert_eq!(server.anonymous.get(&path).await.status, 410);
    run_cleanup_after(&server, TimeDelta::days(1)).await;
    assert_eq!(server.anonymous.get(&path).await.status, 404);
}

#[tokio::test]
async fn expired_invitation_is_deleted_after_a_week() {
    let (server, shop) = start_shop().await;
    let invitee = server.register_account().await;
    let code = server.invite_account(&shop, &invitee).await;

    run_cleanup_after(&server, TimeDelta::days(14)).await;
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(403, "invitation_expired");
    run_cleanup_after(&server, TimeDelta::days(1)).await;
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(404, "invitation_unknown");
}

#[tokio::test]
async fn mail_that_waited_over_a_day_is_deleted() {
    let server = TestServer::start().await;
    server.register_email(EMAIL).await;
    server.request_password_reset(EMAIL).await;
    run_cleanup_after(&server, TimeDelta::hours(25)).await;
    assert!(server.deliver_mails().await.is_empty());
}

#[tokio::test]
async fn push_that_waited_over_a_day_is_deleted() {
    let fixture = PushFixture::start().await;
    fixture.cancel_item("A1").await;
    fixture.server.clock.advance(TimeDelta::hours(2));
    fixture.cancel_item("A2").await;
    run_cleanup_after(&fixture.server, TimeDelta::hours(23)).await;
    assert_eq!(
        fixture.deliver_push().await["data"]["targetRef"],
        "activity:A2"
    );
}

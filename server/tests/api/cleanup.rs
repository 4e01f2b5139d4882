use chrono::TimeDelta;
use quanlive_server::entities::{pairing_code, rejected_change, session};
use quanlive_server::jobs::cleanup::delete_expired_rows;
use sea_orm::{EntityTrait, PaginatorTrait};
use serde_json::json;

use crate::support::shop::start_shop;

/// The numbers of sessions, pairing codes and rejected changes that the job leaves of one each.
async fn count_rows_left_after(duration: TimeDelta) -> [u64; 3] {
    let (server, shop) = start_shop().await;
    shop.try_sync(&[json!("unreadable")]).await;
    server.clock.advance(duration);
    delete_expired_rows(server.state.clone()).await.unwrap();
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

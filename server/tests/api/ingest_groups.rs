//! Batches of different shops share statements, and must not affect each other.

use futures_util::future::join_all;
use quanlive_server::entities::shop;
use sea_orm::{ConnectionTrait, EntityTrait};
use serde_json::json;

use crate::support::assert_fields;
use crate::support::changes::*;
use crate::support::shop::start_shop;

#[tokio::test]
async fn batches_of_many_shops_at_once_each_get_their_own_result() {
    let (server, first_shop) = start_shop().await;
    let shops = join_all((0..9).map(|_| server.create_linked_shop(&first_shop.owner))).await;
    // Every third shop sends a sequence that is not due.
    let requests = (0..).zip(&shops).map(async |(index, shop)| {
        let sequence = if index % 3 == 0 { 5 } else { 1 };
        shop.send_batch(sequence, &[build_invoice("I1", index, json!({}))])
            .await
            .status
    });
    assert_eq!(
        join_all(requests).await,
        [409, 200, 200, 409, 200, 200, 409, 200, 200]
    );

    let revenues = join_all(
        shops
            .iter()
            .map(async |shop| shop.read("sales").await["revenue"].take()),
    )
    .await;
    assert_eq!(revenues, [0, 1, 2, 0, 4, 5, 0, 7, 8]);
}

#[tokio::test]
async fn batch_that_the_database_refuses_does_not_fail_other_shops() {
    let (server, first_shop) = start_shop().await;
    let shops = join_all((0..9).map(|_| server.create_linked_shop(&first_shop.owner))).await;
    server
        .state
        .database
        .execute_unprepared("ALTER TABLE invoice ADD CHECK (total <> 7)")
        .await
        .unwrap();

    let requests = (0..).zip(&shops).map(async |(total, shop)| {
        shop.send_batch(1, &[build_invoice("I1", total, json!({}))])
            .await
            .status
    });
    assert_eq!(
        join_all(requests).await,
        [200, 200, 200, 200, 200, 200, 200, 500, 200]
    );
}

#[tokio::test]
async fn shops_with_the_same_record_ids_are_isolated() {
    let (server, shop) = start_shop().await;
    let other_shop = server.create_linked_shop(&shop.owner).await;
    shop.sync(&[
        build_free_table("T1"),
        build_invoice("I1", 100_000, json!({})),
    ])
    .await;
    other_shop
        .sync(&[
            build_removal("table", "T1"),
            build_invoice("I1", 5000, json!({})),
        ])
        .await;
    assert_fields(
        &shop.read_summary().await,
        json!({"revenue": 100_000, "tableCount": 1}),
    );
}

#[tokio::test]
async fn locked_shop_does_not_block_other_shops() {
    let (server, locked_shop) = start_shop().await;
    let other_shop = server.create_linked_shop(&locked_shop.owner).await;
    let transaction = server.state.database.begin().await.unwrap();
    shop::Entity::delete_by_id(locked_shop.id)
        .exec(&transaction)
        .await
        .unwrap();

    let shops = [
        &locked_shop,
        &locked_shop,
        &locked_shop,
        &locked_shop,
        &other_shop,
    ];
    let statuses = join_all(shops.map(async |shop| shop.send_batch(1, &[]).await.status)).await;
    assert_eq!(statuses, [503, 503, 503, 503, 200]);
}

use serde_json::json;

use crate::support::assert_fields;
use crate::support::changes::*;
use crate::support::shop::start_shop;

#[tokio::test]
async fn item_is_low_only_below_its_minimum() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_inventory_item("N1", 10.0, json!({})),
        build_inventory_item("N2", 9.999, json!({})),
    ])
    .await;
    assert_eq!(shop.read_summary().await["lowStockCount"], 1);
}

#[tokio::test]
async fn negative_stock_shows_as_sent() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_inventory_item("N1", -2.125, json!({}))])
        .await;
    assert_fields(
        &shop.read("inventory").await["items"][0],
        json!({"onHand": -2.125, "isLow": true}),
    );
}

#[tokio::test]
async fn removed_item_leaves_the_list() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_inventory_item("N1", 1.0, json!({}))])
        .await;
    shop.sync(&[build_removal("inventory_item", "N1")]).await;
    assert_eq!(shop.read("inventory").await["items"], json!([]));
}

use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::collect_field;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};

async fn start_shop_with_members() -> (TestServer, TestShop) {
    let (server, shop) = start_shop().await;
    shop.sync(&[
        build_member(
            "M1",
            json!({"name": "Đường Văn An", "spent": 100_000, "points": 90}),
        ),
        build_member(
            "M2",
            json!({"name": "Lê Bình", "spent": 300_000, "points": 10}),
        ),
        build_member(
            "M3",
            json!({"name": "Trần Chi", "spent": 200_000, "points": 50}),
        ),
    ])
    .await;
    (server, shop)
}

async fn read_ids(shop: &TestShop, resource: &str) -> Value {
    collect_field(&shop.read(resource).await["items"], "id")
}

#[tokio::test]
async fn members_are_sorted_by_spending_or_points() {
    let (_server, shop) = start_shop_with_members().await;
    assert_eq!(
        read_ids(&shop, "members?sort=spent").await,
        json!(["M2", "M3", "M1"])
    );
    assert_eq!(
        read_ids(&shop, "members?sort=points").await,
        json!(["M1", "M3", "M2"])
    );
}

#[tokio::test]
async fn cursor_continues_in_the_chosen_order() {
    let (_server, shop) = start_shop_with_members().await;
    let first_page = shop.read("members?sort=points&limit=1").await;
    let resource = format!(
        "members?sort=points&cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(read_ids(&shop, &resource).await, json!(["M3", "M2"]));
}

#[tokio::test]
async fn search_ignores_case_and_accents() {
    let (_server, shop) = start_shop_with_members().await;
    assert_eq!(
        read_ids(&shop, "members?search=DUONG+van").await,
        json!(["M1"])
    );
}

#[tokio::test]
async fn search_results_continue_from_a_cursor() {
    let (_server, shop) = start_shop_with_members().await;
    let first_page = shop.read("members?search=an&limit=1").await;
    let resource = format!(
        "members?search=an&cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(read_ids(&shop, &resource).await, json!(["M1"]));
}

#[tokio::test]
async fn search_has_no_wildcards() {
    let (_server, shop) = start_shop_with_members().await;
    assert_eq!(read_ids(&shop, "members?search=%25").await, json!([]));
}

#[tokio::test]
async fn transaction_links_only_to_an_invoice_that_exists_and_is_not_deleted() {
    let (_server, shop) = start_shop_with_members().await;
    shop.sync(&[
        build_invoice("I1", 1000, json!({})),
        build_invoice("I2", 1000, json!({"status": "deleted"})),
        build_member_transaction("X1", "M1", json!({"invoiceId": "I1"})),
        build_member_transaction("X2", "M1", json!({"invoiceId": "I2"})),
        build_member_transaction("X3", "M1", json!({"invoiceId": "I3"})),
    ])
    .await;
    let page = shop.read("members/M1/transactions").await;
    assert_eq!(
        collect_field(&page["items"], "invoiceId"),
        json!([null, null, "I1"])
    );
}

#[tokio::test]
async fn transactions_do_not_change_the_totals_that_the_shop_sent() {
    let (_server, shop) = start_shop_with_members().await;
    shop.sync(&[build_member_transaction(
        "X1",
        "M1",
        json!({"amount": 999_000}),
    )])
    .await;
    assert_eq!(
        shop.read("members/M1/transactions").await["member"]["spent"],
        100_000
    );
}

#[tokio::test]
async fn removed_transaction_leaves_the_list() {
    let (_server, shop) = start_shop_with_members().await;
    shop.sync(&[
        build_member_transaction("X1", "M1", json!({})),
        build_member_transaction("X2", "M1", json!({})),
    ])
    .await;
    shop.sync(&[build_removal("member_transaction", "X1")])
        .await;
    assert_eq!(
        read_ids(&shop, "members/M1/transactions").await,
        json!(["X2"])
    );
}

#[tokio::test]
async fn removed_member_is_not_found() {
    let (_server, shop) = start_shop_with_members().await;
    shop.sync(&[build_removal("member", "M1")]).await;
    shop.try_read("members/M1/transactions")
        .await
        .assert_error(404, "not_found");
}

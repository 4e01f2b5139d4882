use chrono::TimeDelta;
use futures_util::future::join_all;
use quanlive_server::entities::shop;
use sea_orm::EntityTrait;
use serde_json::{Value, json};

use crate::support::changes::{build_member, build_removal};
use crate::support::database::TestDatabase;
use crate::support::photos::build_jpeg;
use crate::support::process::Installation;
use crate::support::server::{PASSWORD, TestServer};
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;

const ACCOUNT_PHOTO_PATH: &str = "/v1/account/photo";
const SHOP_PHOTO_PATH: &str = "/v1/agent/shop/photo";
const MEMBER_PHOTO_PATH: &str = "/v1/agent/members/M1/photo";
const NO_FILES: [&str; 0] = [];

fn get_file_name(photo_url: &str) -> &str {
    photo_url.rsplit('/').next().unwrap()
}

async fn add_member_with_photo(shop: &TestShop) -> String {
    shop.sync(&[build_member("M1", json!({}))]).await;
    shop.agent.set_photo(MEMBER_PHOTO_PATH).await
}

#[tokio::test]
async fn photo_is_served_as_a_private_immutable_jpeg() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    let headers = account
        .get(&account.set_photo(ACCOUNT_PHOTO_PATH).await)
        .await
        .headers;
    assert_eq!(headers["content-type"], "image/jpeg");
    assert_eq!(
        headers["cache-control"],
        "private, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn photo_is_served_by_another_instance() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    let photo_url = account.set_photo(ACCOUNT_PHOTO_PATH).await;
    let peer = server.start_peer(&[]).await;
    assert_eq!(
        peer.redirect_client(&account).get(&photo_url).await.status,
        200
    );
}

#[tokio::test]
async fn account_photo_is_hidden_from_other_accounts() {
    let server = TestServer::start().await;
    let photo_url = server
        .register_account()
        .await
        .set_photo(ACCOUNT_PHOTO_PATH)
        .await;
    server
        .register_account()
        .await
        .get(&photo_url)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn failed_upload_keeps_the_previous_photo() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    let photo_url = account.set_photo(ACCOUNT_PHOTO_PATH).await;
    account
        .upload_photo(ACCOUNT_PHOTO_PATH, "text".into())
        .await;
    assert_eq!(account.get("/v1/account").await.body["photoUrl"], photo_url);
}

#[tokio::test]
async fn concurrent_replacements_leave_only_the_current_file() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    join_all((0..6).map(|_| account.set_photo(ACCOUNT_PHOTO_PATH))).await;

    server.clock.advance(TimeDelta::hours(2));
    let body = account.get("/v1/account").await.expect_success();
    let current_name = get_file_name(body["photoUrl"].as_str().unwrap());
    assert_eq!(server.list_retained_photos().await, [current_name]);
}

#[tokio::test]
async fn removed_photo_is_deleted() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    account.set_photo(ACCOUNT_PHOTO_PATH).await;
    let body = account.delete(ACCOUNT_PHOTO_PATH).await.expect_success();
    assert_eq!(body["photoUrl"], Value::Null);
    assert_eq!(server.list_retained_photos().await, NO_FILES);
}

#[tokio::test]
async fn photo_of_a_deleted_account_is_deleted() {
    let server = TestServer::start().await;
    let account = server.register_account().await;
    account.set_photo(ACCOUNT_PHOTO_PATH).await;
    account
        .post("/v1/account/deletion", json!({"password": PASSWORD}))
        .await
        .expect_success();
    assert_eq!(server.list_retained_photos().await, NO_FILES);
}

#[tokio::test]
async fn shop_photo_reaches_open_apps() {
    let (_server, shop) = start_shop().await;
    let mut socket = TestSocket::connect(&shop.owner).await;
    let photo_url = shop.agent.set_photo(SHOP_PHOTO_PATH).await;
    socket.wait_for_summary("photoUrl", photo_url.clone()).await;
    assert_eq!(shop.owner.get(&photo_url).await.status, 200);
}

#[tokio::test]
async fn member_photo_is_listed_and_served() {
    let (_server, shop) = start_shop().await;
    let photo_url = add_member_with_photo(&shop).await;
    assert_eq!(
        shop.read("members").await["items"][0]["photoUrl"],
        photo_url
    );
    assert_eq!(shop.owner.get(&photo_url).await.status, 200);
}

#[tokio::test]
async fn member_photo_raises_the_members_version() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[build_member("M1", json!({}))]).await;
    let previous_version = shop.read("members").await["version"].as_i64();
    shop.agent.set_photo(MEMBER_PHOTO_PATH).await;

    let summary = shop.read_summary().await;
    assert!(summary["version"].as_i64() > previous_version);
    assert_eq!(summary["topicVersions"]["members"], summary["version"]);
}

#[tokio::test]
async fn member_photo_survives_an_update_of_the_member() {
    let (server, shop) = start_shop().await;
    let photo_url = add_member_with_photo(&shop).await;
    shop.sync(&[build_member("M1", json!({"points": 40}))])
        .await;
    assert_eq!(
        server.list_retained_photos().await,
        [get_file_name(&photo_url)]
    );
}

#[tokio::test]
async fn replaced_member_photo_is_deleted() {
    let (server, shop) = start_shop().await;
    add_member_with_photo(&shop).await;
    let photo_url = shop.agent.set_photo(MEMBER_PHOTO_PATH).await;
    assert_eq!(
        server.list_retained_photos().await,
        [get_file_name(&photo_url)]
    );
}

#[tokio::test]
async fn photo_of_an_unknown_member_is_refused_and_not_kept() {
    let (server, shop) = start_shop().await;
    let response = shop
        .agent
        .upload_photo(MEMBER_PHOTO_PATH, build_jpeg(8, 8))
        .await;
    response.assert_error(404, "not_found");
    server.clock.advance(TimeDelta::hours(1));
    assert_eq!(server.list_retained_photos().await, NO_FILES);
}

#[tokio::test]
async fn photo_of_a_removed_member_is_deleted() {
    let (server, shop) = start_shop().await;
    add_member_with_photo(&shop).await;
    shop.sync(&[build_removal("member", "M1")]).await;
    assert_eq!(server.list_retained_photos().await, NO_FILES);
}

#[tokio::test]
async fn photos_of_a_deleted_shop_are_deleted() {
    let (server, shop) = start_shop().await;
    add_member_with_photo(&shop).await;
    shop.agent.set_photo(SHOP_PHOTO_PATH).await;
    shop::Entity::delete_by_id(shop.id)
        .exec(&server.state.database)
        .await
        .unwrap();
    assert_eq!(server.list_retained_photos().await, NO_FILES);
}

#[tokio::test]
async fn photo_is_not_served_through_another_shop() {
    let (server, shop) = start_shop().await;
    let photo_url = add_member_with_photo(&shop).await;
    let other_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    let resource = format!("photos/{}", get_file_name(&photo_url));
    other_shop
        .try_read(&resource)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn unusable_upload_directory_stops_the_start() {
    let database = TestDatabase::create_migrated().await;
    let mut installation = Installation::new(&database);
    let regular_file = tempfile::NamedTempFile::new().unwrap();
    let path = regular_file.path().to_str().unwrap();
    installation
        .settings
        .insert("UPLOAD_DIRECTORY".into(), path.into());
    let message = installation.run_failing_command(&["serve"]).await;
    assert!(message.contains("UPLOAD_DIRECTORY"), "{message}");
}

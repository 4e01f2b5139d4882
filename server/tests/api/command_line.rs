use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::assert_fields;
use crate::support::database::TestDatabase;
use crate::support::process::Installation;
use crate::support::shop::start_shop;

#[tokio::test]
async fn concurrent_migrations_all_succeed() {
    let database = TestDatabase::create_empty().await;
    let installation = Installation::new(&database);
    join_all((0..3).map(|_| installation.run_json_command(&["migrate"]))).await;
    assert_eq!(
        installation.run_json_command(&["shop", "list"]).await,
        json!([])
    );
}

#[tokio::test]
async fn serve_refuses_pending_migrations() {
    let database = TestDatabase::create_empty().await;
    let message = Installation::new(&database)
        .run_failing_command(&["serve"])
        .await;
    assert!(message.contains("quanlive-server migrate"), "{message}");
}

#[tokio::test]
async fn missing_or_invalid_setting_is_named() {
    let database = TestDatabase::create_empty().await;
    let cases = [
        ("DATABASE_URL", "mysql://localhost/quanlive"),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "too-short"),
        ("BIND_ADDRESS", "8080"),
        ("PUBLIC_URL", "example.com"),
        ("SMTP_URL", ""),
        ("MAIL_FROM", "nobody"),
        ("UPLOAD_DIRECTORY", ""),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("TRUSTED_PROXIES", "proxy"),
    ];
    for (name, value) in cases {
        let mut installation = Installation::new(&database);
        installation.settings.insert(name.into(), value.into());
        let message = installation.run_failing_command(&["serve"]).await;
        assert!(message.contains(name), "{name}: {message}");
    }
}

#[tokio::test]
async fn created_shop_is_listed() {
    let database = TestDatabase::create_migrated().await;
    let installation = Installation::new(&database);
    let created = installation
        .run_json_command(&[
            "shop",
            "create",
            "--name",
            "Bếp Nhà",
            "--timezone",
            "Asia/Ho_Chi_Minh",
        ])
        .await;
    let expected = json!({"shopId": created["shopId"], "name": "Bếp Nhà", "reportingEnabled": false, "ownerEmails": []});
    assert_fields(
        &installation.run_json_command(&["shop", "list"]).await[0],
        expected,
    );
}

#[tokio::test]
async fn rotate_key_replaces_the_agent_key() {
    let (server, mut shop) = start_shop().await;
    let credentials = Installation::new(&server.database)
        .run_json_command(&["shop", "rotate-key", &shop.id.to_string()])
        .await;
    shop.send_heartbeat(0)
        .await
        .assert_error(401, "agent_key_invalid");

    shop.agent = shop
        .agent
        .with_token(credentials["agentKey"].as_str().unwrap());
    assert_eq!(shop.send_heartbeat(0).await.status, 200);
}

#[tokio::test]
async fn set_reporting_changes_the_summary() {
    let (server, shop) = start_shop().await;
    Installation::new(&server.database)
        .run_json_command(&["shop", "set-reporting", &shop.id.to_string(), "false"])
        .await;
    assert_eq!(shop.read_summary().await["reportingEnabled"], false);
}

#[tokio::test]
async fn rejected_changes_are_printed_with_their_payload() {
    let (server, shop) = start_shop().await;
    shop.try_sync(&[json!({"type": "voucher"})]).await;
    let installation = Installation::new(&server.database);
    let rows = installation
        .run_json_command(&["shop", "rejected-changes", &shop.id.to_string()])
        .await;
    assert_eq!(rows[0]["payload"], r#"{"type":"voucher"}"#);
}

#[tokio::test]
async fn delete_needs_confirmation() {
    let (server, shop) = start_shop().await;
    let (installation, shop_id) = (Installation::new(&server.database), shop.id.to_string());
    installation
        .run_failing_command(&["shop", "delete", &shop_id])
        .await;
    assert_eq!(shop.try_read("tables").await.status, 200);

    installation
        .run_json_command(&["shop", "delete", &shop_id, "--yes"])
        .await;
    shop.try_read("tables")
        .await
        .assert_error(404, "shop_not_found");
}

#[tokio::test]
async fn export_openapi_needs_no_settings() {
    let mut installation = Installation::new(&TestDatabase::create_empty().await);
    installation.settings.clear();
    assert_ne!(
        installation.run_json_command(&["export-openapi"]).await["paths"]["/v1/agent/sync"],
        Value::Null
    );
}

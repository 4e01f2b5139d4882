use reqwest::Method;
use serde_json::{Value, json};

use crate::support::changes::build_invoice;
use crate::support::client::Client;
use crate::support::process::{Installation, ServerProcess};
use crate::support::server::PASSWORD;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;
use crate::support::{assert_fields, wait_until};

const INVOICES_PER_BATCH: i64 = 20;

fn redirect_agent(process: &ServerProcess, shop: &TestShop) -> Client {
    process
        .anonymous
        .with_token(shop.agent.token.as_ref().unwrap())
}

async fn register_account(process: &ServerProcess) -> Client {
    let body =
        json!({"displayName": "Lan Anh", "email": "lan.anh@example.com", "password": PASSWORD});
    let response = process
        .anonymous
        .post("/v1/auth/register", body)
        .await
        .expect_success();
    process
        .anonymous
        .with_token(response["token"].as_str().unwrap())
}

fn build_sales_batch(shop: &TestShop, sequence: i64) -> Value {
    let invoices = (0..INVOICES_PER_BATCH)
        .map(|index| build_invoice(&format!("I{sequence}-{index}"), 1000, json!({})));
    shop.build_batch(sequence, &invoices.collect::<Vec<_>>())
}

/// Sends batches until one gets no answer, and returns the sequence of that one.
async fn sync_until_failure(agent: &Client, shop: &TestShop, first_sequence: i64) -> i64 {
    let mut sequence = first_sequence;
    loop {
        let request = agent
            .build_request(Method::POST, "/v1/agent/sync")
            .json(&build_sales_batch(shop, sequence));
        match request.send().await {
            Ok(response) => assert_eq!(response.status(), 200),
            Err(_) => return sequence,
        }
        sequence += 1;
    }
}

#[tokio::test]
async fn every_batch_counts_exactly_once_when_the_server_is_killed_during_ingest() {
    let (server, shop) = start_shop().await;
    let installation = Installation::new(&server.database);
    let read_invoice_count = async || {
        shop.read("reports?from=2027-01-11&to=2027-01-11").await["invoiceCount"]
            .as_i64()
            .unwrap()
    };

    let mut sequence = 1;
    for _ in 0..3 {
        let mut process = installation.start_server().await;
        let agent = redirect_agent(&process, &shop);
        let target_count = (sequence + 3) * INVOICES_PER_BATCH;
        let kill_process = async {
            wait_until("several batches are stored", async || {
                read_invoice_count().await >= target_count
            })
            .await;
            process.child.kill().await.unwrap();
        };
        sequence = tokio::join!(sync_until_failure(&agent, &shop, sequence), kill_process).0;
    }
    shop.agent
        .post("/v1/agent/sync", build_sales_batch(&shop, sequence))
        .await
        .expect_success();

    let expected_count = sequence * INVOICES_PER_BATCH;
    let report = shop.read("reports?from=2027-01-11&to=2027-01-11").await;
    assert_fields(
        &report,
        json!({"invoiceCount": expected_count, "revenue": expected_count * 1000}),
    );
    assert_eq!(report["topItems"][0]["amount"], expected_count * 1000);
}

#[tokio::test]
async fn sigterm_closes_sockets_and_exits_cleanly() {
    let (server, _shop) = start_shop().await;
    let installation = Installation::new(&server.database);
    let process = installation.start_server().await;
    let mut socket = TestSocket::connect(&register_account(&process).await).await;

    process.terminate().await;
    socket.assert_closes().await;
}

#[tokio::test]
async fn request_log_holds_no_password_token_or_key() {
    let (server, shop) = start_shop().await;
    let mut installation = Installation::new(&server.database);
    installation.settings.insert(
        "RUST_LOG".into(),
        "info,tower_http=debug,quanlive_server=debug".into(),
    );
    let process = installation.start_server().await;

    let account = register_account(&process).await;
    account.get("/v1/shops").await.expect_success();
    account
        .get("/reset-password?token=secret-reset-token")
        .await;
    TestSocket::connect(&account).await;
    redirect_agent(&process, &shop)
        .post("/v1/agent/sync", shop.build_batch(1, &[]))
        .await
        .expect_success();

    let log = process.terminate().await;
    assert!(log.contains("/v1/agent/sync"), "{log}");
    let secrets = [
        PASSWORD,
        account.token.as_ref().unwrap(),
        "secret-reset-token",
        shop.agent.token.as_ref().unwrap(),
        &installation.settings["JWT_SECRET"],
    ];
    assert_eq!(secrets.iter().find(|secret| log.contains(**secret)), None);
}

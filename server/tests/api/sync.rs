//! Sequences, retries and limits of the agent protocol.

use futures_util::future::join_all;
use quanlive_server::shops::provisioning::rotate_agent_key;
use reqwest::Method;
use serde_json::json;

use crate::support::changes::*;
use crate::support::client::send_request;
use crate::support::shop::start_shop;
use crate::support::{assert_fields, collect_field};

#[tokio::test]
async fn accepted_batch_advances_the_sequence() {
    let (_server, shop) = start_shop().await;
    let body = shop
        .send_batch(1, &[build_free_table("T1")])
        .await
        .expect_success();
    assert_eq!(body, json!({"nextSequence": 2, "rejectedChanges": []}));
}

#[tokio::test]
async fn heartbeat_reports_the_next_sequence() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[]).await;
    assert_eq!(
        shop.send_heartbeat(0).await.expect_success(),
        json!({"nextSequence": 2})
    );
}

#[tokio::test]
async fn retry_gets_the_first_response_and_applies_nothing() {
    let (_server, shop) = start_shop().await;
    let changes = [
        build_invoice("I1", 100_000, json!({})),
        json!({"type": "unknown"}),
    ];
    let first_response = shop.send_batch(1, &changes).await.expect_success();
    let version = shop.read_summary().await["version"].clone();

    assert_eq!(
        shop.send_batch(1, &changes).await.expect_success(),
        first_response
    );
    assert_fields(
        &shop.read_summary().await,
        json!({"revenue": 100_000, "version": version}),
    );
}

#[tokio::test]
async fn retry_may_order_its_keys_differently() {
    let (_server, shop) = start_shop().await;
    for change in [
        r#"{"type":"table_removal","data":{"id":"T1"}}"#,
        r#"{ "data": {"id": "T1"}, "type": "table_removal" }"#,
    ] {
        let body = shop
            .build_batch(1, &[])
            .to_string()
            .replace("[]", &format!("[{change}]"));
        let response = send_request(
            shop.agent
                .build_request(Method::POST, "/v1/agent/sync")
                .body(body),
        )
        .await;
        assert_eq!(response.expect_success()["nextSequence"], 2);
    }
}

#[tokio::test]
async fn concurrent_retries_apply_once() {
    let (_server, shop) = start_shop().await;
    let changes = [build_invoice("I1", 100_000, json!({"status": "edited"}))];
    let responses = join_all((0..8).map(|_| shop.send_batch(1, &changes))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.body["nextSequence"] == 2 && response.status == 200)
    );
    assert_fields(
        &shop.read_summary().await,
        json!({"revenue": 100_000, "invoiceCount": 1, "invoiceEditCount": 1}),
    );
}

#[tokio::test]
async fn of_concurrent_different_batches_with_one_sequence_only_one_applies() {
    let (_server, shop) = start_shop().await;
    let batches: Vec<_> = (0..8)
        .map(|index| [build_invoice(&format!("I{index}"), 100_000, json!({}))])
        .collect();
    let responses = join_all(batches.iter().map(|changes| shop.send_batch(1, changes))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
    assert_eq!(
        shop.read("invoices").await["items"]
            .as_array()
            .unwrap()
            .len(),
        1
    );
}

#[tokio::test]
async fn unexpected_sequence_is_a_conflict_that_names_the_next_one() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[]).await;
    shop.sync(&[]).await;
    for sequence in [-1, 0, 1, 2, 4, i64::MAX] {
        let response = shop.send_batch(sequence, &[build_free_table("T1")]).await;
        response.assert_error(409, "sequence_conflict");
        assert_eq!(response.body["nextSequence"], 3);
    }
}

#[tokio::test]
async fn changes_apply_in_array_order() {
    let (_server, shop) = start_shop().await;
    shop.sync(&[
        build_free_table("T1"),
        build_removal("table", "T1"),
        build_removal("table", "T2"),
        build_free_table("T2"),
    ])
    .await;
    assert_eq!(
        collect_field(&shop.read("tables").await["items"], "id"),
        json!(["T2"])
    );
}

#[tokio::test]
async fn batch_of_more_than_1000_changes_is_too_large() {
    let (_server, shop) = start_shop().await;
    shop.send_batch(1, &vec![build_free_table("T1"); 1001])
        .await
        .assert_error(413, "payload_too_large");
    assert_eq!(
        shop.send_batch(1, &vec![build_free_table("T1"); 1000])
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn batch_of_more_than_4_mib_is_too_large() {
    let (_server, shop) = start_shop().await;
    let build_padded_invoice = |byte_count| {
        [build_invoice(
            "I1",
            1000,
            json!({"padding": "x".repeat(byte_count)}),
        )]
    };
    shop.send_batch(1, &build_padded_invoice(4 << 20))
        .await
        .assert_error(413, "payload_too_large");
    assert_eq!(
        shop.send_batch(1, &build_padded_invoice((4 << 20) - 1000))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn rotated_key_replaces_the_old_one_and_keeps_the_sequence() {
    let (server, mut shop) = start_shop().await;
    shop.sync(&[]).await;
    let credentials = rotate_agent_key(&server.state.database, shop.id)
        .await
        .unwrap();

    shop.send_heartbeat(0)
        .await
        .assert_error(401, "agent_key_invalid");
    shop.agent = shop.agent.with_token(&credentials.agent_key);
    assert_eq!(shop.send_heartbeat(0).await.body["nextSequence"], 2);
}

#[tokio::test]
async fn backlog_of_5000_changes_reports_progress_and_ends_exact() {
    let (_server, shop) = start_shop().await;
    let invoices: Vec<_> = (1..=5000)
        .map(|index| build_invoice(&format!("I{index}"), index, json!({})))
        .collect();
    let mut pending_counts = Vec::new();
    for (sequence, changes) in (1..).zip(invoices.chunks(1000)) {
        let batch = merge_fields(
            shop.build_batch(sequence, changes),
            json!({"pendingChangeCount": 5000 - sequence * 1000}),
        );
        shop.agent
            .post("/v1/agent/sync", batch)
            .await
            .expect_success();
        pending_counts.push(shop.read_summary().await["pendingChangeCount"].clone());
    }
    assert_eq!(pending_counts, [4000, 3000, 2000, 1000, 0]);
    assert_fields(
        &shop.read_summary().await,
        json!({"invoiceCount": 5000, "revenue": 5000 * 5001 / 2}),
    );
}

#[tokio::test]
async fn large_body_is_not_parsed_without_a_valid_key() {
    let (server, _shop) = start_shop().await;
    let request = server
        .anonymous
        .with_token("unknown")
        .build_request(Method::POST, "/v1/agent/sync");
    send_request(request.body("x".repeat(20_000)))
        .await
        .assert_error(401, "agent_key_invalid");
}

#[tokio::test]
async fn body_may_start_with_a_byte_order_mark() {
    let (_server, shop) = start_shop().await;
    let request = shop.agent.build_request(Method::POST, "/v1/agent/sync");
    assert_eq!(
        send_request(request.body(format!("\u{feff}{}", shop.build_batch(1, &[]))))
            .await
            .status,
        200
    );
}

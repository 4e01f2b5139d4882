//! Seeded property tests over generated shop histories.

mod history;

use std::collections::BTreeMap;

use proptest::prelude::*;
use proptest::test_runner::{Config, RngSeed, TestRunner};
use serde_json::{Value, json};

use self::history::{generate_history, get_day};
use crate::support::assert_fields;
use crate::support::client::Client;
use crate::support::server::TestServer;
use crate::support::shop::TestShop;

/// Runs `check` against one server. Each case creates shops of its own.
fn check_property<S: Strategy>(strategy: S, check: impl AsyncFn(&TestServer, &Client, S::Value)) {
    let runtime = tokio::runtime::Builder::new_current_thread()
        .enable_all()
        .build()
        .unwrap();
    let server = runtime.block_on(TestServer::start());
    let config = Config {
        cases: 16,
        max_shrink_iters: 100,
        rng_seed: RngSeed::Fixed(20_270_111),
        failure_persistence: None,
        ..Config::default()
    };
    let result = TestRunner::new(config).run(&strategy, |value| {
        runtime.block_on(async { check(&server, &server.register_account().await, value).await });
        Ok(())
    });
    result.unwrap();
}

/// Everything that the owner can read, without the fields that identify a shop or a batch.
async fn read_all_figures(shop: &TestShop) -> Vec<Value> {
    let mut documents = vec![shop.read_summary().await];
    for resource in [
        "tables",
        "sales",
        "invoices",
        "activities?limit=200",
        "inventory",
        "staff-summary",
        "reports?from=2027-01-01&to=2027-01-11",
    ] {
        documents.push(shop.read(resource).await);
    }
    for session_index in 0..history::SESSION_COUNT {
        documents.push(
            shop.try_read(&format!("sessions/S{session_index}"))
                .await
                .body,
        );
    }
    for document in &mut documents {
        let fields = document.as_object_mut().unwrap();
        fields.retain(|name, _| {
            !["id", "version", "topicVersions", "computedAt"].contains(&name.as_str())
        });
        if let Some(Value::Array(items)) = fields.get_mut("items") {
            items.sort_by_key(Value::to_string);
        }
    }
    documents
}

#[test]
fn any_split_into_batches_with_any_retries_gives_the_figures_of_a_clean_run() {
    let batch_sizes_and_attempts = prop::collection::vec((1..8_usize, 1..4_usize), 1..20);
    check_property(
        (generate_history(), batch_sizes_and_attempts),
        async |server, owner, (history, plan)| {
            let (clean_shop, split_shop) = (
                server.create_linked_shop(owner).await,
                server.create_linked_shop(owner).await,
            );
            clean_shop.try_sync(&history).await;

            let mut remaining = history.as_slice();
            for (sequence, (size, attempt_count)) in (1..).zip(plan.into_iter().cycle()) {
                let changes = remaining.split_off(..size.min(remaining.len())).unwrap();
                let attempts = (0..attempt_count).map(|_| split_shop.send_batch(sequence, changes));
                assert!(
                    futures_util::future::join_all(attempts)
                        .await
                        .iter()
                        .all(|response| response.status == 200)
                );
                if remaining.is_empty() {
                    break;
                }
            }
            assert_eq!(
                read_all_figures(&split_shop).await,
                read_all_figures(&clean_shop).await
            );
        },
    );
}

#[test]
fn summary_equals_the_totals_of_its_tables() {
    check_property(generate_history(), async |server, owner, history| {
        let shop = server.create_linked_shop(owner).await;
        for changes in history.chunks(3) {
            shop.try_sync(changes).await;
        }

        let list = shop.read("tables").await;
        let tables = list["items"].as_array().unwrap();
        let count_tables = |state: &str| {
            tables
                .iter()
                .filter(|table| table["state"] == state)
                .count()
        };
        let subtotals_by_session: BTreeMap<_, _> = tables
            .iter()
            .map(|table| {
                (
                    table["sessionId"].as_str(),
                    table["subtotal"].as_i64().unwrap(),
                )
            })
            .collect();
        let expected = json!({
            "tableCount": tables.len(),
            "occupiedTableCount": tables.len() - count_tables("free"),
            "awaitingPaymentTableCount": count_tables("awaiting_payment"),
            "unpaidAmount": subtotals_by_session.values().sum::<i64>(),
        });
        assert_fields(&shop.read_summary().await, expected);
    });
}

#[test]
fn any_report_equals_the_figures_computed_from_its_invoices() {
    check_property(
        (generate_history(), 8..=11_u32, 0..3_u32),
        async |server, owner, (history, first_day, extra_days)| {
            let shop = server.create_linked_shop(owner).await;
            let (from, to) = (
                format!("2027-01-{first_day:02}"),
                format!("2027-01-{:02}", first_day + extra_days),
            );
            let resource = format!("reports?from={from}&to={to}");
            // Reading between batches builds item reports, which later batches make stale.
            for changes in history.chunks(10) {
                shop.try_sync(changes).await;
                shop.read(&resource).await;
            }

            let sent_invoices = history
                .iter()
                .filter(|change| change["type"] == "invoice")
                .map(|change| &change["data"]);
            let last_revisions: BTreeMap<_, _> = sent_invoices
                .map(|invoice| (invoice["id"].as_str(), invoice))
                .collect();
            let invoices: Vec<_> = last_revisions
                .into_values()
                .filter(|invoice| {
                    invoice["status"] != "deleted"
                        && (from.clone()..=to.clone()).contains(&get_day(invoice))
                })
                .collect();
            assert_fields(&shop.read(&resource).await, compute_report(&invoices));
        },
    );
}

fn compute_report(invoices: &[&Value]) -> Value {
    let list_entries = |field: &'static str| {
        invoices
            .iter()
            .flat_map(move |invoice| invoice[field].as_array().unwrap())
    };
    let mut by_method =
        BTreeMap::from(["cash", "card", "transfer", "e_wallet", "other"].map(|method| (method, 0)));
    for payment in list_entries("payments") {
        *by_method
            .get_mut(payment["method"].as_str().unwrap())
            .unwrap() += payment["amount"].as_i64().unwrap();
    }
    let mut items: BTreeMap<&str, (f64, i64)> = BTreeMap::new();
    for line in list_entries("lines").filter(|line| line["isAdjustment"] == false) {
        let (quantity, amount) = items.entry(line["itemName"].as_str().unwrap()).or_default();
        let line_quantity = line["qty"].as_f64().unwrap();
        *quantity += line_quantity;
        *amount += (line_quantity * line["unitPrice"].as_f64().unwrap()).round() as i64;
    }
    let mut top_items: Vec<_> = items
        .into_iter()
        .filter(|(_, totals)| *totals != (0.0, 0))
        .collect();
    top_items.sort_by_key(|(_, (_, amount))| -amount);
    let top_items = top_items
        .iter()
        .take(10)
        .map(|(name, (qty, amount))| json!({"name": name, "qty": qty, "amount": amount}));
    json!({
        "revenue": invoices.iter().map(|invoice| invoice["total"].as_i64().unwrap()).sum::<i64>(),
        "invoiceCount": invoices.len(),
        "byMethod": by_method,
        "topItems": top_items.collect::<Vec<_>>(),
    })
}

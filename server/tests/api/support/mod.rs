pub mod changes;
pub mod client;
pub mod database;
pub mod mail;
pub mod photos;
pub mod process;
pub mod proxy;
pub mod relay;
pub mod server;
pub mod shop;
pub mod socket;
pub mod team;

use std::time::Duration;

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

/// Polls `condition`, and panics with `description` if it does not hold within the timeout.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}

/// The value of `field` in each element of the array `items`, as a JSON array.
pub fn collect_field(items: &serde_json::Value, field: &str) -> serde_json::Value {
    let items = items
        .as_array()
        .unwrap_or_else(|| panic!("expected an array, got {items}"));
    items.iter().map(|item| item[field].clone()).collect()
}

/// Asserts that `actual` has each field of the object `expected`. Other fields are ignored.
#[track_caller]
pub fn assert_fields(actual: &serde_json::Value, expected: serde_json::Value) {
    for (field, expected_value) in expected.as_object().expect("expected is an object") {
        assert_eq!(
            actual.get(field),
            Some(expected_value),
            "field {field} of {actual}"
        );
    }
}

/// The OpenAPI document of the current code.
pub fn generate_document() -> serde_json::Value {
    serde_json::to_value(quanlive_server::http::openapi::build_document()).unwrap()
}

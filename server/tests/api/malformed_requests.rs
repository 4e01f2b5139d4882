//! Invalid input for every operation of the OpenAPI document gets a cause and never a 5xx.

use reqwest::Method;
use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use crate::support::client::{Client, Response, send_request};
use crate::support::generate_document;
use crate::support::shop::{TestShop, start_shop};

struct Operation {
    method: Method,
    path: String,
    definition: Value,
}

/// Leaves out sign-out, which would end the test's session, and pages, which answer in HTML.
fn list_operations(document: &Value) -> Vec<Operation> {
    let paths = document["paths"].as_object().unwrap().iter();
    paths
        .filter(|(path, _)| path.starts_with("/v1/") && *path != "/v1/auth/sign-out")
        .flat_map(|(path, item)| {
            item.as_object()
                .unwrap()
                .iter()
                .map(|(method, definition)| Operation {
                    method: method.to_uppercase().parse().unwrap(),
                    path: path.clone(),
                    definition: definition.clone(),
                })
        })
        .collect()
}

impl Operation {
    fn select_client<'a>(&self, shop: &'a TestShop) -> &'a Client {
        if self.path.starts_with("/v1/agent/") {
            &shop.agent
        } else {
            &shop.owner
        }
    }

    fn list_parameters(&self) -> &[Value] {
        self.definition["parameters"]
            .as_array()
            .map_or(&[], Vec::as_slice)
    }

    /// A valid path and query, except that the parameter `invalid_name` is `invalid_value`.
    fn build_target(&self, shop: &TestShop, invalid_name: &str, invalid_value: &str) -> String {
        let (mut path, mut query) = (self.path.clone(), Vec::new());
        for parameter in self.list_parameters() {
            let name = parameter["name"].as_str().unwrap();
            let value = match name {
                _ if name == invalid_name => byte_serialize(invalid_value.as_bytes()).collect(),
                "shopId" => shop.id.to_string(),
                "from" | "to" => "2027-01-11".into(),
                "type" => "item_cancel".into(),
                _ if parameter["in"] == "path" => uuid::Uuid::nil().to_string(),
                _ => continue,
            };
            match parameter["in"].as_str() {
                Some("path") => path = path.replace(&format!("{{{name}}}"), &value),
                _ => query.push(format!("{name}={value}")),
            }
        }
        format!("{path}?{}", query.join("&"))
    }

    async fn send_body(&self, shop: &TestShop, body: String) -> Response {
        let request = self
            .select_client(shop)
            .build_request(self.method.clone(), &self.build_target(shop, "", ""));
        send_request(
            request
                .header("content-type", "application/json")
                .body(body),
        )
        .await
    }
}

fn list_body_operations(document: &Value) -> impl Iterator<Item = Operation> {
    list_operations(document)
        .into_iter()
        .filter(|operation| operation.definition.get("requestBody").is_some())
}

#[track_caller]
fn assert_client_error(response: &Response, description: &str) {
    let has_cause = response.body["code"].is_string() && response.body["message"].is_string();
    assert!(
        (400..500).contains(&response.status) && has_cause,
        "{description}: {} {}",
        response.status,
        response.get_text()
    );
}

#[tokio::test]
async fn invalid_parameters_never_cause_a_server_error() {
    let (_server, shop) = start_shop().await;
    let long_text = "x".repeat(3000);
    // The last two are cursors: ["0000-01-01T00:00:00Z","a"] and [1,"\u0000"].
    let values = [
        "\0",
        "-1",
        "0",
        "99999999999999999999",
        "2027-02-30",
        "+262142-12-31",
        "' OR 1=1 --",
        "../..",
        "🍜",
        &long_text,
        "WyIwMDAwLTAxLTAxVDAwOjAwOjAwWiIsImEiXQ",
        "WzEsIlx1MDAwMCJd",
    ];
    for operation in list_operations(&generate_document()) {
        for name in operation
            .list_parameters()
            .iter()
            .map(|parameter| parameter["name"].as_str().unwrap())
        {
            for value in values {
                let target = operation.build_target(&shop, name, value);
                let response = send_request(
                    operation
                        .select_client(&shop)
                        .build_request(operation.method.clone(), &target),
                )
                .await;
                let is_free_text = ["search", "staffName"].contains(&name);
                if !(is_free_text && response.status == 200) {
                    assert_client_error(&response, &format!("{} {target}", operation.method));
                }
            }
        }
    }
}

#[tokio::test]
async fn malformed_and_oversized_bodies_are_refused() {
    let (_server, shop) = start_shop().await;
    for operation in list_body_operations(&generate_document()) {
        for body in [
            "".into(),
            "{".into(),
            "null".into(),
            "{} x".into(),
            "[".repeat(1000),
            "x".repeat(100_000),
        ] {
            let description = format!("{} {:.20}", operation.path, body);
            assert_client_error(&operation.send_body(&shop, body).await, &description);
        }
    }
}

#[tokio::test]
async fn invalid_field_values_never_cause_a_server_error() {
    let (_server, shop) = start_shop().await;
    let document = generate_document();
    let values = [
        json!(null),
        json!("\0"),
        json!(-1),
        json!(1e300),
        json!("x".repeat(5000)),
        json!([null]),
        json!({}),
    ];
    for operation in list_body_operations(&document) {
        let reference =
            &operation.definition["requestBody"]["content"]["application/json"]["schema"]["$ref"];
        let Some(schema) = reference
            .as_str()
            .and_then(|reference| document.pointer(&reference[1..]))
        else {
            continue;
        };
        let field_names: Vec<_> = schema["properties"].as_object().unwrap().keys().collect();
        for (invalid_name, value) in field_names
            .iter()
            .flat_map(|name| values.iter().map(move |value| (name, value)))
        {
            let mut body = Value::from_iter(
                field_names
                    .iter()
                    .map(|name| (name.as_str(), build_valid_value(name, &shop))),
            );
            body[invalid_name] = value.clone();
            let response = operation.send_body(&shop, body.to_string()).await;
            if response.status >= 300 {
                assert_client_error(
                    &response,
                    &format!("{} {invalid_name}={value:.20}", operation.path),
                );
            }
        }
    }
}

fn build_valid_value(field_name: &str, shop: &TestShop) -> Value {
    match field_name {
        "email" => json!("someone@example.com"),
        "language" => json!("vi"),
        "platform" => json!("ios"),
        "enabled" => json!(true),
        "shopIds" => json!([shop.id]),
        "changes" => json!([]),
        "sentAt" => json!("2027-01-11T12:00:00+07:00"),
        "sequence" | "pendingChangeCount" => json!(1),
        _ => json!("ABCD2345"),
    }
}

#[tokio::test]
async fn unknown_route_and_method_have_the_error_shape() {
    let (_server, shop) = start_shop().await;
    shop.owner
        .get("/v1/unknown")
        .await
        .assert_error(404, "not_found");
    shop.owner
        .get("/v1/agent/sync")
        .await
        .assert_error(405, "method_not_allowed");
}

use serde_json::Value;

use crate::support::generate_document;

#[test]
fn committed_document_matches_the_code() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    assert!(
        committed == generate_document(),
        "openapi.json is stale: run `cargo run -- export-openapi > openapi.json`"
    );
}

#[test]
fn every_schema_reference_resolves() {
    let document = generate_document();
    let text = document.to_string();
    let names = text
        .split("#/components/schemas/")
        .skip(1)
        .filter_map(|rest| rest.split('"').next());
    let missing_names: Vec<_> = names
        .filter(|name| document["components"]["schemas"].get(name).is_none())
        .collect();
    assert_eq!(missing_names, Vec::<&str>::new());
}

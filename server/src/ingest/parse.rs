//! Parses each change of a batch on its own, so that an invalid one does not block the others.

use serde::Deserialize;
use serde::de::value::MapDeserializer;
use serde_json::Value;
use serde_json::value::RawValue;

use super::changes::Change;
use crate::entities::rejected_change::RejectionCode;
use crate::fields::RecordId;
use crate::secrets::compute_hash;

const MAX_MESSAGE_LENGTH: usize = 300;

#[derive(Clone)]
pub struct Rejection {
    pub code: RejectionCode,
    pub message: String,
}

impl Rejection {
    /// `message` may quote the input, so it is bounded and made storable.
    pub fn new(code: RejectionCode, message: &str) -> Self {
        let message = message
            .chars()
            .filter(|character| *character != '\0')
            .take(MAX_MESSAGE_LENGTH)
            .collect();
        Self { code, message }
    }

    pub fn invalid_field(field: &str, cause: impl std::fmt::Display) -> Self {
        Self::new(RejectionCode::InvalidChange, &format!("{field}: {cause}"))
    }
}

pub struct ParsedChange {
    /// Identifies the record across changes, so that a later accepted change clears a rejection.
    pub record_key: String,
    pub payload: Box<RawValue>,
    pub result: Result<Change, Rejection>,
}

pub struct ParsedChanges {
    pub changes: Vec<ParsedChange>,
    /// Independent of key order and white space, because a retry may be serialized again.
    pub hash: String,
    pub byte_count: usize,
}

pub fn parse_changes(payloads: Vec<Box<RawValue>>) -> ParsedChanges {
    let mut canonical_text = String::new();
    let mut changes = Vec::with_capacity(payloads.len());
    for payload in payloads {
        let value = serde_json::from_str::<Value>(payload.get());
        canonical_text += &value
            .as_ref()
            .map_or_else(|_| payload.to_string(), Value::to_string);
        canonical_text.push('\n');

        let record_key = build_record_key(&payload);
        changes.push(ParsedChange {
            record_key: record_key
                .unwrap_or_else(|| format!("unidentified:{}", compute_hash(payload.get()))),
            result: value
                .map_err(|error| Rejection::invalid_field("change", error))
                .and_then(parse_change),
            payload,
        });
    }
    ParsedChanges {
        changes,
        byte_count: canonical_text.len(),
        hash: compute_hash(canonical_text),
    }
}

fn parse_change(value: Value) -> Result<Change, Rejection> {
    let Value::Object(mut object) = value else {
        return Err(Rejection::invalid_field(
            "change",
            "expected an object with type and data",
        ));
    };
    // With `type` first, serde reads `data` directly and can report the path of an invalid field.
    let entries = ["type", "data"].map(|key| (key, object.remove(key).unwrap_or_default()));
    serde_path_to_error::deserialize(MapDeserializer::new(entries.into_iter()))
        .map_err(|error| Rejection::invalid_field(&error.path().to_string(), error.inner()))
}

/// The fields that identify a record, which can be read even when others cannot.
#[derive(Deserialize)]
struct RecordIdentity {
    #[serde(rename = "type")]
    change_type: RecordId,
    data: RecordIdentityData,
}

#[derive(Deserialize)]
struct RecordIdentityData {
    #[serde(default)]
    id: Value,
}

fn build_record_key(payload: &RawValue) -> Option<String> {
    let RecordIdentity { change_type, data } = serde_json::from_str(payload.get()).ok()?;
    match (change_type.0.trim_end_matches("_removal"), data.id) {
        ("shop", _) => Some(change_type.0),
        (_, Value::Null) => None,
        (kind, id) => {
            // An invalid id may be long or hold NUL, so its hash stands for it.
            let id =
                RecordId::deserialize(&id).map_or_else(|_| compute_hash(id.to_string()), |id| id.0);
            Some(format!("{kind}:{id}"))
        }
    }
}

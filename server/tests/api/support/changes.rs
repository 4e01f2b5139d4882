//! Valid changes, dated at the test clock's start. `overrides` replaces fields of the record.

use serde_json::{Value, json};

use super::server::START_TIME;

pub fn merge_fields(mut object: Value, overrides: Value) -> Value {
    object
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    object
}

fn build_change(change_type: &str, defaults: Value, overrides: Value) -> Value {
    json!({"type": change_type, "data": merge_fields(defaults, overrides)})
}

pub fn build_shop_settings(overrides: Value) -> Value {
    build_change(
        "shop",
        json!({"name": "Mộc Coffee", "timezone": "Asia/Ho_Chi_Minh"}),
        overrides,
    )
}

pub fn build_removal(record_type: &str, id: &str) -> Value {
    json!({"type": format!("{record_type}_removal"), "data": {"id": id}})
}

pub fn build_table(id: &str, state: &str, session: Value) -> Value {
    json!({"type": "table", "data": {"id": id, "area": "Tầng 1", "name": id, "state": state, "session": session}})
}

pub fn build_free_table(id: &str) -> Value {
    build_table(id, "free", Value::Null)
}

/// A session with 2 × 30,000 ordered and no hourly rate.
pub fn build_session(id: &str, overrides: Value) -> Value {
    let lines = [
        json!({"id": "L1", "itemName": "Cà phê", "qty": 2, "unitPrice": 30_000, "status": "active"}),
    ];
    let defaults = json!({"id": id, "staffName": "Thư", "guestCount": 2, "openedAt": START_TIME, "hourlyRate": 0, "lines": lines});
    merge_fields(defaults, overrides)
}

pub fn build_occupied_table(id: &str, session_id: &str, session_overrides: Value) -> Value {
    build_table(id, "occupied", build_session(session_id, session_overrides))
}

/// A first revision with one line, paid in cash.
pub fn build_invoice(id: &str, total: i64, overrides: Value) -> Value {
    let defaults = json!({
        "id": id, "revision": 1, "number": format!("HD-{id}"), "total": total, "createdAt": START_TIME,
        "status": "paid", "staffName": "Thư",
        "lines": [{"itemName": "Cà phê", "qty": 1, "unitPrice": total}],
        "payments": [{"method": "cash", "amount": total}],
    });
    build_change("invoice", defaults, overrides)
}

pub fn build_item_cancel(id: &str, amount: i64, overrides: Value) -> Value {
    let defaults = json!({
        "id": id, "type": "item_cancel", "staffName": "Thư", "targetRef": "session:S1",
        "occurredAt": START_TIME, "amount": amount, "note": "Bánh flan",
    });
    build_change("activity", defaults, overrides)
}

/// An item with a minimum level of 10.
pub fn build_inventory_item(id: &str, on_hand: f64, overrides: Value) -> Value {
    let defaults = json!({"id": id, "name": "Sữa tươi", "unit": "l", "onHand": on_hand, "minLevel": 10, "updatedAt": START_TIME});
    build_change("inventory_item", defaults, overrides)
}

pub fn build_member(id: &str, overrides: Value) -> Value {
    build_change(
        "member",
        json!({"id": id, "name": "Ngọc Hà", "visits": 3, "spent": 300_000, "points": 30}),
        overrides,
    )
}

pub fn build_member_transaction(id: &str, member_id: &str, overrides: Value) -> Value {
    let defaults = json!({"id": id, "memberId": member_id, "amount": 100_000, "pointsDelta": 10, "at": START_TIME});
    build_change("member_transaction", defaults, overrides)
}

/// An invoice created at noon of `day`.
pub fn build_invoice_on(
    id: &str,
    total: i64,
    day: impl std::fmt::Display,
    overrides: Value,
) -> Value {
    build_invoice(
        id,
        total,
        merge_fields(
            json!({"createdAt": format!("{day}T12:00:00+07:00")}),
            overrides,
        ),
    )
}

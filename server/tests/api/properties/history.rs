//! Generates what a shop might send. Ids come from small sets, so that changes collide.

use chrono::{DateTime, TimeDelta};
use proptest::prelude::*;
use proptest::sample::select;
use serde_json::{Value, json};

use crate::support::changes::*;
use crate::support::server::START_TIME;

pub const SESSION_COUNT: u8 = 4;

/// Invoice revisions grow with their position in the history.
pub fn generate_history() -> impl Strategy<Value = Vec<Value>> {
    let change = prop_oneof![
        6 => generate_invoice(),
        3 => generate_table(),
        1 => (0..4_u8).prop_map(|index| build_removal("table", &format!("T{index}"))),
        1 => (0..5_u8, 1..3_i64).prop_map(|(index, amount)| build_item_cancel(&format!("A{index}"), amount, json!({}))),
        1 => (0..3_u8, 8..12_i32).prop_map(|(index, on_hand)| build_inventory_item(&format!("N{index}"), on_hand.into(), json!({}))),
        1 => (0..3_u8).prop_map(|index| json!({"type": "inventory_item", "data": {"id": format!("N{index}")}})),
    ];
    prop::collection::vec(change, 1..60).prop_map(|mut changes| {
        for (revision, change) in (1..)
            .zip(&mut changes)
            .filter(|(_, change)| change["type"] == "invoice")
        {
            change["data"]["revision"] = json!(revision);
        }
        changes
    })
}

/// The shift day of a generated invoice, whose time has the shop's offset.
pub fn get_day(invoice: &Value) -> String {
    let created_at = DateTime::parse_from_rfc3339(invoice["createdAt"].as_str().unwrap()).unwrap();
    (created_at - TimeDelta::hours(4)).date_naive().to_string()
}

fn generate_invoice() -> impl Strategy<Value = Value> {
    let line = (0..14_u8, -2..8_i32, 0..50_000_i64, prop::bool::weighted(0.1)).prop_map(|(item, halves, price, is_adjustment)| {
        json!({"itemName": format!("Món {item}"), "qty": f64::from(halves) / 2.0, "unitPrice": price, "isAdjustment": is_adjustment})
    });
    let payment = (
        select(&["cash", "card", "transfer", "e_wallet", "other"][..]),
        -50_000..200_000_i64,
    )
        .prop_map(|(method, amount)| json!({"method": method, "amount": amount}));
    let status = select(&["paid", "paid", "edited", "deleted"][..]);
    let fields = (
        0..16_i64,
        -50_000..200_000_i64,
        status,
        prop::collection::vec(line, 0..4),
        prop::collection::vec(payment, 0..3),
    );
    fields.prop_map(|(index, total, status, lines, payments)| {
        let created_at = DateTime::parse_from_rfc3339(START_TIME).unwrap() - TimeDelta::hours(index * 4);
        let overrides = json!({"createdAt": created_at, "status": status, "lines": lines, "payments": payments});
        build_invoice(&format!("I{index}"), total, overrides)
    })
}

fn generate_table() -> impl Strategy<Value = Value> {
    let session = (0..SESSION_COUNT, 0..3_i64).prop_map(|(index, rate_step)| {
        build_session(
            &format!("S{index}"),
            json!({"hourlyRate": rate_step * 50_000, "openedAt": "2027-01-11T11:20:00+07:00"}),
        )
    });
    (
        0..4_u8,
        select(&["free", "occupied", "awaiting_payment"][..]),
        prop::option::weighted(0.7, session),
    )
        .prop_map(|(index, state, session)| {
            build_table(&format!("T{index}"), state, session.unwrap_or_default())
        })
}

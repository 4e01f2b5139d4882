//! Reads, in one statement, the shop and every stored record that a batch can affect.

use std::collections::BTreeSet;

use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{ConnectionTrait, DatabaseConnection, DbErr, FromJsonQueryResult};
use serde::{Deserialize, Serialize};

use super::changes::Change;
use super::parse::ParsedChange;
use crate::database::{Parameters, build_statement};
use crate::entities::{
    activity, daily_report, dining_table, inventory_item, invoice, shop, table_session,
};
use crate::shops::shop_clock::list_possible_shift_days;

/// A list is `None` when it is empty or the batch does not need it.
#[derive(Serialize, Deserialize, FromJsonQueryResult)]
pub struct StoredRecords {
    pub shop: shop::Model,
    /// The tables that the batch names, and every table with a session.
    pub tables: Option<Vec<dining_table::Model>>,
    /// The sessions that the batch names, and those that its tables refer to.
    pub sessions: Option<Vec<table_session::Model>>,
    pub invoices: Option<Vec<invoice::Model>>,
    pub activities: Option<Vec<activity::Model>>,
    pub inventory_items: Option<Vec<inventory_item::Model>>,
    pub daily_reports: Option<Vec<daily_report::Model>>,
    pub rejected_record_keys: Option<BTreeSet<String>>,
}

#[derive(Default)]
struct RecordIds {
    tables: Vec<String>,
    sessions: Vec<String>,
    invoices: Vec<String>,
    activities: Vec<String>,
    inventory_items: Vec<String>,
    /// The shop's timezone is not known yet, so these are all the days that the batch could affect.
    days: BTreeSet<NaiveDate>,
}

/// Returns `None` if no shop has `agent_key_hash`.
pub async fn load_records(
    database: &DatabaseConnection,
    agent_key_hash: &str,
    changes: &[ParsedChange],
    shop_time: DateTime<Utc>,
) -> Result<Option<StoredRecords>, DbErr> {
    let ids = collect_record_ids(changes, shop_time);
    let mut parameters = Parameters::default();
    let mut columns = vec!["shop".to_owned()];
    let mut add_rows_column = |alias: &str, table: &str, condition: String| {
        columns.push(format!(
            "(SELECT array_agg({table}) FROM {table} WHERE shop_id = shop.id AND ({condition})) AS {alias}"
        ));
    };

    if !ids.tables.is_empty() {
        let (table_ids, session_ids) = (parameters.bind(ids.tables), parameters.bind(ids.sessions));
        add_rows_column(
            "tables",
            "dining_table",
            format!("id = ANY ({table_ids}) OR session_id IS NOT NULL"),
        );
        let current_session_ids = format!(
            "ARRAY(SELECT session_id FROM dining_table WHERE shop_id = shop.id AND id = ANY ({table_ids}))"
        );
        add_rows_column(
            "sessions",
            "table_session",
            format!("id = ANY ({session_ids}::text[] || {current_session_ids})"),
        );
    }
    for (alias, table, ids) in [
        ("invoices", "invoice", ids.invoices),
        ("activities", "activity", ids.activities),
        ("inventory_items", "inventory_item", ids.inventory_items),
    ] {
        if !ids.is_empty() {
            add_rows_column(alias, table, format!("id = ANY ({})", parameters.bind(ids)));
        }
    }
    if !ids.days.is_empty() {
        let days = parameters.bind(Vec::from_iter(ids.days));
        add_rows_column(
            "daily_reports",
            "daily_report",
            format!("day = ANY ({days})"),
        );
    }
    let record_keys = parameters.bind(
        changes
            .iter()
            .map(|change| change.record_key.clone())
            .collect::<Vec<_>>(),
    );
    columns.push(format!(
        "(SELECT array_agg(id) FROM rejected_change WHERE shop_id = shop.id AND id = ANY ({record_keys})) AS rejected_record_keys"
    ));

    let sql = format!(
        "SELECT to_json(stored) FROM (SELECT {} FROM shop WHERE agent_key_hash = {}) stored",
        columns.join(", "),
        parameters.bind(agent_key_hash)
    );
    let row = database
        .query_one_raw(build_statement(sql, parameters.0))
        .await?;
    row.map(|row| row.try_get_by_index(0)).transpose()
}

fn collect_record_ids(changes: &[ParsedChange], shop_time: DateTime<Utc>) -> RecordIds {
    let mut ids = RecordIds::default();
    for change in changes
        .iter()
        .filter_map(|change| change.result.as_ref().ok())
    {
        match change {
            Change::Table(table) => {
                ids.tables.push(table.id.0.clone());
                ids.sessions
                    .extend(table.session.as_ref().map(|session| session.id.0.clone()));
            }
            Change::TableRemoval(removal) => ids.tables.push(removal.id.0.clone()),
            Change::Invoice(invoice) => {
                ids.invoices.push(invoice.id.0.clone());
                ids.days
                    .extend(list_possible_shift_days(invoice.created_at.0));
                ids.days.extend(list_possible_shift_days(
                    invoice.updated_at.map_or(shop_time, |time| time.0),
                ));
            }
            Change::Activity(activity) => {
                ids.activities.push(activity.id.0.clone());
                ids.days
                    .extend(list_possible_shift_days(activity.occurred_at.0));
            }
            Change::InventoryItem(item) => ids.inventory_items.push(item.id.0.clone()),
            // These overwrite or delete a row whatever it held.
            Change::Shop(_)
            | Change::Member(_)
            | Change::MemberTransaction(_)
            | Change::InventoryItemRemoval(_)
            | Change::MemberRemoval(_)
            | Change::MemberTransactionRemoval(_) => {}
        }
    }
    ids
}

//! Reads, in one statement, the shop of each batch and every stored record that it can affect.

use std::collections::BTreeSet;

use chrono::{NaiveDate, TimeDelta};
use sea_orm::{ConnectionTrait, DbErr, FromJsonQueryResult};
use serde::{Deserialize, Serialize};

use super::changes::Change;
use super::group::Submission;
use crate::database::{Database, build_lookup_sql, build_statement, encode_json};
use crate::entities::{
    activity, daily_report, dining_table, inventory_item, invoice, shop, table_session,
};
use crate::shops::shop_clock::list_possible_shift_days;

const REJECTED_KEYS_COLUMN: &str = "
    (SELECT array_agg(id) FROM rejected_change WHERE shop_id = shop.id AND id = ANY (request.record_keys)
    ) AS rejected_record_keys";

const AFFECTED_SESSIONS_SOURCE: &str = "
    LATERAL (
        SELECT request.session_ids || array_agg(session_id) AS session_ids FROM dining_table
        WHERE shop_id = shop.id AND id = ANY (request.table_ids) AND session_id IS NOT NULL
    ) affected";

const TABLES_COLUMN: &str = "
    (SELECT array_agg(dining_table) FROM dining_table
     WHERE request.table_ids <> '{}' AND shop_id = shop.id
       AND (id = ANY (request.table_ids) OR session_id = ANY (affected.session_ids))
    ) AS tables";

/// A list is `None` when it is empty.
#[derive(Serialize, Deserialize, FromJsonQueryResult)]
pub struct StoredRecords {
    pub shop: shop::Model,
    /// The sessions that the batch names, and those that its tables refer to.
    pub sessions: Option<Vec<table_session::Model>>,
    /// The tables that the batch names, and those that refer to one of `sessions`.
    pub tables: Option<Vec<dining_table::Model>>,
    pub invoices: Option<Vec<invoice::Model>>,
    pub activities: Option<Vec<activity::Model>>,
    pub inventory_items: Option<Vec<inventory_item::Model>>,
    pub daily_reports: Option<Vec<daily_report::Model>>,
    pub rejected_record_keys: Option<BTreeSet<String>>,
}

#[derive(Default, Serialize)]
struct RecordRequest<'a> {
    agent_key_hash: &'a str,
    table_ids: Vec<&'a str>,
    session_ids: Vec<&'a str>,
    invoice_ids: Vec<&'a str>,
    activity_ids: Vec<&'a str>,
    inventory_item_ids: Vec<&'a str>,
    /// The shop's timezone is not known yet, so these are all the days that the batch could affect.
    days: BTreeSet<NaiveDate>,
    record_keys: Vec<&'a str>,
}

/// Returns one entry for each submission, in the same order: `None` if no shop has its key.
pub async fn load_records(
    database: &Database,
    submissions: &[&Submission],
) -> Result<Vec<Option<StoredRecords>>, DbErr> {
    let requests: Vec<_> = submissions
        .iter()
        .map(|submission| build_request(submission))
        .collect();
    let rows = database
        .query_all_raw(build_statement(
            build_sql(&requests),
            [encode_json(&requests)],
        ))
        .await?;
    rows.iter().map(|row| row.try_get_by_index(0)).collect()
}

/// Reads only the kinds of record that `requests` name, because PostgreSQL pays for setting up
/// each subquery even when it has no keys.
fn build_sql(requests: &[RecordRequest]) -> String {
    let is_requested = |count_keys: fn(&RecordRequest) -> usize| {
        requests.iter().any(|request| count_keys(request) > 0)
    };
    let select_records = |table, key_column, keys| {
        let records = build_lookup_sql(table, "shop.id", key_column, keys);
        format!("(SELECT array_agg({table}) FROM {records})")
    };

    let mut columns = vec!["shop".to_owned(), REJECTED_KEYS_COLUMN.to_owned()];
    let mut sources = vec!["shop"];
    if is_requested(|request| request.table_ids.len()) {
        sources.push(AFFECTED_SESSIONS_SOURCE);
        columns.push(TABLES_COLUMN.to_owned());
        columns
            .push(select_records("table_session", "id", "affected.session_ids") + " AS sessions");
    }
    if is_requested(|request| request.invoice_ids.len()) {
        columns.push(select_records("invoice", "id", "request.invoice_ids") + " AS invoices");
    }
    if is_requested(|request| request.activity_ids.len()) {
        columns.push(select_records("activity", "id", "request.activity_ids") + " AS activities");
    }
    if is_requested(|request| request.inventory_item_ids.len()) {
        let items = select_records("inventory_item", "id", "request.inventory_item_ids");
        columns.push(items + " AS inventory_items");
    }
    if is_requested(|request| request.days.len()) {
        columns.push(select_records("daily_report", "day", "request.days") + " AS daily_reports");
    }
    format!(
        "SELECT (
             SELECT to_json(stored) FROM (
                 SELECT {} FROM {} WHERE agent_key_hash = request.agent_key_hash
             ) stored
         )
         FROM jsonb_to_recordset($1::text::jsonb) AS request (
             agent_key_hash text, table_ids text[], session_ids text[], invoice_ids text[],
             activity_ids text[], inventory_item_ids text[], days date[], record_keys text[])",
        columns.join(", "),
        sources.join(", "),
    )
}

fn build_request(submission: &Submission) -> RecordRequest<'_> {
    let metadata = submission.metadata;
    let shop_time = metadata.received_at + TimeDelta::seconds(metadata.clock_offset_seconds);
    let mut request = RecordRequest {
        agent_key_hash: &submission.agent_key_hash,
        ..Default::default()
    };
    for change in &submission.parsed.changes {
        request.record_keys.push(&change.record_key);
        match &change.result {
            Ok(Change::Shop(_)) => request.days.extend(list_possible_shift_days(shop_time)),
            Ok(Change::Table(table)) => {
                request.table_ids.push(&table.id.0);
                request
                    .session_ids
                    .extend(table.session.as_ref().map(|session| session.id.0.as_str()));
            }
            Ok(Change::TableRemoval(removal)) => request.table_ids.push(&removal.id.0),
            Ok(Change::Invoice(invoice)) => {
                request.invoice_ids.push(&invoice.id.0);
                request
                    .days
                    .extend(list_possible_shift_days(invoice.created_at.0));
                request.days.extend(list_possible_shift_days(
                    invoice.updated_at.map_or(shop_time, |time| time.0),
                ));
            }
            Ok(Change::Activity(activity)) => {
                request.activity_ids.push(&activity.id.0);
                request
                    .days
                    .extend(list_possible_shift_days(activity.occurred_at.0));
            }
            Ok(Change::InventoryItem(item)) => request.inventory_item_ids.push(&item.id.0),
            // These overwrite or delete a row whatever it held.
            Ok(
                Change::Member(_)
                | Change::MemberTransaction(_)
                | Change::InventoryItemRemoval(_)
                | Change::MemberRemoval(_)
                | Change::MemberTransactionRemoval(_),
            )
            | Err(_) => {}
        }
    }
    request
}

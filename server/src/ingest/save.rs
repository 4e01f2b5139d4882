//! Writes a group of batches in one statement, which is also one transaction.

use sea_orm::{
    ConnectionTrait, DbErr, EntityName, EntityTrait, IdenStatic, Iterable, ModelTrait,
    PrimaryKeyToColumn,
};
use serde::Serialize;
use uuid::Uuid;

use super::batch::Batch;
use super::record_set::RecordSet;
use crate::database::{Database, Parameters, build_statement};
use crate::notifications::queue::build_enqueue_sql;
use crate::state::AppState;

/// The shops whose update matched. Every other write is limited to them.
const SAVED_SHOP_IDS: &str = "SELECT id FROM saved_shop";

/// Returns the shops that were written. A shop whose version or key has changed since it was read
/// is left untouched. So is one whose row is locked, which must not hold up the others.
pub async fn save_batches(
    state: &AppState,
    database: &Database,
    batches: &[&Batch],
) -> Result<Vec<Uuid>, DbErr> {
    if batches.is_empty() {
        return Ok(Vec::new());
    }
    let mut statement = GroupStatement::new(batches);
    statement.add_record_sets(|batch| &batch.tables);
    statement.add_record_sets(|batch| &batch.sessions);
    statement.add_record_sets(|batch| &batch.invoices);
    statement.add_record_sets(|batch| &batch.activities);
    statement.add_record_sets(|batch| &batch.inventory_items);
    statement.add_record_sets(|batch| &batch.members);
    statement.add_record_sets(|batch| &batch.member_transactions);
    statement.add_record_sets(|batch| &batch.rejections);
    statement.add_upsert(
        batches
            .iter()
            .flat_map(|batch| batch.daily_reports.list_saved())
            .collect(),
    );
    statement.add_upsert(
        batches
            .iter()
            .flat_map(|batch| &batch.invoice_revisions)
            .collect(),
    );

    let alerts: Vec<_> = batches.iter().flat_map(|batch| &batch.alerts).collect();
    if state.push_sender.is_some() && !alerts.is_empty() {
        let sql = build_enqueue_sql(
            &mut statement.parameters,
            SAVED_SHOP_IDS,
            &alerts,
            state.clock.now(),
        );
        statement.add_write(sql);
    }

    let sql = format!("WITH {} {SAVED_SHOP_IDS}", statement.writes.join(", "));
    let rows = database
        .query_all_raw(build_statement(sql, statement.parameters.0))
        .await?;
    rows.iter().map(|row| row.try_get_by_index(0)).collect()
}

/// Rows travel as JSON, so the prepared statement is the same for any number of them.
struct GroupStatement<'a> {
    batches: &'a [&'a Batch],
    writes: Vec<String>,
    parameters: Parameters,
}

impl<'a> GroupStatement<'a> {
    fn new(batches: &'a [&'a Batch]) -> Self {
        let mut parameters = Parameters::default();
        let shops =
            parameters.bind_json(&batches.iter().map(|batch| &batch.shop).collect::<Vec<_>>());
        let shop_ids = parameters.bind(
            batches
                .iter()
                .map(|batch| batch.shop.id)
                .collect::<Vec<_>>(),
        );
        let versions = parameters.bind(
            batches
                .iter()
                .map(|batch| batch.previous_version)
                .collect::<Vec<_>>(),
        );
        let update = format!(
            "saved_shop AS (
                 UPDATE shop SET name = sent.name, timezone = sent.timezone,
                     shift_day_start_time = sent.shift_day_start_time,
                     minimum_shift_day = sent.minimum_shift_day, next_sequence = sent.next_sequence,
                     last_batch = sent.last_batch, last_sync_at = sent.last_sync_at,
                     clock_offset_seconds = sent.clock_offset_seconds,
                     pending_change_count = sent.pending_change_count, version = sent.version,
                     topic_versions = sent.topic_versions, floor_totals = sent.floor_totals
                 FROM jsonb_populate_recordset(NULL::shop, {shops}) sent
                 WHERE shop.id = ANY (ARRAY(
                         SELECT id FROM shop WHERE id = ANY ({shop_ids}) FOR NO KEY UPDATE SKIP LOCKED))
                   AND shop.id = sent.id
                   AND shop.agent_key_hash = sent.agent_key_hash
                   AND shop.version = ({versions}::bigint[])[array_position({shop_ids}, shop.id)]
                 RETURNING shop.id)"
        );
        Self {
            batches,
            writes: vec![update],
            parameters,
        }
    }

    fn add_write(&mut self, sql: String) {
        self.writes
            .push(format!("write_{} AS ({sql})", self.writes.len()));
    }

    fn add_record_sets<M: ModelTrait + Serialize>(
        &mut self,
        get_records: fn(&Batch) -> &RecordSet<M>,
    ) {
        self.add_upsert(
            self.batches
                .iter()
                .flat_map(|batch| get_records(batch).list_saved())
                .collect(),
        );

        let (shop_ids, ids): (Vec<_>, Vec<_>) = self
            .batches
            .iter()
            .flat_map(|batch| {
                get_records(batch)
                    .list_removed_ids()
                    .into_iter()
                    .map(|id| (batch.shop.id, id))
            })
            .unzip();
        if ids.is_empty() {
            return;
        }
        let table = M::Entity::default().table_name();
        let (shop_ids, ids) = (self.parameters.bind(shop_ids), self.parameters.bind(ids));
        self.add_write(format!(
            "DELETE FROM {table} WHERE shop_id = ANY (ARRAY({SAVED_SHOP_IDS}))
             AND (shop_id, id) IN (SELECT * FROM unnest({shop_ids}::uuid[], {ids}::text[]))"
        ));
    }

    fn add_upsert<M: ModelTrait + Serialize>(&mut self, rows: Vec<&M>) {
        if rows.is_empty() {
            return;
        }
        let table = M::Entity::default().table_name();
        let key_columns: Vec<_> = <M::Entity as EntityTrait>::PrimaryKey::iter()
            .map(|key| key.into_column().as_str())
            .collect();
        let assignments: Vec<_> = <M::Entity as EntityTrait>::Column::iter()
            .map(|column| column.as_str())
            .filter(|column| !key_columns.contains(column))
            .map(|column| format!("{column} = excluded.{column}"))
            .collect();
        let rows = self.parameters.bind_json(&rows);
        self.add_write(format!(
            "INSERT INTO {table} SELECT * FROM jsonb_populate_recordset(NULL::{table}, {rows})
             WHERE shop_id = ANY (ARRAY({SAVED_SHOP_IDS})) ON CONFLICT ({}) DO UPDATE SET {}",
            key_columns.join(", "),
            assignments.join(", "),
        ));
    }
}

//! Writes a batch in one statement, which is also one transaction.

use sea_orm::{
    ConnectionTrait, DbErr, EntityName, EntityTrait, IdenStatic, Iterable, ModelTrait,
    PrimaryKeyToColumn,
};
use serde::Serialize;

use super::batch::Batch;
use super::record_set::RecordSet;
use crate::database::{Parameters, build_statement};
use crate::notifications::queue::build_enqueue_sql;
use crate::state::AppState;

/// Returns false, having written nothing, if the shop's version or key changed since it was read.
pub async fn save_batch(state: &AppState, batch: &Batch) -> Result<bool, DbErr> {
    let mut statement = BatchStatement::new(batch);
    statement.add_record_set(&batch.tables);
    statement.add_record_set(&batch.sessions);
    statement.add_record_set(&batch.invoices);
    statement.add_record_set(&batch.activities);
    statement.add_record_set(&batch.inventory_items);
    statement.add_record_set(&batch.members);
    statement.add_record_set(&batch.member_transactions);
    statement.add_record_set(&batch.rejections);
    statement.add_upsert(batch.daily_reports.list_saved());
    statement.add_upsert(batch.invoice_revisions.iter().collect());
    if state.config.push_relay_url.is_some() && !batch.alerts.is_empty() {
        let sql = build_enqueue_sql(
            &mut statement.parameters,
            "(SELECT id FROM updated_shop)",
            &batch.alerts,
            batch.received_at,
        );
        statement.add_write(sql);
    }

    let sql = format!(
        "WITH {} SELECT FROM updated_shop",
        statement.writes.join(", ")
    );
    let row = state
        .database
        .query_one_raw(build_statement(sql, statement.parameters.0))
        .await?;
    Ok(row.is_some())
}

/// Every write joins `updated_shop`, so it has no effect unless that update matched the shop row.
struct BatchStatement {
    writes: Vec<String>,
    parameters: Parameters,
}

impl BatchStatement {
    fn new(batch: &Batch) -> Self {
        let shop = &batch.shop;
        let mut parameters = Parameters::default();
        let assignments = [
            ("name", parameters.bind(&shop.name)),
            ("timezone", parameters.bind(shop.timezone)),
            (
                "shift_day_start_time",
                parameters.bind(shop.shift_day_start_time),
            ),
            ("next_sequence", parameters.bind(shop.next_sequence)),
            ("last_batch", parameters.bind_json(&shop.last_batch)),
            ("last_sync_at", parameters.bind(shop.last_sync_at)),
            (
                "clock_offset_seconds",
                parameters.bind(shop.clock_offset_seconds),
            ),
            (
                "pending_change_count",
                parameters.bind(shop.pending_change_count),
            ),
            ("version", parameters.bind(shop.version)),
            ("topic_versions", parameters.bind_json(&shop.topic_versions)),
        ];
        let update = format!(
            "updated_shop AS (UPDATE shop SET {} WHERE agent_key_hash = {} AND version = {} RETURNING id)",
            assignments
                .map(|(column, value)| format!("{column} = {value}"))
                .join(", "),
            parameters.bind(&shop.agent_key_hash),
            parameters.bind(batch.previous_version),
        );
        Self {
            writes: vec![update],
            parameters,
        }
    }

    fn add_write(&mut self, sql: String) {
        self.writes
            .push(format!("write_{} AS ({sql})", self.writes.len()));
    }

    fn add_record_set<M: ModelTrait + Serialize>(&mut self, records: &RecordSet<M>) {
        self.add_upsert(records.list_saved());
        let removed_ids = records.list_removed_ids();
        if !removed_ids.is_empty() {
            let table = M::Entity::default().table_name();
            let ids = self.parameters.bind(removed_ids);
            self.add_write(format!(
                "DELETE FROM {table} WHERE shop_id = (SELECT id FROM updated_shop) AND id = ANY ({ids})"
            ));
        }
    }

    /// The rows travel as one JSON value, so the prepared statement is the same for any number.
    fn add_upsert<M: ModelTrait + Serialize>(&mut self, rows: Vec<&M>) {
        if rows.is_empty() {
            return;
        }
        type PrimaryKey<M> = <<M as ModelTrait>::Entity as EntityTrait>::PrimaryKey;
        let table = M::Entity::default().table_name();
        let key_columns: Vec<_> = PrimaryKey::<M>::iter()
            .map(|key| key.into_column().as_str())
            .collect();
        let assignments: Vec<_> = <M::Entity as EntityTrait>::Column::iter()
            .map(|column| column.as_str())
            .filter(|column| !key_columns.contains(column))
            .map(|column| format!("{column} = excluded.{column}"))
            .collect();
        let rows = self.parameters.bind_json(&rows);
        self.add_write(format!(
            "INSERT INTO {table} SELECT record.* FROM updated_shop, jsonb_populate_recordset(NULL::{table}, {rows}) record \
             ON CONFLICT ({}) DO UPDATE SET {}",
            key_columns.join(", "),
            assignments.join(", "),
        ));
    }
}

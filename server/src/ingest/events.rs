//! The realtime event of a saved batch.

use super::batch::Batch;
use crate::inventory::InventoryItem;
use crate::realtime::events::{CollectionChange, ShopEvent, TopicChange};
use crate::tables::schemas::{Table, is_merged};

pub fn build_event(batch: &Batch) -> ShopEvent {
    let change = TopicChange {
        shop_id: batch.shop.id,
        version: batch.shop.version,
    };
    let previous_versions = &batch.previous_topic_versions;
    ShopEvent {
        shop_id: batch.shop.id,
        tables: batch.tables.has_changes().then(|| {
            CollectionChange::new(
                change,
                previous_versions.tables,
                list_changed_tables(batch),
                batch.tables.list_removed_ids(),
            )
        }),
        inventory: batch.inventory_items.has_changes().then(|| {
            let items = batch
                .inventory_items
                .list_saved()
                .into_iter()
                .cloned()
                .map(InventoryItem::from);
            CollectionChange::new(
                change,
                previous_versions.inventory,
                items.collect(),
                batch.inventory_items.list_removed_ids(),
            )
        }),
        invoices: batch.invoices.has_changes().then_some(change),
        activities: batch.activities.has_changes().then_some(change),
    }
}

/// Includes tables that the batch did not name but whose merged session it changed.
fn list_changed_tables(batch: &Batch) -> Vec<Table> {
    let clock = batch.get_clock();
    let changed_tables = batch.tables.iter().filter(|table| {
        batch.tables.is_changed(&table.id)
            || table
                .session_id
                .as_ref()
                .is_some_and(|id| batch.sessions.is_changed(id))
    });
    changed_tables
        .map(|table| {
            let session = table
                .session_id
                .as_ref()
                .and_then(|id| batch.sessions.get(id));
            Table::new(
                table,
                session,
                is_merged(table, batch.tables.iter()),
                &clock,
            )
        })
        .collect()
}

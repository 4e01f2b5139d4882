//! The state of a shop while a batch is applied to it in memory.

use std::collections::BTreeSet;

use chrono::{DateTime, NaiveDate, Utc};

use super::changes::Change;
use super::load::StoredRecords;
use super::parse::{ParsedChange, ParsedChanges, Rejection};
use super::record_set::RecordSet;
use crate::entities::notification_preference::NotificationType;
use crate::entities::rejected_change::RejectedChange;
use crate::entities::shop::{LastBatch, TopicVersions};
use crate::entities::{
    activity, daily_report, dining_table, inventory_item, invoice, invoice_revision, member,
    member_transaction, rejected_change, shop, table_session,
};
use crate::notifications::queue::Alert;
use crate::shops::shop_clock::ShopClock;
use crate::tables::floor_totals::FloorTotals;

/// What an agent's request says about its connection.
#[derive(Clone, Copy)]
pub struct SyncMetadata {
    pub received_at: DateTime<Utc>,
    pub clock_offset_seconds: i64,
    pub pending_change_count: i64,
}

pub enum Outcome {
    Accepted,
    /// A replay or an older revision. It does not clear the record's rejection.
    Ignored,
}

pub struct Batch {
    pub shop: shop::Model,
    pub previous_version: i64,
    pub previous_topic_versions: TopicVersions,
    pub received_at: DateTime<Utc>,
    pub tables: RecordSet<dining_table::Model>,
    pub sessions: RecordSet<table_session::Model>,
    pub invoices: RecordSet<invoice::Model>,
    pub invoice_revisions: Vec<invoice_revision::Model>,
    pub activities: RecordSet<activity::Model>,
    pub inventory_items: RecordSet<inventory_item::Model>,
    pub members: RecordSet<member::Model>,
    pub member_transactions: RecordSet<member_transaction::Model>,
    pub daily_reports: RecordSet<daily_report::Model, NaiveDate>,
    pub rejections: RecordSet<rejected_change::Model>,
    pub rejected_changes: Vec<RejectedChange>,
    pub alerts: Vec<Alert>,
    rejected_record_keys: BTreeSet<String>,
}

impl Batch {
    /// Applies `parsed` to `stored`, in array order.
    pub fn apply(stored: StoredRecords, metadata: SyncMetadata, parsed: &ParsedChanges) -> Self {
        let mut batch = Self::new(stored, metadata);
        let floor_before = batch.compute_loaded_floor_totals();
        for (index, change) in parsed.changes.iter().enumerate() {
            match change
                .result
                .clone()
                .and_then(|change| batch.apply_change(change))
            {
                Ok(Outcome::Accepted) => batch.clear_rejection(&change.record_key),
                Ok(Outcome::Ignored) => {}
                Err(rejection) => batch.record_rejection(index, change, rejection),
            }
        }
        batch.shop.last_batch = Some(LastBatch {
            changes_hash: parsed.hash.clone(),
            rejected_changes: batch.rejected_changes.clone(),
        });
        let floor_after = batch.compute_loaded_floor_totals();
        batch
            .shop
            .floor_totals
            .replace_part(floor_before, floor_after);
        batch.update_topic_versions();
        batch
    }

    fn new(stored: StoredRecords, metadata: SyncMetadata) -> Self {
        Self {
            previous_version: stored.shop.version,
            previous_topic_versions: stored.shop.topic_versions.clone(),
            received_at: metadata.received_at,
            shop: shop::Model {
                next_sequence: stored.shop.next_sequence + 1,
                // Based on time, so that it still grows after the database is restored from a backup.
                version: metadata
                    .received_at
                    .timestamp_millis()
                    .max(stored.shop.version + 1),
                last_sync_at: Some(metadata.received_at),
                clock_offset_seconds: metadata.clock_offset_seconds,
                pending_change_count: metadata.pending_change_count,
                ..stored.shop
            },
            tables: RecordSet::new(stored.tables, |table| table.id.clone()),
            sessions: RecordSet::new(stored.sessions, |session| session.id.clone()),
            invoices: RecordSet::new(stored.invoices, |invoice| invoice.id.clone()),
            invoice_revisions: Vec::new(),
            activities: RecordSet::new(stored.activities, |activity| activity.id.clone()),
            inventory_items: RecordSet::new(stored.inventory_items, |item| item.id.clone()),
            members: RecordSet::default(),
            member_transactions: RecordSet::default(),
            daily_reports: RecordSet::new(stored.daily_reports, |report| report.day),
            rejections: RecordSet::default(),
            rejected_changes: Vec::new(),
            alerts: Vec::new(),
            rejected_record_keys: stored.rejected_record_keys.unwrap_or_default(),
        }
    }

    pub fn get_clock(&self) -> ShopClock {
        ShopClock::new(&self.shop, self.received_at)
    }

    pub fn edit_daily_report(&mut self, day: NaiveDate) -> &mut daily_report::Model {
        let shop_id = self.shop.id;
        self.daily_reports
            .edit_or_insert(day, || daily_report::Model {
                shop_id,
                day,
                ..Default::default()
            })
    }

    pub fn add_alert(
        &mut self,
        notification_type: NotificationType,
        target_ref: String,
        shop_time: DateTime<Utc>,
    ) {
        let occurred_at = self.get_clock().convert_to_server_time(shop_time);
        self.alerts.push(Alert {
            shop_id: self.shop.id,
            notification_type,
            target_ref,
            occurred_at,
        });
    }

    fn apply_change(&mut self, change: Change) -> Result<Outcome, Rejection> {
        match change {
            Change::Invoice(record) => return self.apply_invoice(record),
            Change::Shop(record) => self.apply_shop(record),
            Change::Table(record) => self.apply_table(record)?,
            Change::Activity(record) => return self.apply_activity(record),
            Change::InventoryItem(record) => self.apply_inventory_item(record),
            Change::Member(record) => self.apply_member(record),
            Change::MemberTransaction(record) => self.apply_member_transaction(record),
            Change::TableRemoval(removal) => self.remove_table(removal.id.0),
            Change::InventoryItemRemoval(removal) => self.inventory_items.remove(removal.id.0),
            Change::MemberRemoval(removal) => self.members.remove(removal.id.0),
            Change::MemberTransactionRemoval(removal) => {
                self.member_transactions.remove(removal.id.0)
            }
        }
        Ok(Outcome::Accepted)
    }

    fn record_rejection(&mut self, index: usize, change: &ParsedChange, rejection: Rejection) {
        let Rejection { code, message } = rejection;
        let row = rejected_change::Model {
            shop_id: self.shop.id,
            id: change.record_key.clone(),
            code,
            message: message.clone(),
            payload: change.payload.to_string(),
            rejected_at: self.received_at,
        };
        self.rejected_record_keys.insert(row.id.clone());
        self.rejections.save(row.id.clone(), row);
        self.rejected_changes.push(RejectedChange {
            index,
            code,
            message,
        });
    }

    fn clear_rejection(&mut self, record_key: &str) {
        if let Some(record_key) = self.rejected_record_keys.take(record_key) {
            self.rejections.remove(record_key);
        }
    }

    fn compute_loaded_floor_totals(&self) -> FloorTotals {
        FloorTotals::compute(self.tables.iter(), self.sessions.iter())
    }

    fn update_topic_versions(&mut self) {
        let topics = &mut self.shop.topic_versions;
        for (topic_version, has_changes) in [
            (&mut topics.tables, self.tables.has_changes()),
            (&mut topics.invoices, self.invoices.has_changes()),
            (&mut topics.activities, self.activities.has_changes()),
            (&mut topics.inventory, self.inventory_items.has_changes()),
            (
                &mut topics.members,
                self.members.has_changes() || self.member_transactions.has_changes(),
            ),
        ] {
            if has_changes {
                *topic_version = self.shop.version;
            }
        }
    }
}

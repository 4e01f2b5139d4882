//! The payloads of socket events.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::inventory::InventoryItem;
use crate::tables::schemas::Table;

/// A larger change is announced without its records, and clients refetch.
const MAX_RECORD_COUNT: usize = 50;

/// The body of `invoice:change` and `activity:new`.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TopicChange {
    pub shop_id: Uuid,
    pub version: i64,
}

/// The body of `table:update` and `inventory:change`.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollectionChange<T: ToSchema> {
    shop_id: Uuid,
    version: i64,
    /// The patch applies to a list of this version or later. Refetch an older one.
    previous_version: i64,
    /// The saved records, or null if there were too many: refetch.
    items: Option<Vec<T>>,
    removed_ids: Vec<String>,
}

impl<T: ToSchema> CollectionChange<T> {
    pub fn new(
        change: TopicChange,
        previous_version: i64,
        items: Vec<T>,
        removed_ids: Vec<String>,
    ) -> Self {
        let record_count = items.len() + removed_ids.len();
        let TopicChange { shop_id, version } = change;
        let full_change = Self {
            shop_id,
            version,
            previous_version,
            items: Some(items),
            removed_ids,
        };
        if record_count <= MAX_RECORD_COUNT {
            full_change
        } else {
            full_change.omit_records()
        }
    }

    fn omit_records(self) -> Self {
        Self {
            items: None,
            removed_ids: Vec::new(),
            ..self
        }
    }
}

/// Everything that one request changed in a shop. A `shop:state` follows each.
#[derive(Clone, Serialize, Deserialize)]
pub struct ShopEvent {
    pub shop_id: Uuid,
    pub tables: Option<CollectionChange<Table>>,
    pub inventory: Option<CollectionChange<InventoryItem>>,
    pub invoices: Option<TopicChange>,
    pub activities: Option<TopicChange>,
}

impl ShopEvent {
    /// A change that only the shop's summary shows.
    pub fn for_summary(shop_id: Uuid) -> Self {
        Self {
            shop_id,
            tables: None,
            inventory: None,
            invoices: None,
            activities: None,
        }
    }

    pub fn omit_records(self) -> Self {
        Self {
            tables: self.tables.map(CollectionChange::omit_records),
            inventory: self.inventory.map(CollectionChange::omit_records),
            ..self
        }
    }
}

//! Applies stock levels, and alerts once a shift day when an item drops below its minimum.

use super::batch::Batch;
use super::changes::InventoryItemRecord;
use crate::entities::inventory_item;
use crate::entities::notification_preference::NotificationType;

impl Batch {
    pub fn apply_inventory_item(&mut self, record: InventoryItemRecord) {
        let id = record.id.0;
        let stored = self.inventory_items.get(&id);
        let was_low = stored.is_some_and(|item| item.is_low);
        let mut low_alert_day = stored.and_then(|item| item.low_alert_day);
        let is_low = record.on_hand.0 < record.min_level.0;

        // Some shop software does not touch `updatedAt` when only the stock changes.
        let clock = self.get_clock();
        let changed_at = match stored {
            Some(stored) if stored.updated_at == record.updated_at.0 => clock.get_shop_time(),
            _ => record.updated_at.0,
        };
        let day = clock.get_shift_day(changed_at);
        if is_low && !was_low && low_alert_day != Some(day) {
            low_alert_day = Some(day);
            self.add_alert(
                NotificationType::LowStock,
                format!("inventory:{id}"),
                changed_at,
            );
        }
        let item = inventory_item::Model {
            shop_id: self.shop.id,
            id: id.clone(),
            name: record.name.0,
            unit: record.unit.0,
            on_hand: record.on_hand.0,
            min_level: record.min_level.0,
            is_low,
            low_alert_day,
            updated_at: record.updated_at.0,
        };
        self.inventory_items.save(id, item);
    }
}

//! Applies the shop's settings.

use super::batch::Batch;
use super::changes::ShopRecord;
use crate::entities::shop::{MinimumShiftDay, Timezone};

impl Batch {
    pub fn apply_shop(&mut self, record: ShopRecord) {
        let previous_day = self.get_clock().get_current_shift_day();
        self.shop.name = record.name.0;
        self.shop.timezone = Timezone(record.timezone);
        if let Some(start_time) = record.shift_day_start_time {
            self.shop.shift_day_start_time = start_time.0;
        }

        // The first settings of a new shop apply in full, because it has no figures yet.
        let has_traded = self.daily_reports.get(&previous_day).is_some();
        let clock = self.get_clock();
        if has_traded && clock.get_current_shift_day() < previous_day {
            self.shop.minimum_shift_day = Some(MinimumShiftDay {
                day: previous_day,
                applies_from: clock.get_shop_time(),
            });
        }
    }
}

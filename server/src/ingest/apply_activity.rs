//! Applies activities, which never change once stored.

use super::batch::{Batch, Outcome};
use super::changes::{ActivityRecord, SentActivityType, ShiftRecord};
use super::parse::Rejection;
use crate::entities::activity::{self, ActivityType, ShiftTotals};
use crate::entities::notification_preference::NotificationType;
use crate::entities::rejected_change::RejectionCode;

impl Batch {
    pub fn apply_activity(&mut self, record: ActivityRecord) -> Result<Outcome, Rejection> {
        let amount = record.amount.map(|amount| amount.0);
        let (activity_type, amount, shift) = match record.activity_type {
            // Shop software differs in the sign that it gives a cancellation.
            SentActivityType::ItemCancel => (ActivityType::ItemCancel, amount.map(i64::abs), None),
            SentActivityType::ShiftClose => (
                ActivityType::ShiftClose,
                amount,
                record.shift.map(convert_shift),
            ),
        };
        if shift
            .as_ref()
            .is_some_and(|shift| shift.opened_at > record.occurred_at.0)
        {
            return Err(Rejection::invalid_field(
                "data.shift.openedAt",
                "is after occurredAt",
            ));
        }
        let activity = activity::Model {
            shop_id: self.shop.id,
            id: record.id.0,
            activity_type,
            staff_name: record.staff_name.0,
            target_ref: record.target_ref.0,
            amount,
            note: record.note.map(|note| note.0).unwrap_or_default(),
            occurred_at: record.occurred_at.0,
            received_at: self.get_clock().get_shop_time(),
            shift_day: self.get_clock().get_shift_day(record.occurred_at.0),
            shift,
        };

        let Some(stored) = self.activities.get(&activity.id) else {
            self.record_activity(activity);
            return Ok(Outcome::Accepted);
        };
        if *stored
            == (activity::Model {
                received_at: stored.received_at,
                shift_day: stored.shift_day,
                ..activity
            })
        {
            return Ok(Outcome::Ignored);
        }
        let message = format!(
            "data.id: activity {} is stored with other content",
            stored.id
        );
        Err(Rejection::new(RejectionCode::ActivityIdConflict, &message))
    }

    /// Stores a new activity, counts it in its day and raises its alert.
    pub fn record_activity(&mut self, activity: activity::Model) {
        let report = self.edit_daily_report(activity.shift_day);
        let notification_type = match activity.activity_type {
            ActivityType::ItemCancel => {
                report.item_cancel_count += 1;
                report.cancelled_amount += activity.amount.unwrap_or(0);
                NotificationType::ItemCancel
            }
            ActivityType::InvoiceEdit => {
                report.invoice_edit_count += 1;
                NotificationType::InvoiceEdit
            }
            ActivityType::InvoiceDelete => {
                report.invoice_delete_count += 1;
                NotificationType::InvoiceDelete
            }
            ActivityType::ShiftClose => NotificationType::ShiftClose,
        };
        self.add_alert(
            notification_type,
            format!("activity:{}", activity.id),
            activity.occurred_at,
        );
        self.activities.save(activity.id.clone(), activity);
    }
}

fn convert_shift(record: ShiftRecord) -> ShiftTotals {
    ShiftTotals {
        opened_at: record.opened_at.0,
        revenue: record.revenue.0,
        invoice_count: record.invoice_count.0.into(),
        expected_cash: record.expected_cash.0,
        counted_cash: record.counted_cash.0,
    }
}

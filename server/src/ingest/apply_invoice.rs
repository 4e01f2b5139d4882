//! Applies invoice changes: revisions, daily totals, and the audit events of edits and deletions.

use std::cmp::Ordering;

use super::batch::{Batch, Outcome};
use super::changes::InvoiceRecord;
use super::lines::{compute_line_total, convert_lines};
use super::parse::Rejection;
use crate::entities::activity::{self, ActivityType};
use crate::entities::invoice::{self, InvoiceLine, InvoiceLines, InvoiceStatus, Payment, Payments};
use crate::entities::invoice_revision::{self, InvoiceContent};
use crate::entities::rejected_change::RejectionCode;
use crate::reports::daily_totals::Sale;

/// The activity that a change of an invoice records.
struct AuditEvent {
    activity_type: ActivityType,
    amount: Option<i64>,
}

impl Batch {
    pub fn apply_invoice(&mut self, record: InvoiceRecord) -> Result<Outcome, Rejection> {
        let stored = self.invoices.get(&record.id.0).cloned();
        let mut invoice = self.build_invoice(record)?;

        if let Some(stored) = &stored {
            if stored.created_at != invoice.created_at {
                let message = format!(
                    "data.createdAt: invoice {} is stored with {}",
                    stored.id,
                    stored.created_at.to_rfc3339()
                );
                return Err(Rejection::new(RejectionCode::InvoiceIdConflict, &message));
            }
            // The day stays even if the shop's timezone or start time has changed since.
            (invoice.shift_day, invoice.shift_hour) = (stored.shift_day, stored.shift_hour);
            invoice.seller_name = stored.seller_name.clone();
            match invoice.revision.cmp(&stored.revision) {
                Ordering::Less => return Ok(Outcome::Ignored),
                Ordering::Equal => return check_replay(stored, invoice),
                Ordering::Greater => {}
            }
        }

        let event = derive_audit_event(stored.as_ref(), &invoice);
        let was_edited = stored
            .as_ref()
            .is_some_and(|stored| stored.status == InvoiceStatus::Edited);
        if invoice.status == InvoiceStatus::Paid && (was_edited || event.is_some()) {
            invoice.status = InvoiceStatus::Edited;
        }
        if let Some(event) = event {
            self.record_audit_event(event, stored.as_ref(), &invoice);
        }

        let version = self.shop.version;
        let report = self.edit_daily_report(invoice.shift_day);
        report.invoices_version = version;
        if let Some(sale) = stored.as_ref().and_then(Sale::from_invoice) {
            report.remove_sale(&sale);
        }
        if let Some(sale) = Sale::from_invoice(&invoice) {
            report.add_sale(&sale);
        }
        self.invoices.save(invoice.id.clone(), invoice);
        Ok(Outcome::Accepted)
    }

    fn build_invoice(&self, record: InvoiceRecord) -> Result<invoice::Model, Rejection> {
        if record.revision < 1 {
            return Err(Rejection::invalid_field(
                "data.revision",
                format!("is {}, expected 1 or more", record.revision),
            ));
        }
        let lines = convert_lines("data.lines", record.lines, |line| {
            Some(InvoiceLine {
                amount: compute_line_total(line.qty, line.unit_price)?,
                item_name: line.item_name.0,
                qty: line.qty.0,
                unit_price: line.unit_price.0,
                is_adjustment: line.is_adjustment.unwrap_or(false),
            })
        })?;
        let payments = Payments(convert_lines(
            "data.payments",
            record.payments,
            |payment| {
                Some(Payment {
                    method: payment.method,
                    amount: payment.amount.0,
                })
            },
        )?);
        let clock = self.get_clock();
        Ok(invoice::Model {
            shop_id: self.shop.id,
            id: record.id.0,
            revision: record.revision,
            number: record.number.0,
            session_id: record.session_id.map(|id| id.0),
            created_at: record.created_at.0,
            updated_at: record.updated_at.map(|time| time.0),
            shift_day: clock.get_shift_day(record.created_at.0),
            shift_hour: clock.get_shift_hour(record.created_at.0),
            status: record.status,
            sent_status: record.status,
            seller_name: record.staff_name.0.clone(),
            staff_name: record.staff_name.0,
            note: record
                .note
                .map(|note| note.0)
                .filter(|note| !note.is_empty()),
            total: record.total.0,
            time_charge: record.time_charge.map_or(0, |amount| amount.0),
            lines: InvoiceLines(lines),
            has_payment_mismatch: payments.compute_total() != record.total.0,
            payments,
        })
    }

    fn record_audit_event(
        &mut self,
        event: AuditEvent,
        stored: Option<&invoice::Model>,
        invoice: &invoice::Model,
    ) {
        let clock = self.get_clock();
        // Without `updatedAt`, an imported invoice's change is dated at the sale and sends no push.
        let default_time = if stored.is_some() {
            clock.get_shop_time()
        } else {
            invoice.created_at
        };
        let occurred_at = invoice.updated_at.unwrap_or(default_time);
        let previous_revenue = match stored {
            Some(stored) => Sale::from_invoice(stored).map(|sale| sale.total),
            None => Some(invoice.total),
        };
        self.invoice_revisions.push(invoice_revision::Model {
            shop_id: invoice.shop_id,
            invoice_id: invoice.id.clone(),
            revision: invoice.revision,
            activity_type: event.activity_type,
            staff_name: invoice.staff_name.clone(),
            note: invoice.note.clone(),
            occurred_at,
            has_sent_time: invoice.updated_at.is_some(),
            previous_revenue,
            previous_content: stored.map(extract_content),
            content: extract_content(invoice),
        });
        self.record_activity(activity::Model {
            shop_id: invoice.shop_id,
            // An agent's ids cannot contain "~", so this never collides with one.
            id: format!("{}~{}", invoice.id, invoice.revision),
            activity_type: event.activity_type,
            staff_name: invoice.staff_name.clone(),
            target_ref: format!("invoice:{}", invoice.id),
            amount: event.amount,
            note: invoice.note.clone().unwrap_or_default(),
            occurred_at,
            received_at: clock.get_shop_time(),
            shift_day: clock.get_shift_day(occurred_at),
            shift: None,
        });
    }
}

fn check_replay(stored: &invoice::Model, sent: invoice::Model) -> Result<Outcome, Rejection> {
    if *stored
        == (invoice::Model {
            status: stored.status,
            ..sent
        })
    {
        return Ok(Outcome::Ignored);
    }
    let message = format!(
        "data.revision: revision {} of invoice {} is stored with other content",
        stored.revision, stored.id
    );
    Err(Rejection::new(
        RejectionCode::InvoiceRevisionConflict,
        &message,
    ))
}

fn derive_audit_event(
    stored: Option<&invoice::Model>,
    sent: &invoice::Model,
) -> Option<AuditEvent> {
    use InvoiceStatus::{Deleted, Edited, Paid};
    let build_edit = |amount| {
        Some(AuditEvent {
            activity_type: ActivityType::InvoiceEdit,
            amount,
        })
    };
    let build_deletion = |total| {
        Some(AuditEvent {
            activity_type: ActivityType::InvoiceDelete,
            amount: Some(total),
        })
    };

    let Some(stored) = stored else {
        return match sent.status {
            Paid => None,
            Edited => build_edit(None),
            Deleted => build_deletion(sent.total),
        };
    };
    let has_new_content = extract_content(stored) != extract_content(sent);
    match (stored.status, sent.status) {
        // Revenue is unaffected, so the edit has no amount.
        (Deleted, Deleted) if has_new_content => build_edit(None),
        (Deleted, Deleted) => None,
        (_, Deleted) => build_deletion(stored.total),
        (Deleted, _) | (Paid, Edited) => build_edit(Some(sent.total - stored.total)),
        _ if has_new_content => build_edit(Some(sent.total - stored.total)),
        _ => None,
    }
}

fn extract_content(invoice: &invoice::Model) -> InvoiceContent {
    InvoiceContent {
        total: invoice.total,
        time_charge: invoice.time_charge,
        lines: invoice.lines.clone(),
        payments: invoice.payments.clone(),
    }
}

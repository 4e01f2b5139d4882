//! How an invoice counts in the totals of its day.

use sea_orm::{DerivePartialModel, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;

use crate::entities::daily_report;
use crate::entities::invoice::{self, InvoiceStatus, PaymentMethod, Payments};

/// The fields of an invoice that count in totals.
#[derive(DerivePartialModel)]
#[sea_orm(entity = "invoice::Entity")]
pub struct Sale {
    pub total: i64,
    payments: Payments,
    shift_hour: i32,
    has_payment_mismatch: bool,
}

impl Sale {
    /// `None` for a deleted invoice.
    pub fn from_invoice(invoice: &invoice::Model) -> Option<Self> {
        (invoice.status != InvoiceStatus::Deleted).then(|| Self {
            total: invoice.total,
            payments: invoice.payments.clone(),
            shift_hour: invoice.shift_hour,
            has_payment_mismatch: invoice.has_payment_mismatch,
        })
    }
}

impl daily_report::Model {
    pub fn add_sale(&mut self, sale: &Sale) {
        self.count_sale(sale, 1);
    }

    pub fn remove_sale(&mut self, sale: &Sale) {
        self.count_sale(sale, -1);
    }

    fn count_sale(&mut self, sale: &Sale, sign: i64) {
        self.revenue += sign * sale.total;
        self.invoice_count += sign;
        self.mismatch_count += sign * i64::from(sale.has_payment_mismatch);
        *self.revenue_by_hour.0.entry(sale.shift_hour).or_default() += sign * sale.total;
        self.revenue_by_hour.0.retain(|_, revenue| *revenue != 0);
        for payment in &sale.payments.0 {
            let method_amount = match payment.method {
                PaymentMethod::Cash => &mut self.cash_amount,
                PaymentMethod::Card => &mut self.card_amount,
                PaymentMethod::Transfer => &mut self.transfer_amount,
                PaymentMethod::EWallet => &mut self.e_wallet_amount,
                PaymentMethod::Other => &mut self.other_amount,
            };
            *method_amount += sign * payment.amount;
        }
    }
}

/// Payments by method.
#[derive(Default, Serialize, ToSchema, FromQueryResult)]
pub struct ByMethod {
    cash: i64,
    card: i64,
    transfer: i64,
    e_wallet: i64,
    other: i64,
}

impl From<&daily_report::Model> for ByMethod {
    fn from(report: &daily_report::Model) -> Self {
        Self {
            cash: report.cash_amount,
            card: report.card_amount,
            transfer: report.transfer_amount,
            e_wallet: report.e_wallet_amount,
            other: report.other_amount,
        }
    }
}

impl std::ops::AddAssign for ByMethod {
    fn add_assign(&mut self, amounts: Self) {
        self.cash += amounts.cash;
        self.card += amounts.card;
        self.transfer += amounts.transfer;
        self.e_wallet += amounts.e_wallet;
        self.other += amounts.other;
    }
}

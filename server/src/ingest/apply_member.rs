//! Applies members and their transactions. The totals are the shop software's own.

use super::batch::Batch;
use super::changes::{MemberRecord, MemberTransactionRecord};
use crate::entities::{member, member_transaction};
use crate::members::search::normalize_for_search;

impl Batch {
    pub fn apply_member(&mut self, record: MemberRecord) {
        let member = member::Model {
            shop_id: self.shop.id,
            id: record.id.0,
            search_name: normalize_for_search(&record.name.0),
            name: record.name.0,
            visits: record.visits.0.into(),
            spent: record.spent.0,
            points: record.points.0,
            last_visit_at: record.last_visit_at.map(|time| time.0),
        };
        self.members.save(member.id.clone(), member);
    }

    pub fn apply_member_transaction(&mut self, record: MemberTransactionRecord) {
        let transaction = member_transaction::Model {
            shop_id: self.shop.id,
            id: record.id.0,
            member_id: record.member_id.0,
            invoice_id: record.invoice_id.map(|id| id.0),
            amount: record.amount.0,
            points_delta: record.points_delta.0,
            at: record.at.0,
        };
        self.member_transactions
            .save(transaction.id.clone(), transaction);
    }
}

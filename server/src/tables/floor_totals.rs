//! Totals over a shop's tables. Ingest keeps them on the shop row, so a summary reads no table.

use std::collections::{BTreeMap, BTreeSet};

use sea_orm::FromJsonQueryResult;
use serde::{Deserialize, Serialize};

use super::time_charge::SessionTimer;
use crate::entities::dining_table::{self, TableState};
use crate::entities::table_session;

#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
#[serde(default)]
pub struct FloorTotals {
    pub table_count: i64,
    /// Occupied and awaiting payment.
    pub occupied_count: i64,
    pub awaiting_payment_count: i64,
    /// The active lines of the open sessions.
    pub item_total: i64,
    /// The open sessions that have an hourly rate, by id.
    pub timers: BTreeMap<String, SessionTimer>,
}

impl FloorTotals {
    /// A session that several of `tables` share counts once.
    pub fn compute<'a>(
        tables: impl Iterator<Item = &'a dining_table::Model>,
        sessions: impl Iterator<Item = &'a table_session::Model>,
    ) -> Self {
        let mut totals = Self::default();
        let mut open_session_ids = BTreeSet::new();
        for table in tables {
            totals.table_count += 1;
            totals.occupied_count += i64::from(table.state != TableState::Free);
            totals.awaiting_payment_count += i64::from(table.state == TableState::AwaitingPayment);
            open_session_ids.extend(&table.session_id);
        }
        for session in sessions.filter(|session| open_session_ids.contains(&session.id)) {
            totals.item_total += session.item_total;
            if session.hourly_rate > 0 {
                totals.timers.insert(session.id.clone(), session.into());
            }
        }
        totals
    }

    /// `before` and `after` are the totals of the same part of the floor. That part must share no
    /// session with the rest.
    pub fn replace_part(&mut self, before: Self, after: Self) {
        self.table_count += after.table_count - before.table_count;
        self.occupied_count += after.occupied_count - before.occupied_count;
        self.awaiting_payment_count += after.awaiting_payment_count - before.awaiting_payment_count;
        self.item_total += after.item_total - before.item_total;
        self.timers
            .retain(|session_id, _| !before.timers.contains_key(session_id));
        self.timers.extend(after.timers);
    }
}

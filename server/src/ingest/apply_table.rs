//! Applies table changes, and closes the sessions that they leave.

use super::batch::Batch;
use super::changes::{SessionRecord, TableRecord};
use super::lines::{compute_line_total, convert_lines};
use super::parse::Rejection;
use crate::entities::dining_table::{self, TableState};
use crate::entities::table_session::{self, OrderLine, OrderLineStatus, OrderLines};

impl Batch {
    pub fn apply_table(&mut self, record: TableRecord) -> Result<(), Rejection> {
        let mut table = dining_table::Model {
            shop_id: self.shop.id,
            id: record.id.0,
            area: record.area.0,
            name: record.name.0,
            state: record.state,
            session_id: None,
        };
        let session = record
            .session
            .map(|session| build_session(session, &table))
            .transpose()?;
        let previous_session_id = self.get_table_session_id(&table.id);
        let sent_session_id = session.as_ref().map(|session| session.id.clone());

        match session {
            Some(session) if table.state == TableState::Free => self.save_last_session(session),
            Some(session) => {
                table.session_id = Some(session.id.clone());
                self.sessions.save(session.id.clone(), session);
            }
            None => {}
        }
        let held_session_id = table.session_id.clone();
        self.tables.save(table.id.clone(), table);

        for session_id in [previous_session_id, sent_session_id] {
            if session_id != held_session_id {
                self.release_session(session_id);
            }
        }
        Ok(())
    }

    pub fn remove_table(&mut self, table_id: String) {
        let session_id = self.get_table_session_id(&table_id);
        self.tables.remove(table_id);
        self.release_session(session_id);
    }

    /// A free table may carry its last session. That copy must not replace one that is open at
    /// another table, and sending it again must not move its end.
    fn save_last_session(&mut self, mut session: table_session::Model) {
        let mut other_tables = self
            .tables
            .iter()
            .filter(|table| table.id != session.table_id);
        if other_tables.any(|table| table.session_id.as_ref() == Some(&session.id)) {
            return;
        }
        let stored_closed_at = self
            .sessions
            .get(&session.id)
            .and_then(|stored| stored.closed_at);
        session.closed_at = session.closed_at.or(stored_closed_at);
        self.sessions.save(session.id.clone(), session);
    }

    fn get_table_session_id(&self, table_id: &String) -> Option<String> {
        self.tables.get(table_id)?.session_id.clone()
    }

    /// Passes the session to a merged table that still refers to it, or else closes it.
    fn release_session(&mut self, session_id: Option<String>) {
        let Some(mut session) = session_id
            .as_ref()
            .and_then(|id| self.sessions.get(id))
            .cloned()
        else {
            return;
        };
        match self
            .tables
            .iter()
            .find(|table| table.session_id == session_id)
        {
            Some(table) => {
                session.table_id = table.id.clone();
                session.table_area = table.area.clone();
                session.table_name = table.name.clone();
            }
            None => {
                session.closed_at = session.closed_at.or(Some(self.get_clock().get_shop_time()))
            }
        }
        self.sessions.save(session.id.clone(), session);
    }
}

fn build_session(
    record: SessionRecord,
    table: &dining_table::Model,
) -> Result<table_session::Model, Rejection> {
    if record.hourly_rate.0 < 0 {
        let cause = format!("is {}, expected 0 or more", record.hourly_rate.0);
        return Err(Rejection::invalid_field("data.session.hourlyRate", cause));
    }
    let lines = convert_lines("data.session.lines", record.lines, |line| {
        Some(OrderLine {
            amount: compute_line_total(line.qty, line.unit_price)?,
            id: line.id.0,
            item_name: line.item_name.0,
            qty: line.qty.0,
            unit_price: line.unit_price.0,
            status: line.status,
        })
    })?;
    let active_lines = lines
        .iter()
        .filter(|line| line.status == OrderLineStatus::Active);
    Ok(table_session::Model {
        shop_id: table.shop_id,
        id: record.id.0,
        table_id: table.id.clone(),
        table_area: table.area.clone(),
        table_name: table.name.clone(),
        staff_name: record.staff_name.0,
        guest_count: record.guest_count.0,
        opened_at: record.opened_at.0,
        closed_at: record.closed_at.map(|time| time.0),
        hourly_rate: record.hourly_rate.0,
        item_total: active_lines.map(|line| line.amount).sum(),
        lines: OrderLines(lines),
    })
}

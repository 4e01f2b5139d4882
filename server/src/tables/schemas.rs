use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::time_charge::{SessionTimer, TimeCharge};
use crate::entities::dining_table::{self, TableState};
use crate::entities::table_session::{self, OrderLine};
use crate::sales::invoices::InvoiceRow;
use crate::shops::shop_clock::ShopClock;

/// A tile of the table grid. Its numbers are 0 without a session.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Table {
    id: String,
    area: String,
    name: String,
    state: TableState,
    session_id: Option<String>,
    staff_name: Option<String>,
    guest_count: i32,
    opened_at: Option<DateTime<Utc>>,
    elapsed_minutes: i64,
    item_total: i64,
    time_charge: i64,
    subtotal: i64,
    /// Whether another table shares the session.
    is_merged: bool,
}

impl Table {
    pub fn new(
        table: &dining_table::Model,
        session: Option<&table_session::Model>,
        is_merged: bool,
        clock: &ShopClock,
    ) -> Self {
        let charge = compute_session_charge(session, clock);
        let item_total = session.map_or(0, |session| session.item_total);
        Self {
            id: table.id.clone(),
            area: table.area.clone(),
            name: table.name.clone(),
            state: table.state,
            session_id: session.map(|session| session.id.clone()),
            staff_name: session.map(|session| session.staff_name.clone()),
            guest_count: session.map_or(0, |session| session.guest_count),
            opened_at: session.map(|session| session.opened_at),
            elapsed_minutes: charge.elapsed_minutes,
            item_total,
            time_charge: charge.amount,
            subtotal: item_total + charge.amount,
            is_merged,
        }
    }
}

pub fn compute_session_charge(
    session: Option<&table_session::Model>,
    clock: &ShopClock,
) -> TimeCharge {
    session
        .map(|session| SessionTimer::from(session).compute_charge(clock.get_charge_time()))
        .unwrap_or_default()
}

/// Whether more than one of `tables` refers to the session of `table`.
pub fn is_merged<'a>(
    table: &dining_table::Model,
    tables: impl IntoIterator<Item = &'a dining_table::Model>,
) -> bool {
    table.session_id.is_some()
        && tables
            .into_iter()
            .any(|other| other.session_id == table.session_id && other.id != table.id)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TableList {
    pub items: Vec<Table>,
    /// When to read again for current minutes and charges. Null while no timer runs.
    pub refresh_in_seconds: Option<i64>,
    pub version: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TableDetail {
    #[serde(flatten)]
    pub table: Table,
    pub closed_at: Option<DateTime<Utc>>,
    /// Whether a table still refers to the session.
    pub is_open: bool,
    pub hourly_rate: i64,
    /// `elapsedMinutes` rounded up to 15-minute blocks.
    pub charged_minutes: i64,
    pub lines: Vec<OrderLine>,
    pub merged_table_names: Vec<String>,
    /// The session's invoices, deleted ones included.
    pub invoices: Vec<InvoiceRow>,
    /// When `elapsedMinutes` next changes. Null while the timer is stopped.
    pub refresh_in_seconds: Option<i64>,
    pub version: i64,
}

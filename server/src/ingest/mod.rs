//! The agent protocol.
//!
//! A batch takes two statements. The first (`load`) reads the shop and the stored records that
//! the changes name. The changes are then applied in memory, in order (`batch`). The second
//! (`save`) writes everything atomically, provided that the shop's version has not changed.

pub mod agent;
mod apply_activity;
mod apply_invoice;
mod apply_table;
mod batch;
pub mod changes;
mod events;
mod lines;
mod load;
mod parse;
mod record_set;
pub mod routes;
mod save;

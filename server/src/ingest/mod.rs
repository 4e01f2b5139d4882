//! The agent protocol.
//!
//! Batches that arrive together, from any shops, form a group (`queue`), and a group takes two
//! statements (`group`). The first reads the shops and the stored records that the changes name
//! (`load`). Each batch is then applied in memory, in array order (`batch`). The second writes
//! everything atomically, for each shop whose version has not changed meanwhile (`save`).

pub mod agent;
mod apply_activity;
mod apply_inventory;
mod apply_invoice;
mod apply_member;
mod apply_shop;
mod apply_table;
mod batch;
pub mod changes;
mod events;
mod group;
mod lines;
mod load;
mod parse;
pub mod queue;
mod record_set;
pub mod routes;
mod save;

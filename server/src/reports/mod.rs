//! History. A day's report is two rows: its totals, which ingest keeps current, and its items,
//! which a job or the next read builds. A long range reads its whole months' items from one row each.

pub mod daily_totals;
pub mod day_range;
pub mod item_reports;
mod range_totals;
pub mod routes;
mod top_items;

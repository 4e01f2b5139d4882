//! History. A day's report is two rows: its totals, which ingest keeps current, and its items,
//! which a job or the next read builds.

pub mod daily_totals;
pub mod day_range;
pub mod item_reports;
mod range_totals;
pub mod routes;

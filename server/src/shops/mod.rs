//! Shops: their clocks, their summaries and their provisioning.

pub mod provisioning;
pub mod recovery;
pub mod routes;
pub mod shop_clock;
pub mod summary;
mod summary_query;
pub mod versions;

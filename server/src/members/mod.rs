//! Member customers and their transactions.

pub mod routes;
pub mod search;

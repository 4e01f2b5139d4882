//! Tables, rooms and their sessions.

pub mod floor_totals;
pub mod routes;
pub mod schemas;
pub mod time_charge;

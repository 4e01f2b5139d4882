//! Tables, rooms and their sessions.

pub mod routes;
pub mod schemas;
pub mod time_charge;

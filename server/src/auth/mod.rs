//! Registration, sign-in and sessions.

pub mod fields;
pub mod password;
pub mod routes;
pub mod session;

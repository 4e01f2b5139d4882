//! HTTP plumbing that every feature shares.

pub mod client_address;
pub mod extract;
pub mod openapi;
pub mod pagination;
pub mod router;

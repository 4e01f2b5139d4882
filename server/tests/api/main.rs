//! Tests through the public interfaces, each against a PostgreSQL database of its own.
//!
//! DATABASE_URL must name a role that can create databases.

mod account;
mod auth;
mod openapi;
mod pairing;
mod photo_conversion;
mod photos;
mod support;

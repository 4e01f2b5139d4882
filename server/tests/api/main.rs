//! Tests through the public interfaces, each against a PostgreSQL database of its own.
//!
//! DATABASE_URL must name a role that can create databases.

mod account;
mod activities;
mod auth;
mod cleanup;
mod command_line;
mod cors;
mod database_outage;
mod ingest_groups;
mod inventory;
mod invitations;
mod invoice_revisions;
mod mail;
mod malformed_requests;
mod members;
mod openapi;
mod overload;
mod pairing;
mod password_reset;
mod photo_conversion;
mod photos;
mod properties;
mod push_content;
mod push_delivery;
mod push_recipients;
mod realtime;
mod rejected_changes;
mod reports;
mod sales;
mod server_process;
mod several_instances;
mod shift_summary;
mod shop_isolation;
mod shop_outage;
mod shop_recovery;
mod shop_settings;
mod shop_summary;
mod staff_summary;
mod support;
mod sync;
mod tables;
mod team;
mod top_items;

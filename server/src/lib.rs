//! The QuanLive server. Shop software syncs to it, and the phone app reads from it.

pub mod access;
pub mod activities;
pub mod auth;
pub mod cli;
pub mod clock;
pub mod config;
pub mod database;
pub mod entities;
pub mod error;
pub mod fields;
pub mod http;
pub mod ingest;
pub mod inventory;
pub mod jobs;
pub mod members;
pub mod notifications;
pub mod pairing;
pub mod rate_limit;
pub mod realtime;
pub mod reports;
pub mod sales;
pub mod secrets;
pub mod server;
pub mod shops;
pub mod state;
pub mod tables;

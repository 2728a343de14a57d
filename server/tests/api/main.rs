//! Tests through the router, on real PostgreSQL.
#![allow(
    clippy::unwrap_used,
    reason = "a panic in a test helper fails the test"
)]

mod accounts;
mod contract;
mod faults;
mod geocode;
mod import;
mod migrations;
mod orders;
mod search;
mod support;
mod website;

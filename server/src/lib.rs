//! The Lagepunkt server. An entry point builds the [`state`], passes it to the [`router`], and
//! runs both with [`startup`].

pub mod account;
pub mod auth;
pub mod catalogue;
pub mod cleanup;
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod events;
pub mod extract;
pub mod favourites;
pub mod feedback;
pub mod geo;
pub mod geocode;
pub mod health;
pub mod import;
pub mod locale;
pub mod mail;
pub mod openapi;
pub mod orders;
pub mod push;
pub mod radar;
pub mod rate_limit;
pub mod router;
pub mod search;
pub mod startup;
pub mod state;
pub mod website;

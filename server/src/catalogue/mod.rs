//! The catalogue as PostgreSQL stores it: listings, their facts and contacts, and POIs.

mod enums;
mod fact_queries;
mod facts;
mod model;
pub mod queries;

pub use enums::*;
pub use facts::*;
pub use model::*;

//! Answers searches from an immutable in-memory index of the catalogue.
//!
//! Only `engine` depends on PostgreSQL, and only `routes` and `parameters` depend on HTTP.

mod clusters;
mod compiled_criteria;
mod conditions;
mod engine;
pub mod folding;
mod grid;
mod index;
mod matching;
mod model;
mod ordering;
mod page;
mod parameters;
mod predicate;
mod relaxations;
mod routes;

pub use compiled_criteria::CompiledCriteria;
pub use engine::{SearchEngine, run_index_refresh};
pub use index::SearchIndex;
pub use matching::Matches;
pub use model::*;
pub use page::PageQuery;
pub use routes::build_router;

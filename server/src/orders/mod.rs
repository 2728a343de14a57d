//! Saved searches. An order stores the outcome of its last run with the catalogue revision that it
//! ran on, so it is rerun once per revision: by the radar, or by its user's next request.

mod model;
mod queries;
mod rerun;
mod routes;
mod transaction;

pub use model::SearchOrderInput;
pub use rerun::rerun_orders;
pub use routes::build_router;
pub use transaction::OrderTransaction;

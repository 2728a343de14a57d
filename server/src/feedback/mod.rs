//! Feedback and questions to the operator, from users and guests.

mod model;
mod queries;
mod routes;

pub use routes::build_router;

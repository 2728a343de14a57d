//! Favourites, synchronised between a user's devices: the write with the latest timestamp wins.

mod model;
mod queries;
mod routes;

pub use routes::build_router;

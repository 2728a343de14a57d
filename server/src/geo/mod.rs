//! Geometry on the sphere and the Mercator plane. Imports neither axum nor SQLx.

mod bbox;
mod coordinate;

pub use bbox::Bbox;
pub use coordinate::Coordinate;

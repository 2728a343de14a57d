//! Geometry on the sphere and the Mercator plane. Imports neither axum nor SQLx.

mod bbox;
mod coordinate;
mod mercator;
mod region;
mod sphere;

pub use bbox::Bbox;
pub use coordinate::Coordinate;
pub use mercator::MercatorPoint;
pub use region::{Region, RegionError};
pub use sphere::{Circle, UnitVector};

//! Geometry on the sphere and the Mercator plane. Imports neither axum nor SQLx.

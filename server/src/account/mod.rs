//! A signed-in user's own data: profile, push token and provider profile.

mod model;
mod queries;
mod routes;

pub use model::{ProfileText, PushPlatform, User};
pub use queries::{delete_user, get_user};
pub use routes::build_router;

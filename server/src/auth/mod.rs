//! Registration, sign-in, sessions and password reset. The API and the website share all of it.

mod credentials;
mod model;
mod password;
mod queries;
mod reset;
mod routes;
mod session;
mod token;

pub use credentials::{delete_expired_sign_in_failures, register_user, sign_in};
pub use model::{Credentials, Password, PasswordResetRequest, Registration};
pub use password::PasswordHasher;
pub use queries::lock_user;
pub use reset::{delete_expired_resets, enqueue_reset_mail, find_reset_user, reset_password};
pub use routes::{build_guest_router, build_router};
pub use session::{Session, authenticate_token, delete_expired_sessions};
pub use token::TokenCodec;

//! The public website: account forms, legal pages and shared exposés, all without JavaScript.

mod assets;
mod delete_account;
mod form;
mod legal;
mod page;
mod register;
mod reset_password;
mod share;
mod status;

use axum::Router;
use axum::response::Redirect;
use axum::routing::get;

pub use status::render_errors_for_browsers;

use self::page::Page;
use crate::state::AppState;

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/", get(redirect_to_registration))
        .merge(register::build_router())
        .merge(reset_password::build_router())
        .merge(delete_account::build_router())
        .merge(legal::build_router())
        .merge(share::build_router())
        .merge(assets::build_router())
}

async fn redirect_to_registration(page: Page) -> Redirect {
    Redirect::to(&page.build_link("/register"))
}

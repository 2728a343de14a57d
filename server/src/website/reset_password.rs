//! `/forgot-password` mails a link, which leads to `/reset-password`.

use askama::Template;
use axum::extract::{Query, State};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::get;
use axum::{Form, Router};
use garde::Validate;
use serde::Deserialize;

use super::form::FormErrors;
use super::page::{Page, render_page};
use super::status::StatusPage;
use crate::auth::{self, Password, PasswordResetRequest};
use crate::error::ApiResult;
use crate::extract::validate_input;
use crate::state::AppState;

const REQUEST_PATH: &str = "/forgot-password";

#[derive(Deserialize)]
struct RequestForm {
    email: String,
}

#[derive(Template)]
#[template(path = "website/forgot_password.html")]
struct RequestPage {
    page: Page,
    email: String,
    errors: FormErrors,
}

#[derive(Deserialize)]
struct ResetParameters {
    token: Option<String>,
}

#[derive(Deserialize, Validate)]
struct ResetForm {
    #[garde(skip)]
    token: String,
    #[garde(dive)]
    password: Password,
}

#[derive(Template)]
#[template(path = "website/reset_password.html")]
struct ResetPage {
    page: Page,
    email: String,
    token: String,
    errors: FormErrors,
}

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(
            REQUEST_PATH,
            get(show_request_form).post(submit_request_form),
        )
        .route(
            "/reset-password",
            get(show_reset_form).post(submit_reset_form),
        )
}

async fn show_request_form(page: Page) -> Response {
    render_request_form(page, String::new(), FormErrors::default())
}

async fn submit_request_form(
    State(state): State<AppState>,
    page: Page,
    Form(RequestForm { email }): Form<RequestForm>,
) -> Response {
    match request_reset_mail(&state, email.clone()).await {
        Ok(()) => StatusPage::new(page, StatusCode::OK, "email-outline", "status.link_sent")
            .with_subject(email)
            .into_response(),
        Err(error) => render_request_form(page, email, error.into()),
    }
}

async fn request_reset_mail(state: &AppState, email: String) -> ApiResult<()> {
    let request = validate_input(PasswordResetRequest {
        email: email.into(),
    })?;
    auth::enqueue_reset_mail(state, &request.email).await
}

fn render_request_form(page: Page, email: String, errors: FormErrors) -> Response {
    render_page(
        errors.status(),
        &RequestPage {
            page,
            email,
            errors,
        },
    )
}

/// Leaves the token valid, because mail scanners open links.
async fn show_reset_form(
    State(state): State<AppState>,
    page: Page,
    Query(parameters): Query<ResetParameters>,
) -> ApiResult<Response> {
    match parameters.token {
        Some(token) => render_reset_form(&state, page, token, FormErrors::default()).await,
        None => Ok(Redirect::to(&page.build_link(REQUEST_PATH)).into_response()),
    }
}

async fn submit_reset_form(
    State(state): State<AppState>,
    page: Page,
    Form(form): Form<ResetForm>,
) -> ApiResult<Response> {
    let token = form.token.clone();
    if let Err(error) = set_password(&state, form).await {
        return render_reset_form(&state, page, token, error.into()).await;
    }
    Ok(StatusPage::new(page, StatusCode::OK, "check", "status.password_set").into_response())
}

async fn set_password(state: &AppState, form: ResetForm) -> ApiResult<()> {
    let form = validate_input(form)?;
    auth::reset_password(state, &form.token, form.password).await
}

async fn render_reset_form(
    state: &AppState,
    page: Page,
    token: String,
    errors: FormErrors,
) -> ApiResult<Response> {
    let Some(user) = auth::find_reset_user(&state.pool, &token, state.clock.now()).await? else {
        let status_page =
            StatusPage::new(page, StatusCode::GONE, "timer-sand", "status.link_expired");
        return Ok(status_page
            .with_action("action.request_link", REQUEST_PATH)
            .into_response());
    };
    let template = ResetPage {
        page,
        email: user.email,
        token,
        errors,
    };
    Ok(render_page(template.errors.status(), &template))
}

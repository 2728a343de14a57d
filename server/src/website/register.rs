use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use axum::{Form, Router};
use serde::Deserialize;

use super::form::FormErrors;
use super::page::{Page, render_page};
use super::status::StatusPage;
use crate::account::User;
use crate::auth::{Registration, register_user};
use crate::error::ApiResult;
use crate::extract::validate_input;
use crate::locale::Locale;
use crate::state::AppState;

#[derive(Clone, Default, Deserialize)]
#[serde(default)]
struct RegistrationForm {
    email: String,
    password: String,
    company: String,
    role: String,
}

#[derive(Template)]
#[template(path = "website/register.html")]
struct RegistrationPage {
    page: Page,
    form: RegistrationForm,
    errors: FormErrors,
}

pub fn build_router() -> Router<AppState> {
    Router::new().route("/register", get(show_form).post(submit_form))
}

async fn show_form(page: Page) -> Response {
    render_form(page, RegistrationForm::default(), FormErrors::default())
}

async fn submit_form(
    State(state): State<AppState>,
    page: Page,
    Form(form): Form<RegistrationForm>,
) -> Response {
    match create_user(&state, form.clone(), page.locale).await {
        Ok(user) => StatusPage::new(page, StatusCode::OK, "check", "status.registered")
            .with_subject(user.email)
            .into_response(),
        Err(error) => render_form(page, form, error.into()),
    }
}

async fn create_user(state: &AppState, form: RegistrationForm, locale: Locale) -> ApiResult<User> {
    let registration = validate_input(Registration {
        email: form.email.into(),
        password: form.password.into(),
        company: Some(form.company).into(),
        role: Some(form.role).into(),
        locale,
    })?;
    register_user(state, registration).await
}

fn render_form(page: Page, form: RegistrationForm, errors: FormErrors) -> Response {
    render_page(errors.status(), &RegistrationPage { page, form, errors })
}

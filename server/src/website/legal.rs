//! The operator's imprint and privacy policy: HTML fragments in `LEGAL_DIRECTORY`.

use std::io::ErrorKind;
use std::path::Path;

use anyhow::Context;
use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::get;

use super::page::{Page, render_page};
use super::status::StatusPage;
use crate::error::ApiResult;
use crate::locale::Locale;
use crate::state::AppState;

struct LegalText {
    locale: Locale,
    html: String,
}

#[derive(Template)]
#[template(path = "website/legal.html")]
struct LegalPage {
    page: Page,
    name: &'static str,
    text: LegalText,
}

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(
            "/legal/imprint",
            get(|state, page| show_legal_page(state, page, "imprint")),
        )
        .route(
            "/legal/privacy",
            get(|state, page| show_legal_page(state, page, "privacy")),
        )
}

async fn show_legal_page(
    State(state): State<AppState>,
    page: Page,
    name: &'static str,
) -> ApiResult<Response> {
    if let Some(directory) = &state.config.legal_directory
        && let Some(text) = read_legal_text(directory, name, page.locale).await?
    {
        return Ok(render_page(StatusCode::OK, &LegalPage { page, name, text }));
    }
    let status_page = StatusPage::new(
        page,
        StatusCode::NOT_FOUND,
        "email-outline",
        "status.no_legal_text",
    );
    Ok(status_page
        .with_subject(state.config.operator_email.to_string())
        .into_response())
}

/// Reads `<name>.<locale>.html`, or the German file where there is no translation.
async fn read_legal_text(
    directory: &Path,
    name: &str,
    preferred_locale: Locale,
) -> anyhow::Result<Option<LegalText>> {
    for locale in [preferred_locale, Locale::De] {
        let path = directory.join(format!("{name}.{locale}.html"));
        match tokio::fs::read_to_string(&path).await {
            Ok(html) => return Ok(Some(LegalText { locale, html })),
            Err(error) if error.kind() == ErrorKind::NotFound => {}
            Err(error) => return Err(error).context(format!("cannot read {}", path.display())),
        }
    }
    Ok(None)
}

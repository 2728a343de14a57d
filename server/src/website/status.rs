//! Pages with one message: the outcome of a form, or an error.

use askama::Template;
use axum::extract::Request;
use axum::http::header::{ACCEPT, CONTENT_TYPE, RETRY_AFTER};
use axum::http::{HeaderValue, StatusCode};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};

use super::page::{Page, render_page};

#[derive(Template)]
#[template(path = "website/status.html")]
pub struct StatusPage {
    page: Page,
    status: StatusCode,
    icon: &'static str,
    /// The translation group that holds `title` and `body`.
    text_group: &'static str,
    subject: Option<String>,
    action_key: &'static str,
    action_link: String,
}

impl StatusPage {
    pub fn new(
        page: Page,
        status: StatusCode,
        icon: &'static str,
        text_group: &'static str,
    ) -> Self {
        Self {
            page,
            status,
            icon,
            text_group,
            subject: None,
            action_key: "action.open_app",
            action_link: "lagepunkt://".to_owned(),
        }
    }

    /// Names what the message is about.
    pub fn with_subject(self, subject: String) -> Self {
        Self {
            subject: Some(subject),
            ..self
        }
    }

    /// Makes the button lead to `path` instead of the app.
    pub fn with_action(self, action_key: &'static str, path: &str) -> Self {
        Self {
            action_key,
            action_link: self.page.build_link(path),
            ..self
        }
    }
}

impl IntoResponse for StatusPage {
    fn into_response(self) -> Response {
        render_page(self.status, &self)
    }
}

/// Replaces the body of an error with a page when the client asks for HTML.
pub async fn render_errors_for_browsers(request: Request, next: Next) -> Response {
    if !contains_html_type(request.headers().get(ACCEPT)) {
        return next.run(request).await;
    }
    let page = Page::new(request.method(), request.uri(), request.headers());
    let response = next.run(request).await;
    let status = response.status();
    if status < StatusCode::BAD_REQUEST || contains_html_type(response.headers().get(CONTENT_TYPE))
    {
        return response;
    }
    let (icon, text_group) = match status {
        StatusCode::NOT_FOUND => ("map-search-outline", "status.not_found"),
        StatusCode::TOO_MANY_REQUESTS => ("timer-sand", "status.rate_limited"),
        _ => ("alert-outline", "status.failed"),
    };
    let retry_after = response.headers().get(RETRY_AFTER).cloned();
    let headers = retry_after.map(|value| [(RETRY_AFTER, value)]);
    (headers, StatusPage::new(page, status, icon, text_group)).into_response()
}

fn contains_html_type(header: Option<&HeaderValue>) -> bool {
    header.is_some_and(|value| value.to_str().is_ok_and(|text| text.contains("text/html")))
}

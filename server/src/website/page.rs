use std::convert::Infallible;

use askama::Template;
use axum::extract::FromRequestParts;
use axum::http::header::{self, HeaderName};
use axum::http::request::Parts;
use axum::http::{HeaderMap, Method, StatusCode, Uri};
use axum::response::{Html, IntoResponse, Response};
use url::form_urlencoded;

use crate::error::ApiError;
use crate::locale::Locale;

const LANGUAGE_PARAMETER: &str = "lang";
const PAGE_HEADERS: [(HeaderName, &str); 4] = [
    (
        header::CONTENT_SECURITY_POLICY,
        "default-src 'self'; img-src 'self' https:; script-src 'none'; object-src 'none'; \
         base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
    ),
    // The URL of the reset page holds a token.
    (header::REFERRER_POLICY, "no-referrer"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    (header::CACHE_CONTROL, "private, no-cache"),
];

/// What the layout of every page needs from the request.
pub struct Page {
    pub locale: Locale,
    /// The same page in the other language. The response to a form has no such URL.
    pub language_link: Option<String>,
}

impl Page {
    pub fn new(method: &Method, uri: &Uri, headers: &HeaderMap) -> Self {
        let parameters = form_urlencoded::parse(uri.query().unwrap_or_default().as_bytes());
        let (languages, other_parameters): (Vec<_>, Vec<_>) =
            parameters.partition(|(name, _)| name == LANGUAGE_PARAMETER);
        let locale = languages
            .iter()
            .find_map(|(_, language)| language.parse().ok())
            .or_else(|| find_accepted_locale(headers))
            .unwrap_or_default();
        let other_locale = locale.select(Locale::En, Locale::De);
        let query = form_urlencoded::Serializer::new(String::new())
            .extend_pairs(other_parameters)
            .append_pair(LANGUAGE_PARAMETER, other_locale.as_ref())
            .finish();
        Self {
            locale,
            language_link: (method == Method::GET).then(|| format!("?{query}")),
        }
    }

    pub fn translate(&self, key: &str) -> String {
        self.locale.translate(key)
    }

    /// Translates the key `name` of `group`.
    pub fn translate_group_key(&self, group: &str, name: &str) -> String {
        self.translate(&format!("{group}.{name}"))
    }

    /// Returns a link to `path` that keeps the page's language.
    pub fn build_link(&self, path: &str) -> String {
        format!("{path}?{LANGUAGE_PARAMETER}={}", self.locale)
    }
}

impl<S: Sync> FromRequestParts<S> for Page {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Infallible> {
        Ok(Self::new(&parts.method, &parts.uri, &parts.headers))
    }
}

fn find_accepted_locale(headers: &HeaderMap) -> Option<Locale> {
    let header = headers.get(header::ACCEPT_LANGUAGE)?.to_str().ok()?;
    accept_language::parse(header)
        .iter()
        .find_map(|tag| tag.split('-').next()?.parse().ok())
}

pub fn render_page(status: StatusCode, template: &impl Template) -> Response {
    match template.render() {
        Ok(html) => (status, PAGE_HEADERS, Html(html)).into_response(),
        Err(error) => ApiError::Internal(error.into()).into_response(),
    }
}

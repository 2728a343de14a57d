//! Joins API, website and media files, and wraps them in the shared middleware.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::handler::HandlerWithoutStateExt;
use axum::http::header;
use axum::middleware::{self, Next};
use axum::response::Response;
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::cors::{AllowMethods, CorsLayer};
use tower_http::services::ServeDir;
use tower_http::trace::TraceLayer;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::openapi::{build_api_router, build_rate_limited_api_router};
use crate::state::AppState;
use crate::website;

const MAX_BODY_BYTES: usize = 64 * 1024;
/// Below the app's timeout of 8 s, so that a frozen database reaches the user as a 503.
const REQUEST_DEADLINE: Duration = Duration::from_secs(6);
const CORS_MAX_AGE: Duration = Duration::from_hours(1);

pub fn build_router(state: AppState) -> Router {
    let rate_limited_router = Router::from(build_rate_limited_api_router())
        .merge(website::build_router())
        .route_layer(state.rate_limiter.create_layer());
    let mut router = Router::from(build_api_router()).merge(rate_limited_router);
    if let Some(media_directory) = &state.config.media_directory {
        let media = ServeDir::new(media_directory)
            .append_index_html_on_directories(false)
            .fallback(reject_unknown_route.into_service());
        router = router.nest_service("/media", media);
    }
    let cors = CorsLayer::new()
        .allow_origin(state.config.cors_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::DATE, header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE);
    router
        .fallback(reject_unknown_route)
        .method_not_allowed_fallback(reject_unknown_method)
        // The first layer is the outermost. One call boxes the stack once, not once per layer.
        .layer((
            TraceLayer::new_for_http().make_span_with(create_request_span),
            cors,
            CompressionLayer::new().quality(CompressionLevel::Fastest),
            middleware::from_fn(website::render_errors_for_browsers),
            middleware::from_fn(enforce_deadline),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ))
        .with_state(state)
}

/// Records the matched route only, because a URI can hold a search text or a token.
fn create_request_span(request: &Request) -> tracing::Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn enforce_deadline(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_DEADLINE, next.run(request))
        .await
        .map_err(|_| {
            ApiError::new(
                ErrorCode::ServiceUnavailable,
                format!("request exceeded the deadline of {REQUEST_DEADLINE:?}"),
            )
        })
}

async fn reject_unknown_route() -> ApiError {
    ApiError::new(ErrorCode::NotFound, "no route matches the request path")
}

async fn reject_unknown_method() -> ApiError {
    ApiError::new(
        ErrorCode::MethodNotAllowed,
        "the route does not support the request method",
    )
}

//! The API's routes together with their OpenAPI document.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_axum::router::OpenApiRouter;

use crate::error::ErrorBody;
use crate::events::ServerEvent;
use crate::state::AppState;
use crate::{account, auth, events, favourites, feedback, geocode, health, orders, search};

#[derive(OpenApi)]
#[openapi(
    info(title = "Lagepunkt API"),
    components(schemas(ErrorBody, ServerEvent))
)]
struct ApiDocument;

pub fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(health::build_router())
        .merge(search::build_router())
        .merge(geocode::build_router())
        .merge(auth::build_router())
        .merge(account::build_router())
        .merge(favourites::build_router())
        .merge(orders::build_router())
        .merge(events::build_router())
}

/// The routes on which a guest can write, which need a rate limit.
pub fn build_rate_limited_api_router() -> OpenApiRouter<AppState> {
    auth::build_guest_router().merge(feedback::build_router())
}

/// Returns the content of `openapi.json`.
pub fn render_openapi_json() -> serde_json::Result<String> {
    let mut document = build_api_router()
        .merge(build_rate_limited_api_router())
        .into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("The request failed, and `code` names the reason")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}

//! Static files, compiled into the binary so that it deploys as one file.

use axum::Router;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::routing::{MethodRouter, get};

use crate::state::AppState;

const STYLESHEET: &str = concat!(
    include_str!("../../assets/tokens.css"),
    include_str!("../../assets/base.css"),
    include_str!("../../assets/form.css"),
    include_str!("../../assets/expose.css"),
    include_str!("../../assets/expose-sections.css"),
);
const FONT: &[u8] = include_bytes!("../../assets/inter-latin.woff2");
const LOGO: &[u8] = include_bytes!("../../assets/logo.svg");
const ICONS: &[u8] = include_bytes!("../../assets/icons.svg");
const GERMANY_MAP: &[u8] = include_bytes!("../../assets/germany.svg");
const SVG_TYPE: &str = "image/svg+xml";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(
            "/assets/site.css",
            build_asset_route("text/css", STYLESHEET.as_bytes()),
        )
        .route(
            "/assets/inter-latin.woff2",
            build_asset_route("font/woff2", FONT),
        )
        .route("/assets/logo.svg", build_asset_route(SVG_TYPE, LOGO))
        .route("/assets/icons.svg", build_asset_route(SVG_TYPE, ICONS))
        .route(
            "/assets/germany.svg",
            build_asset_route(SVG_TYPE, GERMANY_MAP),
        )
}

fn build_asset_route(content_type: &'static str, content: &'static [u8]) -> MethodRouter<AppState> {
    let headers = [
        (CONTENT_TYPE, content_type),
        (CACHE_CONTROL, "public, max-age=3600"),
    ];
    get((headers, content))
}

use axum::http::StatusCode;
use lagepunkt_server::openapi::render_openapi_json;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;

#[test]
fn committed_openapi_file_is_current() {
    assert!(
        render_openapi_json().unwrap() == include_str!("../../openapi.json"),
        "server/openapi.json is outdated: run `npm run generate:api`"
    );
}

#[sqlx::test]
async fn health_reports_an_available_database(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/health").await;

    response.assert_json(&json!({ "database": "available" }));
}

#[sqlx::test]
async fn unknown_route_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/unknown").await;

    response.assert_status_not_found();
    assert_eq!(response.json::<Value>()["code"], "not_found");
}

#[sqlx::test]
async fn unsupported_method_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.delete("/health").await;

    response.assert_status(StatusCode::METHOD_NOT_ALLOWED);
    assert_eq!(response.json::<Value>()["code"], "method_not_allowed");
}

#[sqlx::test]
async fn malformed_json_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let request = app.server.post("/listings/within").text(r#"{"page": NaN}"#);
    let response = request.content_type("application/json").await;

    response.assert_status_bad_request();
    assert_eq!(response.json::<Value>()["code"], "malformed_input");
}

#[sqlx::test]
async fn body_above_64_kb_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let body = json!({ "q": "a".repeat(64 * 1024) });

    let response = app.server.post("/listings/within").json(&body).await;

    response.assert_status(StatusCode::PAYLOAD_TOO_LARGE);
    assert_eq!(response.json::<Value>()["code"], "payload_too_large");
}

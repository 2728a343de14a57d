use lagepunkt_server::openapi::render_openapi_json;
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::errors::assert_error;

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

    assert_error(&response, 404, "not_found");
}

#[sqlx::test]
async fn unsupported_method_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.delete("/health").await;

    assert_error(&response, 405, "method_not_allowed");
}

#[sqlx::test]
async fn malformed_json_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let request = app.server.post("/listings/within").text(r#"{"page": NaN}"#);
    let response = request.content_type("application/json").await;

    assert_error(&response, 400, "malformed_input");
}

#[sqlx::test]
async fn body_above_64_kb_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let body = json!({ "q": "a".repeat(64 * 1024) });

    let response = app.server.post("/listings/within").json(&body).await;

    assert_error(&response, 413, "payload_too_large");
}

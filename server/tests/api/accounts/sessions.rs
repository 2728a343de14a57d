use lagepunkt_server::openapi::render_openapi_json;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::errors::assert_error;
use crate::support::users::EMAIL;

const AFTER_179_DAYS: &str = "2027-07-09T09:00:00Z";
const AFTER_180_DAYS: &str = "2027-07-10T09:00:00Z";

/// Returns the method and path of each operation that the OpenAPI document marks as signed-in.
fn list_protected_operations() -> Vec<(String, String)> {
    let document: Value = render_openapi_json().unwrap().parse().unwrap();
    let id = Uuid::nil().to_string();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            if operation["security"] == json!([{ "bearer": [] }]) {
                let path = path.replace("{id}", &id).replace("{listingId}", &id);
                operations.push((method.to_uppercase(), path));
            }
        }
    }
    assert!(!operations.is_empty());
    operations
}

#[sqlx::test]
async fn every_protected_route_rejects_a_guest(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for (method, path) in list_protected_operations() {
        let response = app.server.method(method.parse().unwrap(), &path).await;

        assert_error(&response, 401, "unauthorized");
    }
}

#[sqlx::test]
async fn rejects_a_token_signed_with_another_secret(pool: PgPool) {
    let (_, user) = TestApp::start_with_user(&pool).await;
    let app = TestApp::start_with(&pool, |config, _| config.jwt_secret.push('2')).await;

    assert_error(&app.get_account(&user).await, 401, "unauthorized");
}

#[sqlx::test]
async fn sign_out_ends_only_its_own_session(pool: PgPool) {
    let (app, phone) = TestApp::start_with_user(&pool).await;
    let tablet = app.sign_in(EMAIL).await;

    app.sign_out(&phone).await;

    app.get_account(&phone).await.assert_status_unauthorized();
    app.get_account(&tablet).await.assert_status_ok();
}

#[sqlx::test]
async fn session_ends_after_180_days_without_use(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    app.set_time(AFTER_180_DAYS);

    app.get_account(&user).await.assert_status_unauthorized();
}

#[sqlx::test]
async fn use_restarts_the_idle_timeout(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    app.set_time(AFTER_179_DAYS);
    app.get_account(&user).await;

    app.set_time(AFTER_180_DAYS);

    app.get_account(&user).await.assert_status_ok();
}

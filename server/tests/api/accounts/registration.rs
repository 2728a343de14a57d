use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::merge_objects;
use crate::support::errors::{assert_error, assert_invalid_field};
use crate::support::users::{EMAIL, PASSWORD};

async fn post_registration(app: &TestApp, overrides: Value) -> TestResponse {
    let body = merge_objects(json!({ "email": EMAIL, "password": PASSWORD }), overrides);
    app.server.post("/auth/register").json(&body).await
}

#[sqlx::test]
async fn returns_the_new_user(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let profile =
        json!({ "email": EMAIL, "company": "Nordkorn", "role": "Einkauf", "locale": "en" });

    let response = post_registration(&app, profile.clone()).await;

    response.assert_status(StatusCode::CREATED);
    response.assert_json_contains(&json!({ "user": profile }));
}

#[sqlx::test]
async fn stores_the_password_as_an_argon2id_hash(pool: PgPool) {
    TestApp::start_with_user(&pool).await;

    let query = sqlx::query_scalar("SELECT password_hash FROM users");
    let hash: String = query.fetch_one(&pool).await.unwrap();

    assert!(hash.starts_with("$argon2id$"));
}

#[sqlx::test]
async fn rejects_a_taken_address_in_another_spelling(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    let response = post_registration(&app, json!({ "email": " Anna@Example.com " })).await;

    assert_error(&response, 409, "email_taken");
}

#[sqlx::test]
async fn rejects_an_undeliverable_address(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let addresses = [
        "",
        "anna",
        "anna@example",
        "anna..b@example.com",
        "Anna <anna@example.com>",
        "anna@example.com\r\nben@example.com",
    ];

    for email in addresses {
        let response = post_registration(&app, json!({ "email": email })).await;

        assert_invalid_field(&response, "email");
    }
}

#[sqlx::test]
async fn accepts_a_password_of_8_to_256_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for length in [8, 256] {
        let body =
            json!({ "email": format!("{length}@example.com"), "password": "ü".repeat(length) });

        post_registration(&app, body).await.assert_status_success();
    }
}

#[sqlx::test]
async fn rejects_a_password_outside_8_to_256_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for length in [7, 257] {
        let response = post_registration(&app, json!({ "password": "ü".repeat(length) })).await;

        assert_invalid_field(&response, "password");
    }
}

#[sqlx::test]
async fn stores_a_domain_with_an_umlaut_in_punycode(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = post_registration(&app, json!({ "email": "anna@Müller.example" })).await;

    response.assert_json_contains(&json!({ "user": { "email": "anna@xn--mller-kva.example" } }));
}

use axum::http::Method;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::errors::assert_invalid_field;
use crate::support::users::TestUser;

const PROVIDER_PROFILE_PATH: &str = "/account/provider-profile";

pub async fn patch_account(app: &TestApp, user: &TestUser, update: Value) -> TestResponse {
    app.request_as(user, Method::PATCH, "/account")
        .json(&update)
        .await
}

pub fn build_provider_profile(industry: &str) -> Value {
    json!({ "industries": [industry], "services": ["customs"], "processes": ["cold_chain"] })
}

pub async fn put_provider_profile(app: &TestApp, user: &TestUser, industry: &str) -> TestResponse {
    app.request_as(user, Method::PUT, PROVIDER_PROFILE_PATH)
        .json(&build_provider_profile(industry))
        .await
}

pub async fn get_provider_profile(app: &TestApp, user: &TestUser) -> Value {
    app.request_as(user, Method::GET, PROVIDER_PROFILE_PATH)
        .await
        .json()
}

#[sqlx::test]
async fn update_keeps_the_absent_fields(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    patch_account(
        &app,
        &user,
        json!({ "company": "Nordkorn", "locale": "en" }),
    )
    .await;

    patch_account(&app, &user, json!({ "role": "Einkauf" })).await;

    app.get_account(&user).await.assert_json(&json!({
        "id": user.id, "email": "anna@example.com", "company": "Nordkorn", "role": "Einkauf",
        "locale": "en", "createdAt": "2027-01-11T09:00:00Z",
    }));
}

#[sqlx::test]
async fn null_or_blank_text_clears_a_field(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    patch_account(
        &app,
        &user,
        json!({ "company": "Nordkorn", "role": "Einkauf" }),
    )
    .await;

    let response = patch_account(&app, &user, json!({ "company": null, "role": " " })).await;

    response.assert_json_contains(&json!({ "company": null, "role": null }));
}

#[sqlx::test]
async fn rejects_a_company_above_120_characters(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    let response = patch_account(&app, &user, json!({ "company": "x".repeat(121) })).await;

    assert_invalid_field(&response, "company");
}

#[sqlx::test]
async fn provider_profile_starts_empty(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    let profile = get_provider_profile(&app, &user).await;

    assert_eq!(
        profile,
        json!({ "industries": [], "services": [], "processes": [] })
    );
}

#[sqlx::test]
async fn saving_replaces_the_provider_profile(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    put_provider_profile(&app, &user, "pharma").await;

    put_provider_profile(&app, &user, "food").await;

    assert_eq!(
        get_provider_profile(&app, &user).await,
        build_provider_profile("food")
    );
}

#[sqlx::test]
async fn rejects_an_unknown_industry(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    let response = put_provider_profile(&app, &user, "mining").await;

    assert_invalid_field(&response, "industries[0]");
}

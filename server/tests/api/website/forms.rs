use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::merge_objects;
use crate::support::database::find_tables_containing;
use crate::support::mail::NEW_PASSWORD;
use crate::support::users::{EMAIL, PASSWORD};

async fn submit_form(app: &TestApp, path: &str, overrides: Value) -> TestResponse {
    let form = merge_objects(json!({ "email": EMAIL, "password": PASSWORD }), overrides);
    app.server.post(path).form(&form).await
}

#[sqlx::test]
async fn user_registered_on_the_website_signs_in_to_the_app(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    submit_form(
        &app,
        "/register?lang=en",
        json!({ "company": "Nordkorn", "role": "" }),
    )
    .await
    .assert_text_contains("Your account is ready");

    let account = app.get_account(&app.sign_in(EMAIL).await).await;
    account.assert_json_contains(&json!({ "company": "Nordkorn", "role": null, "locale": "en" }));
}

#[sqlx::test]
async fn registration_shows_each_field_error(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let long_text = "x".repeat(121);
    let form =
        json!({ "email": "anna", "password": "kurz", "company": long_text, "role": long_text });

    let response = submit_form(&app, "/register", form).await;

    response.assert_status_unprocessable_entity();
    for field in ["email", "password", "company", "role"] {
        response.assert_text_contains(format!(r#"id="{field}-message""#));
    }
}

#[sqlx::test]
async fn registration_reports_a_taken_address(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    let response = submit_form(&app, "/register", json!({})).await;

    response.assert_text_contains("Zu dieser Adresse gibt es schon ein Konto.");
}

#[sqlx::test]
async fn refused_form_keeps_the_typed_text_except_the_password(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = submit_form(
        &app,
        "/register",
        json!({ "email": "anna", "company": "\"Nord\" <Ost>" }),
    )
    .await;

    response.assert_text_contains(r#"value="&#34;Nord&#34; &#60;Ost&#62;""#);
    assert!(!response.text().contains(PASSWORD));
}

#[sqlx::test]
async fn control_character_in_a_company_becomes_a_space(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    submit_form(&app, "/register", json!({ "company": "Nord\0Ost" })).await;

    assert_eq!(find_tables_containing(&pool, "Nord Ost").await, ["users"]);
}

#[sqlx::test]
async fn forgot_password_form_mails_a_link(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    submit_form(&app, "/forgot-password", json!({}))
        .await
        .assert_status_ok();

    assert_eq!(app.deliver_mails().await[0].to, EMAIL);
}

#[sqlx::test]
async fn opening_the_reset_link_does_not_consume_it(pool: PgPool) {
    let (app, token) = TestApp::start_with_reset_token(&pool).await;

    app.server
        .get(&format!("/reset-password?token={token}"))
        .expect_success()
        .await;

    app.submit_reset_form(&token, NEW_PASSWORD)
        .await
        .assert_text_contains("Passwort geändert");
}

#[sqlx::test]
async fn too_short_password_does_not_consume_the_reset_link(pool: PgPool) {
    let (app, token) = TestApp::start_with_reset_token(&pool).await;

    app.submit_reset_form(&token, "kurz")
        .await
        .assert_text_contains("8 bis 256 Zeichen");

    app.submit_reset_form(&token, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn invalid_reset_link_offers_a_new_one(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/reset-password?token=unknown").await;

    response
        .assert_status(StatusCode::GONE)
        .assert_text_contains(r#"href="/forgot-password?lang=de""#);
}

#[sqlx::test]
async fn deletion_form_deletes_the_account(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    let response = submit_form(&app, "/delete-account", json!({ "confirmation": true })).await;

    response.assert_text_contains("Ihr Konto wurde gelöscht");
    assert!(find_tables_containing(&pool, EMAIL).await.is_empty());
}

#[sqlx::test]
async fn deletion_needs_the_confirmation(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    let response = submit_form(&app, "/delete-account", json!({})).await;

    response.assert_text_contains("Bitte bestätigen Sie die Löschung.");
    app.get_account(&user).await.assert_status_ok();
}

#[sqlx::test]
async fn deletion_needs_the_password(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    let form = json!({ "confirmation": true, "password": "wrong" });

    let response = submit_form(&app, "/delete-account", form).await;

    response.assert_text_contains("Passwort stimmt nicht.");
    app.get_account(&user).await.assert_status_ok();
}

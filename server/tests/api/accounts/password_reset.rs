use axum::http::{Method, StatusCode};
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::database::find_tables_containing;
use crate::support::mail::NEW_PASSWORD;
use crate::support::users::{EMAIL, OTHER_EMAIL, PASSWORD};

async fn assert_token_invalid(app: &TestApp, token: &str) {
    let response = app.submit_reset_form(token, "unused-password").await;
    response.assert_status(StatusCode::GONE);
}

#[sqlx::test]
async fn mails_a_link_to_the_website(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    app.request_reset(EMAIL).await;

    let mail = app.deliver_mails().await.remove(0);
    assert_eq!(mail.to, EMAIL);
    assert!(
        mail.text
            .contains("\nhttps://lagepunkt.example.com/reset-password?token=")
    );
}

#[sqlx::test]
async fn mail_is_in_the_language_of_the_user(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    app.request_as(&user, Method::PATCH, "/account")
        .json(&json!({ "locale": "en" }))
        .await;

    app.request_reset(EMAIL).await;

    let mail = app.deliver_mails().await.remove(0);
    assert_eq!(mail.subject, "New password for Lagepunkt");
    assert!(mail.text.starts_with("Hello,") && mail.text.contains("&lang=en\n"));
}

#[sqlx::test]
async fn accepts_an_unknown_address_without_a_mail(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.request_reset(OTHER_EMAIL).await;

    response.assert_status(StatusCode::ACCEPTED);
    assert!(app.deliver_mails().await.is_empty());
}

#[sqlx::test]
async fn sends_three_mails_an_hour(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    for time in ["2027-01-11T09:00:00Z", "2027-01-11T10:00:00Z"] {
        app.set_time(time);
        for _ in 0..4 {
            app.request_reset(EMAIL)
                .await
                .assert_status(StatusCode::ACCEPTED);
        }

        assert_eq!(app.deliver_mails().await.len(), 3);
    }
}

#[sqlx::test]
async fn replaces_the_password(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    app.reset_password(EMAIL).await;

    app.post_credentials(EMAIL, PASSWORD)
        .await
        .assert_status_unauthorized();
    app.post_credentials(EMAIL, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn ends_every_session(pool: PgPool) {
    let (app, phone) = TestApp::start_with_user(&pool).await;
    let tablet = app.sign_in(EMAIL).await;

    app.reset_password(EMAIL).await;

    for device in [phone, tablet] {
        app.get_account(&device).await.assert_status_unauthorized();
    }
}

#[sqlx::test]
async fn token_works_once_under_concurrent_requests(pool: PgPool) {
    let (app, token) = TestApp::start_with_reset_token(&pool).await;

    let (first, second) = tokio::join!(
        app.submit_reset_form(&token, "first-password"),
        app.submit_reset_form(&token, "second-password"),
    );

    let mut statuses = [first.status_code(), second.status_code()];
    statuses.sort();
    assert_eq!(statuses, [StatusCode::OK, StatusCode::GONE]);
}

#[sqlx::test]
async fn invalidates_the_other_tokens_of_the_user(pool: PgPool) {
    let (app, earlier_token) = TestApp::start_with_reset_token(&pool).await;

    app.reset_password(EMAIL).await;

    assert_token_invalid(&app, &earlier_token).await;
}

#[sqlx::test]
async fn token_expires_after_one_hour(pool: PgPool) {
    let (app, token) = TestApp::start_with_reset_token(&pool).await;

    app.set_time("2027-01-11T10:00:00Z");

    assert_token_invalid(&app, &token).await;
}

#[sqlx::test]
async fn database_keeps_only_the_hash_of_a_mailed_token(pool: PgPool) {
    let (_, token) = TestApp::start_with_reset_token(&pool).await;

    let query = sqlx::query_scalar("SELECT token_hash = sha256($1) FROM password_resets");
    let is_hashed: bool = query.bind(token.as_bytes()).fetch_one(&pool).await.unwrap();

    assert!(is_hashed);
    assert!(find_tables_containing(&pool, &token).await.is_empty());
}

#[sqlx::test]
async fn sends_no_mail_after_its_token_has_expired(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;
    app.request_reset(EMAIL).await;

    app.set_time("2027-01-11T10:00:00Z");

    assert!(app.deliver_mails().await.is_empty());
}

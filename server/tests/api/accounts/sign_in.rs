use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::errors::assert_error;
use crate::support::mail::NEW_PASSWORD;
use crate::support::users::{EMAIL, OTHER_EMAIL, PASSWORD};

async fn fail_sign_ins(app: &TestApp, count: usize) {
    for _ in 0..count {
        let response = app.post_credentials(EMAIL, "wrong").await;
        assert_error(&response, 401, "invalid_credentials");
    }
}

async fn start_with_locked_account(pool: &PgPool) -> TestApp {
    let (app, _) = TestApp::start_with_user(pool).await;
    fail_sign_ins(&app, 10).await;
    app
}

#[sqlx::test]
async fn ignores_case_and_spaces_around_the_address(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    assert_eq!(app.sign_in(" Anna@Example.com ").await.id, user.id);
}

#[sqlx::test]
async fn accepts_a_password_with_a_decomposed_umlaut(pool: PgPool) {
    let (app, token) = TestApp::start_with_reset_token(&pool).await;
    app.submit_reset_form(&token, "Münsterland").await;

    let response = app.post_credentials(EMAIL, "Mu\u{308}nsterland").await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn answers_an_unknown_address_like_a_wrong_password(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;

    let unknown_address = app.post_credentials(OTHER_EMAIL, PASSWORD).await;
    let wrong_password = app.post_credentials(EMAIL, "wrong").await;

    assert_error(&unknown_address, 401, "invalid_credentials");
    assert_eq!(unknown_address.text(), wrong_password.text());
}

#[sqlx::test]
async fn succeeds_after_nine_failures(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;
    fail_sign_ins(&app, 9).await;

    app.post_credentials(EMAIL, PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn ten_failures_lock_the_account_on_every_process(pool: PgPool) {
    start_with_locked_account(&pool).await;
    let other_process = TestApp::start(&pool).await;
    other_process.set_time("2027-01-11T09:14:00Z");

    let response = other_process.post_credentials(EMAIL, PASSWORD).await;

    assert_error(&response, 429, "rate_limited");
    response.assert_header("retry-after", "60");
}

#[sqlx::test]
async fn lockout_ends_after_15_minutes(pool: PgPool) {
    let app = start_with_locked_account(&pool).await;

    app.set_time("2027-01-11T09:15:00Z");

    app.post_credentials(EMAIL, PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn lockout_ends_with_a_password_reset(pool: PgPool) {
    let app = start_with_locked_account(&pool).await;

    app.reset_password(EMAIL).await;

    app.post_credentials(EMAIL, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn lockout_affects_no_other_account(pool: PgPool) {
    let app = start_with_locked_account(&pool).await;
    app.create_test_user(OTHER_EMAIL).await;

    app.post_credentials(OTHER_EMAIL, PASSWORD)
        .await
        .assert_status_ok();
}

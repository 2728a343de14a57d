use axum::http::StatusCode;
use axum_test::TestRequest;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::merge_objects;
use crate::support::database::find_tables_containing;
use crate::support::errors::assert_invalid_field;
use crate::support::users::{EMAIL, OTHER_EMAIL};

const TEXT: &str = "Fehlt der Park <Süd> & Ost?";

fn post_feedback(app: &TestApp, overrides: Value) -> TestRequest {
    let body = merge_objects(json!({ "subject": "Frage", "text": TEXT }), overrides);
    app.server.post("/feedback").json(&body)
}

#[sqlx::test]
async fn recipient_is_the_operator(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/feedback/recipient").await;

    response.assert_json(&json!({ "email": "operator@example.com" }));
}

#[sqlx::test]
async fn mails_the_text_of_a_guest_to_the_operator(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    post_feedback(&app, json!({}))
        .await
        .assert_status(StatusCode::ACCEPTED);

    let mail = app.deliver_mails().await.remove(0);
    assert_eq!([mail.to, mail.text], ["operator@example.com", TEXT]);
}

#[sqlx::test]
async fn text_stays_stored_after_the_mail_is_sent(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    post_feedback(&app, json!({})).await;

    app.deliver_mails().await;

    assert_eq!(find_tables_containing(&pool, TEXT).await, ["feedback"]);
}

#[sqlx::test]
async fn reply_goes_to_the_given_address(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    post_feedback(&app, json!({ "email": OTHER_EMAIL }))
        .authorization_bearer(&user.token)
        .await;

    assert_eq!(
        app.deliver_mails().await[0].reply_to.as_deref(),
        Some(OTHER_EMAIL)
    );
}

#[sqlx::test]
async fn reply_address_defaults_to_the_account(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    post_feedback(&app, json!({}))
        .authorization_bearer(&user.token)
        .await;

    assert_eq!(
        app.deliver_mails().await[0].reply_to.as_deref(),
        Some(EMAIL)
    );
}

#[sqlx::test]
async fn subject_becomes_one_line(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    post_feedback(&app, json!({ "subject": "Frage\r\nCc: Team" })).await;

    assert_eq!(
        app.deliver_mails().await[0].subject,
        "[Lagepunkt Feedback] Frage Cc: Team"
    );
}

#[sqlx::test]
async fn accepts_a_text_of_10000_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = post_feedback(&app, json!({ "text": "ü".repeat(10_000) })).await;

    response.assert_status_success();
}

#[sqlx::test]
async fn names_the_invalid_field(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let cases = [
        ("text", "x".repeat(10_001)),
        ("text", " \n".to_owned()),
        ("subject", "x".repeat(201)),
        ("subject", String::new()),
        ("email", "anna".to_owned()),
    ];

    for (field, value) in cases {
        assert_invalid_field(&post_feedback(&app, json!({ field: value })).await, field);
    }
}

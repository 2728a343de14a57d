use axum::http::Method;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::users::{EMAIL, OTHER_EMAIL, TestUser};

/// Returns the session of the token `phone`. The same user also has the token `tablet`.
async fn start_with_two_devices(pool: &PgPool) -> (TestApp, TestUser) {
    let (app, user) = TestApp::start_with_user(pool).await;
    app.register_push_token(&user, "phone").await;
    app.register_push_token(&app.sign_in(EMAIL).await, "tablet")
        .await;
    (app, user)
}

async fn list_push_tokens(pool: &PgPool, user_id: Uuid) -> Vec<String> {
    let statement = "SELECT token FROM push_tokens JOIN sessions ON id = session_id
                     WHERE user_id = $1 ORDER BY token";
    sqlx::query_scalar(statement)
        .bind(user_id)
        .fetch_all(pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn new_token_replaces_that_of_the_session(pool: PgPool) {
    let (app, user) = start_with_two_devices(&pool).await;

    app.register_push_token(&user, "renewed").await;

    assert_eq!(
        list_push_tokens(&pool, user.id).await,
        ["renewed", "tablet"]
    );
}

#[sqlx::test]
async fn registering_a_token_again_moves_it(pool: PgPool) {
    let (app, user) = start_with_two_devices(&pool).await;
    let other_user = app.create_test_user(OTHER_EMAIL).await;

    app.register_push_token(&other_user, "phone").await;

    assert_eq!(list_push_tokens(&pool, other_user.id).await, ["phone"]);
    assert_eq!(list_push_tokens(&pool, user.id).await, ["tablet"]);
}

#[sqlx::test]
async fn sign_out_removes_the_token_of_the_session(pool: PgPool) {
    let (app, user) = start_with_two_devices(&pool).await;

    app.sign_out(&user).await;

    assert_eq!(list_push_tokens(&pool, user.id).await, ["tablet"]);
}

#[sqlx::test]
async fn delete_removes_the_token_of_the_session(pool: PgPool) {
    let (app, user) = start_with_two_devices(&pool).await;

    app.request_as(&user, Method::DELETE, "/account/push-token")
        .await;

    assert_eq!(list_push_tokens(&pool, user.id).await, ["tablet"]);
}

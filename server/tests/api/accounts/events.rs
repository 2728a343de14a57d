use lagepunkt_server::events::{ServerEvent, publish_event};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::errors::assert_error;
use crate::support::favourites::EARLIER_TIME;
use crate::support::socket::EventClient;
use crate::support::users::{EMAIL, OTHER_EMAIL, TestUser};

const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;
const POLICY_CLOSE_CODE: u16 = 1008;

/// The client is connected to a second server, which shares only the database with the first.
async fn start_with_client(pool: &PgPool) -> (TestApp, TestUser, EventClient) {
    let (app, user) = TestApp::start_with_user(pool).await;
    let other_process = TestApp::start(pool).await;
    other_process.start_event_listener().await;
    let client = other_process.subscribe_to_events(&user).await;
    (app, user, client)
}

/// Events arrive in order, so a new event coming first shows that none was pending.
async fn assert_no_pending_frame(pool: &PgPool, user: &TestUser, client: &mut EventClient) {
    publish_event(pool, &[user.id], ServerEvent::OrdersChanged)
        .await
        .unwrap();
    assert_eq!(client.receive_event_type().await, "orders_changed");
}

#[sqlx::test]
async fn added_favourite_reaches_a_device_on_another_process(pool: PgPool) {
    let (app, _, mut client) = start_with_client(&pool).await;

    app.add_favourite(&app.sign_in(EMAIL).await, "a", EARLIER_TIME)
        .await;

    assert_eq!(client.receive_event_type().await, "favourites_changed");
}

#[sqlx::test]
async fn change_of_another_user_sends_no_event(pool: PgPool) {
    let (app, user, mut client) = start_with_client(&pool).await;
    let other_user = app.create_test_user(OTHER_EMAIL).await;

    app.add_favourite(&other_user, "a", EARLIER_TIME).await;

    assert_no_pending_frame(&pool, &user, &mut client).await;
}

#[sqlx::test]
async fn sign_out_closes_the_socket(pool: PgPool) {
    let (app, user, mut client) = start_with_client(&pool).await;

    app.sign_out(&user).await;

    assert_eq!(client.receive_close_code().await, UNAUTHORIZED_CLOSE_CODE);
}

#[sqlx::test]
async fn sign_out_of_another_device_keeps_the_socket_open(pool: PgPool) {
    let (app, user, mut client) = start_with_client(&pool).await;

    app.sign_out(&app.sign_in(EMAIL).await).await;

    assert_no_pending_frame(&pool, &user, &mut client).await;
}

#[sqlx::test]
async fn password_reset_closes_the_socket(pool: PgPool) {
    let (app, _, mut client) = start_with_client(&pool).await;

    app.reset_password(EMAIL).await;

    assert_eq!(client.receive_close_code().await, UNAUTHORIZED_CLOSE_CODE);
}

#[sqlx::test]
async fn account_deletion_closes_the_socket(pool: PgPool) {
    let (app, user, mut client) = start_with_client(&pool).await;

    app.delete_account(&user).await;

    assert_eq!(client.receive_close_code().await, UNAUTHORIZED_CLOSE_CODE);
}

#[sqlx::test]
async fn invalid_token_closes_the_socket(pool: PgPool) {
    let mut client = TestApp::start(&pool).await.open_socket().await;

    client.send_token("invalid").await;

    assert_eq!(client.receive_close_code().await, UNAUTHORIZED_CLOSE_CODE);
}

#[sqlx::test]
async fn missing_token_closes_the_socket_after_a_timeout(pool: PgPool) {
    let mut client = TestApp::start(&pool).await.open_socket().await;

    assert_eq!(client.receive_close_code().await, POLICY_CLOSE_CODE);
}

#[sqlx::test]
async fn message_above_4_kb_closes_the_socket(pool: PgPool) {
    let (_, _, mut client) = start_with_client(&pool).await;

    client.send_token(&"x".repeat(4096)).await;

    assert_eq!(client.receive_close_code().await, POLICY_CLOSE_CODE);
}

#[sqlx::test]
async fn request_without_an_upgrade_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    assert_error(&app.server.get("/events").await, 400, "malformed_input");
}

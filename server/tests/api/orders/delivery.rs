//! Which devices a push reaches, and what follows a failed delivery.

use axum::http::Method;
use itertools::Itertools;
use sqlx::PgPool;

use super::fixture::{OrderTestApp, PHONE_TOKEN};
use crate::support::users::EMAIL;

const TABLET_TOKEN: &str = "tablet-token";
const FAILURE_TIME: &str = "2027-01-11T12:00:00+01:00";
const RETRY_TIME: &str = "2027-01-11T12:01:00+01:00";
const AFTER_MIDNIGHT: &str = "2027-01-12T00:10:00+01:00";

async fn register_tablet(fixture: &OrderTestApp) {
    let session = fixture.app.sign_in(EMAIL).await;
    fixture
        .app
        .register_push_token(&session, TABLET_TOKEN)
        .await;
}

async fn fail_delivery_to_phone(fixture: &OrderTestApp) {
    fixture.app.set_time(FAILURE_TIME);
    fixture.app.push_sender.set_failing_token(Some(PHONE_TOKEN));
    fixture.insert_park_and_run_radar("a").await;
    fixture.app.push_sender.set_failing_token(None);
}

fn take_pushed_tokens(fixture: &OrderTestApp) -> Vec<String> {
    let pushes = fixture.app.push_sender.take_pushes();
    pushes.into_iter().map(|push| push.token).sorted().collect()
}

#[sqlx::test]
async fn pushes_to_every_device_of_the_user_alone(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    register_tablet(&fixture).await;
    let other_user = fixture.app.create_test_user("ben@example.com").await;
    fixture
        .app
        .register_push_token(&other_user, "other-token")
        .await;

    fixture.insert_park_and_run_radar("a").await;

    assert_eq!(take_pushed_tokens(&fixture), [PHONE_TOKEN, TABLET_TOKEN]);
}

#[sqlx::test]
async fn does_not_push_after_sign_out(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.app.sign_out(&fixture.user).await;

    fixture.insert_park("a").await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 0);
}

#[sqlx::test]
async fn keeps_the_push_of_the_day_while_the_user_has_no_device(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture
        .build_request(Method::DELETE, "/account/push-token")
        .await;
    fixture.insert_park_and_run_radar("a").await;
    register_tablet(&fixture).await;

    fixture.insert_park_and_run_radar("b").await;

    assert_eq!(take_pushed_tokens(&fixture), [TABLET_TOKEN]);
}

#[sqlx::test]
async fn retries_a_failed_delivery_until_it_succeeds(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;

    fail_delivery_to_phone(&fixture).await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(FAILURE_TIME).await, 0);
    assert_eq!(fixture.run_radar_and_count_pushes_at(RETRY_TIME).await, 1);
    assert_eq!(
        fixture.run_radar_and_count_pushes_at(AFTER_MIDNIGHT).await,
        0
    );
}

#[sqlx::test]
async fn retries_only_the_device_that_failed(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    register_tablet(&fixture).await;
    fail_delivery_to_phone(&fixture).await;

    fixture.app.set_time(RETRY_TIME);
    fixture.run_radar().await;

    assert_eq!(take_pushed_tokens(&fixture), [PHONE_TOKEN, TABLET_TOKEN]);
}

/// Returns the number of pushes that arrive once delivery works again.
async fn count_pushes_after_failures(pool: &PgPool, failure_count: u32) -> usize {
    let (fixture, _) = OrderTestApp::start_with_order(pool).await;
    fixture.app.push_sender.set_failing_token(Some(PHONE_TOKEN));
    fixture.insert_park("a").await;
    for day in 1..=failure_count {
        fixture.app.set_time(&format!("2027-02-{day:02}T12:00:00Z"));
        fixture.run_radar().await;
    }
    fixture.app.push_sender.set_failing_token(None);
    fixture
        .run_radar_and_count_pushes_at("2027-03-01T12:00:00Z")
        .await
}

#[sqlx::test]
async fn delivers_a_push_on_the_12th_attempt(pool: PgPool) {
    assert_eq!(count_pushes_after_failures(&pool, 11).await, 1);
}

#[sqlx::test]
async fn discards_a_push_after_12_failed_attempts(pool: PgPool) {
    assert_eq!(count_pushes_after_failures(&pool, 12).await, 0);
}

#[sqlx::test]
async fn does_not_retry_once_the_order_is_opened(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    fail_delivery_to_phone(&fixture).await;

    fixture.open_order(&order_id).await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(RETRY_TIME).await, 0);
}

#[sqlx::test]
async fn does_not_retry_to_a_token_that_has_moved_to_another_user(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fail_delivery_to_phone(&fixture).await;

    let other_user = fixture.app.create_test_user("ben@example.com").await;
    fixture
        .app
        .register_push_token(&other_user, PHONE_TOKEN)
        .await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(RETRY_TIME).await, 0);
}

#[sqlx::test]
async fn counts_a_retry_after_midnight_as_the_push_of_the_new_day(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fail_delivery_to_phone(&fixture).await;
    assert_eq!(
        fixture.run_radar_and_count_pushes_at(AFTER_MIDNIGHT).await,
        1
    );

    fixture.insert_park("b").await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 0);
}

#[sqlx::test]
async fn replaces_an_undelivered_push_with_that_of_the_next_day(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fail_delivery_to_phone(&fixture).await;

    fixture.insert_park("b").await;

    assert_eq!(
        fixture.run_radar_and_count_pushes_at(AFTER_MIDNIGHT).await,
        1
    );
}

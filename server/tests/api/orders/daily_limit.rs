//! One push per order and calendar day. Timestamps are in Berlin time.

use serde_json::json;
use sqlx::PgPool;

use super::fixture::OrderTestApp;
use crate::support::catalogue::insert_listings;

const NOON: &str = "2027-01-11T12:00:00+01:00";
const BEFORE_MIDNIGHT: &str = "2027-01-11T23:59:59+01:00";
const MIDNIGHT: &str = "2027-01-12T00:00:00+01:00";
const NEXT_MORNING: &str = "2027-01-12T08:00:00+01:00";

/// The order has pushed for the park `pushed`, and then found the park `deferred`.
async fn start_with_deferred_push(pool: &PgPool, timestamp: &str) -> (OrderTestApp, String) {
    let (fixture, order_id) = OrderTestApp::start_with_order(pool).await;
    fixture.app.set_time(timestamp);
    fixture.insert_park_and_run_radar("pushed").await;
    fixture.insert_park_and_run_radar("deferred").await;
    assert_eq!(fixture.app.push_sender.take_pushes().len(), 1);
    (fixture, order_id)
}

#[sqlx::test]
async fn raises_the_badge_for_a_second_match_on_the_same_day(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;

    assert_eq!(fixture.get_new_count().await, 2);
}

#[sqlx::test]
async fn sends_a_deferred_push_at_eight_on_the_next_day(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;

    assert_eq!(
        fixture
            .run_radar_and_count_pushes_at("2027-01-12T07:59:59+01:00")
            .await,
        0
    );
    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_MORNING).await, 1);
    assert_eq!(
        fixture
            .run_radar_and_count_pushes_at("2027-01-13T08:00:00+01:00")
            .await,
        0
    );
}

#[sqlx::test]
async fn sends_a_deferred_push_at_eight_when_daylight_saving_starts(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, "2027-03-27T12:00:00+01:00").await;

    assert_eq!(
        fixture
            .run_radar_and_count_pushes_at("2027-03-28T07:59:59+02:00")
            .await,
        0
    );
    assert_eq!(
        fixture
            .run_radar_and_count_pushes_at("2027-03-28T08:00:00+02:00")
            .await,
        1
    );
}

#[sqlx::test]
async fn counts_a_deferred_push_as_the_one_push_of_its_day(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;
    fixture.app.set_time(NEXT_MORNING);
    fixture.run_radar().await;

    fixture.insert_park("third").await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 0);
}

#[sqlx::test]
async fn starts_a_new_day_at_midnight_in_berlin(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, BEFORE_MIDNIGHT).await;

    fixture.insert_park("third").await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(MIDNIGHT).await, 1);
}

#[sqlx::test]
async fn covers_a_deferred_match_with_an_earlier_push_of_the_next_day(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;
    fixture.app.set_time(MIDNIGHT);

    fixture.insert_park_and_run_radar("third").await;

    assert_eq!(
        fixture
            .run_radar_and_count_pushes_at("2027-01-13T08:00:00+01:00")
            .await,
        0
    );
}

#[sqlx::test]
async fn keeps_a_deferred_push_at_eight_after_an_unrelated_change_at_night(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;

    insert_listings(&pool, [json!({ "id": "hall", "category": "property" })]).await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(MIDNIGHT).await, 0);
    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_MORNING).await, 1);
}

#[sqlx::test]
async fn cancels_a_deferred_push_when_the_order_is_opened(pool: PgPool) {
    let (fixture, order_id) = start_with_deferred_push(&pool, NOON).await;

    fixture.open_order(&order_id).await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_MORNING).await, 0);
}

#[sqlx::test]
async fn cancels_a_deferred_push_when_its_listing_is_withdrawn(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;

    fixture.set_listing_status("deferred", "withdrawn").await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_MORNING).await, 0);
}

#[sqlx::test]
async fn cancels_a_deferred_push_when_radar_is_switched_off(pool: PgPool) {
    let (fixture, order_id) = start_with_deferred_push(&pool, NOON).await;

    fixture
        .put_order(&order_id, json!({ "radar": false }))
        .await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_MORNING).await, 0);
}

#[sqlx::test]
async fn sends_a_deferred_push_once_from_two_restarted_processes(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;
    let first = fixture.start_other_process().await;
    let second = fixture.start_other_process().await;

    let (first_count, second_count) = tokio::join!(
        first.run_radar_and_count_pushes_at(NEXT_MORNING),
        second.run_radar_and_count_pushes_at(NEXT_MORNING)
    );

    assert_eq!(first_count + second_count, 1);
}

#[sqlx::test]
async fn limits_each_order_separately(pool: PgPool) {
    let (fixture, _) = start_with_deferred_push(&pool, NOON).await;
    let other_order_id = fixture.create_order(json!({})).await;

    fixture.insert_park_and_run_radar("third").await;

    let [push] = fixture.app.push_sender.take_pushes().try_into().unwrap();
    assert_eq!(push.order_id.to_string(), other_order_id);
}

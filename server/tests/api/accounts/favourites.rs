use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::insert_listings;
use crate::support::errors::{assert_error, assert_invalid_field};
use crate::support::favourites::{EARLIER_TIME, LATER_TIME};
use crate::support::users::TestUser;

/// The favourites have the listing ids `0`, `1` and so on.
async fn start_with_favourites(pool: &PgPool, count: usize) -> (TestApp, TestUser) {
    insert_listings(
        pool,
        (0..count).map(|index| json!({ "id": index.to_string() })),
    )
    .await;
    let (app, user) = TestApp::start_with_user(pool).await;
    sqlx::query(
        "INSERT INTO favourites (user_id, listing_id, changed_at, is_deleted)
         SELECT $1, id, $2::timestamptz, false FROM listings WHERE id ~ '[0-9]'",
    )
    .bind(user.id)
    .bind(EARLIER_TIME)
    .execute(pool)
    .await
    .unwrap();
    (app, user)
}

#[sqlx::test]
async fn favourite_holds_the_listing_detail(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    let detail: Value = app.server.get("/listings/a").await.json();

    app.add_favourite(&user, "a", EARLIER_TIME).await;

    let favourites = app.list_favourites(&user).await;
    let expected = json!({
        "id": favourites[0]["id"], "listingId": "a", "category": "park",
        "addedAt": EARLIER_TIME, "listing": detail,
    });
    assert_eq!(favourites, [expected]);
}

#[sqlx::test]
async fn lists_the_most_recent_first(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 1).await;

    app.add_favourite(&user, "a", LATER_TIME).await;

    assert_eq!(app.list_favourite_ids(&user).await, ["a", "0"]);
}

#[sqlx::test]
async fn adding_is_idempotent(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 1).await;
    let expected = app.list_favourites(&user).await;

    app.add_favourite(&user, "0", EARLIER_TIME)
        .await
        .assert_status_success();

    assert_eq!(app.list_favourites(&user).await, expected);
}

#[sqlx::test]
async fn stale_add_does_not_restore_a_deleted_favourite(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 1).await;
    app.delete_favourite(&user, "0", LATER_TIME).await;

    app.add_favourite(&user, "0", EARLIER_TIME)
        .await
        .assert_status_success();

    assert!(app.list_favourites(&user).await.is_empty());
}

#[sqlx::test]
async fn deletion_wins_a_tie(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 1).await;

    app.delete_favourite(&user, "0", EARLIER_TIME).await;

    assert!(app.list_favourites(&user).await.is_empty());
}

#[sqlx::test]
async fn clamps_a_future_timestamp_to_the_server_clock(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    app.add_favourite(&user, "a", "2099-01-01T00:00:00Z").await;

    assert_eq!(
        app.list_favourites(&user).await[0]["addedAt"],
        "2027-01-11T09:00:00Z"
    );
}

#[sqlx::test]
async fn rejects_a_timestamp_without_a_time_zone(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    let response = app
        .delete_favourite(&user, "a", "2027-01-11T07:00:00")
        .await;

    assert_invalid_field(&response, "changedAt");
}

#[sqlx::test]
async fn rejects_an_unknown_listing(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;

    let response = app.add_favourite(&user, "unknown", EARLIER_TIME).await;

    assert_error(&response, 404, "not_found");
}

#[sqlx::test]
async fn withdrawn_listing_stays_in_the_list(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 1).await;

    sqlx::query("UPDATE listings SET status = 'withdrawn'")
        .execute(&pool)
        .await
        .unwrap();

    assert_eq!(
        app.list_favourites(&user).await[0]["listing"]["status"],
        "withdrawn"
    );
}

#[sqlx::test]
async fn rejects_favourite_501(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 500).await;

    let response = app.add_favourite(&user, "a", LATER_TIME).await;

    assert_error(&response, 409, "favourite_limit_reached");
    assert_eq!(app.list_favourites(&user).await.len(), 500);
}

#[sqlx::test]
async fn limit_holds_under_concurrent_requests(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 499).await;

    tokio::join!(
        app.add_favourite(&user, "a", LATER_TIME),
        app.add_favourite(&user, "b", LATER_TIME),
        app.add_favourite(&user, "c", LATER_TIME),
    );

    assert_eq!(app.list_favourites(&user).await.len(), 500);
}

#[sqlx::test]
async fn accepts_a_repeated_add_at_the_limit(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 500).await;

    app.add_favourite(&user, "0", LATER_TIME)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn deleted_favourite_does_not_count_towards_the_limit(pool: PgPool) {
    let (app, user) = start_with_favourites(&pool, 500).await;
    app.delete_favourite(&user, "0", LATER_TIME).await;

    app.add_favourite(&user, "a", LATER_TIME)
        .await
        .assert_status_success();
}

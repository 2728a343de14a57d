//! Which changes cause a push, and what it says.

use axum::http::Method;
use lagepunkt_server::import::{ImportOptions, import_listings};
use serde_json::json;
use sqlx::PgPool;

use super::fixture::{OrderTestApp, PHONE_TOKEN};
use crate::support::app::TestApp;
use crate::support::catalogue::insert_listings;

const NEXT_DAY: &str = "2027-01-12T12:00:00+01:00";

async fn import_park(fixture: &OrderTestApp, name: &str) {
    let file = tempfile::NamedTempFile::new().unwrap();
    let csv = format!("id,category,name,lat,lon,city\na,park,{name},51.3,9.5,Kassel\n");
    std::fs::write(&file, csv).unwrap();
    let state = &fixture.app.state;
    import_listings(
        &state.pool,
        file.path(),
        &ImportOptions::new(state.clock.now()),
    )
    .await
    .unwrap();
}

#[sqlx::test]
async fn pushes_the_order_and_its_count_at_once(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;

    fixture.insert_park_and_run_radar("a").await;

    let [push] = fixture.app.push_sender.take_pushes().try_into().unwrap();
    assert_eq!(push.token, PHONE_TOKEN);
    assert_eq!(push.order_id.to_string(), order_id);
    assert_eq!(push.title, "Bauland Kassel");
    assert_eq!(push.body, "1 neuer Treffer für Ihren Suchauftrag");
}

#[sqlx::test]
async fn sends_one_push_for_several_matches(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;

    fixture.insert_park_and_run_radar("b").await;

    let [push] = fixture.app.push_sender.take_pushes().try_into().unwrap();
    assert_eq!(push.body, "2 neue Treffer für Ihren Suchauftrag");
}

#[sqlx::test]
async fn pushes_in_the_language_of_the_user(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture
        .build_request(Method::PATCH, "/account")
        .json(&json!({ "locale": "en" }))
        .await;

    fixture.insert_park_and_run_radar("a").await;

    let pushes = fixture.app.push_sender.take_pushes();
    assert_eq!(pushes[0].body, "1 new match for your search order");
}

#[sqlx::test]
async fn ignores_a_listing_that_does_not_match(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;

    insert_listings(&pool, [json!({ "id": "hall", "category": "property" })]).await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 0);
}

#[sqlx::test]
async fn does_not_push_for_an_order_without_radar(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    fixture.create_order(json!({ "radar": false })).await;

    fixture.insert_park("a").await;
    fixture.list_orders().await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 0);
}

#[sqlx::test]
async fn does_not_push_the_matches_from_before_radar_was_switched_on(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    let order_id = fixture.create_order(json!({ "radar": false })).await;
    fixture.insert_park("a").await;

    fixture
        .put_order(&order_id, json!({ "radar": true }))
        .await
        .assert_status_ok();

    assert_eq!(fixture.run_radar_and_count_pushes().await, 0);
}

#[sqlx::test]
async fn pushes_a_match_that_a_list_request_counted_first(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;

    fixture.list_orders().await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 1);
}

#[sqlx::test]
async fn pushes_once_for_a_listing_that_is_imported_again(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    import_park(&fixture, "Am Hafen").await;
    assert_eq!(fixture.run_radar_and_count_pushes().await, 1);

    import_park(&fixture, "Am Hafen").await;
    import_park(&fixture, "Am Westhafen").await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_DAY).await, 0);
}

#[sqlx::test]
async fn pushes_once_for_a_listing_that_leaves_and_returns(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park_and_run_radar("a").await;
    fixture.set_listing_status("a", "withdrawn").await;
    fixture.open_order(&order_id).await;

    fixture.set_listing_status("a", "active").await;

    assert_eq!(fixture.run_radar_and_count_pushes_at(NEXT_DAY).await, 0);
}

#[sqlx::test]
async fn pushes_despite_another_order_with_invalid_criteria(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    sqlx::query("UPDATE search_orders SET area = $1")
        .bind(json!({ "type": "polygon", "polygon": [[9, 51], [10, 52]] }))
        .execute(&pool)
        .await
        .unwrap();
    fixture.create_order(json!({})).await;

    fixture.insert_park("a").await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 1);
}

#[sqlx::test]
async fn pushes_for_more_orders_than_fit_in_one_batch(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    sqlx::query(
        "INSERT INTO search_orders (id, user_id, name, category, filters, radar, last_seen_ids,
                                    last_run_at, last_run_revision, total_count)
         SELECT gen_random_uuid(), user_id, name, category, filters, radar, last_seen_ids,
                last_run_at, last_run_revision, total_count
         FROM search_orders, generate_series(2, 450)",
    )
    .execute(&pool)
    .await
    .unwrap();

    fixture.insert_park("a").await;

    assert_eq!(fixture.run_radar_and_count_pushes().await, 450);
}

#[sqlx::test]
async fn counts_without_a_push_sender(pool: PgPool) {
    let app = TestApp::start_with(&pool, |_, services| services.push_sender = None).await;
    let fixture = OrderTestApp::register_user(app).await;
    fixture.create_order(json!({})).await;

    fixture.insert_park_and_run_radar("a").await;

    // Read from the table, because a list request would count by itself.
    let query = sqlx::query_scalar::<_, Vec<String>>("SELECT new_ids FROM search_orders");
    assert_eq!(query.fetch_one(&pool).await.unwrap(), ["a"]);
}

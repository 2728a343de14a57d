use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::OrderTestApp;
use crate::support::catalogue::{insert_listings, merge_objects};

#[sqlx::test]
async fn counts_results_beyond_the_first_page_as_seen(pool: PgPool) {
    insert_listings(
        &pool,
        (0..45).map(|number| json!({ "id": format!("park-{number}") })),
    )
    .await;
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;

    fixture.insert_park("new").await;

    let order = &fixture.list_orders().await[0];
    assert_eq!([&order["newCount"], &order["totalCount"]], [1, 46]);
}

#[sqlx::test]
async fn counts_for_an_order_without_radar(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    fixture.create_order(json!({ "radar": false })).await;

    fixture.insert_park("a").await;

    assert_eq!(fixture.get_new_count().await, 1);
}

#[sqlx::test]
async fn finds_the_listings_of_the_search_that_it_was_saved_from(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    let criteria = json!({
        "q": "hafen",
        "area": { "type": "radius", "centre": [9.5, 51.3], "radiusKm": 25 },
        "filters": { "park": { "maxMotorwayKm": 5 } },
    });
    let order_id = fixture.create_order(criteria.clone()).await;
    let listings = [
        json!({ "id": "match" }),
        json!({ "id": "other-text", "name": "Am Wald" }),
        json!({ "id": "outside-area", "lat": 53.0 }),
        json!({ "id": "filtered-out", "motorway_km": 9 }),
        json!({ "id": "other-category", "category": "property" }),
        json!({ "id": "withdrawn", "status": "withdrawn" }),
    ];
    let defaults = json!({ "name": "Am Hafen", "motorway_km": 2 });
    insert_listings(
        &pool,
        listings.map(|listing| merge_objects(defaults.clone(), listing)),
    )
    .await;

    let opened: Value = fixture.open_order(&order_id).await.json();

    let search = merge_objects(criteria, json!({ "categories": ["park"] }));
    let page: Value = fixture
        .app
        .server
        .post("/listings/within")
        .json(&search)
        .await
        .json();
    assert_eq!(page["totalCount"], 1);
    assert_eq!(opened["newListingIds"], json!([page["items"][0]["id"]]));
}

#[sqlx::test]
async fn counts_an_old_listing_that_starts_to_match(pool: PgPool) {
    insert_listings(&pool, [json!({ "id": "a", "status": "withdrawn" })]).await;
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;

    fixture.set_listing_status("a", "active").await;

    assert_eq!(fixture.get_new_count().await, 1);
}

#[sqlx::test]
async fn stops_counting_a_withdrawn_match(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park_and_run_radar("a").await;

    fixture.set_listing_status("a", "withdrawn").await;

    assert_eq!(fixture.get_new_count().await, 0);
}

#[sqlx::test]
async fn resets_the_count_on_opening(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;

    let response = fixture.open_order(&order_id).await;

    response.assert_json_contains(&json!({ "order": { "newCount": 0 }, "newListingIds": ["a"] }));
}

#[sqlx::test]
async fn counts_only_the_matches_since_the_last_opening(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;
    fixture.open_order(&order_id).await;

    fixture.insert_park("b").await;

    assert_eq!(fixture.get_new_count().await, 1);
}

#[sqlx::test]
async fn counts_the_results_of_changed_criteria_as_seen(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    insert_listings(&pool, [json!({ "id": "hall", "category": "property" })]).await;
    fixture
        .put_order(&order_id, json!({ "category": "property" }))
        .await;

    fixture.insert_park("unrelated").await;

    assert_eq!(fixture.get_new_count().await, 0);
}

#[sqlx::test]
async fn keeps_the_count_when_only_name_and_radar_change(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;

    let response = fixture
        .put_order(&order_id, json!({ "name": "Nordhessen", "radar": false }))
        .await;

    response.assert_json_contains(&json!({ "newCount": 1 }));
}

#[sqlx::test]
async fn keeps_the_count_when_the_same_criteria_are_spelled_differently(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    let order_id = fixture
        .create_order(json!({ "filters": { "park": { "landUse": ["gi", "ge"] } } }))
        .await;
    insert_listings(&pool, [json!({ "id": "a", "land_use": ["gi"] })]).await;
    let filters = json!({ "park": { "landUse": ["ge", "gi"], "operation247": false } });

    let response = fixture
        .put_order(&order_id, json!({ "filters": filters, "q": "" }))
        .await;

    response.assert_json_contains(&json!({ "newCount": 1 }));
}

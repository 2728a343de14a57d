use serde_json::{Value, json};
use sqlx::PgPool;

use super::get_ids;
use crate::support::app::TestApp;

async fn list_ids(pool: &PgPool, parameters: Value) -> Vec<String> {
    let listings = [
        json!({ "id": "hall", "category": "property", "lat": 52.0, "hall_area_m2": 500 }),
        json!({ "id": "park", "lat": 51.0, "free_area_m2": 9000 }),
        json!({ "id": "provider", "category": "provider", "lat": 48.0 }),
    ];
    let app = TestApp::start_with_listings(pool, listings).await;
    get_ids(
        &app.server
            .get("/listings")
            .add_query_params(parameters)
            .await
            .json(),
    )
}

#[sqlx::test]
async fn takes_comma_separated_categories(pool: PgPool) {
    assert_eq!(
        list_ids(&pool, json!({ "category": "provider,park" })).await,
        ["park", "provider"]
    );
}

#[sqlx::test]
async fn sorts_a_bbox_by_distance_from_its_centre(pool: PgPool) {
    assert_eq!(
        list_ids(&pool, json!({ "bbox": "9,50,10.5,52.2" })).await,
        ["park", "hall"]
    );
}

#[sqlx::test]
async fn takes_filters_as_json(pool: PgPool) {
    let filters = json!({ "park": { "freeAreaM2": { "min": 10000 } } }).to_string();

    assert_eq!(
        list_ids(&pool, json!({ "filters": filters })).await,
        ["hall", "provider"]
    );
}

#[sqlx::test]
async fn sort_replaces_relevance(pool: PgPool) {
    let ids = list_ids(&pool, json!({ "q": "kassel", "sort": "area" })).await;

    assert_eq!(ids, ["park", "hall", "provider"]);
}

#[sqlx::test]
async fn lists_reserved_but_not_withdrawn_listings(pool: PgPool) {
    let listings = ["active", "reserved", "withdrawn"].map(|id| json!({ "id": id, "status": id }));
    let app = TestApp::start_with_listings(&pool, listings).await;

    let page = app.server.get("/listings").await.json();

    assert_eq!(get_ids(&page), ["active", "reserved"]);
}

#[sqlx::test]
async fn summary_holds_the_facts_of_a_card(pool: PgPool) {
    let hall = json!({
        "id": "hall", "category": "property", "name": "Halle 2", "images": ["a.webp", "b.webp"],
        "motorway_name": "A 7", "motorway_km": 1.5, "hall_area_m2": 8000, "docks": 9,
        "ceiling_height_m": 12.2, "offer": "rent",
    });
    let app = TestApp::start_with_listings(&pool, [hall]).await;

    let page: Value = app.server.get("/listings").await.json();

    let expected_summary = json!({
        "id": "hall", "category": "property", "name": "Halle 2", "lon": 9.5, "lat": 51.3,
        "city": "Kassel", "status": "active", "thumbnail": "/media/a.webp", "distanceKm": null,
        "site": { "motorwayName": "A 7", "motorwayKm": 1.5, "tradeTaxRate": null },
        "facts": {
            "category": "property", "hallAreaM2": 8000, "minDivisibleM2": null,
            "ceilingHeightM": 12.2, "docks": 9, "offer": "rent",
        },
    });
    assert_eq!(page["items"], json!([expected_summary]));
}

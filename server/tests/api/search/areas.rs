use serde_json::json;
use sqlx::PgPool;

use super::{search_ids, search_page};
use crate::support::app::TestApp;

/// A degree of latitude is 111.195 km, and a degree of longitude at 51° north is 69.98 km.
async fn start_app(pool: &PgPool) -> TestApp {
    let listings = [
        json!({ "id": "centre", "lon": 10.0, "lat": 51.0 }),
        json!({ "id": "north", "lon": 10.0, "lat": 51.2, "category": "property" }),
        json!({ "id": "east", "lon": 10.35, "lat": 51.0, "category": "provider" }),
        json!({ "id": "north-east", "lon": 10.35, "lat": 51.2 }),
    ];
    TestApp::start_with_listings(pool, listings).await
}

#[sqlx::test]
async fn viewport_includes_its_boundary(pool: PgPool) {
    let app = start_app(&pool).await;
    let area = json!({ "type": "viewport", "bbox": [10.0, 51.0, 10.35, 51.2] });

    assert_eq!(
        search_page(&app, json!({ "area": area })).await["totalCount"],
        4
    );
}

#[sqlx::test]
async fn viewport_excludes_listings_beyond_each_edge(pool: PgPool) {
    let app = start_app(&pool).await;

    for (bbox, expected_id) in [
        ([9.9, 50.9, 10.1, 51.1], "centre"),
        ([10.1, 51.1, 10.4, 51.3], "north-east"),
    ] {
        let area = json!({ "type": "viewport", "bbox": bbox });
        assert_eq!(
            search_ids(&app, json!({ "area": area })).await,
            [expected_id]
        );
    }
}

#[sqlx::test]
async fn radius_excludes_the_corners_of_its_bbox(pool: PgPool) {
    let app = start_app(&pool).await;
    let area = json!({ "type": "radius", "centre": [10.0, 51.0], "radiusKm": 25 });

    assert_eq!(
        search_ids(&app, json!({ "area": area })).await,
        ["centre", "north", "east"]
    );
}

#[sqlx::test]
async fn measures_distance_from_the_centre_of_the_area(pool: PgPool) {
    let app = start_app(&pool).await;
    let area = json!({ "type": "viewport", "bbox": [9.5, 50.5, 10.5, 51.5] });

    let page = search_page(&app, json!({ "area": area, "categories": ["property"] })).await;

    let distance_km = page["items"][0]["distanceKm"].as_f64().unwrap();
    assert!((distance_km - 22.239).abs() < 0.001, "{distance_km}");
}

#[sqlx::test]
async fn origin_replaces_the_centre_of_the_area(pool: PgPool) {
    let app = start_app(&pool).await;
    let area = json!({ "type": "radius", "centre": [10.0, 51.0], "radiusKm": 50 });

    let ids = search_ids(&app, json!({ "area": area, "origin": [10.35, 51.2] })).await;

    assert_eq!(ids, ["north-east", "east", "north", "centre"]);
}

#[sqlx::test]
async fn counts_matches_by_category(pool: PgPool) {
    let app = start_app(&pool).await;

    let page = search_page(&app, json!({ "categories": ["park", "provider", "park"] })).await;

    assert_eq!(
        page["countsByCategory"],
        json!({ "park": 2, "property": 0, "provider": 1, "warehouse": 0 })
    );
}

#[sqlx::test]
async fn empty_category_list_matches_nothing(pool: PgPool) {
    let app = start_app(&pool).await;

    assert_eq!(
        search_page(&app, json!({ "categories": [] })).await["totalCount"],
        0
    );
}

#[sqlx::test]
async fn listing_ids_restrict_the_matches(pool: PgPool) {
    let app = start_app(&pool).await;

    let ids = search_ids(&app, json!({ "listingIds": ["north", "east", "unknown"] })).await;

    assert_eq!(ids, ["east", "north"]);
}

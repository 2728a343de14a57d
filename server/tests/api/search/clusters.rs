use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;

/// A cell border at zoom 10 and above. At zoom 10, a cell spans 0.088° and 44 points span 0.060°.
const CELL_BORDER_LON: f64 = 11.25;
const VIEWPORT: [f64; 4] = [11.0, 51.0, 11.5, 51.6];

/// Starts with one park per offset in degrees east of the cell border.
async fn start_app(pool: &PgPool, lon_offsets: &[f64]) -> TestApp {
    let listings = lon_offsets.iter().zip(1..).map(|(offset, number)| {
        json!({ "id": format!("park-{number}"), "lon": CELL_BORDER_LON + offset })
    });
    TestApp::start_with_listings(pool, listings).await
}

async fn get_clusters(app: &TestApp, bbox: [f64; 4], zoom: u32) -> Vec<Value> {
    let request = json!({ "bbox": bbox, "zoom": zoom });
    let body: Value = app
        .server
        .post("/listings/clusters")
        .json(&request)
        .await
        .json();
    body["clusters"].as_array().unwrap().clone()
}

fn collect_field(clusters: &[Value], name: &str) -> Value {
    clusters
        .iter()
        .map(|cluster| cluster[name].clone())
        .collect()
}

#[sqlx::test]
async fn single_listing_is_a_pin_at_its_position(pool: PgPool) {
    let app = start_app(&pool, &[0.125]).await;

    let expected_pin = json!({
        "lon": 11.375, "lat": 51.3, "listingCount": 1, "listingIds": ["park-1"],
        "countsByCategory": { "park": 1, "property": 0, "provider": 0, "warehouse": 0 },
        "bbox": [11.375, 51.3, 11.375, 51.3],
    });
    assert_eq!(get_clusters(&app, VIEWPORT, 10).await, [expected_pin]);
}

#[sqlx::test]
async fn listings_of_one_cell_form_a_cluster_at_their_centroid(pool: PgPool) {
    let listings = [
        json!({ "id": "park", "lon": 11.25 }),
        json!({ "id": "hall", "lon": 11.3125, "category": "property" }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    let expected_cluster = json!({
        "lon": 11.28125, "lat": 51.3, "listingCount": 2, "listingIds": [],
        "countsByCategory": { "park": 1, "property": 1, "provider": 0, "warehouse": 0 },
        "bbox": [11.25, 51.3, 11.3125, 51.3],
    });
    assert_eq!(get_clusters(&app, VIEWPORT, 10).await, [expected_cluster]);
}

#[sqlx::test]
async fn smaller_cell_joins_a_near_marker_without_moving_it(pool: PgPool) {
    let app = start_app(&pool, &[-0.025, 0.03125, 0.03125]).await;

    let clusters = get_clusters(&app, VIEWPORT, 10).await;

    assert_eq!(collect_field(&clusters, "listingCount"), json!([3]));
    assert_eq!(clusters[0]["lon"], 11.28125);
}

#[sqlx::test]
async fn cell_beyond_44_points_keeps_its_own_marker(pool: PgPool) {
    let app = start_app(&pool, &[-0.031, 0.031]).await;

    assert_eq!(get_clusters(&app, VIEWPORT, 10).await.len(), 2);
}

#[sqlx::test]
async fn viewport_edge_does_not_cut_a_cluster(pool: PgPool) {
    let app = start_app(&pool, &[0.01, 0.07]).await;

    let panned_clusters = get_clusters(&app, [10.8, 51.0, 11.3, 51.6], 10).await;

    assert_eq!(panned_clusters, get_clusters(&app, VIEWPORT, 10).await);
}

#[sqlx::test]
async fn margin_ends_two_cells_beyond_the_viewport(pool: PgPool) {
    let app = start_app(&pool, &[0.17, 0.18]).await;

    let clusters = get_clusters(&app, [10.8, 51.0, 11.24, 51.6], 10).await;

    assert_eq!(collect_field(&clusters, "listingIds"), json!([["park-1"]]));
}

#[sqlx::test]
async fn cluster_that_no_zoom_splits_names_its_listings(pool: PgPool) {
    let app = start_app(&pool, &[0.01, 0.010_01]).await;

    let clusters = get_clusters(&app, VIEWPORT, 10).await;

    assert_eq!(clusters[0]["listingIds"], json!(["park-1", "park-2"]));
}

#[sqlx::test]
async fn every_cluster_names_its_listings_at_the_last_zoom_level(pool: PgPool) {
    let app = start_app(&pool, &[0.000_01, 0.000_33]).await;

    let clusters = get_clusters(&app, [11.249, 51.299, 11.251, 51.301], 18).await;

    assert_eq!(clusters[0]["listingIds"], json!(["park-1", "park-2"]));
}

#[sqlx::test]
async fn answers_for_the_whole_world_at_any_zoom(pool: PgPool) {
    let app = start_app(&pool, &[0.1, 0.2]).await;

    let clusters = get_clusters(&app, [-180.0, -90.0, 180.0, 90.0], 1000).await;

    assert_eq!(collect_field(&clusters, "listingCount"), json!([2]));
}

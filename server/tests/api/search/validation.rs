use serde_json::{Value, json};
use sqlx::PgPool;

use super::post_search;
use crate::support::app::TestApp;
use crate::support::errors::{assert_error, assert_invalid_field};

async fn assert_search_rejects(pool: &PgPool, request: Value, path: &str) {
    let app = TestApp::start(pool).await;
    assert_invalid_field(&post_search(&app, request).await, path);
}

#[sqlx::test]
async fn rejects_range_with_min_above_max(pool: PgPool) {
    let filters = json!({ "property": { "hallAreaM2": { "min": 10000, "max": 5000 } } });

    assert_search_rejects(
        &pool,
        json!({ "filters": filters }),
        "filters.property.hallAreaM2",
    )
    .await;
}

#[sqlx::test]
async fn rejects_negative_number(pool: PgPool) {
    let request = json!({ "filters": { "park": { "minPlotM2": -1 } } });

    assert_search_rejects(&pool, request, "filters.park.minPlotM2").await;
}

#[sqlx::test]
async fn rejects_unknown_filter(pool: PgPool) {
    let request = json!({ "filters": { "park": { "heated": true } } });

    assert_search_rejects(&pool, request, "filters.park.heated").await;
}

#[sqlx::test]
async fn rejects_unknown_category(pool: PgPool) {
    assert_search_rejects(&pool, json!({ "categories": ["shop"] }), "categories[0]").await;
}

#[sqlx::test]
async fn rejects_page_0(pool: PgPool) {
    assert_search_rejects(&pool, json!({ "page": 0 }), "page").await;
}

#[sqlx::test]
async fn rejects_text_above_200_characters(pool: PgPool) {
    assert_search_rejects(&pool, json!({ "q": "a".repeat(201) }), "q").await;
}

#[sqlx::test]
async fn accepts_200_multibyte_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    post_search(&app, json!({ "q": "ü".repeat(200) }))
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn rejects_nul_character(pool: PgPool) {
    assert_search_rejects(&pool, json!({ "q": "a\0b" }), "q").await;
}

#[sqlx::test]
async fn rejects_radius_above_500_km(pool: PgPool) {
    let area = json!({ "type": "radius", "centre": [10, 51], "radiusKm": 501 });

    assert_search_rejects(&pool, json!({ "area": area }), "area.radiusKm").await;
}

#[sqlx::test]
async fn rejects_inverted_viewport(pool: PgPool) {
    let area = json!({ "type": "viewport", "bbox": [11, 50, 10, 51] });

    assert_search_rejects(&pool, json!({ "area": area }), "area.bbox").await;
}

#[sqlx::test]
async fn rejects_origin_out_of_range(pool: PgPool) {
    assert_search_rejects(&pool, json!({ "origin": [10, 91] }), "origin").await;
}

#[sqlx::test]
async fn rejects_polygon_above_200_vertices(pool: PgPool) {
    let polygon: Value = (0..201)
        .map(|index| json!([9.0 + f64::from(index) / 100.0, 50 + index % 2]))
        .collect();
    let area = json!({ "type": "polygon", "polygon": polygon });

    assert_search_rejects(&pool, json!({ "area": area }), "area.polygon").await;
}

#[sqlx::test]
async fn rejects_polygon_without_vertices(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = post_search(
        &app,
        json!({ "area": { "type": "polygon", "polygon": [] } }),
    )
    .await;

    assert_error(&response, 422, "region_too_small");
}

#[sqlx::test]
async fn rejects_more_than_500_ids(pool: PgPool) {
    for field in ["listingIds", "priorityIds"] {
        assert_search_rejects(&pool, json!({ field: vec!["park"; 501] }), field).await;
    }
}

#[sqlx::test]
async fn rejects_cluster_request_without_zoom(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app
        .server
        .post("/listings/clusters")
        .json(&json!({ "bbox": [9, 50, 10, 51] }))
        .await;

    assert_invalid_field(&response, "zoom");
}

#[sqlx::test]
async fn names_the_invalid_query_parameter(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for (name, value, path) in [
        ("category", "park,shop", "category[1]"),
        ("bbox", "9,50,10", "bbox"),
        ("bbox", "NaN,50,10,51", "bbox"),
        ("bbox", "9,50,1e999,51", "bbox"),
        ("filters", "{", "filters"),
        (
            "filters",
            r#"{"maxPoiKm":{"fuel":-1}}"#,
            "filters.maxPoiKm.fuel",
        ),
        ("sort", "price", "sort"),
        ("page", "0", "page"),
        ("q", "a\0b", "q"),
    ] {
        let response = app
            .server
            .get("/listings")
            .add_query_param(name, value)
            .await;

        assert_invalid_field(&response, path);
    }
}

use serde_json::json;
use sqlx::PgPool;

use super::{search_ids, search_page};
use crate::support::app::TestApp;

/// Starts with 45 listings that tie in every order, and returns their ids in ascending order.
async fn start_with_ties(pool: &PgPool) -> (TestApp, Vec<String>) {
    let ids: Vec<String> = (1..=45).map(|number| format!("park-{number:02}")).collect();
    let listings = ids
        .iter()
        .rev()
        .map(|id| json!({ "id": id, "name": "Gewerbepark" }));
    (TestApp::start_with_listings(pool, listings).await, ids)
}

#[sqlx::test]
async fn sorts_names_in_german_order_with_numbers_by_value(pool: PgPool) {
    let listings = [
        ("a", "Oldenburg"),
        ("b", "Öhringen"),
        ("c", "Halle 10"),
        ("d", "halle 2"),
    ]
    .map(|(id, name)| json!({ "id": id, "name": name }));
    let app = TestApp::start_with_listings(&pool, listings).await;

    let ids = search_ids(&app, json!({ "sort": "name", "origin": [9.5, 51.3] })).await;

    assert_eq!(ids, ["d", "c", "b", "a"]);
}

#[sqlx::test]
async fn sorts_by_name_without_origin_and_area(pool: PgPool) {
    let listings = [
        json!({ "id": "a", "name": "Zeche" }),
        json!({ "id": "b", "name": "Aue" }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    assert_eq!(
        search_ids(&app, json!({ "sort": "distance" })).await,
        ["b", "a"]
    );
}

#[sqlx::test]
async fn sorts_by_the_area_of_each_category_with_unknown_last(pool: PgPool) {
    let listings = [
        json!({ "id": "unknown", "total_area_m2": 90000 }),
        json!({ "id": "zero", "free_area_m2": 0 }),
        json!({ "id": "park", "free_area_m2": 1000 }),
        json!({ "id": "property", "category": "property", "hall_area_m2": 3000 }),
        json!({ "id": "provider", "category": "provider", "warehouse_area_m2": 4000 }),
        json!({ "id": "warehouse", "category": "warehouse", "free_m2": 2000 }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    assert_eq!(
        search_ids(&app, json!({ "sort": "area" })).await,
        [
            "provider",
            "property",
            "warehouse",
            "park",
            "zero",
            "unknown"
        ]
    );
}

#[sqlx::test]
async fn id_breaks_ties_so_pages_neither_repeat_nor_skip(pool: PgPool) {
    let (app, ids) = start_with_ties(&pool).await;

    for sort in ["distance", "area", "name"] {
        for (expected_ids, page) in ids.chunks(20).zip(1..) {
            let request = json!({ "sort": sort, "origin": [10, 50], "page": page });
            assert_eq!(search_ids(&app, request).await, expected_ids, "{sort}");
        }
    }
}

#[sqlx::test]
async fn page_past_the_end_is_empty(pool: PgPool) {
    let (app, _) = start_with_ties(&pool).await;

    let page = search_page(&app, json!({ "page": u32::MAX })).await;

    assert_eq!(page["items"], json!([]));
    assert_eq!(page["totalCount"], 45);
}

#[sqlx::test]
async fn priority_ids_sort_before_all_others(pool: PgPool) {
    let (app, _) = start_with_ties(&pool).await;

    let ids = search_ids(&app, json!({ "priorityIds": ["park-44", "park-30"] })).await;

    assert_eq!(ids[..3], ["park-30", "park-44", "park-01"]);
}

#[sqlx::test]
async fn priority_ids_continue_on_the_next_page(pool: PgPool) {
    let (app, ids) = start_with_ties(&pool).await;

    let page_ids = search_ids(&app, json!({ "priorityIds": ids[20..], "page": 2 })).await;

    assert_eq!(page_ids, [&ids[40..], &ids[..15]].concat());
}

#[sqlx::test]
async fn priority_ids_add_no_match(pool: PgPool) {
    let listings = [
        json!({ "id": "park" }),
        json!({ "id": "hall", "category": "property" }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    let ids = search_ids(
        &app,
        json!({ "categories": ["park"], "priorityIds": ["hall"] }),
    )
    .await;

    assert_eq!(ids, ["park"]);
}

/// Enough rows for a sample of them to fill two pages. Latitude rises with the id.
async fn start_with_many_rows(pool: &PgPool, lat_step: f64) -> (TestApp, Vec<String>) {
    let ids: Vec<String> = (0..700).map(|number| format!("park-{number:03}")).collect();
    let listings = ids.iter().zip(0..).map(
        |(id, index)| json!({ "id": id, "lon": 9.5, "lat": 48.0 + lat_step * f64::from(index) }),
    );
    (TestApp::start_with_listings(pool, listings).await, ids)
}

#[sqlx::test]
async fn selects_a_page_by_distance_from_many_rows(pool: PgPool) {
    let (app, mut ids) = start_with_many_rows(&pool, 0.01).await;
    ids.reverse();

    let page_ids = search_ids(&app, json!({ "origin": [9.5, 55.0], "page": 2 })).await;

    assert_eq!(page_ids, ids[20..40]);
}

#[sqlx::test]
async fn breaks_ties_by_id_among_many_rows(pool: PgPool) {
    let (app, ids) = start_with_many_rows(&pool, 0.0).await;

    let page_ids = search_ids(&app, json!({ "origin": [9.5, 55.0] })).await;

    assert_eq!(page_ids, ids[..20]);
}

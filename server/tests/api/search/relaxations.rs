use serde_json::{Value, json};
use sqlx::PgPool;

use super::search_page;
use crate::support::app::TestApp;

/// One small hall lies at the centre, and two large ones 67 km north of it.
async fn find_relaxations(pool: &PgPool, radius_km: u32, filters: Value) -> Value {
    let halls = [("near", 51.0, 2000, 9), ("far-1", 51.6, 9000, 2), ("far-2", 51.6, 9000, 2)]
        .map(|(id, lat, m2, docks)| {
            json!({ "id": id, "category": "property", "lat": lat, "hall_area_m2": m2, "docks": docks })
        });
    let app = TestApp::start_with_listings(pool, halls).await;
    let area = json!({ "type": "radius", "centre": [9.5, 51.0], "radiusKm": radius_km });
    let request = json!({ "area": area, "filters": { "property": filters } });
    search_page(&app, request).await["relaxations"].take()
}

#[sqlx::test]
async fn offers_the_next_radius_with_results_before_a_filter(pool: PgPool) {
    let filters = json!({ "hallAreaM2": { "min": 5000, "max": 10000 } });

    assert_eq!(
        find_relaxations(&pool, 25, filters).await,
        json!([
            { "type": "radius", "radiusKm": 100.0, "totalCount": 2 },
            { "type": "filter", "path": "property.hallAreaM2", "totalCount": 1 },
        ])
    );
}

#[sqlx::test]
async fn offers_the_filter_with_the_most_results_first(pool: PgPool) {
    let filters = json!({ "hallAreaM2": { "min": 5000 }, "minDocks": 5 });

    assert_eq!(
        find_relaxations(&pool, 100, filters).await,
        json!([
            { "type": "filter", "path": "property.minDocks", "totalCount": 2 },
            { "type": "filter", "path": "property.hallAreaM2", "totalCount": 1 },
        ])
    );
}

#[sqlx::test]
async fn offers_nothing_where_no_single_change_has_results(pool: PgPool) {
    let filters = json!({ "heated": true, "sprinkler": true });

    assert_eq!(find_relaxations(&pool, 25, filters).await, json!([]));
}

#[sqlx::test]
async fn offers_nothing_for_a_search_with_results(pool: PgPool) {
    assert_eq!(
        find_relaxations(&pool, 100, json!({ "minDocks": 5 })).await,
        json!([])
    );
}

use serde_json::{Value, json};
use sqlx::PgPool;

use super::search_ids;
use crate::support::app::TestApp;
use crate::support::catalogue::insert_poi;

/// Each case is `[filter, filter value, column, matching value, failing value]`.
async fn assert_filters_match(pool: &PgPool, category: &str, cases: Value) {
    let app = TestApp::start(pool).await;
    let cases: Vec<(String, Value, String, Value, Value)> = serde_json::from_value(cases).unwrap();
    for (filter, filter_value, column, matching_value, failing_value) in cases {
        sqlx::query("DELETE FROM listings")
            .execute(pool)
            .await
            .unwrap();
        app.add_listings([
            json!({ "id": "matching", "category": category, &column: matching_value }),
            json!({ "id": "failing", "category": category, &column: failing_value }),
            json!({ "id": "unknown", "category": category }),
        ])
        .await;

        let ids = search_ids(
            &app,
            json!({ "filters": { category: { &filter: filter_value } } }),
        )
        .await;

        assert_eq!(ids, ["matching"], "{filter}: {filter_value}");
    }
}

#[sqlx::test]
async fn park_filters_match_known_facts_only(pool: PgPool) {
    let cases = json!([
        ["freeAreaM2", { "min": 5000 }, "free_area_m2", 5000, 4999],
        ["freeAreaM2", { "max": 5000 }, "free_area_m2", 5000, 5001],
        ["minPlotM2", 40000, "largest_plot_m2", 40000, 39999],
        ["landUse", ["gi", "so"], "land_use", ["ge", "gi"], ["ge", "mi"]],
        ["planStatus", ["binding", "potential"], "plan_status", "potential", "preparatory"],
        ["maxLandPricePerM2", 80.5, "land_price_per_m2", 80.5, 81],
        ["operation247", true, "operation_247", true, false],
        ["maxMotorwayKm", 5, "motorway_km", 5, 5.1],
        ["tradeTaxRate", { "min": 350, "max": 400 }, "trade_tax_rate", 400, 401],
    ]);

    assert_filters_match(&pool, "park", cases).await;
}

#[sqlx::test]
async fn property_filters_match_known_facts_only(pool: PgPool) {
    let cases = json!([
        ["hallAreaM2", { "min": 5000 }, "hall_area_m2", 5000, 4999],
        ["hallAreaM2", { "max": 5000 }, "hall_area_m2", 5000, 5001],
        ["ceilingHeightM", { "min": 12.2 }, "ceiling_height_m", 12.2, 12.1],
        ["minDocks", 4, "docks", 4, 3],
        ["minDocks", 0, "docks", 0, null],
        ["heated", true, "heated", true, false],
        ["sprinkler", true, "sprinkler", true, false],
        ["operation247", true, "operation_247", true, false],
        ["landUse", ["gi", "so"], "land_use", ["so"], ["ge"]],
        ["offer", "rent", "offer", "rent", "sale"],
        ["availableBy", "2027-07-01", "available_from", "2027-07-01", "2027-07-02"],
        ["maxRentPerM2", 6.5, "rent_per_m2", 6.5, 6.55],
        ["maxMotorwayKm", 5, "motorway_km", 5, 5.1],
        ["tradeTaxRate", { "min": 350, "max": 400 }, "trade_tax_rate", 350, 349],
    ]);

    assert_filters_match(&pool, "property", cases).await;
}

#[sqlx::test]
async fn warehouse_filters_match_known_facts_only(pool: PgPool) {
    let cases = json!([
        ["minFreePallets", 800, "free_pallets", 800, 799],
        ["minFreeM2", 500, "free_m2", 500, 499],
        [
            "tempZones",
            ["chilled", "frozen"],
            "temp_zone",
            "frozen",
            "ambient"
        ],
        ["termMonths", 3, "min_term_months", 3, 4],
    ]);

    assert_filters_match(&pool, "warehouse", cases).await;
}

#[sqlx::test]
async fn provider_filters_require_every_value(pool: PgPool) {
    let cases = [
        ("industries", ["food", "paper", "retail"]),
        ("services", ["customs", "parcel", "groupage"]),
        ("processes", ["cold_chain", "picking", "returns"]),
        ("certificates", ["iso_9001", "ifs_logistics", "gdp"]),
    ]
    .map(|(name, values)| json!([name, values[..2], name, values, values[1..]]));

    assert_filters_match(&pool, "provider", json!(cases)).await;
}

#[sqlx::test]
async fn poi_filters_apply_to_every_category(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let cases = [
        ("fuel", "park", 49.0),
        ("airport", "property", 50.0),
        ("parcel", "provider", 51.0),
        ("rail", "warehouse", 52.0),
        ("port", "park", 53.0),
    ];
    for (poi_type, category, lat) in cases {
        insert_poi(&pool, poi_type, "POI", [10.1, lat]).await;
        let listing = json!({ "id": poi_type, "category": category, "lon": 10.0, "lat": lat });
        app.add_listings([listing]).await;
    }

    for (poi_type, ..) in cases {
        let filters = json!({ "maxPoiKm": { poi_type: 10 } });
        assert_eq!(
            search_ids(&app, json!({ "filters": filters })).await,
            [poi_type]
        );
    }
}

#[sqlx::test]
async fn poi_filter_matches_nothing_without_pois_of_its_type(pool: PgPool) {
    let app = TestApp::start_with_listings(&pool, [json!({ "id": "park" })]).await;

    let ids = search_ids(&app, json!({ "filters": { "maxPoiKm": { "port": 900 } } })).await;

    assert!(ids.is_empty());
}

#[sqlx::test]
async fn divisible_hall_matches_when_any_of_its_sizes_is_in_range(pool: PgPool) {
    let halls = [
        ("divisible", 20000, Some(6000)),
        ("parts-too-large", 20000, Some(9000)),
        ("indivisible", 20000, None),
        ("too-small", 4000, Some(1000)),
    ]
    .map(|(id, hall_m2, part_m2)| {
        json!({ "id": id, "category": "property", "hall_area_m2": hall_m2, "min_divisible_m2": part_m2 })
    });
    let app = TestApp::start_with_listings(&pool, halls).await;
    let filters = json!({ "property": { "hallAreaM2": { "min": 7000, "max": 8000 } } });

    assert_eq!(
        search_ids(&app, json!({ "filters": filters })).await,
        ["divisible"]
    );
}

#[sqlx::test]
async fn category_filter_leaves_other_categories_alone(pool: PgPool) {
    let listings =
        ["park", "property"].map(|id| json!({ "id": id, "category": id, "motorway_km": 9 }));
    let app = TestApp::start_with_listings(&pool, listings).await;
    let filters = json!({ "park": { "maxMotorwayKm": 5 } });

    assert_eq!(
        search_ids(&app, json!({ "filters": filters })).await,
        ["property"]
    );
}

#[sqlx::test]
async fn filters_combine_with_and(pool: PgPool) {
    let listings = [
        json!({ "id": "both", "operation_247": true, "land_use": ["gi"] }),
        json!({ "id": "operation", "operation_247": true, "land_use": ["ge"] }),
        json!({ "id": "land-use", "operation_247": false, "land_use": ["gi"] }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;
    let filters = json!({ "park": { "operation247": true, "landUse": ["gi"] } });

    assert_eq!(
        search_ids(&app, json!({ "filters": filters })).await,
        ["both"]
    );
}

#[sqlx::test]
async fn unset_filters_set_no_condition(pool: PgPool) {
    let app = TestApp::start_with_listings(&pool, [json!({ "id": "unknown" })]).await;
    let filters = json!({ "park": { "operation247": false, "landUse": [], "freeAreaM2": {} } });

    assert_eq!(
        search_ids(&app, json!({ "filters": filters })).await,
        ["unknown"]
    );
}

#[sqlx::test]
async fn repeated_filter_value_counts_once(pool: PgPool) {
    let provider = json!({ "id": "provider", "category": "provider", "industries": ["food"] });
    let app = TestApp::start_with_listings(&pool, [provider]).await;
    let filters = json!({ "provider": { "industries": ["food", "food"] } });

    assert_eq!(
        search_ids(&app, json!({ "filters": filters })).await,
        ["provider"]
    );
}

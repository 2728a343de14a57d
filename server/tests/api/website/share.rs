use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::{insert_poi, merge_objects};

async fn get_share_page(pool: &PgPool, columns: Value) -> TestResponse {
    let listing = merge_objects(json!({ "id": "a", "name": "Hellwegtor" }), columns);
    let app = TestApp::start_with_listings(pool, [listing]).await;
    app.server.get("/share/a").await
}

#[track_caller]
fn assert_contains_all(response: &TestResponse, expected_texts: &[&str]) {
    let html = response.text().replace('\u{a0}', " ");
    for expected in expected_texts {
        assert!(html.contains(expected), "{expected:?} is missing in {html}");
    }
}

#[sqlx::test]
async fn shows_a_park(pool: PgPool) {
    let park = json!({
        "free_area_m2": 186_000, "total_area_m2": 620_000, "largest_plot_m2": 74_000,
        "min_divisible_m2": 5000, "land_price_per_m2": 78, "operation_247": true,
        "utilities_connected": false, "land_use": ["gi"], "plan_status": "binding",
        "plan_url": "https://example.com/plan", "site_coverage_ratio": 0.8,
        "max_building_height_m": 20, "resident_companies": ["Brenkamp"], "local_services": ["fibre"],
    });

    let response = get_share_page(&pool, park).await;

    assert_contains_all(
        &response,
        &[
            "186.000 m²",
            "30 % frei",
            "78 €/m²",
            "Industrie (GI)",
            "Brenkamp",
        ],
    );
}

#[sqlx::test]
async fn shows_a_property(pool: PgPool) {
    let property = json!({
        "category": "property", "hall_area_m2": 24_500, "office_area_m2": 1150, "docks": 24,
        "ceiling_height_m": 12.2, "floor_load_t_per_m2": 5, "year_built": 2024, "heated": false,
        "sprinkler": true, "operation_247": true, "energy_certificate": "B", "land_use": ["ge"],
        "offer": "rent", "rent_per_m2": 6.2, "service_charge_per_m2": 1.1,
        "available_from": "2027-04-01",
    });

    let response = get_share_page(&pool, property).await;

    assert_contains_all(
        &response,
        &[
            "24.500 m²",
            ">2024<",
            "Unbeheizt",
            "178.850 €",
            "Ab 01.04.2027",
        ],
    );
}

#[sqlx::test]
async fn shows_a_provider(pool: PgPool) {
    let provider = json!({
        "category": "provider", "services": ["customs", "groupage"], "industries": ["food"],
        "processes": ["cold_chain"], "certificates": ["iso_9001"], "sites": 12,
        "employee_count": 1860, "warehouse_area_m2": 145_000,
    });

    let response = get_share_page(&pool, provider).await;

    assert_contains_all(
        &response,
        &[
            "2 Leistungen",
            "Lebensmittel",
            "Kühlkette",
            "ISO 9001",
            "1.860",
        ],
    );
}

#[sqlx::test]
async fn shows_a_warehouse(pool: PgPool) {
    let warehouse = json!({
        "category": "warehouse", "free_pallets": 4200, "total_pallets": 12_000, "free_m2": 3100,
        "temp_zone": "chilled", "min_term_months": 3, "pallet_price_per_month": 14.5,
        "processes": ["picking"],
    });

    let response = get_share_page(&pool, warehouse).await;

    assert_contains_all(
        &response,
        &[
            "4.200 Paletten",
            "35 % frei",
            "Gekühlt",
            "3 Monate",
            "14,50 €",
        ],
    );
}

#[sqlx::test]
async fn shows_the_site(pool: PgPool) {
    insert_poi(&pool, "airport", "Kassel-Calden", [9.5, 51.4]).await;
    let site = json!({
        "state": "Hessen", "motorway_km": 1.2, "trade_tax_rate": 430, "property_tax_rate": 640,
        "unemployment_rate": 7.2, "average_wage_eur": 41_000, "gdp_per_worker_eur": 82_000,
        "district_population": 398_000,
    });

    let response = get_share_page(&pool, site).await;

    assert_contains_all(
        &response,
        &[
            "Kassel-Calden",
            "11,1 km",
            "Luftlinie",
            "Median der Parks bundesweit",
            "7,2 %",
        ],
    );
}

#[sqlx::test]
async fn past_availability_date_reads_as_available_now(pool: PgPool) {
    let property = json!({ "category": "property", "available_from": "2026-12-01" });

    get_share_page(&pool, property)
        .await
        .assert_text_contains("Sofort verfügbar");
}

#[sqlx::test]
async fn listing_without_facts_has_only_the_location_section(pool: PgPool) {
    let response = get_share_page(&pool, json!({})).await;

    response.assert_text_contains("Lage und Anbindung");
    assert_eq!(response.text().matches("<section").count(), 1);
}

#[sqlx::test]
async fn unknown_land_price_reads_on_request(pool: PgPool) {
    let response = get_share_page(&pool, json!({})).await;

    response.assert_text_contains("auf Anfrage");
}

#[sqlx::test]
async fn links_to_the_app(pool: PgPool) {
    let response = get_share_page(&pool, json!({})).await;

    response.assert_text_contains(r#"href="lagepunkt://listing/a""#);
}

#[sqlx::test]
async fn has_open_graph_tags_with_absolute_urls(pool: PgPool) {
    let response = get_share_page(
        &pool,
        json!({ "images": ["park 1.webp"], "free_area_m2": 5000 }),
    )
    .await;

    assert_contains_all(
        &response,
        &[
            r#""og:title" content="Hellwegtor""#,
            r#""og:description" content="Gewerbepark in Kassel · Freie Fläche: 5.000 m² · Bodenpreis: auf Anfrage""#,
            r#""og:url" content="https://lagepunkt.example.com/share/a""#,
            r#""og:image" content="https://lagepunkt.example.com/media/park%201.webp""#,
        ],
    );
}

#[sqlx::test]
async fn contact_links_dial_and_prefill_a_mail(pool: PgPool) {
    let contact = json!({ "phone": "+49 (0)30 23125-000", "email": "amt@example.com" });

    let response = get_share_page(&pool, json!({ "name": "A&B", "contacts": [contact] })).await;

    assert_contains_all(
        &response,
        &[
            "tel:+493023125000",
            "mailto:amt@example.com?subject=Anfrage%20zu%20A%26B",
        ],
    );
}

#[sqlx::test]
async fn escapes_html_in_catalogue_text(pool: PgPool) {
    let text = r#""><blink>"#;
    let listing = json!({
        "name": text, "city": text, "description": text, "source": text, "images": [text],
        "resident_companies": [text], "contacts": [{ "organisation": text, "email": text }],
    });

    let response = get_share_page(&pool, listing).await;

    response.assert_text_contains("&#34;&#62;&#60;blink&#62;");
    assert!(!response.text().contains("<blink"));
}

#[sqlx::test]
async fn reserved_listing_has_a_badge(pool: PgPool) {
    get_share_page(&pool, json!({ "status": "reserved" }))
        .await
        .assert_text_contains("Reserviert");
}

#[sqlx::test]
async fn withdrawn_listing_has_its_own_state(pool: PgPool) {
    let response = get_share_page(&pool, json!({ "status": "withdrawn" })).await;

    response.assert_status(StatusCode::GONE);
    assert_contains_all(&response, &["Nicht mehr verfügbar", "Hellwegtor"]);
}

#[sqlx::test]
async fn unknown_listing_has_its_own_state(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/share/unknown?lang=en").await;

    response
        .assert_status_not_found()
        .assert_text_contains("Listing not found");
}

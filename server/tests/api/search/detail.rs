use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::{insert_listings, insert_poi};

async fn get_detail(app: &TestApp, id: &str) -> Value {
    let response = app.server.get(&format!("/listings/{id}")).await;
    response.assert_status_ok();
    response.json()
}

#[sqlx::test]
async fn returns_site_facts_and_contacts(pool: PgPool) {
    let park = json!({
        "id": "park", "postcode": "01097", "district": "Dresden", "resident_companies": ["Elbwerk"],
        "contacts": [{ "org_type": "municipality" }, { "org_type": "agent" }],
    });
    let app = TestApp::start_with_listings(&pool, [park]).await;

    let response = app.server.get("/listings/park").await;

    response.assert_json_contains(&json!({
        "postcode": "01097",
        "site": { "district": "Dresden" },
        "facts": { "category": "park", "residentCompanies": ["Elbwerk"], "freeAreaM2": null },
        "contacts": [{ "orgType": "municipality" }, { "orgType": "agent" }],
    }));
}

#[sqlx::test]
async fn returns_a_withdrawn_listing(pool: PgPool) {
    let park = json!({ "id": "park", "status": "withdrawn" });
    let app = TestApp::start_with_listings(&pool, [park]).await;

    assert_eq!(get_detail(&app, "park").await["status"], "withdrawn");
}

#[sqlx::test]
async fn unknown_listing_is_not_found(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    app.server
        .get("/listings/unknown")
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn lists_the_nearest_poi_of_each_type(pool: PgPool) {
    // In degrees, the northern station would be the nearer one.
    insert_poi(&pool, "fuel", "Tankstelle Nord", [9.5, 51.4]).await;
    insert_poi(&pool, "fuel", "Tankstelle Ost", [9.63, 51.3]).await;
    insert_poi(&pool, "port", "Hafen", [9.5, 51.3]).await;
    let app = TestApp::start_with_listings(&pool, [json!({ "id": "park" })]).await;

    let detail = get_detail(&app, "park").await;

    let pois = detail["pois"].as_array().unwrap().iter();
    let rounded_pois: Value = pois
        .map(|poi| {
            json!([
                poi["type"],
                poi["name"],
                poi["distanceKm"].as_f64().unwrap().round()
            ])
        })
        .collect();
    assert_eq!(
        rounded_pois,
        json!([["port", "Hafen", 0.0], ["fuel", "Tankstelle Ost", 9.0]])
    );
}

#[sqlx::test]
async fn takes_trade_tax_medians_from_listed_parks_only(pool: PgPool) {
    let listings = [
        json!({ "id": "hall", "state": "Hessen", "trade_tax_rate": 900, "category": "property" }),
        json!({ "id": "gone", "state": "Hessen", "trade_tax_rate": 900, "status": "withdrawn" }),
        json!({ "id": "unknown", "state": "Hessen" }),
        json!({ "id": "low", "state": "Hessen", "trade_tax_rate": 380 }),
        json!({ "id": "middle", "state": "Hessen", "trade_tax_rate": 400 }),
        json!({ "id": "high", "state": "Bayern", "trade_tax_rate": 490 }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    let site = &get_detail(&app, "hall").await["site"];

    assert_eq!(site["stateMedianTradeTaxRate"], 390.0);
    assert_eq!(site["nationalMedianTradeTaxRate"], 400.0);
}

#[sqlx::test]
async fn keeps_an_https_image_url(pool: PgPool) {
    let images = json!(["https://example.com/a%20b.jpg?size=2"]);
    let app =
        TestApp::start_with_listings(&pool, [json!({ "id": "park", "images": images })]).await;

    assert_eq!(get_detail(&app, "park").await["images"], images);
}

#[sqlx::test]
async fn image_path_leads_to_the_media_file(pool: PgPool) {
    let file_name = "Halle Süd #1 100%.webp";
    let media_directory = tempfile::tempdir().unwrap();
    std::fs::write(media_directory.path().join(file_name), "picture").unwrap();
    insert_listings(&pool, [json!({ "id": "park", "images": [file_name] })]).await;
    let app = TestApp::start_with(&pool, |config, _| {
        config.media_directory = Some(media_directory.path().to_owned());
    })
    .await;

    let detail = get_detail(&app, "park").await;

    app.server
        .get(detail["thumbnail"].as_str().unwrap())
        .await
        .assert_text("picture");
}

use serde_json::json;
use sqlx::PgPool;

use super::{get_ids, search_ids};
use crate::support::app::TestApp;

async fn start_app(pool: &PgPool) -> TestApp {
    let listings = [
        json!({
            "id": "park",
            "name": "Gewerbepark Süd-West",
            "city": "Gießen",
            "resident_companies": ["Bioenergie Mueller"],
            "contacts": [{ "role": "Ansiedlung" }, { "organisation": "Stadtentwicklung Lahn" }],
        }),
        json!({ "id": "hall", "category": "property", "name": "Halle 2", "city": "Fulda" }),
    ];
    TestApp::start_with_listings(pool, listings).await
}

async fn assert_queries_find(pool: &PgPool, queries: &[&str], expected_ids: &[&str]) {
    let app = start_app(pool).await;
    for query in queries {
        assert_eq!(
            search_ids(&app, json!({ "q": query })).await,
            expected_ids,
            "{query}"
        );
    }
}

async fn suggest_ids(app: &TestApp, query: &str) -> Vec<String> {
    get_ids(
        &app.server
            .get("/listings")
            .add_query_param("q", query)
            .await
            .json(),
    )
}

#[sqlx::test]
async fn finds_name_city_organisation_and_resident_company(pool: PgPool) {
    assert_queries_find(
        &pool,
        &["Gewerbepark", "Gießen", "Lahn", "Bioenergie"],
        &["park"],
    )
    .await;
}

#[sqlx::test]
async fn finds_words_inside_compounds(pool: PgPool) {
    assert_queries_find(&pool, &["park", "werbe", "energie"], &["park"]).await;
}

#[sqlx::test]
async fn finds_words_in_any_order_and_field(pool: PgPool) {
    assert_queries_find(&pool, &["west süd", "lahn, gießen (gewerbe)"], &["park"]).await;
}

#[sqlx::test]
async fn finds_an_umlaut_by_each_of_its_spellings(pool: PgPool) {
    assert_queries_find(
        &pool,
        &["SÜD", "sued", "sud", "Su\u{308}d", "Müller"],
        &["park"],
    )
    .await;
}

#[sqlx::test]
async fn finds_sharp_s_as_double_s(pool: PgPool) {
    assert_queries_find(&pool, &["giessen"], &["park"]).await;
}

#[sqlx::test]
async fn requires_every_word(pool: PgPool) {
    assert_queries_find(&pool, &["gewerbepark fulda"], &[]).await;
}

#[sqlx::test]
async fn treats_no_character_as_a_wildcard(pool: PgPool) {
    assert_queries_find(&pool, &["%", "*", ".*"], &[]).await;
}

#[sqlx::test]
async fn blank_text_sets_no_restriction(pool: PgPool) {
    assert_queries_find(&pool, &["", "  "], &["park", "hall"]).await;
}

#[sqlx::test]
async fn suggests_by_field_and_position_of_the_word(pool: PgPool) {
    let listings = [
        json!({ "id": "company-infix", "name": "A", "resident_companies": ["Delikatessen"] }),
        json!({ "id": "name-infix", "name": "Hessenpark" }),
        json!({ "id": "city", "name": "B", "city": "Essen" }),
        json!({ "id": "name-prefix", "name": "Essener Hafen" }),
        json!({ "id": "name-word", "name": "Logistikzentrum Essen" }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    assert_eq!(
        suggest_ids(&app, "essen").await,
        [
            "name-word",
            "name-prefix",
            "city",
            "name-infix",
            "company-infix"
        ]
    );
}

#[sqlx::test]
async fn suggests_a_fully_typed_name_first(pool: PgPool) {
    let listings = [
        json!({ "id": "longer", "name": "Alter Hafen Nord" }),
        json!({ "id": "typed", "name": "Hafen Nord" }),
    ];
    let app = TestApp::start_with_listings(&pool, listings).await;

    assert_eq!(suggest_ids(&app, "hafen nord").await, ["typed", "longer"]);
}

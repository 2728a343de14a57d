use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::OrderTestApp;
use crate::support::errors::{assert_error, assert_invalid_field};

const CLIENT_ID: &str = "7b1d6c0e-52a4-4f0b-9d55-0c6f3b1e8a21";

#[sqlx::test]
async fn lists_an_order_as_it_was_saved(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    let input = json!({
        "id": CLIENT_ID,
        "name": "Hallen Leipzig",
        "category": "property",
        "filters": { "property": { "ceilingHeightM": { "min": 12.2 }, "landUse": ["gi", "ge"] } },
        "area": { "type": "radius", "centre": [12.37, 51.34], "radiusKm": 50.0, "label": "Leipzig" },
        "q": "halle",
        "radar": false,
    });

    fixture.create_order(input.clone()).await;

    let order = &fixture.list_orders().await[0];
    for (key, expected) in input.as_object().unwrap() {
        assert_eq!(&order[key], expected, "{key}");
    }
}

#[sqlx::test]
async fn lists_the_newest_order_first(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;

    let newest_id = fixture.create_order(json!({})).await;

    assert_eq!(fixture.list_orders().await[0]["id"], newest_id);
}

#[sqlx::test]
async fn saves_a_retry_over_the_first_attempt(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    fixture.create_order(json!({ "id": CLIENT_ID })).await;

    fixture
        .create_order(json!({ "id": CLIENT_ID, "name": "Korrigiert" }))
        .await;

    let orders = fixture.list_orders().await;
    assert_eq!(orders.len(), 1);
    assert_eq!(orders[0]["name"], "Korrigiert");
}

#[sqlx::test]
async fn clears_the_text_that_an_update_leaves_out(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    let order_id = fixture.create_order(json!({ "q": "hafen" })).await;

    let response = fixture.put_order(&order_id, json!({})).await;

    response.assert_json_contains(&json!({ "q": null }));
}

#[sqlx::test]
async fn deletes_an_order(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;

    fixture.delete_order(&order_id).await.assert_status_ok();

    assert!(fixture.list_orders().await.is_empty());
}

#[sqlx::test]
async fn deletes_the_orders_with_the_account(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park_and_run_radar("a").await;

    fixture.app.delete_account(&fixture.user).await;

    let rows = sqlx::query("SELECT FROM search_orders")
        .fetch_all(&pool)
        .await;
    assert!(rows.unwrap().is_empty());
}

#[sqlx::test]
async fn lists_no_order_of_another_user(pool: PgPool) {
    let (mut fixture, _) = OrderTestApp::start_with_order(&pool).await;

    fixture.user = fixture.app.create_test_user("ben@example.com").await;

    assert!(fixture.list_orders().await.is_empty());
}

#[sqlx::test]
async fn rejects_every_write_to_an_order_of_another_user(pool: PgPool) {
    let (mut fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    fixture.user = fixture.app.create_test_user("ben@example.com").await;

    for response in [
        fixture.post_order(json!({ "id": order_id })).await,
        fixture.put_order(&order_id, json!({})).await,
        fixture.open_order(&order_id).await,
        fixture.delete_order(&order_id).await,
    ] {
        response.assert_status_not_found();
    }
}

#[sqlx::test]
async fn accepts_a_name_of_60_umlauts(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;

    let response = fixture.post_order(json!({ "name": "ü".repeat(60) })).await;

    response.assert_status(StatusCode::CREATED);
}

#[sqlx::test]
async fn names_the_invalid_field(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    let area = json!({ "type": "radius", "centre": [9.5, 51.3], "radiusKm": 501 });

    for (overrides, expected_path) in [
        (json!({ "name": " \n" }), "name"),
        (json!({ "name": "a".repeat(61) }), "name"),
        (json!({ "q": "a".repeat(201) }), "q"),
        (json!({ "area": area }), "area.radiusKm"),
        (
            json!({ "filters": { "park": { "minPlotM2": -1 } } }),
            "filters.park.minPlotM2",
        ),
    ] {
        assert_invalid_field(&fixture.post_order(overrides).await, expected_path);
    }
}

#[sqlx::test]
async fn rejects_a_region_that_search_refuses(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    let polygon = [[6, 47], [15, 47], [15, 55], [6, 55]];
    let overrides = json!({ "area": { "type": "polygon", "polygon": polygon } });

    for response in [
        fixture.post_order(overrides.clone()).await,
        fixture.put_order(&order_id, overrides).await,
    ] {
        assert_error(&response, 422, "region_too_large");
    }
}

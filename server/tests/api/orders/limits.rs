use axum::http::StatusCode;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::OrderTestApp;
use crate::support::errors::assert_error;

async fn post_orders_concurrently(fixture: &OrderTestApp, order_count: usize, radar: bool) {
    join_all((0..order_count).map(|_| fixture.post_order(json!({ "radar": radar })))).await;
}

#[sqlx::test]
async fn rejects_the_21st_order(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    post_orders_concurrently(&fixture, 20, false).await;

    let response = fixture.post_order(json!({})).await;

    assert_error(&response, 409, "order_limit_reached");
}

#[sqlx::test]
async fn saves_20_of_25_concurrent_orders(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;

    post_orders_concurrently(&fixture, 25, false).await;

    assert_eq!(fixture.list_orders().await.len(), 20);
}

#[sqlx::test]
async fn accepts_a_retry_of_the_20th_order(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    post_orders_concurrently(&fixture, 19, false).await;
    let order_id = fixture.create_order(json!({})).await;

    let response = fixture.post_order(json!({ "id": order_id })).await;

    response.assert_status(StatusCode::CREATED);
}

#[sqlx::test]
async fn saves_10_of_15_concurrent_radar_orders(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;

    post_orders_concurrently(&fixture, 15, true).await;

    assert_eq!(fixture.list_orders().await.len(), 10);
}

#[sqlx::test]
async fn rejects_to_switch_on_an_11th_radar(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    post_orders_concurrently(&fixture, 10, true).await;
    let order_id = fixture.create_order(json!({ "radar": false })).await;

    let response = fixture.put_order(&order_id, json!({ "radar": true })).await;

    assert_error(&response, 409, "radar_limit_reached");
}

#[sqlx::test]
async fn renames_one_of_10_radar_orders(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    post_orders_concurrently(&fixture, 9, true).await;

    let response = fixture
        .put_order(&order_id, json!({ "name": "Nordhessen" }))
        .await;

    response.assert_json_contains(&json!({ "name": "Nordhessen" }));
}

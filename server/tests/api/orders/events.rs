use lagepunkt_server::radar::run_radar;
use serde_json::json;
use sqlx::PgPool;
use tokio_util::task::AbortOnDropHandle;

use super::fixture::OrderTestApp;
use crate::support::socket::EventClient;

async fn subscribe_to_events(fixture: &OrderTestApp) -> EventClient {
    fixture.app.start_event_listener().await;
    fixture.app.subscribe_to_events(&fixture.user).await
}

#[sqlx::test]
async fn publishes_orders_changed_for_an_opened_order(pool: PgPool) {
    let (fixture, order_id) = OrderTestApp::start_with_order(&pool).await;
    let mut client = subscribe_to_events(&fixture).await;

    fixture.open_order(&order_id).await;

    assert_eq!(client.receive_event_type().await, "orders_changed");
}

#[sqlx::test]
async fn background_task_publishes_orders_changed_per_new_match(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    let mut client = subscribe_to_events(&fixture).await;
    let _radar = AbortOnDropHandle::new(tokio::spawn(run_radar(fixture.app.state.clone())));

    for id in ["a", "b"] {
        fixture.app.add_listings([json!({ "id": id })]).await;

        assert_eq!(client.receive_event_type().await, "orders_changed");
    }
}

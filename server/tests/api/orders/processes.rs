//! Restarts, replicas and indexes that lag behind the database.

use lagepunkt_server::radar::{RadarProgress, run_radar_step};
use serde_json::json;
use sqlx::{PgPool, PgTransaction};

use super::fixture::OrderTestApp;

async fn lock_all_orders(pool: &PgPool) -> PgTransaction<'static> {
    let mut transaction = pool.begin().await.unwrap();
    let query = sqlx::query("SELECT FROM search_orders FOR NO KEY UPDATE");
    query.execute(&mut *transaction).await.unwrap();
    transaction
}

#[sqlx::test]
async fn catches_up_on_a_change_made_while_the_server_was_down(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;

    let restarted = fixture.start_other_process().await;

    assert_eq!(restarted.run_radar_and_count_pushes().await, 1);
}

#[sqlx::test]
async fn does_not_repeat_a_push_after_a_restart(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park_and_run_radar("a").await;

    let restarted = fixture.start_other_process().await;

    assert_eq!(
        restarted
            .run_radar_and_count_pushes_at("2027-01-12T12:00:00Z")
            .await,
        0
    );
}

#[sqlx::test]
async fn pushes_once_per_order_from_two_processes(pool: PgPool) {
    let first = OrderTestApp::start(&pool).await;
    let second = first.start_other_process().await;
    for _ in 0..10 {
        first.create_order(json!({})).await;
    }
    first.insert_park("a").await;

    let (first_count, second_count) = tokio::join!(
        first.run_radar_and_count_pushes(),
        second.run_radar_and_count_pushes()
    );

    assert_eq!(first_count + second_count, 10);
}

#[sqlx::test]
async fn skips_a_stale_index(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.app.add_listings([json!({ "id": "a" })]).await;
    fixture.set_listing_status("a", "withdrawn").await;

    run_radar_step(&fixture.app.state).await.unwrap();

    assert_eq!(fixture.app.push_sender.take_pushes(), []);
}

#[sqlx::test]
async fn marks_an_unindexed_listing_as_seen_on_creation(pool: PgPool) {
    let fixture = OrderTestApp::start(&pool).await;
    fixture.insert_park("a").await;

    fixture.create_order(json!({})).await;

    assert_eq!(fixture.get_new_count().await, 0);
}

#[sqlx::test]
async fn returns_incomplete_while_another_transaction_holds_an_outdated_order(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;
    let transaction = lock_all_orders(&pool).await;

    assert_eq!(fixture.run_radar().await, RadarProgress::Incomplete);
    transaction.rollback().await.unwrap();
    assert_eq!(fixture.run_radar().await, RadarProgress::Complete);
}

#[sqlx::test]
async fn returns_incomplete_while_another_transaction_holds_a_due_order(pool: PgPool) {
    let (fixture, _) = OrderTestApp::start_with_order(&pool).await;
    fixture.insert_park("a").await;
    fixture.list_orders().await;
    let _transaction = lock_all_orders(&pool).await;

    assert_eq!(fixture.run_radar().await, RadarProgress::Incomplete);
}

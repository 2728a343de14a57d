use std::sync::Arc;

use lagepunkt_server::search::run_index_refresh;
use serde_json::json;
use sqlx::{Executor, PgPool};

use super::search_ids;
use crate::support::app::TestApp;
use crate::support::catalogue::insert_listings;

async fn start_app(pool: &PgPool) -> TestApp {
    TestApp::start_with_listings(pool, [json!({ "id": "old" })]).await
}

#[sqlx::test]
async fn background_task_swaps_in_a_changed_catalogue(pool: PgPool) {
    let app = start_app(&pool).await;
    let mut index_swaps = app.state.search.watch_index();
    let task = tokio::spawn(run_index_refresh(app.state.clone()));

    insert_listings(&pool, [json!({ "id": "new" })]).await;
    index_swaps.changed().await.unwrap();
    task.abort();

    assert_eq!(search_ids(&app, json!({})).await, ["new", "old"]);
}

#[sqlx::test]
async fn refresh_picks_up_manual_sql_on_a_fact_table(pool: PgPool) {
    let app = start_app(&pool).await;

    pool.execute("UPDATE park_facts SET operation_247 = true")
        .await
        .unwrap();
    app.refresh_index().await;

    let request = json!({ "filters": { "park": { "operation247": true } } });
    assert_eq!(search_ids(&app, request).await, ["old"]);
}

#[sqlx::test]
async fn unchanged_catalogue_keeps_the_index(pool: PgPool) {
    let app = start_app(&pool).await;
    let index = app.state.search.index();

    app.refresh_index().await;

    assert!(Arc::ptr_eq(&index, &app.state.search.index()));
}

#[sqlx::test]
async fn concurrent_refreshes_share_one_rebuild(pool: PgPool) {
    let app = start_app(&pool).await;
    insert_listings(&pool, [json!({ "id": "new" })]).await;
    let engine = &app.state.search;

    let (first, second) = tokio::join!(engine.refresh_index(), engine.refresh_index());

    assert!(Arc::ptr_eq(&first.unwrap(), &second.unwrap()));
}

#[sqlx::test]
async fn failed_rebuild_keeps_the_previous_index(pool: PgPool) {
    let app = start_app(&pool).await;
    pool.execute("DELETE FROM listings; DROP TABLE pois")
        .await
        .unwrap();

    assert!(app.state.search.refresh_index().await.is_err());

    assert_eq!(search_ids(&app, json!({})).await, ["old"]);
}

#[sqlx::test]
async fn refresh_follows_a_restored_backup_to_a_lower_revision(pool: PgPool) {
    let app = start_app(&pool).await;

    pool.execute("DELETE FROM listings; UPDATE catalogue_revision SET revision = 0")
        .await
        .unwrap();
    app.refresh_index().await;

    assert!(search_ids(&app, json!({})).await.is_empty());
}

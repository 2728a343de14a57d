use std::time::Duration;

use serde_json::Value;
use sqlx::{PgPool, PgTransaction};

use super::support::*;
use crate::support::app::TestApp;

/// More than one batch, so that a fault at the last row comes after rows were written.
const ROW_COUNT: usize = 2_500;
const WAIT_TIMEOUT: Duration = Duration::from_mins(1);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Stores the file's last listing in another city and locks it. Until the returned transaction
/// ends, an import of the file blocks after it has written its first batch.
async fn lock_last_listing(pool: &PgPool) -> PgTransaction<'static> {
    import_file(
        pool,
        format!("{HEADER}\npark-{ROW_COUNT},park,Nord,50.5,9.7,Fulda"),
    )
    .await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM listings FOR UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

async fn wait_until_blocked(pool: &PgPool, expected_connection_count: i64) {
    let count_blocked_connections = || {
        sqlx::query_scalar::<_, i64>(
            "SELECT count(*) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .fetch_one(pool)
    };
    let mut interval = tokio::time::interval(POLL_INTERVAL);
    let polling_loop = async {
        while count_blocked_connections().await.unwrap() < expected_connection_count {
            interval.tick().await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling_loop)
        .await
        .unwrap();
}

async fn count_search_results(app: &TestApp) -> Value {
    app.refresh_index().await;
    app.server.get("/listings").await.json::<Value>()["totalCount"].take()
}

#[sqlx::test]
async fn an_invalid_last_row_changes_nothing(pool: PgPool) {
    let csv = format!("{}last,park,Nord,0,0,Kassel", build_parks_csv(ROW_COUNT));

    assert_rejected(&pool, csv, "row 2502, column lat").await;

    assert_eq!(load_listings(&pool).await, []);
}

#[sqlx::test]
async fn an_import_killed_midway_changes_nothing(pool: PgPool) {
    let lock = lock_last_listing(&pool).await;
    let file = write_file(build_parks_csv(ROW_COUNT));
    let mut process = build_import_command(&pool, &file).spawn().unwrap();
    wait_until_blocked(&pool, 1).await;

    process.kill().await.unwrap();
    lock.rollback().await.unwrap();

    // The retry waits for the killed transaction to end, and finds none of its rows.
    let summary = import_file(&pool, build_parks_csv(ROW_COUNT)).await;
    assert_eq!(
        (summary.added_count, summary.changed_count),
        (ROW_COUNT - 1, 1)
    );
}

#[sqlx::test]
async fn concurrent_imports_both_commit(pool: PgPool) {
    let lock = lock_last_listing(&pool).await;

    tokio::join!(
        import_file(&pool, format!("id,city\npark-{ROW_COUNT},Bebra")),
        import_file(&pool, format!("id,street\npark-{ROW_COUNT},Am Hafen")),
        async {
            wait_until_blocked(&pool, 2).await;
            lock.rollback().await.unwrap();
        }
    );

    let listing = load_first_listing(&pool).await;
    assert_eq!(listing.city, "Bebra");
    assert_eq!(listing.street.unwrap(), "Am Hafen");
}

#[sqlx::test]
async fn searches_see_the_old_catalogue_until_the_import_commits(pool: PgPool) {
    // Started first, so that the search during the import has to rebuild the index.
    let app = TestApp::start(&pool).await;
    let lock = lock_last_listing(&pool).await;

    let (_, count_during_import) =
        tokio::join!(import_file(&pool, build_parks_csv(ROW_COUNT)), async {
            wait_until_blocked(&pool, 1).await;
            let count = count_search_results(&app).await;
            lock.rollback().await.unwrap();
            count
        });

    assert_eq!(count_during_import, 1);
    assert_eq!(count_search_results(&app).await, ROW_COUNT);
}

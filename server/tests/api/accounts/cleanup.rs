use lagepunkt_server::cleanup::delete_expired_data;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::database::find_tables_containing;
use crate::support::users::EMAIL;

/// Creates one row of each expiring kind, and returns the tables with one left at `cleanup_time`.
async fn list_tables_after_cleanup(pool: &PgPool, cleanup_time: &str) -> Vec<String> {
    let (app, user) = TestApp::start_with_user(pool).await;
    app.post_credentials(EMAIL, "wrong").await;
    app.request_reset(EMAIL).await;
    app.set_time(cleanup_time);
    delete_expired_data(&app.state).await.unwrap();
    find_tables_containing(pool, &user.id.to_string()).await
}

#[sqlx::test]
async fn keeps_current_rows(pool: PgPool) {
    let tables = list_tables_after_cleanup(&pool, "2027-01-11T09:14:00Z").await;

    assert_eq!(
        tables,
        [
            "failed_sign_ins",
            "mail_outbox",
            "password_resets",
            "sessions",
            "users"
        ]
    );
}

#[sqlx::test]
async fn deletes_expired_rows(pool: PgPool) {
    let tables = list_tables_after_cleanup(&pool, "2028-01-11T09:00:00Z").await;

    assert_eq!(tables, ["users"]);
}

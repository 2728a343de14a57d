//! What an earlier release stored is still usable after the later migrations.

use sqlx::{Executor, PgPool};

use crate::support::app::TestApp;

#[sqlx::test(migrations = false)]
async fn delivers_a_mail_queued_at_schema_version_6(pool: PgPool) {
    let migrator = sqlx::migrate!();
    migrator.run_to(6, &pool).await.unwrap();
    pool.execute(
        "INSERT INTO mail_outbox (recipient, subject, text, created_at, next_attempt_at)
         VALUES ('anna@example.com', 'Größe', 'Text', '2027-01-10T09:00Z', '2027-01-10T09:00Z')",
    )
    .await
    .unwrap();

    migrator.run(&pool).await.unwrap();

    let mails = TestApp::start(&pool).await.deliver_mails().await;
    assert_eq!(mails[0].subject, "Größe");
}

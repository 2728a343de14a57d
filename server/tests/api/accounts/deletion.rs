use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;

use super::profile::put_provider_profile;
use crate::support::app::TestApp;
use crate::support::database::find_tables_containing;
use crate::support::favourites::EARLIER_TIME;
use crate::support::users::{EMAIL, OTHER_EMAIL, TestUser};

const PUSH_TOKEN: &str = "push-token-of-anna";

async fn insert_rows_for_every_feature(app: &TestApp, user: &TestUser) {
    app.add_favourite(user, "a", EARLIER_TIME).await;
    app.delete_favourite(user, "b", EARLIER_TIME).await;
    app.register_push_token(user, PUSH_TOKEN).await;
    app.post_credentials(EMAIL, "wrong").await;
    app.request_reset(EMAIL).await;
    put_provider_profile(app, user, "food").await;

    let order = json!({ "name": "Parks", "category": "park", "filters": {}, "radar": true });
    let feedback = json!({ "subject": "Frage", "text": "Angemeldet", "email": OTHER_EMAIL });
    for (path, body) in [("/orders", order), ("/feedback", feedback)] {
        app.request_as(user, Method::POST, path)
            .json(&body)
            .expect_success()
            .await;
    }
    let guest_feedback = json!({ "subject": "Frage", "text": "Als Gast", "email": EMAIL });
    app.server
        .post("/feedback")
        .json(&guest_feedback)
        .expect_success()
        .await;
}

#[sqlx::test]
async fn leaves_no_row_about_the_user(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    insert_rows_for_every_feature(&app, &user).await;
    let identifiers = [&user.id.to_string(), EMAIL, PUSH_TOKEN];
    for identifier in identifiers {
        assert!(!find_tables_containing(&pool, identifier).await.is_empty());
    }

    app.delete_account(&user).await;

    for identifier in identifiers {
        let tables = find_tables_containing(&pool, identifier).await;
        assert!(tables.is_empty(), "{identifier} remains in {tables:?}");
    }
}

#[sqlx::test]
async fn every_foreign_key_that_leads_to_a_user_cascades(pool: PgPool) {
    let constraints: Vec<(String, bool)> = sqlx::query_as(
        "WITH RECURSIVE foreign_keys AS (
             SELECT conname, conrelid, confdeltype FROM pg_constraint
             WHERE confrelid = 'users'::regclass
             UNION
             SELECT child.conname, child.conrelid, child.confdeltype
             FROM pg_constraint AS child JOIN foreign_keys ON child.confrelid = foreign_keys.conrelid
         )
         SELECT conname::text, confdeltype = 'c' FROM foreign_keys",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    assert!(!constraints.is_empty());
    for (name, is_cascading) in constraints {
        assert!(is_cascading, "{name} lacks ON DELETE CASCADE");
    }
}

#[sqlx::test]
async fn every_user_id_column_has_a_foreign_key(pool: PgPool) {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT table_name::text FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name = 'user_id'
         EXCEPT
         SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    assert!(
        tables.is_empty(),
        "user_id has no foreign key in {tables:?}"
    );
}

#[sqlx::test]
async fn ends_every_session(pool: PgPool) {
    let (app, phone) = TestApp::start_with_user(&pool).await;
    let tablet = app.sign_in(EMAIL).await;

    app.delete_account(&phone).await;

    app.get_account(&tablet).await.assert_status_unauthorized();
}

#[sqlx::test]
async fn new_account_with_the_same_address_starts_empty(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    app.add_favourite(&user, "a", EARLIER_TIME).await;
    app.delete_account(&user).await;

    let new_user = app.create_test_user(EMAIL).await;

    assert!(app.list_favourites(&new_user).await.is_empty());
}

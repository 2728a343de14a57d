//! No user reads or changes another's data.

use serde_json::json;
use sqlx::PgPool;

use super::profile::{
    build_provider_profile, get_provider_profile, patch_account, put_provider_profile,
};
use crate::support::app::TestApp;
use crate::support::favourites::{EARLIER_TIME, LATER_TIME};
use crate::support::users::{EMAIL, OTHER_EMAIL, PASSWORD, TestUser};

async fn start_with_two_users(pool: &PgPool) -> (TestApp, TestUser, TestUser) {
    let (app, anna) = TestApp::start_with_user(pool).await;
    app.add_favourite(&anna, "a", EARLIER_TIME).await;
    put_provider_profile(&app, &anna, "food").await;
    let ben = app.create_test_user(OTHER_EMAIL).await;
    (app, anna, ben)
}

#[sqlx::test]
async fn user_reads_their_own_account(pool: PgPool) {
    let (app, _, ben) = start_with_two_users(&pool).await;

    app.get_account(&ben)
        .await
        .assert_json_contains(&json!({ "email": OTHER_EMAIL }));
}

#[sqlx::test]
async fn user_reads_no_favourite_of_another(pool: PgPool) {
    let (app, _, ben) = start_with_two_users(&pool).await;

    assert!(app.list_favourites(&ben).await.is_empty());
}

#[sqlx::test]
async fn user_reads_no_provider_profile_of_another(pool: PgPool) {
    let (app, _, ben) = start_with_two_users(&pool).await;

    assert_eq!(
        get_provider_profile(&app, &ben).await["industries"],
        json!([])
    );
}

#[sqlx::test]
async fn account_update_affects_no_other_user(pool: PgPool) {
    let (app, anna, ben) = start_with_two_users(&pool).await;

    patch_account(&app, &ben, json!({ "locale": "en" })).await;

    app.get_account(&anna)
        .await
        .assert_json_contains(&json!({ "locale": "de" }));
}

#[sqlx::test]
async fn favourite_deletion_affects_no_other_user(pool: PgPool) {
    let (app, anna, ben) = start_with_two_users(&pool).await;

    app.delete_favourite(&ben, "a", LATER_TIME).await;

    assert_eq!(app.list_favourite_ids(&anna).await, ["a"]);
}

#[sqlx::test]
async fn provider_profile_update_affects_no_other_user(pool: PgPool) {
    let (app, anna, ben) = start_with_two_users(&pool).await;

    put_provider_profile(&app, &ben, "pharma").await;

    assert_eq!(
        get_provider_profile(&app, &anna).await,
        build_provider_profile("food")
    );
}

#[sqlx::test]
async fn password_reset_affects_no_other_user(pool: PgPool) {
    let (app, anna, _) = start_with_two_users(&pool).await;

    app.reset_password(OTHER_EMAIL).await;

    app.get_account(&anna).await.assert_status_ok();
    app.post_credentials(EMAIL, PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn account_deletion_affects_no_other_user(pool: PgPool) {
    let (app, anna, ben) = start_with_two_users(&pool).await;

    app.delete_account(&ben).await;

    assert_eq!(app.list_favourite_ids(&anna).await, ["a"]);
}

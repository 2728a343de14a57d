use lagepunkt_server::catalogue::ListingStatus::{self, Active, Withdrawn};
use lagepunkt_server::import::{ImportOptions, ListingImportSummary};
use sqlx::PgPool;

use super::support::*;

const FIRST_PARK_CSV: &str = "id,category,status\na,park,active";

async fn import_two_parks_and_a_property(pool: &PgPool) {
    import_file(pool, format!("{HEADER}\na,{PARK}\nb,{PARK}\nc,{PROPERTY}")).await;
}

async fn withdraw_missing(pool: &PgPool, csv: &str) -> anyhow::Result<ListingImportSummary> {
    let options = ImportOptions {
        withdraw_missing: true,
        ..build_options()
    };
    try_import(pool, csv, &options).await
}

async fn load_statuses(pool: &PgPool) -> Vec<ListingStatus> {
    let listings = load_listings(pool).await;
    listings.iter().map(|listing| listing.status).collect()
}

#[sqlx::test]
async fn id_and_status_alone_withdraw_a_listing(pool: PgPool) {
    import_two_parks_and_a_property(&pool).await;

    let summary = import_file(&pool, "id,status\nb,withdrawn").await;

    assert_eq!(summary.withdrawn_count, 1);
    assert_eq!(load_statuses(&pool).await, [Active, Withdrawn, Active]);
}

#[sqlx::test]
async fn missing_listings_stay_by_default(pool: PgPool) {
    import_two_parks_and_a_property(&pool).await;

    import_file(&pool, FIRST_PARK_CSV).await;

    assert_eq!(load_statuses(&pool).await, [Active, Active, Active]);
}

#[sqlx::test]
async fn withdraws_missing_listings_in_the_categories_of_the_file(pool: PgPool) {
    import_two_parks_and_a_property(&pool).await;

    withdraw_missing(&pool, FIRST_PARK_CSV).await.unwrap();

    assert_eq!(load_statuses(&pool).await, [Active, Withdrawn, Active]);
}

#[sqlx::test]
async fn does_not_withdraw_a_listing_twice(pool: PgPool) {
    import_two_parks_and_a_property(&pool).await;
    withdraw_missing(&pool, FIRST_PARK_CSV).await.unwrap();

    let summary = withdraw_missing(&pool, FIRST_PARK_CSV).await.unwrap();

    assert_eq!(summary.withdrawn_count, 0);
}

#[sqlx::test]
async fn withdraw_missing_needs_the_category_and_status_columns(pool: PgPool) {
    let without_category = withdraw_missing(&pool, "id,status\na,active").await;
    let without_status = withdraw_missing(&pool, "id,category\na,park").await;

    assert_error_contains(without_category, "needs the column category");
    assert_error_contains(without_status, "needs the column status");
}

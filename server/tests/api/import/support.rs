use std::fmt::Debug;

use chrono::{DateTime, TimeDelta, Utc};
use lagepunkt_server::catalogue::queries::load_snapshot;
use lagepunkt_server::catalogue::{Facts, Listing, PropertyFacts};
use lagepunkt_server::import::{ImportOptions, ListingImportSummary, import_listings};
use sqlx::{ConnectOptions, PgPool};
use tempfile::NamedTempFile;
use tokio::process::Command;

/// The columns that a new listing needs, and their values after the id.
pub const HEADER: &str = "id,category,name,lat,lon,city";
pub const PARK: &str = "park,Gewerbepark Süd,51.3,9.5,Kassel";
pub const PROPERTY: &str = "property,Halle Süd,51.3,9.5,Kassel";

/// It is already 12 January in Berlin.
const IMPORT_TIME: &str = "2027-01-11T23:30:00Z";

pub fn build_options() -> ImportOptions {
    build_options_after(TimeDelta::zero())
}

pub fn build_options_after(delay: TimeDelta) -> ImportOptions {
    ImportOptions::new(IMPORT_TIME.parse::<DateTime<Utc>>().unwrap() + delay)
}

pub fn write_file(content: impl AsRef<[u8]>) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    file
}

/// Returns a file with the parks `park-1` to `park-{row_count}`.
pub fn build_parks_csv(row_count: usize) -> String {
    let rows = (1..=row_count).map(|number| format!("park-{number},{PARK}\n"));
    std::iter::once(format!("{HEADER}\n")).chain(rows).collect()
}

pub async fn try_import(
    pool: &PgPool,
    content: impl AsRef<[u8]>,
    options: &ImportOptions,
) -> anyhow::Result<ListingImportSummary> {
    import_listings(pool, write_file(content).path(), options).await
}

pub async fn import_file(pool: &PgPool, content: impl AsRef<[u8]>) -> ListingImportSummary {
    try_import(pool, content, &build_options()).await.unwrap()
}

pub async fn assert_rejected(pool: &PgPool, content: impl AsRef<[u8]>, expected: &str) {
    assert_error_contains(try_import(pool, content, &build_options()).await, expected);
}

#[track_caller]
pub fn assert_error_contains(result: anyhow::Result<impl Debug>, expected: &str) {
    let message = format!("{:#}", result.unwrap_err());
    assert!(
        message.contains(expected),
        "expected {expected:?} in: {message}"
    );
}

/// Imports `content` over the listing of `clean_csv`, and asserts that no value changes.
pub async fn assert_reads_as(pool: &PgPool, content: impl AsRef<[u8]>, clean_csv: &str) {
    import_file(pool, clean_csv).await;

    let summary = import_file(pool, content).await;

    assert_eq!(
        summary.to_string(),
        "Listings: 0 added, 0 changed, 1 unchanged, 0 withdrawn"
    );
    assert!(summary.warnings.is_empty(), "{:?}", summary.warnings);
}

/// Returns the stored listings, sorted by id.
pub async fn load_listings(pool: &PgPool) -> Vec<Listing> {
    let mut listings = load_snapshot(pool).await.unwrap().listings;
    listings.sort_by(|left, right| left.id.cmp(&right.id));
    listings
}

pub async fn load_first_listing(pool: &PgPool) -> Listing {
    load_listings(pool).await.remove(0)
}

pub async fn load_property_facts(pool: &PgPool) -> PropertyFacts {
    match load_first_listing(pool).await.facts {
        Facts::Property(facts) => facts,
        facts => panic!("facts are {facts:?}, expected those of a property"),
    }
}

/// Returns `lagepunkt-server import listings FILE`, with `DATABASE_URL` as its only setting.
pub fn build_import_command(pool: &PgPool, file: &NamedTempFile) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_lagepunkt-server"));
    command
        .args(["import", "listings"])
        .arg(file.path())
        .env_clear()
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .kill_on_drop(true);
    command
}

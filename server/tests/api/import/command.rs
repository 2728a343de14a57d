use lagepunkt_server::import::import_listings;
use sqlx::PgPool;

use super::support::*;

#[sqlx::test]
async fn prints_the_summary_and_no_progress_bar_into_a_pipe(pool: PgPool) {
    let file = write_file(format!("{HEADER},Notiz\na,{PARK},prüfen"));

    let output = build_import_command(&pool, &file).output().await.unwrap();

    assert!(output.status.success());
    assert_eq!(
        String::from_utf8_lossy(&output.stdout),
        "Listings: 1 added, 0 changed, 0 unchanged, 0 withdrawn\n"
    );
    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "warning: skipped column G: unknown header \"Notiz\"\n"
    );
}

#[sqlx::test]
async fn exits_with_a_failure_and_every_error(pool: PgPool) {
    let file = write_file(format!(
        "{HEADER},docks\na,{PROPERTY},viele\nb,property,,51.3,9.5,Kassel,4"
    ));

    let output = build_import_command(&pool, &file).output().await.unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: the file has 2 errors, so nothing was written\n  \
         row 2, column docks: found \"viele\", expected a whole number from 0 to 999\n  \
         row 3, column name: found an empty cell, expected a value\n"
    );
}

#[sqlx::test]
async fn dry_run_prints_the_changes_and_writes_nothing(pool: PgPool) {
    import_file(&pool, build_parks_csv(2)).await;
    let listings_before = load_listings(&pool).await;
    let file = write_file("id,category,status,lat\npark-1,park,,51");
    let mut command = build_import_command(&pool, &file);

    let output = command
        .args(["--dry-run", "--withdraw-missing"])
        .output()
        .await
        .unwrap();

    assert_eq!(
        String::from_utf8_lossy(&output.stdout),
        "Listings: 0 added, 1 changed, 0 unchanged, 1 withdrawn\n  \
         lat: 1 changed, such as park-1: 51.3 -> 51\n  \
         status: 1 changed, such as park-2: \"active\" -> \"withdrawn\"\n\
         Dry run: nothing was written.\n"
    );
    assert_eq!(load_listings(&pool).await, listings_before);
}

#[sqlx::test]
async fn names_a_missing_file(pool: PgPool) {
    let result = import_listings(&pool, "missing.csv".as_ref(), &build_options()).await;

    assert_error_contains(result, "cannot read missing.csv");
}

#[sqlx::test]
async fn rejects_a_file_above_the_size_limit(pool: PgPool) {
    let file = write_file("");
    file.as_file().set_len(200 * 1024 * 1024 + 1).unwrap();

    let result = import_listings(&pool, file.path(), &build_options()).await;

    assert_error_contains(result, "expected at most 200 MB");
}

#[sqlx::test]
async fn rejects_a_file_above_the_row_limit(pool: PgPool) {
    let csv = format!("id,status\n{}", "a,\n".repeat(500_001));

    assert_rejected(&pool, csv, "more than 500000 rows").await;
}

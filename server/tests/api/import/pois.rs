use itertools::Itertools;
use lagepunkt_server::catalogue::queries::{get_revision, load_snapshot};
use lagepunkt_server::import::{ImportOptions, PoiImportSummary, import_pois};
use sqlx::PgPool;

use super::support::{assert_error_contains, build_options, write_file};

const STORED_CSV: &str =
    "type,name,lat,lon\nfuel,Nord,52,9\nfuel,Süd,51.3,9.5\nport,Hafen,51.4,6.7";
const FUEL_CSV: &str = "Type;Name;Lat;Lon\nFuel;Süd;51,3;9,5\nFuel;West;51,3;9,1";

async fn import_poi_file(pool: &PgPool, csv: &str) -> anyhow::Result<PoiImportSummary> {
    import_pois(pool, write_file(csv).path(), &build_options()).await
}

async fn load_poi_names(pool: &PgPool) -> Vec<String> {
    let pois = load_snapshot(pool).await.unwrap().pois;
    pois.into_iter().map(|poi| poi.name).sorted().collect()
}

#[sqlx::test]
async fn replaces_the_pois_of_the_types_in_the_file(pool: PgPool) {
    import_poi_file(&pool, STORED_CSV).await.unwrap();

    let summary = import_poi_file(&pool, FUEL_CSV).await.unwrap();

    assert_eq!(
        summary.to_string(),
        "POIs:\n  fuel: 1 added, 1 removed, 1 unchanged"
    );
    assert_eq!(load_poi_names(&pool).await, ["Hafen", "Süd", "West"]);
}

#[sqlx::test]
async fn a_repeated_import_keeps_the_catalogue_revision(pool: PgPool) {
    import_poi_file(&pool, STORED_CSV).await.unwrap();
    let revision = get_revision(&pool).await.unwrap();

    import_poi_file(&pool, STORED_CSV).await.unwrap();

    assert_eq!(get_revision(&pool).await.unwrap(), revision);
}

#[sqlx::test]
async fn a_dry_run_writes_nothing(pool: PgPool) {
    let options = ImportOptions {
        dry_run: true,
        ..build_options()
    };

    import_pois(&pool, write_file(STORED_CSV).path(), &options)
        .await
        .unwrap();

    assert!(load_poi_names(&pool).await.is_empty());
}

#[sqlx::test]
async fn an_invalid_row_keeps_the_stored_pois(pool: PgPool) {
    import_poi_file(&pool, STORED_CSV).await.unwrap();

    let result = import_poi_file(&pool, &format!("{FUEL_CSV}\nbus;Ost;51;10")).await;

    assert_error_contains(
        result,
        "row 4, column type: found \"bus\", expected one of fuel",
    );
    assert_eq!(load_poi_names(&pool).await, ["Hafen", "Nord", "Süd"]);
}

#[sqlx::test]
async fn names_the_missing_columns(pool: PgPool) {
    let result = import_poi_file(&pool, "type,name\nfuel,Nord").await;

    assert_error_contains(result, "lacks columns that a POI needs: lat, lon");
}

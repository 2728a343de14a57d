//! The example files of the import manual.

use std::path::Path;

use itertools::Itertools;
use lagepunkt_server::catalogue::queries::load_snapshot;
use lagepunkt_server::catalogue::{Listing, Poi, PoiType};
use lagepunkt_server::import::import_pois;
use serde_json::json;
use sqlx::PgPool;

use super::support::*;

/// Has a value in every column.
const LISTINGS_CSV: &str = include_str!("../../../data/examples/listings.csv");

#[sqlx::test]
async fn stores_the_facts_of_the_example_property(pool: PgPool) {
    import_file(&pool, LISTINGS_CSV).await;

    assert_eq!(
        json!(load_listings(&pool).await[1].facts),
        json!({
            "category": "property", "hallAreaM2": 18500, "officeAreaM2": 900,
            "minDivisibleM2": 6000, "ceilingHeightM": 12.2, "docks": 20, "sprinkler": true,
            "heated": false, "operation247": true, "floorLoadTPerM2": 5.0, "yearBuilt": 2021,
            "landUse": ["gi"], "energyCertificate": "Bedarfsausweis, 48 kWh/(m²·a)",
            "offer": "rent", "availableFrom": "2027-04-01", "rentPerM2": 5.9,
            "serviceChargePerM2": 1.1, "salePriceEur": null,
        })
    );
}

#[sqlx::test]
async fn stores_every_column_as_it_was_read(pool: PgPool) {
    import_file(&pool, LISTINGS_CSV).await;

    let summary = import_file(&pool, LISTINGS_CSV).await;

    assert_eq!(summary.unchanged_count, 5, "{summary}");
    assert!(summary.warnings.is_empty());
}

#[sqlx::test]
async fn updates_every_column_of_a_stored_listing(pool: PgPool) {
    import_file(&pool, format!("{HEADER},status\npark-1,{PARK},reserved")).await;

    import_file(&pool, LISTINGS_CSV).await;

    assert_eq!(import_file(&pool, LISTINGS_CSV).await.unchanged_count, 5);
}

#[sqlx::test]
async fn keeps_every_column_that_a_file_lacks(pool: PgPool) {
    import_file(&pool, LISTINGS_CSV).await;
    let listings = load_listings(&pool).await;
    let rows = listings
        .iter()
        .map(|listing| format!("{},Fulda", listing.id))
        .join("\n");

    import_file(&pool, format!("id,city\n{rows}")).await;

    let expected = listings.into_iter().map(|listing| Listing {
        city: "Fulda".into(),
        ..listing
    });
    assert_eq!(load_listings(&pool).await, expected.collect_vec());
}

#[sqlx::test]
async fn stores_the_example_pois(pool: PgPool) {
    let path = Path::new(env!("CARGO_MANIFEST_DIR")).join("data/examples/pois.csv");

    import_pois(&pool, &path, &build_options()).await.unwrap();

    let pois = load_snapshot(&pool).await.unwrap().pois;
    assert_eq!(pois.len(), 6);
    assert!(pois.contains(&Poi {
        poi_type: PoiType::Port,
        name: "Hafen Duisburg".into(),
        lat: 51.4461,
        lon: 6.7422
    }));
}

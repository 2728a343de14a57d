//! The app's tests read the same cases, so both sides give the same answers.

use itertools::Itertools;
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{post_search, search_page};
use crate::support::app::TestApp;
use crate::support::errors::assert_error;

#[derive(Deserialize)]
struct RegionCase {
    name: String,
    polygon: Value,
    expected: String,
    inside: Vec<[f64; 2]>,
    outside: Vec<[f64; 2]>,
}

impl RegionCase {
    fn build_request(&self) -> Value {
        json!({ "area": { "type": "polygon", "polygon": self.polygon } })
    }

    fn list_positions(&self) -> impl Iterator<Item = [f64; 2]> {
        self.inside.iter().chain(&self.outside).copied()
    }
}

fn load_cases() -> Vec<RegionCase> {
    serde_json::from_str(include_str!("../../fixtures/region-cases.json")).unwrap()
}

fn build_listing_id([lon, lat]: [f64; 2]) -> String {
    format!("{lon}-{lat}").replace('.', "_")
}

#[sqlx::test]
async fn polygon_matches_the_listings_that_it_encircles(pool: PgPool) {
    let cases = load_cases();
    let listings = cases
        .iter()
        .flat_map(RegionCase::list_positions)
        .map(|[lon, lat]| json!({ "id": build_listing_id([lon, lat]), "lon": lon, "lat": lat }))
        .unique();
    let app = TestApp::start_with_listings(&pool, listings).await;

    for case in &cases {
        for position in case.list_positions() {
            let mut request = case.build_request();
            request["listingIds"] = json!([build_listing_id(position)]);

            let is_match = search_page(&app, request).await["totalCount"] == 1;

            assert_eq!(
                is_match,
                case.inside.contains(&position),
                "{}: {position:?}",
                case.name
            );
        }
    }
}

#[sqlx::test]
async fn rejects_polygon_outside_the_area_limits(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for case in load_cases().iter().filter(|case| case.expected != "valid") {
        let response = post_search(&app, case.build_request()).await;

        assert_error(&response, 422, &case.expected);
    }
}

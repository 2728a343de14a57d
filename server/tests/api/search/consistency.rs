//! Random catalogues and criteria, checked against each other and against a plain scan.

use chrono::DateTime;
use itertools::Itertools;
use lagepunkt_server::catalogue::{
    CatalogueSnapshot, Category, Facts, Listing, ListingStatus, SiteFacts,
};
use lagepunkt_server::geo::{Bbox, Coordinate, Region};
use lagepunkt_server::search::{
    Area, Criteria, Filters, ListingPage, ListingSummary, SearchIndex, SearchRequest,
};
use proptest::collection::vec;
use proptest::option;
use proptest::prelude::*;
use proptest::sample::{select, subsequence};
use proptest::test_runner::RngSeed;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use strum::VariantArray;

use crate::support::catalogue::merge_objects;

fn generate_coordinate() -> impl Strategy<Value = Coordinate> {
    (9.0..11.0, 50.0..52.0).prop_map(|(lon, lat)| Coordinate::new(lon, lat))
}

prop_compose! {
    fn generate_listing()(
        id in "[a-z]{12}",
        name in "[abc]{3,6} [abc]{3,6}",
        coordinate in generate_coordinate(),
        category in select(Category::VARIANTS),
        status in select(ListingStatus::VARIANTS),
        motorway_km in option::weighted(0.8, 0.0..10.0),
    ) -> Listing {
        Listing {
            id,
            name,
            lon: coordinate.lon(),
            lat: coordinate.lat(),
            street: None,
            postcode: None,
            city: "Erfurt".to_owned(),
            state: None,
            status,
            description: None,
            images: Vec::new(),
            source: None,
            updated_at: DateTime::UNIX_EPOCH,
            site: SiteFacts { motorway_km, ..SiteFacts::default() },
            facts: Facts::unknown(category),
            contacts: Vec::new(),
        }
    }
}

fn generate_area() -> impl Strategy<Value = Area> {
    prop_oneof![
        vec(generate_coordinate(), 3).prop_map(|corners| Area::Viewport {
            bbox: Bbox::from_coordinates(corners)
        }),
        (generate_coordinate(), 1.0..150.0).prop_map(|(centre, radius_km)| Area::Radius {
            centre,
            radius_km,
            label: None
        }),
        vec(generate_coordinate(), 3..30).prop_map(|polygon| Area::Polygon { polygon }),
    ]
}

prop_compose! {
    fn generate_criteria()(
        categories in option::of(subsequence(Category::VARIANTS, 0..=4)),
        area in option::weighted(0.8, generate_area()),
        q in option::of("[abc]{1,3} [abc]{0,2}"),
        max_motorway_km in option::of(0.0..10.0),
    ) -> Criteria {
        let mut filters = Filters::default();
        filters.park.max_motorway_km = max_motorway_km;
        Criteria { categories, area, q, filters }
    }
}

fn is_inside(area: &Area, listing: &Listing) -> bool {
    match area {
        Area::Viewport { bbox } => {
            (bbox.west()..=bbox.east()).contains(&listing.lon)
                && (bbox.south()..=bbox.north()).contains(&listing.lat)
        }
        Area::Radius {
            centre, radius_km, ..
        } => centre.measure_distance_km(listing.coordinate()) <= *radius_km,
        Area::Polygon { polygon } => Region::new(polygon).unwrap().contains(listing.coordinate()),
    }
}

fn is_match(criteria: &Criteria, listing: &Listing) -> bool {
    let categories = criteria.categories.as_deref().unwrap_or(Category::VARIANTS);
    let mut words = criteria.q.iter().flat_map(|text| text.split(' '));
    let meets_filter = criteria.filters.park.max_motorway_km.is_none_or(|max_km| {
        listing.category() != Category::Park
            || listing.site.motorway_km.is_some_and(|km| km <= max_km)
    });
    listing.status != ListingStatus::Withdrawn
        && categories.contains(&listing.category())
        && criteria.area.iter().all(|area| is_inside(area, listing))
        && words.all(|word| listing.name.contains(word))
        && meets_filter
}

fn build_index(listings: Vec<Listing>) -> SearchIndex {
    SearchIndex::new(CatalogueSnapshot {
        listings,
        ..CatalogueSnapshot::default()
    })
}

fn build_request<T: DeserializeOwned>(criteria: &Criteria, other_fields: Value) -> T {
    let fields = json!({
        "categories": criteria.categories, "area": criteria.area,
        "q": criteria.q, "filters": criteria.filters,
    });
    serde_json::from_value(merge_objects(fields, other_fields)).unwrap()
}

fn find_page(index: &SearchIndex, criteria: &Criteria, page: u32) -> ListingPage {
    let request: SearchRequest =
        build_request(criteria, json!({ "origin": [10, 51], "page": page }));
    index.find_page(request.into()).unwrap()
}

fn collect_all_pages(index: &SearchIndex, criteria: &Criteria) -> Vec<ListingSummary> {
    let pages = (1..).map(|page| find_page(index, criteria, page).items);
    pages.take_while(|items| !items.is_empty()).concat()
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 100,
        rng_seed: RngSeed::Fixed(1),
        ..Default::default()
    })]

    #[test]
    fn pages_hold_the_matches_of_a_plain_scan_by_distance(
        listings in vec(generate_listing(), 0..200),
        criteria in generate_criteria(),
    ) {
        let origin = Coordinate::new(10.0, 51.0);
        let expected_ids = listings
            .iter()
            .filter(|listing| is_match(&criteria, listing))
            .map(|listing| (origin.measure_distance_km(listing.coordinate()), listing.id.clone()))
            .sorted_by(|a, b| a.0.total_cmp(&b.0))
            .map(|(_, id)| id)
            .collect_vec();

        let items = collect_all_pages(&build_index(listings), &criteria);

        prop_assert_eq!(items.into_iter().map(|item| item.id).collect_vec(), expected_ids);
    }

    #[test]
    fn total_count_pages_and_cluster_counts_agree(
        listings in vec(generate_listing(), 0..200),
        criteria in generate_criteria(),
        zoom in 0.0..20.0,
    ) {
        let index = build_index(listings);
        let request = build_request(&criteria, json!({ "bbox": [9, 50, 11, 52], "zoom": zoom }));

        let page = find_page(&index, &criteria, 1);
        let clusters = index.find_clusters(request)?.clusters;

        let listing_count: usize = clusters.iter().map(|cluster| cluster.listing_count).sum();
        let park_count: usize = clusters.iter().map(|c| c.counts_by_category.park).sum();
        prop_assert_eq!(page.total_count, collect_all_pages(&index, &criteria).len());
        prop_assert_eq!(page.total_count, listing_count);
        prop_assert_eq!(page.counts_by_category.park, park_count);
    }
}

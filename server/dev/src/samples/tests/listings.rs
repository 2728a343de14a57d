use geo::Point;
use itertools::Itertools;
use lagepunkt_server::catalogue::{Category, Listing, ListingStatus, PoiType};
use rstar::RTree;
use rstar::primitives::GeomWithData;
use strum::VariantArray;

use super::{CATALOGUE, NOW, compute_percentage, list_searchable};
use crate::files::{read_csv, resolve_repository_path};
use crate::samples::basemap::{Basemap, project_to_km};
use crate::samples::economy::NearestMarket;
use crate::samples::generate_catalogue;

fn get_position(listing: &Listing) -> Point {
    Point::new(listing.lon, listing.lat)
}

fn compute_market_percentage(category: Category) -> usize {
    let markets = read_csv("dev/data/markets.csv").unwrap();
    compute_percentage(list_searchable(category).map(|listing| {
        NearestMarket::find(&markets, get_position(listing))
            .get_enclosing_index()
            .is_some()
    }))
}

#[test]
fn has_the_size_of_the_real_catalogue() {
    let counts = Category::VARIANTS
        .iter()
        .map(|category| list_searchable(*category).count());

    assert_eq!(counts.collect_vec(), [6100, 1400, 890, 600]);
}

#[test]
fn multiplies_the_listings_by_the_scale() {
    let doubled = generate_catalogue(2, *NOW).unwrap();

    assert_eq!(doubled.listings.len(), 2 * CATALOGUE.listings.len());
}

#[test]
fn is_the_same_in_every_run() {
    let repeated = generate_catalogue(1, *NOW).unwrap();

    assert!(repeated.listings == CATALOGUE.listings && repeated.pois == CATALOGUE.pois);
}

#[test]
fn reserves_about_three_percent() {
    let statuses = CATALOGUE.listings.iter().map(|listing| listing.status);

    let percentage = compute_percentage(statuses.map(|status| status == ListingStatus::Reserved));

    assert!((2..=3).contains(&percentage), "{percentage}");
}

#[test]
fn has_pois_of_every_type() {
    for poi_type in PoiType::VARIANTS {
        assert!(CATALOGUE.pois.iter().any(|poi| poi.poi_type == *poi_type));
    }
}

#[test]
fn puts_each_listing_on_land_in_its_state() {
    let basemap = Basemap::load().unwrap();

    for listing in &CATALOGUE.listings {
        let state = listing.state.as_ref().unwrap();
        assert!(
            basemap.is_land_of_state(get_position(listing), state),
            "{}",
            listing.id
        );
    }
}

#[test]
fn puts_half_of_the_parks_in_markets() {
    let percentage = compute_market_percentage(Category::Park);

    assert!((47..=53).contains(&percentage), "{percentage}");
}

#[test]
fn puts_most_other_listings_in_markets() {
    for category in [Category::Property, Category::Provider, Category::Warehouse] {
        assert!(compute_market_percentage(category) > 70, "{category:?}");
    }
}

#[test]
fn gives_a_municipality_one_tax_rate() {
    let rates_by_town = CATALOGUE
        .listings
        .iter()
        .map(|Listing { city, site, .. }| ((city, &site.district), site.trade_tax_rate))
        .into_group_map();

    for (town, rates) in rates_by_town {
        assert!(rates.iter().all_equal(), "{town:?}");
    }
}

#[test]
fn repeats_no_name() {
    assert!(
        CATALOGUE
            .listings
            .iter()
            .map(|listing| &listing.name)
            .all_unique()
    );
}

#[test]
fn uses_only_reserved_phone_numbers_and_domains() {
    for contact in CATALOGUE
        .listings
        .iter()
        .flat_map(|listing| &listing.contacts)
    {
        assert!(contact.phone.as_ref().unwrap().starts_with("030 23125 "));
        assert!(contact.email.as_ref().unwrap().ends_with("@example.com"));
    }
}

#[test]
fn refers_only_to_existing_images() {
    let image_directory = resolve_repository_path("dev/sample-images");

    for image in CATALOGUE
        .listings
        .iter()
        .flat_map(|listing| &listing.images)
        .unique()
    {
        assert!(image_directory.join(image).exists(), "{image}");
    }
}

#[test]
fn gives_nearest_neighbours_different_image_sets() {
    let parks = list_searchable(Category::Park)
        .map(|park| GeomWithData::new(project_to_km(get_position(park)), &park.images));
    let parks = RTree::bulk_load(parks.collect());

    let percentage = compute_percentage(parks.iter().map(|park| {
        let neighbour = parks.nearest_neighbor_iter(*park.geom()).nth(1).unwrap();
        !neighbour.data.contains(&park.data[0])
    }));

    assert!(percentage >= 99, "{percentage}");
}

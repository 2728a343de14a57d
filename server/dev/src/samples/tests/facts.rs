use lagepunkt_server::catalogue::{Facts, Industry, Process, TempZone};

use super::{CATALOGUE, compute_percentage};
use crate::samples::numbers::format_german_integer;

#[test]
fn keeps_a_plot_within_the_free_area_and_that_within_the_total() {
    for listing in &CATALOGUE.listings {
        if let Facts::Park(park) = &listing.facts {
            let areas = [
                park.min_divisible_m2,
                park.largest_plot_m2,
                park.free_area_m2,
                park.total_area_m2,
            ];
            assert!(areas.iter().flatten().is_sorted(), "{}", listing.id);
        }
    }
}

#[test]
fn offers_cold_chain_only_with_food_or_pharma() {
    for listing in &CATALOGUE.listings {
        if let Facts::Provider(provider) = &listing.facts
            && provider.processes.contains(&Process::ColdChain)
        {
            let is_served = |industry| provider.industries.contains(&industry);
            assert!(
                is_served(Industry::Food) || is_served(Industry::Pharma),
                "{}",
                listing.id
            );
        }
    }
}

#[test]
fn shows_the_cold_store_images_for_cold_stores_only() {
    for listing in &CATALOGUE.listings {
        if let Facts::Warehouse(warehouse) = &listing.facts {
            let is_cold_store = warehouse.temp_zone != Some(TempZone::Ambient);
            assert_eq!(listing.images[0].starts_with("warehouse-03"), is_cold_store);
        }
    }
}

#[test]
fn states_the_key_figure_in_the_description() {
    for listing in &CATALOGUE.listings {
        let key_figure = match &listing.facts {
            Facts::Park(park) => park.free_area_m2,
            Facts::Property(property) => property.hall_area_m2,
            Facts::Provider(provider) => provider.warehouse_area_m2,
            Facts::Warehouse(warehouse) => warehouse.free_pallets,
        };
        if let Some(expected) = key_figure.map(format_german_integer) {
            let description = listing.description.as_ref().unwrap();
            assert!(description.contains(&expected), "{description}");
        }
    }
}

#[test]
fn leaves_about_one_optional_fact_in_ten_unknown() {
    let percentage = compute_percentage(CATALOGUE.listings.iter().map(
        |listing| match &listing.facts {
            Facts::Park(park) => park.land_price_per_m2.is_none(),
            Facts::Property(property) => property.docks.is_none(),
            Facts::Provider(provider) => provider.sites.is_none(),
            Facts::Warehouse(warehouse) => warehouse.min_term_months.is_none(),
        },
    ));

    assert!((8..=11).contains(&percentage), "{percentage}");
}

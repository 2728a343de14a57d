use chrono::{Datelike, NaiveDate};
use strum::VariantArray;

use super::nearest_pois::NearestPois;
use crate::catalogue::{Facts, Listing, PoiType};
use crate::geo::{Coordinate, MercatorPoint, UnitVector};

/// One value per row for each searched fact.
///
/// An unknown number is `NaN`, an unknown switch is `false` and an unknown set is empty, so that
/// each fails every condition.
pub struct Columns {
    pub lon: Vec<f64>,
    pub lat: Vec<f64>,
    pub unit_vector: Vec<UnitVector>,
    pub mercator_point: Vec<MercatorPoint>,
    pub fuel_km: Vec<f64>,
    pub airport_km: Vec<f64>,
    pub parcel_km: Vec<f64>,
    pub rail_km: Vec<f64>,
    pub port_km: Vec<f64>,
    pub motorway_km: Vec<f64>,
    pub trade_tax_rate: Vec<f64>,

    pub free_area_m2: Vec<f64>,
    pub largest_plot_m2: Vec<f64>,
    pub park_land_use: Vec<u32>,
    pub plan_status: Vec<u32>,
    pub land_price_per_m2: Vec<f64>,
    pub park_operation_247: Vec<bool>,

    pub hall_area_m2: Vec<f64>,
    pub smallest_hall_area_m2: Vec<f64>,
    pub ceiling_height_m: Vec<f64>,
    pub docks: Vec<f64>,
    pub heated: Vec<bool>,
    pub sprinkler: Vec<bool>,
    pub property_operation_247: Vec<bool>,
    pub property_land_use: Vec<u32>,
    pub offer: Vec<u32>,
    pub available_from: Vec<f64>,
    pub rent_per_m2: Vec<f64>,

    pub free_pallets: Vec<f64>,
    pub free_m2: Vec<f64>,
    pub temp_zone: Vec<u32>,
    pub min_term_months: Vec<f64>,

    pub industries: Vec<u32>,
    pub services: Vec<u32>,
    pub processes: Vec<u32>,
    pub certificates: Vec<u32>,
}

impl Columns {
    pub(super) fn new(listings: &[Listing], nearest_pois: &NearestPois) -> Self {
        let coordinates = || listings.iter().map(Listing::coordinate);
        let collect_poi_distances = |poi_type| {
            (0..listings.len())
                .map(|row| {
                    nearest_pois
                        .get_distance_km(poi_type, row)
                        .unwrap_or(f64::NAN)
                })
                .collect()
        };
        let sites = FactRows(listings.iter().map(|listing| Some(&listing.site)).collect());
        let parks = FactRows::new(listings, Facts::try_as_park_ref);
        let properties = FactRows::new(listings, Facts::try_as_property_ref);
        let warehouses = FactRows::new(listings, Facts::try_as_warehouse_ref);
        let providers = FactRows::new(listings, Facts::try_as_provider_ref);
        Self {
            lon: coordinates().map(Coordinate::lon).collect(),
            lat: coordinates().map(Coordinate::lat).collect(),
            unit_vector: coordinates().map(UnitVector::from).collect(),
            mercator_point: coordinates().map(MercatorPoint::from).collect(),
            fuel_km: collect_poi_distances(PoiType::Fuel),
            airport_km: collect_poi_distances(PoiType::Airport),
            parcel_km: collect_poi_distances(PoiType::Parcel),
            rail_km: collect_poi_distances(PoiType::Rail),
            port_km: collect_poi_distances(PoiType::Port),
            motorway_km: sites.collect_numbers(|facts| facts.motorway_km),
            trade_tax_rate: sites.collect_numbers(|facts| facts.trade_tax_rate),

            free_area_m2: parks.collect_numbers(|facts| facts.free_area_m2),
            largest_plot_m2: parks.collect_numbers(|facts| facts.largest_plot_m2),
            park_land_use: parks.collect_sets(|facts| &facts.land_use),
            plan_status: parks.collect_sets(|facts| facts.plan_status.as_slice()),
            land_price_per_m2: parks.collect_numbers(|facts| facts.land_price_per_m2),
            park_operation_247: parks.collect_switches(|facts| facts.operation_247),

            hall_area_m2: properties.collect_numbers(|facts| facts.hall_area_m2),
            smallest_hall_area_m2: properties.collect_numbers(|facts| {
                let hall_area_m2 = facts.hall_area_m2?;
                Some(
                    facts
                        .min_divisible_m2
                        .unwrap_or(hall_area_m2)
                        .min(hall_area_m2),
                )
            }),
            ceiling_height_m: properties.collect_numbers(|facts| facts.ceiling_height_m),
            docks: properties.collect_numbers(|facts| facts.docks),
            heated: properties.collect_switches(|facts| facts.heated),
            sprinkler: properties.collect_switches(|facts| facts.sprinkler),
            property_operation_247: properties.collect_switches(|facts| facts.operation_247),
            property_land_use: properties.collect_sets(|facts| &facts.land_use),
            offer: properties.collect_sets(|facts| facts.offer.as_slice()),
            available_from: properties
                .collect_numbers(|facts| facts.available_from.map(encode_date)),
            rent_per_m2: properties.collect_numbers(|facts| facts.rent_per_m2),

            free_pallets: warehouses.collect_numbers(|facts| facts.free_pallets),
            free_m2: warehouses.collect_numbers(|facts| facts.free_m2),
            temp_zone: warehouses.collect_sets(|facts| facts.temp_zone.as_slice()),
            min_term_months: warehouses.collect_numbers(|facts| facts.min_term_months),

            industries: providers.collect_sets(|facts| &facts.industries),
            services: providers.collect_sets(|facts| &facts.services),
            processes: providers.collect_sets(|facts| &facts.processes),
            certificates: providers.collect_sets(|facts| &facts.certificates),
        }
    }

    pub fn get_coordinate(&self, row: usize) -> Coordinate {
        Coordinate::new(self.lon[row], self.lat[row])
    }
}

/// Returns a bit set with one bit per variant of `T`.
pub fn encode_set<T: VariantArray + PartialEq>(values: &[T]) -> u32 {
    const { assert!(T::VARIANTS.len() <= 32) };
    let variants = T::VARIANTS.iter().enumerate();
    variants
        .map(|(bit, variant)| u32::from(values.contains(variant)) << bit)
        .sum()
}

pub fn encode_date(date: NaiveDate) -> f64 {
    date.num_days_from_ce().into()
}

/// The facts of one type for each row, or `None` for a row of another category.
struct FactRows<'a, T>(Vec<Option<&'a T>>);

impl<'a, T> FactRows<'a, T> {
    fn new(listings: &'a [Listing], get_facts: fn(&Facts) -> Option<&T>) -> Self {
        Self(
            listings
                .iter()
                .map(|listing| get_facts(&listing.facts))
                .collect(),
        )
    }

    fn collect_numbers<N: Into<f64>>(&self, get_number: fn(&T) -> Option<N>) -> Vec<f64> {
        let numbers = self.0.iter().map(|facts| facts.and_then(get_number));
        numbers
            .map(|number| number.map_or(f64::NAN, N::into))
            .collect()
    }

    fn collect_switches(&self, get_switch: fn(&T) -> Option<bool>) -> Vec<bool> {
        self.0
            .iter()
            .map(|facts| facts.and_then(get_switch) == Some(true))
            .collect()
    }

    fn collect_sets<V: VariantArray + PartialEq>(&self, get_values: fn(&T) -> &[V]) -> Vec<u32> {
        self.0
            .iter()
            .map(|facts| facts.map(get_values).map_or(0, encode_set))
            .collect()
    }
}

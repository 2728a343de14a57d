//! The part of an exposé that describes the site: position, transport links, taxes and economy.

use itertools::Itertools;

use super::format::{Formatter, Unit};
use super::view::{Bar, Block, Section, collect_known};
use crate::catalogue::{Category, PoiType, SiteFacts};
use crate::search::{ListingDetail, SiteDetail};

/// `assets/germany.svg` is equirectangular. These are its top left corner and its units per degree.
const MAP_WEST: f64 = 5.5;
const MAP_NORTH: f64 = 55.5;
const MAP_UNITS_PER_LON: f64 = 63.0;
const MAP_UNITS_PER_LAT: f64 = 100.0;

pub struct Location {
    pub address_lines: Vec<String>,
    pub district_and_state_lines: Vec<String>,
    pub map_x: f64,
    pub map_y: f64,
    pub map_url: String,
    /// Nearest first.
    pub transport_links: Vec<TransportLink>,
}

pub struct TransportLink {
    pub icon: &'static str,
    pub name: String,
    pub kind: String,
    pub distance: String,
}

pub fn build_location(formatter: Formatter, listing: &ListingDetail) -> Location {
    let ListingDetail { lat, lon, .. } = listing;
    let city = collect_known([listing.postcode.as_deref(), Some(&listing.city)]).join(" ");
    let district_and_state =
        collect_known([listing.site.facts.district.clone(), listing.state.clone()]);
    Location {
        address_lines: collect_known([listing.street.clone(), Some(city)]),
        district_and_state_lines: district_and_state
            .into_iter()
            .filter(|name| *name != listing.city)
            .dedup()
            .collect(),
        map_x: ((lon - MAP_WEST) * MAP_UNITS_PER_LON).round(),
        map_y: ((MAP_NORTH - lat) * MAP_UNITS_PER_LAT).round(),
        map_url: format!("https://www.openstreetmap.org/?mlat={lat}&mlon={lon}#map=14/{lat}/{lon}"),
        transport_links: list_transport_links(formatter, listing),
    }
}

fn list_transport_links(formatter: Formatter, listing: &ListingDetail) -> Vec<TransportLink> {
    let mut links: Vec<_> = listing
        .pois
        .iter()
        .map(|poi| TransportLink {
            icon: get_poi_icon(poi.poi_type),
            name: poi.name.clone(),
            kind: formatter.translate_variant("poi_type", poi.poi_type),
            distance: formatter.format_quantity(poi.distance_km, Unit::Kilometres),
        })
        .collect();
    let site = &listing.site.facts;
    if let Some(motorway_km) = site.motorway_km {
        let name = site.motorway_name.clone();
        let motorway = TransportLink {
            icon: "highway",
            name: name.unwrap_or_else(|| formatter.translate("share.nearest_motorway")),
            kind: formatter.translate("fact.motorway"),
            distance: formatter.format_quantity(motorway_km, Unit::Kilometres),
        };
        let index = listing
            .pois
            .partition_point(|poi| poi.distance_km < motorway_km);
        links.insert(index, motorway);
    }
    links
}

fn get_poi_icon(poi_type: PoiType) -> &'static str {
    match poi_type {
        PoiType::Fuel => "gas-station-outline",
        PoiType::Airport => "airplane",
        PoiType::Parcel => "cube-send",
        PoiType::Rail => "train",
        PoiType::Port => "ferry",
    }
}

/// Local taxes and wages concern a company that settles at the site, not one that buys a service.
pub fn build_site_sections(formatter: Formatter, listing: &ListingDetail) -> Vec<Section> {
    match listing.category {
        Category::Park | Category::Property => vec![
            build_tax_section(formatter, &listing.site),
            build_economy_section(formatter, &listing.site.facts),
        ],
        Category::Provider | Category::Warehouse => Vec::new(),
    }
}

fn build_tax_section(formatter: Formatter, site: &SiteDetail) -> Section {
    let property_tax =
        formatter.label_quantity("property_tax", site.facts.property_tax_rate, Unit::Percent);
    let blocks = [
        Block::Bars(list_trade_tax_bars(formatter, site)),
        Block::Rows(collect_known([property_tax])),
    ];
    Section::from_blocks("taxes", blocks)
}

fn list_trade_tax_bars(formatter: Formatter, site: &SiteDetail) -> Vec<Bar> {
    if site.facts.trade_tax_rate.is_none() {
        return Vec::new();
    }
    let rates = [
        ("local_trade_tax", site.facts.trade_tax_rate),
        ("state_median", site.state_median_trade_tax_rate),
        ("national_median", site.national_median_trade_tax_rate),
    ];
    let max_rate = rates
        .iter()
        .filter_map(|(_, rate)| *rate)
        .fold(1.0, f64::max);
    let bars = rates.into_iter().filter_map(|(name, rate)| {
        Some(Bar {
            fact: formatter.label_quantity(name, rate, Unit::Percent)?,
            fraction: rate? / max_rate,
        })
    });
    bars.collect()
}

fn build_economy_section(formatter: Formatter, site: &SiteFacts) -> Section {
    let population = formatter.label_quantity("population", site.district_population, Unit::Number);
    let rate = formatter.label_quantity("unemployment", site.unemployment_rate, Unit::Percent);
    let wage = formatter.label_quantity("average_wage", site.average_wage_eur, Unit::Euros);
    let gdp = formatter.label_quantity("gdp_per_worker", site.gdp_per_worker_eur, Unit::Euros);
    let tiles = [
        ("account-group-outline", population),
        ("briefcase-outline", rate),
        ("currency-eur", wage),
        ("chart-line", gdp),
    ];
    Section::from_tiles("economy", tiles)
}

//! Declares each import column once. A column has the name of its database column.

use std::sync::LazyLock;

use strum::VariantArray;

use super::value::{Choices, Kind, Unit};
use crate::catalogue::Category::{Park, Property, Provider, Warehouse};
use crate::catalogue::{
    Category, Certificate, Industry, LandUse, ListingStatus, LocalService, Offer, OrgType,
    PlanStatus, PoiType, Process, Service, TempZone,
};

const STATES: [&str; 16] = [
    "Baden-Württemberg",
    "Bayern",
    "Berlin",
    "Brandenburg",
    "Bremen",
    "Hamburg",
    "Hessen",
    "Mecklenburg-Vorpommern",
    "Niedersachsen",
    "Nordrhein-Westfalen",
    "Rheinland-Pfalz",
    "Saarland",
    "Sachsen",
    "Sachsen-Anhalt",
    "Schleswig-Holstein",
    "Thüringen",
];

pub struct Column {
    pub name: &'static str,
    pub kind: Kind,
    /// The categories of listing that have this column.
    pub categories: &'static [Category],
}

/// The columns of one type of import file.
pub struct Schema {
    pub columns: Vec<Column>,
    /// The column by which the header row is recognised.
    pub key_column: &'static str,
    /// The columns in which an empty cell is an error.
    pub required_columns: &'static [&'static str],
}

pub static LISTING_SCHEMA: LazyLock<Schema> = LazyLock::new(|| {
    let groups = [
        declare_listing_columns(),
        declare_site_columns(),
        declare_contact_columns(),
        declare_park_columns(),
        declare_property_columns(),
        declare_park_and_property_columns(),
        declare_warehouse_columns(),
        declare_provider_columns(),
        declare_warehouse_and_provider_columns(),
    ];
    Schema {
        columns: groups.into_iter().flatten().collect(),
        key_column: "id",
        required_columns: &["id", "category", "name", "lat", "lon", "city"],
    }
});

pub static POI_SCHEMA: LazyLock<Schema> = LazyLock::new(|| {
    let kinds = [
        ("type", Kind::one_of::<PoiType>()),
        ("name", Kind::Line),
        ("lat", Kind::Latitude),
        ("lon", Kind::Longitude),
    ];
    Schema {
        columns: build_columns(&[], kinds),
        key_column: "type",
        required_columns: &["type", "name", "lat", "lon"],
    }
});

fn declare_listing_columns() -> Vec<Column> {
    let kinds = [
        ("id", Kind::Id),
        ("category", Kind::one_of::<Category>()),
        ("name", Kind::Line),
        ("lat", Kind::Latitude),
        ("lon", Kind::Longitude),
        ("street", Kind::Line),
        ("postcode", Kind::Postcode),
        ("city", Kind::Line),
        ("state", Kind::Choice(Choices::new(&STATES))),
        ("status", Kind::one_of::<ListingStatus>()),
        ("description", Kind::Paragraphs),
        ("images", Kind::ImageList),
        ("source", Kind::Line),
    ];
    build_columns(Category::VARIANTS, kinds)
}

fn declare_site_columns() -> Vec<Column> {
    let kinds = [
        ("district", Kind::Line),
        ("motorway_name", Kind::Line),
        ("motorway_km", Kind::decimal(0.0, 200.0, Unit::KM)),
        ("trade_tax_rate", Kind::decimal(100.0, 1e3, Unit::PERCENT)),
        (
            "property_tax_rate",
            Kind::decimal(20.0, 3e3, Unit::PERCENT).or_zero(),
        ),
        ("unemployment_rate", Kind::decimal(0.5, 50.0, Unit::PERCENT)),
        ("average_wage_eur", Kind::rounded(1e4, 5e5, Unit::EUR)),
        ("gdp_per_worker_eur", Kind::rounded(1e4, 1e6, Unit::EUR)),
        ("district_population", Kind::count(1e3, 1e7, Unit::NONE)),
    ];
    build_columns(Category::VARIANTS, kinds)
}

fn declare_contact_columns() -> Vec<Column> {
    let kinds = [
        ("contact_org_type", Kind::one_of::<OrgType>()),
        ("contact_organisation", Kind::Line),
        ("contact_role", Kind::Line),
        ("contact_phone", Kind::Phone),
        ("contact_email", Kind::Email),
        ("contact_website", Kind::Url),
        ("contact2_org_type", Kind::one_of::<OrgType>()),
        ("contact2_organisation", Kind::Line),
        ("contact2_role", Kind::Line),
        ("contact2_phone", Kind::Phone),
        ("contact2_email", Kind::Email),
        ("contact2_website", Kind::Url),
    ];
    build_columns(Category::VARIANTS, kinds)
}

fn declare_park_columns() -> Vec<Column> {
    let kinds = [
        ("total_area_m2", Kind::area(500.0, 1e8)),
        ("free_area_m2", Kind::area(100.0, 1e8).or_zero()),
        ("largest_plot_m2", Kind::area(100.0, 1e8).or_zero()),
        ("plan_status", Kind::one_of::<PlanStatus>()),
        ("plan_url", Kind::Url),
        ("site_coverage_ratio", Kind::decimal(0.05, 1.0, Unit::RATIO)),
        ("max_building_height_m", Kind::decimal(2.0, 300.0, Unit::M)),
        ("utilities_connected", Kind::Boolean),
        ("land_price_per_m2", Kind::price_per_m2(1.0, 1e4)),
        ("resident_companies", Kind::LineList),
        ("local_services", Kind::list_of::<LocalService>()),
    ];
    build_columns(&[Park], kinds)
}

fn declare_property_columns() -> Vec<Column> {
    let kinds = [
        ("hall_area_m2", Kind::area(50.0, 1e6)),
        ("office_area_m2", Kind::area(0.0, 1e5)),
        ("ceiling_height_m", Kind::decimal(2.0, 60.0, Unit::M)),
        ("docks", Kind::count(0.0, 999.0, Unit::NONE)),
        ("sprinkler", Kind::Boolean),
        ("heated", Kind::Boolean),
        (
            "floor_load_t_per_m2",
            Kind::decimal(0.1, 100.0, Unit::T_PER_M2),
        ),
        ("year_built", Kind::count(1700.0, 2100.0, Unit::NONE)),
        ("energy_certificate", Kind::Line),
        ("offer", Kind::one_of::<Offer>()),
        ("available_from", Kind::Date),
        ("rent_per_m2", Kind::price_per_m2(0.5, 100.0)),
        ("service_charge_per_m2", Kind::price_per_m2(0.0, 50.0)),
        ("sale_price_eur", Kind::decimal(1e4, 5e9, Unit::EUR)),
    ];
    build_columns(&[Property], kinds)
}

fn declare_park_and_property_columns() -> Vec<Column> {
    let kinds = [
        ("min_divisible_m2", Kind::area(50.0, 1e7)),
        ("land_use", Kind::list_of::<LandUse>()),
        ("operation_247", Kind::Boolean),
    ];
    build_columns(&[Park, Property], kinds)
}

fn declare_warehouse_columns() -> Vec<Column> {
    let kinds = [
        ("free_m2", Kind::area(0.0, 1e6)),
        ("free_pallets", Kind::count(0.0, 1e6, Unit::PALLETS)),
        ("total_pallets", Kind::count(0.0, 1e6, Unit::PALLETS)),
        ("temp_zone", Kind::one_of::<TempZone>()),
        ("min_term_months", Kind::count(0.0, 360.0, Unit::MONTHS)),
        (
            "pallet_price_per_month",
            Kind::decimal(0.5, 500.0, Unit::EUR),
        ),
    ];
    build_columns(&[Warehouse], kinds)
}

fn declare_provider_columns() -> Vec<Column> {
    let kinds = [
        ("industries", Kind::list_of::<Industry>()),
        ("services", Kind::list_of::<Service>()),
        ("sites", Kind::count(0.0, 1e4, Unit::NONE)),
        ("employee_count", Kind::count(0.0, 1e6, Unit::NONE)),
        ("warehouse_area_m2", Kind::area(50.0, 1e8).or_zero()),
    ];
    build_columns(&[Provider], kinds)
}

fn declare_warehouse_and_provider_columns() -> Vec<Column> {
    let kinds = [
        ("processes", Kind::list_of::<Process>()),
        ("certificates", Kind::list_of::<Certificate>()),
    ];
    build_columns(&[Warehouse, Provider], kinds)
}

fn build_columns(
    categories: &'static [Category],
    kinds: impl IntoIterator<Item = (&'static str, Kind)>,
) -> Vec<Column> {
    kinds
        .into_iter()
        .map(|(name, kind)| Column {
            name,
            kind,
            categories,
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use itertools::Itertools;

    use super::LISTING_SCHEMA;

    /// The API tests import the example to check each column against the database.
    #[test]
    fn the_example_file_has_every_column() {
        let example = include_str!("../../data/examples/listings.csv");

        let names = LISTING_SCHEMA
            .columns
            .iter()
            .map(|column| column.name)
            .join(",");
        assert_eq!(example.lines().next().unwrap(), names);
    }
}

//! Translates `Filters` into conditions on the columns of the index.

use super::index::encode_date;
use super::predicate::{
    Predicate, require_all, require_any, require_max, require_min, require_range, require_true,
};
use super::{Filters, ParkFilters, PoiFilters, PropertyFilters, ProviderFilters, WarehouseFilters};
use crate::catalogue::Category;

#[derive(Clone, Copy)]
pub struct Condition {
    /// The filter's path in JSON, by which a relaxation names it.
    pub path: &'static str,
    /// `None` applies the condition to every category.
    pub category: Option<Category>,
    pub predicate: Predicate,
}

type PredicatesByPath = Vec<(&'static str, Option<Predicate>)>;

pub fn build_conditions(filters: &Filters) -> Vec<Condition> {
    let groups = [
        (None, translate_poi_filters(&filters.max_poi_km)),
        (Some(Category::Park), translate_park_filters(&filters.park)),
        (
            Some(Category::Property),
            translate_property_filters(&filters.property),
        ),
        (
            Some(Category::Warehouse),
            translate_warehouse_filters(&filters.warehouse),
        ),
        (
            Some(Category::Provider),
            translate_provider_filters(&filters.provider),
        ),
    ];
    let mut conditions = Vec::new();
    for (category, predicates) in groups {
        for (path, predicate) in predicates {
            conditions.extend(predicate.map(|predicate| Condition {
                path,
                category,
                predicate,
            }));
        }
    }
    conditions
}

fn translate_poi_filters(max_km: &PoiFilters) -> PredicatesByPath {
    vec![
        ("maxPoiKm.fuel", require_max(max_km.fuel, |c| &c.fuel_km)),
        (
            "maxPoiKm.airport",
            require_max(max_km.airport, |c| &c.airport_km),
        ),
        (
            "maxPoiKm.parcel",
            require_max(max_km.parcel, |c| &c.parcel_km),
        ),
        ("maxPoiKm.rail", require_max(max_km.rail, |c| &c.rail_km)),
        ("maxPoiKm.port", require_max(max_km.port, |c| &c.port_km)),
    ]
}

fn translate_park_filters(park: &ParkFilters) -> PredicatesByPath {
    vec![
        (
            "park.freeAreaM2",
            require_range(park.free_area_m2, |c| &c.free_area_m2),
        ),
        (
            "park.minPlotM2",
            require_min(park.min_plot_m2, |c| &c.largest_plot_m2),
        ),
        (
            "park.landUse",
            require_any(&park.land_use, |c| &c.park_land_use),
        ),
        (
            "park.planStatus",
            require_any(&park.plan_status, |c| &c.plan_status),
        ),
        (
            "park.maxLandPricePerM2",
            require_max(park.max_land_price_per_m2, |c| &c.land_price_per_m2),
        ),
        (
            "park.operation247",
            require_true(park.operation_247, |c| &c.park_operation_247),
        ),
        (
            "park.maxMotorwayKm",
            require_max(park.max_motorway_km, |c| &c.motorway_km),
        ),
        (
            "park.tradeTaxRate",
            require_range(park.trade_tax_rate, |c| &c.trade_tax_rate),
        ),
    ]
}

fn translate_property_filters(property: &PropertyFilters) -> PredicatesByPath {
    let available_by = property.available_by.map(encode_date);
    vec![
        // A hall offers every size from its smallest division to its whole area.
        (
            "property.hallAreaM2",
            require_min(property.hall_area_m2.min, |c| &c.hall_area_m2),
        ),
        (
            "property.hallAreaM2",
            require_max(property.hall_area_m2.max, |c| &c.smallest_hall_area_m2),
        ),
        (
            "property.ceilingHeightM",
            require_range(property.ceiling_height_m, |c| &c.ceiling_height_m),
        ),
        (
            "property.minDocks",
            require_min(property.min_docks, |c| &c.docks),
        ),
        (
            "property.heated",
            require_true(property.heated, |c| &c.heated),
        ),
        (
            "property.sprinkler",
            require_true(property.sprinkler, |c| &c.sprinkler),
        ),
        (
            "property.operation247",
            require_true(property.operation_247, |c| &c.property_operation_247),
        ),
        (
            "property.landUse",
            require_any(&property.land_use, |c| &c.property_land_use),
        ),
        (
            "property.offer",
            require_any(property.offer.as_slice(), |c| &c.offer),
        ),
        (
            "property.availableBy",
            require_max(available_by, |c| &c.available_from),
        ),
        (
            "property.maxRentPerM2",
            require_max(property.max_rent_per_m2, |c| &c.rent_per_m2),
        ),
        (
            "property.maxMotorwayKm",
            require_max(property.max_motorway_km, |c| &c.motorway_km),
        ),
        (
            "property.tradeTaxRate",
            require_range(property.trade_tax_rate, |c| &c.trade_tax_rate),
        ),
    ]
}

fn translate_warehouse_filters(warehouse: &WarehouseFilters) -> PredicatesByPath {
    vec![
        (
            "warehouse.minFreePallets",
            require_min(warehouse.min_free_pallets, |c| &c.free_pallets),
        ),
        (
            "warehouse.minFreeM2",
            require_min(warehouse.min_free_m2, |c| &c.free_m2),
        ),
        (
            "warehouse.tempZones",
            require_any(&warehouse.temp_zones, |c| &c.temp_zone),
        ),
        (
            "warehouse.termMonths",
            require_max(warehouse.term_months, |c| &c.min_term_months),
        ),
    ]
}

fn translate_provider_filters(provider: &ProviderFilters) -> PredicatesByPath {
    vec![
        (
            "provider.industries",
            require_all(&provider.industries, |c| &c.industries),
        ),
        (
            "provider.services",
            require_all(&provider.services, |c| &c.services),
        ),
        (
            "provider.processes",
            require_all(&provider.processes, |c| &c.processes),
        ),
        (
            "provider.certificates",
            require_all(&provider.certificates, |c| &c.certificates),
        ),
    ]
}

//! An absent number, an empty list and a switch that is off set no condition.

use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::catalogue::{
    Certificate, Industry, LandUse, Offer, PlanStatus, Process, Service, TempZone,
};

/// Filters combine with AND, and those of a category affect only that category.
/// An unknown fact never matches a filter on it.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Filters {
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub max_poi_km: PoiFilters,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub park: ParkFilters,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub property: PropertyFilters,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub warehouse: WarehouseFilters,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub provider: ProviderFilters,
}

/// The largest straight-line distance to the nearest POI of each type, in km.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct PoiFilters {
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub fuel: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub airport: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub parcel: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub rail: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub port: Option<f64>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct ParkFilters {
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub free_area_m2: Range,
    /// Applies to the largest single plot.
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub min_plot_m2: Option<f64>,
    /// Any one of these.
    #[serde(default, skip_serializing_if = "is_unset")]
    pub land_use: Vec<LandUse>,
    /// Any one of these.
    #[serde(default, skip_serializing_if = "is_unset")]
    pub plan_status: Vec<PlanStatus>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub max_land_price_per_m2: Option<f64>,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub operation_247: bool,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub max_motorway_km: Option<f64>,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub trade_tax_rate: Range,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct PropertyFilters {
    /// A divisible hall matches when any size that it can be divided to is in range.
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub hall_area_m2: Range,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub ceiling_height_m: Range,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub min_docks: Option<f64>,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub heated: bool,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub sprinkler: bool,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub operation_247: bool,
    /// Any one of these.
    #[serde(default, skip_serializing_if = "is_unset")]
    pub land_use: Vec<LandUse>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    pub offer: Option<Offer>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    pub available_by: Option<NaiveDate>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub max_rent_per_m2: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub max_motorway_km: Option<f64>,
    #[serde(default, skip_serializing_if = "is_unset")]
    #[garde(dive)]
    pub trade_tax_rate: Range,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct WarehouseFilters {
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub min_free_pallets: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub min_free_m2: Option<f64>,
    /// Any one of these.
    #[serde(default, skip_serializing_if = "is_unset")]
    pub temp_zones: Vec<TempZone>,
    /// Matches a minimum term up to this length.
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub term_months: Option<f64>,
}

/// A provider must have every listed value.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct ProviderFilters {
    #[serde(default, skip_serializing_if = "is_unset")]
    pub industries: Vec<Industry>,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub services: Vec<Service>,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub processes: Vec<Process>,
    #[serde(default, skip_serializing_if = "is_unset")]
    pub certificates: Vec<Certificate>,
}

/// Both ends are inclusive.
#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(custom(|range: &Self, _context| range.check_order()))]
pub struct Range {
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub min: Option<f64>,
    #[serde(skip_serializing_if = "is_unset")]
    #[schema(nullable = false)]
    #[garde(range(min = 0.0))]
    pub max: Option<f64>,
}

impl Range {
    fn check_order(&self) -> garde::Result {
        match (self.min, self.max) {
            (Some(min), Some(max)) if min > max => Err(garde::Error::new(format!(
                "min is {min}, expected at most max, which is {max}"
            ))),
            _ => Ok(()),
        }
    }
}

fn is_unset<T: Default + PartialEq>(value: &T) -> bool {
    *value == T::default()
}

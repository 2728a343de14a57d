//! The facts of a listing. `None` and an empty list mean unknown, never 0 or "no".

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use strum::EnumTryAs;
use utoipa::ToSchema;

use super::{
    Category, Certificate, Industry, LandUse, LocalService, Offer, PlanStatus, Process, Service,
    TempZone,
};

/// The facts of one category, tagged with that category in JSON.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema, EnumTryAs)]
#[serde(tag = "category", rename_all = "snake_case")]
pub enum Facts {
    Park(ParkFacts),
    Property(PropertyFacts),
    Provider(ProviderFacts),
    Warehouse(WarehouseFacts),
}

impl Facts {
    /// Returns the facts of `category` with every value unknown.
    pub fn unknown(category: Category) -> Self {
        match category {
            Category::Park => Self::Park(ParkFacts::default()),
            Category::Property => Self::Property(PropertyFacts::default()),
            Category::Provider => Self::Provider(ProviderFacts::default()),
            Category::Warehouse => Self::Warehouse(WarehouseFacts::default()),
        }
    }

    pub fn category(&self) -> Category {
        match self {
            Self::Park(_) => Category::Park,
            Self::Property(_) => Category::Property,
            Self::Provider(_) => Category::Provider,
            Self::Warehouse(_) => Category::Warehouse,
        }
    }
}

/// Facts about the location, which every category has.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteFacts {
    #[schema(required)]
    pub district: Option<String>,
    #[schema(required)]
    pub motorway_name: Option<String>,
    #[schema(required)]
    pub motorway_km: Option<f64>,
    /// The municipal multiplier in percent, such as 430.
    #[schema(required)]
    pub trade_tax_rate: Option<f64>,
    #[schema(required)]
    pub property_tax_rate: Option<f64>,
    #[schema(required)]
    pub unemployment_rate: Option<f64>,
    #[schema(required)]
    pub average_wage_eur: Option<i32>,
    #[schema(required)]
    pub gdp_per_worker_eur: Option<i32>,
    #[schema(required)]
    pub district_population: Option<i32>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParkFacts {
    #[schema(required)]
    pub total_area_m2: Option<i32>,
    #[schema(required)]
    pub free_area_m2: Option<i32>,
    #[schema(required)]
    pub largest_plot_m2: Option<i32>,
    #[schema(required)]
    pub min_divisible_m2: Option<i32>,
    pub land_use: Vec<LandUse>,
    #[schema(required)]
    pub plan_status: Option<PlanStatus>,
    #[schema(required)]
    pub plan_url: Option<String>,
    /// The share of a plot that may be built on, from 0 to 1.
    #[schema(required)]
    pub site_coverage_ratio: Option<f64>,
    #[schema(required)]
    pub max_building_height_m: Option<f64>,
    #[schema(required)]
    pub operation_247: Option<bool>,
    #[schema(required)]
    pub utilities_connected: Option<bool>,
    #[schema(required)]
    pub land_price_per_m2: Option<f64>,
    pub resident_companies: Vec<String>,
    pub local_services: Vec<LocalService>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PropertyFacts {
    #[schema(required)]
    pub hall_area_m2: Option<i32>,
    #[schema(required)]
    pub office_area_m2: Option<i32>,
    #[schema(required)]
    pub min_divisible_m2: Option<i32>,
    #[schema(required)]
    pub ceiling_height_m: Option<f64>,
    #[schema(required)]
    pub docks: Option<i32>,
    #[schema(required)]
    pub sprinkler: Option<bool>,
    #[schema(required)]
    pub heated: Option<bool>,
    #[schema(required)]
    pub operation_247: Option<bool>,
    #[schema(required)]
    pub floor_load_t_per_m2: Option<f64>,
    #[schema(required)]
    pub year_built: Option<i32>,
    pub land_use: Vec<LandUse>,
    #[schema(required)]
    pub energy_certificate: Option<String>,
    #[schema(required)]
    pub offer: Option<Offer>,
    #[schema(required)]
    pub available_from: Option<NaiveDate>,
    /// Euros per month.
    #[schema(required)]
    pub rent_per_m2: Option<f64>,
    #[schema(required)]
    pub service_charge_per_m2: Option<f64>,
    #[schema(required)]
    pub sale_price_eur: Option<f64>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProviderFacts {
    pub industries: Vec<Industry>,
    pub services: Vec<Service>,
    pub processes: Vec<Process>,
    pub certificates: Vec<Certificate>,
    #[schema(required)]
    pub sites: Option<i32>,
    #[schema(required)]
    pub employee_count: Option<i32>,
    #[schema(required)]
    pub warehouse_area_m2: Option<i32>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WarehouseFacts {
    #[schema(required)]
    pub free_m2: Option<i32>,
    #[schema(required)]
    pub free_pallets: Option<i32>,
    #[schema(required)]
    pub total_pallets: Option<i32>,
    #[schema(required)]
    pub temp_zone: Option<TempZone>,
    #[schema(required)]
    pub min_term_months: Option<i32>,
    #[schema(required)]
    pub pallet_price_per_month: Option<f64>,
    pub processes: Vec<Process>,
    pub certificates: Vec<Certificate>,
}

//! The closed value sets of the catalogue, spelled the same in JSON, PostgreSQL and import files.

use serde::{Deserialize, Serialize};
use sqlx::Type;
use strum::VariantArray;
use utoipa::ToSchema;

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "category", rename_all = "snake_case")]
pub enum Category {
    Park,
    Property,
    Provider,
    Warehouse,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_status", rename_all = "snake_case")]
pub enum ListingStatus {
    Active,
    Reserved,
    Withdrawn,
}

/// Zoning under the German land use ordinance.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "land_use", rename_all = "snake_case")]
pub enum LandUse {
    Gi,
    Ge,
    Gee,
    Mi,
    So,
}

/// How far the land-use plan has progressed.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "plan_status", rename_all = "snake_case")]
pub enum PlanStatus {
    Binding,
    InPreparation,
    Preparatory,
    Potential,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "offer", rename_all = "snake_case")]
pub enum Offer {
    Rent,
    Sale,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "temp_zone", rename_all = "snake_case")]
pub enum TempZone {
    Ambient,
    Chilled,
    Frozen,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "poi_type", rename_all = "snake_case")]
pub enum PoiType {
    Fuel,
    Airport,
    Parcel,
    Rail,
    Port,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "org_type", rename_all = "snake_case")]
pub enum OrgType {
    Municipality,
    Operator,
    Provider,
    Agent,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "industry", rename_all = "snake_case")]
pub enum Industry {
    Food,
    Beverages,
    Pharma,
    Chemicals,
    Automotive,
    Machinery,
    Electronics,
    Ecommerce,
    Retail,
    Fashion,
    ConsumerGoods,
    Furniture,
    BuildingMaterials,
    Paper,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "service", rename_all = "snake_case")]
pub enum Service {
    Warehousing,
    ContractLogistics,
    Fulfilment,
    Groupage,
    Truckload,
    Parcel,
    AirFreight,
    SeaFreight,
    Intermodal,
    Customs,
    LastMile,
    DangerousGoods,
    HeavyCargo,
    SpareParts,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "process", rename_all = "snake_case")]
pub enum Process {
    ColdChain,
    Receiving,
    Picking,
    Packing,
    Labelling,
    Kitting,
    CrossDocking,
    Returns,
    Inspection,
    BatchTracking,
    JustInTime,
    PreAssembly,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "certificate", rename_all = "snake_case")]
pub enum Certificate {
    #[serde(rename = "iso_9001")]
    #[sqlx(rename = "iso_9001")]
    Iso9001,
    #[serde(rename = "iso_14001")]
    #[sqlx(rename = "iso_14001")]
    Iso14001,
    IfsLogistics,
    Haccp,
    Organic,
    Gdp,
    Aeo,
    Tapa,
    Sqas,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "local_service", rename_all = "snake_case")]
pub enum LocalService {
    TruckStop,
    TruckParking,
    Workshop,
    Charging,
    PublicTransport,
    CustomsOffice,
    Fibre,
    Canteen,
    Hotel,
    Childcare,
}

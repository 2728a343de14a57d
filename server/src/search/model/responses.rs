use serde::Serialize;
use utoipa::ToSchema;

use super::ListingSummary;
use crate::catalogue::Category;
use crate::geo::Bbox;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingPage {
    pub items: Vec<ListingSummary>,
    pub total_count: usize,
    pub page: u32,
    pub counts_by_category: CategoryCounts,
    /// Best first. Empty unless `totalCount` is 0.
    pub relaxations: Vec<Relaxation>,
}

/// One change to a search without results that gives it results.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Relaxation {
    /// Widen the radius to `radiusKm`.
    #[serde(rename_all = "camelCase")]
    Radius { radius_km: f64, total_count: usize },
    /// Remove the filter at `path`, such as `property.hallAreaM2`.
    #[serde(rename_all = "camelCase")]
    Filter {
        path: &'static str,
        total_count: usize,
    },
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, ToSchema)]
pub struct CategoryCounts {
    pub park: usize,
    pub property: usize,
    pub provider: usize,
    pub warehouse: usize,
}

impl CategoryCounts {
    pub fn from_fn(count_listings: impl Fn(Category) -> usize) -> Self {
        Self {
            park: count_listings(Category::Park),
            property: count_listings(Category::Property),
            provider: count_listings(Category::Provider),
            warehouse: count_listings(Category::Warehouse),
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClusterList {
    pub clusters: Vec<Cluster>,
}

/// One marker on the map.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cluster {
    pub lon: f64,
    pub lat: f64,
    pub listing_count: usize,
    pub counts_by_category: CategoryCounts,
    pub bbox: Bbox,
    /// Filled for a single pin, and for a cluster that zooming to level 18 cannot split.
    pub listing_ids: Vec<String>,
}

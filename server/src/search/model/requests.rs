//! Each request repeats the fields of `Criteria`, because `#[serde(flatten)]` would lose the
//! field's path in an error.

use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{Area, Filters, MAX_QUERY_CHARS};
use crate::catalogue::Category;
use crate::geo::{Bbox, Coordinate};

const MAX_ID_COUNT: usize = 500;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Sort {
    Distance,
    Area,
    Name,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct SearchRequest {
    /// Absent means all categories. An empty list matches nothing.
    #[schema(nullable = false)]
    pub categories: Option<Vec<Category>>,
    #[schema(nullable = false)]
    #[garde(dive)]
    pub area: Option<Area>,
    /// Words to find in name, city, contact organisation and resident companies.
    #[schema(nullable = false)]
    #[garde(length(chars, max = MAX_QUERY_CHARS))]
    pub q: Option<String>,
    #[serde(default)]
    #[garde(dive)]
    pub filters: Filters,
    /// Where distances are measured from. The default is the centre of `area`.
    #[schema(nullable = false)]
    #[garde(dive)]
    pub origin: Option<Coordinate>,
    /// The default is `distance`, which sorts by name without `origin` and `area`.
    #[schema(nullable = false)]
    pub sort: Option<Sort>,
    /// Counts from 1. A page has 20 listings.
    #[schema(nullable = false, minimum = 1)]
    #[garde(range(min = 1))]
    pub page: Option<u32>,
    /// Only these listings can match. At most 500.
    #[schema(nullable = false)]
    #[garde(length(max = MAX_ID_COUNT))]
    pub listing_ids: Option<Vec<String>>,
    /// Matches with these ids sort before all others. At most 500.
    #[serde(default)]
    #[garde(length(max = MAX_ID_COUNT))]
    pub priority_ids: Vec<String>,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct ClusterRequest {
    #[schema(nullable = false)]
    pub categories: Option<Vec<Category>>,
    #[schema(nullable = false)]
    #[garde(dive)]
    pub area: Option<Area>,
    #[schema(nullable = false)]
    #[garde(length(chars, max = MAX_QUERY_CHARS))]
    pub q: Option<String>,
    #[serde(default)]
    #[garde(dive)]
    pub filters: Filters,
    /// The viewport. It selects whole grid cells, so panning does not change a cluster.
    #[garde(dive)]
    pub bbox: Bbox,
    /// The Web Mercator zoom level, for tiles of 256 points.
    #[garde(range(min = 0.0))]
    pub zoom: f64,
}

use serde::Serialize;
use utoipa::ToSchema;

/// A municipality, a part of one, or a postcode area.
#[derive(Debug, Clone, Serialize, ToSchema)]
pub struct Place {
    pub name: String,
    /// Five digits. Null unless the place was found by its postcode.
    #[schema(required)]
    pub postcode: Option<String>,
    /// Equals `name` for a city that is its own district.
    pub district: String,
    pub state: String,
    pub lat: f64,
    pub lon: f64,
}

#[derive(Serialize, ToSchema)]
pub struct PlaceList {
    /// Best first, at most 8.
    pub items: Vec<Place>,
}

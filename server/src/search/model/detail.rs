use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::catalogue::{Category, Contact, Facts, Listing, ListingStatus, PoiType, SiteFacts};

/// What an exposé shows. It has every field of `ListingSummary` except `distanceKm`.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingDetail {
    pub id: String,
    pub category: Category,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub street: Option<String>,
    #[schema(required)]
    pub postcode: Option<String>,
    pub city: String,
    #[schema(required)]
    pub state: Option<String>,
    pub status: ListingStatus,
    #[schema(required)]
    pub description: Option<String>,
    /// The first of `images`.
    #[schema(required)]
    pub thumbnail: Option<String>,
    /// `https` URLs, or paths on this server.
    pub images: Vec<String>,
    #[schema(required)]
    pub source: Option<String>,
    pub updated_at: DateTime<Utc>,
    pub site: SiteDetail,
    pub facts: Facts,
    pub contacts: Vec<Contact>,
    /// The nearest POI of each type, nearest first.
    pub pois: Vec<NearbyPoi>,
}

impl ListingDetail {
    pub fn new(listing: &Listing, site: SiteDetail, pois: Vec<NearbyPoi>) -> Self {
        Self {
            id: listing.id.clone(),
            category: listing.category(),
            name: listing.name.clone(),
            lat: listing.lat,
            lon: listing.lon,
            street: listing.street.clone(),
            postcode: listing.postcode.clone(),
            city: listing.city.clone(),
            state: listing.state.clone(),
            status: listing.status,
            description: listing.description.clone(),
            thumbnail: listing.image_urls().next(),
            images: listing.image_urls().collect(),
            source: listing.source.clone(),
            updated_at: listing.updated_at,
            site,
            facts: listing.facts.clone(),
            contacts: listing.contacts.clone(),
            pois,
        }
    }
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteDetail {
    #[serde(flatten)]
    pub facts: SiteFacts,
    /// The median among the catalogue's parks in the listing's state.
    #[schema(required)]
    pub state_median_trade_tax_rate: Option<f64>,
    /// The median among all of the catalogue's parks.
    #[schema(required)]
    pub national_median_trade_tax_rate: Option<f64>,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearbyPoi {
    #[serde(rename = "type")]
    pub poi_type: PoiType,
    pub name: String,
    /// In a straight line.
    pub distance_km: f64,
}

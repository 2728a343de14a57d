use serde::Serialize;
use utoipa::ToSchema;

use crate::catalogue::{
    Category, Facts, Industry, LandUse, Listing, ListingStatus, Offer, Service, TempZone,
};
use crate::geo::Coordinate;

/// What a result card shows.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingSummary {
    pub id: String,
    pub category: Category,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    pub city: String,
    pub status: ListingStatus,
    /// An `https` URL, or a path on this server.
    #[schema(required)]
    pub thumbnail: Option<String>,
    #[schema(required)]
    pub distance_km: Option<f64>,
    pub site: CardSite,
    pub facts: CardFacts,
}

impl ListingSummary {
    pub fn new(listing: &Listing, origin: Option<Coordinate>) -> Self {
        Self {
            id: listing.id.clone(),
            category: listing.category(),
            name: listing.name.clone(),
            lat: listing.lat,
            lon: listing.lon,
            city: listing.city.clone(),
            status: listing.status,
            thumbnail: listing.image_urls().next(),
            distance_km: origin.map(|origin| origin.measure_distance_km(listing.coordinate())),
            site: CardSite {
                motorway_name: listing.site.motorway_name.clone(),
                motorway_km: listing.site.motorway_km,
                trade_tax_rate: listing.site.trade_tax_rate,
            },
            facts: CardFacts::from(&listing.facts),
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardSite {
    #[schema(required)]
    pub motorway_name: Option<String>,
    #[schema(required)]
    pub motorway_km: Option<f64>,
    #[schema(required)]
    pub trade_tax_rate: Option<f64>,
}

/// The subset of `Facts` that a result card shows.
#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "category", rename_all = "snake_case")]
pub enum CardFacts {
    #[serde(rename_all = "camelCase")]
    Park {
        #[schema(required)]
        total_area_m2: Option<i32>,
        #[schema(required)]
        free_area_m2: Option<i32>,
        land_use: Vec<LandUse>,
        #[schema(required)]
        land_price_per_m2: Option<f64>,
    },
    #[serde(rename_all = "camelCase")]
    Property {
        #[schema(required)]
        hall_area_m2: Option<i32>,
        #[schema(required)]
        min_divisible_m2: Option<i32>,
        #[schema(required)]
        ceiling_height_m: Option<f64>,
        #[schema(required)]
        docks: Option<i32>,
        #[schema(required)]
        offer: Option<Offer>,
    },
    Provider {
        industries: Vec<Industry>,
        services: Vec<Service>,
        #[schema(required)]
        sites: Option<i32>,
    },
    #[serde(rename_all = "camelCase")]
    Warehouse {
        #[schema(required)]
        free_m2: Option<i32>,
        #[schema(required)]
        free_pallets: Option<i32>,
        #[schema(required)]
        temp_zone: Option<TempZone>,
        #[schema(required)]
        min_term_months: Option<i32>,
    },
}

impl From<&Facts> for CardFacts {
    fn from(facts: &Facts) -> Self {
        match facts {
            Facts::Park(park) => Self::Park {
                total_area_m2: park.total_area_m2,
                free_area_m2: park.free_area_m2,
                land_use: park.land_use.clone(),
                land_price_per_m2: park.land_price_per_m2,
            },
            Facts::Property(property) => Self::Property {
                hall_area_m2: property.hall_area_m2,
                min_divisible_m2: property.min_divisible_m2,
                ceiling_height_m: property.ceiling_height_m,
                docks: property.docks,
                offer: property.offer,
            },
            Facts::Provider(provider) => Self::Provider {
                industries: provider.industries.clone(),
                services: provider.services.clone(),
                sites: provider.sites,
            },
            Facts::Warehouse(warehouse) => Self::Warehouse {
                free_m2: warehouse.free_m2,
                free_pallets: warehouse.free_pallets,
                temp_zone: warehouse.temp_zone,
                min_term_months: warehouse.min_term_months,
            },
        }
    }
}

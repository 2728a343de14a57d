//! The fictional sample catalogue, generated from a fixed seed.

mod basemap;
mod contacts;
mod economy;
pub mod geography;
mod images;
mod names;
mod numbers;
mod park;
mod pois;
mod property;
mod provider;
pub mod random;
mod sentences;
mod specialisations;
#[cfg(test)]
mod tests;
mod towns;
mod warehouse;

use std::collections::HashSet;
use std::iter::repeat_with;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use lagepunkt_server::catalogue::{Category, Contact, Facts, Listing, ListingStatus, Poi};

use self::geography::{Geography, Site};
use self::images::ImageAssigner;
use self::random::Random;
use self::towns::Town;

const CATALOGUE_SEED: u64 = 2027;
/// Per category at scale 1: the listings in search, and the withdrawn ones.
const LISTING_COUNTS: [(Category, u32, u32); 4] = [
    (Category::Park, 6100, 8),
    (Category::Property, 1400, 12),
    (Category::Provider, 890, 2),
    (Category::Warehouse, 600, 6),
];
const RESERVED_PROBABILITY: f64 = 0.033;
const MAX_NAME_ATTEMPT_COUNT: usize = 20;
const SOURCE: &str = "Beispieldaten";

pub struct SampleCatalogue {
    pub listings: Vec<Listing>,
    pub pois: Vec<Poi>,
}

/// The part of a listing that depends on its category.
struct CategoryFields {
    name: String,
    description: String,
    facts: Facts,
    contacts: Vec<Contact>,
}

/// `scale` multiplies the number of listings. Availability dates are relative to `now`.
pub fn generate_catalogue(scale: u32, now: DateTime<Utc>) -> anyhow::Result<SampleCatalogue> {
    let geography = Geography::load()?;
    let mut generator = ListingGenerator::new(&geography, CATALOGUE_SEED, now);
    let pois = pois::generate_pois(&mut generator.random, &geography)?;
    let mut listings = Vec::new();
    for (category, searchable_count, withdrawn_count) in LISTING_COUNTS {
        for number in 1..=(searchable_count + withdrawn_count) * scale {
            let mut listing = generator.generate_listing(category, &format!("{number:04}"), None);
            if number > searchable_count * scale {
                listing.status = ListingStatus::Withdrawn;
            } else if category != Category::Provider
                && generator.random.draw_bool(RESERVED_PROBABILITY)
            {
                listing.status = ListingStatus::Reserved;
            }
            listings.push(listing);
        }
    }
    Ok(SampleCatalogue { listings, pois })
}

pub struct ListingGenerator<'a> {
    geography: &'a Geography,
    random: Random,
    now: DateTime<Utc>,
    images: ImageAssigner,
    used_names: HashSet<String>,
}

impl<'a> ListingGenerator<'a> {
    pub fn new(geography: &'a Geography, seed: u64, now: DateTime<Utc>) -> Self {
        Self {
            geography,
            random: Random::from_seed(seed),
            now,
            images: ImageAssigner::default(),
            used_names: HashSet::new(),
        }
    }

    /// Generates an active listing with the id `<category>-<id_suffix>`, in `town` or a random one.
    pub fn generate_listing(
        &mut self,
        category: Category,
        id_suffix: &str,
        town: Option<&Town>,
    ) -> Listing {
        let market_probability = if category == Category::Park {
            0.5
        } else {
            0.78
        };
        let town = town.unwrap_or_else(|| {
            self.geography
                .choose_town(&mut self.random, market_probability)
        });
        let site = self.geography.choose_site(&mut self.random, town);
        let expose = self.generate_category_fields(category, &site);
        Listing {
            id: format!("{}-{id_suffix}", get_category_name(category)),
            name: expose.name,
            lat: site.position.y(),
            lon: site.position.x(),
            street: self.generate_street(category),
            postcode: town.find_nearest_postcode(site.position),
            city: town.name.clone(),
            state: Some(town.state.clone()),
            status: ListingStatus::Active,
            description: Some(expose.description),
            images: self
                .images
                .assign_images(&mut self.random, &expose.facts, site.position),
            source: Some(SOURCE.to_owned()),
            updated_at: self.now,
            site: site.to_facts(),
            facts: expose.facts,
            contacts: expose.contacts,
        }
    }

    /// Retries until the name is unused, which only a large scale can make impossible.
    fn generate_category_fields(&mut self, category: Category, site: &Site) -> CategoryFields {
        let random = &mut self.random;
        repeat_with(|| match category {
            Category::Park => park::generate_park(random, site),
            Category::Property => property::generate_property(random, site, self.now.date_naive()),
            Category::Provider => provider::generate_provider(random, site),
            Category::Warehouse => warehouse::generate_warehouse(random, site),
        })
        .take(MAX_NAME_ATTEMPT_COUNT)
        .find_or_last(|expose| self.used_names.insert(expose.name.clone()))
        .expect("MAX_NAME_ATTEMPT_COUNT is positive")
    }

    fn generate_street(&mut self, category: Category) -> Option<String> {
        let street_name = names::generate_street_name(&mut self.random);
        let street = match category {
            Category::Park => street_name,
            _ => format!("{street_name} {}", self.random.draw_uniform(1..60)),
        };
        self.random.draw_optional(street)
    }
}

pub fn get_category_name(category: Category) -> &'static str {
    match category {
        Category::Park => "park",
        Category::Property => "property",
        Category::Provider => "provider",
        Category::Warehouse => "warehouse",
    }
}

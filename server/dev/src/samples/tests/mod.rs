mod facts;
mod listings;
mod typical_searches;

use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use lagepunkt_server::catalogue::{Category, Listing, ListingStatus};

use super::{SampleCatalogue, generate_catalogue};

static NOW: LazyLock<DateTime<Utc>> = LazyLock::new(|| "2027-01-11T09:00:00Z".parse().unwrap());
static CATALOGUE: LazyLock<SampleCatalogue> =
    LazyLock::new(|| generate_catalogue(1, *NOW).unwrap());

fn list_searchable(category: Category) -> impl Iterator<Item = &'static Listing> {
    CATALOGUE.listings.iter().filter(move |listing| {
        listing.category() == category && listing.status != ListingStatus::Withdrawn
    })
}

/// Returns how many of 100 `outcomes` are true.
fn compute_percentage(outcomes: impl Iterator<Item = bool>) -> usize {
    let outcomes: Vec<_> = outcomes.collect();
    outcomes.iter().filter(|outcome| **outcome).count() * 100 / outcomes.len()
}

use std::collections::HashMap;

use itertools::Itertools;

use crate::catalogue::{Category, Listing};

/// The median trade tax rates of the catalogue's parks.
pub struct TradeTaxMedians {
    pub national: Option<f64>,
    pub by_state: HashMap<String, f64>,
}

impl TradeTaxMedians {
    pub fn new(listings: &[Listing]) -> Self {
        let rates_by_state = listings
            .iter()
            .filter(|listing| listing.category() == Category::Park)
            .filter_map(|listing| Some((&listing.state, listing.site.trade_tax_rate?)))
            .into_group_map();
        Self {
            national: compute_median(rates_by_state.values().flatten().copied().collect()),
            by_state: rates_by_state
                .into_iter()
                .filter_map(|(state, rates)| state.clone().zip(compute_median(rates)))
                .collect(),
        }
    }
}

fn compute_median(mut values: Vec<f64>) -> Option<f64> {
    values.sort_unstable_by(f64::total_cmp);
    let upper = values.get(values.len() / 2)?;
    let lower = values[(values.len() - 1) / 2];
    Some(upper.midpoint(lower))
}

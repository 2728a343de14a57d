//! The part of an exposé that differs by category.

mod park;
mod property;
mod provider;
mod warehouse;

use chrono::NaiveDate;

use super::format::{Formatter, Unit};
use super::view::{Block, Capacity, Expose, Feature, Section};
use crate::catalogue::Facts;
use crate::search::ListingDetail;

pub fn build_expose(formatter: Formatter, listing: &ListingDetail, today: NaiveDate) -> Expose {
    let mut expose = match &listing.facts {
        Facts::Park(facts) => park::build_expose(formatter, facts, &listing.site.facts),
        Facts::Property(facts) => property::build_expose(formatter, facts, today),
        Facts::Provider(facts) => provider::build_expose(formatter, facts),
        Facts::Warehouse(facts) => warehouse::build_expose(formatter, facts),
    };
    let description = listing.description.clone().map(Block::Text);
    expose
        .sections
        .insert(0, Section::from_blocks("description", description));
    expose
}

fn build_capacity(
    formatter: Formatter,
    free: Option<i32>,
    total: Option<i32>,
    unit: Unit,
) -> Option<Capacity> {
    let (free, total) = free
        .zip(total)
        .filter(|&(free, total)| total > 0 && free <= total)?;
    let free_percent = (f64::from(free) / f64::from(total) * 100.0).round();
    let share = formatter.format_quantity(free_percent, Unit::Percent);
    let total = formatter.format_quantity(total.into(), unit);
    Some(Capacity {
        free_percent,
        free_text: formatter.translate_with_value("share.free", &share),
        total_text: formatter.translate_with_value("share.total", &total),
    })
}

fn build_tag_section(name: &'static str, labels: Vec<String>) -> Section {
    Section::from_blocks(name, [Block::Tags(labels)])
}

fn build_checklist_section(name: &'static str, labels: Vec<String>) -> Section {
    let features = labels.into_iter().map(|label| Feature {
        label,
        is_present: true,
    });
    Section::from_blocks(name, [Block::Features(features.collect())])
}

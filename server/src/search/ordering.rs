use std::cmp::Reverse;

use itertools::Itertools;

use super::{Matches, Sort};
use crate::geo::{Coordinate, UnitVector};

const SAMPLE_STEP: usize = 16;

#[derive(Debug, Clone, Copy)]
pub enum SortOrder {
    Distance(UnitVector),
    Area,
    Name,
    Relevance,
}

impl SortOrder {
    pub fn new(sort: Option<Sort>, origin: Option<Coordinate>) -> Self {
        match (sort, origin) {
            (Some(Sort::Area), _) => Self::Area,
            (Some(Sort::Name), _) | (_, None) => Self::Name,
            (Some(Sort::Distance) | None, Some(origin)) => Self::Distance(origin.into()),
        }
    }
}

impl Matches<'_> {
    /// Returns the first `count` rows in `sort_order`, with the rows of `priority_ids` ahead.
    pub(super) fn select_first_rows(
        &self,
        count: usize,
        sort_order: SortOrder,
        priority_ids: &[String],
    ) -> Vec<usize> {
        if priority_ids.is_empty() {
            return self.select_by_order(&self.rows, count, sort_order);
        }
        let priority_rows = self.index.find_rows(priority_ids);
        let (leading_rows, other_rows): (Vec<_>, Vec<_>) = self
            .rows
            .iter()
            .partition(|row| priority_rows.binary_search(row).is_ok());
        let mut rows = self.select_by_order(&leading_rows, count, sort_order);
        rows.extend(self.select_by_order(&other_rows, count - rows.len(), sort_order));
        rows
    }

    fn select_by_order(&self, rows: &[usize], count: usize, sort_order: SortOrder) -> Vec<usize> {
        let ranks = &self.index.ranks;
        let positions = &self.index.columns.unit_vector;
        match (sort_order, &self.text_scores) {
            // The bits of non-negative floats sort like their values.
            (SortOrder::Distance(origin), _) => self.select_by_key(rows, count, |row| {
                origin.measure_squared_chord(positions[row]).to_bits()
            }),
            (SortOrder::Area, _) => self.select_by_key(rows, count, |row| ranks.area[row]),
            // At equal scores, the text makes up more of the shorter name.
            (SortOrder::Relevance, Some(scores)) => self.select_by_key(rows, count, |row| {
                (Reverse(scores[row]), ranks.name_length[row])
            }),
            (SortOrder::Name | SortOrder::Relevance, _) => {
                self.select_by_key(rows, count, |row| ranks.name[row])
            }
        }
    }

    fn select_by_key<K: Ord>(
        &self,
        rows: &[usize],
        count: usize,
        get_key: impl Fn(usize) -> K,
    ) -> Vec<usize> {
        let listings = &self.index.listings;
        // Once a sample holds `count` keys, no larger key can be among the first `count`.
        let sample_keys = rows.iter().step_by(SAMPLE_STEP).map(|&row| get_key(row));
        let max_key = sample_keys
            .k_smallest_relaxed(count)
            .nth(count.saturating_sub(1));
        rows.iter()
            .map(|&row| (get_key(row), row))
            .filter(|(key, _)| max_key.as_ref().is_none_or(|max_key| key <= max_key))
            .k_smallest_relaxed_by(count, |(key_a, row_a), (key_b, row_b)| {
                key_a
                    .cmp(key_b)
                    .then_with(|| listings[*row_a].id.cmp(&listings[*row_b].id))
            })
            .map(|(_, row)| row)
            .collect()
    }
}

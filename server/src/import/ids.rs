//! Finds ids that would overwrite or duplicate a listing by accident.

use std::collections::{HashMap, HashSet};

pub struct IdRegistry {
    stored_ids: HashSet<String>,
    /// Stored ids and the file's ids.
    ids_by_normalised_id: HashMap<String, String>,
    row_numbers_by_id: HashMap<String, usize>,
}

impl IdRegistry {
    pub fn new(stored_ids: Vec<String>) -> Self {
        Self {
            ids_by_normalised_id: stored_ids
                .iter()
                .map(|id| (normalise_id(id), id.clone()))
                .collect(),
            stored_ids: stored_ids.into_iter().collect(),
            row_numbers_by_id: HashMap::new(),
        }
    }

    /// The error says what was expected instead of `id`.
    pub fn register_id(&mut self, id: &str, row_number: usize) -> Result<(), String> {
        let first_row_number = *self
            .row_numbers_by_id
            .entry(id.to_owned())
            .or_insert(row_number);
        if first_row_number != row_number {
            return Err(format!("no duplicate of the id in row {first_row_number}"));
        }
        if self.is_stored(id) {
            return Ok(());
        }
        let similar_id = self
            .ids_by_normalised_id
            .entry(normalise_id(id))
            .or_insert_with(|| id.to_owned());
        if similar_id != id {
            return Err(format!(
                "{similar_id:?}, or an id that differs from it by more than case or leading zeros"
            ));
        }
        Ok(())
    }

    pub fn is_stored(&self, id: &str) -> bool {
        self.stored_ids.contains(id)
    }

    pub fn list_file_ids(&self) -> Vec<String> {
        self.row_numbers_by_id.keys().cloned().collect()
    }
}

/// Lowers the case and removes the leading zeros of the first number: "P-007" is "p-7".
fn normalise_id(id: &str) -> String {
    let is_digit = |c: char| c.is_ascii_digit();
    let (prefix, mut rest) = id.split_at(id.find(is_digit).unwrap_or(0));
    while rest.starts_with('0') && rest[1..].starts_with(is_digit) {
        rest = &rest[1..];
    }
    format!("{prefix}{rest}").to_ascii_lowercase()
}

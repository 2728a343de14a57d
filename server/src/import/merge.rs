//! Applies one row to the stored values of its listing.

use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::{Value, json};

use super::Record;
use super::columns::{Column, LISTING_SCHEMA};
use super::errors::CellError;
use super::header::{BoundColumn, Header};
use super::sheet::Row;
use super::value::{Kind, resolve_date};
use crate::catalogue::{Category, ListingStatus};

pub struct ValueChange {
    pub column_name: &'static str,
    pub old_value: Value,
    pub new_value: Value,
}

/// Returns what a new listing holds before its row is applied.
pub fn build_default_record() -> Record {
    LISTING_SCHEMA
        .columns
        .iter()
        .map(|column| (column.name.to_owned(), column.kind.build_unknown_value()))
        .filter(|(_, value)| !value.is_null())
        .chain([("status".to_owned(), json!(ListingStatus::Active))])
        .collect()
}

/// Returns the values in which `row` differs from `record`, and an error per invalid cell.
pub fn find_changes(
    header: &Header,
    row: &Row,
    record: &Record,
    today: NaiveDate,
) -> (Vec<ValueChange>, Vec<CellError>) {
    let category = find_category(header, row, record);
    let mut changes = Vec::new();
    let mut errors = Vec::new();
    for bound in &header.columns {
        let unknown_value = bound.column.kind.build_unknown_value();
        let old_value = record.get(bound.column.name).unwrap_or(&unknown_value);
        let cell_value = match read_cell(bound, row, category, old_value) {
            Ok(cell_value) => cell_value,
            Err(error) => {
                errors.push(error);
                continue;
            }
        };
        let new_value = resolve_value(bound.column, cell_value, old_value, today);
        if new_value != *old_value {
            changes.push(ValueChange {
                column_name: bound.column.name,
                old_value: old_value.clone(),
                new_value,
            });
        }
    }
    (changes, errors)
}

pub fn apply_changes(mut record: Record, changes: Vec<ValueChange>) -> Record {
    for change in changes {
        record.insert(change.column_name.to_owned(), change.new_value);
    }
    record
}

/// Returns `None` if the category is missing or invalid, which is reported for its own column.
fn find_category(header: &Header, row: &Row, record: &Record) -> Option<Category> {
    let value = match header.find_column("category") {
        Some(bound) => &bound.read_value(row).ok()??,
        None => record.get("category")?,
    };
    Category::deserialize(value).ok()
}

fn read_cell(
    bound: &BoundColumn,
    row: &Row,
    category: Option<Category>,
    old_value: &Value,
) -> Result<Option<Value>, CellError> {
    let Some(value) = bound.read_value(row)? else {
        return Ok(None);
    };
    if category.is_some_and(|category| !bound.column.categories.contains(&category)) {
        let expected = format!(
            "an empty cell, because category {} does not have this fact",
            json!(category)
        );
        return Err(bound.build_error(row, expected));
    }
    // Two files that both number their rows from 1 would otherwise overwrite each other.
    if bound.column.name == "category" && !old_value.is_null() && value != *old_value {
        let expected =
            format!("{old_value}, as stored for this id; another category needs a new id");
        return Err(bound.build_error(row, expected));
    }
    Ok(Some(value))
}

fn resolve_value(
    column: &Column,
    cell_value: Option<Value>,
    old_value: &Value,
    today: NaiveDate,
) -> Value {
    match cell_value {
        Some(value) if matches!(column.kind, Kind::Date) => resolve_date(value, old_value, today),
        Some(value) => value,
        None if column.name == "status" => old_value.clone(),
        None => column.kind.build_unknown_value(),
    }
}

//! Parses a cell into the JSON value that PostgreSQL stores.

mod choice;
mod date;
mod kind;
mod link;
mod number;
#[cfg(test)]
mod tests;
mod text;
mod unit;

use itertools::Itertools;
use serde_json::Value;

pub use choice::{Choices, normalise_name};
pub use date::resolve_date;
pub use kind::Kind;
use number::{LATITUDE, LONGITUDE};
pub use unit::Unit;

use super::sheet::Cell;

/// The error completes the sentence "found …, expected …".
type ParseResult<T> = Result<T, String>;

/// Lower case and without spaces.
const UNKNOWN_MARKERS: [&str; 13] = [
    "-",
    "–",
    "—",
    "k.a.",
    "k.a",
    "keineangabe",
    "n/a",
    "n.a.",
    "na",
    "nan",
    "null",
    "aufanfrage",
    "onrequest",
];
const LIST_SEPARATORS: &[char] = &['|', '\n'];
const CHOICE_LIST_SEPARATORS: &[char] = &['|', '\n', ',', ';', '/'];

/// Returns `None` for a cell that says that the value is unknown.
pub fn parse_cell(cell: &Cell, kind: &Kind) -> ParseResult<Option<Value>> {
    let text = match cell {
        Cell::Text(text) if is_unknown_marker(text) => return Ok(None),
        Cell::Text(text) if is_error_value(text) => {
            return Err("a value, not a spreadsheet error".into());
        }
        Cell::Text(text) => text,
        Cell::Number(number) => &number.to_string(),
        Cell::Date(date) if matches!(kind, Kind::Date) => &date.to_string(),
        Cell::Date(_) => {
            return Err("no date; change the cell's format and retype the value".into());
        }
        Cell::Unreadable(_) => return Err("a cell with a value of its own".into()),
    };
    let value = match kind {
        Kind::Id => text::parse_id(text)?.into(),
        Kind::Line => text::parse_line(text)?.into(),
        Kind::Paragraphs => text::parse_paragraphs(text)?.into(),
        Kind::Postcode => text::parse_postcode(text)?.into(),
        Kind::Phone => link::parse_phone(text)?.into(),
        Kind::Email => link::parse_email(text)?.into(),
        Kind::Url => link::parse_url(text)?.into(),
        Kind::Boolean => choice::parse_boolean(text)?.into(),
        Kind::Date => date::parse_date(text)?.into(),
        Kind::Latitude => number::parse_coordinate(cell, &LATITUDE, &LONGITUDE)?.into(),
        Kind::Longitude => number::parse_coordinate(cell, &LONGITUDE, &LATITUDE)?.into(),
        Kind::Number(format) => number::parse_number(cell, format)?.into(),
        Kind::Choice(choices) => choices.parse_choice(text)?.into(),
        Kind::ChoiceList(choices) => parse_list(text, CHOICE_LIST_SEPARATORS, |item| {
            choices.parse_choice(item)
        })?,
        Kind::LineList => parse_list(text, LIST_SEPARATORS, text::parse_line)?,
        Kind::ImageList => parse_list(text, LIST_SEPARATORS, link::parse_image)?,
    };
    Ok(Some(value))
}

fn parse_list(
    text: &str,
    separators: &[char],
    parse_item: impl Fn(&str) -> ParseResult<String>,
) -> ParseResult<Value> {
    let items = text
        .split(separators)
        .map(str::trim)
        .filter(|item| !item.is_empty());
    items
        .zip(1..)
        .map(|(item, item_number)| {
            parse_item(item).map_err(|expected| format!("item {item_number} to be {expected}"))
        })
        .process_results(|items| items.unique().collect())
}

fn is_unknown_marker(text: &str) -> bool {
    let characters = text
        .chars()
        .filter(|c| !c.is_whitespace())
        .map(|c| c.to_ascii_lowercase());
    UNKNOWN_MARKERS
        .iter()
        .any(|marker| characters.clone().eq(marker.chars()))
}

/// Matches `#N/A`, `#NV`, the `####` of a narrow column, and the likes of `#WERT!` and `#NAME?`.
fn is_error_value(text: &str) -> bool {
    text.strip_prefix('#').is_some_and(|name| {
        let is_upper_case_word = !name.contains(|c: char| c.is_lowercase() || c == ' ');
        matches!(name.trim_start_matches('#'), "" | "N/A" | "NV")
            || (is_upper_case_word && name.ends_with(['!', '?']))
    })
}

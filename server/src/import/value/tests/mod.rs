mod choices_and_dates;
mod numbers;
mod texts;

use serde_json::Value;

use super::{ParseResult, parse_cell};
use crate::import::columns::LISTING_SCHEMA;
use crate::import::sheet::Cell;

fn parse_column_cell(column_name: &str, cell: &Cell) -> ParseResult<Option<Value>> {
    let mut columns = LISTING_SCHEMA.columns.iter();
    parse_cell(
        cell,
        &columns
            .find(|column| column.name == column_name)
            .unwrap()
            .kind,
    )
}

fn parse_text(column_name: &str, text: &str) -> ParseResult<Option<Value>> {
    parse_column_cell(column_name, &Cell::Text(text.to_owned()))
}

#[track_caller]
fn assert_value(column_name: &str, texts: &[&str], expected: impl Into<Value>) {
    let expected = Ok(Some(expected.into()));
    for text in texts {
        assert_eq!(parse_text(column_name, text), expected, "text {text:?}");
    }
}

#[track_caller]
fn assert_error(column_name: &str, texts: &[&str], expected: &str) {
    for text in texts {
        let result = parse_text(column_name, text);
        let is_expected_error = result.as_ref().is_err_and(|error| error.contains(expected));
        assert!(is_expected_error, "text {text:?} gave {result:?}");
    }
}

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{ParseResult, normalise_name};

/// Stands for "sofort" until [`resolve_date`] knows the stored date.
const IMMEDIATELY: &str = "immediately";
const IMMEDIATELY_NAMES: [&str; 3] = ["sofort", "absofort", IMMEDIATELY];
/// `04/05/2027` has no format here, because it is April in one country and May in another.
const DATE_FORMATS: [&str; 4] = ["%Y-%m-%d", "%Y/%m/%d", "%d.%m.%Y", "%d.%m.%y"];
/// Database exports append midnight to a date.
const TIME_SUFFIXES: [&str; 4] = ["", " 00:00", " 00:00:00", "T00:00:00"];
const YEAR_RANGE: RangeInclusive<i32> = 1990..=2100;

/// Returns the date in ISO 8601.
pub fn parse_date(text: &str) -> ParseResult<String> {
    if IMMEDIATELY_NAMES.contains(&normalise_name(text).as_str()) {
        return Ok(IMMEDIATELY.to_owned());
    }
    DATE_FORMATS
        .iter()
        .filter_map(|format| NaiveDate::parse_and_remainder(text, format).ok())
        .find(|(date, rest)| YEAR_RANGE.contains(&date.year()) && TIME_SUFFIXES.contains(rest))
        .map(|(date, _)| date.to_string())
        .ok_or_else(|| {
            let (first_year, last_year) = YEAR_RANGE.into_inner();
            format!(
                "\"sofort\" or a date from {first_year} to {last_year}, as DD.MM.YYYY or YYYY-MM-DD"
            )
        })
}

/// "sofort" keeps a stored past date, so that repeating an import changes nothing.
pub fn resolve_date(parsed: Value, stored: &Value, today: NaiveDate) -> Value {
    if parsed != IMMEDIATELY {
        return parsed;
    }
    json!(NaiveDate::deserialize(stored).map_or(today, |stored_date| stored_date.min(today)))
}

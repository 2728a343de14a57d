//! Numbers in German or English notation. The column's range decides between the two readings.

use itertools::Itertools;
use serde_json::Number;

use super::ParseResult;
use super::unit::Unit;
use crate::import::sheet::{Cell, round_to_displayed_digits};

pub const LATITUDE: NumberFormat = NumberFormat::new(47.2, 55.1, Unit::DEGREES, Precision::Decimal);
pub const LONGITUDE: NumberFormat = NumberFormat::new(5.8, 15.1, Unit::DEGREES, Precision::Decimal);

const DECIMAL_MARKS: [char; 2] = ['.', ','];
const GROUP_MARKS: [char; 8] = ['.', ',', ' ', '\u{a0}', '\u{2009}', '\u{202f}', '\'', '’'];

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Precision {
    Decimal,
    /// A fraction is rounded.
    Rounded,
    /// A fraction is an error.
    Whole,
}

#[derive(Clone)]
pub struct NumberFormat {
    min: f64,
    max: f64,
    unit: Unit,
    precision: Precision,
    pub allows_zero: bool,
    /// If false, as is usual for areas and counts, "120.500" has only its grouped reading.
    pub allows_three_decimals: bool,
}

impl NumberFormat {
    pub const fn new(min: f64, max: f64, unit: Unit, precision: Precision) -> Self {
        Self {
            min,
            max,
            unit,
            precision,
            allows_zero: false,
            allows_three_decimals: matches!(precision, Precision::Decimal),
        }
    }

    fn accepts_number(&self, number: f64) -> bool {
        let is_in_range =
            (self.min..=self.max).contains(&number) || (self.allows_zero && number == 0.0);
        is_in_range && (self.precision != Precision::Whole || number.fract() == 0.0)
    }

    fn describe_range(&self) -> String {
        let zero = if self.allows_zero { "0 or " } else { "" };
        let noun = match self.precision {
            Precision::Whole => "whole number",
            Precision::Decimal | Precision::Rounded => "number",
        };
        let Self { min, max, unit, .. } = self;
        let description = format!("{zero}a {noun} from {min} to {max} {}", unit.symbol);
        description.trim_end().to_owned()
    }
}

pub fn parse_number(cell: &Cell, format: &NumberFormat) -> ParseResult<Number> {
    let mut readings = match cell {
        Cell::Number(number) => vec![*number],
        Cell::Text(text) => list_readings(text, format),
        Cell::Date(_) | Cell::Unreadable(_) => Vec::new(),
    };
    readings.retain(|&reading| format.accepts_number(reading));
    match readings[..] {
        [number] if format.precision == Precision::Rounded => Ok(convert_to_json(number.round())),
        [number] => Ok(convert_to_json(number)),
        [first, second] => Err(format!(
            "an unambiguous number; this is {first} or {second}, so write it without grouping \
             and not with three decimals"
        )),
        _ => Err(format.describe_range()),
    }
}

pub fn parse_coordinate(
    cell: &Cell,
    axis: &NumberFormat,
    other_axis: &NumberFormat,
) -> ParseResult<Number> {
    parse_number(cell, axis).map_err(|expected| match parse_number(cell, other_axis) {
        Ok(_) => format!("{expected}; lat and lon look swapped"),
        Err(_) => expected,
    })
}

/// True for "1234.567", but not for "234.567", which may be grouped.
pub fn has_three_decimals(cell: &Cell) -> bool {
    let Cell::Text(text) = cell else {
        return false;
    };
    let (numeral, _) = split_numeral(text);
    let parts = numeral.rsplit_once(DECIMAL_MARKS);
    parts.is_some_and(|(_, fraction)| fraction.len() >= 3) && remove_grouping(numeral).is_none()
}

/// Writes 430.0 as 430, which an integer column accepts and PostgreSQL returns.
fn convert_to_json(number: f64) -> Number {
    number
        .to_string()
        .parse()
        .expect("a number within a range is finite")
}

/// Returns the distinct numbers that `text` can mean.
fn list_readings(text: &str, format: &NumberFormat) -> Vec<f64> {
    // German prices write "85,-" for 85,00.
    let text = text.replace(",-", ",00").replace(",–", ",00");
    let (numeral, affix) = split_numeral(&text);
    let Some(exponent) = parse_affix(&affix, format.unit) else {
        return Vec::new();
    };
    let readings = DECIMAL_MARKS
        .iter()
        .filter_map(|&decimal_mark| read_numeral(numeral, decimal_mark, exponent))
        .dedup();
    if format.allows_three_decimals || exponent != 0 {
        return readings.collect();
    }
    readings.reduce(f64::max).into_iter().collect()
}

/// Splits "€ 5,50/m²" into "5,50" and "€ /m²".
fn split_numeral(text: &str) -> (&str, String) {
    let start = text.find(|c: char| c.is_ascii_digit() || DECIMAL_MARKS.contains(&c));
    let (prefix, rest) = text.split_at(start.unwrap_or(text.len()));
    let end = rest.find(|c: char| !c.is_ascii_digit() && !GROUP_MARKS.contains(&c));
    let (numeral, suffix) = rest.split_at(end.unwrap_or(rest.len()));
    (numeral.trim_end(), format!("{prefix}{suffix}"))
}

/// Returns the power of ten by which `affix` scales the numeral, if it is `unit` or an exponent.
fn parse_affix(affix: &str, unit: Unit) -> Option<i32> {
    if unit == Unit::RATIO && affix == "%" {
        Some(-2)
    } else if unit.matches_text(affix) {
        Some(0)
    } else {
        affix.strip_prefix(['e', 'E'])?.parse().ok()
    }
}

fn read_numeral(numeral: &str, decimal_mark: char, exponent: i32) -> Option<f64> {
    let (integer_part, fraction) = numeral.split_once(decimal_mark).unwrap_or((numeral, ""));
    let digits = remove_grouping(integer_part)?;
    let number = format!("{digits}.{fraction}e{exponent}").parse().ok()?;
    Some(round_to_displayed_digits(number))
}

/// Returns `None` unless one mark groups the digits in threes, or there is no mark.
fn remove_grouping(integer_part: &str) -> Option<String> {
    let Some(group_mark) = integer_part.chars().find(|c| !c.is_ascii_digit()) else {
        return Some(integer_part.to_owned());
    };
    let (first_group, rest) = integer_part.split_once(group_mark)?;
    let is_grouped = (1..=3).contains(&first_group.len())
        && !first_group.starts_with('0')
        && rest.split(group_mark).all(|group| group.len() == 3);
    is_grouped.then(|| integer_part.replace(group_mark, ""))
}

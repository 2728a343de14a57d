use serde::Serialize;
use serde_json::Value;
use strum::VariantArray;

use super::choice::Choices;
use super::number::{NumberFormat, Precision, has_three_decimals};
use super::unit::Unit;
use crate::import::sheet::Cell;

/// How the cells of a column are parsed.
#[derive(Clone)]
pub enum Kind {
    Id,
    /// Text on one line.
    Line,
    /// Text that keeps its line breaks.
    Paragraphs,
    Postcode,
    Phone,
    Email,
    Url,
    Boolean,
    Date,
    Latitude,
    Longitude,
    Number(NumberFormat),
    Choice(Choices),
    ChoiceList(Choices),
    LineList,
    ImageList,
}

impl Kind {
    pub fn one_of<T: VariantArray + Serialize>() -> Self {
        Self::Choice(Choices::new(T::VARIANTS))
    }

    pub fn list_of<T: VariantArray + Serialize>() -> Self {
        Self::ChoiceList(Choices::new(T::VARIANTS))
    }

    pub fn decimal(min: f64, max: f64, unit: Unit) -> Self {
        Self::Number(NumberFormat::new(min, max, unit, Precision::Decimal))
    }

    pub fn rounded(min: f64, max: f64, unit: Unit) -> Self {
        Self::Number(NumberFormat::new(min, max, unit, Precision::Rounded))
    }

    pub fn count(min: f64, max: f64, unit: Unit) -> Self {
        Self::Number(NumberFormat::new(min, max, unit, Precision::Whole))
    }

    pub fn area(min: f64, max: f64) -> Self {
        Self::rounded(min, max, Unit::M2)
    }

    pub fn price_per_m2(min: f64, max: f64) -> Self {
        Self::decimal(min, max, Unit::EUR_PER_M2)
    }

    /// Also accepts 0, while the minimum still rejects a number in another unit, such as hectares.
    pub fn or_zero(mut self) -> Self {
        if let Self::Number(format) = &mut self {
            format.allows_zero = true;
        }
        self
    }

    /// In a column that holds "1234.567", as a GIS export does, "850.125" is ambiguous.
    pub fn fit_to_cells<'a>(mut self, mut cells: impl Iterator<Item = &'a Cell>) -> Self {
        if let Self::Number(format) = &mut self
            && !format.allows_three_decimals
        {
            format.allows_three_decimals = cells.any(has_three_decimals);
        }
        self
    }

    pub fn build_unknown_value(&self) -> Value {
        match self {
            Self::ChoiceList(_) | Self::LineList | Self::ImageList => Value::Array(Vec::new()),
            _ => Value::Null,
        }
    }
}

use num_format::{Locale, ToFormattedString};

/// Rounds `value` to a positive multiple of `step`.
#[expect(
    clippy::cast_possible_truncation,
    reason = "sample values are far below i32::MAX"
)]
pub fn round_to_step(value: f64, step: i32) -> i32 {
    ((value / f64::from(step)).round() as i32).max(1) * step
}

pub fn round_to_decimals(value: f64, decimal_count: i32) -> f64 {
    let factor = 10_f64.powi(decimal_count);
    (value * factor).round() / factor
}

/// Returns `start` at a `fraction` of 0, and `end` at 1.
pub fn interpolate_linearly(start: f64, end: f64, fraction: f64) -> f64 {
    start + (end - start) * fraction
}

/// Formats 24500 as `24.500`.
pub fn format_german_integer(value: i32) -> String {
    value.to_formatted_string(&Locale::de)
}

/// Formats 12.2 as `12,2`.
pub fn format_german_decimal(value: f64) -> String {
    value.to_string().replace('.', ",")
}

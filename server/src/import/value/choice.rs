//! Values from a closed set.

use itertools::Itertools;
use serde::Serialize;
use serde_json::json;
use unicode_normalization::UnicodeNormalization;

use super::ParseResult;

#[derive(Clone)]
struct Choice {
    value: String,
    normalised_name: String,
}

#[derive(Clone)]
pub struct Choices(Vec<Choice>);

impl Choices {
    /// `variants` serialise as strings.
    pub fn new(variants: &[impl Serialize]) -> Self {
        let choices = variants.iter().filter_map(|variant| {
            json!(variant).as_str().map(|value| Choice {
                value: value.to_owned(),
                normalised_name: normalise_name(value),
            })
        });
        Self(choices.collect())
    }

    pub fn parse_choice(&self, text: &str) -> ParseResult<String> {
        let name = normalise_name(text);
        let choice = self.0.iter().find(|choice| choice.normalised_name == name);
        choice.map(|choice| choice.value.clone()).ok_or_else(|| {
            let values = self.0.iter().map(|choice| &choice.value).join(", ");
            format!("one of {values}")
        })
    }
}

/// Reduces a header or a choice to its letters and digits: `Hall Area (m²)` is `hallaream2`.
pub fn normalise_name(text: &str) -> String {
    let name: String = text.nfkc().filter(|c| c.is_alphanumeric()).collect();
    name.to_lowercase().replace('ü', "ue")
}

pub fn parse_boolean(text: &str) -> ParseResult<bool> {
    match text.to_lowercase().as_str() {
        "ja" | "j" | "yes" | "y" | "wahr" | "true" | "1" => Ok(true),
        "nein" | "n" | "no" | "falsch" | "false" | "0" => Ok(false),
        _ => Err("ja, nein, yes, no, true, false, 1 or 0".into()),
    }
}

//! Turns catalogue values into text, in the same formats as the app.

use chrono::NaiveDate;
use num_format::ToFormattedString;
use serde::Serialize;
use serde_json::json;

use super::view::{Fact, Feature};
use crate::locale::Locale;

/// Each unit has its pattern in the translation group `unit`.
#[derive(Clone, Copy, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Unit {
    Number,
    Area,
    Metres,
    Kilometres,
    Percent,
    Euros,
    EurosPerM2,
    /// Always with cents.
    #[serde(rename = "euros_per_m2")]
    RentPerM2,
    TonnesPerM2,
    Pallets,
    Months,
}

#[derive(Clone, Copy)]
pub struct Formatter(pub Locale);

impl Formatter {
    pub fn translate(self, key: &str) -> String {
        self.0.translate(key)
    }

    /// Translates `key`, and fills its `{value}` placeholder.
    pub fn translate_with_value(self, key: &str, value: &str) -> String {
        self.translate(key).replace("{value}", value)
    }

    /// Translates an enum value, whose key in `group` is its name in JSON.
    pub fn translate_variant(self, group: &str, variant: impl Serialize) -> String {
        self.translate(&format!("{group}.{}", get_variant_name(variant)))
    }

    pub fn translate_variants(self, group: &str, variants: &[impl Serialize]) -> Vec<String> {
        variants
            .iter()
            .map(|variant| self.translate_variant(group, variant))
            .collect()
    }

    pub fn format_date(self, date: NaiveDate) -> String {
        date.format(self.0.select("%d.%m.%Y", "%-d %b %Y"))
            .to_string()
    }

    pub fn format_price(self, price: Option<f64>, unit: Unit) -> String {
        match price {
            Some(price) => self.format_quantity(price, unit),
            None => self.translate("share.on_request"),
        }
    }

    pub fn format_quantity(self, value: f64, unit: Unit) -> String {
        let digits = match unit {
            Unit::Kilometres => format!("{value:.1}"),
            Unit::RentPerM2 => format!("{value:.2}"),
            Unit::Euros | Unit::EurosPerM2 if value.fract() != 0.0 => format!("{value:.2}"),
            _ => ((value * 100.0).round() / 100.0).to_string(),
        };
        let key = match unit {
            Unit::Pallets | Unit::Months if digits == "1" => "unit_singular",
            _ => "unit",
        };
        self.translate_with_value(
            &format!("{key}.{}", get_variant_name(unit)),
            &self.localise_digits(&digits),
        )
    }

    fn localise_digits(self, digits: &str) -> String {
        let symbols = self
            .0
            .select(num_format::Locale::de, num_format::Locale::en);
        let (integer, fraction) = digits.split_at(digits.find('.').unwrap_or(digits.len()));
        match integer.parse::<u64>() {
            Ok(integer) => {
                integer.to_formatted_string(&symbols) + &fraction.replace('.', symbols.decimal())
            }
            Err(_) => digits.to_owned(),
        }
    }

    /// Labels a known `value` with the key `name` of the translation group `fact`.
    pub fn label_text(self, name: &str, value: Option<String>) -> Option<Fact> {
        Some(Fact {
            value: value?,
            label: self.translate(&format!("fact.{name}")),
        })
    }

    pub fn label_quantity(
        self,
        name: &str,
        value: Option<impl Into<f64>>,
        unit: Unit,
    ) -> Option<Fact> {
        self.label_text(
            name,
            value.map(|value| self.format_quantity(value.into(), unit)),
        )
    }

    pub fn label_flag(self, name: &str, flag: Option<bool>) -> Option<Fact> {
        self.label_text(
            name,
            self.describe_feature(name, flag)
                .map(|feature| feature.label),
        )
    }

    pub fn describe_feature(self, name: &str, flag: Option<bool>) -> Option<Feature> {
        let is_present = flag?;
        let group = if is_present { "present" } else { "absent" };
        let label = self.translate(&format!("{group}.{name}"));
        Some(Feature { label, is_present })
    }
}

pub fn get_variant_name(variant: impl Serialize) -> String {
    json!(variant).as_str().unwrap_or_default().to_owned()
}

#[cfg(test)]
mod tests {
    use strum::VariantArray;

    use super::*;
    use crate::catalogue::{
        Category, Certificate, Industry, LandUse, LocalService, Offer, OrgType, PlanStatus,
        PoiType, Process, Service, TempZone,
    };

    #[test]
    fn formats_quantities_in_the_page_language() {
        let cases = [
            (186_000.0, Unit::Area, "186.000 m²", "186,000 m²"),
            (12.2, Unit::Metres, "12,2 m", "12.2 m"),
            (3.96, Unit::Kilometres, "4,0 km", "4.0 km"),
            (430.0, Unit::Percent, "430 %", "430%"),
            (6.2, Unit::EurosPerM2, "6,20 €/m²", "€6.20/m²"),
            (7.0, Unit::RentPerM2, "7,00 €/m²", "€7.00/m²"),
            (1_250_000.0, Unit::Euros, "1.250.000 €", "€1,250,000"),
            (1.0, Unit::Months, "1 Monat", "1 month"),
            (3.0, Unit::Months, "3 Monate", "3 months"),
        ];
        for (value, unit, german, english) in cases {
            let texts = [Locale::De, Locale::En].map(|locale| {
                Formatter(locale)
                    .format_quantity(value, unit)
                    .replace('\u{a0}', " ")
            });

            assert_eq!(texts, [german, english]);
        }
    }

    fn assert_translated<T: VariantArray + Serialize>(group: &str) {
        for locale in [Locale::De, Locale::En] {
            for text in Formatter(locale).translate_variants(group, T::VARIANTS) {
                assert!(
                    !text.contains(&format!("{group}.")),
                    "{text} lacks locale {locale}"
                );
            }
        }
    }

    #[test]
    fn every_enum_value_is_translated() {
        assert_translated::<Category>("category");
        assert_translated::<Certificate>("certificate");
        assert_translated::<Industry>("industry");
        assert_translated::<LandUse>("land_use");
        assert_translated::<LocalService>("local_service");
        assert_translated::<Offer>("offer");
        assert_translated::<OrgType>("org_type");
        assert_translated::<PlanStatus>("plan_status");
        assert_translated::<PoiType>("poi_type");
        assert_translated::<Process>("process");
        assert_translated::<Service>("service");
        assert_translated::<TempZone>("temp_zone");
    }
}

use unicode_normalization::UnicodeNormalization;

/// The unit of a number column. A cell may repeat it, but is never converted from another.
#[derive(Clone, Copy, PartialEq, Eq)]
pub struct Unit {
    pub symbol: &'static str,
    /// Lower case, without spaces, with 2 for ² and € for euros.
    spellings: &'static [&'static str],
}

impl Unit {
    pub const NONE: Self = Self::new("", &[]);
    /// A share from 0 to 1, which may be written as a percentage.
    pub const RATIO: Self = Self::new("", &["%"]);
    pub const PERCENT: Self = Self::new("%", &["%", "v.h."]);
    pub const DEGREES: Self = Self::new("degrees", &["°"]);
    pub const M: Self = Self::new("m", &["m", "meter"]);
    pub const KM: Self = Self::new("km", &["km"]);
    pub const M2: Self = Self::new("m²", &["m2", "qm", "sqm"]);
    pub const T_PER_M2: Self = Self::new("t/m²", &["t", "t/m2", "t/qm"]);
    pub const EUR: Self = Self::new("€", &["€"]);
    pub const EUR_PER_M2: Self = Self::new("€/m²", &["€", "€/m2", "€/qm"]);
    pub const MONTHS: Self = Self::new("months", &["month", "months", "monat", "monate"]);
    pub const PALLETS: Self = Self::new("pallets", &["pallets", "paletten", "stellplätze"]);

    const fn new(symbol: &'static str, spellings: &'static [&'static str]) -> Self {
        Self { symbol, spellings }
    }

    /// Empty `text` matches every unit.
    pub fn matches_text(self, text: &str) -> bool {
        let spelling: String = text.nfkc().filter(|c| !c.is_whitespace()).collect();
        let spelling = spelling
            .to_lowercase()
            .replace("euro", "€")
            .replace("eur", "€");
        spelling.is_empty() || self.spellings.contains(&spelling.as_str())
    }
}

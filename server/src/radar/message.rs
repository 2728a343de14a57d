use crate::locale::Locale;

/// Returns the text below the order's name.
pub fn format_push_body(locale: Locale, new_count: i32) -> String {
    match (locale, new_count) {
        (Locale::De, 1) => "1 neuer Treffer für Ihren Suchauftrag".to_owned(),
        (Locale::De, _) => format!("{new_count} neue Treffer für Ihren Suchauftrag"),
        (Locale::En, 1) => "1 new match for your search order".to_owned(),
        (Locale::En, _) => format!("{new_count} new matches for your search order"),
    }
}

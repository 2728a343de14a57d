use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

use super::ParseResult;

const MAX_ID_LENGTH: usize = 64;
/// These are routes under `/listings/`.
const RESERVED_IDS: [&str; 2] = ["within", "clusters"];
const MAX_LINE_CHAR_COUNT: usize = 500;
const MAX_PARAGRAPHS_CHAR_COUNT: usize = 20_000;

pub fn parse_id(text: &str) -> ParseResult<String> {
    let is_id_character = |c: char| c.is_ascii_alphanumeric() || matches!(c, '_' | '-');
    if text.len() > MAX_ID_LENGTH || !text.chars().all(is_id_character) {
        return Err(format!(
            "1 to {MAX_ID_LENGTH} of the characters A-Z, a-z, 0-9, _ and -"
        ));
    }
    if RESERVED_IDS.contains(&text) {
        return Err(format!("an id other than {}", RESERVED_IDS.join(" and ")));
    }
    Ok(text.to_owned())
}

pub fn parse_line(text: &str) -> ParseResult<String> {
    normalise_text(&text.split_whitespace().join(" "), MAX_LINE_CHAR_COUNT)
}

pub fn parse_paragraphs(text: &str) -> ParseResult<String> {
    normalise_text(&text.lines().join("\n"), MAX_PARAGRAPHS_CHAR_COUNT)
}

fn normalise_text(text: &str, max_char_count: usize) -> ParseResult<String> {
    if text.chars().count() > max_char_count {
        return Err(format!("at most {max_char_count} characters"));
    }
    // Real exports hold stray control characters, which a spreadsheet does not show.
    let is_printable = |c: &char| !c.is_control() || matches!(c, '\n' | '\t');
    let printable_text: String = text.chars().filter(is_printable).nfc().collect();
    if printable_text.is_empty() || text.contains('\0') {
        return Err("printable text without a NUL character".into());
    }
    Ok(printable_text)
}

/// Restores the leading zero that a spreadsheet drops. No postcode starts with two.
pub fn parse_postcode(text: &str) -> ParseResult<String> {
    let postcode = format!("{:0>5}", text.strip_prefix("D-").unwrap_or(text));
    let has_five_digits = postcode.len() == 5 && postcode.chars().all(|c| c.is_ascii_digit());
    if !has_five_digits || postcode.starts_with("00") {
        return Err("a postcode of five digits".into());
    }
    Ok(postcode)
}

//! Values that the app opens: phone numbers, e-mail addresses, websites and images.

use std::ops::RangeInclusive;
use std::path::{Component, Path};

use url::Url;

use super::ParseResult;
use super::text::parse_line;

const PHONE_DIGIT_COUNT_RANGE: RangeInclusive<usize> = 6..=18;
const PHONE_PUNCTUATION: &str = " ()/-–.";
/// These mark a Windows path or a wrongly separated list, or have a meaning in a URL.
const FORBIDDEN_PATH_CHARACTERS: [char; 7] = ['\\', ':', ',', ';', '?', '#', '%'];

pub fn parse_phone(text: &str) -> ParseResult<String> {
    let phone = parse_line(text)?;
    let dialled = phone.replace(|c| PHONE_PUNCTUATION.contains(c), "");
    let digits = dialled.strip_prefix('+').unwrap_or(&dialled);
    let is_valid = dialled.starts_with(['0', '+'])
        && digits.chars().all(|c| c.is_ascii_digit())
        && PHONE_DIGIT_COUNT_RANGE.contains(&digits.len());
    if !is_valid {
        return Err("one phone number with its leading 0 or +, in a cell formatted as text".into());
    }
    Ok(phone)
}

pub fn parse_email(text: &str) -> ParseResult<String> {
    let address = text.strip_prefix("mailto:").unwrap_or(text);
    let has_top_level_domain = address
        .rsplit_once('@')
        .is_some_and(|(_, domain)| domain.contains('.'));
    if !has_top_level_domain || garde::rules::email::parse_email(address).is_err() {
        return Err("one e-mail address".into());
    }
    Ok(address.to_owned())
}

/// Adds `https://` to an address without a scheme.
pub fn parse_url(text: &str) -> ParseResult<String> {
    let (scheme, rest) = text.split_once("://").unwrap_or(("https", text));
    let scheme = scheme.to_lowercase();
    let address = format!("{scheme}://{rest}");
    // An e-mail address would parse as a user name and a host.
    let is_website = |url: Url| {
        url.username().is_empty() && url.domain().is_some_and(|domain| domain.contains('.'))
    };
    let is_valid = matches!(scheme.as_str(), "http" | "https")
        && !address.contains(|c: char| c.is_whitespace() || c.is_control())
        && Url::parse(&address).is_ok_and(is_website);
    if !is_valid {
        return Err("one http or https URL without spaces".into());
    }
    Ok(address)
}

pub fn parse_image(text: &str) -> ParseResult<String> {
    let image = if text.contains("://") {
        let is_one_url = !text.contains(",http") && !text.contains(";http");
        parse_url(text)
            .ok()
            .filter(|url| is_one_url && url.starts_with("https:"))
    } else {
        is_media_path(text).then(|| text.to_owned())
    };
    image.ok_or_else(|| {
        "an https URL or a file path relative to MEDIA_DIRECTORY, with | between items".into()
    })
}

fn is_media_path(text: &str) -> bool {
    let path = Path::new(text);
    path.extension().is_some()
        && path
            .components()
            .all(|component| matches!(component, Component::Normal(_)))
        && !text.contains(FORBIDDEN_PATH_CHARACTERS)
        && !text.contains(char::is_control)
        && !text.starts_with("www.")
}

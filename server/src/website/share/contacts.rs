use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};

use super::format::Formatter;
use super::view::collect_known;
use crate::catalogue::OrgType;
use crate::search::ListingDetail;

const ESCAPED_MAILTO_CHARACTERS: &AsciiSet =
    &NON_ALPHANUMERIC.remove(b'@').remove(b'.').remove(b'-');

pub struct ContactCard {
    pub icon: &'static str,
    pub name: String,
    pub caption: String,
    pub links: Vec<ContactLink>,
}

pub struct ContactLink {
    pub icon: &'static str,
    pub text: String,
    pub url: String,
}

pub fn build_contact_cards(
    formatter: Formatter,
    listing: &ListingDetail,
    share_url: &str,
) -> Vec<ContactCard> {
    let subject = formatter.translate_with_value("share.enquiry", &listing.name);
    let cards = listing.contacts.iter().cloned().map(|contact| {
        let org_type = contact
            .org_type
            .map(|value| formatter.translate_variant("org_type", value));
        ContactCard {
            icon: get_organisation_icon(contact.org_type),
            name: contact.organisation.unwrap_or_else(|| listing.name.clone()),
            caption: collect_known([org_type, contact.role]).join(" · "),
            links: collect_known([
                contact.phone.map(build_phone_link),
                contact
                    .email
                    .map(|email| build_mail_link(email, &subject, share_url)),
                contact.website.map(build_website_link),
            ]),
        }
    });
    cards.collect()
}

fn get_organisation_icon(org_type: Option<OrgType>) -> &'static str {
    match org_type {
        Some(OrgType::Municipality) => "town-hall",
        Some(OrgType::Provider) => "truck-outline",
        Some(OrgType::Agent) => "briefcase-outline",
        Some(OrgType::Operator) | None => "domain",
    }
}

fn build_phone_link(phone: String) -> ContactLink {
    // In `+49 (0)30 ...`, the 0 is not dialled.
    let mut number = if phone.starts_with("(0)") {
        phone.clone()
    } else {
        phone.replace("(0)", "")
    };
    number.retain(|character| character.is_ascii_digit() || character == '+');
    ContactLink {
        icon: "phone-outline",
        url: format!("tel:{number}"),
        text: phone,
    }
}

fn build_mail_link(email: String, subject: &str, body: &str) -> ContactLink {
    let [address, subject, body] =
        [&email, subject, body].map(|text| utf8_percent_encode(text, ESCAPED_MAILTO_CHARACTERS));
    ContactLink {
        icon: "email-outline",
        url: format!("mailto:{address}?subject={subject}&body={body}"),
        text: email,
    }
}

/// A constraint of the `contacts` table limits `url` to http and https.
fn build_website_link(url: String) -> ContactLink {
    let without_scheme = url.split_once("://").map_or(url.as_str(), |(_, rest)| rest);
    ContactLink {
        icon: "web",
        text: without_scheme.trim_end_matches('/').to_owned(),
        url,
    }
}

//! Contacts that reach nobody: `example.com`, and the Berlin numbers that are reserved for fiction.

use heck::ToKebabCase;
use lagepunkt_server::catalogue::{Contact, OrgType};

use super::random::Random;

pub fn generate_contact(
    random: &mut Random,
    org_type: OrgType,
    organisation: String,
    roles: &[&str],
) -> Contact {
    let slug = convert_to_slug(&organisation);
    Contact {
        org_type: Some(org_type),
        organisation: Some(organisation),
        role: Some(random.choose_item(roles).to_owned()),
        phone: Some(format!("030 23125 {:03}", random.draw_uniform(0..1000))),
        email: Some(format!("{slug}@example.com")),
        website: random.draw_optional(format!("https://example.com/{slug}")),
    }
}

pub fn convert_to_slug(name: &str) -> String {
    name.to_kebab_case()
        .replace('ä', "ae")
        .replace('ö', "oe")
        .replace('ü', "ue")
        .replace('ß', "ss")
}

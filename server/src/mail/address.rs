use garde::Validate;
use lettre::Address;
use serde::Deserialize;
use url::Host;

/// An address as a user typed it, trimmed and in lower case. A domain with umlauts is in Punycode,
/// which every SMTP server accepts and a browser's form submits.
#[derive(Deserialize, Validate)]
#[serde(from = "String")]
#[garde(transparent)]
pub struct EmailAddress(
    #[garde(email, length(max = 254), custom(|text: &str, (): &()| check_deliverable(text)))]
    String,
);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl From<String> for EmailAddress {
    fn from(text: String) -> Self {
        let address = text.trim().to_lowercase();
        Self(encode_international_domain(&address).unwrap_or(address))
    }
}

fn encode_international_domain(address: &str) -> Option<String> {
    let (local_part, domain) = address.split_once('@').filter(|_| !address.is_ascii())?;
    Some(format!("{local_part}@{}", Host::parse(domain).ok()?))
}

/// The `email` rule follows HTML, which accepts `anna@example` and `anna..b@example.com`.
fn check_deliverable(text: &str) -> garde::Result {
    match text.parse::<Address>() {
        Ok(address) if address.domain().contains('.') => Ok(()),
        _ => Err(garde::Error::new(
            "expected a valid address with a dot in its domain",
        )),
    }
}

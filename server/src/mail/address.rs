use garde::Validate;
use lettre::Address;
use serde::Deserialize;

/// An address as a user typed it, trimmed and in lower case.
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
        Self(text.trim().to_lowercase())
    }
}

/// The `email` rule follows HTML, which accepts `anna@example` and `anna..b@example.com`.
fn check_deliverable(text: &str) -> garde::Result {
    match text.parse::<Address>() {
        Ok(address) if address.domain().contains('.') => Ok(()),
        _ => Err(garde::Error::new("not a deliverable address")),
    }
}

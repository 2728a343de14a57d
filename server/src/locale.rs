use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The language of a user's mails, pushes and web pages.
#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "locale", rename_all = "lowercase")]
pub enum Locale {
    #[default]
    De,
    En,
}

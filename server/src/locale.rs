use std::collections::HashMap;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const TRANSLATION_FILES: [&str; 3] = [
    include_str!("../locales/website.json"),
    include_str!("../locales/expose.json"),
    include_str!("../locales/enums.json"),
];

type TranslationsByGroup = HashMap<String, HashMap<String, Translation>>;

static TRANSLATIONS: LazyLock<TranslationsByGroup> = LazyLock::new(|| {
    TRANSLATION_FILES
        .into_iter()
        .flat_map(|json| {
            serde_json::from_str::<TranslationsByGroup>(json)
                .expect("a file in locales/ is invalid")
        })
        .collect()
});

#[derive(Deserialize)]
struct Translation {
    de: String,
    en: String,
}

/// The language of a user's mails, pushes and web pages.
#[derive(
    Debug,
    Clone,
    Copy,
    Default,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    strum::AsRefStr,
    strum::Display,
    strum::EnumString,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "locale", rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum Locale {
    #[default]
    De,
    En,
}

impl Locale {
    /// Returns the text of `key`, which is `<group>.<name>`. Debug builds panic on an unknown key.
    pub fn translate(self, key: &str) -> String {
        let translation = key
            .rsplit_once('.')
            .and_then(|(group, name)| TRANSLATIONS.get(group)?.get(name));
        debug_assert!(
            translation.is_some(),
            "no file in locales/ has the key {key}"
        );
        translation
            .map_or(key, |text| self.select(&text.de, &text.en))
            .to_owned()
    }

    pub fn select<T>(self, german: T, english: T) -> T {
        match self {
            Self::De => german,
            Self::En => english,
        }
    }
}

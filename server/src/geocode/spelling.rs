//! How German place names are abbreviated.

use itertools::Itertools;

use crate::search::folding::list_spellings;

/// Pairs of short and long form, both folded.
const ABBREVIATIONS: [[&str; 2]; 17] = [
    ["st", "sankt"],
    ["bay", "bayern"],
    ["erzgeb", "erzgebirge"],
    ["hann", "hannoversch"],
    ["odw", "odenwald"],
    ["ofr", "oberfranken"],
    ["oldb", "oldenburg"],
    ["opf", "oberpfalz"],
    ["rhld", "rheinland"],
    ["sa", "sachsen"],
    ["saechs", "saechsische"],
    ["schw", "schwaben"],
    ["thuer", "thueringen"],
    ["thur", "thuringen"],
    ["ufr", "unterfranken"],
    ["vogtl", "vogtland"],
    ["westf", "westfalen"],
];

/// Official names spell these out, abbreviate them, or use a slash or brackets instead.
const CONNECTIVES: [&str; 11] = [
    "am", "an", "auf", "bei", "dem", "den", "der", "im", "in", "ob", "vor",
];

/// People add these to a name, and the tables mostly lack them.
const TITLES: [&str; 8] = [
    "deutschland",
    "germany",
    "gemeinde",
    "hansestadt",
    "kreis",
    "landkreis",
    "lutherstadt",
    "stadt",
];

/// Returns each folded spelling of `name`, with its words abbreviated and with them spelled out.
pub fn list_name_spellings(name: &str) -> Vec<String> {
    list_spellings(name)
        .flat_map(|spelling| {
            let (short_words, long_words): (Vec<_>, Vec<_>) =
                spelling.split(' ').map(get_word_forms).unzip();
            [short_words.join(" "), long_words.join(" ")]
        })
        .dedup()
        .collect()
}

fn get_word_forms(word: &str) -> (&str, &str) {
    let forms = ABBREVIATIONS
        .into_iter()
        .find(|forms| forms.contains(&word));
    forms.unwrap_or([word, word]).into()
}

/// A place need not have a title, a connective, or the start of a connective, as in "a. d.".
pub fn is_optional_word(word: &str) -> bool {
    TITLES.contains(&word)
        || CONNECTIVES
            .iter()
            .any(|connective| connective.starts_with(word))
}

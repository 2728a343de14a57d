//! Fictional German names, composed from syllables so that none is taken from a real company.

use super::geography::Site;
use super::random::Random;

const FIELD_PREFIXES: &[&str] = &[
    "Ahorn", "Amsel", "Auen", "Birken", "Buchen", "Brunnen", "Dachs", "Distel", "Eichen", "Erlen",
    "Eschen", "Falken", "Fasanen", "Finken", "Flachs", "Fuchs", "Ginster", "Hasel", "Hasen",
    "Hirsch", "Hopfen", "Kalk", "Kiebitz", "Kiefern", "Kirsch", "Kloster", "Kranich", "Kreuz",
    "Lerchen", "Linden", "Mergel", "Mühlen", "Pappel", "Quellen", "Raben", "Reiher", "Roggen",
    "Rosen", "Sand", "Schäfer", "Schlehen", "Sonnen", "Stein", "Tannen", "Ulmen", "Wachtel",
    "Weiden", "Ziegel",
];
/// Each suffix has the preposition that agrees with its gender.
const FIELD_SUFFIXES: &[(&str, &str)] = &[
    ("Am", "acker"),
    ("Am", "anger"),
    ("Am", "bach"),
    ("Am", "berg"),
    ("An der", "breite"),
    ("Am", "busch"),
    ("Im", "feld"),
    ("Am", "graben"),
    ("Im", "grund"),
    ("Am", "hain"),
    ("An der", "heide"),
    ("Am", "hof"),
    ("Auf der", "höhe"),
    ("Am", "kamp"),
    ("Im", "tal"),
    ("An der", "wiese"),
    ("Im", "winkel"),
];
const SURNAME_PREFIXES: &[&str] = &[
    "Alm", "Arn", "Bern", "Bren", "Dell", "Dorm", "Elm", "Erl", "Falm", "Fehr", "Gerl", "Grev",
    "Harl", "Hesk", "Isen", "Jarn", "Kelm", "Korv", "Larn", "Lenn", "Marl", "Merv", "Nerl", "Norv",
    "Orl", "Pell", "Quell", "Ravn", "Relm", "Selm", "Sorn", "Tarn", "Telg", "Uhl", "Varn", "Vel",
    "Welm", "Wern", "Zarn", "Zell",
];
const SURNAME_SUFFIXES: &[&str] = &[
    "auer", "brink", "dahl", "egger", "feldt", "gard", "hagen", "hoff", "horst", "inger", "kamp",
    "bruck", "rath", "rieder", "roth", "stedt", "thal", "wick", "witz", "wald",
];
const TRADES: &[&str] = &[
    "Anlagenbau",
    "Backwaren",
    "Baustoffe",
    "Druckguss",
    "Elektrotechnik",
    "Fahrzeugbau",
    "Fördertechnik",
    "Frischelogistik",
    "Getränkehandel",
    "Großhandel",
    "Holzbau",
    "Kunststofftechnik",
    "Maschinenbau",
    "Medizintechnik",
    "Metallbau",
    "Nutzfahrzeuge",
    "Recycling",
    "Solartechnik",
    "Transporte",
    "Verpackungen",
];

pub fn generate_surname(random: &mut Random) -> String {
    [SURNAME_PREFIXES, SURNAME_SUFFIXES]
        .map(|syllables| random.choose_item(syllables))
        .concat()
}

pub fn generate_company_name(random: &mut Random, trades: &[&str]) -> String {
    format!(
        "{} {}",
        generate_surname(random),
        random.choose_item(trades)
    )
}

pub fn generate_resident_company_name(random: &mut Random) -> String {
    generate_company_name(random, TRADES)
}

/// Names a site of `kind`, such as "Gewerbepark", after its town, its motorway or a field.
pub fn generate_site_name(random: &mut Random, site: &Site, kind: &str) -> String {
    let town = site.town.get_short_name();
    let (preposition, field) = generate_field_name(random);
    match (random.draw_uniform(0..10), &site.motorway_name) {
        (0, Some(motorway)) if site.is_near_motorway() => {
            format!("{kind} {town} an der {motorway}")
        }
        (0..=2, _) => format!("{kind} {town}-{}", site.get_compass_direction()),
        (3, _) => format!("{kind} {town}"),
        (4, _) if !town.contains(['-', ' ']) => format!("{kind} {town}-{field}"),
        (5 | 6, _) => format!("{kind} {preposition} {field}"),
        _ => format!("{kind} {field}"),
    }
}

pub fn generate_street_name(random: &mut Random) -> String {
    const NAMESAKES: &[&str] = &[
        "Carl-Benz",
        "Konrad-Zuse",
        "Lise-Meitner",
        "Marie-Curie",
        "Max-Planck",
        "Otto-Hahn",
        "Otto-Lilienthal",
        "Rudolf-Diesel",
    ];
    match random.draw_uniform(0..4) {
        0 => format!("{}-Straße", random.choose_item(NAMESAKES)),
        1 => format!("{}weg", random.choose_item(FIELD_PREFIXES)),
        2 => {
            let prefix = random.choose_item(&["Industrie", "Gewerbe", "Handels", "Werk"]);
            format!("{prefix}{}", random.choose_item(&["straße", "ring"]))
        }
        _ => {
            let (preposition, field) = generate_field_name(random);
            format!("{preposition} {field}")
        }
    }
}

/// Returns a preposition and a name, such as "Im" and "Lerchenfeld".
fn generate_field_name(random: &mut Random) -> (&'static str, String) {
    let prefix = random.choose_item(FIELD_PREFIXES);
    let (preposition, suffix) = random.choose_item(FIELD_SUFFIXES);
    (preposition, format!("{prefix}{suffix}"))
}

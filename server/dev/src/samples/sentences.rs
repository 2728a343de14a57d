//! The parts of a description that several categories share.

use itertools::Itertools;

use super::geography::Site;
use super::numbers::format_german_decimal;
use super::random::Random;

/// Joins the sentences whose facts are known.
pub fn join_sentences(sentences: impl IntoIterator<Item = Option<String>>) -> String {
    // A sentence may end in a town name such as "Neumarkt i.d. OPf.".
    sentences.into_iter().flatten().join(" ").replace("..", ".")
}

/// Formats `a, b und c`, or returns `None` for no items.
pub fn format_german_list(items: &[&str]) -> Option<String> {
    match items {
        [] => None,
        [only] => Some((*only).to_owned()),
        [others @ .., last] => Some(format!("{} und {last}", others.join(", "))),
    }
}

pub fn describe_motorway_access(random: &mut Random, site: &Site) -> String {
    let motorway = site.motorway_name.as_deref().unwrap_or("Autobahn");
    let distance = format_german_decimal(site.motorway_km);
    match random.draw_uniform(0..3) {
        0 if site.is_near_motorway() => {
            format!("Die {motorway} ist nach {distance} km ohne Ortsdurchfahrt erreicht.")
        }
        1 => format!("Bis zur {motorway} sind es {distance} km."),
        _ => format!("Die {motorway} verläuft in {distance} km Entfernung."),
    }
}

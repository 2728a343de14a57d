//! Ranks places by how well they match typed text.

use std::cmp::Reverse;

use itertools::Itertools;

use super::Place;
use super::index::{Field, PlaceIndex, TermMatch};
use super::spelling::is_optional_word;
use crate::search::folding::fold_text;

const MAX_PLACE_COUNT: usize = 8;
/// Bounds the work of one request. No name has more words.
const MAX_WORD_COUNT: usize = 10;
/// A shorter word is one edit away from too many names.
const MIN_TYPO_WORD_LENGTH: usize = 4;
const POSTCODE_LENGTH: usize = 5;

/// From worst to best.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Quality {
    NoMatch,
    Qualifier,
    PartialWord,
    CompleteWord,
    PartialStart,
    CompleteStart,
}

#[derive(Clone, Copy, PartialEq)]
enum Tolerance {
    Exact,
    OneTypo,
}

pub fn find_places(index: &PlaceIndex, text: &str) -> Vec<Place> {
    let folded_text = fold_text(text);
    let words = folded_text
        .split_whitespace()
        .take(MAX_WORD_COUNT)
        .collect_vec();
    let (mut postcodes, name_words): (Vec<&str>, Vec<&str>) =
        words.iter().partition(|word| has_digit(word));
    postcodes.retain(|word| word.len() == POSTCODE_LENGTH);

    // The last two serve a pasted address, and a company's own postcode, which the table lacks.
    let attempts = [
        (&words, Tolerance::Exact),
        (&words, Tolerance::OneTypo),
        (&postcodes, Tolerance::Exact),
        (&name_words, Tolerance::Exact),
    ];
    attempts
        .into_iter()
        .filter(|(words, _)| !words.is_empty())
        .map(|(words, tolerance)| rank_places(index, words, tolerance))
        .find(|places| !places.is_empty())
        .unwrap_or_default()
}

/// A place matches if its name starts with the joined words, or else if it has each word.
fn rank_places(index: &PlaceIndex, words: &[&str], tolerance: Tolerance) -> Vec<Place> {
    let joined_qualities = rate_places(index, &words.concat(), tolerance);
    let word_qualities = match words {
        [_] => joined_qualities.clone(),
        _ => rate_places_by_word(index, words, tolerance),
    };
    std::iter::zip(joined_qualities, word_qualities)
        .enumerate()
        .filter(|&(_, (joined, by_word))| joined.max(by_word) > Quality::Qualifier)
        .k_smallest_by_key(MAX_PLACE_COUNT, |&(place_index, qualities)| {
            (Reverse(qualities), place_index)
        })
        .map(|(place_index, _)| index.places[place_index].clone())
        .collect()
}

/// A place that matches every word, in any order, has the quality of its best word.
fn rate_places_by_word(index: &PlaceIndex, words: &[&str], tolerance: Tolerance) -> Vec<Quality> {
    let combine_qualities = |(left, right): (Quality, Quality)| match left.min(right) {
        Quality::NoMatch => Quality::NoMatch,
        _ => left.max(right),
    };
    words
        .iter()
        .filter(|word| !is_optional_word(word))
        .map(|word| rate_places(index, word, tolerance))
        .reduce(|left, right| std::iter::zip(left, right).map(combine_qualities).collect())
        .unwrap_or_else(|| vec![Quality::NoMatch; index.places.len()])
}

/// Returns the quality with which `word` matches each place, by place index.
fn rate_places(index: &PlaceIndex, word: &str, tolerance: Tolerance) -> Vec<Quality> {
    let allows_typo =
        tolerance == Tolerance::OneTypo && word.len() >= MIN_TYPO_WORD_LENGTH && !has_digit(word);
    let matches = if allows_typo {
        index.find_similar_terms(word)
    } else {
        index.find_terms(word)
    };

    let mut qualities = vec![Quality::NoMatch; index.places.len()];
    for TermMatch { term, is_complete } in matches {
        for posting in &term.postings {
            let quality = &mut qualities[posting.place_index];
            *quality = rate_match(posting.field, is_complete).max(*quality);
        }
    }
    qualities
}

fn rate_match(field: Field, is_complete: bool) -> Quality {
    match (field, is_complete) {
        (Field::NameStart, true) => Quality::CompleteStart,
        (Field::NameStart, false) => Quality::PartialStart,
        (Field::NameWord, true) => Quality::CompleteWord,
        (Field::NameWord, false) => Quality::PartialWord,
        (Field::Qualifier, _) => Quality::Qualifier,
    }
}

fn has_digit(word: &str) -> bool {
    word.contains(|c: char| c.is_ascii_digit())
}

use itertools::Itertools;
use memchr::memmem;

use crate::catalogue::Listing;
use crate::search::folding::list_spellings;

// A word's score is the sum of one field score and one position score.
const NAME_SCORE: u16 = 4;
const CITY_SCORE: u16 = 2;
const COMPANY_SCORE: u16 = 0;
const WHOLE_WORD_SCORE: u16 = 5;
const PREFIX_SCORE: u16 = 4;
const INFIX_SCORE: u16 = 1;

/// Finds words inside compounds by scanning the distinct words of the catalogue, not its listings.
pub struct TextIndex {
    row_count: usize,
    vocabularies: [Vocabulary; 3],
}

impl TextIndex {
    pub fn new(listings: &[Listing]) -> Self {
        Self {
            row_count: listings.len(),
            vocabularies: [
                Vocabulary::new(listings, NAME_SCORE, |listing| [&listing.name]),
                Vocabulary::new(listings, CITY_SCORE, |listing| [&listing.city]),
                Vocabulary::new(listings, COMPANY_SCORE, list_companies),
            ],
        }
    }

    /// Returns each row's relevance for `folded_query`, or 0 for a row that lacks one of its words.
    pub fn score_rows(&self, folded_query: &str) -> Vec<u16> {
        folded_query
            .split_whitespace()
            .unique()
            .map(|word| self.score_word(word))
            .reduce(|mut totals, scores| {
                for (total, score) in totals.iter_mut().zip(scores) {
                    *total = if *total > 0 && score > 0 {
                        total.saturating_add(score)
                    } else {
                        0
                    };
                }
                totals
            })
            .unwrap_or_else(|| vec![0; self.row_count])
    }

    fn score_word(&self, word: &str) -> Vec<u16> {
        let mut scores = vec![0; self.row_count];
        for vocabulary in &self.vocabularies {
            for (entry, score) in vocabulary.find_entries(word) {
                for &row in &vocabulary.rows_by_entry[entry] {
                    scores[row] = score.max(scores[row]);
                }
            }
        }
        scores
    }
}

fn list_companies(listing: &Listing) -> impl Iterator<Item = &String> {
    let organisations = listing
        .contacts
        .iter()
        .filter_map(|contact| contact.organisation.as_ref());
    let park = listing.facts.try_as_park_ref();
    organisations.chain(park.into_iter().flat_map(|park| &park.resident_companies))
}

/// One entry for each distinct word of one field.
struct Vocabulary {
    field_score: u16,
    /// The spellings of all entries, each between two spaces.
    spellings: String,
    /// Where each entry starts in `spellings`.
    entry_offsets: Vec<usize>,
    rows_by_entry: Vec<Vec<usize>>,
}

impl Vocabulary {
    fn new<'a, Texts: IntoIterator<Item = &'a String>>(
        listings: &'a [Listing],
        field_score: u16,
        list_texts: fn(&'a Listing) -> Texts,
    ) -> Self {
        let occurrences = listings.iter().enumerate().flat_map(|(row, listing)| {
            let words = list_texts(listing)
                .into_iter()
                .flat_map(|text| text.split([' ', '-', '/']));
            words.map(move |word| (word, row))
        });
        let mut vocabulary = Self {
            field_score,
            spellings: " ".to_owned(),
            entry_offsets: Vec::new(),
            rows_by_entry: Vec::new(),
        };
        for (word, rows) in occurrences.into_group_map() {
            vocabulary.entry_offsets.push(vocabulary.spellings.len());
            vocabulary
                .rows_by_entry
                .push(rows.into_iter().dedup().collect());
            vocabulary
                .spellings
                .extend(list_spellings(word).map(|spelling| spelling + " "));
        }
        vocabulary
    }

    /// Returns each entry that contains `word`, with the score of its best occurrence.
    fn find_entries(&self, word: &str) -> impl Iterator<Item = (usize, u16)> {
        let bytes = self.spellings.as_bytes();
        memmem::find_iter(bytes, word)
            .map(|offset| {
                let position_score = match (bytes[offset - 1], bytes[offset + word.len()]) {
                    (b' ', b' ') => WHOLE_WORD_SCORE,
                    (b' ', _) => PREFIX_SCORE,
                    _ => INFIX_SCORE,
                };
                let entry = self.entry_offsets.partition_point(|&start| start <= offset) - 1;
                (entry, self.field_score + position_score)
            })
            .coalesce(|a, b| {
                if a.0 == b.0 {
                    Ok(a.max(b))
                } else {
                    Err((a, b))
                }
            })
    }
}

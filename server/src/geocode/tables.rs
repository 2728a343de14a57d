//! Reads the tables in `data/`.

use std::cmp::Reverse;
use std::collections::HashMap;

use anyhow::Context;
use itertools::Itertools;
use serde::Deserialize;
use serde::de::DeserializeOwned;

use super::Place;

const PLACES_CSV: &[u8] = include_bytes!("../../data/places.csv");
const POSTCODES_CSV: &[u8] = include_bytes!("../../data/postcodes.csv");
/// A municipality key starts with the key of its district.
const DISTRICT_KEY_LENGTH: usize = 5;

/// A place with the texts that find it.
pub struct Entry {
    pub place: Place,
    /// Each finds the place alone.
    pub names: Vec<String>,
    /// These only narrow a match of a name, as "Hessen" does in "Fürth Hessen".
    pub qualifiers: [String; 3],
}

#[derive(Deserialize)]
struct PlaceRow {
    name: String,
    alternate_name: Option<String>,
    kind: String,
    municipality: String,
    municipality_key: String,
    district: String,
    state: String,
    lat: f64,
    lon: f64,
    ranking_population: u32,
}

impl PlaceRow {
    /// A part of a town counts a tenth, so that "Ham" suggests Hamm before Hamburg-Nord.
    fn compute_rank_weight(&self) -> u32 {
        match self.kind.as_str() {
            "municipality" => self.ranking_population,
            _ => self.ranking_population / 10,
        }
    }
}

#[derive(Deserialize)]
struct PostcodeRow {
    postcode: String,
    name: String,
    municipality_key: String,
    state: String,
    lat: f64,
    lon: f64,
}

/// Returns the places by descending rank weight, then the postcode areas in the table's order.
pub fn read_entries() -> anyhow::Result<Vec<Entry>> {
    let place_rows: Vec<PlaceRow> = read_table(PLACES_CSV)?;
    let districts_by_key = place_rows
        .iter()
        .map(|row| {
            (
                &row.municipality_key[..DISTRICT_KEY_LENGTH],
                row.district.as_str(),
            )
        })
        .collect();
    let postcode_entries: Vec<Entry> = read_table(POSTCODES_CSV)?
        .into_iter()
        .map(|row| build_postcode_entry(row, &districts_by_key))
        .try_collect()?;

    let place_entries = place_rows
        .into_iter()
        .sorted_by_key(|row| Reverse(row.compute_rank_weight()))
        // A user could not tell two such suggestions apart.
        .unique_by(|row| (row.name.clone(), row.district.clone()))
        .map(build_place_entry);
    Ok(place_entries.chain(postcode_entries).collect())
}

fn read_table<T: DeserializeOwned>(bytes: &[u8]) -> csv::Result<Vec<T>> {
    csv::Reader::from_reader(bytes).into_deserialize().collect()
}

fn build_place_entry(row: PlaceRow) -> Entry {
    Entry {
        names: row
            .alternate_name
            .into_iter()
            .chain([row.name.clone()])
            .collect(),
        qualifiers: [row.municipality, row.district.clone(), row.state.clone()],
        place: Place {
            name: row.name,
            postcode: None,
            district: row.district,
            state: row.state,
            lat: row.lat,
            lon: row.lon,
        },
    }
}

fn build_postcode_entry(
    row: PostcodeRow,
    districts_by_key: &HashMap<&str, &str>,
) -> anyhow::Result<Entry> {
    let district = *districts_by_key
        .get(&row.municipality_key[..DISTRICT_KEY_LENGTH])
        .with_context(|| format!("postcode {} has no district", row.postcode))?;
    Ok(Entry {
        names: vec![row.postcode.clone()],
        qualifiers: [row.name.clone(), district.to_owned(), row.state.clone()],
        place: Place {
            name: row.name,
            postcode: Some(row.postcode),
            district: district.to_owned(),
            state: row.state,
            lat: row.lat,
            lon: row.lon,
        },
    })
}

//! The real municipalities that sample listings lie in, each with one fictional economy.

use std::collections::HashMap;

use anyhow::Context;
use geo::Point;
use itertools::Itertools;
use serde::Deserialize;

use super::basemap::measure_distance_km;
use super::economy::{
    DistrictEconomy, Market, NearestMarket, StateEconomy, TownEconomy, generate_district_economy,
    generate_town_economy,
};
use super::random::Random;
use crate::files::read_csv;

const MIN_TOWN_POPULATION: f64 = 1200.0;
/// A municipality key starts with the key of its district.
const DISTRICT_KEY_LENGTH: usize = 5;

pub struct Town {
    pub name: String,
    pub district: String,
    pub state: String,
    pub centre: Point,
    pub population: f64,
    /// `None` for a town outside every market.
    pub market_index: Option<usize>,
    pub economy: TownEconomy,
    pub district_economy: DistrictEconomy,
    postcodes: Vec<PostcodeRow>,
}

#[derive(Deserialize)]
struct PlaceRow {
    name: String,
    kind: String,
    municipality_key: String,
    district: String,
    state: String,
    lat: f64,
    lon: f64,
    ranking_population: f64,
}

#[derive(Deserialize)]
struct PostcodeRow {
    postcode: String,
    municipality_key: String,
    lat: f64,
    lon: f64,
}

impl Town {
    /// Returns the name as it stands in compounds: "Frankfurt" for "Frankfurt am Main".
    pub fn get_short_name(&self) -> String {
        let name = self.name.split(['/', '(']).next().unwrap_or_default();
        name.split_whitespace()
            .take_while(|word| word.starts_with(char::is_uppercase))
            .join(" ")
    }

    pub fn find_nearest_postcode(&self, position: Point) -> Option<String> {
        let measure = |row: &PostcodeRow| measure_distance_km(position, (row.lon, row.lat).into());
        self.postcodes
            .iter()
            .min_by(|left, right| measure(left).total_cmp(&measure(right)))
            .map(|row| row.postcode.clone())
    }
}

pub fn load_towns(random: &mut Random, markets: &[Market]) -> anyhow::Result<Vec<Town>> {
    let mut municipalities: Vec<PlaceRow> = read_csv("server/data/places.csv")?;
    municipalities.retain(|place| place.kind == "municipality");
    let district_economies = generate_district_economies(random, markets, &municipalities)?;
    let mut postcodes_by_municipality = read_csv::<PostcodeRow>("server/data/postcodes.csv")?
        .into_iter()
        .into_group_map_by(|row| row.municipality_key.clone());

    let towns = municipalities
        .into_iter()
        .filter(|place| place.ranking_population >= MIN_TOWN_POPULATION)
        .filter_map(|place| {
            let centre = Point::new(place.lon, place.lat);
            let nearest_market = NearestMarket::find(markets, centre);
            Some(Town {
                postcodes: postcodes_by_municipality.remove(&place.municipality_key)?,
                economy: generate_town_economy(random, &nearest_market, place.ranking_population),
                district_economy: district_economies[get_district_key(&place)],
                market_index: nearest_market.get_enclosing_index(),
                name: place.name,
                district: place.district,
                state: place.state,
                population: place.ranking_population,
                centre,
            })
        });
    Ok(towns.collect())
}

fn generate_district_economies(
    random: &mut Random,
    markets: &[Market],
    municipalities: &[PlaceRow],
) -> anyhow::Result<HashMap<String, DistrictEconomy>> {
    let states: Vec<StateEconomy> = read_csv("dev/data/state-economy.csv")?;
    municipalities
        .iter()
        .into_group_map_by(|place| get_district_key(place))
        .into_iter()
        .sorted_by_key(|(district_key, _)| *district_key)
        .map(|(district_key, places)| {
            let place = places[0];
            let state = states
                .iter()
                .find(|economy| economy.state == place.state)
                .with_context(|| format!("state-economy.csv has no row for {}", place.state))?;
            let nearest_market = NearestMarket::find(markets, Point::new(place.lon, place.lat));
            let population = places.iter().map(|place| place.ranking_population).sum();
            let economy = generate_district_economy(random, &nearest_market, state, population);
            Ok((district_key.to_owned(), economy))
        })
        .collect()
}

fn get_district_key(place: &PlaceRow) -> &str {
    &place.municipality_key[..DISTRICT_KEY_LENGTH]
}

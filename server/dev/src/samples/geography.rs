//! Decides where a listing lies: in which town, and where on that town's edge.

use std::f64::consts::PI;
use std::iter::repeat_with;

use anyhow::Context;
use geo::{Bearing, Destination, Haversine, Point};
use itertools::Itertools;
use lagepunkt_server::catalogue::SiteFacts;
use rand::distr::weighted::WeightedIndex;

use super::basemap::Basemap;
use super::economy::Market;
use super::numbers::round_to_decimals;
use super::random::Random;
use super::towns::{Town, load_towns};
use crate::files::read_csv;

/// Apart from the listings' seed, so that an added listing has the tax rate of its neighbours.
const ECONOMY_SEED: u64 = 1;
const RESIDENTS_PER_KM2: f64 = 4500.0;
const MAX_POSITION_ATTEMPT_COUNT: usize = 100;
/// Of this many positions, the one nearest to a motorway is built on.
const POSITION_CANDIDATE_COUNT: usize = 2;
const MIN_MOTORWAY_KM: f64 = 0.3;

pub struct Geography {
    pub basemap: Basemap,
    pub towns: Vec<Town>,
    market_town_distribution: WeightedIndex<f64>,
    rural_town_distribution: WeightedIndex<f64>,
}

pub struct Site<'a> {
    pub town: &'a Town,
    pub position: Point,
    pub motorway_name: Option<String>,
    pub motorway_km: f64,
}

impl Geography {
    pub fn load() -> anyhow::Result<Self> {
        let basemap = Basemap::load()?;
        let markets: Vec<Market> = read_csv("dev/data/markets.csv")?;
        let mut towns = load_towns(&mut Random::from_seed(ECONOMY_SEED), &markets)?;
        towns.retain(|town| basemap.is_land_of_state(town.centre, &town.state));

        let weights = towns
            .iter()
            .map(|town| (town.market_index, compute_town_weight(&basemap, town)))
            .collect_vec();
        let weight_sums = weights.iter().copied().into_grouping_map().sum();
        let market_weights = weights.iter().map(|(market_index, weight)| {
            let market_weight = market_index.map_or(0.0, |index| markets[index].weight);
            market_weight * weight / weight_sums[market_index]
        });
        let rural_weights = weights
            .iter()
            .map(|(market_index, weight)| if market_index.is_none() { *weight } else { 0.0 });
        Ok(Self {
            market_town_distribution: WeightedIndex::new(market_weights)?,
            rural_town_distribution: WeightedIndex::new(rural_weights)?,
            basemap,
            towns,
        })
    }

    /// Chooses a town, which lies inside a market with `market_probability`.
    pub fn choose_town(&self, random: &mut Random, market_probability: f64) -> &Town {
        let distribution = if random.draw_bool(market_probability) {
            &self.market_town_distribution
        } else {
            &self.rural_town_distribution
        };
        &self.towns[random.draw_from(distribution)]
    }

    /// Returns the largest town called `name`.
    pub fn find_town(&self, name: &str) -> anyhow::Result<&Town> {
        let is_match = |candidate: &str| candidate.to_lowercase() == name.to_lowercase();
        self.towns
            .iter()
            .filter(|town| is_match(&town.name) || is_match(&town.get_short_name()))
            .max_by(|left, right| left.population.total_cmp(&right.population))
            .with_context(|| format!("no town is named {name:?}, expected one such as Dortmund"))
    }

    pub fn choose_site<'a>(&self, random: &mut Random, town: &'a Town) -> Site<'a> {
        repeat_with(|| draw_edge_position(random, town))
            .take(MAX_POSITION_ATTEMPT_COUNT)
            .filter(|position| self.basemap.is_land_of_state(*position, &town.state))
            .take(POSITION_CANDIDATE_COUNT)
            .map(|position| self.build_site(town, position))
            .min_by(|left, right| left.motorway_km.total_cmp(&right.motorway_km))
            .unwrap_or_else(|| self.build_site(town, town.centre))
    }

    fn build_site<'a>(&self, town: &'a Town, position: Point) -> Site<'a> {
        let motorway = self.basemap.find_nearest_motorway(position);
        Site {
            town,
            position,
            motorway_name: motorway.name,
            motorway_km: round_to_decimals(motorway.distance_km.max(MIN_MOTORWAY_KM), 1),
        }
    }
}

impl Site<'_> {
    /// Returns the side of the town that the site lies on, in German.
    pub fn get_compass_direction(&self) -> &'static str {
        match Haversine.bearing(self.town.centre, self.position) {
            45.0..135.0 => "Ost",
            135.0..225.0 => "Süd",
            225.0..315.0 => "West",
            _ => "Nord",
        }
    }

    pub fn is_near_motorway(&self) -> bool {
        self.motorway_km <= 4.0
    }

    pub fn to_facts(&self) -> SiteFacts {
        let town = self.town;
        SiteFacts {
            district: Some(town.district.clone()),
            motorway_name: self.motorway_name.clone(),
            motorway_km: Some(self.motorway_km),
            trade_tax_rate: Some(town.economy.trade_tax_rate.into()),
            property_tax_rate: Some(town.economy.property_tax_rate.into()),
            unemployment_rate: Some(town.district_economy.unemployment_rate),
            average_wage_eur: Some(town.district_economy.average_wage_eur),
            gdp_per_worker_eur: Some(town.district_economy.gdp_per_worker_eur),
            district_population: Some(town.district_economy.population),
        }
    }
}

/// Large towns and towns by a motorway attract more listings.
fn compute_town_weight(basemap: &Basemap, town: &Town) -> f64 {
    let motorway_km = basemap.find_nearest_motorway(town.centre).distance_km;
    let detour_km = (motorway_km - estimate_radius_km(town)).max(0.0);
    town.population.powf(0.65) / (1.0 + detour_km / 8.0)
}

fn estimate_radius_km(town: &Town) -> f64 {
    0.7 + (town.population / RESIDENTS_PER_KM2 / PI).sqrt()
}

fn draw_edge_position(random: &mut Random, town: &Town) -> Point {
    let distance_m = estimate_radius_km(town) * random.draw_uniform(500.0..1150.0);
    let position = Haversine.destination(town.centre, random.draw_uniform(0.0..360.0), distance_m);
    Point::new(
        round_to_decimals(position.x(), 5),
        round_to_decimals(position.y(), 5),
    )
}

//! Prices, taxes and district statistics, which rise from rural values towards the nearest market's.

use geo::Point;
use serde::Deserialize;

use super::basemap::measure_distance_km;
use super::numbers::{interpolate_linearly, round_to_decimals, round_to_step};
use super::random::Random;

const MARKET_RADIUS_KM: f64 = 40.0;
/// The distance at which a market no longer raises prices.
const MARKET_INFLUENCE_KM: f64 = 70.0;
const LARGE_CITY_POPULATION: f64 = 300_000.0;

/// A logistics region of Germany, such as Rhein-Main.
#[derive(Deserialize)]
pub struct Market {
    pub lat: f64,
    pub lon: f64,
    pub weight: f64,
    prime_rent_per_m2: f64,
    land_price_per_m2: f64,
    trade_tax_rate: f64,
}

#[derive(Deserialize)]
pub struct StateEconomy {
    pub state: String,
    unemployment_rate: f64,
    average_wage_eur: f64,
}

pub struct NearestMarket<'a> {
    market: &'a Market,
    index: usize,
    distance_km: f64,
}

impl<'a> NearestMarket<'a> {
    pub fn find(markets: &'a [Market], position: Point) -> Self {
        let candidates = markets.iter().enumerate().map(|(index, market)| Self {
            market,
            index,
            distance_km: measure_distance_km(position, Point::new(market.lon, market.lat)),
        });
        candidates
            .min_by(|left, right| left.distance_km.total_cmp(&right.distance_km))
            .expect("markets is not empty")
    }

    /// Returns the market's index if the position lies inside it.
    pub fn get_enclosing_index(&self) -> Option<usize> {
        (self.distance_km <= MARKET_RADIUS_KM).then_some(self.index)
    }

    /// Returns 1 at the market's centre, falling to 0 in the countryside.
    fn compute_influence(&self) -> f64 {
        (1.0 - self.distance_km / MARKET_INFLUENCE_KM).max(0.0)
    }
}

pub struct TownEconomy {
    pub trade_tax_rate: i32,
    pub property_tax_rate: i32,
    pub land_price_per_m2: f64,
    pub prime_rent_per_m2: f64,
}

#[derive(Clone, Copy)]
pub struct DistrictEconomy {
    pub population: i32,
    pub unemployment_rate: f64,
    pub average_wage_eur: i32,
    pub gdp_per_worker_eur: i32,
}

pub fn generate_town_economy(
    random: &mut Random,
    nearest: &NearestMarket,
    population: f64,
) -> TownEconomy {
    let market = nearest.market;
    let influence = nearest.compute_influence();
    let urbanity = (population / LARGE_CITY_POPULATION).sqrt().min(1.0);
    let tax_level = urbanity.max(influence * 0.8);
    let trade_tax_rate = interpolate_linearly(
        random.draw_uniform(320.0..420.0),
        market.trade_tax_rate,
        tax_level,
    );
    let property_tax_rate = interpolate_linearly(
        random.draw_uniform(300.0..480.0),
        random.draw_uniform(480.0..800.0),
        tax_level,
    );
    TownEconomy {
        trade_tax_rate: round_to_step(trade_tax_rate, 5),
        property_tax_rate: round_to_step(property_tax_rate, 5),
        land_price_per_m2: interpolate_linearly(
            random.draw_uniform(20.0..70.0),
            market.land_price_per_m2,
            influence.powi(2).max(urbanity * 0.7),
        ),
        prime_rent_per_m2: interpolate_linearly(
            random.draw_uniform(4.6..5.5),
            market.prime_rent_per_m2,
            influence.sqrt(),
        ),
    }
}

pub fn generate_district_economy(
    random: &mut Random,
    nearest: &NearestMarket,
    state: &StateEconomy,
    town_population_sum: f64,
) -> DistrictEconomy {
    // The places table lacks the population of many villages.
    let population = town_population_sum.max(50_000.0) * random.draw_uniform(1.02..1.08);
    let wage_factor = random.draw_uniform(0.9..1.02) + 0.14 * nearest.compute_influence();
    let average_wage_eur = state.average_wage_eur * wage_factor;
    let unemployment_rate = state.unemployment_rate * random.draw_uniform(0.8..1.2);
    DistrictEconomy {
        population: round_to_step(population, 1000),
        unemployment_rate: round_to_decimals(unemployment_rate, 1),
        average_wage_eur: round_to_step(average_wage_eur, 100),
        gdp_per_worker_eur: round_to_step(average_wage_eur * random.draw_uniform(1.9..2.2), 100),
    }
}

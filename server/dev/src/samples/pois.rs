//! Real airports and ports, and fictional fuel stations, parcel depots and rail terminals.

use geo::Point;
use lagepunkt_server::catalogue::{Poi, PoiType};
use rstar::RTree;
use rstar::primitives::GeomWithData;
use serde::Deserialize;

use super::basemap::project_to_km;
use super::geography::Geography;
use super::numbers::round_to_step;
use super::random::Random;
use super::towns::Town;
use crate::files::read_csv;

const MIN_FUEL_STATION_POPULATION: f64 = 2000.0;
const RESIDENTS_PER_FUEL_STATION: f64 = 12_000.0;
const PARCEL_DEPOT_COUNT: usize = 450;
const MIN_RAIL_TERMINAL_POPULATION: f64 = 35_000.0;

#[derive(Deserialize)]
struct PoiRow {
    name: String,
    lat: f64,
    lon: f64,
}

pub fn generate_pois(random: &mut Random, geography: &Geography) -> anyhow::Result<Vec<Poi>> {
    let mut pois = read_pois("dev/data/airports.csv", PoiType::Airport)?;
    pois.extend(read_pois("dev/data/ports.csv", PoiType::Port)?);
    pois.extend(generate_rail_terminals(random, geography)?);
    for _ in 0..PARCEL_DEPOT_COUNT {
        let town = geography.choose_town(random, 0.5);
        let kind = random.choose_item(&["Paketzentrum", "Paketdepot"]);
        pois.push(generate_poi(random, geography, town, PoiType::Parcel, kind));
    }
    for town in filter_towns(geography, MIN_FUEL_STATION_POPULATION) {
        for _ in 0..round_to_step(town.population / RESIDENTS_PER_FUEL_STATION, 1) {
            let kind = random.choose_item(&["Tankstelle", "Tankhof", "Tankcenter"]);
            pois.push(generate_poi(random, geography, town, PoiType::Fuel, kind));
        }
    }
    Ok(pois)
}

fn read_pois(relative_path: &str, poi_type: PoiType) -> anyhow::Result<Vec<Poi>> {
    let pois = read_csv(relative_path)?
        .into_iter()
        .map(|PoiRow { name, lat, lon }| Poi {
            poi_type,
            name,
            lat,
            lon,
        });
    Ok(pois.collect())
}

fn filter_towns(geography: &Geography, min_population: f64) -> impl Iterator<Item = &Town> {
    let towns = geography.towns.iter();
    towns.filter(move |town| town.population >= min_population)
}

fn generate_poi(
    random: &mut Random,
    geography: &Geography,
    town: &Town,
    poi_type: PoiType,
    kind: &str,
) -> Poi {
    let site = geography.choose_site(random, town);
    let direction = site.get_compass_direction();
    Poi {
        poi_type,
        name: format!("{kind} {}-{direction}", town.get_short_name()),
        lat: site.position.y(),
        lon: site.position.x(),
    }
}

/// Puts a terminal at a real station near the edge of each large town, so that it lies on a track.
fn generate_rail_terminals(random: &mut Random, geography: &Geography) -> anyhow::Result<Vec<Poi>> {
    let stations = read_pois("dev/data/stations.csv", PoiType::Rail)?
        .into_iter()
        .map(|poi| GeomWithData::new(project_to_km(Point::new(poi.lon, poi.lat)), poi));
    let stations = RTree::bulk_load(stations.collect());
    let terminals = filter_towns(geography, MIN_RAIL_TERMINAL_POPULATION).filter_map(|town| {
        let site = geography.choose_site(random, town);
        let station = stations.nearest_neighbor(project_to_km(site.position))?;
        let kind = random.choose_item(&["KV-Terminal", "Güterbahnhof"]);
        Some(Poi {
            name: format!("{kind} {}", town.get_short_name()),
            ..station.data
        })
    });
    Ok(terminals.collect())
}

use itertools::Itertools;
use rayon::prelude::*;
use rstar::RTree;
use rstar::primitives::GeomWithData;
use strum::VariantArray;

use crate::catalogue::{Listing, Poi, PoiType};
use crate::geo::UnitVector;
use crate::search::NearbyPoi;

/// Each listing's nearest POI of each type.
pub struct NearestPois {
    pois: Vec<Poi>,
    /// Indexed by POI type, then by row. A type without POIs has no rows.
    neighbours: Vec<Vec<Neighbour>>,
}

struct Neighbour {
    poi_index: usize,
    distance_km: f64,
}

impl NearestPois {
    pub fn new(pois: Vec<Poi>, listings: &[Listing]) -> Self {
        let neighbours = PoiType::VARIANTS
            .par_iter()
            .map(|&poi_type| find_neighbours(&pois, poi_type, listings))
            .collect();
        Self { pois, neighbours }
    }

    pub fn get_distance_km(&self, poi_type: PoiType, row: usize) -> Option<f64> {
        Some(self.neighbours[poi_type as usize].get(row)?.distance_km)
    }

    pub fn list_pois(&self, row: usize) -> Vec<NearbyPoi> {
        self.neighbours
            .iter()
            .filter_map(|neighbours| neighbours.get(row))
            .sorted_by(|a, b| a.distance_km.total_cmp(&b.distance_km))
            .map(|neighbour| {
                let poi = &self.pois[neighbour.poi_index];
                NearbyPoi {
                    poi_type: poi.poi_type,
                    name: poi.name.clone(),
                    distance_km: neighbour.distance_km,
                }
            })
            .collect()
    }
}

fn find_neighbours(pois: &[Poi], poi_type: PoiType, listings: &[Listing]) -> Vec<Neighbour> {
    let points = pois
        .iter()
        .enumerate()
        .filter(|(_, poi)| poi.poi_type == poi_type)
        .map(|(index, poi)| GeomWithData::new(UnitVector::from(poi.coordinate()).0, index));
    let tree = RTree::bulk_load(points.collect());
    listings
        .iter()
        .map(Listing::coordinate)
        .map_while(|coordinate| {
            let poi_index = tree.nearest_neighbor(UnitVector::from(coordinate).0)?.data;
            Some(Neighbour {
                poi_index,
                distance_km: coordinate.measure_distance_km(pois[poi_index].coordinate()),
            })
        })
        .collect()
}

//! Assigns the sample pictures, named `<category>-<set>-<view>.webp`.

use std::collections::HashMap;

use geo::Point;
use lagepunkt_server::catalogue::{Facts, TempZone};
use rstar::RTree;
use rstar::primitives::GeomWithData;

use super::basemap::project_to_km;
use super::get_category_name;
use super::random::Random;

const COLD_STORE_SET: u8 = 3;

type Assignment = GeomWithData<[f64; 2], u8>;

#[derive(Default)]
pub struct ImageAssigner {
    assignments_by_category: HashMap<&'static str, RTree<Assignment>>,
}

impl ImageAssigner {
    /// Returns the views of the set whose nearest use is furthest from `position`.
    pub fn assign_images(
        &mut self,
        random: &mut Random,
        facts: &Facts,
        position: Point,
    ) -> Vec<String> {
        let category = get_category_name(facts.category());
        let assignments = self.assignments_by_category.entry(category).or_default();
        let position = project_to_km(position);

        let mut candidate_sets = list_suitable_sets(facts);
        for neighbour in assignments.nearest_neighbor_iter(position) {
            if candidate_sets.len() == 1 {
                break;
            }
            candidate_sets.retain(|set| *set != neighbour.data);
        }
        let set = random.choose_item(&candidate_sets);
        assignments.insert(Assignment::new(position, set));

        let interior_view = matches!(facts, Facts::Property(_)).then_some(3);
        random
            .choose_item(&[[1, 2], [2, 1]])
            .into_iter()
            .chain(interior_view)
            .map(|view| format!("{category}-{set:02}-{view}.webp"))
            .collect()
    }
}

fn list_suitable_sets(facts: &Facts) -> Vec<u8> {
    match facts {
        Facts::Park(_) | Facts::Property(_) => (1..=6).collect(),
        Facts::Provider(_) => (1..=4).collect(),
        Facts::Warehouse(warehouse) if warehouse.temp_zone == Some(TempZone::Ambient) => {
            (1..=4).filter(|set| *set != COLD_STORE_SET).collect()
        }
        Facts::Warehouse(_) => vec![COLD_STORE_SET],
    }
}

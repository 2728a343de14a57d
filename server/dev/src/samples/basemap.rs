//! Answers where land and motorways are, from the basemap that the browser preview draws.

use std::collections::HashMap;

use geo::indexed::IntervalTreeMultiPolygon;
use geo::{Distance, Haversine, Intersects, LineString, MultiPolygon, Point, Polygon};
use itertools::Itertools;
use rstar::RTree;
use rstar::primitives::{GeomWithData, Line};
use serde::Deserialize;

use crate::files::read_json;

const KM_PER_DEGREE_LATITUDE: f64 = 111.2;
/// At the latitude of central Germany.
const KM_PER_DEGREE_LONGITUDE: f64 = 70.0;
/// A road further than this from every known motorway course stays unnamed.
const MAX_COURSE_DEVIATION_KM: f64 = 12.0;

type Path = Vec<[f64; 2]>;

#[derive(Deserialize)]
struct FeatureCollection {
    features: Vec<Feature>,
}

#[derive(Deserialize)]
struct Feature {
    properties: Properties,
    geometry: Geometry,
}

#[derive(Deserialize)]
struct Properties {
    #[serde(alias = "kind")]
    name: String,
}

#[derive(Deserialize)]
#[serde(tag = "type", content = "coordinates")]
enum Geometry {
    LineString(Path),
    MultiLineString(Vec<Path>),
    Polygon(Vec<Path>),
    MultiPolygon(Vec<Vec<Path>>),
}

pub struct Basemap {
    states_by_name: HashMap<String, IntervalTreeMultiPolygon<f64>>,
    lakes: IntervalTreeMultiPolygon<f64>,
    major_roads: RTree<NamedSegment>,
    motorway_courses: RTree<NamedSegment>,
}

type NamedSegment = GeomWithData<Line<[f64; 2]>, String>;

pub struct NearestMotorway {
    pub name: Option<String>,
    pub distance_km: f64,
}

impl Basemap {
    pub fn load() -> anyhow::Result<Self> {
        let states = read_features("dev/data/basemap/states.json")?;
        let mut roads = read_features("dev/data/basemap/roads.json")?;
        roads.retain(|road| road.properties.name == "major");
        Ok(Self {
            states_by_name: states
                .into_iter()
                .map(|state| (state.properties.name.clone(), index_polygons(vec![state])))
                .collect(),
            lakes: index_polygons(read_features("dev/data/basemap/lakes.json")?),
            major_roads: index_segments(roads),
            motorway_courses: index_segments(read_features("dev/data/motorways.json")?),
        })
    }

    pub fn is_land_of_state(&self, position: Point, state: &str) -> bool {
        self.states_by_name[state].intersects(&position) && !self.lakes.intersects(&position)
    }

    pub fn find_nearest_motorway(&self, position: Point) -> NearestMotorway {
        let projected = project_to_km(position);
        let road = self.major_roads.nearest_neighbor(projected);
        let [x, y] = road
            .expect("the basemap has major roads")
            .geom()
            .nearest_point(&projected);
        let name = self
            .motorway_courses
            .nearest_neighbor_with_distance_2([x, y])
            .filter(|(_, squared_distance)| squared_distance.sqrt() <= MAX_COURSE_DEVIATION_KM)
            .map(|(course, _)| course.data.clone());
        let road_position = Point::new(x / KM_PER_DEGREE_LONGITUDE, y / KM_PER_DEGREE_LATITUDE);
        NearestMotorway {
            name,
            distance_km: measure_distance_km(position, road_position),
        }
    }
}

pub fn measure_distance_km(start: Point, end: Point) -> f64 {
    Haversine.distance(start, end) / 1000.0
}

/// A plane projection that is exact enough to find nearest neighbours within Germany.
pub fn project_to_km(position: Point) -> [f64; 2] {
    [
        position.x() * KM_PER_DEGREE_LONGITUDE,
        position.y() * KM_PER_DEGREE_LATITUDE,
    ]
}

fn read_features(relative_path: &str) -> anyhow::Result<Vec<Feature>> {
    Ok(read_json::<FeatureCollection>(relative_path)?.features)
}

impl Geometry {
    /// Returns the rings of each polygon, or all lines as one group.
    fn into_path_groups(self) -> Vec<Vec<Path>> {
        match self {
            Self::LineString(path) => vec![vec![path]],
            Self::MultiLineString(paths) | Self::Polygon(paths) => vec![paths],
            Self::MultiPolygon(groups) => groups,
        }
    }
}

fn index_polygons(features: Vec<Feature>) -> IntervalTreeMultiPolygon<f64> {
    let polygons: MultiPolygon = features
        .into_iter()
        .flat_map(|feature| feature.geometry.into_path_groups())
        .filter_map(|rings| {
            let mut rings = rings.into_iter().map(LineString::from);
            Some(Polygon::new(rings.next()?, rings.collect()))
        })
        .collect();
    IntervalTreeMultiPolygon::new(&polygons)
}

fn index_segments(features: Vec<Feature>) -> RTree<NamedSegment> {
    let mut segments = Vec::new();
    for feature in features {
        for path in feature.geometry.into_path_groups().concat() {
            let vertices = path.into_iter().map(|vertex| project_to_km(vertex.into()));
            segments.extend(vertices.tuple_windows().map(|(start, end)| {
                NamedSegment::new(Line::new(start, end), feature.properties.name.clone())
            }));
        }
    }
    RTree::bulk_load(segments)
}

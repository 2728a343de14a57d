use geo::indexed::IntervalTreeMultiPolygon;
use geo::{Area, Centroid, ConvexHull, Coord, Intersects, Polygon};
use itertools::iproduct;

use super::{Bbox, Coordinate};

const MAX_POLYGON_VERTEX_COUNT: usize = 200;
/// Above the rounding error of a straight line, and below anything that a finger can draw.
const MIN_REGION_AREA_KM2: f64 = 0.000_1;
const MAX_REGION_AREA_KM2: f64 = 100_000.0;
const SAMPLES_PER_AXIS: u32 = 100;
const KM_PER_DEGREE: f64 = 111.195;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum RegionError {
    #[error("polygon has {0} vertices, expected at most {MAX_POLYGON_VERTEX_COUNT}")]
    TooManyVertices(usize),
    #[error("polygon encloses no area, expected at least 3 vertices that are not on one line")]
    TooSmall,
    #[error("region covers about {0:.0} km², expected under {MAX_REGION_AREA_KM2} km²")]
    TooLarge(f64),
}

/// What a polygon encircles by the non-zero winding rule, boundary included.
///
/// The ring is tested as drawn. Filling it first would move the boundary, and can take minutes.
pub struct Region {
    edges: IntervalTreeMultiPolygon<f64>,
    bounds: Bbox,
}

impl Region {
    pub fn new(vertices: &[Coordinate]) -> Result<Self, RegionError> {
        let vertices = match vertices {
            [first, .., last] if first == last => &vertices[1..],
            _ => vertices,
        };
        if vertices.len() > MAX_POLYGON_VERTEX_COUNT {
            return Err(RegionError::TooManyVertices(vertices.len()));
        }
        let polygon = Polygon::new(vertices.iter().copied().collect(), Vec::new());
        let hull_area_km2 = measure_hull_area_km2(&polygon);
        if hull_area_km2 < MIN_REGION_AREA_KM2 {
            return Err(RegionError::TooSmall);
        }
        let region = Self {
            edges: IntervalTreeMultiPolygon::new(&polygon.into()),
            bounds: Bbox::from_coordinates(vertices.iter().copied()),
        };
        if hull_area_km2 >= MAX_REGION_AREA_KM2 {
            let area_km2 = region.estimate_area_km2();
            if area_km2 >= MAX_REGION_AREA_KM2 {
                return Err(RegionError::TooLarge(area_km2));
            }
        }
        Ok(region)
    }

    pub fn bounds(&self) -> Bbox {
        self.bounds
    }

    pub fn contains(&self, coordinate: Coordinate) -> bool {
        self.edges.intersects(&Coord::from(coordinate))
    }

    /// Samples a grid, because the loops of a self-crossing ring cancel out in its signed area.
    fn estimate_area_km2(&self) -> f64 {
        let lon_step = (self.bounds.east() - self.bounds.west()) / f64::from(SAMPLES_PER_AXIS);
        let lat_step = (self.bounds.north() - self.bounds.south()) / f64::from(SAMPLES_PER_AXIS);
        iproduct!(0..SAMPLES_PER_AXIS, 0..SAMPLES_PER_AXIS)
            .map(|(column, row)| {
                Coordinate::new(
                    self.bounds.west() + lon_step * (f64::from(column) + 0.5),
                    self.bounds.south() + lat_step * (f64::from(row) + 0.5),
                )
            })
            .filter(|&sample| self.contains(sample))
            .map(|sample| convert_to_km2(lon_step * lat_step, sample.lat()))
            .sum()
    }
}

fn measure_hull_area_km2(polygon: &Polygon) -> f64 {
    let hull = polygon.convex_hull();
    hull.centroid().map_or(0.0, |centroid| {
        convert_to_km2(hull.unsigned_area(), centroid.y())
    })
}

fn convert_to_km2(square_degrees: f64, lat: f64) -> f64 {
    square_degrees * KM_PER_DEGREE.powi(2) * lat.to_radians().cos()
}

#[cfg(test)]
mod tests {
    use std::f64::consts::TAU;

    use itertools::Itertools;
    use proptest::collection::vec;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn build_round_polygon(vertex_count: u32) -> Vec<Coordinate> {
        (0..vertex_count)
            .map(|index| TAU * f64::from(index) / f64::from(vertex_count))
            .map(|angle| Coordinate::new(10.0 + angle.cos(), 51.0 + angle.sin()))
            .collect()
    }

    fn generate_coordinate() -> impl Strategy<Value = Coordinate> {
        (9.0..11.0, 50.0..52.0).prop_map(|(lon, lat)| Coordinate::new(lon, lat))
    }

    /// Sums the angles under which `position` sees the edges, in full turns.
    fn count_windings(polygon: &[Coordinate], position: Coordinate) -> f64 {
        let offsets = polygon
            .iter()
            .map(|&vertex| Coord::from(vertex) - position.into());
        offsets
            .circular_tuple_windows()
            .map(|(a, b)| (a.x * b.y - a.y * b.x).atan2(a.x * b.x + a.y * b.y) / TAU)
            .sum()
    }

    #[test]
    fn rejects_polygon_above_max_vertex_count() {
        let error = Region::new(&build_round_polygon(201)).err();

        assert_eq!(error, Some(RegionError::TooManyVertices(201)));
    }

    #[test]
    fn does_not_count_a_repeated_first_vertex() {
        let mut polygon = build_round_polygon(200);
        polygon.push(polygon[0]);

        assert_eq!(Region::new(&polygon).err(), None);
    }

    #[test]
    fn estimates_the_area_within_two_percent() {
        let expected_km2 = 24_445.0;

        let area_km2 = Region::new(&build_round_polygon(200))
            .unwrap()
            .estimate_area_km2();

        assert!((area_km2 / expected_km2 - 1.0).abs() < 0.02, "{area_km2}");
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn contains_what_the_polygon_winds_around(
            polygon in vec(generate_coordinate(), 3..40),
            position in generate_coordinate(),
        ) {
            let is_encircled = count_windings(&polygon, position).abs() > 0.5;

            prop_assert_eq!(Region::new(&polygon)?.contains(position), is_encircled);
        }

        #[test]
        fn contains_its_vertices(polygon in vec(generate_coordinate(), 3..40)) {
            let region = Region::new(&polygon)?;

            prop_assert!(polygon.iter().all(|&vertex| region.contains(vertex)));
        }
    }
}

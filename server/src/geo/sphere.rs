use geo::Haversine;

use super::{Bbox, Coordinate};

const EARTH_RADIUS_KM: f64 = Haversine.radius() / 1000.0;

/// A position on the unit sphere. Chords sort like haversine distances and need no trigonometry.
#[derive(Debug, Clone, Copy)]
pub struct UnitVector(pub [f64; 3]);

impl UnitVector {
    pub fn measure_squared_chord(self, other: Self) -> f64 {
        let [x, y, z] = [0, 1, 2].map(|axis| self.0[axis] - other.0[axis]);
        x * x + y * y + z * z
    }
}

impl From<Coordinate> for UnitVector {
    fn from(coordinate: Coordinate) -> Self {
        let (sin_lon, cos_lon) = coordinate.lon().to_radians().sin_cos();
        let (sin_lat, cos_lat) = coordinate.lat().to_radians().sin_cos();
        Self([cos_lat * cos_lon, cos_lat * sin_lon, sin_lat])
    }
}

/// The positions within a haversine distance of a centre.
#[derive(Clone)]
pub struct Circle {
    centre: UnitVector,
    max_squared_chord: f64,
    bounds: Bbox,
}

impl Circle {
    pub fn new(centre: Coordinate, radius_km: f64) -> Self {
        let angle = radius_km / EARTH_RADIUS_KM;
        let lat_extent = angle.to_degrees();
        let contains_pole = centre.lat().abs() + lat_extent >= 90.0;
        let lon_extent = if contains_pole {
            360.0
        } else {
            (angle.sin() / centre.lat().to_radians().cos())
                .asin()
                .to_degrees()
        };
        Self {
            centre: centre.into(),
            max_squared_chord: (2.0 * (angle / 2.0).sin()).powi(2),
            bounds: Bbox::from_coordinates([
                Coordinate::new(centre.lon() - lon_extent, centre.lat() - lat_extent),
                Coordinate::new(centre.lon() + lon_extent, centre.lat() + lat_extent),
            ]),
        }
    }

    pub fn bounds(&self) -> Bbox {
        self.bounds
    }

    pub fn contains(&self, position: UnitVector) -> bool {
        self.centre.measure_squared_chord(position) <= self.max_squared_chord
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    const TOLERANCE_KM: f64 = 1e-6;

    fn generate_coordinate() -> impl Strategy<Value = Coordinate> {
        (5.8..15.1, 47.2..55.1).prop_map(|(lon, lat)| Coordinate::new(lon, lat))
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn circle_ends_at_the_haversine_distance(
            centre in generate_coordinate(),
            position in generate_coordinate(),
        ) {
            let distance_km = centre.measure_distance_km(position);

            prop_assert!(Circle::new(centre, distance_km + TOLERANCE_KM).contains(position.into()));
            prop_assert!(!Circle::new(centre, distance_km - TOLERANCE_KM).contains(position.into()));
        }

        #[test]
        fn bounds_contain_the_whole_circle(
            centre in generate_coordinate(),
            position in generate_coordinate(),
        ) {
            let radius_km = centre.measure_distance_km(position) + TOLERANCE_KM;

            let bounds = Circle::new(centre, radius_km).bounds();

            prop_assert!((bounds.west()..=bounds.east()).contains(&position.lon()));
            prop_assert!((bounds.south()..=bounds.north()).contains(&position.lat()));
        }
    }
}

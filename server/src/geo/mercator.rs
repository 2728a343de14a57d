use std::f64::consts::TAU;

use super::Coordinate;

/// The latitude at which the Web Mercator square ends.
const MAX_LATITUDE: f64 = 85.051_128;

/// A position in the Web Mercator square: `x` runs east and `y` south, each from 0 to 1.
#[derive(Debug, Clone, Copy)]
pub struct MercatorPoint {
    pub x: f64,
    pub y: f64,
}

impl MercatorPoint {
    pub fn measure_distance(self, other: Self) -> f64 {
        ((self.x - other.x).powi(2) + (self.y - other.y).powi(2)).sqrt()
    }
}

impl From<Coordinate> for MercatorPoint {
    fn from(coordinate: Coordinate) -> Self {
        let lat = coordinate.lat().clamp(-MAX_LATITUDE, MAX_LATITUDE);
        Self {
            x: 0.5 + coordinate.lon() / 360.0,
            y: 0.5 - lat.to_radians().tan().asinh() / TAU,
        }
    }
}

impl From<MercatorPoint> for Coordinate {
    fn from(point: MercatorPoint) -> Self {
        let lat = ((0.5 - point.y) * TAU).sinh().atan().to_degrees();
        Self::new((point.x - 0.5) * 360.0, lat)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const BERLIN: Coordinate = Coordinate::new(13.3777, 52.5163);

    #[test]
    fn projects_berlin_into_its_map_tile_at_zoom_10() {
        let point = MercatorPoint::from(BERLIN);

        assert!((550.0..551.0).contains(&(point.x * 1024.0)));
        assert!((335.0..336.0).contains(&(point.y * 1024.0)));
    }

    #[test]
    fn unprojecting_restores_the_coordinate() {
        let restored = Coordinate::from(MercatorPoint::from(BERLIN));

        assert!(restored.measure_distance_km(BERLIN) < 1e-9);
    }

    #[test]
    fn keeps_the_poles_inside_the_square() {
        for lat in [-90.0, 90.0] {
            let point = MercatorPoint::from(Coordinate::new(0.0, lat));

            assert!((0.0..=1.0).contains(&point.y), "{lat}");
        }
    }
}

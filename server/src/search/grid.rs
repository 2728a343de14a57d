//! The part of a zoom level's fixed Mercator grid that a viewport needs.

use std::ops::Range;

use crate::geo::{Bbox, MercatorPoint};

/// Zooming beyond this level splits no cluster.
pub const MAX_ZOOM: f64 = 18.0;
const TILE_SIZE_POINTS: f64 = 256.0;
const CELL_SIZE_POINTS: f64 = 64.0;
const MAX_DIAGONAL_POINTS: f64 = 4096.0;
const MARGIN_CELL_COUNT: u32 = 2;

pub struct Grid {
    pub zoom: f64,
    cells_per_axis: f64,
    x_cells: Range<u32>,
    y_cells: Range<u32>,
}

impl Grid {
    /// Floors `requested_zoom` and lowers it until `viewport` spans a bounded number of cells.
    pub fn new(viewport: Bbox, requested_zoom: f64) -> Self {
        let mut zoom = requested_zoom.min(MAX_ZOOM).floor();
        while measure_diagonal_points(viewport, zoom) > MAX_DIAGONAL_POINTS {
            zoom -= 1.0;
        }
        let cells_per_axis = get_world_size_points(zoom) / CELL_SIZE_POINTS;
        let find_cells = |from: f64, to: f64| {
            let start = floor_to_cell(from * cells_per_axis).saturating_sub(MARGIN_CELL_COUNT);
            let end = floor_to_cell(to * cells_per_axis) + 1 + MARGIN_CELL_COUNT;
            start..end
        };
        let [north_west, south_east] = project_corners(viewport);
        Self {
            zoom,
            cells_per_axis,
            x_cells: find_cells(north_west.x, south_east.x),
            y_cells: find_cells(north_west.y, south_east.y),
        }
    }

    pub fn cell_count(&self) -> usize {
        self.x_cells.len() * self.y_cells.len()
    }

    pub fn bounds(&self) -> Bbox {
        let corners = [
            (self.x_cells.start, self.y_cells.start),
            (self.x_cells.end, self.y_cells.end),
        ];
        Bbox::from_coordinates(corners.map(|(x, y)| {
            let x = f64::from(x) / self.cells_per_axis;
            let y = f64::from(y) / self.cells_per_axis;
            MercatorPoint { x, y }.into()
        }))
    }

    /// Numbers the cells line by line from the north-west. Returns `None` outside the grid.
    pub fn find_cell_index(&self, point: MercatorPoint) -> Option<usize> {
        let x = floor_to_cell(point.x * self.cells_per_axis);
        let y = floor_to_cell(point.y * self.cells_per_axis);
        (self.x_cells.contains(&x) && self.y_cells.contains(&y)).then(|| {
            (y - self.y_cells.start) as usize * self.x_cells.len()
                + (x - self.x_cells.start) as usize
        })
    }
}

pub fn get_world_size_points(zoom: f64) -> f64 {
    TILE_SIZE_POINTS * zoom.exp2()
}

pub fn measure_diagonal_points(bbox: Bbox, zoom: f64) -> f64 {
    let [north_west, south_east] = project_corners(bbox);
    north_west.measure_distance(south_east) * get_world_size_points(zoom)
}

fn project_corners(bbox: Bbox) -> [MercatorPoint; 2] {
    [bbox.north_west().into(), bbox.south_east().into()]
}

#[expect(
    clippy::cast_possible_truncation,
    clippy::cast_sign_loss,
    reason = "a position in cells is between 0 and 2^20, and its fraction is to be dropped"
)]
fn floor_to_cell(position: f64) -> u32 {
    position as u32
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::geo::Coordinate;

    const KASSEL: Coordinate = Coordinate::new(9.5, 51.3);

    #[test]
    fn surrounds_the_viewport_with_two_cells() {
        let grid = Grid::new(Bbox::from_coordinates([KASSEL]), 10.0);

        assert_eq!(grid.cell_count(), 25);
        assert_eq!(grid.find_cell_index(KASSEL.into()), Some(12));
    }

    #[test]
    fn floors_a_fractional_zoom() {
        let viewport = Bbox::from_coordinates([KASSEL]);

        assert_eq!(
            Grid::new(viewport, 10.9).bounds(),
            Grid::new(viewport, 10.0).bounds()
        );
    }

    #[test]
    fn lowers_the_zoom_until_the_diagonal_fits() {
        let germany =
            Bbox::from_coordinates([Coordinate::new(5.8, 47.2), Coordinate::new(15.1, 55.1)]);

        let diagonal_points = measure_diagonal_points(germany, Grid::new(germany, 17.0).zoom);

        assert!(
            (2048.0..=4096.0).contains(&diagonal_points),
            "{diagonal_points}"
        );
    }
}

import type { Area, Bbox, Coordinate } from '../api';
import { buildCircleRing } from './distance';

export const GERMANY_BBOX: Bbox = [5.8, 47.2, 15.1, 55.1];

export function getBboxCentre([west, south, east, north]: Bbox): Coordinate {
  return [(west + east) / 2, (south + north) / 2];
}

function getEnclosingBbox(coordinates: readonly Coordinate[]): Bbox {
  const lons = coordinates.map(([lon]) => lon);
  const lats = coordinates.map(([, lat]) => lat);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** Returns the outline of a search area. */
export function getAreaRing(area: Area): Coordinate[] {
  switch (area.type) {
    case 'polygon':
      return area.polygon;
    case 'radius':
      return buildCircleRing(area.centre, area.radiusKm);
    case 'viewport': {
      const [west, south, east, north] = area.bbox;
      return [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ];
    }
  }
}

export function getAreaBbox(area: Area): Bbox {
  return getEnclosingBbox(getAreaRing(area));
}

/** The API takes no bbox across the antimeridian, so such a view gets every longitude. */
export function normalizeBbox([west, south, east, north]: Bbox): Bbox {
  const isWrapped = west > east || west < -180 || east > 180;
  return isWrapped ? [-180, south, 180, north] : [west, south, east, north];
}

export function containsBbox([west, south, east, north]: Bbox, inner: Bbox): boolean {
  return west <= inner[0] && south <= inner[1] && east >= inner[2] && north >= inner[3];
}

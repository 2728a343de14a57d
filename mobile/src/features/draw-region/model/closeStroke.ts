import { simplify } from '@turf/simplify';

import type { Coordinate } from '@/shared/api';
import { fillPolygon, measureRegionKm2, roundCoordinate } from '@/shared/geo';

export const MAX_POLYGON_VERTEX_COUNT = 200;
const MAX_REGION_KM2 = 100_000;
/** Half the square of the tolerance: anything smaller is a line. */
const MIN_REGION_KM2 = 0.00125;
/** About 50 m of latitude. */
const INITIAL_TOLERANCE_DEGREES = 0.00045;
/** About a metre, which is also the precision of the fill. */
const DECIMAL_COUNT = 5;

export type RegionErrorCode = 'region_too_small' | 'region_too_large';
type StrokeResult = { polygon: Coordinate[] } | { errorCode: RegionErrorCode };

/** The stroke is simplified as a line, because Turf throws on a degenerate polygon. */
function simplifyStroke(stroke: Coordinate[], tolerance: number): Coordinate[] {
  const { coordinates } = simplify(
    { type: 'LineString', coordinates: stroke },
    { tolerance, highQuality: true },
  );
  return coordinates.length > MAX_POLYGON_VERTEX_COUNT
    ? simplifyStroke(coordinates, tolerance * 1.5)
    : coordinates;
}

/** Closes a stroke into the polygon to search in, or names the reason why it is none. */
export function closeStroke(stroke: Coordinate[]): StrokeResult {
  if (new Set(stroke.map(String)).size < 3) return { errorCode: 'region_too_small' };

  const polygon = simplifyStroke(stroke, INITIAL_TOLERANCE_DEGREES).map((vertex) =>
    roundCoordinate(vertex, DECIMAL_COUNT),
  );
  const regionKm2 = measureRegionKm2(fillPolygon(polygon));
  if (regionKm2 < MIN_REGION_KM2) return { errorCode: 'region_too_small' };
  if (regionKm2 >= MAX_REGION_KM2) return { errorCode: 'region_too_large' };
  return { polygon };
}

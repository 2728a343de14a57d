import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import type { Coordinate } from '../api';

const CIRCLE_VERTEX_COUNT = 96;

/** Returns the haversine distance. */
export function measureDistanceKm(from: Coordinate, to: Coordinate): number {
  return distance(from, to);
}

export function buildCircleRing(centre: Coordinate, radiusKm: number): Coordinate[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const bearing = (index * 360) / CIRCLE_VERTEX_COUNT;
    return destination(centre, radiusKm, bearing).geometry.coordinates as Coordinate;
  });
}

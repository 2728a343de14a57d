import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Coordinate } from '../api';
import { GERMANY_BBOX } from './bbox';
import { buildCircleRing } from './distance';
import outline from './germanyOutline.json';
import { type Point, projectBbox, projectCoordinate, type Size } from './mercator';

/** Covers the simplification of the outline, and the islands that it leaves out. */
const BORDER_TOLERANCE_KM = 15;

/** Simplified from the borders of © GeoBasis-DE / BKG 2016. */
const GERMANY_OUTLINE = outline as Coordinate[];

export function isInGermany(position: Coordinate): boolean {
  return buildCircleRing(position, BORDER_TOLERANCE_KM).some((coordinate) =>
    booleanPointInPolygon(coordinate, { type: 'Polygon', coordinates: [GERMANY_OUTLINE] }),
  );
}

/** Positions `coordinate` in a picture of `size`, which Germany fills from top to bottom. */
export function projectOntoGermany(coordinate: Coordinate, size: Size): Point {
  const frame = projectBbox(GERMANY_BBOX);
  const scale = size.height / frame.height;
  const { x, y } = projectCoordinate(coordinate);
  return { x: size.width / 2 + (x - frame.x - frame.width / 2) * scale, y: (y - frame.y) * scale };
}

/** Returns the `points` of an SVG polygon. */
export function formatGermanyOutline(size: Size): string {
  const points = GERMANY_OUTLINE.map((coordinate) => projectOntoGermany(coordinate, size));
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

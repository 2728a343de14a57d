import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Coordinate } from '../api';
import { buildCircleRing } from './distance';
import outline from './germanyOutline.json';

/** Covers the simplification of the outline, and the islands that it leaves out. */
const BORDER_TOLERANCE_KM = 15;

/** Simplified from the borders of © GeoBasis-DE / BKG 2016. */
export const GERMANY_OUTLINE = outline as Coordinate[];

export function isInGermany(position: Coordinate): boolean {
  return buildCircleRing(position, BORDER_TOLERANCE_KM).some((coordinate) =>
    booleanPointInPolygon(coordinate, { type: 'Polygon', coordinates: [GERMANY_OUTLINE] }),
  );
}

import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { FillRule, isPositive, union } from 'clipper2-ts';
import type { Polygon } from 'geojson';

import type { Area, Coordinate } from '../api';
import { getAreaRing } from './bbox';

/** Clipper works on integers. One unit is about a metre. */
const UNITS_PER_DEGREE = 1e5;
const M2_PER_KM2 = 1e6;
/** A scribble fills to hundreds of rings, and a native map slows down with each one. */
const MAX_DRAWN_RING_COUNT = 24;

interface FilledRing {
  /** Closed, and free of self-crossings. */
  coordinates: Coordinate[];
  isHole: boolean;
  areaKm2: number;
}

/** What a polygon encloses by the non-zero winding rule, largest ring first. */
type Region = FilledRing[];

/** A shape that every map library can fill. */
export interface RegionShape {
  outline: Coordinate[];
  holes: Coordinate[][];
}

function convertToPolygon(ring: Coordinate[]): Polygon {
  return { type: 'Polygon', coordinates: [ring] };
}

export function fillPolygon(polygon: readonly Coordinate[]): Region {
  const path = polygon.map(([lon, lat]) => ({
    x: Math.round(lon * UNITS_PER_DEGREE),
    y: Math.round(lat * UNITS_PER_DEGREE),
  }));
  return union([path], FillRule.NonZero)
    .map((filledPath): FilledRing => {
      const coordinates = [...filledPath, ...filledPath.slice(0, 1)].map(({ x, y }): Coordinate => [
        x / UNITS_PER_DEGREE,
        y / UNITS_PER_DEGREE,
      ]);
      const areaKm2 = area(convertToPolygon(coordinates)) / M2_PER_KM2;
      return { coordinates, isHole: !isPositive(filledPath), areaKm2 };
    })
    .sort((first, second) => second.areaKm2 - first.areaKm2);
}

export function measureRegionKm2(region: Region): number {
  return region.reduce((sum, ring) => sum + (ring.isHole ? -ring.areaKm2 : ring.areaKm2), 0);
}

/** The boundary is part of the region. The innermost ring around `coordinate` decides. */
export function isInsideRegion(coordinate: Coordinate, region: Region): boolean {
  const innermostRing = region.findLast(({ coordinates, isHole }) =>
    booleanPointInPolygon(coordinate, convertToPolygon(coordinates), { ignoreBoundary: isHole }),
  );
  return innermostRing !== undefined && !innermostRing.isHole;
}

/** Returns the shapes that show `searchArea` on a map. */
export function buildAreaShapes(searchArea: Area): RegionShape[] {
  const rings = fillPolygon(getAreaRing(searchArea)).slice(0, MAX_DRAWN_RING_COUNT);
  const holes = rings.filter((ring) => ring.isHole).map((ring) => ring.coordinates);
  return rings
    .filter((ring) => !ring.isHole)
    .map((ring) => ({
      outline: ring.coordinates,
      holes: holes.filter((hole) => hole.every((vertex) => isInsideRegion(vertex, [ring]))),
    }));
}

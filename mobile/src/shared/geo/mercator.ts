import type { Bbox, Coordinate } from '../api';

const TILE_SIZE = 256;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Projects onto the Web Mercator unit square, whose origin is its north-west corner. */
export function projectCoordinate([lon, lat]: Coordinate): Point {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lon / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return [(x - 0.5) * 360, (latRadians * 180) / Math.PI];
}

/** Returns the rectangle that a bbox covers on the unit square. */
export function projectBbox([west, south, east, north]: Bbox): Point & Size {
  const topLeft = projectCoordinate([west, north]);
  const bottomRight = projectCoordinate([east, south]);
  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
}

/** Converts a `point` on a map view of `size`, which shows `bounds`, to its coordinate. */
export function convertViewPoint(point: Point, bounds: Bbox, size: Size): Coordinate {
  const { x, y, width, height } = projectBbox(bounds);
  return unprojectPoint({
    x: x + (point.x / size.width) * width,
    y: y + (point.y / size.height) * height,
  });
}

export function calculateZoom(bounds: Bbox, viewWidth: number): number {
  return Math.log2(viewWidth / TILE_SIZE / projectBbox(bounds).width);
}

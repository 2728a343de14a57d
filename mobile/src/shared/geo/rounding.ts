import type { Coordinate } from '../api';

export function roundCoordinate([lon, lat]: Coordinate, decimalCount: number): Coordinate {
  return [Number(lon.toFixed(decimalCount)), Number(lat.toFixed(decimalCount))];
}

/** Rounds the device position to 0.01°. Whatever is stored or derived from it uses this value. */
export function coarsenPosition(position: Coordinate): Coordinate {
  return roundCoordinate(position, 2);
}

import type { Bbox } from '../api';
import { convertViewPoint, projectBbox, type Size, unprojectPoint } from './mercator';

/** The width of the world in points at zoom 18.5, which is the closest that the camera fits. */
const MAX_WORLD_WIDTH = 256 * 2 ** 18.5;
/** Large text can cover most of a small screen. A target never gets less room than this. */
const MIN_TARGET_EXTENT = 80;

export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** Returns the bounds of a view of `size` that shows `target` centred inside `padding`. */
export function fitBounds(target: Bbox, size: Size, padding: Padding): Bbox {
  const { x, y, width, height } = projectBbox(target);
  const innerWidth = Math.max(size.width - 2 * padding.horizontal, MIN_TARGET_EXTENT);
  const innerHeight = Math.max(size.height - padding.top - padding.bottom, MIN_TARGET_EXTENT);
  const scale = Math.min(innerWidth / width, innerHeight / height, MAX_WORLD_WIDTH);
  const left = x + width / 2 - size.width / 2 / scale;
  const top = y + height / 2 - (padding.top + innerHeight / 2) / scale;
  const [west, north] = unprojectPoint({ x: left, y: top });
  const [east, south] = unprojectPoint({
    x: left + size.width / scale,
    y: top + size.height / scale,
  });
  return [west, south, east, north];
}

/** Returns the part of `bounds` that lies inside `padding`. It is the inverse of `fitBounds`. */
export function cropBounds(bounds: Bbox, size: Size, padding: Padding): Bbox {
  const topLeft = { x: padding.horizontal, y: padding.top };
  const bottomRight = {
    x: size.width - padding.horizontal,
    y: Math.max(size.height - padding.bottom, padding.top + MIN_TARGET_EXTENT),
  };
  const [west, north] = convertViewPoint(topLeft, bounds, size);
  const [east, south] = convertViewPoint(bottomRight, bounds, size);
  return [west, south, east, north];
}

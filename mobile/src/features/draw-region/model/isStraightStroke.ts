import type { Point } from '@/shared/geo';

/** The largest perpendicular deviation of a straight stroke, in points. */
const MAX_LINE_DEVIATION = 6;

/**
 * Tells whether a stroke is a line on the screen. Its coordinates cannot tell, because Mercator
 * bends a long straight line into an arc that encloses many square kilometres.
 */
export function isStraightStroke(points: readonly Point[]): boolean {
  const [start] = points;
  if (!start) return true;
  const offsets = points.map(({ x, y }) => ({ x: x - start.x, y: y - start.y }));
  const measureLength = ({ x, y }: Point): number => Math.hypot(x, y);
  const axis = offsets.reduce((longest, offset) =>
    measureLength(offset) > measureLength(longest) ? offset : longest,
  );
  return offsets.every(
    ({ x, y }) => Math.abs(x * axis.y - y * axis.x) <= MAX_LINE_DEVIATION * measureLength(axis),
  );
}

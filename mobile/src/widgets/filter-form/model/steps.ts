import type { QuantityFilter } from '@/entities/filter';

/** A position of a slider or stepper. Null sets no condition. */
export type Stop = number | null;

/** Puts "any" at the end of the scale that restricts least. A proximity filter has a switch for it. */
export function listStops({ control, bound, steps }: QuantityFilter): Stop[] {
  if (control === 'proximity') return [...steps];
  return bound === 'min' ? [null, ...steps] : [...steps, null];
}

/** A typed `value` can lie between two stops or beyond the last one. */
export function findNearestStopIndex(stops: Stop[], value: Stop): number {
  if (value === null) return stops.indexOf(null);
  const distances = stops.map((stop) => (stop === null ? Infinity : Math.abs(stop - value)));
  return distances.indexOf(Math.min(...distances));
}

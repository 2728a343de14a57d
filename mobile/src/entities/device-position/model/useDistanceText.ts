import { measureDistanceKm } from '@/shared/geo';
import { formatDistance } from '@/shared/i18n';

import { useDevicePosition } from './positionStore';

/** Returns the formatted distance from the device, or null while its position is unknown. */
export function useDistanceText({ lon, lat }: { lon: number; lat: number }): string | null {
  const position = useDevicePosition();
  return position && formatDistance(measureDistanceKm(position, [lon, lat]));
}

import type { Area, Coordinate } from '@/shared/api';
import { GERMANY_BBOX, getAreaBbox, getBboxCentre } from '@/shared/geo';

export interface DistanceOrigin {
  type: 'place' | 'device' | 'centre';
  coordinate: Coordinate;
  label?: string;
}

/** Distances are measured from the chosen place, else the device, else the centre of the area. */
export function chooseOrigin(
  area: Area | undefined,
  devicePosition: Coordinate | null,
): DistanceOrigin {
  if (area?.type === 'radius') {
    return { type: area.label ? 'place' : 'centre', coordinate: area.centre, label: area.label };
  }
  if (devicePosition) return { type: 'device', coordinate: devicePosition };
  return { type: 'centre', coordinate: getBboxCentre(area ? getAreaBbox(area) : GERMANY_BBOX) };
}

import type { Area, Place } from '@/shared/api';
import { joinParts } from '@/shared/lib';

export function getPlaceLabel({ name, postcode }: Place): string {
  return postcode ? `${postcode} ${name}` : name;
}

export function getPlaceKey(place: Place): string {
  return `${getPlaceLabel(place)} ${place.lon} ${place.lat}`;
}

/** Returns the district and state, which tell places of the same name apart. */
export function describePlaceLocation({ name, district, state }: Place): string {
  return joinParts([district !== name && district !== state && district, state]);
}

export function buildPlaceArea(place: Place, radiusKm: number): Extract<Area, { type: 'radius' }> {
  return { type: 'radius', centre: [place.lon, place.lat], radiusKm, label: getPlaceLabel(place) };
}

import type { BoundingBox, LatLng, Region } from 'react-native-maps';

import type { Bbox, Coordinate } from '@/shared/api';
import { getBboxCentre } from '@/shared/geo';

export function convertToLatLng([longitude, latitude]: Coordinate): LatLng {
  return { latitude, longitude };
}

export function convertToMapRegion(bbox: Bbox): Region {
  const [west, south, east, north] = bbox;
  return {
    ...convertToLatLng(getBboxCentre(bbox)),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToBbox({ southWest, northEast }: BoundingBox): Bbox {
  return [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude];
}

import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/shared/theme';

/** Google's tiles in the theme's colours, without business labels. */
export function buildMapStyle({ colors }: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.mapLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: colors.mapVegetation }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry',
      stylers: [{ color: colors.mapUrban }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.mapRoad }] },
    {
      featureType: 'road',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.mapRoadCasing }],
    },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.mapBoundary }],
    },
  ];
}

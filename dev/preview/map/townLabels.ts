import {
  type Bounds,
  bounds,
  divIcon,
  type Layer,
  layerGroup,
  type Map as LeafletMap,
  marker,
} from 'leaflet';

import type { MapMarker } from '@/shared/services';
import type { Theme } from '@/shared/theme';

/** Largest first. */
const towns: [name: string, lat: number, lon: number][] = require('../../data/basemap/towns.json');

const LARGE_TOWN_COUNT = 20;
const MAX_TOWN_COUNT = 60;
const CHARACTER_WIDTH = 7;
const LABEL_MARGIN = 20;

/** Labels the largest towns in view whose labels collide with no marker and no other label. */
export function createTownLabels(
  map: LeafletMap,
  { colors }: Theme,
  markers: readonly MapMarker[] = [],
): Layer {
  const labels = layerGroup();
  const visibleBounds = map.getBounds();
  const visibleTowns = [...towns.entries()].filter(([, [, lat, lon]]) =>
    visibleBounds.contains([lat, lon]),
  );
  const markerPoints = markers.map(({ coordinate: [lon, lat] }) =>
    map.latLngToContainerPoint([lat, lon]),
  );
  const labelBoxes: Bounds[] = [];
  for (const [rank, [name, lat, lon]] of visibleTowns.slice(0, MAX_TOWN_COUNT)) {
    const centre = map.latLngToContainerPoint([lat, lon]);
    const halfSize: [number, number] = [
      (name.length * CHARACTER_WIDTH + LABEL_MARGIN) / 2,
      LABEL_MARGIN,
    ];
    const box = bounds(centre.subtract(halfSize), centre.add(halfSize));
    if (!bounds([0, 0], map.getSize()).contains(box)) continue;
    if (labelBoxes.some((otherBox) => otherBox.intersects(box))) continue;
    if (markerPoints.some((markerPoint) => box.pad(0.1).contains(markerPoint))) continue;
    labelBoxes.push(box);

    const element = document.createElement('span');
    element.className = rank < LARGE_TOWN_COUNT ? 'town-label large' : 'town-label';
    element.ariaHidden = 'true';
    element.style.color = colors.mapLabel;
    element.dataset.name = name;
    const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
    labels.addLayer(
      marker([lat, lon], { icon, interactive: false, keyboard: false, pane: 'shadowPane' }),
    );
  }
  return labels;
}

import { marker as createMarker, divIcon, type Map as LeafletMap } from 'leaflet';
import { type ReactElement, useState } from 'react';
import { createPortal } from 'react-dom';

import { CategoryDisc } from '@/entities/listing';
import type { MapMarker } from '@/shared/services';
import { sizes } from '@/shared/theme';

import { useLayer } from './useLayer';

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress?: (key: string) => void;
}

export function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() => {
    const [lon, lat] = marker.coordinate;
    const size = marker.type === 'pin' ? sizes.mapPin : marker.size;
    const icon = divIcon({ html: element, className: '', iconSize: [size, size] });
    return createMarker([lat, lon], {
      icon,
      keyboard: false,
      zIndexOffset: marker.type === 'position' ? -1000 : 0,
    });
  });
  useLayer(map, layer);
  return createPortal(
    <div
      role={onPress && marker.type !== 'position' ? 'button' : 'img'}
      aria-label={marker.label}
      data-marker={marker.type}
      onClick={() => onPress?.(marker.key)}
    >
      {marker.type === 'pin' ? (
        <CategoryDisc category={marker.category} variant="pin" />
      ) : (
        marker.content
      )}
    </div>,
    element,
  );
}

import 'leaflet/dist/leaflet.css';

import {
  map as createMap,
  type LatLngBoundsLiteral,
  type Map as LeafletMap,
  canvas,
} from 'leaflet';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { Bbox } from '@/shared/api';
import type { MapViewProps } from '@/shared/services';
import { useTheme } from '@/shared/theme';

import { MapLayers } from './MapLayers';

const ATTRIBUTION = '© GeoBasis-DE / BKG, Natural Earth';

function convertToLeafletBounds([west, south, east, north]: Bbox): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}

function readBounds(map: LeafletMap): Bbox {
  const bounds = map.getBounds();
  return [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()];
}

export function LeafletMapView({
  ref,
  initialBounds,
  isInteractive,
  onBoundsChange,
  ...layerProps
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const firstBoundsRef = useRef(initialBounds);
  const [map, setMap] = useState<LeafletMap>();
  const reportBounds = useEffectEvent((source: LeafletMap) => onBoundsChange?.(readBounds(source)));

  useImperativeHandle(ref, () => ({
    showBounds(bounds, durationMs) {
      firstBoundsRef.current = bounds;
      map?.fitBounds(convertToLeafletBounds(bounds), { animate: durationMs > 0 });
    },
    getBounds: () => Promise.resolve(map ? readBounds(map) : null),
  }));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let createdMap: LeafletMap | undefined;
    // Leaflet cannot fit bounds before its container has a size.
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      if (createdMap) return void createdMap.invalidateSize();
      const newMap = createMap(container, {
        zoomControl: false,
        attributionControl: false,
        zoomSnap: 0,
        minZoom: 3,
        maxZoom: 19,
        renderer: canvas({ padding: 0.4 }),
      });
      newMap.on('moveend', () => reportBounds(newMap));
      createdMap = newMap.fitBounds(convertToLeafletBounds(firstBoundsRef.current));
      setMap(newMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap?.remove();
    };
  }, []);

  return (
    <div inert={!isInteractive} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      <div
        ref={containerRef}
        style={{ height: '100%', zIndex: 0, outline: 'none', background: colors.mapWater }}
      />
      <small
        style={{
          position: 'absolute',
          left: 8,
          bottom: 3,
          font: '8px Inter-Regular',
          color: colors.mapLabel,
        }}
      >
        {ATTRIBUTION}
      </small>
      {map && <MapLayers map={map} {...layerProps} />}
    </div>
  );
}

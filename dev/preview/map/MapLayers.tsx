import { GeoJSON, type Map as LeafletMap, polygon } from 'leaflet';
import { type ReactElement, useEffect, useMemo } from 'react';

import type { MapViewProps } from '@/shared/services';
import { sizes, useTheme } from '@/shared/theme';

import { createBasemap } from './basemap';
import { LeafletMarker } from './LeafletMarker';
import { createTownLabels } from './townLabels';
import { useLayer } from './useLayer';

interface MapLayersProps extends Pick<MapViewProps, 'markers' | 'shapes' | 'onMarkerPress'> {
  map: LeafletMap;
}

export function MapLayers({ map, markers, shapes, onMarkerPress }: MapLayersProps): ReactElement {
  const theme = useTheme();
  const basemap = useMemo(() => createBasemap(theme), [theme]);
  const region = useMemo(() => {
    const rings = (shapes ?? []).map(({ outline, holes }) => [outline, ...holes]);
    const { regionStroke, regionFill } = theme.colors;
    return polygon(GeoJSON.coordsToLatLngs(rings, 2), {
      interactive: false,
      color: regionStroke,
      weight: sizes.regionStroke,
      fillColor: regionFill,
      fillOpacity: 1,
      smoothFactor: 0,
    });
  }, [shapes, theme]);
  useEffect(() => {
    let labels = createTownLabels(map, theme, markers).addTo(map);
    function replaceLabels(): void {
      labels.remove();
      labels = createTownLabels(map, theme, markers).addTo(map);
    }
    map.on('moveend', replaceLabels);
    return () => {
      map.off('moveend', replaceLabels);
      labels.remove();
    };
  }, [map, theme, markers]);

  useLayer(map, basemap);
  useLayer(map, region);
  return (
    <>
      {markers?.map((marker) => (
        <LeafletMarker key={marker.key} map={map} marker={marker} onPress={onMarkerPress} />
      ))}
    </>
  );
}

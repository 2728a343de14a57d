import type { Layer, Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';

/** Shows `layer` on `map` for as long as both stay the same. */
export function useLayer(map: LeafletMap, layer: Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

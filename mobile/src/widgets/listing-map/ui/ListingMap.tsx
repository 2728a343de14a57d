import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevicePosition } from '@/entities/device-position';
import { getFixedArea, useSearchStore } from '@/entities/search';
import type { Cluster } from '@/shared/api';
import { buildAreaShapes } from '@/shared/geo';
import { type MapViewProps, useServices } from '@/shared/services';

import { buildClusterMarker, buildDotMarker, buildPositionMarker, getClusterKey } from './markers';

interface ListingMapProps extends Pick<
  MapViewProps,
  'ref' | 'initialBounds' | 'isInteractive' | 'onBoundsChange'
> {
  clusters: readonly Cluster[];
  /** Shrinks every cluster to a dot, which leaves the town names readable. */
  hasDotMarkers: boolean;
  onClusterPress: (cluster: Cluster) => void;
}

/** The map with the clusters, the search area and the device position. */
export function ListingMap({
  clusters,
  hasDotMarkers,
  onClusterPress,
  ...mapProps
}: ListingMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const devicePosition = useDevicePosition();
  const area = useSearchStore((state) => getFixedArea(state.scope));
  const shapes = useMemo(() => area && buildAreaShapes(area), [area]);
  const markers = useMemo(() => {
    const buildMarker = hasDotMarkers ? buildDotMarker : buildClusterMarker;
    const clusterMarkers = clusters.map((cluster) => buildMarker(cluster, t));
    return devicePosition
      ? [buildPositionMarker(devicePosition, t), ...clusterMarkers]
      : clusterMarkers;
  }, [clusters, devicePosition, hasDotMarkers, t]);

  // The press handler never changes, so a marker that stays on the map does not render again.
  const latestPropsRef = useRef({ clusters, onClusterPress });
  useEffect(() => {
    latestPropsRef.current = { clusters, onClusterPress };
  });
  const handleMarkerPress = useCallback((key: string) => {
    const cluster = latestPropsRef.current.clusters.find(
      (candidate) => getClusterKey(candidate) === key,
    );
    if (cluster) latestPropsRef.current.onClusterPress(cluster);
  }, []);

  return (
    MapView && (
      <MapView markers={markers} shapes={shapes} onMarkerPress={handleMarkerPress} {...mapProps} />
    )
  );
}

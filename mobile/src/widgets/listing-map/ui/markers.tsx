import type { TFunction } from 'i18next';

import { CATEGORIES, type Cluster, type Coordinate } from '@/shared/api';
import type { MapMarker } from '@/shared/services';

import { CLUSTER_DOT_SIZE, ClusterDot } from './ClusterDot';
import { ClusterRing, getClusterSize } from './ClusterRing';
import { POSITION_DOT_SIZE, PositionDot } from './PositionDot';

export function getClusterKey({ lon, lat, countsByCategory, listingIds }: Cluster): string {
  const counts = CATEGORIES.map((category) => countsByCategory[category]);
  return [lon, lat, ...counts, listingIds[0]].join();
}

export function buildClusterMarker(cluster: Cluster, t: TFunction): MapMarker {
  const categories = CATEGORIES.filter((category) => cluster.countsByCategory[category] > 0);
  const label = categories
    .map((category) =>
      t(`listing.categoryCount.${category}`, { count: cluster.countsByCategory[category] }),
    )
    .join(', ');
  const base = {
    key: getClusterKey(cluster),
    coordinate: [cluster.lon, cluster.lat] satisfies Coordinate,
    label,
  };
  if (cluster.listingCount === 1 && categories[0])
    return { ...base, type: 'pin', category: categories[0] };
  return {
    ...base,
    type: 'cluster',
    size: getClusterSize(cluster),
    content: <ClusterRing cluster={cluster} />,
  };
}

/** The dot has the colour of the cluster's largest category. */
export function buildDotMarker(cluster: Cluster, t: TFunction): MapMarker {
  const { key, coordinate, label } = buildClusterMarker(cluster, t);
  const counts = cluster.countsByCategory;
  const category = CATEGORIES.reduce((a, b) => (counts[b] > counts[a] ? b : a));
  return {
    type: 'cluster',
    key: `dot ${key}`,
    coordinate,
    label,
    size: CLUSTER_DOT_SIZE,
    content: <ClusterDot category={category} />,
  };
}

export function buildPositionMarker(coordinate: Coordinate, t: TFunction): MapMarker {
  return {
    type: 'position',
    key: `position ${coordinate.join()}`,
    coordinate,
    label: t('map.marker.position'),
    size: POSITION_DOT_SIZE,
    content: <PositionDot />,
  };
}

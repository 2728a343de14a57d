import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type Cluster,
  type ClusterList,
  type ClusterRequest,
  getClusters,
  keepOffline,
} from '@/shared/api';

import { findCacheEntries } from './cachedResults';
import { convertToCluster, type ResultSet } from '../model/resultSet';
import { getFixedArea } from '../model/search';
import { useSearchCriteria, useSearchStore } from '../model/searchStore';

const CLUSTERS_KEY = 'clusters';
const OFFLINE_VIEW_COUNT = 4;
const NO_CLUSTERS: Cluster[] = [];

export type ClusterView = Pick<ClusterRequest, 'bbox' | 'zoom'>;

/** Returns the markers of the current search. They come from the cache when `resultSet` does. */
export function useClusters(view: ClusterView | null, resultSet: ResultSet | undefined): Cluster[] {
  const queryClient = useQueryClient();
  const scope = useSearchStore((state) => state.scope);
  // The viewport is not sent as the area, so that clusters stay the same while the user pans.
  const criteria = { ...useSearchCriteria(), area: getFixedArea(scope) };
  const { data } = useQuery({
    queryKey: [CLUSTERS_KEY, criteria, view],
    queryFn: view ? ({ signal }) => getClusters({ ...criteria, ...view }, { signal }) : skipToken,
    placeholderData: keepPreviousData,
    ...keepOffline(OFFLINE_VIEW_COUNT),
  });
  return useMemo(() => {
    if (resultSet?.source === 'cachedRegion') return resultSet.items.map(convertToCluster);
    if (data || resultSet?.source !== 'cache') return data?.clusters ?? NO_CLUSTERS;
    return (
      findCacheEntries<ClusterList>(queryClient, [CLUSTERS_KEY]).at(-1)?.data.clusters ??
      NO_CLUSTERS
    );
  }, [data, queryClient, resultSet]);
}

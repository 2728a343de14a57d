import {
  hashKey,
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type Cluster,
  type ClusterList,
  type ClusterRequest,
  getClusters,
  buildOfflineOptions,
} from '@/shared/api';

import { findCacheEntries } from './cachedResults';
import { convertToCluster, type ResultSet } from '../model/resultSet';
import { getFixedArea } from '../model/search';
import { useSearchCriteria, useSearchStore } from '../model/searchStore';

const CLUSTERS_KEY = 'clusters';
const OFFLINE_VIEW_COUNT = 4;
const NO_CLUSTERS: Cluster[] = [];

export type ClusterView = Pick<ClusterRequest, 'bbox' | 'zoom'>;

interface ClusterResults {
  clusters: Cluster[];
  hasFailed: boolean;
}

/** Returns the markers of the current search. They come from the cache when `resultSet` does. */
export function useClusters(
  view: ClusterView | null,
  resultSet: ResultSet | undefined,
): ClusterResults {
  const queryClient = useQueryClient();
  const scope = useSearchStore((state) => state.scope);
  // The viewport is not sent as the area, so that clusters stay the same while the user pans.
  const criteria = { ...useSearchCriteria(), area: getFixedArea(scope) };
  const { data, isError } = useQuery({
    queryKey: [CLUSTERS_KEY, hashKey([criteria]), view],
    queryFn: view ? ({ signal }) => getClusters({ ...criteria, ...view }, { signal }) : skipToken,
    placeholderData: keepPreviousData,
    ...buildOfflineOptions(OFFLINE_VIEW_COUNT),
  });
  const regionClusters = useMemo(
    () => resultSet?.source === 'cachedRegion' && resultSet.items.map(convertToCluster),
    [resultSet],
  );

  function findCachedClusters(): Cluster[] {
    // Cached results can be those of other criteria. Results from the server never are.
    const keyPrefix =
      resultSet?.source === 'cache' ? [CLUSTERS_KEY] : [CLUSTERS_KEY, hashKey([criteria])];
    return (
      findCacheEntries<ClusterList>(queryClient, keyPrefix).at(-1)?.data.clusters ?? NO_CLUSTERS
    );
  }

  return {
    clusters: regionClusters || (data?.clusters ?? findCachedClusters()),
    hasFailed: isError && resultSet?.source === 'server',
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  collectListings,
  MAX_REQUEST_ID_COUNT,
  useClusterPages,
  useSearchCriteria,
  useSearchStore,
} from '@/entities/search';
import type { Cluster, Coordinate, SearchRequest } from '@/shared/api';
import { Button, ErrorState, ModalSheet } from '@/shared/ui';

import { ResultCard } from './ResultCard';
import { SkeletonCards } from './SkeletonCards';

interface ClusterSheetProps {
  cluster: Cluster;
  origin: Coordinate;
  onClose: () => void;
}

/** Lists the entries of a cluster that zooming cannot split. */
export function ClusterSheet({
  cluster: { listingIds, listingCount, bbox },
  origin,
  onClose,
}: ClusterSheetProps): ReactElement {
  const { t } = useTranslation();
  const criteria = useSearchCriteria();
  const newListingIds = useSearchStore((state) => state.newListingIds);
  const selection: SearchRequest =
    listingCount > MAX_REQUEST_ID_COUNT
      ? { area: { type: 'viewport', bbox } }
      : { area: undefined, listingIds };
  const query = useClusterPages({ ...criteria, ...selection, origin, sort: 'name' });

  return (
    <ModalSheet title={t('map.marker.clusterTitle', { count: listingCount })} onClose={onClose}>
      {query.isPending && <SkeletonCards count={2} />}
      {collectListings(query.data?.pages ?? []).map((listing) => (
        <ResultCard key={listing.id} listing={listing} isNew={newListingIds.includes(listing.id)} />
      ))}
      {query.isError && (
        <ErrorState isCompact error={query.error} onRetry={() => void query.refetch()} />
      )}
      {query.isSuccess && query.hasNextPage && (
        <Button
          variant="outline"
          label={t('map.sheet.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </ModalSheet>
  );
}

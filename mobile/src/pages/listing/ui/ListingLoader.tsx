import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListingDetails } from '@/features/load-listings';
import { getFailureCode, type ListingDetail } from '@/shared/api';
import { openTab } from '@/shared/lib';
import {
  EmptyState,
  ErrorState,
  NavigationBar,
  OfflineBanner,
  Screen,
  ScreenScrollView,
} from '@/shared/ui';

import { ExposeSkeleton } from './ExposeSkeleton';

interface ListingLoaderProps {
  renderListing: (listing: ListingDetail, offlineBanner: ReactElement | null) => ReactElement;
}

/** Loads the listing that the route names, and shows every state in which it is not there. */
export function ListingLoader({ renderListing }: ListingLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { listings, error, isFromCache, loadedAt, retry } = useListingDetails([id]);

  if (listings?.[0]) {
    const banner = <OfflineBanner dataUpdatedAt={loadedAt} message={t('detail.offlineHint')} />;
    return renderListing(listings[0], isFromCache ? banner : null);
  }
  if (!error) return <ExposeSkeleton />;
  return (
    <Screen header={<NavigationBar title={t('detail.title')} />}>
      <ScreenScrollView>
        {getFailureCode(error) === 'not_found' ? (
          <EmptyState
            icon="map-marker-question-outline"
            tone="neutral"
            title={t('detail.unknown.title')}
            message={t('detail.unknown.message')}
            action={{
              label: t('common.openMap'),
              icon: 'map-outline',
              onPress: () => openTab('/'),
            }}
          />
        ) : (
          <ErrorState error={error} onRetry={retry} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Favourites, useFavourites } from '@/entities/favourite';
import { useUser } from '@/entities/session';
import { openTab } from '@/shared/lib';
import { EmptyState, ErrorState, Screen, ScreenScrollView, TabHeader } from '@/shared/ui';

import { FavouriteListScreen } from './FavouriteListScreen';
import { FavouritesSkeleton } from './FavouritesSkeleton';

function ListPlaceholder({ favourites }: { favourites: Favourites }): ReactElement {
  const { t } = useTranslation();
  const { syncedAt, error, refetch } = favourites;
  const isGuest = useUser() === null;
  if (isGuest) {
    return (
      <EmptyState
        icon="heart-outline"
        title={t('favourites.guest.title')}
        message={t('favourites.guest.message')}
        action={{ label: t('account.signIn.action'), onPress: () => router.navigate('/sign-in') }}
        secondaryAction={{
          label: t('account.register.invitation'),
          onPress: () => router.navigate('/register'),
        }}
      />
    );
  }
  if (syncedAt === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <FavouritesSkeleton />
    );
  }
  return (
    <EmptyState
      icon="heart-outline"
      title={t('favourites.empty.title')}
      message={t('favourites.empty.message')}
      action={{ label: t('common.openMap'), icon: 'map-outline', onPress: () => openTab('/') }}
    />
  );
}

export function FavouritesPage(): ReactElement {
  const { t } = useTranslation();
  const favourites = useFavourites();
  if (favourites.entries.length > 0) return <FavouriteListScreen favourites={favourites} />;
  return (
    <Screen header={<TabHeader title={t('common.tabs.favourites')} />}>
      <ScreenScrollView>
        <ListPlaceholder favourites={favourites} />
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_RADIUS_KM, startSearch } from '@/entities/search';
import { type ListingDetail, useIsOnline } from '@/shared/api';
import { ActionBar, Button, type ButtonProps } from '@/shared/ui';

import { ButtonPair } from './parts/ButtonPair';
import { useExternalActions } from '../model/useExternalActions';

function searchAlternatives({ category, lon, lat, city }: ListingDetail): void {
  startSearch(
    {
      categories: [category],
      scope: { type: 'radius', centre: [lon, lat], radiusKm: DEFAULT_RADIUS_KM, label: city },
      q: '',
    },
    'split',
  );
}

interface ExposeActionsProps {
  listing: ListingDetail;
  onContact: () => void;
}

export function ExposeActions({ listing, onContact }: ExposeActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openRoute } = useExternalActions();
  const routeAction: ButtonProps = {
    label: t('detail.navigate'),
    icon: 'navigation-variant-outline',
    onPress: () => void openRoute(listing),
  };

  function renderButtons(): ReactElement {
    if (listing.status === 'withdrawn') {
      return (
        <Button
          label={t('detail.withdrawn.findAlternatives')}
          icon="map-search-outline"
          disabled={!isOnline}
          onPress={() => searchAlternatives(listing)}
        />
      );
    }
    if (listing.contacts.length === 0) return <Button {...routeAction} />;
    return (
      <ButtonPair
        secondary={routeAction}
        primary={{ label: t('detail.contact.title'), icon: 'email-outline', onPress: onContact }}
      />
    );
  }

  return <ActionBar>{renderButtons()}</ActionBar>;
}

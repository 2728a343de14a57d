import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationStatus } from '@/entities/device-position';
import { useIsShowingGermany } from '@/entities/search';
import { useServices } from '@/shared/services';
import { Banner, Button } from '@/shared/ui';

/** Explains why the map shows all of Germany, until the user zooms in. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const status = useLocationStatus();
  const isShowingGermany = useIsShowingGermany();
  if (!isShowingGermany || (status !== 'denied' && status !== 'servicesOff')) return null;
  return (
    <Banner
      isFloating
      tone="neutral"
      icon="map-marker-off-outline"
      title={t(`map.location.${status}`)}
      message={t('map.location.showingGermany')}
      action={
        <Button
          variant="tonal"
          size="medium"
          label={t('common.openSettings')}
          onPress={() => void links.openSettings()}
        />
      }
    />
  );
}

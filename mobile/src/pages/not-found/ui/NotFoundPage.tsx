import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/shared/lib';
import { EmptyState, Screen, ScreenScrollView } from '@/shared/ui';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="map-marker-question-outline"
          tone="neutral"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.openMap'), icon: 'map-outline', onPress: () => openTab('/') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

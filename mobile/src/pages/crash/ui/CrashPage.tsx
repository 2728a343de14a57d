import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/shared/ui';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }}
      />
    </Screen>
  );
}

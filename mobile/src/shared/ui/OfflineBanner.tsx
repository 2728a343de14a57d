import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../i18n';
import { RetryBanner } from './RetryBanner';

interface OfflineBannerProps {
  /** When the data on screen was loaded, in epoch milliseconds. */
  dataUpdatedAt?: number;
  /** Says what does not work without a connection. */
  message?: string;
  isFloating?: boolean;
}

/** Its retry button stays available, because the system can report offline wrongly. */
export function OfflineBanner({
  dataUpdatedAt,
  message,
  isFloating,
}: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <RetryBanner
      icon="cloud-off-outline"
      title={
        dataUpdatedAt
          ? t('common.offlineDataFrom', { date: formatDate(dataUpdatedAt) })
          : t('common.offline')
      }
      message={message}
      isFloating={isFloating}
      onRetry={() => void queryClient.refetchQueries({ type: 'active' })}
    />
  );
}

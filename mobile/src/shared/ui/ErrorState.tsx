import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode, useIsOnline } from '../api';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { IconName } from './Icon';

type FailureKind = 'offline' | 'slow' | 'failed';

const ICONS: Record<FailureKind, IconName> = {
  offline: 'cloud-off-outline',
  slow: 'timer-sand',
  failed: 'alert-outline',
};

function classifyFailure(error: unknown, isOnline: boolean): FailureKind {
  if (!isOnline) return 'offline';
  return getFailureCode(error) === 'timeout' ? 'slow' : 'failed';
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'secondaryAction' | 'isCompact'> {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that could not be loaded, and offers a retry. */
export function ErrorState({ error, onRetry, ...props }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const kind = classifyFailure(error, useIsOnline());
  return (
    <EmptyState
      icon={ICONS[kind]}
      tone="warning"
      title={t(`common.loadFailure.${kind}.title`)}
      message={t(`common.loadFailure.${kind}.message`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      {...props}
    />
  );
}

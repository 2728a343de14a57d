import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingDetail } from '@/shared/api';
import { formatDate } from '@/shared/i18n';
import { joinParts } from '@/shared/lib';
import { Text } from '@/shared/ui';

export function SourceNote({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { source, updatedAt } = listing;
  return (
    <Text variant="caption" color="textTertiary" align="center">
      {source ? `${t('detail.source', { source })}\n` : null}
      {joinParts([t('detail.updatedAt', { date: formatDate(updatedAt) }), t('detail.disclaimer')])}
    </Text>
  );
}

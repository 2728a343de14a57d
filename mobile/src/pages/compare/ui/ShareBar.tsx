import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { ActionBar, Button, showToast } from '@/shared/ui';

import type { Comparison } from '../model/comparison';
import { buildDocument } from '../model/document';

interface ShareBarProps {
  comparison: Comparison;
  includesImages: boolean;
}

export function ShareBar({ comparison, includesImages }: ShareBarProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const sharing = useMutation({
    mutationFn: () =>
      share.sharePdf(buildDocument(comparison, { createdAt: Date.now(), includesImages })),
    onError: () => showToast({ icon: 'alert-outline', title: t('compare.shareFailed') }),
  });
  return (
    <ActionBar>
      <Button
        label={t('compare.share')}
        icon="share-variant-outline"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </ActionBar>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission } from '@/entities/search-order';
import { useServices } from '@/shared/services';
import { Badge, ListRow, showToast } from '@/shared/ui';

const BADGES = {
  granted: { tone: 'success', icon: 'check' },
  denied: { tone: 'warning', icon: 'bell-off-outline' },
  undetermined: { tone: 'neutral' },
} as const;

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const permission = usePushPermission();

  function openPermissionSetting(): void {
    if (permission !== 'undetermined') return void links.openSettings();
    // iOS shows no notification setting for an app that has not asked yet.
    showToast({ icon: 'bell-outline', title: t('account.notifications.undeterminedHint') });
  }

  return (
    <ListRow
      icon="bell-outline"
      title={t('account.notifications.title')}
      trailing={
        permission && (
          <Badge label={t(`account.notifications.${permission}`)} {...BADGES[permission]} />
        )
      }
      onPress={openPermissionSetting}
    />
  );
}

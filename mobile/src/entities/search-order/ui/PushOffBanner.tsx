import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { Banner, Button } from '@/shared/ui';

import { usePushPermission, useRequestPushPermission } from '../api/pushPermission';

/** Offers the permission prompt while the system still shows it, and Settings after that. */
export function PushOffBanner(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const requestPermission = useRequestPushPermission();
  const action =
    usePushPermission() === 'undetermined'
      ? { label: t('orders.push.allow'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: () => void links.openSettings() };
  return (
    <Banner
      icon="bell-off-outline"
      title={t('orders.push.offTitle')}
      message={t('orders.push.offMessage')}
      action={<Button variant="outline" size="medium" {...action} />}
    />
  );
}

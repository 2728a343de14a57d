import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Dialog
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      action={{
        label: t('common.discard.confirm'),
        variant: 'destructive',
        onPress: discardChanges,
      }}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(null)}
    />
  );
}

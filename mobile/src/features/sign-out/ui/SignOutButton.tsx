import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPendingChanges } from '@/entities/favourite';
import { Button, type ButtonProps, Dialog, showToast } from '@/shared/ui';

import { signOutLocally } from '../model/signOutLocally';

interface SignOutButtonProps extends Pick<ButtonProps, 'style'> {
  userId: string;
}

export function SignOutButton({ userId, style }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const [pendingChangeCount, setUnconfirmedChangeCount] = useState(0);

  function signOut(): void {
    signOutLocally(userId);
    showToast({ icon: 'logout', title: t('account.signOut.done') });
  }

  function requestSignOut(): void {
    const pendingCount = getPendingChanges(userId).length;
    if (pendingCount === 0) signOut();
    else setUnconfirmedChangeCount(pendingCount);
  }

  return (
    <>
      <Button
        variant="outline"
        size="medium"
        icon="logout"
        label={t('account.signOut.action')}
        onPress={requestSignOut}
        style={style}
      />
      {pendingChangeCount > 0 && (
        <Dialog
          icon="cloud-sync-outline"
          title={t('account.signOut.title')}
          message={t('account.signOut.message', { count: pendingChangeCount })}
          action={{ label: t('account.signOut.confirm'), variant: 'destructive', onPress: signOut }}
          onClose={() => setUnconfirmedChangeCount(0)}
        />
      )}
    </>
  );
}

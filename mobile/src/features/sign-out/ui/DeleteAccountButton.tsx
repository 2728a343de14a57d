import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, describeFailure } from '@/shared/api';
import { Button, type ButtonProps, Dialog, showToast } from '@/shared/ui';

import { signOutLocally } from '../model/signOutLocally';

interface DeleteAccountButtonProps extends Pick<ButtonProps, 'style'> {
  userId: string;
}

export function DeleteAccountButton({ userId, style }: DeleteAccountButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess() {
      signOutLocally(userId);
      router.navigate('/sign-in');
      showToast({ icon: 'check-circle-outline', title: t('account.deletion.done') });
    },
    onError(error) {
      const title = t('account.deletion.failed');
      showToast({ icon: 'alert-outline', title, message: describeFailure(error) });
    },
  });

  // The dialog closes first, because it would cover the sign-in screen that a 401 opens.
  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  const label = t('account.deletion.action');
  return (
    <>
      <Button
        variant="destructiveText"
        size="medium"
        icon="trash-can-outline"
        label={label}
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <Dialog
          icon="trash-can-outline"
          tone="error"
          title={t('account.deletion.title')}
          message={t('account.deletion.message')}
          action={{ label, variant: 'destructive', onPress: confirmDeletion }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

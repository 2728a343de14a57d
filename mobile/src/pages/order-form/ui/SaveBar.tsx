import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMatchCount } from '@/entities/search';
import { requireSignIn } from '@/entities/session';
import { OrderLimitDialog } from '@/features/delete-search-order';
import { useSaveOrder } from '@/features/save-search-order';
import { describeFailure, getFailureCode, useIsOnline } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { ActionBar, Banner, Button, Dialog, DiscardGuard, Text } from '@/shared/ui';

import { convertValuesToCriteria, convertToInput } from '../model/formValues';
import { useOrderForm, useOrderFormValues } from '../model/useOrderForm';

interface SaveFailureProps {
  error: Error;
  onRetry: () => void;
  onDismiss: () => void;
}

function SaveFailure({ error, onRetry, onDismiss }: SaveFailureProps): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useOrderForm();

  function saveWithoutRadar(): void {
    setValue('radar', false, { shouldDirty: true });
    onRetry();
  }

  switch (getFailureCode(error)) {
    case 'order_limit_reached':
      return <OrderLimitDialog onOrderDeleted={onRetry} onClose={onDismiss} />;
    case 'radar_limit_reached':
      return (
        <Dialog
          icon="radar"
          title={describeFailure(error)}
          message={t('orders.limit.radarMessage')}
          action={{ label: t('orders.limit.saveWithoutRadar'), onPress: saveWithoutRadar }}
          onClose={onDismiss}
        />
      );
    default:
      return (
        <Banner
          tone="error"
          icon="alert-circle"
          title={t('orders.form.saveFailed')}
          message={describeFailure(error)}
        />
      );
  }
}

export function SaveBar({ suggestedName }: { suggestedName: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { control, handleSubmit } = useOrderForm();
  const { isDirty } = useFormState({ control });
  const values = useOrderFormValues();
  const matchCount = useMatchCount(values.category && convertValuesToCriteria(values));
  const { mutate, reset, error, isPending, isSuccess } = useSaveOrder(values.editedOrderId);

  // The form closes only after a render has switched the discard guard off.
  useEffect(() => {
    if (isSuccess && isFocused) goBack();
  }, [isSuccess, isFocused]);

  function saveOrder(): void {
    void handleSubmit((validValues) => {
      // The session can end while the form is open.
      requireSignIn('order', () => mutate(convertToInput(validValues, suggestedName)));
    })();
  }

  return (
    <ActionBar>
      {error && <SaveFailure error={error} onRetry={saveOrder} onDismiss={reset} />}
      {values.category && isOnline && (
        <Text aria-live="polite" variant="labelMedium" color="textSecondary" align="center">
          {/* The space keeps the bar's height while a count loads. */}
          {matchCount === undefined ? ' ' : t('orders.form.matchCount', { count: matchCount })}
        </Text>
      )}
      <Button
        label={t('orders.form.save')}
        disabled={!isOnline}
        isLoading={isPending}
        onPress={saveOrder}
      />
      <DiscardGuard hasChanges={isDirty && !isSuccess} />
    </ActionBar>
  );
}

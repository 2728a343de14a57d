import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmailField,
  FormScreen,
  resetRequestSchema,
  useAccountForm,
} from '@/features/account-form';
import { requestPasswordReset } from '@/shared/api';
import { Banner } from '@/shared/ui';

export function ResetPasswordPage(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, submitForm } = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    onSubmit: (values) => requestPasswordReset(values),
  });
  const isSent = form.formState.isSubmitSuccessful;

  return (
    <FormScreen
      form={form}
      title={t('account.reset.title')}
      heading={t('account.reset.heading')}
      intro={t('account.reset.intro')}
      submitButton={{
        label: t(isSent ? 'account.reset.resubmit' : 'account.reset.submit'),
        onPress: submitForm,
      }}
    >
      <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
      {isSent && (
        <Banner
          icon="email-check-outline"
          tone="success"
          title={t('account.reset.sent.title')}
          message={t('account.reset.sent.message')}
        />
      )}
    </FormScreen>
  );
}

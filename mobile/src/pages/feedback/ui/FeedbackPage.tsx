import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/entities/session';
import { EmailField, FormField, FormScreen } from '@/features/account-form';
import { DiscardGuard } from '@/shared/ui';

import { useFeedbackForm } from '../model/useFeedbackForm';

export function FeedbackPage(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUser() === null;
  const { form, submitForm, sendsDirectly, hasUnsentText } = useFeedbackForm();
  return (
    <FormScreen
      form={form}
      title={t('account.feedback.title')}
      heading={t('account.feedback.heading')}
      intro={t(sendsDirectly ? 'account.feedback.directIntro' : 'account.feedback.intro')}
      submitButton={{
        label: t(sendsDirectly ? 'account.feedback.sendDirectly' : 'account.feedback.openComposer'),
        icon: sendsDirectly ? 'send-outline' : 'email-outline',
        onPress: submitForm,
      }}
    >
      {sendsDirectly && isGuest && (
        <EmailField
          label={t('account.feedback.replyAddress')}
          note={t('account.field.optional')}
          textContentType="emailAddress"
        />
      )}
      <FormField name="subject" nextName="text" label={t('account.feedback.subject')} />
      <FormField name="text" label={t('account.feedback.text')} multiline scrollEnabled={false} />
      <DiscardGuard hasChanges={hasUnsentText} />
    </FormScreen>
  );
}

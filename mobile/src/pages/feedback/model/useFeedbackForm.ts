import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import {
  type AccountForm,
  emailSchema,
  limitLength,
  useAccountForm,
} from '@/features/account-form';
import { getFeedbackRecipient, buildOfflineOptions, sendFeedback } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

const MAX_SUBJECT_LENGTH = 200;
const MAX_TEXT_LENGTH = 10_000;

const feedbackSchema = z.object({
  subject: limitLength(z.string().trim(), MAX_SUBJECT_LENGTH).min(1, {
    error: () => t('account.feedback.subjectMissing'),
  }),
  text: limitLength(z.string().trim(), MAX_TEXT_LENGTH).min(1, {
    error: () => t('account.feedback.textMissing'),
  }),
  email: emailSchema.or(z.literal('')),
});

type FeedbackValues = z.infer<typeof feedbackSchema>;

type FeedbackStatus = 'draft' | 'copied' | 'sent';

const recipientQuery = queryOptions({
  queryKey: ['feedback-recipient'],
  queryFn: () => getFeedbackRecipient(),
  ...buildOfflineOptions(1),
});

interface FeedbackForm extends AccountForm<FeedbackValues> {
  /** True once the device has turned out to have no mail account. */
  sendsDirectly: boolean;
  hasUnsentText: boolean;
}

export function useFeedbackForm(): FeedbackForm {
  const { clipboard, mail } = useServices();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<FeedbackStatus>('draft');
  const sendsDirectly = status !== 'draft';
  // Refreshes the operator's address while the user types.
  useQuery(recipientQuery);

  async function openComposer({ subject, text }: FeedbackValues): Promise<void> {
    const { email: recipient } = await queryClient.ensureQueryData(recipientQuery);
    // The composer cannot tell whether the mail was sent, so the text stays in the form.
    if (await mail.openComposer({ recipient, subject, body: text })) return;
    await clipboard.copyText(`${subject}\n\n${text}`);
    setStatus('copied');
    showToast({
      icon: 'content-copy',
      title: t('account.feedback.copied.title'),
      message: t('account.feedback.copied.message', { recipient }),
    });
  }

  async function sendToServer({ email, ...message }: FeedbackValues): Promise<void> {
    await sendFeedback({ ...message, email: email || undefined });
    setStatus('sent');
    showToast({ icon: 'check-circle-outline', title: t('account.feedback.sent') });
  }

  const { form, submitForm } = useAccountForm({
    schema: feedbackSchema,
    defaultValues: { subject: '', text: '', email: '' },
    onSubmit: sendsDirectly ? sendToServer : openComposer,
  });
  useEffect(() => {
    if (status === 'sent') goBack();
  }, [status]);

  const hasUnsentText = form.formState.isDirty && status !== 'sent';
  return { form, submitForm, sendsDirectly, hasUnsentText };
}

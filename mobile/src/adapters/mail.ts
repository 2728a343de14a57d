import { composeAsync } from 'expo-mail-composer';

import type { MailDraft, MailService } from '@/shared/services';

import { deviceLinks } from './links';

function buildMailtoUrl({ recipient, subject, body }: MailDraft): string {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

/** iOS rejects a second tap that arrives while the composer is opening. */
function isComposerOpen(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_OPERATION_IN_PROGRESS';
}

export const deviceMail: MailService = {
  async openComposer(draft) {
    const { recipient, subject, body } = draft;
    try {
      await composeAsync({ recipients: [recipient], subject, body });
      return true;
    } catch (error) {
      // On iOS the composer needs an account in Apple Mail, while mailto: opens any mail app.
      return isComposerOpen(error) || deviceLinks.openUrl(buildMailtoUrl(draft));
    }
  },
};

import { composeAsync } from 'expo-mail-composer';

import type { MailService } from '@/shared/services';

import { deviceLinks } from './links';

export const deviceMail: MailService = {
  async openComposer({ recipient, subject, body }) {
    try {
      await composeAsync({ recipients: [recipient], subject, body });
      return true;
    } catch {
      // On iOS the composer needs an account in Apple Mail, while mailto: opens any mail app.
      const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
      return deviceLinks.openUrl(
        `mailto:${recipient.split('@').map(encodeURIComponent).join('@')}?${query}`,
      );
    }
  },
};

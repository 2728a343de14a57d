import { useTranslation } from 'react-i18next';

import { buildShareUrl } from '@/entities/listing';
import type { ListingDetail } from '@/shared/api';
import { type MailDraft, useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

import { buildPhoneUrl } from './contacts';

type CopiedContent = 'coordinates' | 'phone' | 'email' | 'enquiry' | 'link';

interface ExternalActions {
  copyText: (text: string, content: CopiedContent) => Promise<void>;
  openRoute: (listing: ListingDetail) => Promise<void>;
  callPhone: (phone: string) => Promise<void>;
  composeMail: (draft: MailDraft) => Promise<void>;
  openWebsite: (url: string) => Promise<void>;
  shareListing: (listing: ListingDetail) => Promise<void>;
}

/** Actions that open another app. Where none opens, they copy the content and show a toast. */
export function useExternalActions(): ExternalActions {
  const { t } = useTranslation();
  const { clipboard, links, mail, share } = useServices();

  async function copyText(text: string, content: CopiedContent, reason?: string): Promise<void> {
    try {
      await clipboard.copyText(text);
      showToast({ icon: 'content-copy', title: t(`detail.copied.${content}`), message: reason });
    } catch {
      showToast({ icon: 'alert-outline', title: t('detail.copied.failed'), message: reason });
    }
  }

  return {
    copyText,
    async openRoute({ lon, lat, name }) {
      if (await links.openMaps([lon, lat], name)) return;
      await copyText(`${lat}, ${lon}`, 'coordinates', t('detail.missingApp.maps'));
    },
    async callPhone(phone) {
      if (await links.openUrl(buildPhoneUrl(phone))) return;
      await copyText(phone, 'phone', t('detail.missingApp.phone'));
    },
    async composeMail(draft) {
      if (await mail.openComposer(draft)) return;
      const text = `${draft.recipient}\n${draft.subject}\n\n${draft.body}`;
      await copyText(text, 'enquiry', t('detail.missingApp.mail'));
    },
    async openWebsite(url) {
      if (await links.openUrl(url)) return;
      await copyText(url, 'link', t('detail.missingApp.browser'));
    },
    async shareListing({ id, name, city }) {
      const url = buildShareUrl(id);
      await share
        .shareLink({ title: `${name}, ${city}`, url })
        .catch(() => copyText(url, 'link', t('detail.shareFailed')));
    },
  };
}

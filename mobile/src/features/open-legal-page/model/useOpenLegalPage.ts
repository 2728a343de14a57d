import { t } from 'i18next';

import { resolveServerUrl } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';
import { type Services, useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

type LegalPageName = 'imprint' | 'privacy';

async function openLegalPage(name: LegalPageName, { clipboard, links }: Services): Promise<void> {
  const url = resolveServerUrl(`/legal/${name}?lang=${getLanguage()}`);
  if (await links.openUrl(url)) return;
  await clipboard.copyText(url);
  showToast({
    icon: 'content-copy',
    title: t('account.legal.linkCopied.title'),
    message: t('account.legal.linkCopied.message'),
  });
}

/** Returns a function that opens one of the operator's pages in the browser. */
export function useOpenLegalPage(): (name: LegalPageName) => void {
  const services = useServices();
  return (name) => void openLegalPage(name, services);
}

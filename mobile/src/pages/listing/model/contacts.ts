import { t } from 'i18next';

import { buildShareUrl } from '@/entities/listing';
import type { Contact, ListingDetail, OrgType } from '@/shared/api';
import { joinParts } from '@/shared/lib';
import type { MailDraft } from '@/shared/services';
import type { IconName } from '@/shared/ui';

const ORG_TYPE_ICONS: Record<OrgType, IconName> = {
  municipality: 'town-hall',
  operator: 'domain',
  provider: 'truck-outline',
  agent: 'briefcase-outline',
};

interface ContactSummary {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function summarizeContact({ orgType, organisation, role }: Contact): ContactSummary {
  const orgTypeLabel = orgType && t(`detail.contact.orgType.${orgType}`);
  const title = organisation ?? role ?? orgTypeLabel ?? t('detail.contact.title');
  return {
    icon: orgType ? ORG_TYPE_ICONS[orgType] : 'account-outline',
    title,
    subtitle: joinParts([orgTypeLabel, role].filter((part) => part !== title)),
  };
}

/** Names each contact by its type of organisation, or by number where that is ambiguous. */
export function listContactLabels(contacts: Contact[]): string[] {
  return contacts.map(({ orgType }, index) =>
    orgType && contacts.filter((other) => other.orgType === orgType).length === 1
      ? t(`detail.contact.orgType.${orgType}`)
      : t('detail.contact.numbered', { number: index + 1 }),
  );
}

export function buildPhoneUrl(phone: string): string {
  // "+49 (0) 231" is a common spelling, but the 0 must not be dialled after a country code.
  const withoutTrunkPrefix = phone.replace(/^((?:\+|00)\d+)[\s-]*\(0\)/, '$1');
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, '')}`;
}

export function buildEnquiry({ id, name, city }: ListingDetail, recipient: string): MailDraft {
  return {
    recipient,
    subject: t('detail.contact.subject', { name, city }),
    body: t('detail.contact.body', { name, city, url: buildShareUrl(id) }),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ListingDetail, useIsOnline } from '@/shared/api';
import type { MailDraft } from '@/shared/services';
import { defineStyles, radius, spacing } from '@/shared/theme';
import {
  Banner,
  IconTile,
  ModalSheet,
  SegmentedControl,
  Text,
  useHasVeryLargeText,
} from '@/shared/ui';

import { ContactButtons } from './ContactButtons';
import { ContactChannels } from './ContactChannels';
import { buildEnquiry, listContactLabels, summarizeContact } from '../../model/contacts';

/** Shows the subject of the mail, or why it cannot be written. */
function EnquiryNote({ enquiry }: { enquiry: MailDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('common.offline')}
        message={t('detail.contact.mailNeedsConnection')}
      />
    );
  }
  return (
    <View accessible style={styles.subject}>
      <Text variant="caption" color="textTertiary">
        {t('detail.contact.subjectLabel')}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {enquiry.subject}
      </Text>
    </View>
  );
}

interface ContactSheetProps {
  listing: ListingDetail;
  contactIndex: number;
  onSelect: (contactIndex: number) => void;
  onClose: () => void;
}

export function ContactSheet({
  listing,
  contactIndex,
  onSelect,
  onClose,
}: ContactSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const needsFullWidth = useHasVeryLargeText();
  const styles = useStyles();
  const contact = listing.contacts[contactIndex];
  if (!contact) return null;
  const { icon, title, subtitle } = summarizeContact(contact);
  const enquiry = contact.email ? buildEnquiry(listing, contact.email) : null;
  const segments = listContactLabels(listing.contacts).map((label, index) => ({
    label,
    value: String(index),
  }));
  return (
    <ModalSheet
      title={t('detail.contact.title')}
      onClose={onClose}
      footer={<ContactButtons phone={contact.phone} enquiry={enquiry} />}
    >
      {segments.length > 1 && (
        <SegmentedControl
          label={t('detail.section.contacts')}
          segments={segments}
          value={String(contactIndex)}
          onChange={(value) => onSelect(Number(value))}
        />
      )}
      <View style={styles.summary}>
        {!needsFullWidth && <IconTile icon={icon} tone={listing.category} size="large" />}
        <View accessible style={styles.names}>
          <Text variant="heading">{title}</Text>
          {subtitle ? (
            <Text variant="bodySmall" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <ContactChannels contact={contact} />
      {enquiry && <EnquiryNote enquiry={enquiry} />}
    </ModalSheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  subject: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Icon, type IconName, RowGroup, Text, Touchable } from '@/shared/ui';

import { useExternalActions } from '../../model/useExternalActions';

/** Unlike `new URL`, this cannot throw on an address that was edited in the database. */
function getHost(url: string): string {
  return url.split('/')[2] ?? url;
}

interface ChannelRowProps {
  label: string;
  value: string;
  actionLabel: string;
  actionIcon: IconName;
  onPress: () => void;
}

function ChannelRow({
  label,
  value,
  actionLabel,
  actionIcon,
  onPress,
}: ChannelRowProps): ReactElement {
  return (
    <Touchable aria-label={actionLabel} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
      <Icon name={actionIcon} color="textTertiary" />
    </Touchable>
  );
}

export function ContactChannels({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const { copyText, openWebsite } = useExternalActions();
  const { phone, email, website } = contact;
  if (!phone && !email && !website) return null;

  function renderCopyRow(channel: 'phone' | 'email', value: string): ReactElement {
    const label = t(`detail.contact.${channel}`);
    return (
      <ChannelRow
        label={label}
        value={value}
        actionLabel={t('detail.contact.copy', { label, value })}
        actionIcon="content-copy"
        onPress={() => void copyText(value, channel)}
      />
    );
  }

  return (
    <RowGroup>
      {phone ? renderCopyRow('phone', phone) : null}
      {email ? renderCopyRow('email', email) : null}
      {website ? (
        <ChannelRow
          label={t('detail.contact.website')}
          value={getHost(website)}
          actionLabel={t('detail.contact.openWebsite')}
          actionIcon="open-in-new"
          onPress={() => void openWebsite(website)}
        />
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '@/entities/session';
import { DeleteAccountButton, SignOutButton } from '@/features/sign-out';
import { getAppVersion } from '@/shared/config';
import { joinParts } from '@/shared/lib';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { Screen, ScreenScrollView, TabHeader, Text } from '@/shared/ui';
import { Logo } from '@/widgets/logo';

import { AccountSummary } from './AccountSummary';
import { GuestInvitation } from './GuestInvitation';
import { ProfileSection } from './ProfileSection';
import { SettingsSection } from './SettingsSection';

export function AccountPage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const version = getAppVersion();
  return (
    <Screen header={<TabHeader title={t('common.tabs.account')} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          {user ? <AccountSummary user={user} /> : <GuestInvitation />}
        </View>
        {user && <ProfileSection user={user} />}
        <SettingsSection />
        {user && (
          <View style={styles.actions}>
            <SignOutButton userId={user.id} style={styles.action} />
            <DeleteAccountButton userId={user.id} style={styles.action} />
          </View>
        )}
        <View style={styles.footer}>
          <Logo />
          <Text variant="caption" color="textTertiary">
            {joinParts([t('account.appName'), version && t('account.version', { version })])}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: { gap: spacing.md },
  hero: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1, minWidth: '45%' },
  footer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));

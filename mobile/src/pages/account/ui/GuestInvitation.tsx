import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from '@/features/sign-in';
import { spacing } from '@/shared/theme';
import { Button, Text } from '@/shared/ui';

export function GuestInvitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.invitation}>
      <Text role="heading" variant="title" color="onHero">
        {t('account.benefit.title')}
      </Text>
      <BenefitList isOnHero />
      <View style={styles.buttons}>
        <Button
          variant="hero"
          label={t('account.register.title')}
          onPress={() => router.navigate('/register')}
          style={styles.button}
        />
        <Button
          label={t('account.signIn.action')}
          onPress={() => router.navigate('/sign-in')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.md, paddingVertical: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
  button: { flexGrow: 1, minWidth: '45%' },
});

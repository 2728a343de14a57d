import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/shared/lib';
import { darkTheme, defineStyles, radius, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, IconButton, ScreenScrollView, Text } from '@/shared/ui';
import { Logo } from '@/widgets/logo';

import { MapIllustration } from './MapIllustration';
import { SignInForm } from './SignInForm';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <MapIllustration />
      <ScreenScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            variant="hero"
            label={t('common.close')}
            onPress={goBack}
            style={styles.closeButton}
          />
          <View style={styles.brand}>
            <Logo />
            <Text variant="heading" color="onHero" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('account.appName')}
            </Text>
          </View>
          <Text variant="display" color="onHero" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('account.signIn.tagline')}
          </Text>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xs }]}>
          <SignInForm />
        </View>
      </ScreenScrollView>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: darkTheme.colors.background },
  content: { gap: 0, paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
  header: { flexGrow: 3, gap: spacing.xs, padding: spacing.xl, paddingTop: spacing.xs },
  closeButton: { marginLeft: -spacing.xs, marginBottom: 'auto' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxl },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));

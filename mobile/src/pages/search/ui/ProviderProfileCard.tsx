import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFilters } from '@/entities/filter';
import { useProviderProfile } from '@/entities/provider-profile';
import { joinParts } from '@/shared/lib';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { Icon, IconTile, Text, Touchable } from '@/shared/ui';

export function ProviderProfileCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const chips = describeFilters({ provider: useProviderProfile() }, ['provider']);
  return (
    <Touchable onPress={() => router.navigate('/provider-profile')} style={styles.card}>
      <IconTile icon="truck-check-outline" tone="hero" size="medium" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onHero">
          {t('search.profile.title')}
        </Text>
        <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
          {joinParts(chips.map(({ label }) => label)) || t('search.profile.teaser')}
        </Text>
      </View>
      <Icon name="chevron-right" color="onHero" />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
  texts: { flex: 1, gap: 2 },
}));

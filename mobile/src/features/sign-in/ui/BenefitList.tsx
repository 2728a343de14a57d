import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Icon, IconTile, Text } from '@/shared/ui';

const BENEFITS = [
  { name: 'favourites', icon: 'heart-outline' },
  { name: 'compare', icon: 'compare-horizontal' },
  { name: 'radar', icon: 'radar' },
] as const;

/** Tells a guest what an account adds. */
export function BenefitList({ isOnHero = false }: { isOnHero?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          {isOnHero ? <Icon name={icon} color="brand" /> : <IconTile icon={icon} tone="primary" />}
          <Text
            variant={isOnHero ? 'labelMedium' : 'label'}
            color={isOnHero ? 'onHero' : 'textPrimary'}
            style={styles.text}
          >
            {t(`account.benefit.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});

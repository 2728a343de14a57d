import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListingCardSkeleton } from '@/entities/listing';
import { spacing } from '@/shared/theme';

export function SkeletonCards({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <ListingCardSkeleton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.xs } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/shared/theme';
import { RowGroup, Skeleton } from '@/shared/ui';

const ROW_COUNT = 3;

export function OverviewSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      <Skeleton width="100%" height={108} borderRadius={radius.card} />
      <Skeleton width={96} height={16} />
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} borderRadius={radius.control} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
});

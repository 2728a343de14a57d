import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/shared/theme';
import { Skeleton } from '@/shared/ui';

import { HEADER_IMAGE_HEIGHT } from './ColumnHeader';
import { COLUMN_GAP } from '../model/columnWidth';

const ROW_COUNT = 7;

function SkeletonColumn(): ReactElement {
  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <Skeleton width="100%" height={HEADER_IMAGE_HEIGHT} borderRadius={radius.control} />
        <Skeleton width="85%" height={16} />
        <Skeleton width="55%" height={12} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} width="100%" height={33} />
      ))}
    </View>
  );
}

export function ComparisonSkeleton({ columnCount }: { columnCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.table}>
      {Array.from({ length: columnCount }, (_, index) => (
        <SkeletonColumn key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: COLUMN_GAP, paddingHorizontal: spacing.screenPadding },
  column: { flex: 1, gap: spacing.xxl },
  header: { gap: spacing.xs },
});

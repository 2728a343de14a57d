import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { RowGroup, Skeleton } from '@/shared/ui';

import { ROW_IMAGE_BOX } from './RowContent';

const ROW_COUNT = 5;

export function FavouritesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <Skeleton width={72} height={14} />
      <Skeleton width={140} height={22} />
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton {...ROW_IMAGE_BOX} />
            <View style={styles.lines}>
              <Skeleton width="78%" height={14} />
              <Skeleton width="44%" height={10} />
              <Skeleton width="52%" height={16} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
  lines: { flex: 1, justifyContent: 'space-around' },
});

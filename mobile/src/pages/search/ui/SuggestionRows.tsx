import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Suggestions } from '@/shared/suggestions';
import { spacing } from '@/shared/theme';
import { type BannerProps, RetryBanner, RowGroup, Skeleton } from '@/shared/ui';

function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={36} height={36} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={14} />
        <Skeleton width="40%" height={10} />
      </View>
    </View>
  );
}

interface SuggestionRowsProps {
  suggestions: Suggestions<unknown>;
  failureBanner: BannerProps;
  children: ReactNode;
}

/** Shows `children` as rows, a skeleton before the first response, or a banner after a failure. */
export function SuggestionRows({
  suggestions: { data, error, retry },
  failureBanner,
  children,
}: SuggestionRowsProps): ReactElement {
  const { t } = useTranslation();
  if (data) return <RowGroup>{children}</RowGroup>;
  if (!error) {
    return (
      <RowGroup accessible role="progressbar" aria-label={t('common.loading')}>
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    );
  }
  return <RetryBanner {...failureBanner} onRetry={retry} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 56,
    paddingHorizontal: spacing.sm,
  },
  lines: { flex: 1, gap: 6 },
});

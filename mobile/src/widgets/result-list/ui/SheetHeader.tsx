import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type SearchResults, useIsShowingGermany, useSearchStore } from '@/entities/search';
import { formatQuantity } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { SheetHandle, SINGLE_LINE_PROPS, Skeleton, Text } from '@/shared/ui';

import { ListActions, MapActions, type SheetActionsProps } from './SheetActions';
import { useCollapsedSheetHeight } from '../model/sheetGeometry';

function ResultCount({ results: { resultSet, error } }: { results: SearchResults }): ReactElement {
  const { t } = useTranslation();
  if (!resultSet && !error) return <Skeleton width={104} height={24} />;

  function describeCount(): string {
    if (!resultSet) return t('map.sheet.unavailable');
    return resultSet.source === 'cache'
      ? t('map.sheet.lastResults')
      : t('listing.resultCount', { count: resultSet.totalCount });
  }

  return (
    <Text role="heading" aria-live="polite" variant="heading" isNumeric {...SINGLE_LINE_PROPS}>
      {describeCount()}
    </Text>
  );
}

function ScopeCaption(): ReactElement {
  const { t } = useTranslation();
  const scope = useSearchStore((state) => state.scope);
  const scopeType = useIsShowingGermany() ? 'nationwide' : scope.type;
  const radius = scope.type === 'radius' ? formatQuantity(scope.radiusKm, 'km') : undefined;
  return (
    <Text variant="bodySmall" color="textTertiary" {...SINGLE_LINE_PROPS}>
      {t(`map.scope.${scopeType}`, { radius })}
    </Text>
  );
}

/** The count stays mounted in every view, so a screen reader keeps its focus on it. */
export function SheetHeader(props: SheetActionsProps): ReactElement {
  const { results, view } = props;
  const collapsedHeight = useCollapsedSheetHeight();
  const isList = view === 'list';
  return (
    <View style={[!isList && { height: collapsedHeight }, view === 'split' && styles.splitHeader]}>
      {!isList && <SheetHandle />}
      <View style={[styles.row, isList ? styles.listRow : styles.mapRow]}>
        <View style={styles.texts}>
          <ResultCount results={results} />
          {!isList && <ScopeCaption />}
        </View>
        {isList ? <ListActions {...props} /> : <MapActions {...props} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screenPadding,
  },
  listRow: { minHeight: 52, paddingTop: spacing.xs },
  splitHeader: { marginBottom: -spacing.md },
  mapRow: { flex: 1, paddingBottom: spacing.xs },
  texts: { flex: 1 },
});

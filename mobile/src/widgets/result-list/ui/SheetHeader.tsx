import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type ResultView,
  type SearchResults,
  useIsShowingGermany,
  useSearchStore,
} from '@/entities/search';
import { formatQuantity } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { spacing } from '@/shared/theme';
import {
  Button,
  COMPACT_FONT_SCALE,
  IconButton,
  SheetHandle,
  SINGLE_LINE_PROPS,
  Skeleton,
  Text,
} from '@/shared/ui';

import { SortButton } from './SortButton';
import { useCollapsedSheetHeight } from '../model/sheetGeometry';
import { useSaveSearch } from '../model/useSaveSearch';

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

interface SheetHeaderProps {
  results: SearchResults;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
}

export function SheetHeader({ results, view, onViewChange }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const collapsedHeight = useCollapsedSheetHeight();
  const saveSearch = useSaveSearch(results);

  if (view === 'list') {
    const canSort = results.resultSet ? results.resultSet.source === 'server' : !results.error;
    return (
      <View style={[styles.row, styles.listRow]}>
        <View style={styles.texts}>
          <ResultCount results={results} />
        </View>
        {canSort && <SortButton />}
        {MapView && (
          <Button
            variant="outline"
            size="medium"
            icon="map-outline"
            label={t('map.sheet.map')}
            maxFontScale={COMPACT_FONT_SCALE}
            onPress={() => onViewChange('map')}
          />
        )}
      </View>
    );
  }
  return (
    <View style={[{ height: collapsedHeight }, view === 'split' && styles.splitHeader]}>
      <SheetHandle />
      <View style={[styles.row, styles.mapRow]}>
        <View style={styles.texts}>
          <ResultCount results={results} />
          <ScopeCaption />
        </View>
        {view === 'map' && results.error && !results.resultSet && (
          <IconButton
            variant="tonal"
            icon="refresh"
            label={t('map.sheet.searchAgain')}
            onPress={results.retry}
          />
        )}
        {view === 'split' && saveSearch ? (
          <Button
            size="medium"
            icon="bell-plus-outline"
            label={t('map.sheet.save')}
            maxFontScale={COMPACT_FONT_SCALE}
            onPress={saveSearch}
          />
        ) : (
          <Button
            variant="neutral"
            size="medium"
            icon="format-list-bulleted"
            label={t('map.sheet.list')}
            maxFontScale={COMPACT_FONT_SCALE}
            onPress={() => onViewChange('list')}
          />
        )}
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

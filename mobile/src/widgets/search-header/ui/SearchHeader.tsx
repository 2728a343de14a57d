import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeFilters, removeFilter } from '@/entities/filter';
import {
  type ResultView,
  type SearchResults,
  updateSearch,
  useSearchStore,
} from '@/entities/search';
import { useIsOnline } from '@/shared/api';
import { defineStyles, sizes, spacing } from '@/shared/theme';
import { OfflineBanner, RemovableChip, ScrollingRow } from '@/shared/ui';

import { CategoryToggles } from './CategoryToggles';
import { RadiusButton } from './RadiusButton';
import { SearchSummaryBar } from './SearchSummaryBar';

/** Returns the height of the status bar, the search bar and the category toggles together. */
export function useMinHeaderHeight(): number {
  return useSafeAreaInsets().top + 2 * (spacing.xs + sizes.searchBar);
}

interface SearchHeaderProps {
  view: ResultView;
  results: SearchResults;
  onHeightChange: (height: number) => void;
  /** A banner below the controls. */
  children: ReactNode;
}

export function SearchHeader({
  view,
  results: { resultSet, error },
  onHeightChange,
  children,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const scope = useSearchStore((state) => state.scope);
  const filters = useSearchStore((state) => state.filters);
  const categories = useSearchStore((state) => state.categories);
  const activeFilters = describeFilters(filters, categories);
  const isFloating = view !== 'list';
  const counts = resultSet?.countsByCategory ?? (error ? null : undefined);
  const isFromCache = resultSet !== undefined && resultSet.source !== 'server';

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.header, !isFloating && styles.opaque, { paddingTop: insets.top + spacing.xs }]}
    >
      <SearchSummaryBar filterCount={activeFilters.length} isFloating={isFloating} />
      {isOnline && <CategoryToggles counts={counts} isFloating={isFloating} />}
      {isOnline && (scope.type === 'radius' || activeFilters.length > 0) && (
        <ScrollingRow>
          {scope.type === 'radius' && <RadiusButton area={scope} view={view} />}
          {activeFilters.map(({ path, label }) => (
            <RemovableChip
              key={path}
              label={label}
              onRemove={() => updateSearch({ filters: removeFilter(filters, path) })}
            />
          ))}
        </ScrollingRow>
      )}
      {!isOnline || isFromCache ? (
        <OfflineBanner
          dataUpdatedAt={resultSet?.loadedAt}
          message={t(
            resultSet?.source === 'cachedRegion' ? 'map.sheet.incomplete' : 'map.sheet.offlineHint',
          )}
          isFloating={isFloating}
        />
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.xs,
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.surface, boxShadow: `0 1px 0 ${colors.border}` },
}));

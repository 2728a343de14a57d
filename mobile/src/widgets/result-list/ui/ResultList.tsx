import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet } from 'react-native';

import {
  type ResultView,
  type SearchResults,
  useSearchCriteria,
  useSearchStore,
} from '@/entities/search';
import type { ListingSummary } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { ErrorState, RetryBanner } from '@/shared/ui';

import { ListCaption } from './ListCaption';
import { NoResults } from './NoResults';
import { ResultCard } from './ResultCard';
import { SkeletonCards } from './SkeletonCards';

const VISIBLE_CARD_COUNT = 5;

interface ResultListProps {
  results: SearchResults;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
}

function ListPlaceholder({
  results,
  view,
}: Pick<ResultListProps, 'results' | 'view'>): ReactElement {
  const { t } = useTranslation();
  const { resultSet, error, retry, showLastResults } = results;
  if (error) {
    const secondaryAction =
      showLastResults && !resultSet
        ? { label: t('map.sheet.showLastResults'), onPress: showLastResults }
        : undefined;
    return (
      <ErrorState
        error={error}
        onRetry={retry}
        secondaryAction={secondaryAction}
        isCompact={view !== 'list'}
      />
    );
  }
  return resultSet ? (
    <NoResults relaxation={resultSet.relaxations[0]} view={view} />
  ) : (
    <SkeletonCards count={VISIBLE_CARD_COUNT} />
  );
}

function ListFooter({ results }: { results: SearchResults }): ReactElement | null {
  const { t } = useTranslation();
  if (results.nextPageStatus === 'none') return null;
  if (results.nextPageStatus === 'available') return <SkeletonCards count={1} />;
  return (
    <RetryBanner
      icon="alert-outline"
      title={t('map.sheet.loadMoreFailed')}
      onRetry={results.loadNextPage}
    />
  );
}

export function ResultList({ results, view, onViewChange }: ResultListProps): ReactElement {
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const criteria = useSearchCriteria();
  const sort = useSearchStore((state) => state.sort);
  const newListingIds = useSearchStore((state) => state.newListingIds);
  const listings = results.resultSet?.items;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria, sort]);

  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<ListingSummary>) => (
      <ResultCard listing={item} isNew={newListingIds.includes(item.id)} />
    ),
    [newListingIds],
  );

  return (
    <BottomSheetFlatList
      ref={listRef}
      testID="result-list"
      data={listings}
      renderItem={renderCard}
      initialNumToRender={VISIBLE_CARD_COUNT}
      onEndReached={results.nextPageStatus === 'available' ? results.loadNextPage : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <ListCaption results={results} view={view} onViewChange={onViewChange} />
      }
      ListEmptyComponent={<ListPlaceholder results={results} view={view} />}
      ListFooterComponent={<ListFooter results={results} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: spacing.xs,
  },
});

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListingDetails } from '@/features/load-listings';
import { getFailureCode } from '@/shared/api';
import { openTab } from '@/shared/lib';
import { spacing } from '@/shared/theme';
import {
  EmptyState,
  ErrorState,
  NavigationBar,
  OfflineBanner,
  Screen,
  ScreenScrollView,
} from '@/shared/ui';

import { ComparisonSkeleton } from './ComparisonSkeleton';
import { ComparisonTable } from './ComparisonTable';
import { ShareBar } from './ShareBar';
import { buildComparison } from '../model/comparison';
import { findCommonCategory, parseListingIds } from '../model/selection';

function openFavourites(): void {
  openTab('/favourites');
}

function InvalidSelection(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="compare-horizontal"
      tone="neutral"
      title={t('compare.invalid.title')}
      message={t('compare.invalid.message')}
      action={{
        label: t('compare.invalid.action'),
        icon: 'heart-outline',
        onPress: openFavourites,
      }}
    />
  );
}

export function ComparePage(): ReactElement {
  const { t } = useTranslation();
  const listingIds = parseListingIds(useLocalSearchParams().ids);
  const { listings, error, isFromCache, loadedAt, retry } = useListingDetails(listingIds);
  const category = listings && findCommonCategory(listings);
  const comparison = listings && category ? buildComparison(category, listings) : undefined;

  function renderBody(): ReactElement {
    if (comparison) return <ComparisonTable comparison={comparison} />;
    if (!listings && !error) return <ComparisonSkeleton columnCount={listingIds.length} />;
    const canRetry = error !== null && getFailureCode(error) !== 'not_found';
    return (
      <ScreenScrollView>
        {canRetry ? <ErrorState error={error} onRetry={retry} /> : <InvalidSelection />}
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      background="surface"
      header={
        <NavigationBar
          title={t('compare.title')}
          hasBorder={false}
          action={comparison && { label: t('compare.change'), onPress: openFavourites }}
        />
      }
      footer={comparison && <ShareBar comparison={comparison} includesImages={!isFromCache} />}
    >
      {comparison && isFromCache && (
        <View style={styles.banner}>
          <OfflineBanner dataUpdatedAt={loadedAt} />
        </View>
      )}
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.xs },
});

import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Search, useMatchCount } from '@/entities/search';
import { convertToCriteria, getSingleCategory, runSearch } from '@/features/run-search';
import { useIsOnline } from '@/shared/api';
import { formatQuantity } from '@/shared/i18n';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { Section, Text, Touchable, ScrollingRow } from '@/shared/ui';

import { RegionPicture } from './RegionPicture';
import { describeCategories } from '../model/describeSearch';
import {
  LOGISTICS_REGIONS,
  type LogisticsRegion,
  REGION_RADIUS_KM,
} from '../model/logisticsRegions';

interface RegionCardProps {
  region: LogisticsRegion;
  /** Its categories and filters apply to the region. */
  search: Search;
}

function RegionCard({ region: { id, centre }, search }: RegionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const label = t(`search.regions.name.${id}`);
  const category = getSingleCategory(search.categories);
  const regionSearch: Search = {
    ...search,
    q: '',
    scope: { type: 'radius', centre, radiusKm: REGION_RADIUS_KM, label },
  };
  // The tab stays mounted, and must not count again for each change on the map.
  const count = useMatchCount(isOnline && isFocused ? convertToCriteria(regionSearch) : null);

  function describeCount(): string {
    if (count === undefined) return describeCategories(search.categories);
    return category
      ? t(`listing.categoryCount.${category}`, { count })
      : t('listing.resultCount', { count });
  }

  return (
    <Touchable disabled={!isOnline} onPress={() => runSearch(regionSearch)} style={styles.card}>
      <RegionPicture centre={centre} isMuted={!isOnline} />
      <View style={styles.texts}>
        <Text variant="label" color={isOnline ? 'textPrimary' : 'onDisabled'}>
          {label}
        </Text>
        <Text variant="caption" color="textTertiary" isNumeric>
          {describeCount()}
        </Text>
      </View>
    </Touchable>
  );
}

export function LogisticsRegions({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section
      title={t('search.regions.title')}
      note={t('map.area.radius', { radius: formatQuantity(REGION_RADIUS_KM, 'km') })}
    >
      <ScrollingRow>
        {LOGISTICS_REGIONS.map((region) => (
          <RegionCard key={region.id} region={region} search={search} />
        ))}
      </ScrollingRow>
    </Section>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    minWidth: 148,
    borderRadius: radius.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: 10 },
}));

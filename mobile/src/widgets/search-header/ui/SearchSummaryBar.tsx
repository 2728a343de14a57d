import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeArea,
  getFixedArea,
  type SearchScope,
  updateSearch,
  useSearchStore,
} from '@/entities/search';
import { useIsOnline } from '@/shared/api';
import { joinParts } from '@/shared/lib';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, CountBadge, Icon, IconButton, Text, Touchable } from '@/shared/ui';

import { useSurfaceStyle } from './useSurfaceStyle';

/** Returns the bar's title followed by its details, or nothing while the user only browses. */
function summarizeSearch(q: string, scope: SearchScope, t: TFunction): string[] {
  const textParts = q ? [t('map.header.quotedText', { q })] : [];
  if (scope.type === 'map') return textParts;
  if (scope.type === 'radius' && scope.label)
    return [...textParts, scope.label, describeArea({ ...scope, label: undefined })];
  return [...textParts, describeArea(getFixedArea(scope))];
}

interface SearchSummaryBarProps {
  filterCount: number;
  isFloating: boolean;
}

export function SearchSummaryBar({ filterCount, isFloating }: SearchSummaryBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const surfaceStyle = [useSurfaceStyle(isFloating), !isOnline && styles.disabled];
  const q = useSearchStore((state) => state.q);
  const scope = useSearchStore((state) => state.scope);
  const [title, ...details] = isOnline ? summarizeSearch(q, scope, t) : [];
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

  return (
    <View style={styles.row}>
      <View style={[styles.bar, surfaceStyle]}>
        <Touchable
          disabled={!isOnline}
          onPress={() => router.navigate({ pathname: '/search', params: { focus: 'true' } })}
          style={styles.summary}
        >
          <Icon
            name="magnify"
            size={sizes.iconLarge}
            color={isOnline ? 'textPrimary' : 'onDisabled'}
          />
          <View style={styles.texts}>
            {title ? (
              <Text variant="label" {...lineProps}>
                {title}
              </Text>
            ) : (
              <Text color={isOnline ? 'textTertiary' : 'onDisabled'} {...lineProps}>
                {t(isOnline ? 'map.header.placeholder' : 'map.header.offline')}
              </Text>
            )}
            {details.length > 0 && (
              <Text variant="caption" color="textTertiary" {...lineProps}>
                {joinParts(details)}
              </Text>
            )}
          </View>
        </Touchable>
        {title ? (
          <IconButton
            icon="close-circle"
            iconSize={sizes.iconMedium}
            color="textTertiary"
            label={t('map.header.clear')}
            onPress={() => updateSearch({ q: '', scope: { type: 'map' } })}
          />
        ) : null}
      </View>
      <View>
        <IconButton
          icon="tune-variant"
          label={t('map.header.filters', { count: filterCount })}
          disabled={!isOnline}
          onPress={() => router.navigate('/filters')}
          style={[styles.filterButton, surfaceStyle]}
        />
        <CountBadge count={filterCount} style={styles.filterBadge} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.searchBar,
    borderRadius: radius.card,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 13,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  filterButton: { width: sizes.searchBar, height: sizes.searchBar, borderRadius: radius.card },
  filterBadge: { position: 'absolute', top: -4, right: -4 },
  disabled: { borderColor: colors.disabled, backgroundColor: colors.disabled },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc } from '@/entities/listing';
import { toggleCategory, useSearchStore } from '@/entities/search';
import { CATEGORIES, type Category, type CategoryCounts } from '@/shared/api';
import { formatNumber } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { showToast, SINGLE_LINE_PROPS, Skeleton, Text, Touchable } from '@/shared/ui';

import { useSurfaceStyle } from './useSurfaceStyle';

interface CategoryTogglesProps {
  /** Undefined while the results load, and null if they have failed to. */
  counts: CategoryCounts | null | undefined;
  isFloating: boolean;
}

export function CategoryToggles({ counts, isFloating }: CategoryTogglesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const surfaceStyle = useSurfaceStyle(isFloating);
  const activeCategories = useSearchStore((state) => state.categories);

  function handlePress(category: Category): void {
    if (toggleCategory(category)) haptics.playSelection();
    else showToast({ icon: 'information-outline', title: t('map.header.lastCategory') });
  }

  function renderCount(category: Category, isOn: boolean): ReactElement {
    if (!isOn)
      return (
        <Text variant="captionStrong" color="textTertiary" {...SINGLE_LINE_PROPS}>
          {t('map.header.categoryOff')}
        </Text>
      );
    if (counts === undefined) return <Skeleton width={22} height={12} />;
    return (
      <Text variant="label" isNumeric {...SINGLE_LINE_PROPS}>
        {counts ? formatNumber(counts[category]) : '–'}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      {CATEGORIES.map((category) => {
        const isOn = activeCategories.includes(category);
        const label =
          isOn && counts
            ? t(`listing.categoryCount.${category}`, { count: counts[category] })
            : t(`listing.categoryPlural.${category}`);
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => handlePress(category)}
            style={[styles.toggle, surfaceStyle, !isOn && styles.off]}
          >
            <View style={styles.count}>
              <CategoryDisc category={category} variant={isOn ? 'filled' : 'outlined'} />
              {renderCount(category, isOn)}
            </View>
            <Text
              variant="caption"
              color={isOn ? 'textSecondary' : 'textTertiary'}
              {...SINGLE_LINE_PROPS}
            >
              {t(`listing.categoryShort.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xxs },
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: sizes.searchBar,
    borderRadius: radius.control,
  },
  off: { backgroundColor: colors.surfaceVariant },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));

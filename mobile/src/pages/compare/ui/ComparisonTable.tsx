import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { defineStyles, sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, Icon, Text, MAX_FONT_SCALE } from '@/shared/ui';

import { ColumnHeader } from './ColumnHeader';
import { ComparisonCell } from './ComparisonCell';
import { PinnedLabel } from './PinnedLabel';
import { COLUMN_GAP, getColumnWidth } from '../model/columnWidth';
import type { Comparison, Row } from '../model/comparison';

function SwipeHint(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hint}>
      <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('compare.swipeHint')}
      </Text>
      <Icon name="gesture-swipe-horizontal" size={sizes.iconSmall} color="textTertiary" />
    </View>
  );
}

/** The header stays above the rows, and both scroll sideways together. */
export function ComparisonTable({ comparison }: { comparison: Comparison }): ReactElement {
  const styles = useStyles();
  const { columns, groups } = comparison;
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const columnWidth = getColumnWidth(
    screenWidth,
    columns.length,
    Math.min(fontScale, MAX_FONT_SCALE),
  );
  const tableWidth =
    columns.length * (columnWidth + COLUMN_GAP) - COLUMN_GAP + 2 * spacing.screenPadding;
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  function renderRow({ label, icon, cells }: Row): ReactElement {
    return (
      <View key={label} style={styles.row}>
        <PinnedLabel scrollX={scrollX}>
          {icon && <Icon name={icon} size={sizes.iconSmall} color="textTertiary" />}
          <Text aria-hidden variant="caption" color="textTertiary" style={styles.label}>
            {label}
          </Text>
        </PinnedLabel>
        <View style={styles.columns}>
          {cells.map((cell, index) => (
            <ComparisonCell
              key={index}
              cell={cell}
              label={`${label}, ${columns[index]?.listing.name}`}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={handleScroll}
      scrollEventThrottle={16}
    >
      <View style={{ width: tableWidth }}>
        <View style={[styles.columns, styles.header]}>
          {columns.map((column) => (
            <ColumnHeader key={column.listing.id} column={column} width={columnWidth} />
          ))}
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.rows}>
          {groups.map(({ title, rows }, groupIndex) => (
            <Fragment key={title}>
              <PinnedLabel scrollX={scrollX}>
                <Text role="heading" variant="bodyStrong" style={styles.groupTitle}>
                  {title}
                </Text>
                {groupIndex === 0 && Math.floor(tableWidth) > screenWidth && <SwipeHint />}
              </PinnedLabel>
              {rows.map(renderRow)}
            </Fragment>
          ))}
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  header: {
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: spacing.sm,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  rows: { gap: 10, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.md },
  row: { gap: spacing.xxs },
  label: { flexShrink: 1 },
  groupTitle: { flex: 1, marginTop: spacing.sm },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, marginTop: spacing.sm },
}));

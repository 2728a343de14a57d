import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { describeFilters } from '@/entities/filter';
import { CATEGORY_ICONS } from '@/entities/listing';
import { describeArea } from '@/entities/search';
import type { SearchOrder } from '@/shared/api';
import { joinParts } from '@/shared/lib';
import { defineStyles, radius, sizes, spacing, useTheme } from '@/shared/theme';
import { Badge, COMPACT_FONT_SCALE, IconButton, IconTile, Text, Touchable } from '@/shared/ui';

interface OrderRowProps {
  order: SearchOrder;
  isPushOff: boolean;
  isOpening: boolean;
  onPress: () => void;
  onMenuPress: () => void;
}

export function OrderRow({
  order,
  isPushOff,
  isOpening,
  onPress,
  onMenuPress,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, category, area, q, filters, radar, newCount } = order;
  const summary = joinParts([
    describeArea(area ?? undefined),
    q && t('map.header.quotedText', { q }),
    ...describeFilters(filters, [category]).map((filter) => filter.label),
  ]);
  const newLabel = t('orders.list.newCount', { count: newCount });
  const pushLabel = t(isPushOff ? 'orders.push.off' : 'orders.push.on');

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinParts([
          name,
          newCount > 0 && newLabel,
          t(`listing.categoryPlural.${category}`),
          summary,
          radar && pushLabel,
        ])}
        aria-busy={isOpening}
        onPress={onPress}
        onLongPress={onMenuPress}
        style={styles.content}
      >
        <IconTile icon={CATEGORY_ICONS[category]} tone={category} size="medium" />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" style={styles.name}>
              {name}
            </Text>
            {newCount > 0 && (
              <View style={styles.newBadge}>
                <Text
                  variant="captionStrong"
                  color="onPrimary"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {newLabel}
                </Text>
              </View>
            )}
          </View>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {summary}
          </Text>
          {radar && (
            <View style={styles.pushLine}>
              <Badge
                label={pushLabel}
                icon={isPushOff ? 'bell-off-outline' : 'bell-outline'}
                tone={isPushOff ? 'warning' : 'neutral'}
              />
            </View>
          )}
        </View>
      </Touchable>
      <View style={styles.trailing}>
        {isOpening ? (
          <ActivityIndicator aria-hidden color={colors.primaryIcon} />
        ) : (
          <IconButton
            icon="dots-vertical"
            color="textTertiary"
            iconSize={sizes.iconMedium}
            label={t('orders.menu.open', { name })}
            onPress={onMenuPress}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: sizes.minTouchTarget,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  name: { flex: 1 },
  newBadge: {
    justifyContent: 'center',
    minHeight: sizes.badge,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  pushLine: { flexDirection: 'row', marginTop: 2 },
  // It lies above the row and not inside it, because a screen reader skips a nested button.
  trailing: { position: 'absolute', right: 0, width: sizes.minTouchTarget },
}));

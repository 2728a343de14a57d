import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { FavouriteEntry } from '@/entities/favourite';
import { type ListingPreview, openListing } from '@/entities/listing';
import { defineStyles, sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, Icon, Text, Touchable } from '@/shared/ui';

import { RowContent } from './RowContent';

const SYNC_ICONS = {
  synced: { name: 'cloud-check-outline', color: 'textTertiary' },
  pending: { name: 'cloud-sync-outline', color: 'warning' },
} as const;

interface FavouriteRowProps extends Pick<FavouriteEntry, 'listing' | 'syncState'> {
  onRemove: (listing: ListingPreview) => void;
  onOpenMenu: (listing: ListingPreview) => void;
}

/** Removal takes a swipe, a long press, or a screen reader's action. */
export const FavouriteRow = memo(function FavouriteRow({
  listing,
  syncState,
  onRemove,
  onOpenMenu,
}: FavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The release of a swipe, and the tap that closes the row again, are not presses of the row.
  const isSwipedRef = useRef(false);

  function renderRemoveButton(): ReactElement {
    return (
      <Touchable
        aria-label={t('common.removeItem', { label: listing.name })}
        pressedColor="primaryPressedOverlay"
        onPress={() => onRemove(listing)}
        style={styles.removeButton}
      >
        <Icon name="trash-can-outline" size={sizes.iconLarge} color="onDestructive" />
        <Text
          variant="captionStrong"
          color="onDestructive"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('favourites.remove')}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <Touchable
        role="link"
        accessibilityActions={[{ name: 'remove', label: t('favourites.remove') }]}
        onAccessibilityAction={() => onRemove(listing)}
        onPress={() => !isSwipedRef.current && openListing(listing.id)}
        onLongPress={() => !isSwipedRef.current && onOpenMenu(listing)}
        style={styles.row}
      >
        <RowContent listing={listing} />
        <View role="img" aria-label={t(`favourites.syncState.${syncState}`)}>
          <Icon {...SYNC_ICONS[syncState]} />
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    backgroundColor: colors.surface,
  },
  removeButton: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.destructive,
  },
}));

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/entities/favourite';
import { ListingImage, type ListingPreview } from '@/entities/listing';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { ActionBar, Button, Icon } from '@/shared/ui';

/** The thumbnail of a selected listing, or an empty slot. */
export function CompareSlot({ listing }: { listing: ListingPreview | undefined }): ReactElement {
  const styles = useStyles();
  return listing ? (
    <ListingImage
      source={listing.thumbnail}
      category={listing.category}
      iconSize={sizes.iconMedium}
      style={styles.slot}
    />
  ) : (
    <View style={[styles.slot, styles.emptySlot]}>
      <Icon name="plus" size={18} color="textTertiary" />
    </View>
  );
}

export function CompareBar({ listings }: { listings: ListingPreview[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canCompare = listings.length >= MIN_COMPARED_COUNT;

  function openComparison(): void {
    const ids = listings.map((listing) => listing.id).join(',');
    router.navigate({ pathname: '/compare', params: { ids } });
  }

  return (
    <ActionBar>
      <View style={styles.bar}>
        <View style={styles.slots}>
          {Array.from({ length: MAX_COMPARED_COUNT }, (_, index) => (
            <CompareSlot key={index} listing={listings[index]} />
          ))}
        </View>
        <Button
          label={
            canCompare
              ? t('favourites.selection.compareCount', { count: listings.length })
              : t('favourites.selection.start')
          }
          disabled={!canCompare}
          onPress={openComparison}
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  slots: { flexDirection: 'row', gap: spacing.xxs },
  slot: { width: 40, height: 40, borderRadius: radius.small },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.borderWidth,
    borderStyle: 'dashed',
    borderColor: colors.borderControl,
  },
  button: { flexGrow: 1 },
}));

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getKeyFigure, type ListingPreview } from '@/entities/listing';
import { joinParts } from '@/shared/lib';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { Button, ModalSheet, RowGroup, Text, Touchable } from '@/shared/ui';

import { CompareSlot } from './CompareBar';

interface ReplaceSheetProps {
  listings: ListingPreview[];
  overflowListing: ListingPreview;
  /** Receives the id of the replaced listing, or that of `overflowListing` on close. */
  onDeselect: (listingId: string) => void;
}

export function ReplaceSheet({
  listings,
  overflowListing,
  onDeselect,
}: ReplaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [replacedId, setReplacedId] = useState<string>();
  return (
    <ModalSheet
      title={t('favourites.replace.title')}
      onClose={() => onDeselect(overflowListing.id)}
      footer={
        <Button
          label={t('favourites.replace.confirm')}
          disabled={replacedId === undefined}
          onPress={() => replacedId && onDeselect(replacedId)}
        />
      }
    >
      <Text variant="bodySmall" color="textTertiary">
        {t('favourites.replace.message', { name: overflowListing.name })}
      </Text>
      <RowGroup role="radiogroup" aria-label={t('favourites.replace.title')}>
        {listings.map((listing) => (
          <Touchable
            key={listing.id}
            role="radio"
            aria-checked={listing.id === replacedId}
            onPress={() => setReplacedId(listing.id)}
            style={styles.option}
          >
            <CompareSlot listing={listing} />
            <View style={styles.texts}>
              <Text variant="label">{listing.name}</Text>
              <Text variant="caption" color="textTertiary">
                {joinParts([listing.city, getKeyFigure(listing)?.value])}
              </Text>
            </View>
            <View style={[styles.radio, listing.id === replacedId && styles.checkedRadio]} />
          </Touchable>
        ))}
      </RowGroup>
    </ModalSheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  texts: { flex: 1 },
  radio: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.borderControl,
  },
  checkedRadio: { borderWidth: 7, borderColor: colors.selected },
}));

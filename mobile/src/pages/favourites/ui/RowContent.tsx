import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDistanceText } from '@/entities/device-position';
import { KeyFigureText, ListingImage, type ListingPreview } from '@/entities/listing';
import { joinParts } from '@/shared/lib';
import { radius, spacing } from '@/shared/theme';
import { Badge, Text, useHasVeryLargeText } from '@/shared/ui';

export const ROW_IMAGE_BOX = { width: 72, height: 64, borderRadius: radius.small };

interface RowContentProps {
  listing: ListingPreview;
  isDisabled?: boolean;
}

export function RowContent({ listing, isDisabled = false }: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const { category, city, name, status, thumbnail } = listing;
  const distance = useDistanceText(listing);
  const needsFullWidth = useHasVeryLargeText();
  const isMuted = isDisabled || status === 'withdrawn';
  return (
    <View style={styles.content}>
      {!needsFullWidth && (
        <ListingImage
          source={thumbnail}
          category={category}
          iconSize={26}
          style={[styles.image, isMuted && styles.mutedImage]}
        />
      )}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={isMuted ? 'textTertiary' : 'textPrimary'}
          numberOfLines={needsFullWidth ? undefined : 2}
        >
          {name}
        </Text>
        <Text variant="caption" color="textTertiary">
          {joinParts([city, distance])}
        </Text>
        <View style={styles.facts}>
          {status === 'withdrawn' ? (
            <Badge icon="cancel" label={t('listing.status.withdrawn')} />
          ) : (
            <View style={[styles.figure, isMuted && styles.mutedFigure]}>
              <KeyFigureText listing={listing} variant="bodyStrong" />
            </View>
          )}
          {status === 'reserved' && <Badge label={t('listing.status.reserved')} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  image: { ...ROW_IMAGE_BOX, height: 'auto', minHeight: ROW_IMAGE_BOX.height },
  texts: { flex: 1, justifyContent: 'center' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginTop: spacing.xxs,
  },
  figure: { flexShrink: 1 },
  mutedImage: { opacity: 0.35 },
  mutedFigure: { opacity: 0.65 },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingImage } from '@/entities/listing';
import type { ListingDetail } from '@/shared/api';
import { useServices } from '@/shared/services';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, Icon, Text } from '@/shared/ui';

export const CAROUSEL_HEIGHT = 300;
/** More dots would overlap the counter. */
const MAX_DOT_COUNT = 10;

export function ImageCarousel({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Pager } = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  const { images, category, status } = listing;
  return (
    <View>
      <Pager height={CAROUSEL_HEIGHT} onPageChange={setPageIndex}>
        {images.map((image, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={t('detail.picture', { number: index + 1, total: images.length })}
          >
            <ListingImage
              source={image}
              category={category}
              iconSize={56}
              style={[styles.image, status === 'withdrawn' && styles.faded]}
            />
          </View>
        ))}
      </Pager>
      {images.length > 1 && (
        <View aria-hidden style={styles.indicators}>
          {images.length <= MAX_DOT_COUNT && (
            <View style={styles.pill}>
              {images.map((_, index) => (
                <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
              ))}
            </View>
          )}
          <View style={[styles.pill, styles.counter]}>
            <Icon name="image-outline" size={14} color="onHero" />
            <Text
              variant="captionStrong"
              color="onHero"
              isNumeric
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {pageIndex + 1} / {images.length}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  image: { height: CAROUSEL_HEIGHT },
  faded: { opacity: 0.35 },
  indicators: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
  counter: { position: 'absolute', right: spacing.screenPadding },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.55, backgroundColor: colors.onHero },
  activeDot: { width: 16, opacity: 1 },
}));

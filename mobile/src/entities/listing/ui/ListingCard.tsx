import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingSummary } from '@/shared/api';
import { formatDistance } from '@/shared/i18n';
import { defineStyles, radius, shadows, sizes, spacing } from '@/shared/theme';
import { Badge, Icon, Skeleton, Text, Touchable, useHasVeryLargeText } from '@/shared/ui';

import { CategoryBadge } from './CategoryBadge';
import { KeyFigureText } from './KeyFigureText';
import { ListingImage } from './ListingImage';
import { describeCardFacts, describeDivisibility } from '../model/cardFacts';

const IMAGE_BOX = { width: 112, height: 120, borderRadius: 10 };

interface ListingCardProps {
  listing: ListingSummary;
  onPress: () => void;
  isNew?: boolean;
  /** A button in the top right corner. */
  action?: ReactNode;
}

export function ListingCard({
  listing,
  onPress,
  isNew = false,
  action,
}: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const needsFullWidth = useHasVeryLargeText();
  const factLines = [describeCardFacts(listing), describeDivisibility(listing.facts)].filter(
    Boolean,
  );
  return (
    <View>
      <Touchable role="link" onPress={onPress} style={styles.card}>
        {!needsFullWidth && (
          <ListingImage
            source={listing.thumbnail}
            category={listing.category}
            style={styles.image}
          />
        )}
        <View style={styles.content}>
          <View style={styles.badges}>
            <CategoryBadge category={listing.category} />
            {isNew && <Badge label={t('listing.status.new')} tone="primary" />}
            {listing.status === 'reserved' && <Badge label={t('listing.status.reserved')} />}
          </View>
          <View>
            <Text variant="bodyStrong" numberOfLines={needsFullWidth ? undefined : 2}>
              {listing.name}
            </Text>
            <View style={styles.location}>
              <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.city}>
                {listing.city}
              </Text>
              {listing.distanceKm !== null && (
                <>
                  <Text aria-hidden variant="caption" color="textTertiary">
                    ·
                  </Text>
                  <Icon name="near-me" size={12} color="textTertiary" />
                  <Text variant="caption" color="textTertiary" isNumeric>
                    {formatDistance(listing.distanceKm)}
                  </Text>
                </>
              )}
            </View>
          </View>
          <View>
            <KeyFigureText listing={listing} />
            {factLines.map((line) => (
              <Text key={line} variant="caption" color="textSecondary">
                {line}
              </Text>
            ))}
          </View>
        </View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function ListingCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Skeleton {...IMAGE_BOX} />
      <View style={styles.content}>
        <Skeleton width="40%" height={20} />
        <Skeleton width="88%" height={16} />
        <Skeleton width="54%" height={12} />
        <Skeleton width="48%" height={18} />
        <Skeleton width="78%" height={12} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  image: {
    width: IMAGE_BOX.width,
    minHeight: IMAGE_BOX.height,
    borderRadius: IMAGE_BOX.borderRadius,
  },
  content: { flex: 1, justifyContent: 'space-between', gap: spacing.xxs, paddingVertical: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs, paddingRight: spacing.xl },
  location: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  city: { flexShrink: 1 },
  action: { position: 'absolute', top: 0, right: 0 },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListingImage, openListing } from '@/entities/listing';
import { radius } from '@/shared/theme';
import { Badge, COMPACT_FONT_SCALE, Text, Touchable } from '@/shared/ui';

import type { Column } from '../model/comparison';
import { hyphenateCompounds } from '../model/lineBreaks';

export const HEADER_IMAGE_HEIGHT = 72;
/** In a narrower column, the star would wrap the badge's German label. */
const MIN_WIDTH_FOR_STAR = 114;

interface ColumnHeaderProps {
  column: Column;
  width: number;
}

export function ColumnHeader({ column, width }: ColumnHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { id, category, name, city, status, thumbnail } = column.listing;
  const bestCountLabel = t('compare.bestCount', { count: column.bestCount });
  return (
    <Touchable role="link" onPress={() => openListing(id)} style={styles.header}>
      <ListingImage source={thumbnail} category={category} style={styles.image} />
      <View style={styles.names}>
        <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {hyphenateCompounds(name)}
        </Text>
        <Text
          variant="caption"
          color="textTertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {city}
        </Text>
        {status !== 'active' && (
          <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`listing.status.${status}`)}
          </Text>
        )}
      </View>
      <View style={styles.badge}>
        {column.bestCount > 0 ? (
          <Badge
            label={bestCountLabel}
            tone="success"
            icon={width < MIN_WIDTH_FOR_STAR ? undefined : 'star'}
          />
        ) : (
          <Badge label={bestCountLabel} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, gap: 6, borderRadius: radius.small },
  image: { height: HEADER_IMAGE_HEIGHT, borderRadius: radius.control },
  names: { flexGrow: 1, gap: 2 },
  badge: { flexDirection: 'row' },
});

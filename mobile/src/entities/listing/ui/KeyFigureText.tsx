import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { getKeyFigure } from '../model/cardFacts';
import type { ListingPreview } from '../model/listing';

interface KeyFigureTextProps {
  listing: ListingPreview;
  variant?: 'heading' | 'bodyStrong';
}

export function KeyFigureText({ listing, variant = 'heading' }: KeyFigureTextProps): ReactElement {
  const { t } = useTranslation();
  const keyFigure = getKeyFigure(listing);
  if (!keyFigure) {
    return (
      <Text variant="label" color="textSecondary">
        {t(
          `listing.figure.${listing.category === 'provider' ? 'servicesOnRequest' : 'areaOnRequest'}`,
        )}
      </Text>
    );
  }
  return (
    <View style={styles.figure}>
      <Text variant={variant} isNumeric>
        {keyFigure.value}
      </Text>
      {keyFigure.caption ? (
        <Text variant="caption" color="textTertiary">
          {keyFigure.caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xxs,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDistanceText } from '@/entities/device-position';
import { CategoryBadge, formatPostalAddress } from '@/entities/listing';
import { useProviderProfile } from '@/entities/provider-profile';
import { joinParts } from '@/shared/lib';
import { spacing } from '@/shared/theme';
import { Badge, Text } from '@/shared/ui';

import type { ListingProps } from './listingProps';
import { chooseStatusBadge } from '../model/statusBadge';

export function ExposeTitle({ listing, values }: ListingProps): ReactElement {
  const { t } = useTranslation();
  const statusBadge = chooseStatusBadge(listing, values, useProviderProfile());
  const distance = useDistanceText(listing);
  return (
    <View style={styles.title}>
      <View style={styles.badges}>
        <CategoryBadge category={listing.category} />
        {statusBadge && <Badge {...statusBadge} />}
      </View>
      <Text role="heading" variant="title">
        {listing.name}
      </Text>
      <Text variant="bodySmall" color="textTertiary" selectable>
        {joinParts([
          formatPostalAddress(listing),
          !listing.street && listing.state,
          distance && t('detail.distance', { distance }),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs, marginBottom: spacing.xxs },
});

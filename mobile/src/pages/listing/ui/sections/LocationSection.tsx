import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/shared/services';
import { sizes, spacing } from '@/shared/theme';
import { AreaMap, IconButton, ListRow, RowGroup, Section, Text } from '@/shared/ui';

import { buildSiteMarker, getSiteBbox, listSiteDistances } from '../../model/location';
import type { ListingProps } from '../listingProps';

const MAP_HEIGHT = 160;

function openSiteMap(listingId: string): void {
  router.navigate({ pathname: '/listing/[id]/map', params: { id: listingId } });
}

export function LocationSection({ listing, values }: ListingProps): ReactElement | null {
  const { t } = useTranslation();
  const hasMap = useServices().MapView !== null;
  const connections = listSiteDistances(listing, values);
  if (!hasMap && connections.length === 0) return null;
  return (
    <Section
      title={t('detail.section.location')}
      note={connections.length > 0 ? t('detail.location.straightLine') : undefined}
      size="large"
    >
      <RowGroup>
        {hasMap && (
          <AreaMap
            target={getSiteBbox(listing)}
            height={MAP_HEIGHT}
            markers={[buildSiteMarker(listing)]}
          >
            <View style={styles.expandButton}>
              <IconButton
                icon="arrow-expand"
                label={t('detail.location.expand')}
                variant="floating"
                iconSize={sizes.iconMedium}
                onPress={() => openSiteMap(listing.id)}
              />
            </View>
          </AreaMap>
        )}
        {connections.map(({ key, icon, name, label, text }) => (
          <ListRow
            key={key}
            icon={icon}
            title={name ?? label}
            subtitle={name ? label : undefined}
            trailing={
              <Text variant="label" isNumeric>
                {text}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

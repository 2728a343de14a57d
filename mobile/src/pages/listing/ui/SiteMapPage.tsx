import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatPostalAddress } from '@/entities/listing';
import type { ListingDetail } from '@/shared/api';
import { fitBounds } from '@/shared/geo';
import { type MapCamera, useServices } from '@/shared/services';
import { durationsMs, shadows, spacing } from '@/shared/theme';
import { ActionBar, Button, Card, IconButton, NavigationBar, Screen, Text } from '@/shared/ui';

import { ListingLoader } from './ListingLoader';
import { buildSiteMarker, getSiteBbox } from '../model/location';
import { useExternalActions } from '../model/useExternalActions';

const NO_PADDING = { top: 0, bottom: 0, horizontal: 0 };

function SiteMap({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { openRoute } = useExternalActions();
  const cameraRef = useRef<MapCamera>(null);
  const cameraDurationMs = useReducedMotion() ? 0 : durationsMs.mapCamera;
  const bounds = fitBounds(getSiteBbox(listing), useWindowDimensions(), NO_PADDING);
  return (
    <Screen
      background="surface"
      header={<NavigationBar title={t('detail.section.location')} />}
      footer={
        <ActionBar>
          <Button
            label={t('detail.navigate')}
            icon="navigation-variant-outline"
            onPress={() => void openRoute(listing)}
          />
        </ActionBar>
      }
    >
      {MapView && (
        <MapView
          ref={cameraRef}
          initialBounds={bounds}
          isInteractive
          markers={[buildSiteMarker(listing)]}
        />
      )}
      <Card style={styles.address}>
        <Text variant="bodyStrong">{listing.name}</Text>
        <Text variant="bodySmall" color="textTertiary" selectable>
          {formatPostalAddress(listing)}
        </Text>
      </Card>
      <View style={styles.recentreButton}>
        <IconButton
          icon="image-filter-center-focus"
          label={t('detail.location.recentre')}
          variant="floating"
          onPress={() => cameraRef.current?.showBounds(bounds, cameraDurationMs)}
        />
      </View>
    </Screen>
  );
}

export function SiteMapPage(): ReactElement {
  return <ListingLoader renderListing={(listing) => <SiteMap listing={listing} />} />;
}

const styles = StyleSheet.create({
  address: {
    gap: 2,
    margin: spacing.screenPadding,
    paddingVertical: spacing.sm,
    boxShadow: shadows.floating,
  },
  recentreButton: { position: 'absolute', right: spacing.screenPadding, bottom: spacing.md },
});

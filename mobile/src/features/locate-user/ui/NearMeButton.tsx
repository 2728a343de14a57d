import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { refreshDevicePosition, useLocationStatus } from '@/entities/device-position';
import type { Bbox } from '@/shared/api';
import { GERMANY_BBOX, getAreaBbox, isInGermany } from '@/shared/geo';
import { useServices } from '@/shared/services';
import { IconButton, showToast } from '@/shared/ui';

import { buildNearbyArea } from '../api/findNearbyBbox';

export function NearMeButton({ onLocated }: { onLocated: (bbox: Bbox) => void }): ReactElement {
  const { t } = useTranslation();
  const { location, links } = useServices();
  const status = useLocationStatus();

  async function locateUser(): Promise<void> {
    const result = await refreshDevicePosition(location, true);
    if (result.status === 'unavailable') {
      showToast({
        icon: 'crosshairs-question',
        title: t('map.location.unavailable'),
        message: t('map.location.unavailableHint'),
      });
    } else if (result.status !== 'located') {
      showToast({
        icon: 'map-marker-off-outline',
        title: t(`map.location.${result.status}`),
        message: t('map.location.hint'),
        action: { label: t('common.openSettings'), onPress: () => void links.openSettings() },
      });
    } else if (isInGermany(result.position)) {
      onLocated(getAreaBbox(buildNearbyArea(result.position)));
    } else {
      showToast({
        icon: 'earth',
        title: t('map.location.abroad'),
        message: t('map.location.showingGermany'),
      });
      onLocated(GERMANY_BBOX);
    }
  }

  return (
    <IconButton
      variant="floating"
      icon={status === 'denied' || status === 'servicesOff' ? 'crosshairs-off' : 'crosshairs-gps'}
      label={t('map.controls.nearMe')}
      onPress={() => void locateUser()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: 48, height: 48 } });

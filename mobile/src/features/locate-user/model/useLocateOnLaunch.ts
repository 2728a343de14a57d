import { useEffect, useEffectEvent } from 'react';

import { refreshDevicePosition } from '@/entities/device-position';
import { useSearchStore } from '@/entities/search';
import type { Bbox } from '@/shared/api';
import { useOnForeground } from '@/shared/lib';
import { useServices } from '@/shared/services';

import { findNearbyBbox } from '../api/findNearbyBbox';

/**
 * Keeps the device position current. The first launch also asks for permission and shows the
 * user's surroundings, while later launches keep the last view.
 */
export function useLocateOnLaunch(showBbox: (bbox: Bbox) => void): void {
  const { location } = useServices();

  const showBboxIfMapScope = useEffectEvent((bbox: Bbox) => {
    if (useSearchStore.getState().scope.type === 'map') showBbox(bbox);
  });

  useEffect(() => {
    const isFirstLaunch = useSearchStore.getState().viewport === null;
    void refreshDevicePosition(location, isFirstLaunch).then(async (result) => {
      if (isFirstLaunch && result.status === 'located')
        showBboxIfMapScope(await findNearbyBbox(result.position));
    });
  }, [location]);

  useOnForeground(() => void refreshDevicePosition(location, false));
}

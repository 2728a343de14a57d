import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { deviceClipboard } from '@/adapters/clipboard';
import { DevicePager } from '@/adapters/DevicePager';
import { deviceHaptics } from '@/adapters/haptics';
import { deviceLinks } from '@/adapters/links';
import { deviceLocation } from '@/adapters/location';
import { deviceMail } from '@/adapters/mail';
import { DeviceMapView } from '@/adapters/map/DeviceMapView';
import { deviceNetwork } from '@/adapters/network';
import { devicePush } from '@/adapters/push';
import { deviceSecureStore } from '@/adapters/secureStore';
import { deviceShare } from '@/adapters/share';
import { App } from '@/bootstrap/App';
import { getApiUrl, hasGoogleMapsKey } from '@/shared/config';
import type { Services } from '@/shared/services';

const services: Services = {
  apiUrl: getApiUrl(),
  // Without a key, iOS falls back to Apple's map, while Google's map crashes on Android.
  MapView: Platform.OS === 'ios' || hasGoogleMapsKey() ? DeviceMapView : null,
  Pager: DevicePager,
  clipboard: deviceClipboard,
  haptics: deviceHaptics,
  links: deviceLinks,
  location: deviceLocation,
  mail: deviceMail,
  network: deviceNetwork,
  push: devicePush,
  secureStore: deviceSecureStore,
  share: deviceShare,
};

function DeviceApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);

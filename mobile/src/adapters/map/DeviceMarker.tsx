import { memo, type ReactElement } from 'react';
import { Image, Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { Category } from '@/shared/api';
import type { MapMarker } from '@/shared/services';

import { convertToLatLng } from './conversions';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
/** The size of the pin images in points, shadow included. */
const PIN_IMAGE_SIZE = { width: 40, height: 40 };
const Z_INDEXES: Record<MapMarker['type'], number> = { position: 0, pin: 1, cluster: 2 };

const PIN_IMAGES: Record<Category, { light: number; dark: number }> = {
  park: {
    light: require('../../../assets/pins/park-light.png'),
    dark: require('../../../assets/pins/park-dark.png'),
  },
  property: {
    light: require('../../../assets/pins/property-light.png'),
    dark: require('../../../assets/pins/property-dark.png'),
  },
  provider: {
    light: require('../../../assets/pins/provider-light.png'),
    dark: require('../../../assets/pins/provider-dark.png'),
  },
  warehouse: {
    light: require('../../../assets/pins/warehouse-light.png'),
    dark: require('../../../assets/pins/warehouse-dark.png'),
  },
};

interface DeviceMarkerProps {
  marker: MapMarker;
  colorScheme: 'light' | 'dark';
  onPress?: (key: string) => void;
}

/**
 * Android turns a marker's children into a bitmap, which can come out blank or clipped. So its pins
 * have no child, other markers have one of a fixed size, and `tracksViewChanges` is never toggled.
 * On iOS, the `image` prop loads through the legacy bridge, which is nil, so a pin is a child there.
 */
function UnmemoizedDeviceMarker({ marker, colorScheme, onPress }: DeviceMarkerProps): ReactElement {
  const commonProps = {
    coordinate: convertToLatLng(marker.coordinate),
    anchor: CENTRE_ANCHOR,
    zIndex: Z_INDEXES[marker.type],
    accessibilityLabel: marker.label,
    onPress: (): void => onPress?.(marker.key),
  };
  if (marker.type === 'pin') {
    const image = PIN_IMAGES[marker.category][colorScheme];
    if (Platform.OS === 'android') return <Marker {...commonProps} image={image} />;
    return (
      <Marker {...commonProps}>
        <View collapsable={false} style={PIN_IMAGE_SIZE}>
          <Image source={image} style={PIN_IMAGE_SIZE} />
        </View>
      </Marker>
    );
  }
  return (
    <Marker {...commonProps}>
      <View collapsable={false} style={{ width: marker.size, height: marker.size }}>
        {marker.content}
      </View>
    </Marker>
  );
}

/** A marker's key stands for its whole content. */
export const DeviceMarker = memo(
  UnmemoizedDeviceMarker,
  (previous, next) =>
    previous.marker.key === next.marker.key &&
    previous.marker.label === next.marker.label &&
    previous.colorScheme === next.colorScheme &&
    previous.onPress === next.onPress,
);

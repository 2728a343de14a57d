import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/shared/services';

export const PAGE_SIZE = { width: 390, height: 760 };

/** A map whose camera arrives at once. A test pans it by firing `boundsChange`. */
export function FakeMapView({
  ref,
  initialBounds,
  markers = [],
  shapes = [],
  onBoundsChange,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const [bounds, setBounds] = useState(initialBounds);
  const reportBounds = useEffectEvent(() => onBoundsChange?.(bounds));
  useImperativeHandle(ref, () => ({
    showBounds: (nextBounds) => setBounds(nextBounds),
    getBounds: () => Promise.resolve(bounds),
  }));
  useEffect(() => {
    reportBounds();
  }, [bounds]);
  return (
    <View testID="map-view">
      {shapes.map(({ outline }) => (
        <View key={outline.join()} testID="map-shape" />
      ))}
      {markers.map(({ key, label, type }) => (
        <Pressable
          key={key}
          testID={`map-${type}`}
          role="button"
          aria-label={label}
          onPress={() => onMarkerPress?.(key)}
        />
      ))}
    </View>
  );
}

import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/shared/services';

export const SCREEN_SIZE = { width: 390, height: 760 };

/** A test pans by firing `boundsChange`, which Testing Library delivers to this component's prop. */
function MapSurface({
  children,
}: PropsWithChildren<Pick<MapViewProps, 'onBoundsChange'>>): ReactElement {
  return <View testID="map-view">{children}</View>;
}

/** A map whose camera arrives at once. */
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
    <MapSurface onBoundsChange={setBounds}>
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
    </MapSurface>
  );
}

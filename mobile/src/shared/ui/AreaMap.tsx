import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bbox } from '../api';
import { fitBounds } from '../geo';
import { type MapViewProps, useServices } from '../services';
import { spacing, useTheme } from '../theme';

const PADDING = { top: spacing.sm, bottom: spacing.sm, horizontal: spacing.sm };

interface AreaMapProps extends Pick<MapViewProps, 'markers' | 'shapes'> {
  target: Bbox;
  height: number;
  /** Buttons above the map. Keep the bottom left free for its attribution. */
  children?: ReactNode;
}

/** A small map that shows `target` and takes no gestures. */
export function AreaMap({
  target,
  height,
  markers,
  shapes,
  children,
}: AreaMapProps): ReactElement | null {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  if (!MapView) return null;

  const bounds = fitBounds(target, { width, height }, PADDING);
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height, backgroundColor: colors.mapLand }}
    >
      <View aria-hidden style={styles.map}>
        {width > 0 && (
          <MapView
            key={bounds.join()}
            initialBounds={bounds}
            isInteractive={false}
            markers={markers}
            shapes={shapes}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });

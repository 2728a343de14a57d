import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@/shared/geo';
import { defineStyles } from '@/shared/theme';

import { MapSearch } from './MapSearch';

/** Measures the page first, because the camera and the sheet are laid out from its size. */
export function MapPage(): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-page" onLayout={handleLayout} style={styles.page}>
      {size && <MapSearch size={size} />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
}));

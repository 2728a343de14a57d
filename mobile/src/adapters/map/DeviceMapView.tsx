import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Polygon, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Bbox } from '@/shared/api';
import { hasGoogleMapsKey } from '@/shared/config';
import type { MapViewProps } from '@/shared/services';
import { sizes, useTheme } from '@/shared/theme';

import { convertToBbox, convertToLatLng, convertToMapRegion } from './conversions';
import { DeviceMarker } from './DeviceMarker';
import { buildMapStyle } from './mapStyle';

/** Google's map on iOS ignores a duration of 0 while it pans, as it does after a marker press. */
const MIN_DURATION_MS = 1;

export function DeviceMapView({
  ref,
  initialBounds,
  isInteractive,
  markers = [],
  shapes = [],
  onBoundsChange,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const colorScheme = theme.isDark ? 'dark' : 'light';
  const mapStyle = useMemo(() => buildMapStyle(theme), [theme]);
  const mapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  const pendingBoundsRef = useRef<Bbox | null>(null);

  // The native map drops a camera command that arrives before it is ready, and Android creates it
  // again after navigation. So a command stays pending until the camera has moved.
  function showBounds(bounds: Bbox, durationMs: number): void {
    pendingBoundsRef.current = bounds;
    if (!isReadyRef.current) return;
    mapRef.current?.animateToRegion(
      convertToMapRegion(bounds),
      Math.max(durationMs, MIN_DURATION_MS),
    );
  }

  // An event's region has a different centre on each platform, while the boundaries agree.
  async function getBounds(): Promise<Bbox | null> {
    // It rejects for a detached map, and has no extent before the Android map's first layout.
    const boundaries = await mapRef.current?.getMapBoundaries().catch(() => null);
    const hasExtent = boundaries && boundaries.northEast.latitude > boundaries.southWest.latitude;
    return hasExtent ? convertToBbox(boundaries) : null;
  }

  useImperativeHandle(ref, () => ({ showBounds, getBounds }));

  async function reportBounds(): Promise<void> {
    const bounds = await getBounds();
    if (bounds) onBoundsChange?.(bounds);
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingBoundsRef.current) showBounds(pendingBoundsRef.current, 0);
    void reportBounds();
  }

  function handleCameraIdle(): void {
    if (isReadyRef.current) pendingBoundsRef.current = null;
    void reportBounds();
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={hasGoogleMapsKey() ? PROVIDER_GOOGLE : undefined}
      customMapStyle={mapStyle}
      initialRegion={convertToMapRegion(initialBounds)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleCameraIdle}
    >
      {shapes.map(({ outline, holes }) => (
        <Polygon
          key={outline.join()}
          coordinates={outline.map(convertToLatLng)}
          holes={holes.map((hole) => hole.map(convertToLatLng))}
          strokeWidth={sizes.regionStroke}
          strokeColor={theme.colors.regionStroke}
          fillColor={theme.colors.regionFill}
        />
      ))}
      {markers.map((marker) => (
        <DeviceMarker
          key={`${colorScheme} ${marker.key}`}
          marker={marker}
          colorScheme={colorScheme}
          onPress={onMarkerPress}
        />
      ))}
    </NativeMapView>
  );
}

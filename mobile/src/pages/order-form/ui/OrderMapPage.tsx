import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawOverlay } from '@/features/draw-region';
import type { Area, Bbox } from '@/shared/api';
import {
  buildAreaShapes,
  cropBounds,
  fitBounds,
  GERMANY_BBOX,
  getAreaBbox,
  normalizeBbox,
  type Size,
} from '@/shared/geo';
import { goBack } from '@/shared/lib';
import { type MapCamera, useServices } from '@/shared/services';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { ActionBar, Button, IconButton, Text } from '@/shared/ui';

import { useOrderForm } from '../model/useOrderForm';

/** A full-screen map on which the user draws a region, or chooses what lies inside a frame. */
export function OrderMapPage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const areaType = useLocalSearchParams().areaType === 'polygon' ? 'polygon' : 'viewport';
  const { getValues, setValue } = useOrderForm();
  const [initialArea] = useState(() => getValues('area'));
  const [mapSize, setMapSize] = useState<Size | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const cameraRef = useRef<MapCamera>(null);
  const initialShapes = useMemo(
    () => (initialArea?.type === 'polygon' ? buildAreaShapes(initialArea) : []),
    [initialArea],
  );
  const initialBbox = initialArea ? getAreaBbox(initialArea) : GERMANY_BBOX;
  const framePadding = {
    top: insets.top + sizes.navigationBar + spacing.md,
    bottom: spacing.xxxl,
    horizontal: spacing.xl,
  };

  function applyArea(area: Area): void {
    setIsDrawing(false);
    setValue('area', area, { shouldDirty: true });
    goBack();
  }

  async function getMapBounds(): Promise<Bbox | null> {
    return (await cameraRef.current?.getBounds()) ?? null;
  }

  async function applyFrame(): Promise<void> {
    const bounds = await getMapBounds();
    if (!bounds || !mapSize) return;
    applyArea({ type: 'viewport', bbox: cropBounds(normalizeBbox(bounds), mapSize, framePadding) });
  }

  return (
    <View style={styles.page}>
      <View
        testID="order-map"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setMapSize({ width: layout.width, height: layout.height })
        }
        style={styles.page}
      >
        {MapView && mapSize && (
          <MapView
            ref={cameraRef}
            initialBounds={fitBounds(initialBbox, mapSize, framePadding)}
            isInteractive={!isDrawing}
            shapes={areaType === 'polygon' && !isDrawing ? initialShapes : undefined}
          />
        )}
        {areaType === 'viewport' && <View style={[styles.frame, { top: framePadding.top }]} />}
      </View>
      {!isDrawing && (
        <IconButton
          variant="floating"
          icon="arrow-left"
          label={t('common.back')}
          onPress={goBack}
          style={[styles.backButton, { top: insets.top + spacing.xs }]}
        />
      )}
      <ActionBar>
        <Text variant="bodySmall" color="textTertiary" align="center">
          {t(`orders.area.mapHint.${areaType}`)}
        </Text>
        {areaType === 'polygon' ? (
          <Button
            icon="gesture"
            label={t('orders.area.startDrawing')}
            onPress={() => setIsDrawing(true)}
          />
        ) : (
          <Button label={t('orders.area.applyViewport')} onPress={() => void applyFrame()} />
        )}
      </ActionBar>
      {isDrawing && mapSize && (
        <DrawOverlay
          mapSize={mapSize}
          hint={t('orders.area.drawHint')}
          getMapBounds={getMapBounds}
          onDrawn={(polygon) => applyArea({ type: 'polygon', polygon })}
          onCancel={() => setIsDrawing(false)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.mapLand },
  frame: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xxxl,
    borderRadius: radius.small,
    borderWidth: sizes.regionStroke,
    borderColor: colors.regionStroke,
    backgroundColor: colors.regionFill,
    pointerEvents: 'none',
  },
  backButton: { position: 'absolute', left: spacing.screenPadding },
}));

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bbox, Coordinate } from '@/shared/api';
import { convertViewPoint, type Point, type Size } from '@/shared/geo';
import { useServices } from '@/shared/services';
import { defineStyles, radius, shadows, spacing } from '@/shared/theme';
import { Banner, Button, COMPACT_FONT_SCALE, Icon, Text, useOverlay } from '@/shared/ui';

import { StrokeCanvas } from './StrokeCanvas';
import { closeStroke, type RegionErrorCode } from '../model/closeStroke';
import { isStraightStroke } from '../model/isStraightStroke';

interface DrawOverlayProps {
  /** The size of the map, whose top left corner is that of the screen. */
  mapSize: Size;
  getMapBounds: () => Promise<Bbox | null>;
  onDrawn: (polygon: Coordinate[]) => void;
  onCancel: () => void;
  /** Says what lifting the finger does, if it does not start a search. */
  hint?: string;
}

/** Covers sheet and tab bar instead of hiding them, so the map keeps its size and position. */
export function DrawOverlay({
  mapSize,
  getMapBounds,
  onDrawn,
  onCancel,
  hint,
}: DrawOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const [errorCode, setErrorCode] = useState<RegionErrorCode | null>(null);
  const isVisible = useOverlay(onCancel);

  async function finishStroke(points: Point[]): Promise<void> {
    if (isStraightStroke(points)) return setErrorCode('region_too_small');
    const bounds = await getMapBounds();
    if (!bounds) return onCancel();
    const result = closeStroke(points.map((point) => convertViewPoint(point, bounds, mapSize)));
    if ('errorCode' in result) return setErrorCode(result.errorCode);
    haptics.playSelection();
    onDrawn(result.polygon);
  }

  if (!isVisible) return null;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={t('map.controls.draw')}
        style={StyleSheet.absoluteFill}
      >
        <StrokeCanvas
          size={mapSize}
          isRejected={errorCode !== null}
          onStrokeStart={() => setErrorCode(null)}
          onStrokeEnd={(points) => void finishStroke(points)}
        />
        <View style={[styles.message, { top: insets.top + spacing.xs }]}>
          {errorCode ? (
            <Banner
              isFloating
              icon="alert-outline"
              title={t(`common.failure.${errorCode}`)}
              message={t(`map.draw.${errorCode}`)}
            />
          ) : (
            <View style={styles.instruction}>
              <View style={styles.instructionIcon}>
                <Icon name="gesture" size={26} color="brand" />
              </View>
              <View style={styles.instructionTexts}>
                <Text
                  variant="bodyStrong"
                  color="onHero"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {t('map.draw.title')}
                </Text>
                <Text
                  variant="bodySmall"
                  color="onHeroMuted"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {hint ?? t('map.draw.hint')}
                </Text>
              </View>
            </View>
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <Text
            variant="bodySmall"
            color="textTertiary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('map.draw.closesItself')}
          </Text>
          <Button variant="outline" icon="close" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </View>
    </Portal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  message: {
    position: 'absolute',
    left: spacing.screenPadding,
    right: spacing.screenPadding,
    pointerEvents: 'none',
  },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  instructionIcon: {
    padding: 9,
    borderRadius: radius.control,
    backgroundColor: colors.heroVariant,
  },
  instructionTexts: { flex: 1 },
  panel: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getFixedArea, type ResultView, updateSearch, useSearchStore } from '@/entities/search';
import { NearMeButton } from '@/features/locate-user';
import { type Bbox, useIsOnline } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Button, COMPACT_FONT_SCALE } from '@/shared/ui';

interface MapControlsProps {
  view: ResultView;
  sheetPosition: SharedValue<number>;
  onDraw: () => void;
  onLocated: (bbox: Bbox) => void;
}

/** The buttons that float above the sheet. The half-open sheet leaves room for fewer of them. */
export function MapControls({
  view,
  sheetPosition,
  onDraw,
  onLocated,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasFixedArea = useSearchStore((state) => getFixedArea(state.scope) !== undefined);
  const followSheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetPosition.get() - spacing.sm }],
  }));
  return (
    <Animated.View style={[styles.controls, followSheetStyle]}>
      {hasFixedArea ? (
        <Button
          variant="floating"
          size="medium"
          icon="close"
          label={t('map.controls.clearArea')}
          maxFontScale={COMPACT_FONT_SCALE}
          disabled={!isOnline}
          onPress={() => updateSearch({ scope: { type: 'map' }, requestedView: 'map' })}
        />
      ) : (
        <Button
          variant="floating"
          size="medium"
          icon="gesture"
          label={t('map.controls.draw')}
          maxFontScale={COMPACT_FONT_SCALE}
          disabled={!isOnline}
          onPress={onDraw}
        />
      )}
      {(!hasFixedArea || view === 'map') && <NearMeButton onLocated={onLocated} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.screenPadding,
    bottom: '100%',
    flexDirection: 'row',
    gap: spacing.xs,
  },
});

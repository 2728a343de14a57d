import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, Platform, StyleSheet, View } from 'react-native';

import { describeLimit, type QuantityFilter } from '@/entities/filter';
import { useServices } from '@/shared/services';
import { sizes, spacing, useTheme } from '@/shared/theme';

import type { NumberEntry } from '../model/numberInput';
import { findNearestStopIndex, listStops, type Stop } from '../model/steps';

const THUMB_SIZE = 26;

interface StepSliderProps {
  definition: QuantityFilter;
  value: NumberEntry;
  onChange: (value: Stop) => void;
  isInvalid?: boolean;
}

/** A slider whose evenly spaced positions stand for the filter's unevenly spaced steps. */
export function StepSlider({
  definition,
  value,
  onChange,
  isInvalid = false,
}: StepSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const stops = listStops(definition);
  const limit = typeof value === 'number' ? value : null;
  const stopIndex = findNearestStopIndex(stops, limit);
  const thumbColor = isInvalid ? colors.error : colors.selected;
  const rangeColor = limit === null ? colors.borderEmphasis : thumbColor;

  function selectStop(index: number): void {
    // iOS reports each movement of the finger, also within one step.
    if (index === stopIndex) return;
    haptics.playSelection();
    onChange(stops[index] ?? null);
  }

  const labelProps: AccessibilityProps = {
    accessibilityLabel: t(definition.labelKey),
    accessibilityValue: { text: describeLimit(definition, limit) },
  };
  // The slider emits no accessibility action on iOS, so VoiceOver operates a view around it.
  const voiceOverProps: AccessibilityProps = {
    ...labelProps,
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const index = stopIndex + (actionName === 'increment' ? 1 : -1);
      if (index >= 0 && index < stops.length) selectStop(index);
    },
  };

  return (
    <View {...(Platform.OS === 'ios' && voiceOverProps)}>
      <Slider
        {...(Platform.OS !== 'ios' && labelProps)}
        testID={`slider-${definition.path}`}
        aria-valuenow={stopIndex}
        aria-valuemax={stops.length - 1}
        value={stopIndex}
        step={1}
        maximumValue={stops.length - 1}
        onValueChange={selectStop}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={thumbColor}
        minimumTrackTintColor={definition.bound === 'max' ? rangeColor : colors.borderEmphasis}
        maximumTrackTintColor={definition.bound === 'min' ? rangeColor : colors.borderEmphasis}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.minTouchTarget, marginTop: -spacing.xxs, marginBottom: -spacing.xs },
});

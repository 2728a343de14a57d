import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/shared/geo';
import { useTheme } from '@/shared/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function buildPath(points: readonly Point[]): string {
  'worklet';
  return points.length === 0 ? 'M0 0' : `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

interface StrokeCanvasProps {
  size: Size;
  /** Draws the last stroke dashed. */
  isRejected: boolean;
  onStrokeStart: () => void;
  onStrokeEnd: (points: Point[]) => void;
}

/** The stroke lives in a shared value, so it follows the finger without a React render. */
export function StrokeCanvas({
  size,
  isRejected,
  onStrokeStart,
  onStrokeEnd,
}: StrokeCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const points = useSharedValue<Point[]>([]);

  const gesture = Gesture.Pan()
    .withTestId('draw-stroke')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      points.set([{ x, y }]);
      scheduleOnRN(onStrokeStart);
    })
    .onUpdate(({ x, y }) => points.set([...points.get(), { x, y }]))
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onStrokeEnd, points.get());
      else points.set([]);
    });

  const strokePath = useDerivedValue(() => buildPath(points.get()));
  const casingProps = useAnimatedProps(() => ({ d: strokePath.get() }));
  const strokeProps = useAnimatedProps(() => ({ d: strokePath.get() }));
  const closingLineProps = useAnimatedProps(() => ({
    d: buildPath([...points.get().slice(0, 1), ...points.get().slice(-1)]),
  }));
  // A line of no length with round caps is a dot.
  const fingerProps = useAnimatedProps(() => ({
    d: buildPath([...points.get().slice(-1), ...points.get().slice(-1)]),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('map.draw.canvas')}
        collapsable={false}
        style={size}
      >
        <Svg {...size}>
          <G fill="none" stroke={colors.regionStroke} strokeLinecap="round" strokeLinejoin="round">
            <AnimatedPath
              animatedProps={casingProps}
              fill={colors.regionFill}
              stroke={colors.markerBorder}
              strokeWidth={8}
            />
            <AnimatedPath
              animatedProps={strokeProps}
              strokeWidth={4}
              strokeDasharray={isRejected ? [6, 9] : undefined}
            />
            <AnimatedPath
              animatedProps={closingLineProps}
              strokeWidth={2}
              strokeDasharray={[2, 7]}
            />
            <AnimatedPath animatedProps={fingerProps} strokeWidth={isRejected ? 0 : 18} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

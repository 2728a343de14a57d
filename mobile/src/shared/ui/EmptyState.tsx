import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { spacing, type Tone, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 144;
const CENTRE = ILLUSTRATION_SIZE / 2;
const ORBIT_DOTS = [
  { category: 'park', cx: 29, cy: 18, r: 7 },
  { category: 'property', cx: 131, cy: 37, r: 5.5 },
  { category: 'provider', cx: 118, cy: 123, r: 4.5 },
  { category: 'warehouse', cx: 12, cy: 106, r: 5 },
] as const;

interface IllustrationProps {
  icon: IconName;
  tone: Tone;
}

function Illustration({ icon, tone }: IllustrationProps): ReactElement {
  const { colors, categoryColors, tones } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTRE} cy={CENTRE} r={69} fill="none" stroke={colors.border} />
        <Circle cx={CENTRE} cy={CENTRE} r={54} fill={colors.surface} stroke={colors.border} />
        <Circle cx={CENTRE} cy={CENTRE} r={40} fill={tones[tone].container} />
        {ORBIT_DOTS.map(({ category, ...dot }) => (
          <Circle
            key={category}
            {...dot}
            fill={tone === 'primary' ? categoryColors[category].fill : colors.borderEmphasis}
          />
        ))}
      </Svg>
      <Icon name={icon} size={40} tint={tones[tone].text} />
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Leaves the illustration out, where there is little room. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.state, !isCompact && styles.centred]}>
      {!isCompact && <Illustration icon={icon} tone={tone} />}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text color="textTertiary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" size="medium" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.sm },
});

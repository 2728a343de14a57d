import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, defineStyles, radius, shadows, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'textPrimary',
  neutral: 'onSelected',
  tonal: 'textPrimary',
  floating: 'textPrimary',
  hero: 'onHero',
  text: 'textSecondary',
  destructive: 'onDestructive',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'medium';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** For a button in a bar that cannot grow. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = disabled ? 'onDisabled' : CONTENT_COLORS[variant];
  const isSaturated = variant === 'primary' || variant === 'destructive';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      pressedColor={isSaturated ? 'primaryPressedOverlay' : 'pressedOverlay'}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} color={contentColor} />
      )}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.md, gap: spacing.xs },
  medium: { minHeight: sizes.buttonMedium, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.primary },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderEmphasis,
  },
  neutral: { backgroundColor: colors.selected },
  tonal: { backgroundColor: colors.surfaceVariant },
  floating: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderRaised,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  hero: { backgroundColor: colors.heroVariant },
  text: {},
  destructive: { backgroundColor: colors.destructive },
  destructiveText: {},
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
}));

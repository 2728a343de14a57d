import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, defineStyles, radius, shadows, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal' | 'floating' | 'hero';
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'hero' ? 'onHero' : 'textPrimary',
  iconSize = sizes.iconLarge,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={disabled ? 'borderControl' : color} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  tonal: { backgroundColor: colors.surfaceVariant },
  floating: {
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderRaised,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  hero: { backgroundColor: colors.heroVariant },
}));

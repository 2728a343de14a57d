import type { ReactElement, ReactNode } from 'react';
import type { Insets, ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type ColorName, useTheme } from '../theme';

interface TouchableProps extends ViewProps {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  hitSlop?: Insets | number;
  pressedColor?: ColorName;
}

/** The base of every control: a ripple on Android and a highlight on iOS. */
export function Touchable({
  children,
  role = 'button',
  pressedColor = 'pressedOverlay',
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors[pressedColor]}
      underlayColor={colors[pressedColor]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

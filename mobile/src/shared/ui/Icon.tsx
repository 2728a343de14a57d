import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type ColorName, sizes, useTheme } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value from the theme, such as a category's. It overrides `color`. */
  tint?: string;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({
  name,
  size = sizes.iconMedium,
  color = 'textPrimary',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />
  );
}

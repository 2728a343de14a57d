import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ColorName, type TextVariant, typography, useTheme } from '../theme';

/** Twice the normal size, which is what WCAG asks for. */
export const MAX_FONT_SCALE = 2;
/** Headings start large, so they grow less, as they do in both systems' own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.6 };
/** For labels in bars and tiles whose width cannot grow. */
export const COMPACT_FONT_SCALE = 1.2;
/** Props for a text that shrinks to stay on one line of a bar or tile. */
export const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isNumeric = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

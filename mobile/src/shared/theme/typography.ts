import type { TextStyle } from 'react-native';

export const fontAssets: Record<string, number> = {
  'Inter-Regular': require('../../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../../assets/fonts/Inter-Bold.ttf'),
};

/** The font family carries the weight: Android falls back to its system font if `fontWeight` is set. */
export const typography = {
  display: { fontFamily: 'Inter-Bold', fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter-Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: 'Inter-Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  labelMedium: { fontFamily: 'Inter-Medium', fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  bodySmall: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  caption: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import { StyleSheet, useColorScheme } from 'react-native';

import {
  type CategoryColors,
  type Colors,
  darkCategoryColors,
  darkColors,
  lightCategoryColors,
  lightColors,
} from './colors';

/** A pair of background and content colours for badges, banners and icon tiles. */
export type Tone =
  'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'hero' | keyof CategoryColors;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  categoryColors: CategoryColors;
  tones: Record<Tone, { container: string; text: string }>;
}

function buildTheme(isDark: boolean, colors: Colors, categoryColors: CategoryColors): Theme {
  const tones = {
    neutral: { container: colors.surfaceVariant, text: colors.textSecondary },
    primary: { container: colors.primaryContainer, text: colors.primaryText },
    success: { container: colors.successContainer, text: colors.success },
    warning: { container: colors.warningContainer, text: colors.warning },
    error: { container: colors.errorContainer, text: colors.error },
    hero: { container: colors.heroVariant, text: colors.onHero },
    ...categoryColors,
  };
  return { isDark, colors, categoryColors, tones };
}

export const lightTheme = buildTheme(false, lightColors, lightCategoryColors);
export const darkTheme = buildTheme(true, darkColors, darkCategoryColors);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import type { ViewStyle } from 'react-native';

import { defineStyles, shadows, sizes } from '@/shared/theme';

/** The header's controls have a shadow above the map, and none above the list. */
export function useSurfaceStyle(isFloating: boolean): ViewStyle {
  const styles = useStyles();
  return isFloating ? styles.floating : styles.flat;
}

const useStyles = defineStyles(({ colors }) => ({
  floating: {
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderRaised,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  flat: {
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

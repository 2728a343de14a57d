import { useWindowDimensions } from 'react-native';

/** Above this scale, German compounds no longer fit into half of a small screen. */
const MAX_COLUMN_FONT_SCALE = 1.1;

/** Tells whether columns have to be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
}

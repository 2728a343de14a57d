import { useWindowDimensions } from 'react-native';

/** Above this scale, German compounds no longer fit into half of a small screen. */
const MAX_COLUMN_FONT_SCALE = 1.1;
/** Above this scale, they no longer fit between an image and a value. */
const MAX_ROW_FONT_SCALE = 1.35;

/** Tells whether columns have to be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
}

/** Tells whether a row's text needs the whole width, without an image or a value beside it. */
export function useHasVeryLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
}

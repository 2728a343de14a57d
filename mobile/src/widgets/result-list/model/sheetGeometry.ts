import { useWindowDimensions } from 'react-native';

const COLLAPSED_HEIGHT = 80;
const MAX_COLLAPSED_SCALE = 1.3;

/** The share of the page's height that the half-open sheet covers. */
const SPLIT_HEIGHT_RATIO = 0.47;

export function getSplitSheetHeight(pageHeight: number): number {
  return Math.round(pageHeight * SPLIT_HEIGHT_RATIO);
}

export function useCollapsedSheetHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(COLLAPSED_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_COLLAPSED_SCALE));
}

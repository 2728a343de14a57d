import { spacing } from '@/shared/theme';

export const COLUMN_GAP = spacing.xs;
/** Three columns of this width fit a screen of 360 points. */
const MIN_FITTED_WIDTH = 104;
const SCROLLING_WIDTH = 114;

export function getColumnWidth(
  screenWidth: number,
  columnCount: number,
  fontScale: number,
): number {
  const contentWidth = screenWidth - 2 * spacing.screenPadding;
  const fittedWidth = (contentWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
  return fittedWidth >= MIN_FITTED_WIDTH * fontScale ? fittedWidth : SCROLLING_WIDTH * fontScale;
}

import { spacing } from '@/shared/theme';

export const COLUMN_GAP = spacing.xs;
/** Three columns of this width fit a screen of 360 points. */
const MIN_FITTED_WIDTH = 104;
const MIN_SCROLLING_WIDTH = 114;
/** A column that is visibly cut off shows that the table scrolls sideways. */
const VISIBLE_COLUMN_COUNT = 2.6;

export function getColumnWidth(
  screenWidth: number,
  columnCount: number,
  fontScale: number,
): number {
  const contentWidth = screenWidth - 2 * spacing.screenPadding;
  const fittedWidth = (contentWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
  if (fittedWidth >= MIN_FITTED_WIDTH * fontScale) return fittedWidth;
  return Math.max(
    contentWidth / VISIBLE_COLUMN_COUNT - COLUMN_GAP,
    MIN_SCROLLING_WIDTH * fontScale,
  );
}

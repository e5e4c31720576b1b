import { SIZES } from '../theme/scales';
import { TEXT_STYLES } from '../theme/typography';

// Lengths are in dp.

export const WIDGET_PADDING = 6;
export const HEADER_HEIGHT = SIZES.touchTarget;
const ROW_TEXT_MARGIN = 12;
const FOOTER_TEXT_MARGIN = 6;

export interface WidgetSize {
  width: number;
  height: number;
  /** The system's text size setting. */
  fontScale: number;
}

/** Returns the height below the header. */
export function getBodyHeight({ height }: WidgetSize): number {
  return height - HEADER_HEIGHT - 2 * WIDGET_PADDING;
}

export function getRowHeight({ fontScale }: WidgetSize): number {
  const textHeight = Math.ceil(TEXT_STYLES.body.lineHeight * fontScale);
  return Math.max(SIZES.touchTarget, textHeight + ROW_TEXT_MARGIN);
}

function getMinFooterHeight({ fontScale }: WidgetSize): number {
  return Math.ceil(TEXT_STYLES.caption.lineHeight * fontScale) + FOOTER_TEXT_MARGIN;
}

/** The footer grows into the space that `rowCount` rows leave, up to the height of a row. */
export function getFooterHeight(size: WidgetSize, rowCount: number): number {
  const rowHeight = getRowHeight(size);
  const remainingHeight = getBodyHeight(size) - rowCount * rowHeight;
  return Math.max(getMinFooterHeight(size), Math.min(remainingHeight, rowHeight));
}

/** Returns how many of `taskCount` rows to draw. One row is always drawn, and then the list scrolls. */
export function getVisibleRowCount(size: WidgetSize, taskCount: number): number {
  const rowHeight = getRowHeight(size);
  const bodyHeight = getBodyHeight(size);
  if (taskCount * rowHeight <= bodyHeight) return taskCount;
  return Math.max(1, Math.floor((bodyHeight - getMinFooterHeight(size)) / rowHeight));
}

import { SPACING } from '../../theme/scales';

/** The space between a card's edge and a grid of options, whose cells have their own padding. */
export const GRID_INSET_PX = 8;

/** Returns the number of columns that spreads `optionCount` options evenly over the fewest rows. */
export function getColumnCount(
  optionCount: number,
  minColumnWidthPx: number,
  windowWidthPx: number,
): number {
  const gridWidthPx = windowWidthPx - 2 * (SPACING.gutter + GRID_INSET_PX);
  const maxColumnCount = Math.max(1, Math.floor(gridWidthPx / minColumnWidthPx));
  const rowCount = Math.ceil(optionCount / maxColumnCount);
  return Math.ceil(optionCount / rowCount);
}

import { SIZES } from '../theme/scales';
import { useFloatingBottomMargin } from './useFloatingBottomMargin';

const GAP_ABOVE_TAB_BAR_PX = 10;

/** Returns the height in px that the tab bar occupies, with its margin and the gap above it. */
export function useTabBarInset(): number {
  return useFloatingBottomMargin() + SIZES.tabBar + GAP_ABOVE_TAB_BAR_PX;
}

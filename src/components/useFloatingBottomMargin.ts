import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_MARGIN_PX = 16;

/** Returns the distance in px from the screen's bottom edge that clears the system bar. */
export function useFloatingBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN_PX);
}

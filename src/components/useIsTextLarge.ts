import { useWindowDimensions } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';

/** Returns whether the system's text size exceeds what a fixed layout can hold. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > FIXED_LAYOUT_FONT_SCALE;
}

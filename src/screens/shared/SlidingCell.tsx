import { createContext, use, useState, type ReactElement, type Ref } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATIONS_MS } from '../../theme/scales';

export const SlidingContext = createContext<{ keys: string[]; isSliding: boolean }>({
  keys: [],
  isSliding: false,
});

interface SlidingCellProps extends ViewProps {
  index: number;
  style: ViewStyle;
  ref?: Ref<View>;
}

/** A FlashList cell that animates to a new `top`, unless it was recycled for another item. */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps): ReactElement {
  const { keys, isSliding } = use(SlidingContext);
  const [keyAtRest, setKeyAtRest] = useState(isSliding ? undefined : keys[index]);
  if (!isSliding && keyAtRest !== keys[index]) setKeyAtRest(keys[index]);
  const transitionDuration = isSliding && keyAtRest === keys[index] ? DURATIONS_MS.medium : 0;
  return (
    <Animated.View
      {...viewProps}
      style={[style, { transitionProperty: 'top', transitionDuration }]}
    />
  );
}

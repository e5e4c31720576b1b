import { createContext, use, useState, type ReactElement, type Ref } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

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

const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: DURATIONS_MS.medium,
};

/**
 * A FlashList cell that slides to a new `top`. It fades in instead if it has just received its item,
 * and with Reduce Motion.
 */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps): ReactElement {
  const { keys, isSliding } = use(SlidingContext);
  const isMotionReduced = useReducedMotion();
  const position = { key: keys[index], top: style.top };
  const [startPosition, setStartPosition] = useState(isSliding ? null : position);
  const isSameItem = startPosition !== null && startPosition.key === position.key;
  const hasMoved = !isSameItem || startPosition.top !== position.top;
  if (hasMoved && !isSliding) setStartPosition(position);

  const shouldSlide = isSliding && isSameItem && !isMotionReduced;
  const shouldFade = isSliding && hasMoved && !shouldSlide;
  const transitionDuration = shouldSlide ? DURATIONS_MS.medium : 0;
  return (
    <Animated.View
      {...viewProps}
      style={[
        style,
        { transitionProperty: 'top', transitionDuration },
        shouldFade && FADE_IN_STYLE,
      ]}
    />
  );
}

import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewProps } from 'react-native';

import { SIZES } from '../theme/scales';

interface TouchableProps extends Omit<PressableProps, 'disabled' | 'style'> {
  accessibilityLabel: string;
  isDisabled?: boolean;
  /** Ignores presses like `isDisabled`, but keeps full opacity. */
  isBusy?: boolean;
  /** NativeWind drops a `style` function, so only static styles are accepted. */
  style?: ViewProps['style'];
  ref?: Ref<View>;
}

/** Returns the `hitSlop` that extends a control of `drawnSize` px to the minimum touch target. */
export function getHitSlop(drawnSize: number): number {
  return Math.max(0, (SIZES.touchTarget - drawnSize) / 2);
}

/** The base of every pressable control: it requires a label and dims while pressed. */
export function Touchable({
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    />
  );
}

import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Returns a value that runs linearly from 0 to 1 over `durationMs`, starting at mount. It also
 * runs with Reduce Motion, where the caller must use it for fades instead of movement.
 */
export function useTimedProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [durationMs, progress]);
  return progress;
}

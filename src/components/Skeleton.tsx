import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.6;
const INFINITE_REPEAT_COUNT = -1;

interface SkeletonProps {
  /** Sets the size and radius, such as `h-4 w-40 rounded-full`. */
  className: string;
}

/** A placeholder block. Reanimated skips the pulse with Reduce Motion. */
export function Skeleton({ className }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fadeAnimation = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeAnimation, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 bg-divider" />
      </Animated.View>
    </View>
  );
}

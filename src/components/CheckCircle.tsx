import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '../theme/createTheme';
import { DURATIONS_MS } from '../theme/scales';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { useTimedProgress } from './useTimedProgress';

interface CheckCircleProps {
  isChecked: boolean;
  color?: ColorName;
}

/** Mounted only while checked, so that an unchecked row allocates no animation. */
function CheckFill({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const progress = useTimedProgress(DURATIONS_MS.medium);
  const isMotionReduced = useReducedMotion();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4, 1], [0, 1, 1]),
    transform: [
      { scale: isMotionReduced ? 1 : interpolate(progress.get(), [0, 0.55, 1], [0.5, 1.2, 1]) },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, entryStyle]}>
      <View
        className="flex-1 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name="check" size={18} color="onMemberColor" />
      </View>
    </Animated.View>
  );
}

/** Draws a task's completion circle. Its parent handles the press. */
export function CheckCircle({ isChecked, color = 'me' }: CheckCircleProps): ReactElement {
  return (
    <View aria-hidden className="size-[26px]">
      <View className="flex-1 rounded-full border-2 border-outline" />
      {isChecked && <CheckFill color={color} />}
    </View>
  );
}

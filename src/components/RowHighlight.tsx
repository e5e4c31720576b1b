import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '../theme/createTheme';
import { RADII } from '../theme/scales';
import { useTheme } from '../theme/useTheme';
import { useTimedProgress } from './useTimedProgress';

export const HIGHLIGHT_DURATION_MS = 2400;
const PEAK_OPACITY = 0.16;

/** Tints its parent row in `color`, then fades out. Render it as the row's first child. */
export function RowHighlight({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const progress = useTimedProgress(HIGHLIGHT_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.08, 0.6, 1], [0, PEAK_OPACITY, PEAK_OPACITY, 0]),
  }));
  return (
    <Animated.View
      testID={`highlight-${color}`}
      style={[styles.tint, { backgroundColor: colors[color] }, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, borderRadius: RADII.row, pointerEvents: 'none' },
});

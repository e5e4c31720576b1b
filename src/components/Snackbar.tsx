import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '../theme/scales';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useTimedProgress } from './useTimedProgress';

const ENTRY_DISTANCE_PX = 12;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Shows a Dismiss button. */
  onDismiss?: () => void;
  /** Shows a line that drains over this duration. A new `key` restarts it. */
  durationMs?: number | null;
}

function CountdownLine({ durationMs }: { durationMs: number }): ReactElement {
  const progress = useTimedProgress(durationMs);
  const isMotionReduced = useReducedMotion();
  const countdownStyle = useAnimatedStyle(() => {
    const remainingFraction = 1 - progress.get();
    return isMotionReduced
      ? { opacity: remainingFraction }
      : { transform: [{ scaleX: remainingFraction }] };
  });
  return (
    <Animated.View style={[styles.line, countdownStyle]}>
      <View className="h-[3px] bg-inverseAccent" />
    </Animated.View>
  );
}

/** Draws a transient message. The caller positions, announces and removes it. */
export function Snackbar({ message, action, onDismiss, durationMs }: SnackbarProps): ReactElement {
  const progress = useTimedProgress(DURATIONS_MS.short);
  const entryDistance = useReducedMotion() ? 0 : ENTRY_DISTANCE_PX;
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * entryDistance }],
  }));
  return (
    <Animated.View style={entryStyle}>
      <View className="min-h-button flex-row items-center overflow-hidden rounded-button bg-inverseSurface px-1.5">
        <Text variant="secondary" color="onInverseSurface" numberOfLines={3} className="m-3 flex-1">
          {message}
        </Text>
        {action && (
          <TextLink
            label={action.label}
            onPress={action.onPress}
            color="inverseAccent"
            className="px-3"
          />
        )}
        {onDismiss && (
          <IconButton
            icon="close"
            variant="plain"
            color="onInverseSurface"
            accessibilityLabel="Dismiss"
            onPress={onDismiss}
          />
        )}
        {durationMs ? <CountdownLine durationMs={durationMs} /> : null}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, bottom: 0, transformOrigin: 'left' },
});

import { useEffect, useLayoutEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../hooks/useApp';
import { DURATIONS_MS } from '../../../theme/scales';

const ACTIVATION_DISTANCE_PX = 12;
const COMPLETE_THRESHOLD_PX = 88;
const MAX_RIGHT_OFFSET_PX = 160;
const OPEN_THRESHOLD_PX = 56;
/** A release is judged by where its velocity would take the row in this time. */
const PROJECTION_SECONDS = 0.08;
const SNAP_TIMING = { duration: DURATIONS_MS.short };

export type SwipeOutcome = 'completed' | 'opened' | 'closed';

interface SwipeOptions {
  taskId: string;
  /** False closes the row. */
  isActive: boolean;
  isEnabled: boolean;
  tilesWidth: number;
  onTouchDown: () => void;
  onStart: () => void;
  onEnd: (outcome: SwipeOutcome) => void;
}

/** Returns what releasing the row at `offset` does, for a drag that began at `startOffset`. */
function getOutcome(offset: number, startOffset: number, velocityX: number): SwipeOutcome {
  'worklet';
  if (offset >= COMPLETE_THRESHOLD_PX) return 'completed';
  const projectedOffset = offset + velocityX * PROJECTION_SECONDS;
  const openBoundary = startOffset < 0 ? startOffset + OPEN_THRESHOLD_PX : -OPEN_THRESHOLD_PX;
  return offset < 0 && projectedOffset <= openBoundary ? 'opened' : 'closed';
}

/** Returns the horizontal drag of a row and the row's offset, both driven on the UI thread. */
export function useSwipe(options: SwipeOptions): {
  gesture: PanGesture;
  offset: SharedValue<number>;
} {
  const { taskId, isActive, isEnabled, tilesWidth, onTouchDown, onStart, onEnd } = options;
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);

  useEffect(() => {
    if (!isActive) offset.set(withTiming(0, SNAP_TIMING));
  }, [isActive, offset]);

  // FlashList recycles the row for other tasks.
  useLayoutEffect(() => offset.set(0), [taskId, offset]);

  function playThresholdHaptic(): void {
    haptics.playLightImpact();
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${taskId}`)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .failOffsetY([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .onBegin(() => scheduleOnRN(onTouchDown))
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(onStart);
    })
    .onUpdate(({ translationX }) => {
      const start = startOffset.get();
      // Closing an open row never runs on into completing it.
      const nextOffset = clamp(
        start + translationX,
        -tilesWidth,
        start < 0 ? 0 : MAX_RIGHT_OFFSET_PX,
      );
      const hasCrossedThreshold =
        getOutcome(nextOffset, start, 0) !== getOutcome(offset.get(), start, 0);
      if (hasCrossedThreshold) scheduleOnRN(playThresholdHaptic);
      offset.set(nextOffset);
    })
    .onEnd(({ velocityX }, isReleased) => {
      const outcome = isReleased
        ? getOutcome(offset.get(), startOffset.get(), velocityX)
        : 'closed';
      offset.set(withTiming(outcome === 'opened' ? -tilesWidth : 0, SNAP_TIMING));
      scheduleOnRN(onEnd, outcome);
    });

  return { gesture, offset };
}

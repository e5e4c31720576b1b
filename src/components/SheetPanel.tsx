import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, SIZES } from '../theme/scales';
import { useTheme } from '../theme/useTheme';

const SLIDE_DISTANCE_PX = 280;
const SLIDE_TIMING = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };
const DRAG_ACTIVATION_PX = 10;
const DISMISS_DISTANCE_PX = 96;
const DISMISS_VELOCITY_PX_PER_SECOND = 800;

interface SheetPanelProps {
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The card of a `Sheet`. It slides, follows a downward drag, and scrolls tall content. */
export function SheetPanel({ isVisible, onClose, children }: SheetPanelProps): ReactElement {
  const { shadows } = useTheme();
  const hiddenOffset = useReducedMotion() ? 0 : SLIDE_DISTANCE_PX;
  const slideOffset = useSharedValue(hiddenOffset);
  const dragOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);

  useEffect(() => {
    slideOffset.set(withTiming(isVisible ? 0 : hiddenOffset, SLIDE_TIMING));
  }, [isVisible, hiddenOffset, slideOffset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_PX)
    // While the content scrolls, only the handle area starts a drag.
    .hitSlop(isScrollable ? { top: 0, height: SIZES.touchTarget } : 0)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose =
        translationY > DISMISS_DISTANCE_PX || velocityY > DISMISS_VELOCITY_PX_PER_SECOND;
      if (shouldClose) scheduleOnRN(onClose);
      // The panel returns in both cases, because `onClose` may leave the sheet open.
      dragOffset.set(withDelay(shouldClose ? DURATIONS_MS.medium : 0, withTiming(0)));
    });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.panel, offsetStyle]}>
        <View className="shrink overflow-hidden rounded-sheet bg-surface" style={shadows.floating}>
          <View className="my-2.5 h-1 w-9 self-center rounded-full bg-divider" />
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            <View className="px-gutter pb-gutter pt-3">{children}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
});

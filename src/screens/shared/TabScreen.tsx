import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '../../components/EdgeFade';
import { Text } from '../../components/Text';
import { useTabBarInset } from '../../components/useTabBarInset';
import { SPACING } from '../../theme/scales';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';
import { SnackbarStack } from './SnackbarStack';

/** The scroll offsets over which the bar title fades in, as the large title leaves. */
const BAR_FADE_RANGE_PX = [28, 56];

export type TabScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'contentContainerStyle'
>;

interface TabScreenProps {
  title: string;
  /** Returns the tab's ScrollView or FlashList, with `scrollProps` applied. */
  children: (scrollProps: TabScrollProps) => ReactNode;
  /** Replaces the default overlay at the bottom: the edge fade and the snackbars. */
  overlay?: ReactNode;
}

function DefaultOverlay(): ReactElement {
  const tabBarInset = useTabBarInset();
  return (
    <View className="absolute inset-x-0 bottom-0" style={{ paddingBottom: tabBarInset }}>
      <EdgeFade />
      <View className="px-gutter">
        <SnackbarStack />
      </View>
    </View>
  );
}

/** The frame of a tab: safe areas, gutters, a bar title once scrolled, and room for the tab bar. */
export function TabScreen({
  title,
  children,
  overlay = <DefaultOverlay />,
}: TabScreenProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useTabBarInset() + 2 * SPACING.card;
  const scrollOffset = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_RANGE_PX, [0, 1], 'clamp'),
  }));
  const scrollProps = useMemo(
    (): TabScrollProps => ({
      onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
      contentContainerStyle: { paddingHorizontal: SPACING.gutter, paddingBottom },
    }),
    [scrollOffset, paddingBottom],
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      <View className="flex-1">
        {children(scrollProps)}
        <Animated.View aria-hidden style={[styles.bar, barStyle]}>
          <View className="min-h-chip items-center justify-center border-b border-divider bg-background">
            <Text variant="barTitle" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
              {title}
            </Text>
          </View>
        </Animated.View>
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

const GRADIENT_HEIGHT_PX = 28;

interface EdgeFadeProps {
  /** The height in px of the opaque part, from the parent's bottom. Defaults to the whole parent. */
  height?: number;
}

/** A backdrop for floating parts: the background color, with a fade to transparent above it. */
export function EdgeFade({ height }: EdgeFadeProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const extent =
    height === undefined ? { top: -GRADIENT_HEIGHT_PX } : { height: height + GRADIENT_HEIGHT_PX };
  return (
    <View aria-hidden style={[styles.container, extent]}>
      <Svg width="100%" height={GRADIENT_HEIGHT_PX}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View className="flex-1 bg-background" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});

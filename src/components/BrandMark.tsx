import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

const ASPECT_RATIO = 120 / 80;

interface BrandMarkProps {
  width?: number;
}

/** The app's mark: two overlapping circles in the members' colors. */
export function BrandMark({ width = 132 }: BrandMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 120 80">
        <Circle cx={42} cy={40} r={38} fill={colors.me} />
        <Circle cx={78} cy={40} r={38} fill={colors.partner} />
        <Path d="M60 6.53a38 38 0 0 1 0 66.94a38 38 0 0 1 0-66.94z" fill={colors.surface} />
        <Path
          d="M50 41l7.5 7.5L70.5 32"
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

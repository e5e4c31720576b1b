import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { BRAND_MARK_PATHS } from '../theme/brandMark';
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
        <Path d={BRAND_MARK_PATHS.overlap} fill={colors.surface} />
        <Path
          d={BRAND_MARK_PATHS.check}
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

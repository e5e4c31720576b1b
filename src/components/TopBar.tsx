import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

export interface TopBarProps {
  title: string;
  onBack: () => void;
  backVariant?: keyof typeof BACK_BUTTONS;
  trailing?: ReactNode;
}

export function TopBar({
  title,
  onBack,
  backVariant = 'back',
  trailing,
}: TopBarProps): ReactElement {
  // Equal sides keep the title centered. 88 px fits a compact button at its largest text size.
  const sideClass = trailing ? 'min-w-[88px] flex-1' : 'min-w-touchTarget flex-1';
  return (
    <View className="flex-row items-center px-gutter py-1.5">
      <View className={`items-start py-0.5 ${sideClass}`}>
        <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />
      </View>
      <Text
        variant="barTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        className="shrink"
      >
        {title}
      </Text>
      <View className={`items-end py-0.5 ${sideClass}`}>{trailing}</View>
    </View>
  );
}

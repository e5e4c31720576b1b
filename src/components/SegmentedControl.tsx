import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this window width, three labels need the smaller text size. */
const NARROW_WINDOW_WIDTH_PX = 360;

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  leading?: ReactElement;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { shadows } = useTheme();
  const isWindowNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH_PX;
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={accessibilityLabel}
      className="flex-row rounded-field bg-surfaceVariant px-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-touchTarget flex-1 py-[3px]"
          >
            <View
              className={`grow flex-row items-center justify-center gap-[7px] rounded-[13px] ${option.leading ? 'px-2' : 'px-0.5'} ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
              style={isSelected ? shadows.control : undefined}
            >
              {option.leading}
              <Text
                variant={isWindowNarrow ? 'caption' : 'secondary'}
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={option.leading ? 1 : 2}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

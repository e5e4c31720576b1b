import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';

interface DayButtonProps {
  role: 'checkbox' | 'radio';
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A weekday or a day of the month. Seven fill a row, with no gap between their touch areas. */
export function DayButton({ label, isSelected, ...touchableProps }: DayButtonProps): ReactElement {
  return (
    <Touchable
      aria-checked={isSelected}
      className="min-h-touchTarget w-[14.28%] items-center justify-center px-[3px]"
      {...touchableProps}
    >
      <View
        className={`aspect-square w-full max-w-chip items-center justify-center rounded-full ${isSelected ? 'bg-accent' : 'bg-surfaceVariant'}`}
      >
        <Text
          variant="secondary"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

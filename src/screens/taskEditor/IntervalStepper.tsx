import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextInputBase } from '../../components/TextInputBase';
import { parseInterval, stepInterval } from '../../domain/forms/repeatForm';
import { MAX_REPEAT_INTERVAL } from '../../domain/limits';
import { useFeedback } from '../../hooks/useApp';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';

interface IntervalStepperProps {
  intervalText: string;
  onChange: (intervalText: string) => void;
}

/** A number that can be typed, between buttons that change it by one. */
export function IntervalStepper({ intervalText, onChange }: IntervalStepperProps): ReactElement {
  const feedback = useFeedback();
  const interval = parseInterval(intervalText);

  function applyStep(step: number): void {
    const steppedText = String(stepInterval(intervalText, step));
    onChange(steppedText);
    feedback.announceText(steppedText);
  }

  return (
    <View className="flex-row items-center rounded-iconButton bg-surfaceVariant">
      <IconButton
        icon="remove"
        variant="plain"
        color="textPrimary"
        accessibilityLabel="Decrease interval"
        isDisabled={interval === 1}
        onPress={() => applyStep(-1)}
      />
      <View>
        <View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-surface" />
        <TextInputBase
          accessibilityLabel="Interval"
          variant="barTitle"
          value={intervalText}
          onChangeText={onChange}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          className="relative h-chip w-10"
          style={{ textAlign: 'center' }}
        />
      </View>
      <IconButton
        icon="add"
        variant="plain"
        color="textPrimary"
        accessibilityLabel="Increase interval"
        isDisabled={interval === MAX_REPEAT_INTERVAL}
        onPress={() => applyStep(1)}
      />
    </View>
  );
}

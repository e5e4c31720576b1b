import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { TextInputBase, type TextInputBaseProps } from './TextInputBase';
import { useInputFocus } from './useInputFocus';

const BOX_COUNT = 6;

interface CodeFieldProps extends Omit<TextInputBaseProps, 'maxLength' | 'style' | 'variant'> {
  value: string;
  /** Receives raw text of any length. The caller normalizes it. */
  onChangeText: (text: string) => void;
  hasError?: boolean;
}

/** Removes `previousValue` from the start of `text` if the appended part can hold a whole code. */
function removeReplacedValue(text: string, previousValue: string): string {
  if (!text.startsWith(previousValue)) return text;
  const appendedText = text.slice(previousValue.length);
  const alphanumericCount = appendedText.replace(/[^a-z0-9]/gi, '').length;
  return alphanumericCount >= BOX_COUNT ? appendedText : text;
}

/** Six boxes under one invisible input, so that paste and one-time-code autofill work. */
export function CodeField({
  value,
  onChangeText,
  hasError = false,
  className,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const activeIndex = Math.min(value.length, BOX_COUNT - 1);
  return (
    <View className={className}>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: BOX_COUNT }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={isFocused && index === activeIndex}
            hasError={hasError}
            className="min-h-[58px] flex-1 items-center justify-center"
          >
            <Text
              variant="code"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {value[index]}
            </Text>
          </InputFrame>
        ))}
      </View>
      <TextInputBase
        value={value}
        onChangeText={(text) => onChangeText(removeReplacedValue(text, value))}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
        {...focusHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view with an opacity of 0.01 or less. With 1 px text, any tap puts
  // the caret at the end.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});

import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { applyOpacity } from '../theme/createTheme';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextInputBaseProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame or padding. `TextField` is the framed one. */
export function TextInputBase({
  accessibilityLabel,
  variant = 'body',
  className = '',
  style,
  ...inputProps
}: TextInputBaseProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // `lineHeight` is left out: on iOS it moves single-line text off center.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  // iOS makes the selection translucent itself. Android draws the color as given.
  const selectionColor =
    Platform.OS === 'android' ? applyOpacity(colors.accent, 0.3) : colors.accent;
  return (
    <TextInput
      aria-label={accessibilityLabel}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={selectionColor}
      selectionHandleColor={colors.accent}
      className={`min-w-0 p-0 ${className}`}
      style={[styles.input, { fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});

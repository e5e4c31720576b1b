import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from './InlineError';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { TextInputBase, type TextInputBaseProps } from './TextInputBase';
import { useInputFocus } from './useInputFocus';

interface TextFieldProps extends Omit<TextInputBaseProps, 'accessibilityLabel'> {
  label: string;
  error?: string | null;
}

export function TextField({
  label,
  error,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  return (
    <View className={`gap-2 ${className}`}>
      <Text aria-hidden variant="sectionLabel" color="textSecondary" className="px-1">
        {label}
      </Text>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        <TextInputBase
          accessibilityLabel={label}
          className="min-h-touchTarget px-3.5 py-2"
          {...inputProps}
          {...focusHandlers}
        />
      </InputFrame>
      <InlineError message={error} />
    </View>
  );
}

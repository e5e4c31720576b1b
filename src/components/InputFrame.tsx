import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface InputFrameProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
  className?: string;
}

/** The border of a text field, or of one box of a code field. */
export function InputFrame({
  isFocused,
  hasError,
  children,
  className = '',
}: InputFrameProps): ReactElement {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accent : colors.outline;
  return (
    <View
      // The padding offsets the border width, so the content does not move on focus.
      className={`rounded-iconButton bg-surface ${isFocused ? 'border-2 p-0' : 'border p-px'} ${className}`}
      style={{ borderColor: hasError ? colors.danger : validColor }}
    >
      {children}
    </View>
  );
}

import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

interface InputFocus {
  isFocused: boolean;
  /** Props for the input. They also call the handlers that the hook received. */
  focusHandlers: FocusHandlers;
}

export function useInputFocus({ onFocus, onBlur }: FocusHandlers): InputFocus {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusHandlers: {
      onFocus: (event) => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: (event) => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}

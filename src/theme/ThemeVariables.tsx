import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

/**
 * Fills its parent and defines the variables behind color classes such as `bg-surface`.
 * A Modal needs its own instance, because a portal does not inherit CSS variables.
 */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

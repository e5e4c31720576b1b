import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Preferences } from '../domain/preferences';
import { createTheme, type ColorPreferences } from './createTheme';
import { ThemeVariables } from './ThemeVariables';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps extends ColorPreferences {
  mode: Preferences['mode'];
  children: ReactNode;
}

export function ThemeProvider({
  themeIndex,
  myColorIndex,
  partnerColorIndex,
  mode,
  children,
}: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = mode === 'system' ? systemColorScheme : mode;
  const theme = useMemo(
    () => createTheme({ themeIndex, myColorIndex, partnerColorIndex }, colorScheme),
    [themeIndex, myColorIndex, partnerColorIndex, colorScheme],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeVariables>{children}</ThemeVariables>
    </ThemeContext>
  );
}

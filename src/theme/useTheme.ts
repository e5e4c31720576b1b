import { createContext, useContext } from 'react';

import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { createTheme, type Theme } from './createTheme';

export const ThemeContext = createContext<Theme>(createTheme(DEFAULT_PREFERENCES, 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { render, renderHook, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { SystemAppearance } from './SystemAppearance';
import { ThemeProvider } from './ThemeProvider';
import { useTheme } from './useTheme';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

function createWrapper(mode: Preferences['mode']) {
  return function ThemeWrapper({ children }: PropsWithChildren) {
    return (
      <ThemeProvider {...DEFAULT_PREFERENCES} mode={mode}>
        {children}
      </ThemeProvider>
    );
  };
}

describe('ThemeProvider', () => {
  test.each([
    ['system', 'dark', 'dark'],
    ['system', 'light', 'light'],
    ['system', 'unspecified', 'light'],
    ['light', 'dark', 'light'],
    ['dark', 'light', 'dark'],
  ] as const)(
    'resolves mode %s with system scheme %s to %s',
    (mode, systemScheme, expectedScheme) => {
      jest.mocked(useColorScheme).mockReturnValue(systemScheme);
      const { result } = renderHook(useTheme, { wrapper: createWrapper(mode) });
      expect(result.current.colorScheme).toBe(expectedScheme);
    },
  );

  test('keeps the theme object between renders', () => {
    const { result, rerender } = renderHook(useTheme, { wrapper: createWrapper('dark') });
    const initialTheme = result.current;
    rerender(undefined);
    expect(result.current).toBe(initialTheme);
  });
});

describe('SystemAppearance', () => {
  test.each([
    ['status bar', StatusBar],
    ['navigation bar', NavigationBar],
  ])('gives the %s light content in dark mode', (_name, SystemBar) => {
    render(<SystemAppearance />, { wrapper: createWrapper('dark') });
    expect(screen.UNSAFE_getByType(SystemBar).props.style).toBe('light');
  });

  test('sets the root background to the theme background', () => {
    render(<SystemAppearance />, { wrapper: createWrapper('light') });
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F1F4FF');
  });
});

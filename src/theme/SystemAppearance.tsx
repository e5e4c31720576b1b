import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useTheme } from './useTheme';

/** Applies the theme to the status bar, Android's navigation bar and the root view's background. */
export function SystemAppearance(): ReactElement {
  const { colorScheme, colors } = useTheme();
  // In both native modules `style` is the color of the bar's content, not of its background.
  const contentStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}

import type { HexColor } from 'react-native-android-widget';

import type { Theme } from '../../theme/createTheme';
import type { WidgetModel } from '../widgetModel';

/**
 * The library calls layout components as plain functions, so they cannot use hooks, context or
 * fragments, or return null.
 */
export interface LayoutProps {
  model: WidgetModel;
  colors: Theme['colors'];
}

/** Below this width in dp, decoration gives way to text. */
const NARROW_WIDTH = 220;

export function isNarrow({ size }: WidgetModel): boolean {
  return size.width < NARROW_WIDTH;
}

/** Narrows a theme color, which is always `#RRGGBB`, to the library's type. */
export function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

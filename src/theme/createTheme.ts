import type { Preferences } from '../domain/preferences';
import { MEMBER_COLORS, STATUS_COLORS } from './colors';
import { THEMES, type Palette } from './palettes';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof Palette | keyof typeof STATUS_COLORS.light | 'me' | 'partner';
export type ColorPreferences = Pick<
  Preferences,
  'themeIndex' | 'myColorIndex' | 'partnerColorIndex'
>;

/** Values for the `style` prop: toggling a `shadow-*` class can crash NativeWind 4 on phones. */
interface Shadows {
  row: { boxShadow?: string };
  /** The selected segment of a segmented control. */
  control: { boxShadow: string };
  floating: { boxShadow: string };
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  shadows: Shadows;
}

/** Returns `hexColor` (`#RRGGBB`) as `#RRGGBBAA`, for an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createShadows(palette: Palette, colorScheme: ColorScheme): Shadows {
  if (colorScheme === 'dark') {
    // A spread draws the 1 px border without changing the layout between modes.
    return {
      row: {},
      control: { boxShadow: `0 0 0 1px ${applyOpacity(palette.outline, 0.6)}` },
      floating: { boxShadow: `0 0 0 1px ${palette.divider}` },
    };
  }
  return {
    row: { boxShadow: `0 2px 8px ${applyOpacity(palette.textPrimary, 0.05)}` },
    control: { boxShadow: `0 1px 3px ${applyOpacity(palette.textPrimary, 0.18)}` },
    floating: { boxShadow: `0 8px 24px ${applyOpacity(palette.textPrimary, 0.12)}` },
  };
}

/** Resolves the color preferences for `colorScheme`. It is pure, so the widget can call it. */
export function createTheme(
  { themeIndex, myColorIndex, partnerColorIndex }: ColorPreferences,
  colorScheme: ColorScheme,
): Theme {
  const palette = THEMES[themeIndex]?.[colorScheme];
  const myColor = MEMBER_COLORS[myColorIndex]?.[colorScheme];
  const partnerColor = MEMBER_COLORS[partnerColorIndex]?.[colorScheme];
  if (!palette || !myColor || !partnerColor) {
    throw new RangeError(
      `Index out of range: themeIndex ${themeIndex}, myColorIndex ${myColorIndex}, partnerColorIndex ${partnerColorIndex}`,
    );
  }
  return {
    colorScheme,
    colors: { ...palette, ...STATUS_COLORS[colorScheme], me: myColor, partner: partnerColor },
    shadows: createShadows(palette, colorScheme),
  };
}

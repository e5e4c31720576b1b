import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for fonts loaded at runtime. */
export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  bold: 'Outfit_700Bold',
};

const { regular, medium, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  code: { fontFamily: bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  barTitle: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  row: { fontFamily: medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TEXT_STYLES;

/** The `maxFontSizeMultiplier` of text whose container cannot grow, such as a tab label. */
export const FIXED_LAYOUT_FONT_SCALE = 1.3;

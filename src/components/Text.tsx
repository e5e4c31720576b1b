import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/createTheme';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const HEADING_VARIANTS: readonly TextVariant[] = ['title', 'heading', 'barTitle'];
/** Above this scale, a one-word title breaks mid-word on a 320 px screen. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : variantStyle.fontFamily;
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      style={[variantStyle, { color: colors[color], fontFamily }, style]}
      {...textProps}
    />
  );
}

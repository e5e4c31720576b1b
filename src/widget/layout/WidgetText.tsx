import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { FONT_FAMILIES } from '../../theme/typography';
import { toHexColor } from './layoutProps';

interface WidgetTextProps {
  text: string;
  color: string;
  /** In dp. The caller applies the font scale, so that text and row heights use the same value. */
  fontSize: number;
  /** pluginOptions.json bundles these weights. */
  weight?: 'regular' | 'bold';
  maxLines?: number;
  style?: TextWidgetStyle;
}

export function WidgetText({
  text,
  color,
  fontSize,
  weight = 'regular',
  maxLines = 1,
  style,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: toHexColor(color), fontSize, fontFamily: FONT_FAMILIES[weight] }}
    />
  );
}

import { Children, type CSSProperties, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import {
  FlexWidget,
  ListWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetProps,
} from 'react-native-android-widget';

import type { ColorScheme } from '../../src/theme/createTheme';
import { TasksWidget } from '../../src/widget/layout/TasksWidget';
import type { WidgetModel } from '../../src/widget/widgetModel';

// Runs in the browser. It approximates Android's LinearLayout with flexbox.

const CSS_SIZES = { match_parent: '100%', wrap_content: 'auto' };

function convertStyle(style: FlexWidgetStyle = {}): CSSProperties {
  const { width, height, flex, paddingHorizontal, ...sharedProperties } = style;
  // In a LinearLayout, `match_parent` takes the space that earlier children leave.
  const shrinkFactor = flex || height === 'match_parent' ? 1 : 0;
  return {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'flex-start',
    boxSizing: 'border-box',
    border: '0 solid',
    minWidth: 0,
    minHeight: 0,
    maxWidth: '100%',
    flex: `${flex ?? 0} ${shrinkFactor} auto`,
    width: typeof width === 'string' ? CSS_SIZES[width] : width,
    height: typeof height === 'string' ? CSS_SIZES[height] : height,
    paddingInline: paddingHorizontal,
    ...sharedProperties,
  };
}

function convertText({ text, maxLines, style }: TextWidgetProps) {
  const truncation: CSSProperties =
    maxLines === 1
      ? { display: 'block', whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : {
          display: '-webkit-box',
          WebkitBoxOrient: 'vertical',
          WebkitLineClamp: maxLines,
          overflowWrap: 'anywhere',
        };
  return <div style={{ ...convertStyle(style), ...truncation, overflow: 'hidden' }}>{text}</div>;
}

function convertElement({ type, props }: ReactElement): ReactElement {
  const style = convertStyle(props.style);
  switch (type) {
    case TextWidget:
      return convertText(props);
    case SvgWidget:
      return <img style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} />;
    case FlexWidget:
      return <div style={style}>{Children.toArray(props.children).map(convertElement)}</div>;
    case ListWidget:
      return (
        <div style={{ width: '100%', height: '100%', overflow: 'hidden' }}>
          {Children.toArray(props.children).map(convertElement)}
        </div>
      );
    default:
      return convertElement(type(props));
  }
}

export function renderWidgetHtml(model: WidgetModel, colorScheme: ColorScheme) {
  const { width, height } = model.size;
  return renderToStaticMarkup(
    <figure style={{ width, height, margin: 0 }}>
      {convertElement(<TasksWidget model={model} colorScheme={colorScheme} />)}
    </figure>,
  );
}

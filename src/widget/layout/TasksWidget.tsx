import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { formatCount } from '../../domain/text/pluralize';
import { createTheme, type ColorScheme } from '../../theme/createTheme';
import { RADII } from '../../theme/scales';
import { EMPTY_MESSAGES } from '../widgetContent';
import { WIDGET_PADDING } from '../widgetMetrics';
import type { WidgetModel } from '../widgetModel';
import { toHexColor } from './layoutProps';
import { FILL_PARENT } from './layoutStyles';
import { WidgetEmptyState, WidgetWelcome } from './WidgetEmptyState';
import { WidgetHeader } from './WidgetHeader';
import { WidgetTaskList } from './WidgetTaskList';

interface TasksWidgetProps {
  model: WidgetModel;
  colorScheme: ColorScheme;
}

export function TasksWidget({ model, colorScheme }: TasksWidgetProps): ReactElement {
  const { heading, emptyReason, taskCount } = model;
  const { colors } = createTheme(model.appearance, colorScheme);
  const cardStyle = {
    ...FILL_PARENT,
    borderRadius: RADII.card,
    backgroundColor: toHexColor(colors.surface),
  };
  if (emptyReason === 'noList') {
    return (
      <FlexWidget style={cardStyle}>
        <WidgetWelcome model={model} colors={colors} />
      </FlexWidget>
    );
  }

  const summary = emptyReason ? EMPTY_MESSAGES[emptyReason] : formatCount(taskCount, 'task');
  return (
    <FlexWidget
      accessibilityLabel={`Eitherway, ${heading}, ${summary}`}
      style={{ ...cardStyle, padding: WIDGET_PADDING }}
    >
      <WidgetHeader model={model} colors={colors} />
      {emptyReason ? (
        <WidgetEmptyState model={model} colors={colors} reason={emptyReason} />
      ) : (
        <WidgetTaskList model={model} colors={colors} />
      )}
    </FlexWidget>
  );
}

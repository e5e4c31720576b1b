import { AppState, PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { TasksWidget } from './layout/TasksWidget';
import type { WidgetHost } from './widgetContext';
import type { WidgetModel } from './widgetModel';

/** The `name` in pluginOptions.json. Changing it removes every placed widget. */
const WIDGET_NAME = 'Tasks';

function renderWidget(model: WidgetModel): WidgetRepresentation {
  const { mode } = model.appearance;
  if (mode !== 'system') return <TasksWidget model={model} colorScheme={mode} />;
  return {
    light: <TasksWidget model={model} colorScheme="light" />,
    dark: <TasksWidget model={model} colorScheme="dark" />,
  };
}

export const androidWidgetHost: WidgetHost = {
  async getPlacedWidgets() {
    const widgets = await getWidgetInfo(WIDGET_NAME);
    const fontScale = PixelRatio.getFontScale();
    return widgets.map(({ widgetId, width, height }) => ({
      widgetId,
      size: { width, height, fontScale },
    }));
  },
  drawWidget: (widgetId, model) =>
    requestWidgetUpdateById({
      widgetName: WIDGET_NAME,
      widgetId,
      renderWidget: () => renderWidget(model),
    }),
  isAppInForeground: () => AppState.currentState === 'active',
  onAppBackground(handler) {
    AppState.addEventListener('change', (state) => {
      if (state === 'background') handler();
    });
  },
};

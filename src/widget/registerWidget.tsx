import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  type WidgetConfigurationScreenProps,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type { AppDependencies } from '../hooks/useApp';
import { androidWidgetHost } from './androidWidgetHost';
import { completionTapSchema } from './widgetActions';
import { createWidgetController, type WidgetController } from './widgetController';

export interface WidgetConfigurationProps {
  dependencies: AppDependencies;
  controller: Pick<WidgetController, 'loadList' | 'setFilter'>;
  widgetId: number;
  setResult: WidgetConfigurationScreenProps['setResult'];
}

function runWidgetTask(
  controller: WidgetController,
  { widgetAction, widgetInfo: { widgetId }, clickActionData }: WidgetTaskHandlerProps,
): Promise<void> {
  switch (widgetAction) {
    case 'WIDGET_ADDED':
    case 'WIDGET_UPDATE':
      return controller.refreshWidgets(widgetId);
    case 'WIDGET_RESIZED':
      return controller.resizeWidget();
    case 'WIDGET_DELETED':
      return controller.removeWidget(widgetId);
    case 'WIDGET_CLICK': {
      // The library opens links natively, so only completions arrive, possibly in an older format.
      const tap = completionTapSchema.safeParse(clickActionData).data;
      return tap ? controller.completeTask(widgetId, tap) : controller.refreshWidgets(widgetId);
    }
  }
}

/**
 * Registers the widget's headless task, refresh push and configuration screen, on Android only.
 * Call it while the entry module loads, because Android starts all three without the app's root.
 */
export function registerWidget(
  dependencies: AppDependencies,
  ConfigurationRoot: ComponentType<WidgetConfigurationProps>,
): void {
  if (Platform.OS !== 'android') return;
  const { push, crashReporter } = dependencies.services;
  const controller = createWidgetController({ ...dependencies, host: androidWidgetHost });

  registerWidgetTaskHandler((task) => runWidgetTask(controller, task));
  push.onWidgetRefresh(() => controller.refreshWidgets()).catch(crashReporter.reportError);
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <ConfigurationRoot
      dependencies={dependencies}
      controller={controller}
      widgetId={widgetInfo.widgetId}
      setResult={setResult}
    />
  ));
}

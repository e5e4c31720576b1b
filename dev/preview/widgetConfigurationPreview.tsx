import { registerRootComponent } from 'expo';

import { createAppDependencies } from '../../App';
import { WidgetConfigurationRoot } from '../../src/screens/widgetConfiguration/WidgetConfigurationRoot';
import type { Services } from '../../src/services/services';
import { androidWidgetHost } from '../../src/widget/androidWidgetHost';
import { createWidgetController } from '../../src/widget/widgetController';

export const WIDGET_CONFIGURATION_PATH = '/widget-configuration';

/** Shows the screen that Android opens as its own activity. Closing it loads the app. */
export function registerWidgetConfigurationPreview(services: Services): void {
  const dependencies = createAppDependencies(services);
  // Outside Android the library reports no placed widgets.
  const controller = createWidgetController({ ...dependencies, host: androidWidgetHost });
  registerRootComponent(() => (
    <WidgetConfigurationRoot
      dependencies={dependencies}
      controller={controller}
      widgetId={1}
      setResult={() => location.assign('/')}
    />
  ));
}

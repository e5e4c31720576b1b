import { useRef, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import type { WidgetFilter } from '../../domain/preferences';
import { AppContext, usePreferences } from '../../hooks/useApp';
import { useLaunch } from '../../hooks/useLaunch';
import { SystemAppearance } from '../../theme/SystemAppearance';
import { ThemeProvider } from '../../theme/ThemeProvider';
import type { WidgetConfigurationProps } from '../../widget/registerWidget';
import { getWidgetFilter } from '../../widget/widgetContent';
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';

function ConfigurationContent({
  controller,
  widgetId,
  setResult,
}: WidgetConfigurationProps): ReactElement | null {
  const isLaunched = useLaunch(controller.loadList);
  const preferences = usePreferences();
  // `setResult` finishes the current activity, and crashes natively if it is called with none.
  const isClosingRef = useRef(false);

  async function closeScreen(filter: WidgetFilter | null): Promise<void> {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    if (filter !== null) await controller.setFilter(widgetId, filter);
    setResult(filter === null ? 'cancel' : 'ok');
  }

  if (!isLaunched) return null;
  return (
    <ThemeProvider {...preferences}>
      <SystemAppearance />
      <WidgetConfigurationScreen
        initialFilter={getWidgetFilter(preferences, widgetId)}
        onSave={(filter) => void closeScreen(filter)}
        onCancel={() => void closeScreen(null)}
      />
    </ThemeProvider>
  );
}

/** The root of the configuration activity, which Android opens without the app's own root. */
export function WidgetConfigurationRoot(props: WidgetConfigurationProps): ReactElement {
  const { dependencies } = props;
  return (
    <ErrorBoundary onError={dependencies.services.crashReporter.reportError}>
      <AppContext value={dependencies}>
        <SafeAreaProvider>
          <ConfigurationContent {...props} />
        </SafeAreaProvider>
      </AppContext>
    </ErrorBoundary>
  );
}

import './global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AppContext, useClient, usePreferences, type AppDependencies } from './src/hooks/useApp';
import { useLaunch } from './src/hooks/useLaunch';
import { useScreenReaderSettings } from './src/hooks/useScreenReaderSettings';
import { useSnackbarTimeouts } from './src/hooks/useSnackbarTimeouts';
import { useUndoScope } from './src/hooks/useUndoScope';
import { AppNavigator } from './src/navigation/AppNavigator';
import { Announcer } from './src/screens/shared/Announcer';
import { WidgetConfigurationRoot } from './src/screens/widgetConfiguration/WidgetConfigurationRoot';
import type { Services } from './src/services/services';
import { createFeedbackStore } from './src/store/feedbackStore';
import { createClient } from './src/sync/client';
import { createNotificationController } from './src/sync/notifications/notificationController';
import { SystemAppearance } from './src/theme/SystemAppearance';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { registerWidget } from './src/widget/registerWidget';

/** Draws nothing under the splash screen until the stored theme is known. */
function AppContent(): ReactElement | null {
  const isLaunched = useLaunch(useClient().start);
  const preferences = usePreferences();
  useScreenReaderSettings();
  useSnackbarTimeouts();
  useUndoScope();
  if (!isLaunched) return null;
  return (
    <ThemeProvider {...preferences}>
      <SystemAppearance />
      <AppNavigator onReady={SplashScreen.hide} />
      <Announcer />
    </ThemeProvider>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  function reportCrash(error: Error): void {
    dependencies.services.crashReporter.reportError(error);
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary onError={reportCrash}>
      <AppContext value={dependencies}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    </ErrorBoundary>
  );
}

export function createAppDependencies(services: Services): AppDependencies {
  const client = createClient(services);
  const notifications = createNotificationController(client, services);
  return { services, client, notifications, feedbackStore: createFeedbackStore() };
}

export function registerApp(services: Services): void {
  const dependencies = createAppDependencies(services);
  registerWidget(dependencies, WidgetConfigurationRoot);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App dependencies={dependencies} />);
}

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useFloatingBottomMargin } from '../components/useFloatingBottomMargin';
import { useServices } from '../hooks/useApp';
import { AccountScreen } from '../screens/account/AccountScreen';
import { InviteScreen } from '../screens/invite/InviteScreen';
import { SnackbarStack } from '../screens/shared/SnackbarStack';
import { TaskEditorScreen } from '../screens/taskEditor/TaskEditorScreen';
import { useTheme } from '../theme/useTheme';
import { createLinkingOptions } from './linking';
import { NotificationEffects } from './NotificationEffects';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Gives the navigators the app's background, so that no other color shows during a transition. */
function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, colorScheme],
  );
}

/** Draws messages, such as the partner's notifications, over a screen that is pushed on the tabs. */
function MessageOverlay({ children }: { children: ReactElement }): ReactElement {
  const bottom = useFloatingBottomMargin();
  return (
    <>
      {children}
      <View className="absolute inset-x-gutter" style={{ bottom }}>
        <SnackbarStack kind="message" />
      </View>
    </>
  );
}

export function AppNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { linkOrigin } = useServices().config;
  const linking = useMemo(() => createLinkingOptions(linkOrigin), [linkOrigin]);
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  function markReady(): void {
    // The process can outlive the activity, and the next launch would open the same link again.
    clearInitialURL();
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer linking={linking} theme={theme} onReady={markReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={({ children }) => <MessageOverlay>{children}</MessageOverlay>}>
          <Stack.Screen
            name="TaskEditor"
            getId={({ params }) => params.taskId}
            component={TaskEditorScreen}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <NotificationEffects />}
    </NavigationContainer>
  );
}

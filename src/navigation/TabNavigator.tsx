import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TabBar, type TabBarItem } from '../components/TabBar';
import { DoneScreen } from '../screens/done/DoneScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { RecurringScreen } from '../screens/recurring/RecurringScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ITEMS: TabBarItem<keyof TabRoutes>[] = [
  { key: 'List', label: 'List', icon: 'checklist' },
  { key: 'Recurring', label: 'Recurring', icon: 'repeat' },
  { key: 'Done', label: 'Done', icon: 'task-alt' },
  { key: 'Settings', label: 'Settings', icon: 'tune' },
];

function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <TabBar
      items={TAB_ITEMS}
      activeKey={TAB_ITEMS[state.index]?.key ?? 'List'}
      onSelect={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="Recurring" component={RecurringScreen} />
      <Tab.Screen name="Done" component={DoneScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

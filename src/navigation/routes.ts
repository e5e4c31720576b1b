import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  /** `taskId` scrolls to a task and highlights it. `draft` focuses the add field and fills it. */
  List: { taskId?: string; draft?: string } | undefined;
  Recurring: undefined;
  /** `taskId` highlights the latest completion of a task. */
  Done: { taskId?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TaskEditor: { taskId: string };
  /** `code` comes from an invite link. `shouldFocusCode` starts in the "Have a code?" field. */
  Invite: { code?: string; shouldFocusCode?: boolean } | undefined;
  Account: { intent?: 'save' | 'signIn' } | undefined;
};

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackRoutes } from './routes';

/** Maps the app's own scheme, and the https links at `linkOrigin`, to screens. */
export function createLinkingOptions(linkOrigin: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL(''), linkOrigin],
    config: {
      // A link that launches the app still has the tabs to go back to.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { List: 'list', Recurring: 'recurring', Done: 'done', Settings: 'settings' },
        },
        TaskEditor: 'task/:taskId',
        Invite: 'join/:code?',
        Account: 'account',
      },
    },
  };
}

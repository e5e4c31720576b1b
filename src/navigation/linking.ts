import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { APP_URL_PREFIX } from '../domain/links';
import type { StackRoutes } from './routes';

/** Maps the app's own scheme, and the https links at `linkOrigin`, to screens. */
export function createLinkingOptions(linkOrigin: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: [APP_URL_PREFIX, linkOrigin],
    // The default gives up on the launch URL after 150 ms. This call is synchronous.
    getInitialURL: getLinkingURL,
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

import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import type { NotificationPayload } from '../domain/notifications/notificationPayload';
import { formatCount } from '../domain/text/pluralize';
import { useClient, useFeedback, useNotifications, useServices } from '../hooks/useApp';
import type { ReceivedNotification } from '../services/notifications';
import { subscribeToBursts } from '../sync/notifications/notificationBursts';
import {
  isPayloadSynced,
  resolveNotificationTarget,
} from '../sync/notifications/notificationTarget';
import { watchPushToken } from '../sync/notifications/pushTokenWatcher';
import { getDefaultTabName, getDestination, type Destination } from './notificationDestination';

/** Uploads the push token, shows foreground notifications, and navigates on a tap. */
export function NotificationEffects(): null {
  const navigation = use(NavigationContainerRefContext);
  const services = useServices();
  const client = useClient();
  const notifications = useNotifications();
  const feedback = useFeedback();
  const latestPayload = useRef<NotificationPayload | null>(null);

  function showDestination({ tab, message }: Destination): void {
    // Without `pop`, a second Tabs screen would be pushed over the editor or the Invite screen.
    navigation?.dispatch(CommonActions.navigate('Tabs', tab, { pop: true }));
    if (message) feedback.showMessage(message);
  }

  async function openNotification(payload: NotificationPayload): Promise<void> {
    latestPayload.current = payload;
    const screen = getDefaultTabName(payload);
    if (payload.kind === 'reminder') return showDestination({ tab: { screen } });

    const isSynced = isPayloadSynced(client.listStore.getState(), payload);
    if (!isSynced) showDestination({ tab: { screen } });
    const target = await resolveNotificationTarget(client, payload);
    const hasUserNavigated = !isSynced && navigation?.getCurrentRoute()?.name !== screen;
    if (hasUserNavigated || latestPayload.current !== payload) return;
    showDestination(getDestination(payload, target, client.listStore.getState().today));
  }

  const openTappedNotification = useEffectEvent(openNotification);

  const showNotification = useEffectEvent(
    ({ text, payload }: ReceivedNotification, notificationCount: number) => {
      const otherCount = notificationCount - 1;
      const summary = `${text}, plus ${formatCount(otherCount, 'other change')}`;
      feedback.showMessage(otherCount === 0 ? text : summary, {
        label: 'View',
        onPress: () => void openNotification(payload),
      });
    },
  );

  useEffect(() => {
    void notifications.start();
    const subscriptions = [
      // Only with a screen mounted: the widget of a phone that is no longer used must not upload.
      watchPushToken({ client, services, permissionStore: notifications.permissionStore }),
      subscribeToBursts(services.push, (...burst) => showNotification(...burst)),
      services.push.onTap((payload) => void openTappedNotification(payload)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client, notifications, services]);

  return null;
}

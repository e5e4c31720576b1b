import type { PushService, ReceivedNotification } from '../../services/notifications';
import type { TimeoutHandle, Unsubscribe } from '../../services/platform';

/** Notifications that are less than this far apart belong to one burst. */
export const BURST_GAP_MS = 1500;

/**
 * Emits the first notification of a burst at once, and the last one when the burst ends, with the
 * burst's size. A pasted list then causes two messages and announcements instead of a hundred.
 */
export function subscribeToBursts(
  push: Pick<PushService, 'onReceive'>,
  handler: (notification: ReceivedNotification, notificationCount: number) => void,
): Unsubscribe {
  let notificationCount = 0;
  let timer: TimeoutHandle | undefined;

  function endBurst(lastNotification: ReceivedNotification): void {
    if (notificationCount > 1) handler(lastNotification, notificationCount);
    notificationCount = 0;
  }

  const unsubscribe = push.onReceive((notification) => {
    notificationCount += 1;
    if (notificationCount === 1) handler(notification, notificationCount);
    clearTimeout(timer);
    timer = setTimeout(() => endBurst(notification), BURST_GAP_MS);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

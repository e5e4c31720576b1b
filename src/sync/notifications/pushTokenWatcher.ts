import type { PushSubscription } from '../../services/notifications';
import type { Unsubscribe } from '../../services/platform';
import type { ListState } from '../../store/listState';
import { getProfile } from '../../store/session';
import { selectAuthorizedScope } from '../../store/syncSelectors';
import type { NotificationContext } from './notificationController';

/** Null before the first sync, because the cached profile may hold a token that the server cleared. */
function selectSyncedMemberId(state: ListState): string | null {
  return state.taskBatchCount > 0 ? (selectAuthorizedScope(state)?.memberId ?? null) : null;
}

/**
 * Keeps this phone's token in the member's profile. A member has one token, that of the phone opened
 * last. A remote change of the token triggers no upload, or two phones would overwrite each other
 * in a loop.
 */
export function watchPushToken(context: NotificationContext): Unsubscribe {
  const { client, permissionStore } = context;
  const { push, lifecycle, crashReporter } = context.services;

  function uploadSubscription({ id, platform }: PushSubscription): void {
    const state = client.listStore.getState();
    if (selectSyncedMemberId(state) === null) return;
    if (getProfile(state.session).pushSubscriptionId === id) return;
    client.updateProfile({ pushSubscriptionId: id, pushPlatform: platform });
  }

  function registerDevice(): void {
    if (selectSyncedMemberId(client.listStore.getState()) === null) return;
    push.register().then(uploadSubscription, crashReporter.reportError);
  }

  const subscriptions = [
    push.onTokenChange(uploadSubscription),
    lifecycle.subscribeToForeground(registerDevice),
    permissionStore.subscribe((permission) => {
      if (permission === 'granted') registerDevice();
    }),
    client.listStore.subscribe((state, previousState) => {
      if (selectSyncedMemberId(state) !== selectSyncedMemberId(previousState)) registerDevice();
    }),
  ];
  registerDevice();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

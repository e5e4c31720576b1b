import { useClient, useListState, useNotifications, usePreferences } from '../../hooks/useApp';
import { useHasPartner } from '../../hooks/useMembers';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { getProfile } from '../../store/session';

export interface NotificationPrompt {
  isVisible: boolean;
  /** Hides the explanation and shows the system dialog. */
  accept(): void;
  /** Hides the explanation. Settings still offers the permission. */
  decline(): void;
}

/** Drives the explanation that precedes the system's permission dialog, once there is a partner. */
export function useNotificationPrompt(): NotificationPrompt {
  const { preferencesStore } = useClient();
  const notifications = useNotifications();
  const hasPartner = useHasPartner();
  const isEnabled = useListState((state) => getProfile(state.session).notify.isEnabled);
  const isUndetermined = useNotificationPermission() === 'undetermined';
  const { hasAnsweredNotificationPrompt } = usePreferences();

  function recordAnswer(): void {
    preferencesStore.setState({ hasAnsweredNotificationPrompt: true });
  }

  return {
    isVisible: hasPartner && isEnabled && isUndetermined && !hasAnsweredNotificationPrompt,
    accept() {
      recordAnswer();
      void notifications.requestPermission();
    },
    decline: recordAnswer,
  };
}

import { useClient, useListState, useNotifications, usePreferences } from '../../hooks/useApp';
import { useHasPartner } from '../../hooks/useMembers';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { getProfile } from '../../store/session';

export interface NotificationPrompt {
  isVisible: boolean;
  /** Hides the explanation and shows the system dialog. */
  acceptPrompt(): void;
  /** Hides the explanation. Settings still offers the permission. */
  declinePrompt(): void;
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
    acceptPrompt() {
      recordAnswer();
      void notifications.requestPermission();
    },
    declinePrompt: recordAnswer,
  };
}

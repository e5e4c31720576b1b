import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useNotifications, useServices } from '../../hooks/useApp';

interface PermissionNoticeProps {
  permission: 'undetermined' | 'denied';
}

/** Says that the system blocks notifications, and leads to the step that allows them. */
export function PermissionNotice({ permission }: PermissionNoticeProps): ReactElement {
  const { push, crashReporter } = useServices();
  const notifications = useNotifications();

  if (permission === 'denied') {
    return (
      <Notice
        icon="notifications-off"
        message="Notifications are off in system settings"
        actionLabel="Open settings"
        onPress={() => void push.openSystemSettings().catch(crashReporter.reportError)}
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon="notifications-active"
      message="Notifications need your permission"
      actionLabel="Allow notifications"
      onPress={() => void notifications.requestPermission()}
    />
  );
}

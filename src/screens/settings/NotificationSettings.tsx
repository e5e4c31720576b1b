import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { ToggleRow } from '../../components/ToggleRow';
import type { NotifySettings } from '../../domain/members/member';
import {
  NOTIFICATION_KIND_LABELS,
  notificationKindSchema,
  type NotificationKind,
} from '../../domain/notifications/notificationPayload';
import { formatHour } from '../../domain/notifications/reminder';
import {
  useClient,
  useListState,
  useNotifications,
  usePreferences,
  useServices,
} from '../../hooks/useApp';
import { useHasPartner } from '../../hooks/useMembers';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { getProfile } from '../../store/session';
import { PermissionNotice } from './PermissionNotice';
import { ReminderHourSheet } from './ReminderHourSheet';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  added: 'add',
  assigned: 'swap-horiz',
  completed: 'check',
};

export function NotificationSettings(): ReactElement {
  const client = useClient();
  const notifications = useNotifications();
  const is24HourFormat = useServices().clock.is24HourFormat();
  const notify = useListState((state) => getProfile(state.session).notify);
  const { isReminderEnabled, reminderHour } = usePreferences();
  const hasPartner = useHasPartner();
  const permission = useNotificationPermission();
  const [isHourSheetVisible, setIsHourSheetVisible] = useState(false);

  const isPermissionNeeded = notify.isEnabled && (hasPartner || isReminderEnabled);
  const hasNotice =
    permission === 'denied' || (permission === 'undetermined' && isPermissionNeeded);

  function setSwitch(name: keyof NotifySettings, isOn: boolean): void {
    client.updateProfile({ notify: { ...notify, [name]: isOn } });
    if (isOn && (hasPartner || isReminderEnabled)) void notifications.requestPermission();
  }

  function setReminderEnabled(isOn: boolean): void {
    client.preferencesStore.setState({ isReminderEnabled: isOn });
    if (isOn) void notifications.requestPermission();
  }

  function selectHour(hour: number): void {
    client.preferencesStore.setState({ reminderHour: hour });
    setIsHourSheetVisible(false);
  }

  return (
    <View>
      <SectionLabel label="Notifications" />
      <RowGroup header={hasNotice && <PermissionNotice permission={permission} />}>
        <ToggleRow
          label="Notify me"
          icon="notifications-none"
          isOn={notify.isEnabled}
          onChange={(isOn) => setSwitch('isEnabled', isOn)}
        />
        {notificationKindSchema.options.map((kind) => (
          <ToggleRow
            key={kind}
            label={NOTIFICATION_KIND_LABELS[kind]}
            icon={KIND_ICONS[kind]}
            isOn={notify[kind]}
            isDisabled={!notify.isEnabled}
            onChange={(isOn) => setSwitch(kind, isOn)}
          />
        ))}
        <ToggleRow
          label="Daily reminder"
          description="When a recurring task is due"
          icon="alarm"
          isOn={isReminderEnabled}
          isDisabled={!notify.isEnabled}
          onChange={setReminderEnabled}
        />
        {isReminderEnabled && (
          <LinkRow
            label="Reminder time"
            icon="schedule"
            value={formatHour(reminderHour, is24HourFormat)}
            isDisabled={!notify.isEnabled}
            onPress={() => setIsHourSheetVisible(true)}
          />
        )}
      </RowGroup>
      <ReminderHourSheet
        isVisible={isHourSheetVisible}
        selectedHour={reminderHour}
        is24HourFormat={is24HourFormat}
        onSelect={selectHour}
        onClose={() => setIsHourSheetVisible(false)}
      />
    </View>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';

import { formatRelativeDatePhrase } from '../domain/dates/dateLabel';
import type { LocalDate } from '../domain/dates/time';
import type { NotificationPayload, TaskPayload } from '../domain/notifications/notificationPayload';
import { quoteTitle } from '../hooks/operationMessages';
import type { NotificationTarget } from '../sync/notifications/notificationTarget';
import type { TabRoutes } from './routes';

export interface Destination {
  tab: NavigatorScreenParams<TabRoutes>;
  /** Explains why the task is not where the notification said. */
  message?: string;
}

/** Returns the tab that a notification leads to while its task is unchanged. */
export function getDefaultTabName({ kind }: NotificationPayload): 'List' | 'Done' {
  return kind === 'completed' ? 'Done' : 'List';
}

export function getDestination(
  payload: TaskPayload,
  target: NotificationTarget,
  today: LocalDate,
): Destination {
  const params = { taskId: payload.taskId };
  const defaultTab = { screen: getDefaultTabName(payload) };
  const isCompletion = payload.kind === 'completed';
  switch (target.status) {
    case 'ready':
      return {
        tab: { screen: 'List', params },
        message: isCompletion ? `${quoteTitle(target.title)} is back on the list` : undefined,
      };
    case 'done':
      return {
        tab: { screen: 'Done', params },
        message: isCompletion ? undefined : `${quoteTitle(target.title)} is already done`,
      };
    case 'upcoming':
      return {
        tab: { screen: 'Recurring' },
        message: `${quoteTitle(target.title)} is due ${formatRelativeDatePhrase(target.dueDate, today)}`,
      };
    case 'deleted':
      return { tab: defaultTab, message: `${quoteTitle(target.title)} has been deleted` };
    case 'missing':
      return { tab: defaultTab, message: 'That task is no longer on your list' };
    case 'unsynced':
      return { tab: defaultTab, message: 'That change will show once you’re back online' };
  }
}

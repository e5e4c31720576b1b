import { shallow } from 'zustand/vanilla/shallow';

import {
  getFirstReminderDate,
  getReminderTimesMs,
  type ReminderSchedule,
} from '../../domain/notifications/reminder';
import type { TimeoutHandle } from '../../services/platform';
import { getProfile } from '../../store/session';
import { selectMemberIds, selectOpenTasks } from '../../store/taskSelectors';
import type { NotificationContext } from './notificationController';

/** Keeps the work out of a touch's frame and its animation, and merges a burst of changes. */
export const RESCHEDULE_DELAY_MS = 500;

export interface ReminderWorker {
  /** Reschedules without the delay. Resolves when the system has the result. */
  flushReminders(): Promise<void>;
}

function getReminderSchedule(context: NotificationContext): ReminderSchedule | null {
  const state = context.client.listStore.getState();
  const { isReminderEnabled, reminderHour } = context.client.preferencesStore.getState();
  const isPermitted = context.permissionStore.getState() === 'granted';
  if (!isReminderEnabled || !isPermitted || !getProfile(state.session).notify.isEnabled) {
    return null;
  }
  const { today, timeZone } = state;
  const firstDate = getFirstReminderDate(selectOpenTasks(state), selectMemberIds(state), today);
  return firstDate === null ? null : { firstDate, hour: reminderHour, timeZone };
}

/** Reschedules the daily reminders whenever their times change, for the life of the process. */
export function startReminderWorker(context: NotificationContext): ReminderWorker {
  const { client, services, permissionStore } = context;
  /** Undefined while the system's pending reminders are unknown: at launch and after a failure. */
  let appliedSchedule: ReminderSchedule | null | undefined;
  let lastUpdate = Promise.resolve();
  let timer: TimeoutHandle | undefined;

  async function applySchedule(): Promise<void> {
    const schedule = getReminderSchedule(context);
    if (shallow(schedule, appliedSchedule)) return;
    appliedSchedule = undefined;
    await services.reminders.setReminders(schedule ? getReminderTimesMs(schedule) : []);
    appliedSchedule = schedule;
  }

  function flushReminders(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    lastUpdate = lastUpdate.then(applySchedule).catch(services.crashReporter.reportError);
    return lastUpdate;
  }

  function scheduleFlush(): void {
    timer ??= setTimeout(() => void flushReminders(), RESCHEDULE_DELAY_MS);
  }

  client.listStore.subscribe(scheduleFlush);
  client.preferencesStore.subscribe(scheduleFlush);
  permissionStore.subscribe(scheduleFlush);
  scheduleFlush();
  return { flushReminders };
}

import { formatTime } from '../dates/dateLabel';
import { addDays, getLaterDate, getLocalDate, getLocalTime } from '../dates/localDate';
import { HOUR_MS, MINUTE_MS, type LocalDate } from '../dates/time';
import { getAssigneeRole, type MemberIds } from '../members/assignee';
import { getEffectiveDueDate, type Task } from '../tasks/task';

/** Names no task, because the partner may have completed it while the app was closed. */
export const REMINDER_TEXT = 'Have a look at what’s due today';

/** The number of days that are scheduled in advance. iOS keeps at most 64 pending notifications. */
const REMINDER_DAY_COUNT = 30;

export interface ReminderSchedule {
  firstDate: LocalDate;
  hour: number;
  timeZone: string;
}

/** Returns the first date from `today` with a recurring task due for the member or for Either. */
export function getFirstReminderDate(
  openTasks: readonly Task[],
  memberIds: MemberIds,
  today: LocalDate,
): LocalDate | null {
  const [earliestDueDate] = openTasks
    .filter((task) => getAssigneeRole(task.assignee, memberIds) !== 'partner')
    .flatMap((task) => getEffectiveDueDate(task) ?? [])
    .sort();
  return earliestDueDate === undefined ? null : getLaterDate(earliestDueDate, today);
}

/** Returns the local date and time at `timestampMs`, read as if they were UTC. */
function getWallClockMs(timestampMs: number, timeZone: string): number {
  const { hour, minute } = getLocalTime(timestampMs, timeZone);
  return Date.parse(getLocalDate(timestampMs, timeZone)) + hour * HOUR_MS + minute * MINUTE_MS;
}

/** Returns the timestamp of `hour` on `date`. An hour that DST skips maps to the hour after it. */
function getTimestampMs(date: LocalDate, hour: number, timeZone: string): number {
  const targetMs = Date.parse(date) + hour * HOUR_MS;
  const estimatedMs = targetMs + (targetMs - getWallClockMs(targetMs, timeZone));
  const correctedMs = estimatedMs + (targetMs - getWallClockMs(estimatedMs, timeZone));
  const isHourSkipped = getWallClockMs(correctedMs, timeZone) !== targetMs;
  return isHourSkipped ? Math.max(estimatedMs, correctedMs) : correctedMs;
}

/** Returns one time a day from `firstDate`, because a task stays due until it is completed. */
export function getReminderTimesMs({ firstDate, hour, timeZone }: ReminderSchedule): number[] {
  return Array.from({ length: REMINDER_DAY_COUNT }, (_value, dayIndex) =>
    getTimestampMs(addDays(firstDate, dayIndex), hour, timeZone),
  );
}

/** Returns "18:00" or "6 pm". */
export function formatHour(hour: number, is24HourFormat: boolean): string {
  const time = formatTime({ hour, minute: 0 }, is24HourFormat);
  return is24HourFormat ? time : time.replace(':00', '');
}

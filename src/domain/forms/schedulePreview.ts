import { formatUpcomingDates } from '../dates/dateLabel';
import { getLocalDate } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import { getUpcomingDates } from '../recurrence';
import { getChangedSchedule, getScheduleFields } from '../reducer/scheduleFields';
import type { TaskFields } from '../tasks/operation';
import { getSchedule, type Task } from '../tasks/task';

/** Each date of an after-done rule depends on the completion before it, so fewer are shown. */
const PREVIEW_DATE_COUNTS = { calendar: 3, afterDone: 2 };

/** Returns `task` with the schedule that saving the changed `repeat` would give it. */
export function previewSchedule(
  task: Task,
  { repeat }: Partial<TaskFields>,
  { today, timeZone }: { today: LocalDate; timeZone: string },
): Task {
  if (repeat === undefined) return task;
  const lastDoneDate = task.lastDoneAt === null ? null : getLocalDate(task.lastDoneAt, timeZone);
  const schedule = repeat && getChangedSchedule(task, repeat, { localDate: today, lastDoneDate });
  return { ...task, ...getScheduleFields(schedule) };
}

/** Returns "Today, then Sun 17 and Wed 20 Jan", or null for a one-off task. */
export function describeNextDates(task: Task, today: LocalDate): string | null {
  const schedule = getSchedule(task);
  if (schedule === null) return null;
  const { mode } = schedule.repeat;
  const dueDate = task.postponedUntil ?? schedule.dueDate;
  const dates = getUpcomingDates({ ...schedule, dueDate }, today, PREVIEW_DATE_COUNTS[mode]);
  const text = formatUpcomingDates(dates, today);
  return mode === 'afterDone' ? `${text} if done on time` : text;
}

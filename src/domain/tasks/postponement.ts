import { addDays, DAYS_PER_WEEK } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import { getEffectiveDueDate, type Task } from './task';

export type PostponeName = 'tomorrow' | 'inThreeDays' | 'nextWeek';

const POSTPONE_DAY_COUNTS: { name: PostponeName; dayCount: number }[] = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'inThreeDays', dayCount: 3 },
  { name: 'nextWeek', dayCount: DAYS_PER_WEEK },
];

export interface PostponeOption {
  name: PostponeName;
  date: LocalDate;
}

/** Returns the postponements, counted from `today`, that would make a recurring `task` later. */
export function getPostponeOptions(task: Task, today: LocalDate): PostponeOption[] {
  const dueDate = getEffectiveDueDate(task);
  if (dueDate === null) return [];
  return POSTPONE_DAY_COUNTS.map(({ name, dayCount }) => ({
    name,
    date: addDays(today, dayCount),
  })).filter((option) => option.date > dueDate);
}

import { createSelector } from 'reselect';

import { getEffectiveDueDate, isReady, isRecurring, type Task } from '../domain/tasks/task';
import type { ListState } from './listState';
import { selectOpenTasks } from './taskSelectors';

export type RecurringSection = 'ready' | 'comingUp';
export type RecurringSections = Record<RecurringSection, Task[]>;

function compareByDueDate(first: Task, second: Task): number {
  const firstDate = getEffectiveDueDate(first) ?? '';
  const secondDate = getEffectiveDueDate(second) ?? '';
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

/** Selects the open recurring tasks by due date. Tasks with the same date stay oldest first. */
export const selectRecurringSections = createSelector(
  [selectOpenTasks, (state: ListState) => state.today],
  (openTasks, today): RecurringSections => {
    const tasks = openTasks.filter(isRecurring).sort(compareByDueDate);
    return {
      ready: tasks.filter((task) => isReady(task, today)),
      comingUp: tasks.filter((task) => !isReady(task, today)),
    };
  },
);

import { createSelector } from 'reselect';

import { getDayDifference } from '../domain/localDate';
import { getEffectiveDueDate, isReady, isRecurring, type Task } from '../domain/task';
import type { ListState } from './listState';
import { selectOpenTasks } from './taskSelectors';

export type RecurringSection = 'ready' | 'comingUp';
export type RecurringSections = Record<RecurringSection, Task[]>;

/** Selects the open recurring tasks by due date. Tasks with the same date stay oldest first. */
export const selectRecurringSections = createSelector(
  [selectOpenTasks, (state: ListState) => state.today],
  (openTasks, today): RecurringSections => {
    const tasks = openTasks
      .filter(isRecurring)
      .sort((first, second) =>
        getDayDifference(getEffectiveDueDate(first) ?? today, getEffectiveDueDate(second) ?? today),
      );
    return {
      ready: tasks.filter((task) => isReady(task, today)),
      comingUp: tasks.filter((task) => !isReady(task, today)),
    };
  },
);

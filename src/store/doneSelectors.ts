import { createSelector } from 'reselect';

import { addDays, getLocalDate } from '../domain/dates/localDate';
import type { LocalDate } from '../domain/dates/time';
import { getCompletions } from '../domain/history/completionHistory';
import { HISTORY_DAY_COUNT } from '../domain/limits';
import { getActorRole, type ActorRole } from '../domain/members/assignee';
import type { Task } from '../domain/tasks/task';
import type { ListState } from './listState';
import { selectMemberIds } from './taskSelectors';

export interface DoneEntry {
  completionId: string;
  task: Task;
  completedBy: ActorRole;
  completedAt: number;
  completedDate: LocalDate;
  /** True for the latest completion of a task that is not deleted: the one that Untick reverts. */
  isRevertible: boolean;
}

const selectCompletions = createSelector(
  [
    (state: ListState) => state.confirmedEvents,
    (state: ListState) => state.pendingEvents,
    (state: ListState) => state.tasks,
  ],
  (confirmedEvents, pendingEvents, tasks) => {
    const unconfirmedEvents = pendingEvents.filter((event) => !confirmedEvents.has(event.id));
    return getCompletions([...confirmedEvents.values(), ...unconfirmedEvents], tasks);
  },
);

/** Selects the completions of the last 30 days, newest first. */
export const selectDoneEntries = createSelector(
  [
    selectCompletions,
    selectMemberIds,
    (state: ListState) => state.timeZone,
    (state: ListState) => state.today,
  ],
  (completions, memberIds, timeZone, today): DoneEntry[] => {
    const cutoffDate = addDays(today, -HISTORY_DAY_COUNT);
    return completions
      .map(({ event, task }) => ({
        completionId: event.id,
        task,
        completedBy: getActorRole(event.actor, memberIds),
        completedAt: event.at,
        completedDate: getLocalDate(event.at, timeZone),
        isRevertible: task.completionId === event.id && task.status !== 'deleted',
      }))
      .filter((entry) => entry.completedDate > cutoffDate);
  },
);

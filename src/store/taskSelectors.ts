import { createSelector } from 'reselect';

import { getAssigneeRole, type AssigneeRole, type MemberIds } from '../domain/members/assignee';
import { isReady, type Task } from '../domain/tasks/task';
import type { ListState } from './listState';
import { getMemberIds } from './session';

export type TaskSections = Record<AssigneeRole, Task[]>;

function compareByCreation(first: Task, second: Task): number {
  if (first.createdAt !== second.createdAt) return first.createdAt - second.createdAt;
  return first.id < second.id ? -1 : 1;
}

export const selectMemberIds = createSelector(
  [
    (state: ListState) => getMemberIds(state.session).memberId,
    (state: ListState) => getMemberIds(state.session).partnerId,
  ],
  (memberId, partnerId): MemberIds => ({ memberId, partnerId }),
);

/** Selects every open task, oldest first, including recurring tasks that are not yet due. */
export const selectOpenTasks = createSelector(
  [(state: ListState) => state.tasks],
  (tasks): Task[] =>
    [...tasks.values()].filter((task) => task.status === 'open').sort(compareByCreation),
);

/** Selects the tasks on the List by assignee, oldest first. */
export const selectTaskSections = createSelector(
  [selectOpenTasks, selectMemberIds, (state: ListState) => state.today],
  (openTasks, memberIds, today): TaskSections => {
    const sections: TaskSections = { me: [], partner: [], either: [] };
    for (const task of openTasks) {
      if (isReady(task, today)) sections[getAssigneeRole(task.assignee, memberIds)].push(task);
    }
    return sections;
  },
);

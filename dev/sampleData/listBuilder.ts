import { randomUUID } from 'node:crypto';

import { getLocalDate } from '../../src/domain/dates/localDate';
import type { MemberIds } from '../../src/domain/members/assignee';
import { applyOperation } from '../../src/domain/reducer/applyOperation';
import { parseRepeatPhrase } from '../../src/domain/repeatPhrase';
import type { ChangeEvent } from '../../src/domain/tasks/changeEvent';
import type { Operation, TaskFields } from '../../src/domain/tasks/operation';
import type { Task } from '../../src/domain/tasks/task';
import type { ListRecords } from '../../src/services/server';

export interface ListBuilderSettings extends MemberIds {
  listId: string;
  nowMs: number;
  timeZone: string;
}

interface ActionOptions {
  /** Defaults to `me`. An `assignee` is relative to the actor. */
  actor?: 'me' | 'partner';
  /** How long before `nowMs` the action happened. Defaults to 0. */
  ageMs?: number;
}

export interface ListBuilder {
  /** Adds `text` as the add field would, repeat phrase included. Returns the task's id. */
  addTask(text: string, options?: ActionOptions & Partial<TaskFields>): string;
  completeTask(taskId: string, options?: ActionOptions): void;
  /** Returns the tasks and the completion events. Each `syncedAt` is the time of its action. */
  getRecords(): ListRecords;
}

/** Builds the tasks and events of a list by running past actions through the app's reducer. */
export function createListBuilder(settings: ListBuilderSettings): ListBuilder {
  const { listId, memberId, partnerId, nowMs, timeZone } = settings;
  const tasks = new Map<string, Task>();
  const events: ChangeEvent[] = [];

  function createHeader(
    taskId: string,
    ageMs: number,
  ): Pick<Operation, 'id' | 'taskId' | 'at' | 'localDate'> {
    // The offset keeps actions of the same age in the order of their calls.
    const at = nowMs - ageMs + events.length;
    return { id: randomUUID(), taskId, at, localDate: getLocalDate(at, timeZone) };
  }

  function recordOperation(operation: Operation, actor: ActionOptions['actor']): void {
    const isPartner = actor === 'partner' && partnerId !== null;
    const memberIds = isPartner
      ? { memberId: partnerId, partnerId: memberId }
      : { memberId, partnerId };
    const context = { ...memberIds, listId, completionEvent: null };
    const result = applyOperation(tasks.get(operation.taskId) ?? null, operation, context);
    if (result === null) {
      throw new Error(`"${operation.kind}" has no effect on task ${operation.taskId}`);
    }
    tasks.set(operation.taskId, { ...result.task, syncedAt: operation.at });
    events.push({ ...result.event, syncedAt: operation.at });
  }

  return {
    addTask(text, { actor, ageMs = 0, ...fieldOverrides } = {}) {
      const taskId = randomUUID();
      const defaults = { notes: null, assignee: 'either', isAlternating: false } as const;
      const fields = { ...defaults, ...parseRepeatPhrase(text), ...fieldOverrides };
      recordOperation({ ...createHeader(taskId, ageMs), kind: 'add', fields }, actor);
      return taskId;
    },
    completeTask(taskId, { actor, ageMs = 0 } = {}) {
      const occurrenceDate = tasks.get(taskId)?.nextDueAt ?? null;
      recordOperation({ ...createHeader(taskId, ageMs), kind: 'complete', occurrenceDate }, actor);
    },
    getRecords: () => ({
      tasks: [...tasks.values()],
      events: events.filter((event) => event.kind === 'completed'),
    }),
  };
}

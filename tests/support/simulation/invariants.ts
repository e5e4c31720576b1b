import { getCompletions } from '../../../src/domain/history/completionHistory';
import { getNextDueDate } from '../../../src/domain/recurrence';
import type { Operation } from '../../../src/domain/tasks/operation';
import { getSchedule, isRecurring, taskSchema, type Task } from '../../../src/domain/tasks/task';
import { CLOCK_SKEW_MARGIN_MS, evictHistory } from '../../../src/store/cacheTransitions';
import { selectDoneEntries } from '../../../src/store/doneSelectors';
import type { ListState } from '../../../src/store/listState';
import { selectIsOffline } from '../../../src/store/syncSelectors';
import { MEMBER_ID, PARTNER_ID } from '../fixtures/factories';
import type { SimulationResult } from './runSchedule';

/** Returns what the screens derive from. A commit's response has no `syncedAt`, so it is omitted. */
function getVisibleData(state: ListState) {
  const tasks = [...state.tasks.values()].map(
    (task) => [task.id, { ...task, syncedAt: 0 }] as const,
  );
  // A device whose clock is ahead may have evicted the margin, which is older than Done's 30 days.
  const evictionTimeMs = Date.now() + CLOCK_SKEW_MARGIN_MS;
  const recentState = evictHistory({ ...state, confirmedTasks: new Map(tasks) }, evictionTimeMs);
  return {
    tasks: Object.fromEntries(recentState.tasks),
    doneEntries: selectDoneEntries(state).map((entry) => ({ ...entry, task: entry.task.id })),
  };
}

export function expectDevicesToEqualServer({ list, devices }: SimulationResult) {
  for (const device of devices) {
    const state = device.getState();
    const serverState = { ...state, tasks: list.tasks, confirmedEvents: list.events };
    expect(state.queue).toEqual([]);
    expect(state.pendingEvents).toEqual([]);
    expect(getVisibleData(state)).toEqual(getVisibleData(serverState));
  }
}

export function expectNoLostSave({
  list,
  expectedOperations,
  receivedOperations,
}: SimulationResult) {
  const unsentOperations = expectedOperations.filter(({ id }) => !receivedOperations.has(id));
  const missingAdds = expectedOperations.filter(
    ({ kind, taskId }) => kind === 'add' && !list.tasks.has(taskId),
  );
  expect({ unsentOperations, missingAdds }).toEqual({ unsentOperations: [], missingAdds: [] });
}

/** An operation that is applied twice raises `version` twice, but has one event id. */
export function expectNoRepeatedOperation({ list }: SimulationResult) {
  for (const { id, version } of list.tasks.values()) {
    const eventCount = [...list.events.values()].filter((event) => event.taskId === id).length;
    expect({ id, version }).toEqual({ id, version: eventCount });
  }
}

function getViolatedInvariants(task: Task) {
  const isDone = !isRecurring(task) && task.completionId !== null;
  const scheduleDates = [task.nextDueAt, task.postponedUntil, task.skippedOccurrenceDate];
  const invariants = {
    matchesSchema: taskSchema.strict().safeParse(task).success,
    hasKnownAssignee: ['either', MEMBER_ID, PARTNER_ID].includes(task.assignee),
    hasDeletionTimeIfDeleted: (task.status === 'deleted') === (task.deletedAt !== null),
    isDoneIfCompleted: task.status === 'deleted' || (task.status === 'done') === isDone,
    hasCreditIfDone: task.completedBy === (isDone ? task.lastDoneBy : null),
    hasActorIfCompleted: (task.completionId === null) === (task.lastDoneBy === null),
    hasScheduleIfRecurring: isRecurring(task) === (getSchedule(task) !== null),
    hasNoDatesIfOneOff: isRecurring(task) || scheduleDates.every((date) => date === null),
    isRecurringIfAlternating: isRecurring(task) || !task.isAlternating,
    isPostponedToLaterDate: task.postponedUntil === null || task.postponedUntil > task.nextDueAt!,
  };
  return Object.entries(invariants).flatMap(([name, isSatisfied]) => (isSatisfied ? [] : [name]));
}

export function expectValidTasks({ list }: SimulationResult) {
  expect([...list.tasks.values()].flatMap(getViolatedInvariants)).toEqual([]);
}

/** Returns whether `operation` did an after-done `task` too early to advance its due date. */
function isNonAdvancing(task: Task, operation: Operation) {
  if (operation.kind !== 'complete' || operation.taskId !== task.id) return false;
  const schedule = getSchedule(task);
  const { occurrenceDate: dueDate, localDate: completedDate } = operation;
  if (schedule === null || dueDate === null) return false;
  return getNextDueDate({ ...schedule, dueDate, completedDate }) <= dueDate;
}

/**
 * Identifies an occurrence by the due date that the member saw. A task whose dates can recur is
 * covered by `expectDoneToMatchTasks` alone.
 */
export function expectOneEntryPerOccurrence({ list, receivedOperations }: SimulationResult) {
  const operations = [...receivedOperations.values()];
  const occurrenceKeys: string[] = [];
  for (const { event, task } of getCompletions([...list.events.values()], list.tasks)) {
    const operation = receivedOperations.get(event.id);
    const hasUniqueDates =
      task.fieldUpdatedAt.repeat === 0 && !operations.some((other) => isNonAdvancing(task, other));
    if (operation?.kind === 'complete' && hasUniqueDates) {
      occurrenceKeys.push(`${task.id} ${operation.occurrenceDate}`);
    }
  }
  expect(occurrenceKeys).toEqual([...new Set(occurrenceKeys)]);
}

/** Repeated Unticks must reach exactly the completions that Done lists for a task. */
export function expectDoneToMatchTasks({ list }: SimulationResult) {
  const completions = getCompletions([...list.events.values()], list.tasks);
  for (const task of list.tasks.values()) {
    if (task.status === 'deleted') continue;
    const reachableIds: string[] = [];
    for (
      let id = task.completionId;
      id !== null;
      id = list.events.get(id)!.previous!.completionId
    ) {
      reachableIds.push(id);
    }
    const listedIds = completions
      .filter((entry) => entry.task === task)
      .map(({ event }) => event.id);
    expect(listedIds).toEqual(expect.arrayContaining(reachableIds));
    // Removing a repeat rule detaches the earlier occurrences, which stay in Done.
    if (task.fieldUpdatedAt.repeat === 0) expect(listedIds).toHaveLength(reachableIds.length);
  }
}

export function expectNoErrors({ devices }: SimulationResult) {
  for (const device of devices) {
    // The fake storage throws a RangeError while it is full, which the client must report.
    expect(device.reportedErrors.filter((error) => !(error instanceof RangeError))).toEqual([]);
    expect(selectIsOffline(device.getState())).toBe(false);
  }
}

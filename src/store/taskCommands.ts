import { getLocalDate } from '../domain/dates/localDate';
import type { LocalDate } from '../domain/dates/time';
import { getOperationTime } from '../domain/reducer/operationTime';
import type { Operation, TaskFields } from '../domain/tasks/operation';
import type { Task } from '../domain/tasks/task';
import type { SyncServices } from '../services/services';
import { readCalendar, type ListStore } from './listState';
import { enqueueOperations, removeOperations } from './queueTransitions';
import { selectOpenTasks } from './taskSelectors';

/** An operation that a command has queued, with the visible task before and after it. */
export interface AppliedOperation {
  operation: Operation;
  previousTask: Task;
  task: Task;
}

/**
 * Every change that a member can make to a task. Each updates the store synchronously, and returns
 * null if the task or occurrence is gone. Callers validate text and the open task limit first.
 */
export interface TaskCommands {
  /** Returns the ids of the new tasks. */
  addTasks(fieldsList: TaskFields[]): string[];
  editTask(taskId: string, changes: Partial<TaskFields>): AppliedOperation | null;
  /** `occurrenceDate` is the `nextDueAt` that the member saw, so a repeated tap does nothing. */
  completeTask(taskId: string, occurrenceDate: LocalDate | null): AppliedOperation | null;
  uncompleteTask(taskId: string, completionId: string): AppliedOperation | null;
  deleteTask(taskId: string): AppliedOperation | null;
  /** Returns null unless the task is deleted. */
  restoreTask(taskId: string): AppliedOperation | null;
  skipTask(taskId: string, occurrenceDate: LocalDate): AppliedOperation | null;
  postponeTask(
    taskId: string,
    occurrenceDate: LocalDate,
    postponedUntil: LocalDate | null,
  ): AppliedOperation | null;
  /** Reverts a complete, delete, skip or postpone. */
  undoOperation(applied: AppliedOperation): void;
  /** Drops the queued operations of a task that cannot sync. */
  discardOperations(taskId: string): void;
}

/** `unsentOperations` gains each undoable operation. The sender removes it before a commit. */
export function createTaskCommands(
  store: ListStore,
  { clock, createId }: Pick<SyncServices, 'clock' | 'createId'>,
  unsentOperations: WeakSet<Operation>,
): TaskCommands {
  function findTask(taskId: string): Task | undefined {
    return store.getState().tasks.get(taskId);
  }

  function isOpenOccurrence(taskId: string, occurrenceDate: LocalDate | null): boolean {
    const task = findTask(taskId);
    return task?.status === 'open' && task.nextDueAt === occurrenceDate;
  }

  function createHeader(taskId: string): Pick<Operation, 'id' | 'taskId' | 'at' | 'localDate'> {
    return { id: createId(), taskId, at: clock.getNowMs(), localDate: readCalendar(clock).today };
  }

  function enqueueOperation(draft: Operation): AppliedOperation | null {
    const previousTask = findTask(draft.taskId);
    if (previousTask === undefined) return null;
    const operation = { ...draft, at: getOperationTime(previousTask, draft) };
    unsentOperations.add(operation);
    store.setState((state) => enqueueOperations(state, [operation]));
    return { operation, previousTask, task: findTask(draft.taskId) ?? previousTask };
  }

  function addTasks(fieldsList: TaskFields[]): string[] {
    // `at` becomes `createdAt`, the sort key: new tasks go last whatever the partner's clock says.
    const lastCreatedAt = selectOpenTasks(store.getState()).at(-1)?.createdAt ?? 0;
    const firstCreatedAt = Math.max(clock.getNowMs(), lastCreatedAt + 1);
    const localDate = readCalendar(clock).today;
    const operations = fieldsList.map((fields, index): Operation => {
      const at = firstCreatedAt + index;
      return { kind: 'add', id: createId(), taskId: createId(), at, localDate, fields };
    });
    store.setState((state) => enqueueOperations(state, operations));
    return operations.map((operation) => operation.taskId);
  }

  function editTask(taskId: string, changes: Partial<TaskFields>): AppliedOperation | null {
    const lastDoneAt = findTask(taskId)?.lastDoneAt;
    const lastDoneDate = lastDoneAt ? getLocalDate(lastDoneAt, clock.getTimeZone()) : null;
    return enqueueOperation({ ...createHeader(taskId), kind: 'edit', changes, lastDoneDate });
  }

  function completeTask(taskId: string, occurrenceDate: LocalDate | null): AppliedOperation | null {
    if (!isOpenOccurrence(taskId, occurrenceDate)) return null;
    const previousCompletionId = findTask(taskId)?.completionId ?? undefined;
    const header = createHeader(taskId);
    return enqueueOperation({ ...header, kind: 'complete', occurrenceDate, previousCompletionId });
  }

  function uncompleteTask(taskId: string, completionId: string): AppliedOperation | null {
    const isRetraction = store.getState().queue.some((entry) => entry.id === completionId);
    if (!isRetraction && findTask(taskId)?.completionId !== completionId) return null;
    const header = createHeader(taskId);
    return enqueueOperation({ ...header, kind: 'uncomplete', completionId, isRetraction });
  }

  function deleteTask(taskId: string): AppliedOperation | null {
    if (findTask(taskId)?.status === 'deleted') return null;
    return enqueueOperation({ ...createHeader(taskId), kind: 'delete' });
  }

  function restoreTask(taskId: string): AppliedOperation | null {
    if (findTask(taskId)?.status !== 'deleted') return null;
    return enqueueOperation({ ...createHeader(taskId), kind: 'restore' });
  }

  function skipTask(taskId: string, occurrenceDate: LocalDate): AppliedOperation | null {
    if (!isOpenOccurrence(taskId, occurrenceDate)) return null;
    return enqueueOperation({ ...createHeader(taskId), kind: 'skip', occurrenceDate });
  }

  function postponeTask(
    taskId: string,
    occurrenceDate: LocalDate,
    postponedUntil: LocalDate | null,
  ): AppliedOperation | null {
    if (!isOpenOccurrence(taskId, occurrenceDate)) return null;
    const header = createHeader(taskId);
    return enqueueOperation({ ...header, kind: 'postpone', occurrenceDate, postponedUntil });
  }

  function enqueueInverse({ operation, previousTask }: AppliedOperation): AppliedOperation | null {
    const { id: taskId, postponedUntil } = previousTask;
    switch (operation.kind) {
      case 'complete': {
        const completionId = operation.id;
        const header = createHeader(taskId);
        return enqueueOperation({
          ...header,
          kind: 'uncomplete',
          completionId,
          isRetraction: true,
        });
      }
      case 'delete':
        return restoreTask(taskId);
      case 'skip': {
        const { occurrenceDate } = operation;
        const header = createHeader(taskId);
        return enqueueOperation({ ...header, kind: 'unskip', occurrenceDate, postponedUntil });
      }
      case 'postpone':
        return postponeTask(taskId, operation.occurrenceDate, postponedUntil);
      default:
        throw new Error(`Operation ${operation.id} of kind "${operation.kind}" has no inverse`);
    }
  }

  function undoOperation(applied: AppliedOperation): void {
    const { operation } = applied;
    if (unsentOperations.has(operation)) {
      store.setState((state) => removeOperations(state, (entry) => entry.id === operation.id));
    } else {
      enqueueInverse(applied);
    }
  }

  function discardOperations(taskId: string): void {
    store.setState((state) => removeOperations(state, (entry) => entry.op.taskId === taskId));
  }

  return {
    addTasks,
    editTask,
    completeTask,
    uncompleteTask,
    deleteTask,
    restoreTask,
    skipTask,
    postponeTask,
    undoOperation,
    discardOperations,
  };
}

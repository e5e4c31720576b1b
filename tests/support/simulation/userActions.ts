import { getPostponeOptions } from '../../../src/domain/tasks/postponement';
import { isRecurring, type Task } from '../../../src/domain/tasks/task';
import type { AppliedOperation } from '../../../src/store/taskCommands';
import type { SyncDevice } from '../devices/syncDevice';
import type { UserAction } from './steps';

type TaskAction = Extract<UserAction, { taskIndex: number }>;

/** Returns whether the app offers the action `kind` for `task`. */
function isOffered(kind: TaskAction['kind'], task: Task) {
  switch (kind) {
    case 'edit':
      return true;
    case 'complete':
      return task.status === 'open';
    case 'uncomplete':
      return task.status !== 'deleted' && task.completionId !== null;
    case 'delete':
      return task.status !== 'deleted';
    case 'restore':
      return task.status === 'deleted';
    case 'skip':
    case 'postpone':
      return task.status === 'open' && isRecurring(task);
  }
}

/** Runs `action` on a task that offers it. Returns the operation if the app offers Undo for it. */
export function runTaskAction(device: SyncDevice, action: TaskAction): AppliedOperation | null {
  const { tasks, today } = device.getState();
  const candidates = [...tasks.values()]
    .filter((task) => isOffered(action.kind, task))
    .sort((first, second) => first.createdAt - second.createdAt);
  const task = candidates[action.taskIndex % candidates.length];
  if (task === undefined) return null;

  switch (action.kind) {
    case 'edit':
      device.commands.editTask(task.id, action.changes);
      return null;
    case 'uncomplete':
      device.commands.uncompleteTask(task.id, task.completionId!);
      return null;
    case 'restore':
      device.commands.restoreTask(task.id);
      return null;
    case 'complete':
      return device.completeTask(task.id);
    case 'delete':
      return device.commands.deleteTask(task.id);
    case 'skip':
      return device.skipTask(task.id);
    case 'postpone': {
      const option = getPostponeOptions(task, today)[action.optionIndex];
      return option ? device.postponeTask(task.id, option.date) : null;
    }
  }
}

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import type { Task } from '../../../src/domain/tasks/task';
import type { TaskCommands } from '../../../src/store/taskCommands';
import { advanceTime, pressByRole, pressTab, renderApp } from './renderApp';

type EditorOptions = Parameters<ListBuilder['addTask']>[1] & {
  partnerName?: string | null;
  /** Completes the task before the launch, and opens it from Recurring instead of the List. */
  completion?: Parameters<ListBuilder['completeTask']>[1];
};

/** Launches the app with one task, added as `text`, and opens its editor. */
export async function renderEditor(text: string, options: EditorOptions = {}) {
  const { partnerName, completion, ...taskOptions } = options;
  let taskId = '';
  const app = await renderApp({
    partnerName,
    buildList(builder) {
      taskId = builder.addTask(text, taskOptions);
      if (completion) builder.completeTask(taskId, completion);
    },
  });
  if (completion) await pressTab('Recurring');
  await pressByRole('button', /, assigned to /);
  const editTask = jest.spyOn(app.client.commands, 'editTask');

  function getStoredTask() {
    return app.client.listStore.getState().tasks.get(taskId)!;
  }

  /** Runs `action` on the partner's device, and lets the result sync. */
  async function actAsPartner(action: (commands: TaskCommands, task: Task) => unknown) {
    await advanceTime(1);
    act(() => void action(app.partnerClient.commands, getStoredTask()));
    await advanceTime();
  }

  return { ...app, taskId, editTask, getStoredTask, actAsPartner };
}

export function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function isEditorOpen() {
  return screen.queryByRole('heading', { name: 'Edit task', hidden: true }) !== null;
}

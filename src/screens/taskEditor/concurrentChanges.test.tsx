import { act, screen } from '@testing-library/react-native';

import { PARTNER_ID } from '../../../tests/support/fixtures/factories';
import { advanceTime, pressByRole } from '../../../tests/support/screens/renderApp';
import { isEditorOpen, renderEditor, typeInto } from '../../../tests/support/screens/taskEditor';
import { DAY_MS } from '../../domain/dates/time';
import type { Task } from '../../domain/tasks/task';
import type { TaskCommands } from '../../store/taskCommands';

function completeTask(commands: TaskCommands, task: Task) {
  commands.completeTask(task.id, task.nextDueAt);
}

function deleteTask(commands: TaskCommands, task: Task) {
  commands.deleteTask(task.id);
}

function renameTask(commands: TaskCommands, task: Task) {
  commands.editTask(task.id, { title: 'Buy oat milk' });
}

describe('when the partner edits the task', () => {
  test('an untouched field follows the edit', async () => {
    const { actAsPartner } = await renderEditor('Buy milk');
    typeInto('Notes', 'Two pints');
    await actAsPartner(renameTask);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy oat milk');
  });

  test('a changed field keeps the typed text', async () => {
    const { actAsPartner } = await renderEditor('Buy milk');
    typeInto('Title', 'Buy cream');
    await actAsPartner(renameTask);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy cream');
  });

  test('Save keeps both edits', async () => {
    const { actAsPartner, getStoredTask } = await renderEditor('Buy milk');
    typeInto('Notes', 'Two pints');
    await actAsPartner(renameTask);
    await pressByRole('button', 'Save');
    expect(getStoredTask()).toMatchObject({ title: 'Buy oat milk', notes: 'Two pints' });
  });
});

describe('when the partner deletes the task', () => {
  test('the deletion is announced', async () => {
    const { actAsPartner, getAnnouncement } = await renderEditor('Buy milk');
    await actAsPartner(deleteTask);
    expect(getAnnouncement()).toMatch(/^This task was deleted/);
  });

  test('Restore lets the typed text be saved', async () => {
    const { actAsPartner, getStoredTask } = await renderEditor('Buy milk');
    typeInto('Notes', 'Two pints');
    await actAsPartner(deleteTask);
    await pressByRole('button', /^This task was deleted.*Restore$/);
    await pressByRole('button', 'Save');
    expect(getStoredTask()).toMatchObject({ status: 'open', notes: 'Two pints' });
  });
});

describe('when the partner completes the task', () => {
  test('a notice names the partner', async () => {
    const { actAsPartner } = await renderEditor('Buy milk');
    await actAsPartner(completeTask);
    expect(screen.getByRole('alert', { name: /^Completed by Sam/ })).toBeOnTheScreen();
  });

  test.each(['Done early', 'Skip once', 'Postpone'])(
    '%s is disabled for the next occurrence',
    async (name) => {
      const { actAsPartner } = await renderEditor('Water plants every Sunday');
      await actAsPartner(completeTask);
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('the Postpone sheet closes', async () => {
    const { actAsPartner } = await renderEditor('Water plants every Sunday');
    await pressByRole('button', 'Postpone');
    await actAsPartner(completeTask);
    expect(screen.queryByRole('button', { name: /^Next week/ })).toBeNull();
  });

  test('accepting the notice enables the actions for the next occurrence', async () => {
    const { actAsPartner } = await renderEditor('Water plants every Sunday');
    await actAsPartner(completeTask);
    await pressByRole('button', /^Completed by Sam, It’s next due on Sunday/);
    expect(screen.getByRole('button', { name: 'Done early' })).toBeEnabled();
  });
});

describe('the footer', () => {
  const history = { actor: 'partner', ageMs: 4 * DAY_MS } as const;

  test('names the creator before the last completer', async () => {
    await renderEditor('Mop every week', { ...history, completion: { ageMs: 3 * DAY_MS } });
    expect(screen.getByText('Added by Sam · Last done by you, Sun 10 Jan')).toBeOnTheScreen();
  });

  test('credits a partner who has left as a former member', async () => {
    const { server } = await renderEditor('Buy milk', history);
    act(() => void server.writeMember(PARTNER_ID, { listId: 'otherList' }));
    await advanceTime();
    expect(screen.getByText('Added by a former member')).toBeOnTheScreen();
  });
});

describe('when the task is not in the store', () => {
  test('Go back leaves the editor', async () => {
    const { client } = await renderEditor('Buy milk');
    act(() => client.listStore.setState({ tasks: new Map() }));
    await pressByRole('button', 'Go back');
    expect(isEditorOpen()).toBe(false);
  });

  test('a skeleton shows while the list loads', async () => {
    const { client } = await renderEditor('Buy milk');
    act(() => client.listStore.setState({ tasks: new Map(), isLoadingList: true }));
    expect(screen.getByRole('progressbar', { name: 'Loading the task' })).toBeOnTheScreen();
  });
});

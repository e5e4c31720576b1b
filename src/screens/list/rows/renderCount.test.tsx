import {
  finishRowAnimations,
  pressCircle,
  runRowAction,
  typeDraft,
} from '../../../../tests/support/screens/listScreen';
import { getTask, renderApp } from '../../../../tests/support/screens/renderApp';
import { describeTask } from '../../shared/describeTask';

// A row's card calls `describeTask` once per render.
jest.mock('../../shared/describeTask', () => ({
  describeTask: jest.fn(jest.requireActual('../../shared/describeTask').describeTask),
}));

function takeRenderedTitles() {
  const titles = new Set(jest.mocked(describeTask).mock.calls.map(([task]) => task.title));
  jest.mocked(describeTask).mockClear();
  return titles;
}

async function renderTasks(taskCount) {
  takeRenderedTitles();
  const app = await renderApp({
    buildList(list) {
      for (let index = 0; index < taskCount; index++) list.addTask(`Task ${index}`);
    },
  });
  await finishRowAnimations();
  const mountedTitles = takeRenderedTitles();
  const getRerenderedTitles = () =>
    [...takeRenderedTitles()].filter((title) => mountedTitles.has(title));
  return { ...app, mountedTitles, getRerenderedTitles };
}

describe.each([100, 1000])('with %d tasks', (taskCount) => {
  test('mounts only the rows near the viewport', async () => {
    const { mountedTitles } = await renderTasks(taskCount);

    expect(mountedTitles.size).toBeLessThan(30);
  });

  test('completing a task renders only its row', async () => {
    const { getRerenderedTitles } = await renderTasks(taskCount);

    pressCircle('Task 2');
    await finishRowAnimations();

    expect(getRerenderedTitles()).toEqual(['Task 2']);
  });

  test('assigning a task renders only its row', async () => {
    const { getRerenderedTitles } = await renderTasks(taskCount);

    await runRowAction('Task 2', 'Assign to me');

    expect(getRerenderedTitles()).toEqual(['Task 2']);
  });

  test('an edit by the partner renders only its row', async () => {
    const { partnerClient, getRerenderedTitles } = await renderTasks(taskCount);

    partnerClient.commands.editTask(getTask(partnerClient, 'Task 2').id, { notes: 'Today' });
    await finishRowAnimations();

    expect(getRerenderedTitles()).toEqual(['Task 2']);
  });

  test('typing renders no row', async () => {
    const { getRerenderedTitles } = await renderTasks(taskCount);

    typeDraft('Water plants every day');
    await finishRowAnimations();

    expect(getRerenderedTitles()).toEqual([]);
  });
});

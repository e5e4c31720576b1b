import { act, screen } from '@testing-library/react-native';

import {
  addOneTaskPerSection,
  finishRowAnimations,
  pressCircle,
  queryRow,
  runRowAction,
  submitDraft,
  typeDraft,
} from '../../../tests/support/screens/listScreen';
import {
  advanceTime,
  getTask,
  pressByRole,
  renderApp,
} from '../../../tests/support/screens/renderApp';
import { DAY_MS, SECOND_MS } from '../../domain/dates/time';
import { ServerError } from '../../domain/serverError';

const FILTER_CHIP = /Show only mine and Either/;

describe('sections', () => {
  test.each(['Mine, 1', 'Theirs, 1', 'Either, 1'])('has the heading "%s"', async (name) => {
    await renderApp({ buildList: addOneTaskPerSection });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('moves a task that the partner claims to Theirs', async () => {
    const { partnerClient } = await renderApp({ buildList: addOneTaskPerSection });

    partnerClient.commands.editTask(getTask(partnerClient, 'Buy milk').id, { assignee: 'me' });
    await finishRowAnimations();

    expect(screen.getByRole('heading', { name: 'Theirs, 2' })).toBeOnTheScreen();
  });

  test('tints a row that the partner has changed', async () => {
    const { partnerClient } = await renderApp({ buildList: addOneTaskPerSection });

    partnerClient.commands.editTask(getTask(partnerClient, 'Buy milk').id, { notes: 'Oat' });
    await advanceTime();

    expect(screen.getAllByTestId('highlight-partner')).toHaveLength(1);
  });

  test('lists a completed recurring task again at midnight, offline', async () => {
    const { device } = await renderApp({
      buildList: (list) => list.completeTask(list.addTask('Feed the cat daily')),
    });
    act(() => device.network.setConnected(false));

    await advanceTime(DAY_MS);
    await finishRowAnimations();

    expect(queryRow('Feed the cat')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  test.each([
    ['Book the boiler', true],
    ['Buy milk', true],
    ['Return the parcel', false],
  ])('lists "%s": %s', async (title, isListed) => {
    await renderApp({ buildList: addOneTaskPerSection });

    await pressByRole('switch', FILTER_CHIP);

    expect(queryRow(title) !== null).toBe(isListed);
  });

  test('says where a task went that is handed to the partner', async () => {
    await renderApp({ buildList: addOneTaskPerSection });
    await pressByRole('switch', FILTER_CHIP);

    await runRowAction('Buy milk', 'Assign to partner');

    expect(screen.getByText('Moved “Buy milk” to Theirs')).toBeOnTheScreen();
  });

  test('offers to show a task that is added for the partner', async () => {
    await renderApp();
    await pressByRole('switch', FILTER_CHIP);
    typeDraft('Fix the tap');
    await pressByRole('radio', 'Sam');
    await submitDraft();

    await pressByRole('button', 'Show');
    await finishRowAnimations();

    expect(queryRow('Fix the tap')).toBeOnTheScreen();
  });

  test('explains an empty result', async () => {
    await renderApp({ buildList: (list) => list.addTask('Mow', { assignee: 'partner' }) });

    await pressByRole('switch', FILTER_CHIP);

    expect(screen.getByText('Nothing for you.')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows the empty state on a first launch in airplane mode', async () => {
    await renderApp({ prepareLaunch: ({ device }) => device.network.setConnected(false) });

    expect(screen.getByLabelText('No tasks yet. Add one below.')).toBeOnTheScreen();
  });

  test('links to Invite without a partner', async () => {
    await renderApp({ partnerName: null });

    await pressByRole('button', /Better with two/);

    expect(screen.getByRole('heading', { name: 'Invite' })).toBeOnTheScreen();
  });

  test('shows "All done" after the last task of the day', async () => {
    await renderApp({ buildList: (list) => list.addTask('Buy milk') });

    pressCircle('Buy milk');
    await finishRowAnimations();

    expect(screen.getByText('All done.')).toBeOnTheScreen();
  });

  test('shows a skeleton until a joined list has loaded', async () => {
    const { client } = await renderApp();

    act(() => client.listStore.setState({ isLoadingList: true }));

    expect(screen.getByRole('progressbar', { name: 'Loading your list' })).toBeOnTheScreen();
  });

  test('explains that a joined list cannot load offline', async () => {
    const { client } = await renderApp();

    act(() => client.listStore.setState({ isLoadingList: true, isNetworkConnected: false }));

    expect(screen.getByText('It loads as soon as you’re online.')).toBeOnTheScreen();
  });

  test('counts the changes to sync while offline', async () => {
    const { device } = await renderApp();
    act(() => device.network.setConnected(false));

    await submitDraft('Buy milk');

    expect(screen.getByRole('status', { name: 'Offline, 1 change to sync' })).toBeOnTheScreen();
  });

  test('warns when the storage is full', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await submitDraft('Buy milk');

    expect(screen.getByRole('alert', { name: /storage is full/ })).toBeOnTheScreen();
  });

  test('keeps the tasks on screen when the credentials are lost', async () => {
    const { device } = await renderApp({ buildList: addOneTaskPerSection });

    act(() => device.user.setValue(null));

    expect(screen.getByRole('button', { name: /signed out/ })).toBeOnTheScreen();
    expect(queryRow('Buy milk')).toBeOnTheScreen();
  });
});

describe('a change that the server keeps refusing', () => {
  async function renderWithRefusedCommits() {
    const app = await renderApp({ buildList: addOneTaskPerSection });
    const error = new ServerError({ code: 'invalidRequest' }, 'Refused');
    const commitSpy = jest.spyOn(app.services.database, 'commitOperation').mockRejectedValue(error);
    pressCircle('Buy milk');
    await advanceTime(10 * SECOND_MS);
    return { ...app, commitSpy };
  }

  test('is shown with its task', async () => {
    await renderWithRefusedCommits();

    expect(screen.getByRole('alert', { name: 'Buy milk can’t sync' })).toBeOnTheScreen();
  });

  test('is sent again by Retry', async () => {
    const { commitSpy, partnerClient } = await renderWithRefusedCommits();
    commitSpy.mockRestore();

    await pressByRole('button', 'Retry');

    expect(getTask(partnerClient, 'Buy milk').status).toBe('done');
  });

  test('is reverted by Discard', async () => {
    await renderWithRefusedCommits();

    await pressByRole('button', 'Discard change');

    expect(queryRow('Buy milk')).toBeOnTheScreen();
  });
});

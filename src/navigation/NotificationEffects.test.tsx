import { act, screen, within } from '@testing-library/react-native';

import type { ListBuilder } from '../../dev/sampleData/listBuilder';
import { LIST_ID } from '../../tests/support/fixtures/factories';
import { pressCircle } from '../../tests/support/screens/listScreen';
import {
  advanceTime,
  getTask,
  pressByRole,
  pressTab,
  renderApp,
} from '../../tests/support/screens/renderApp';
import { TAB_ROLE } from '../components/TabBar';
import type {
  NotificationKind,
  NotificationPayload,
} from '../domain/notifications/notificationPayload';
import { BURST_GAP_MS } from '../sync/notifications/notificationBursts';
import { TARGET_SYNC_TIMEOUT_MS } from '../sync/notifications/notificationTarget';

function buildList(builder: ListBuilder) {
  builder.addTask('Buy milk', { actor: 'partner', ageMs: 1000 });
  builder.completeTask(builder.addTask('Post the card'), { actor: 'partner' });
  builder.completeTask(builder.addTask('Water plants every Sunday'), { actor: 'partner' });
}

async function launchApp() {
  const app = await renderApp({ buildList });

  function createPayload(kind: NotificationKind, title: string) {
    const { id: taskId, version: taskVersion } = getTask(app.partnerClient, title);
    return { kind, taskId, taskVersion };
  }

  async function tapNotification(payload: NotificationPayload) {
    await act(async () => app.services.push.emitTap(payload));
    await advanceTime();
  }

  function receiveNotification(text: string, payload = createPayload('added', 'Buy milk')) {
    act(() => app.services.push.emitNotification({ text, payload }));
  }

  return { ...app, createPayload, tapNotification, receiveNotification };
}

function expectSelectedTab(name: string) {
  expect(screen.getByRole(TAB_ROLE, { name })).toBeSelected();
}

async function expectHighlightedRow(title: string) {
  let row = await screen.findByTestId('highlight-accent');
  while (within(row).queryAllByText(/./).length === 0) row = row.parent;
  expect(within(row).getByText(title)).toBeOnTheScreen();
}

describe('a tap', () => {
  test.each([
    { kind: 'added', title: 'Buy milk', tab: 'List' },
    { kind: 'assigned', title: 'Buy milk', tab: 'List' },
    { kind: 'completed', title: 'Post the card', tab: 'Done' },
    { kind: 'completed', title: 'Water plants', tab: 'Done' },
  ] as const)('on $kind highlights "$title" on $tab', async ({ kind, title, tab }) => {
    const { createPayload, tapNotification } = await launchApp();
    const payload = createPayload(kind, title);
    await pressTab('Recurring');

    await tapNotification(payload);

    expectSelectedTab(tab);
    await expectHighlightedRow(title);
  });

  test.each([
    ['added', 'Post the card', 'Done', '“Post the card” is already done'],
    ['completed', 'Buy milk', 'List', '“Buy milk” is back on the list'],
    ['assigned', 'Water plants', 'Recurring', '“Water plants” is due on Sunday'],
  ] as const)('on %s explains that "%s" is now on %s', async (kind, title, tab, expected) => {
    const { createPayload, tapNotification } = await launchApp();

    await tapNotification(createPayload(kind, title));

    expectSelectedTab(tab);
    expect(screen.getAllByText(expected)).not.toHaveLength(0);
  });

  test('that launches the app highlights its task', async () => {
    await renderApp({
      buildList,
      prepareLaunch({ server, services }) {
        const [{ taskId }] = server.getList(LIST_ID).events.values();
        services.push.onTap.mockImplementationOnce((handler) => {
          handler({ kind: 'completed', taskId, taskVersion: 2 });
          return () => {};
        });
      },
    });

    await expectHighlightedRow('Post the card');
  });

  test('closes a screen that covers the tabs', async () => {
    const { createPayload, tapNotification } = await launchApp();
    await pressByRole('button', /^Buy milk/);

    await tapNotification(createPayload('completed', 'Post the card'));

    expect(screen.queryByDisplayValue('Buy milk', { includeHiddenElements: true })).toBeNull();
  });

  test('on a reminder opens the List', async () => {
    const { tapNotification } = await launchApp();
    await pressTab('Done');

    await tapNotification({ kind: 'reminder' });

    expectSelectedTab('List');
  });

  test('says that a task has been deleted', async () => {
    const { partnerClient, createPayload, tapNotification, getAnnouncement } = await launchApp();
    const payload = createPayload('added', 'Buy milk');
    partnerClient.commands.deleteTask(payload.taskId);
    await advanceTime();

    await tapNotification(payload);

    expect(getAnnouncement()).toBe('“Buy milk” has been deleted');
  });

  test('says that a task is not on the synced list', async () => {
    const { tapNotification, getAnnouncement } = await launchApp();

    await tapNotification({ kind: 'added', taskId: 'purged', taskVersion: 1 });
    await advanceTime(TARGET_SYNC_TIMEOUT_MS);

    expect(getAnnouncement()).toBe('That task is no longer on your list');
  });
});

describe('a tap on a completion that has not synced', () => {
  async function tapWhileOffline() {
    const app = await launchApp();
    act(() => app.device.network.setConnected(false));
    app.partnerClient.commands.completeTask(getTask(app.partnerClient, 'Buy milk').id, null);
    await advanceTime();
    await app.tapNotification(app.createPayload('completed', 'Buy milk'));
    return app;
  }

  test('opens Done at once', async () => {
    await tapWhileOffline();

    expectSelectedTab('Done');
  });

  test('highlights the task when it arrives', async () => {
    const { device } = await tapWhileOffline();

    act(() => device.network.setConnected(true));
    await advanceTime();

    await expectHighlightedRow('Buy milk');
  });

  test('explains the delay after the timeout', async () => {
    const { getAnnouncement } = await tapWhileOffline();

    await advanceTime(TARGET_SYNC_TIMEOUT_MS);

    expect(getAnnouncement()).toBe('That change will show once you’re back online');
  });

  test('leaves the user on a tab that they have opened since', async () => {
    const { device } = await tapWhileOffline();
    await pressTab('Recurring');

    act(() => device.network.setConnected(true));
    await advanceTime();

    expectSelectedTab('Recurring');
  });
});

describe('a foreground notification', () => {
  test('is announced', async () => {
    const { receiveNotification, getAnnouncement } = await launchApp();

    receiveNotification('Sam added Buy milk');

    expect(getAnnouncement()).toBe('Sam added Buy milk');
  });

  test('opens its task from View', async () => {
    const { createPayload, receiveNotification } = await launchApp();
    receiveNotification('Sam finished Post the card', createPayload('completed', 'Post the card'));

    await pressByRole('button', 'View');

    expectSelectedTab('Done');
  });

  test('leaves an Undo on screen', async () => {
    const { receiveNotification } = await launchApp();
    pressCircle('Buy milk');
    await advanceTime();

    receiveNotification('Sam added Call the landlord');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('is not displaced by the rest of its burst', async () => {
    const { receiveNotification, getAnnouncement } = await launchApp();

    for (const title of ['Eggs', 'Flour', 'Sugar']) receiveNotification(`Sam added ${title}`);

    expect(getAnnouncement()).toBe('Sam added Eggs');
  });

  test('is followed by a summary of its burst', async () => {
    const { receiveNotification, getAnnouncement } = await launchApp();

    for (const title of ['Eggs', 'Flour', 'Sugar']) receiveNotification(`Sam added ${title}`);
    await advanceTime(BURST_GAP_MS);

    expect(getAnnouncement()).toBe('Sam added Sugar, plus 2 other changes');
  });
});

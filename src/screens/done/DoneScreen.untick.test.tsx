import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import { finishRowAnimations } from '../../../tests/support/screens/listScreen';
import {
  advanceTime,
  getTask,
  pressByRole,
  renderTab,
} from '../../../tests/support/screens/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/dates/time';
import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

function addTwoCompletions(builder: ListBuilder) {
  for (const title of ['Mop', 'Buy milk']) {
    builder.completeTask(builder.addTask(title, { ageMs: HOUR_MS }), { ageMs: HOUR_MS });
  }
}

function addTwoOccurrences(builder: ListBuilder) {
  const taskId = builder.addTask('Feed the cat daily', { ageMs: DAY_MS });
  builder.completeTask(taskId, { ageMs: DAY_MS, actor: 'partner' });
  builder.completeTask(taskId, { ageMs: HOUR_MS });
}

async function pressUntick(title: string) {
  await pressByRole('button', `Untick ${title}`);
  await finishRowAnimations();
}

function queryEntry(title: string) {
  return screen.queryByLabelText(new RegExp(`^${title}, done by`));
}

test('reopens the task for both members', async () => {
  const { partnerClient } = await renderTab('Done', { buildList: addTwoCompletions });

  await pressUntick('Buy milk');

  expect(queryEntry('Buy milk')).not.toBeOnTheScreen();
  expect(getTask(partnerClient, 'Buy milk')).toMatchObject({ status: 'open', completedBy: null });
});

test('works offline', async () => {
  const { device } = await renderTab('Done', { buildList: addTwoCompletions });
  act(() => device.network.setConnected(false));

  await pressUntick('Buy milk');

  expect(queryEntry('Buy milk')).not.toBeOnTheScreen();
});

test('announces the result', async () => {
  const { getAnnouncement } = await renderTab('Done', { buildList: addTwoCompletions });

  await pressUntick('Buy milk');

  expect(getAnnouncement()).toBe('Unticked “Buy milk”');
});

test.each([
  [DOUBLE_TAP_INTERVAL_MS - 1, 'done'],
  [DOUBLE_TAP_INTERVAL_MS, 'open'],
])('after a tap %d ms later, the task of the next row is %s', async (delayMs, expectedStatus) => {
  const { client } = await renderTab('Done', { buildList: addTwoCompletions });
  await pressByRole('button', 'Untick Buy milk');
  await advanceTime(delayMs);

  await pressUntick('Mop');

  expect(getTask(client, 'Mop').status).toBe(expectedStatus);
});

test('keeps the rows still under a finger when the partner unticks', async () => {
  const { partnerClient } = await renderTab('Done', { buildList: addTwoCompletions });
  const { id, completionId } = getTask(partnerClient, 'Buy milk');
  fireEvent(queryEntry('Mop')!, 'touchStart');

  partnerClient.commands.uncompleteTask(id, completionId!);
  await finishRowAnimations();

  expect(queryEntry('Buy milk')).toBeOnTheScreen();
});

describe('a recurring task', () => {
  test('offers Untick on one occurrence only', async () => {
    await renderTab('Done', { buildList: addTwoOccurrences });

    expect(screen.getAllByLabelText(/^Feed the cat, done by/)).toHaveLength(2);
    expect(screen.getAllByRole('button', { name: 'Untick Feed the cat' })).toHaveLength(1);
  });

  test('returns to its previous occurrence', async () => {
    const { client } = await renderTab('Done', { buildList: addTwoOccurrences });

    await pressUntick('Feed the cat');

    expect(getTask(client, 'Feed the cat')).toMatchObject({
      nextDueAt: '2027-01-13',
      lastDoneBy: 'sam',
    });
  });

  test('offers no Untick once it is deleted', async () => {
    const { partnerClient } = await renderTab('Done', { buildList: addTwoOccurrences });

    partnerClient.commands.deleteTask(getTask(partnerClient, 'Feed the cat').id);
    await finishRowAnimations();

    expect(screen.getAllByLabelText(/^Feed the cat, done by/)).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /^Untick/ })).not.toBeOnTheScreen();
  });
});

describe('the screen reader focus', () => {
  const options = { buildList: addTwoCompletions, isScreenReaderEnabled: true };

  function getFocusedLabel({ services }: Awaited<ReturnType<typeof renderTab>>) {
    return services.screenReader.moveFocus.mock.lastCall?.[0].props['aria-label'];
  }

  test.each([
    ['Buy milk', 'Mop'],
    ['Mop', 'Buy milk'],
  ])('moves from %s to its neighbor %s', async (title, neighborTitle) => {
    const app = await renderTab('Done', options);

    await pressUntick(title);

    expect(getFocusedLabel(app)).toBe(`${neighborTitle}, done by you, 8:41`);
  });

  test('moves to the empty state after the last entry', async () => {
    const app = await renderTab('Done', options);
    await pressUntick('Mop');

    await pressUntick('Buy milk');

    expect(getFocusedLabel(app)).toMatch(/^Nothing finished yet/);
  });
});

import { act, screen } from '@testing-library/react-native';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import { PARTNER_ID } from '../../../tests/support/fixtures/factories';
import { finishRowAnimations } from '../../../tests/support/screens/listScreen';
import { getTask, renderTab } from '../../../tests/support/screens/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/dates/time';

function addCompletions(builder: ListBuilder) {
  const ageMs = 40 * DAY_MS;
  builder.completeTask(builder.addTask('Book the dentist', { ageMs }), { ageMs: 29 * DAY_MS });
  builder.completeTask(builder.addTask('Paint the fence', { ageMs }), { ageMs: 30 * DAY_MS });
  builder.completeTask(builder.addTask('Buy milk', { ageMs }), { ageMs: HOUR_MS });
  builder.completeTask(builder.addTask('Mop', { ageMs }), {
    ageMs: 15 * HOUR_MS,
    actor: 'partner',
  });
}

function getLabels(pattern: RegExp) {
  return screen.getAllByLabelText(pattern).map((element) => element.props['aria-label']);
}

describe('the history', () => {
  test('says that nothing is finished yet', async () => {
    await renderTab('Done');

    expect(screen.getByText('Nothing finished yet.')).toBeOnTheScreen();
  });

  test('does not claim to be empty while the list loads', async () => {
    const { client } = await renderTab('Done');

    act(() => client.listStore.setState({ isLoadingList: true }));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing finished yet.')).not.toBeOnTheScreen();
  });

  test('lists the last 30 days by day, newest first', async () => {
    await renderTab('Done', { buildList: addCompletions });

    expect(getLabels(/, done by |^Today$|^Yesterday$|December$/)).toEqual([
      'Today',
      'Buy milk, done by you, 8:41',
      'Yesterday',
      'Mop, done by Sam, 18:41',
      'Tuesday 15 December',
      'Book the dentist, done by you, 9:41',
    ]);
  });

  test.each([
    [{ is24HourFormat: false }, 'Sam · 6:41 pm'],
    [{ timeZone: 'Europe/Berlin' }, 'Sam · 19:41'],
  ])('follows the clock setting %j', async (clockSettings, expectedText) => {
    await renderTab('Done', {
      buildList: addCompletions,
      prepareLaunch: ({ device }) => Object.assign(device.clockSettings, clockSettings),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('credits a former member after the partner leaves', async () => {
    const { server } = await renderTab('Done', { buildList: addCompletions });

    act(() => void server.writeMember(PARTNER_ID, { listId: 'another-list' }));
    await finishRowAnimations();

    expect(screen.getByLabelText('Mop, done by a former member, 18:41')).toBeOnTheScreen();
  });

  test('adds a completion by the partner as it syncs', async () => {
    const { partnerClient } = await renderTab('Done', {
      buildList: (builder) => builder.addTask('Buy milk'),
    });

    partnerClient.commands.completeTask(getTask(partnerClient, 'Buy milk').id, null);
    await finishRowAnimations();

    expect(screen.getByLabelText('Buy milk, done by Sam, 9:41')).toBeOnTheScreen();
  });

  test('renders only the visible part of a long history', async () => {
    await renderTab('Done', {
      buildList(builder) {
        for (let index = 0; index < 500; index++) {
          builder.completeTask(builder.addTask(`Task ${index}`));
        }
      },
    });

    expect(getLabels(/, done by /).length).toBeLessThan(40);
  });
});

describe('a recurring task', () => {
  test('says when it is back on its latest completion only', async () => {
    await renderTab('Done', {
      buildList(builder) {
        const taskId = builder.addTask('Wash towels 10 days after done', { ageMs: 10 * DAY_MS });
        builder.completeTask(taskId, { ageMs: 10 * DAY_MS, actor: 'partner' });
        builder.completeTask(taskId);
      },
    });

    expect(screen.getByHintText('back on 23 Jan')).toHaveTextContent(/You · 9:41 · back on 23 Jan/);
    expect(screen.getByText('Sam · 9:41')).toBeOnTheScreen();
  });

  test('gives no date once it is due again', async () => {
    await renderTab('Done', {
      buildList(builder) {
        const taskId = builder.addTask('Feed the cat daily', { ageMs: DAY_MS });
        builder.completeTask(taskId, { ageMs: DAY_MS });
      },
    });

    expect(screen.getByText('You · 9:41')).toBeOnTheScreen();
  });
});

describe('the week together', () => {
  test('is one element with a spoken summary', async () => {
    await renderTab('Done', { buildList: addCompletions });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Past 7 days: 2 tasks done together, 1 by you and 1 by Sam',
    );
  });

  test('shows the count of each member', async () => {
    await renderTab('Done', { buildList: addCompletions });

    expect(screen.getByRole('img')).toHaveTextContent(/2 togetherYou1Sam1/);
  });

  test('has no legend on a solo list', async () => {
    await renderTab('Done', { partnerName: null, buildList: addCompletions });

    expect(screen.getByText('2 done')).toBeOnTheScreen();
    expect(screen.queryByText('You')).not.toBeOnTheScreen();
  });

  test('is absent without a history', async () => {
    await renderTab('Done');

    expect(screen.queryByText('Past 7 days')).not.toBeOnTheScreen();
  });
});

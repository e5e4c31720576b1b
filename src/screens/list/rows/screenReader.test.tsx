import { screen } from '@testing-library/react-native';

import { MEMBER_ID, PARTNER_ID } from '../../../../tests/support/fixtures/factories';
import {
  addOneTaskPerSection,
  getActionLabels,
  queryRow,
  runRowAction,
  swipeRow,
} from '../../../../tests/support/screens/listScreen';
import {
  advanceTime,
  getTask,
  pressByRole,
  renderApp,
} from '../../../../tests/support/screens/renderApp';
import { DAY_MS, MINUTE_MS } from '../../../domain/dates/time';

const SPEC_ACTIONS = [
  'Complete',
  'Assign to me',
  'Assign to partner',
  'Assign to either',
  'Delete',
];

function renderList(options = {}) {
  return renderApp({ isScreenReaderEnabled: true, buildList: addOneTaskPerSection, ...options });
}

function renderRecurringTask() {
  const options = { ageMs: DAY_MS, assignee: 'me', isAlternating: true };
  return renderList({ buildList: (list) => list.addTask('Bins every Tuesday', options) });
}

function getFocusedLabel(services) {
  const { props } = services.screenReader.moveFocus.mock.lastCall[0];
  return props.accessibilityLabel ?? props['aria-label'];
}

test('acceptance check 12: "Assign to partner" hands the task over, with an announcement', async () => {
  const { partnerClient, getAnnouncement } = await renderList();

  await runRowAction('Buy milk', 'Assign to partner');

  expect(getTask(partnerClient, 'Buy milk').assignee).toBe(PARTNER_ID);
  expect(getAnnouncement()).toBe('“Buy milk” is assigned to Sam');
});

describe('a row', () => {
  test('reads its title, assignee and badges as one element', async () => {
    await renderRecurringTask();

    expect(queryRow('Bins')).toHaveAccessibleName(
      'Bins, assigned to you, Every Tuesday, taking turns, due since yesterday',
    );
  });

  test('exposes the five custom actions', async () => {
    await renderList();

    expect(getActionLabels('Buy milk')).toEqual(SPEC_ACTIONS);
  });

  test('omits "Assign to partner" on a solo list', async () => {
    await renderList({ partnerName: null });

    expect(getActionLabels('Buy milk')).not.toContain('Assign to partner');
  });

  test('lists the rescheduling actions last for a recurring task', async () => {
    await renderRecurringTask();

    expect(getActionLabels('Bins')).toEqual([
      ...SPEC_ACTIONS,
      'Skip once',
      'Postpone until tomorrow',
      'Postpone for three days',
      'Postpone until next week',
    ]);
  });

  test('hides its tiles once it has closed', async () => {
    const { client } = await renderList();

    await swipeRow(getTask(client, 'Buy milk').id, -20);

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe.each([
  ['Complete', { completedBy: MEMBER_ID }, 'You completed “Return the parcel”. Undo is available'],
  ['Assign to me', { assignee: MEMBER_ID }, '“Return the parcel” is assigned to you'],
  ['Assign to either', { assignee: 'either' }, '“Return the parcel” is assigned to either of you'],
  ['Delete', { status: 'deleted' }, 'You deleted “Return the parcel”. Undo is available'],
])('"%s"', (label, expectedFields, expectedAnnouncement) => {
  test('changes the task', async () => {
    const { partnerClient } = await renderList();

    await runRowAction('Return the parcel', label);

    expect(getTask(partnerClient, 'Return the parcel')).toMatchObject(expectedFields);
  });

  test('is announced', async () => {
    const { getAnnouncement } = await renderList();

    await runRowAction('Return the parcel', label);

    expect(getAnnouncement()).toBe(expectedAnnouncement);
  });
});

test.each([
  ['Skip once', 'You skipped “Bins”. Back on Tuesday'],
  ['Postpone until tomorrow', 'You postponed “Bins”. Back tomorrow'],
  ['Postpone for three days', 'You postponed “Bins”. Back on Saturday'],
  ['Postpone until next week', 'You postponed “Bins”. Back on 20 Jan'],
])('"%s" announces the new date', async (label, expectedResult) => {
  const { getAnnouncement } = await renderRecurringTask();

  await runRowAction('Bins', label);

  expect(getAnnouncement()).toBe(`${expectedResult}. Undo is available`);
});

describe('Undo', () => {
  test('stays past the usual five seconds', async () => {
    await renderList();
    await runRowAction('Buy milk', 'Delete');

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderList();
    await runRowAction('Buy milk', 'Delete');

    await pressByRole('button', 'Dismiss');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('leaves out a delete from hours before', async () => {
    await renderList();
    await runRowAction('Buy milk', 'Delete');
    await advanceTime(180 * MINUTE_MS);

    await runRowAction('Book the boiler', 'Delete');

    expect(screen.getByText('Deleted “Book the boiler”')).toBeOnTheScreen();
  });

  test('says so when the partner has completed the next occurrence', async () => {
    const { partnerClient, getAnnouncement } = await renderRecurringTask();
    await runRowAction('Bins', 'Complete');
    const { id, nextDueAt } = getTask(partnerClient, 'Bins');
    partnerClient.commands.completeTask(id, nextDueAt);
    await advanceTime();

    await pressByRole('button', 'Undo');

    expect(getAnnouncement()).toBe('That task has changed since, so it stays as it is.');
  });

  test('ends with the list that it belongs to', async () => {
    const { server } = await renderList();
    await runRowAction('Buy milk', 'Delete');

    server.writeMember(MEMBER_ID, { listId: 'another-list' });
    await advanceTime();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('is announced when used', async () => {
    const { getAnnouncement } = await renderList();
    await runRowAction('Buy milk', 'Delete');

    await pressByRole('button', 'Undo');

    expect(getAnnouncement()).toBe('Undone. “Buy milk” is back');
  });
});

describe('the focus', () => {
  test.each([
    ['follows a moved row', 'Buy milk', 'Assign to me', /^Buy milk/],
    ['goes to the row after a removed one', 'Book the boiler', 'Complete', /^Return the parcel/],
    ['goes to the row before a removed last row', 'Buy milk', 'Delete', /^Return the parcel/],
  ])('%s', async (_behavior, title, label, expectedLabel) => {
    const { services } = await renderList();

    await runRowAction(title, label);

    expect(getFocusedLabel(services)).toMatch(expectedLabel);
  });

  test('goes to the empty state after the only row', async () => {
    const { services } = await renderList({ buildList: (list) => list.addTask('Buy milk') });

    await runRowAction('Buy milk', 'Complete');

    expect(getFocusedLabel(services)).toMatch(/^All done/);
  });
});

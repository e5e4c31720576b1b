import { createListBuilder, type ListBuilder } from '../../../dev/sampleData/listBuilder';
import { LIST_ID, MEMBER_IDS, NOW_MS, TODAY } from '../../../tests/support/fixtures/factories';
import { DAY_MS } from '../dates/time';
import { formatHour, getFirstReminderDate, getReminderTimesMs } from './reminder';

const IOS_PENDING_LIMIT = 64;

function buildTasks(buildList: (builder: ListBuilder) => void) {
  const builder = createListBuilder({
    ...MEMBER_IDS,
    listId: LIST_ID,
    nowMs: NOW_MS,
    timeZone: 'UTC',
  });
  buildList(builder);
  return builder.getRecords().tasks;
}

describe('getFirstReminderDate', () => {
  test.each([
    { text: 'Water plants every Sunday', assignee: 'me', expected: TODAY },
    { text: 'Water plants every Sunday', assignee: 'either', expected: TODAY },
    { text: 'Water plants every Sunday', assignee: 'partner', expected: null },
    { text: 'Buy milk', assignee: 'me', expected: null },
  ] as const)('returns $expected for "$text" assigned to $assignee', (row) => {
    const tasks = buildTasks((builder) => builder.addTask(row.text, { assignee: row.assignee }));

    expect(getFirstReminderDate(tasks, MEMBER_IDS, TODAY)).toBe(row.expected);
  });

  test('returns today for an overdue task', () => {
    const tasks = buildTasks((builder) => builder.addTask('Mop every week', { ageMs: 3 * DAY_MS }));

    expect(getFirstReminderDate(tasks, MEMBER_IDS, TODAY)).toBe(TODAY);
  });

  test('returns the earliest of the upcoming due dates', () => {
    const tasks = buildTasks((builder) => {
      builder.completeTask(builder.addTask('Water plants every Sunday'));
      builder.completeTask(builder.addTask('Bins every Friday'));
    });

    expect(getFirstReminderDate(tasks, MEMBER_IDS, TODAY)).toBe('2027-01-15');
  });

  test('follows a postponement', () => {
    const [task] = buildTasks((builder) => builder.addTask('Mop every week'));
    const postponedTask = { ...task, postponedUntil: '2027-01-16' };

    expect(getFirstReminderDate([postponedTask], MEMBER_IDS, TODAY)).toBe('2027-01-16');
  });
});

describe('getReminderTimesMs', () => {
  test.each([
    ['Asia/Kolkata', '2027-01-13', 9, ['2027-01-13T03:30Z', '2027-01-14T03:30Z']],
    ['Pacific/Auckland', '2027-01-13', 0, ['2027-01-12T11:00Z', '2027-01-13T11:00Z']],
    ['Europe/London', '2027-03-27', 9, ['2027-03-27T09:00Z', '2027-03-28T08:00Z']],
    ['America/New_York', '2027-11-06', 3, ['2027-11-06T07:00Z', '2027-11-07T08:00Z']],
  ])('keeps the local hour in %s from %s', (timeZone, firstDate, hour, expected) => {
    const timesMs = getReminderTimesMs({ firstDate, hour, timeZone });

    expect(timesMs.slice(0, 2)).toEqual(expected.map(Date.parse));
  });

  test.each([
    ['Europe/Berlin', '2027-03-28', 2, '2027-03-28T01:00Z'],
    ['America/Santiago', '2027-09-05', 0, '2027-09-05T04:00Z'],
  ])('moves an hour that %s skips on %s to the next', (timeZone, firstDate, hour, expected) => {
    expect(getReminderTimesMs({ firstDate, hour, timeZone })[0]).toBe(Date.parse(expected));
  });

  test('stays within the pending limit of iOS', () => {
    const timesMs = getReminderTimesMs({ firstDate: TODAY, hour: 9, timeZone: 'UTC' });

    expect(timesMs.length).toBeLessThanOrEqual(IOS_PENDING_LIMIT);
  });
});

test.each([
  { hour: 0, is24HourFormat: false, expected: '12 am' },
  { hour: 12, is24HourFormat: false, expected: '12 pm' },
  { hour: 18, is24HourFormat: false, expected: '6 pm' },
  { hour: 18, is24HourFormat: true, expected: '18:00' },
])('formats hour $hour as $expected', ({ hour, is24HourFormat, expected }) => {
  expect(formatHour(hour, is24HourFormat)).toBe(expected);
});

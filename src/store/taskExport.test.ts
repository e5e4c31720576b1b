import Papa from 'papaparse';

import { createListBuilder, type ListBuilder } from '../../dev/sampleData/listBuilder';
import { LIST_ID, MEMBER_ID, MEMBER_IDS, PARTNER_ID } from '../../tests/support/fixtures/factories';
import { DAY_MS } from '../domain/dates/time';
import { DEFAULT_PROFILE } from '../domain/members/member';
import { createInitialListState } from './listState';
import { EMPTY_SESSION } from './session';
import { createExportFile } from './taskExport';

const EXPORT_TIME_MS = Date.UTC(2027, 0, 13, 2, 5);

interface ExportOptions {
  displayName?: string;
  /** Null makes the builder's partner a former member. */
  partnerName?: string | null;
  timeZone?: string;
}

function exportList(buildList: (builder: ListBuilder) => void, options: ExportOptions = {}) {
  const { displayName = 'Maya', partnerName = 'Sam', timeZone = 'UTC' } = options;
  const builder = createListBuilder({
    ...MEMBER_IDS,
    listId: LIST_ID,
    nowMs: EXPORT_TIME_MS,
    timeZone,
  });
  buildList(builder);
  const { tasks, events } = builder.getRecords();
  const clock = {
    getNowMs: () => EXPORT_TIME_MS,
    getTimeZone: () => timeZone,
    is24HourFormat: () => false,
  };
  const member = { ...DEFAULT_PROFILE, accountId: null, listId: LIST_ID, joinedAt: 0 };
  return createExportFile({
    ...createInitialListState(clock),
    tasks: new Map(tasks.map((task) => [task.id, task])),
    pendingEvents: events,
    session: {
      ...EMPTY_SESSION,
      member: { ...member, id: MEMBER_ID, displayName },
      partner: partnerName ? { ...member, id: PARTNER_ID, displayName: partnerName } : null,
    },
  });
}

function exportRows(...parameters: Parameters<typeof exportList>) {
  const { content } = exportList(...parameters)!;
  return Papa.parse<Record<string, string>>(content, { header: true }).data;
}

function addPartnerCompletion(builder: ListBuilder) {
  builder.completeTask(builder.addTask('Buy milk'), { actor: 'partner' });
}

test('returns null for an empty list', () => {
  expect(exportList(() => {})).toBeNull();
});

test('names the file after the local date', () => {
  expect(exportList(addPartnerCompletion, { timeZone: 'America/New_York' })).toMatchObject({
    name: 'eitherway-tasks-2027-01-12.csv',
    mimeType: 'text/csv',
  });
});

test('writes an open task', () => {
  const rows = exportRows((builder) =>
    builder.addTask('Water plants every Wed, Sun', { assignee: 'me', notes: 'The fern\ntoo' }),
  );

  expect(rows).toEqual([
    {
      Title: 'Water plants',
      Status: 'Open',
      'Assigned to': 'Maya',
      Repeats: 'Every Wednesday and Sunday',
      Due: '2027-01-13',
      'Done by': '',
      'Done on': '',
      'Done at': '',
      'Added on': '2027-01-13',
      Notes: 'The fern\ntoo',
    },
  ]);
});

test.each([
  ['UTC', '2027-01-13', '02:05'],
  ['America/New_York', '2027-01-12', '21:05'],
  ['Australia/Sydney', '2027-01-13', '13:05'],
])('dates a completion in %s', (timeZone, expectedDate, expectedTime) => {
  expect(exportRows(addPartnerCompletion, { timeZone })).toMatchObject([
    { 'Added on': expectedDate, 'Done on': expectedDate, 'Done at': expectedTime },
  ]);
});

test.each([
  ['Sam', 'Sam'],
  [null, 'Former member'],
])('credits a completion with partnerName %s to "%s"', (partnerName, expectedName) => {
  expect(exportRows(addPartnerCompletion, { partnerName })[0]['Done by']).toBe(expectedName);
});

test('lists the next occurrence of a recurring task before its history', () => {
  const rows = exportRows((builder) => {
    const taskId = builder.addTask('Feed the cat daily', { ageMs: DAY_MS });
    builder.completeTask(taskId, { ageMs: DAY_MS });
    builder.completeTask(taskId);
  });

  expect(rows).toMatchObject([
    { Status: 'Open', 'Assigned to': 'Either', Due: '2027-01-14' },
    { Status: 'Done', 'Done on': '2027-01-13' },
    { Status: 'Done', 'Done on': '2027-01-12' },
  ]);
});

test('keeps a formula as text in every cell that a member writes', () => {
  const rows = exportRows(
    (builder) => {
      builder.addTask('=A1', { assignee: 'me', notes: '=A2\n+A3' });
      addPartnerCompletion(builder);
    },
    { displayName: '@Maya', partnerName: '+Sam' },
  );

  expect(rows).toMatchObject([
    { Title: "'=A1", Notes: "'=A2\n+A3", 'Assigned to': "'@Maya" },
    { 'Done by': "'+Sam" },
  ]);
});

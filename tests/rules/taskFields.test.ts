import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase/firestore';

import { MAX_NOTES_LENGTH, MAX_REPEAT_INTERVAL, MAX_TITLE_LENGTH } from '../../src/domain/limits';
import { taskSchema, type Task } from '../../src/domain/tasks/task';
import { NOW_MS, TODAY } from '../support/fixtures/factories';
import {
  createAfterDoneRule,
  createCalendarRule,
  createMonthDayRule,
  createWeekdayRule,
} from '../support/fixtures/repeatRules';
import { STRANGER_LIST_ID } from './environment';
import {
  createAdd,
  createEdit,
  DAILY,
  prepareWrite,
  sendWrite,
  writeAction,
  writeActions,
} from './taskWrites';

const TASK_FIELD_NAMES = taskSchema.keyof().options;

/** Values that an open recurring task by `owner` cannot get from an add or an edit. */
const INVALID_VALUES: Record<keyof Task, unknown[]> = {
  id: ['other-task'],
  listId: [STRANGER_LIST_ID],
  title: ['', null, ['Buy milk']],
  notes: [1, ['Oat']],
  assignee: ['stranger', 'me', null],
  status: ['done', 'deleted', 'archived'],
  completedBy: ['owner', 'partner'],
  completedAt: [NOW_MS],
  completionId: ['completion'],
  completedOccurrenceDate: [TODAY],
  lastDoneBy: ['owner', 'partner'],
  lastDoneAt: [NOW_MS],
  repeatMode: ['none', 'hourly', null],
  repeatUnit: ['year', null],
  repeatInterval: [0, MAX_REPEAT_INTERVAL + 1, 1.5, '1', null],
  repeatWeekdays: [[], [-1], [7], [1.5], ['1'], Array(8).fill(1), '1'],
  repeatMonthDay: [0, 32, 1.5],
  repeatAnchorDate: ['8 January', null],
  nextDueAt: ['2027-1-8', '2027-13-01', '2027-04-31', '2027-02-29', '2100-02-29', NOW_MS, null],
  postponedUntil: [`${TODAY}T10:00`],
  skippedOccurrenceDate: [` ${TODAY}`],
  isAlternating: [null, 'yes'],
  createdBy: ['partner'],
  createdAt: [1],
  updatedAt: [1, TODAY],
  deletedAt: [NOW_MS],
  fieldUpdatedAt: [null, {}],
  version: [0, 3, '1'],
  lastEventId: ['other-event', null],
  syncedAt: [Timestamp.fromMillis(NOW_MS), NOW_MS],
};

const INVALID_FIELDS = TASK_FIELD_NAMES.flatMap((field) =>
  INVALID_VALUES[field].map((value) => [field, value] as const),
);

describe.each([
  ['adding a task', createAdd, []],
  ['editing a task', createEdit, [createAdd()]],
])('%s', (_description, createAction, previousActions) => {
  /** The event repeats the task's title and assignee, so that it is not the cause of a denial. */
  async function writeField(field: string, value: unknown, repeat: typeof DAILY | null = DAILY) {
    const task = { [field]: value };
    const event = ['title', 'assignee'].includes(field) ? task : {};
    await writeAction('owner', createAction({ repeat, assignee: 'me' }), { task, event });
  }

  beforeEach(() => writeActions('owner', previousActions));

  test.each(INVALID_FIELDS)('denies %s = %j', async (field, value) => {
    await assertFails(writeField(field, value));
  });

  test.each(TASK_FIELD_NAMES)('denies a missing %s', async (field) => {
    await assertFails(writeField(field, undefined));
  });

  test('denies an unknown field', async () => {
    await assertFails(writeField('priority', 1));
  });

  test.each([
    ['repeatUnit', 'day'],
    ['repeatInterval', 1],
    ['repeatWeekdays', [1]],
    ['repeatMonthDay', 1],
    ['repeatAnchorDate', TODAY],
    ['nextDueAt', TODAY],
    ['postponedUntil', TODAY],
    ['skippedOccurrenceDate', TODAY],
    ['isAlternating', true],
  ])('denies %s on a one-off task', async (field, value) => {
    await assertFails(writeField(field, value, null));
  });

  test.each([{ title: -1 }, { deletion: TODAY }, { priority: 0 }])(
    'denies %j in fieldUpdatedAt',
    async (times) => {
      const write = await prepareWrite('owner', createAction({ title: 'Buy bread' }));
      const fieldUpdatedAt = { ...write.task.fieldUpdatedAt, ...times };

      await assertFails(sendWrite('owner', write, { task: { fieldUpdatedAt } }));
    },
  );

  describe.each([
    ['title', MAX_TITLE_LENGTH],
    ['notes', MAX_NOTES_LENGTH],
  ])('the length of %s', (field, maxLength) => {
    test.each(['a', 'é', '家', '🧹'])('allows the maximum of %s', async (character) => {
      await assertSucceeds(writeField(field, character.repeat(maxLength / character.length)));
    });

    test.each(['a', '🧹'])('denies one %s more', async (character) => {
      await assertFails(writeField(field, character.repeat(maxLength / character.length + 1)));
    });
  });

  test.each([
    createCalendarRule(MAX_REPEAT_INTERVAL, 'month'),
    createWeekdayRule([0, 1, 2, 3, 4, 5, 6]),
    createMonthDayRule(1),
    createMonthDayRule(31),
    createAfterDoneRule(2, 'week'),
  ])('allows the repeat rule %j', async (repeat) => {
    await assertSucceeds(writeAction('owner', createAction({ repeat, isAlternating: true })));
  });

  test.each(['2027-01-31', '2027-02-28', '2028-02-29', '2000-02-29', '2027-11-30', '2027-12-01'])(
    'allows the due date %s',
    async (date) => {
      await assertSucceeds(writeField('nextDueAt', date));
    },
  );
});

test.each([-1, 1.5, 2 ** 60])('denies an action at time %j', async (at) => {
  const overrides = { task: { createdAt: at, updatedAt: at }, event: { at } };

  await assertFails(writeAction('owner', createAdd(), overrides));
});

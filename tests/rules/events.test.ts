import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase/firestore';

import { changeEventSchema, type ChangeEventKind } from '../../src/domain/tasks/changeEvent';
import { NOW_MS, TODAY } from '../support/fixtures/factories';
import { deleteAsServer, removePartner, STRANGER_LIST_ID } from './environment';
import {
  COMPLETE,
  createAdd,
  createEdit,
  DAILY,
  getEventPath,
  prepareWrite,
  sendWrite,
  TOMORROW,
  writeAction,
  writeActions,
  type Action,
} from './taskWrites';

const EVENT_KINDS = changeEventSchema.shape.kind.options;
const ADD = createAdd({ repeat: DAILY });
const RENAME = createEdit({ title: 'Buy bread' });
const SKIP: Action = { kind: 'skip', occurrenceDate: TODAY };

/** For each kind of event, the action that writes it and the actions that must come first. */
const SCENARIOS: Record<ChangeEventKind, { previousActions: Action[]; action: Action }> = {
  added: { previousActions: [], action: ADD },
  assigned: { previousActions: [ADD], action: createEdit({ assignee: 'partner' }) },
  edited: { previousActions: [ADD], action: RENAME },
  completed: { previousActions: [ADD], action: COMPLETE },
  uncompleted: {
    previousActions: [ADD, { ...COMPLETE, id: 'completion' }],
    action: { kind: 'uncomplete', completionId: 'completion', isRetraction: false },
  },
  deleted: { previousActions: [ADD], action: { kind: 'delete' } },
  restored: { previousActions: [ADD, { kind: 'delete' }], action: { kind: 'restore' } },
  skipped: { previousActions: [ADD], action: SKIP },
  unskipped: {
    previousActions: [ADD, SKIP],
    action: { kind: 'unskip', occurrenceDate: TODAY, postponedUntil: null },
  },
  postponed: {
    previousActions: [ADD],
    action: { kind: 'postpone', occurrenceDate: TODAY, postponedUntil: TOMORROW },
  },
};

/** An edit of the repeat rule moves the same dates, so `edited` also describes these changes. */
const RESCHEDULING_KINDS = ['skipped', 'unskipped', 'postponed'];

describe.each(EVENT_KINDS)('the task change of kind %s', (kind) => {
  const { previousActions, action } = SCENARIOS[kind];
  const matchingKinds = RESCHEDULING_KINDS.includes(kind) ? [kind, 'edited'] : [kind];
  const otherKinds = [...EVENT_KINDS, 'archived'].filter((name) => !matchingKinds.includes(name));

  beforeEach(() => writeActions('partner', previousActions));

  test('is allowed with its event', async () => {
    await assertSucceeds(writeAction('owner', action));
  });

  test('is denied without its event', async () => {
    await assertFails(writeAction('owner', action, { event: null }));
  });

  test('is denied with the partner as the actor', async () => {
    await assertFails(writeAction('owner', action, { event: { actor: 'partner' } }));
  });

  test('is denied with an event of any other kind', async () => {
    const write = await prepareWrite('owner', action);

    for (const otherKind of otherKinds) {
      await assertFails(sendWrite('owner', write, { event: { kind: otherKind } }));
    }
  });

  test.each([
    { lastDoneBy: 'partner' },
    { completionId: 'forged' },
    { createdAt: 1 },
    { repeatInterval: 0 },
  ])('is denied with %j', async (task) => {
    await assertFails(writeAction('owner', action, { task }));
  });

  test('is required by its event', async () => {
    await assertFails(writeAction('owner', action, { task: null }));
  });
});

test.each([
  ['deleted', { deletedAt: 1 }],
  ['restored', { deletedAt: 1, status: 'deleted' }],
  ['completed', { deletedAt: 1, status: 'deleted' }],
  ['skipped', { skippedOccurrenceDate: TOMORROW }],
  ['unskipped', { nextDueAt: TOMORROW }],
  ['postponed', { nextDueAt: TOMORROW }],
] as const)('denies an event of kind %s whose task has %j', async (kind, task) => {
  await writeActions('partner', SCENARIOS[kind].previousActions);

  await assertFails(writeAction('owner', SCENARIOS[kind].action, { task }));
});

describe('the event of an edit', () => {
  beforeEach(() => writeAction('owner', ADD));

  test.each([
    ['id', 'other-event'],
    ['listId', STRANGER_LIST_ID],
    ['taskId', 'other-task'],
    ['title', 'Buy milk'],
    ['assignee', 'partner'],
    ['cancelsEventId', 'completion'],
    ['reinstatesEventId', 'completion'],
    ['previous', {}],
    ['superseded', {}],
    ['isImported', true],
    ['syncedAt', Timestamp.fromMillis(NOW_MS)],
    ['unknownField', true],
  ])('is denied with %s = %j', async (field, value) => {
    await assertFails(writeAction('owner', RENAME, { event: { [field]: value } }));
  });

  test.each(changeEventSchema.keyof().options)('is denied without %s', async (field) => {
    await assertFails(writeAction('owner', RENAME, { event: { [field]: undefined } }));
  });

  test('cannot serve a second task write', async () => {
    const write = await writeAction('owner', RENAME);

    await assertFails(sendWrite('owner', write, { task: { version: 3 }, event: null }));
  });

  test('cannot be overwritten with a second task write', async () => {
    const write = await writeAction('owner', RENAME);

    await assertFails(sendWrite('owner', write, { task: { version: 3 } }));
  });

  test('cannot be created again after it is purged', async () => {
    const write = await writeAction('owner', RENAME);
    await deleteAsServer(getEventPath(write.event.id));

    await assertFails(sendWrite('owner', write, { task: null }));
  });
});

test('denies a write that is based on an outdated version', async () => {
  await writeAction('owner', ADD);
  const outdatedWrite = await prepareWrite('owner', RENAME);
  await writeAction('partner', createEdit({ notes: 'Oat' }));

  await assertFails(sendWrite('owner', outdatedWrite));
});

describe('a change of assignee without an assigned event', () => {
  const toEither = { task: { assignee: 'either' }, event: { assignee: 'either' } };

  beforeEach(() => writeAction('partner', createAdd({ repeat: DAILY, assignee: 'me' })));

  test.each([RENAME, COMPLETE, SKIP])('is denied with $kind', async (action) => {
    await assertFails(writeAction('owner', action, toEither));
  });

  test('is allowed from a former member to Either', async () => {
    await removePartner();

    await assertSucceeds(writeAction('owner', RENAME, toEither));
  });

  test('is required once the assignee has left', async () => {
    await removePartner();

    await assertFails(writeAction('owner', RENAME));
  });

  test('is allowed with the completion of an alternating task', async () => {
    await writeAction('partner', createEdit({ isAlternating: true }));

    const { task } = await writeAction('partner', COMPLETE);

    expect(task.assignee).toBe('owner');
  });
});

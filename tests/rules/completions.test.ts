import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import type { OperationResult } from '../../src/domain/reducer/applyOperation';
import type { Task } from '../../src/domain/tasks/task';
import { NOW_MS, TODAY } from '../support/fixtures/factories';
import { deleteAsServer, removePartner } from './environment';
import {
  COMPLETE,
  createAdd,
  createEdit,
  createUncomplete,
  DAILY,
  getEventPath,
  prepareWrite,
  sendWrite,
  TOMORROW,
  writeAction,
  type Action,
} from './taskWrites';

/** Precedes every other action, as if it had waited in an offline queue. */
const EARLIER_COMPLETE: Action = { ...COMPLETE, at: NOW_MS };
const COMPLETE_NEXT_OCCURRENCE: Action = { kind: 'complete', occurrenceDate: TOMORROW };
const FORGED_COMPLETION = { completionId: 'forged', lastDoneBy: 'partner', lastDoneAt: NOW_MS };

/** Returns the fields of a one-off task that is done by `completion`. */
function getDoneFields(completion: Pick<Task, 'completionId' | 'lastDoneBy' | 'lastDoneAt'>) {
  const { completionId, lastDoneBy, lastDoneAt } = completion;
  const derivedFields = { status: 'done', completedBy: lastDoneBy, completedAt: lastDoneAt };
  return { completionId, lastDoneBy, lastDoneAt, ...derivedFields };
}

test('denies adding a task that is already done by the partner', async () => {
  await assertFails(writeAction('owner', createAdd(), { task: getDoneFields(FORGED_COMPLETION) }));
});

test.each([
  ['one-off', TODAY, null],
  ['recurring', 'today', DAILY],
  ['recurring', null, DAILY],
])('denies completing a %s task for the occurrence %j', async (_type, date, repeat) => {
  await writeAction('owner', createAdd({ repeat }));
  const write = await prepareWrite('owner', COMPLETE);
  const task = { completedOccurrenceDate: date };
  const event = { previous: { ...write.event.previous, nextDueAt: date } };

  await assertFails(sendWrite('owner', write, { task, event }));
});

describe('on an open one-off task', () => {
  beforeEach(() => writeAction('owner', createAdd()));

  test('denies sending the write that the partner would send', async () => {
    await assertFails(sendWrite('owner', await prepareWrite('partner', COMPLETE)));
  });

  test.each([
    { completedBy: 'partner' },
    { lastDoneBy: 'partner' },
    { completedBy: 'partner', lastDoneBy: 'partner' },
    { completedAt: 1, lastDoneAt: 1 },
    { completionId: 'other-event' },
    { status: 'open' },
  ])('denies a completion with %j', async (task) => {
    await assertFails(writeAction('owner', COMPLETE, { task }));
  });

  test('denies an edit that makes it done by the partner', async () => {
    const task = getDoneFields(FORGED_COMPLETION);

    await assertFails(writeAction('owner', createEdit({ notes: 'Oat' }), { task }));
  });

  test.each(['previous', 'superseded'])('denies a completion with a forged %s', async (field) => {
    const write = await prepareWrite('owner', COMPLETE);
    const event = { [field]: { ...write.event.previous, ...FORGED_COMPLETION } };

    await assertFails(sendWrite('owner', write, { event }));
  });
});

describe('on a one-off task that the partner has completed', () => {
  let partnerCompletion: OperationResult;

  beforeEach(async () => {
    await writeAction('owner', createAdd());
    partnerCompletion = await writeAction('partner', COMPLETE);
  });

  test('allows an earlier completion to supersede it', async () => {
    await assertSucceeds(writeAction('owner', EARLIER_COMPLETE));
  });

  test('denies a later completion superseding it', async () => {
    const at = partnerCompletion.event.at + 1;
    const overrides = { task: { lastDoneAt: at, completedAt: at }, event: { at } };

    await assertFails(writeAction('owner', EARLIER_COMPLETE, overrides));
  });

  test.each(['previous', 'superseded'] as const)(
    'denies a superseding completion with a forged %s',
    async (field) => {
      const write = await prepareWrite('owner', EARLIER_COMPLETE);
      const event = { [field]: { ...write.event[field], ...FORGED_COMPLETION } };

      await assertFails(sendWrite('owner', write, { event }));
    },
  );

  test('denies a superseding completion that cancels another event', async () => {
    const event = { cancelsEventId: 'other-event' };

    await assertFails(writeAction('owner', EARLIER_COMPLETE, { event }));
  });

  test('allows a retraction to reinstate it', async () => {
    const completion = await writeAction('owner', EARLIER_COMPLETE);

    const { task } = await writeAction('owner', createUncomplete(completion, true));

    expect(task.completedBy).toBe('partner');
  });

  test.each([
    { reinstatesEventId: 'other-event' },
    { reinstatesEventId: null },
    { cancelsEventId: 'other-event' },
    { cancelsEventId: null },
    { previous: FORGED_COMPLETION },
    { superseded: FORGED_COMPLETION },
  ])('denies a retraction with %j', async (event) => {
    const completion = await writeAction('owner', EARLIER_COMPLETE);

    await assertFails(writeAction('owner', createUncomplete(completion, true), { event }));
  });

  describe('after the partner has uncompleted it', () => {
    beforeEach(() => writeAction('partner', createUncomplete(partnerCompletion)));

    test('denies a completion that reinstates the cancelled one', async () => {
      const event = { reinstatesEventId: partnerCompletion.event.id };

      await assertFails(writeAction('owner', COMPLETE, { event }));
    });

    test('denies an uncomplete that reinstates the cancelled completion', async () => {
      const uncomplete = createUncomplete(await writeAction('owner', COMPLETE));
      const event = { reinstatesEventId: partnerCompletion.event.id };

      await assertFails(writeAction('owner', uncomplete, { event }));
    });

    test('denies an uncomplete that writes the cancelled completion to the task', async () => {
      const uncomplete = createUncomplete(await writeAction('owner', COMPLETE));
      const task = getDoneFields(partnerCompletion.task);

      await assertFails(writeAction('owner', uncomplete, { task }));
    });
  });
});

describe('on a recurring task that the partner created and last completed', () => {
  let partnerCompletion: OperationResult;

  beforeEach(async () => {
    await writeAction('partner', createAdd({ repeat: DAILY }));
    partnerCompletion = await writeAction('partner', COMPLETE);
  });

  test.each([
    ['the partner is a member', async () => {}],
    ['the partner has left', removePartner],
    ['its event is purged', () => deleteAsServer(getEventPath(partnerCompletion.event.id))],
  ])('allows an uncomplete to restore that completion when %s', async (_condition, arrange) => {
    await arrange();
    const completion = await writeAction('owner', COMPLETE_NEXT_OCCURRENCE);

    const { task } = await writeAction('owner', createUncomplete(completion));

    expect(task.lastDoneBy).toBe('partner');
  });

  test('denies a completion that keeps the partner as lastDoneBy', async () => {
    await assertFails(
      writeAction('owner', COMPLETE_NEXT_OCCURRENCE, { task: { lastDoneBy: 'partner' } }),
    );
  });

  test('allows removing the repeat rule along with that completion', async () => {
    await assertSucceeds(writeAction('owner', createEdit({ repeat: null })));
  });

  test('denies removing the repeat rule to make it done by the partner', async () => {
    const { completedOccurrenceDate } = partnerCompletion.task;
    const task = { ...getDoneFields(partnerCompletion.task), completedOccurrenceDate };

    await assertFails(writeAction('owner', createEdit({ repeat: null }), { task }));
  });
});

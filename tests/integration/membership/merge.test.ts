import { getFirestore } from 'firebase-admin/firestore';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import { DAY_MS } from '../../../src/domain/dates/time';
import { MAX_OPEN_TASK_COUNT } from '../../../src/domain/limits';
import type { Task } from '../../../src/domain/tasks/task';
import {
  app,
  createOpenInvite,
  createPair,
  firestore,
  matchErrorCode,
  type ServerMember,
} from '../../support/emulator/membershipServer';

function addTasks(builder: ListBuilder, taskCount: number) {
  for (let index = 0; index < taskCount; index++) builder.addTask(`Task ${index}`);
}

async function updateOnlyTask(member: ServerMember, changes: Partial<Task>) {
  const [task] = (await member.readContent()).tasks;
  await firestore.doc(`lists/${task.listId}/tasks/${task.id}`).update(changes);
}

test('moves an open task of any age as its next version', async () => {
  const { maya, sam, code } = await createOpenInvite();
  const { tasks } = await sam.seedRecords((builder) =>
    builder.addTask('Water plants every Sunday', { assignee: 'me', ageMs: 90 * DAY_MS }),
  );

  await sam.joinList(code, 'merge');

  const changes = { listId: maya.firstListId, version: 2, syncedAt: expect.any(Number) };
  expect((await maya.readContent()).tasks).toEqual([{ ...tasks[0], ...changes }]);
});

test('moves a completion under its id as an imported event', async () => {
  const { maya, sam, code } = await createOpenInvite();
  const { events } = await sam.seedRecords((builder) =>
    builder.completeTask(builder.addTask('Fix the bike')),
  );
  const eventReference = firestore.doc(`lists/${sam.firstListId}/events/${events[0].id}`);
  await eventReference.update({ isImported: false });

  await sam.joinList(code, 'merge');

  expect(await maya.readContent()).toMatchObject({
    tasks: [{ status: 'done', completedBy: sam.id, completionId: events[0].id }],
    events: [{ id: events[0].id, listId: maya.firstListId, at: events[0].at, isImported: true }],
  });
});

test('renews syncedAt, so that the inviter’s listeners receive the records', async () => {
  const { maya, sam, code } = await createOpenInvite();
  const age = { ageMs: 29 * DAY_MS };
  await sam.seedRecords((builder) => builder.completeTask(builder.addTask('Fix it', age), age));

  const { joinedAt } = await sam.joinList(code, 'merge');

  const { tasks, events } = await maya.readContent();
  expect(Math.min(tasks[0].syncedAt, events[0].syncedAt)).toBeGreaterThanOrEqual(joinedAt);
});

test('omits history that is older than 30 days', async () => {
  const { maya, sam, code } = await createOpenInvite();
  const age = { ageMs: 31 * DAY_MS };
  await sam.seedRecords((builder) => builder.completeTask(builder.addTask('Fix it', age), age));

  await sam.joinList(code, 'merge');

  expect(await maya.readContent()).toMatchObject({ tasks: [], events: [] });
});

test('omits a deleted task', async () => {
  const { maya, sam, code } = await createOpenInvite();
  await sam.seedRecords((builder) => builder.addTask('Fix the bike'));
  await updateOnlyTask(sam, { status: 'deleted', deletedAt: Date.now() });

  await sam.joinList(code, 'merge');

  expect(await maya.readTitles()).toEqual([]);
});

describe('the open task limit', () => {
  // The emulator scans all of a database's tasks for each listener, which slows other tests down.
  const database = getFirestore(app, 'large-lists');

  test('allows a merge that reaches it', async () => {
    const { maya, sam, code } = await createOpenInvite({ database });
    await sam.seedRecords((builder) => addTasks(builder, MAX_OPEN_TASK_COUNT));

    await sam.joinList(code, 'merge');

    expect(await maya.readTitles()).toHaveLength(MAX_OPEN_TASK_COUNT);
  });

  test('refuses a merge that exceeds it', async () => {
    const { maya, sam, code } = await createOpenInvite({ database });
    await maya.seedRecords((builder) => addTasks(builder, MAX_OPEN_TASK_COUNT));
    await sam.seedRecords((builder) => builder.addTask('Fix the bike'));

    const request = sam.joinList(code, 'merge');

    await expect(request).rejects.toMatchObject(matchErrorCode('taskLimitExceeded'));
    expect(await sam.readTitles()).toEqual(['Fix the bike']);
  });
});

describe('rejoining after leaving with a copy', () => {
  async function leaveWithCopy() {
    const { maya, sam } = await createPair();
    const age = { ageMs: DAY_MS };
    await maya.seedRecords((builder) =>
      builder.completeTask(builder.addTask('Water plants every day', age), age),
    );
    await sam.leaveList({ shouldCopyTasks: true });
    return { maya, sam, code: (await maya.createInvite()).code };
  }

  test('leaves unchanged records as they are', async () => {
    const { maya, sam, code } = await leaveWithCopy();
    const { tasks, events } = await maya.readContent();

    await sam.joinList(code, 'merge');

    expect(await maya.readContent()).toMatchObject({ tasks, events });
  });

  test('applies a later change of the copy above the original’s version', async () => {
    const { maya, sam, code } = await leaveWithCopy();
    await updateOnlyTask(maya, { title: 'Original', version: 9, updatedAt: 1000 });
    await updateOnlyTask(sam, { title: 'Copy', version: 4, updatedAt: 2000 });

    await sam.joinList(code, 'merge');

    expect((await maya.readContent()).tasks).toMatchObject([{ title: 'Copy', version: 10 }]);
  });

  test('keeps a later change of the original', async () => {
    const { maya, sam, code } = await leaveWithCopy();
    await updateOnlyTask(sam, { title: 'Copy', version: 9, updatedAt: 1000 });
    await updateOnlyTask(maya, { title: 'Original', version: 4, updatedAt: 2000 });

    await sam.joinList(code, 'merge');

    expect((await maya.readContent()).tasks).toMatchObject([{ title: 'Original', version: 4 }]);
  });
});

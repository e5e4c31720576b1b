import { deleteMember } from '../../../functions/src/membership/memberRemoval';
import { DAY_MS } from '../../../src/domain/dates/time';
import {
  createOpenInvite,
  createPair,
  firestore,
  matchErrorCode,
  readListContent,
  type ServerMember,
} from '../../support/emulator/membershipServer';

const WITH_COPY = { shouldCopyTasks: true };

describe.each([
  ['leaveList', (member: ServerMember) => member.leaveList()],
  ['deleteMember', (member: ServerMember) => deleteMember(member.dependencies, member.id)],
])('%s', (_functionName, removeMember) => {
  test('leaves the list to the remaining member', async () => {
    const { maya, sam } = await createPair();

    await removeMember(maya);

    const { list } = await sam.readContent();
    expect(list).toMatchObject({ id: maya.firstListId, memberIds: [sam.id] });
  });

  test.each(['open', 'done', 'deleted'])('makes the member’s %s task Either', async (status) => {
    const { maya, sam } = await createPair();
    const { tasks } = await sam.seedRecords((builder) =>
      builder.addTask('Fix the bike', { assignee: 'me', ageMs: DAY_MS }),
    );
    await firestore.doc(`lists/${maya.firstListId}/tasks/${tasks[0].id}`).update({ status });

    await removeMember(sam);

    const [task] = (await maya.readContent()).tasks;
    expect(task).toMatchObject({ assignee: 'either', status, version: 2 });
    expect(task.syncedAt).toBeGreaterThan(tasks[0].syncedAt);
  });

  test('ends alternation on the remaining member’s task', async () => {
    const { maya, sam } = await createPair();
    await maya.seedRecords((builder) =>
      builder.addTask('Bins every Monday', { assignee: 'me', isAlternating: true }),
    );

    await removeMember(sam);

    const { tasks } = await maya.readContent();
    expect(tasks).toMatchObject([{ assignee: maya.id, isAlternating: false, version: 2 }]);
  });

  test('does not write the remaining member’s other tasks', async () => {
    const { maya, sam } = await createPair();
    const { tasks } = await maya.seedRecords((builder) =>
      builder.addTask('Buy milk', { assignee: 'me' }),
    );

    await removeMember(sam);

    expect((await maya.readContent()).tasks).toEqual(tasks);
  });

  test('revokes the open invite', async () => {
    const { maya, sam, code } = await createOpenInvite();

    await removeMember(maya);

    await expect(sam.joinList(code)).rejects.toMatchObject(matchErrorCode('inviteInvalid'));
  });
});

describe('the leaver’s new list', () => {
  test('is empty without a copy', async () => {
    const { sam } = await createPair();
    await sam.seedRecords((builder) => builder.addTask('Fix the bike', { assignee: 'me' }));

    const { listId } = await sam.leaveList();

    const list = { id: listId, memberIds: [sam.id] };
    expect(await sam.readContent()).toMatchObject({ list, tasks: [], events: [] });
  });

  test('has a copy of the open tasks, with the partner’s as Either', async () => {
    const { sam } = await createPair();
    await sam.seedRecords((builder) => {
      builder.addTask('Bins every Monday', { assignee: 'partner', isAlternating: true });
      builder.addTask('Fix the bike', { assignee: 'me' });
    });

    const { listId } = await sam.leaveList(WITH_COPY);

    expect((await sam.readContent()).tasks).toMatchObject([
      { title: 'Bins', listId, assignee: 'either', isAlternating: false },
      { title: 'Fix the bike', listId, assignee: sam.id },
    ]);
  });

  test('has a copy of the partner’s Done history', async () => {
    const { maya, sam } = await createPair();
    await maya.seedRecords((builder) => builder.completeTask(builder.addTask('Buy milk')));

    const { listId } = await sam.leaveList(WITH_COPY);

    expect(await sam.readContent()).toMatchObject({
      tasks: [{ status: 'done', completedBy: maya.id }],
      events: [{ kind: 'completed', actor: maya.id, listId }],
    });
  });

  test('survives a repeated leave', async () => {
    const { sam } = await createPair();
    await sam.seedRecords((builder) => builder.addTask('Fix the bike'));
    const expectedMember = await sam.leaveList(WITH_COPY);

    expect(await sam.leaveList()).toEqual(expectedMember);
    expect(await sam.readTitles()).toEqual(['Fix the bike']);
  });
});

test('keeps the list for one of two members who leave at once', async () => {
  const { maya, sam } = await createPair();

  await Promise.all([maya.leaveList(), sam.leaveList()]);

  expect((await readListContent(maya.firstListId)).list?.memberIds).toHaveLength(1);
});

test('deletes the list with its last member', async () => {
  const { maya } = await createOpenInvite();
  await maya.seedRecords((builder) => builder.completeTask(builder.addTask('Buy milk')));

  await deleteMember(maya.dependencies, maya.id);

  const content = await readListContent(maya.firstListId);
  expect(content).toEqual({ list: null, tasks: [], events: [], invites: [] });
});

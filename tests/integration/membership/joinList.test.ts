import { HOUR_MS } from '../../../src/domain/dates/time';
import {
  createOpenInvite,
  createPair,
  createServerMember,
  matchErrorCode,
  readListContent,
} from '../../support/emulator/membershipServer';

test('adds the joiner to the inviter’s list', async () => {
  const { maya, sam, code } = await createOpenInvite();

  const member = await sam.joinList(code);

  expect(member).toEqual({ ...(await sam.readMember()), listId: maya.firstListId });
  expect((await maya.readContent()).list?.memberIds).toEqual([maya.id, sam.id]);
});

test.each(['merge', 'discard'] as const)('deletes the solo list after a %s', async (strategy) => {
  const { sam, code } = await createOpenInvite();
  await sam.createInvite();
  await sam.seedRecords((builder) => builder.completeTask(builder.addTask('Buy milk')));

  await sam.joinList(code, strategy);

  const content = await readListContent(sam.firstListId);
  expect(content).toEqual({ list: null, tasks: [], events: [], invites: [] });
});

test('brings no task along on a discard', async () => {
  const { maya, sam, code } = await createOpenInvite();
  await maya.seedRecords((builder) => builder.addTask('Buy milk'));
  await sam.seedRecords((builder) => builder.addTask('Fix the bike'));

  await sam.joinList(code, 'discard');

  expect(await sam.readTitles()).toEqual(['Buy milk']);
});

test.each([
  ['an open task', false],
  ['only Done history', true],
])('requires a merge strategy from a joiner with %s', async (_description, isCompleted) => {
  const { sam, code } = await createOpenInvite();
  await sam.seedRecords((builder) => {
    const taskId = builder.addTask('Fix the bike');
    if (isCompleted) builder.completeTask(taskId);
  });

  await expect(sam.joinList(code)).rejects.toMatchObject(matchErrorCode('mergeStrategyRequired'));
});

test('changes nothing when a discarding join fails', async () => {
  const { maya, sam, code } = await createOpenInvite();
  await sam.seedRecords((builder) => builder.addTask('Fix the bike'));
  const readState = () => Promise.all([maya.readContent(), sam.readContent(), sam.readMember()]);
  const expectedState = await readState();
  sam.clock.offsetMs = 48 * HOUR_MS;

  await expect(sam.joinList(code, 'discard')).rejects.toThrow();

  expect(await readState()).toEqual(expectedState);
});

test('repeats a join without another effect', async () => {
  const { sam, code } = await createOpenInvite();
  await sam.seedRecords((builder) => builder.addTask('Fix the bike'));
  const expectedMember = await sam.joinList(code, 'merge');
  const expectedContent = await sam.readContent();

  expect(await sam.joinList(code, 'discard')).toEqual(expectedMember);
  expect(await sam.readContent()).toEqual(expectedContent);
});

test('marks the code as used', async () => {
  const { sam } = await createPair();

  const { joinedAt } = await sam.readMember();

  expect((await sam.readContent()).invites).toMatchObject([{ usedAt: joinedAt }]);
});

test('admits exactly one of several concurrent joiners', async () => {
  const { maya, sam, code } = await createOpenInvite();
  const joiners = [sam, await createServerMember('Alex'), await createServerMember('Noor')];

  const results = await Promise.allSettled(joiners.map((joiner) => joiner.joinList(code)));

  const refusal = { reason: matchErrorCode('listFull') };
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([refusal, refusal]);
  expect((await maya.readContent()).list?.memberIds).toHaveLength(2);
});

test('puts two members who use each other’s codes at once on one list', async () => {
  const { maya, sam, code } = await createOpenInvite();
  const { code: samCode } = await sam.createInvite();

  await Promise.allSettled([sam.joinList(code), maya.joinList(samCode)]);

  const { list } = await maya.readContent();
  expect(list?.memberIds.toSorted()).toEqual([maya.id, sam.id].toSorted());
  expect((await sam.readMember()).listId).toBe(list?.id);
});

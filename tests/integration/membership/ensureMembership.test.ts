import { randomUUID } from 'node:crypto';

import { ensureMembership } from '../../../functions/src/membership/ensureMembership';
import { DEFAULT_PROFILE } from '../../../src/domain/members/member';
import {
  auth,
  createServerMember,
  firestore,
  matchErrorCode,
  readListContent,
} from '../../support/emulator/membershipServer';

const dependencies = { auth, firestore, getNowMs: Date.now };

test('creates a member with a solo list', async () => {
  const { uid } = await auth.createUser({});

  const member = await ensureMembership(dependencies, uid);

  expect(member).toMatchObject({ ...DEFAULT_PROFILE, id: uid, accountId: null });
  expect((await readListContent(member.listId)).list?.memberIds).toEqual([uid]);
});

test('returns the stored member on a later call', async () => {
  const maya = await createServerMember('Maya');

  const member = await ensureMembership(dependencies, maya.id);

  expect(member).toMatchObject({ displayName: 'Maya', listId: maya.firstListId });
});

test('creates one list for concurrent calls', async () => {
  const { uid } = await auth.createUser({});

  await Promise.all([ensureMembership(dependencies, uid), ensureMembership(dependencies, uid)]);

  const lists = await firestore.collection('lists').where('memberIds', 'array-contains', uid).get();
  expect(lists.size).toBe(1);
});

test.each([
  ['sets', 'a verified', true],
  ['does not set', 'an unverified', false],
])('%s accountId for %s address', async (_result, _address, emailVerified) => {
  const maya = await createServerMember('Maya');
  const email = `${randomUUID()}@example.com`;
  await auth.updateUser(maya.id, { email, emailVerified, password: randomUUID() });

  await ensureMembership(dependencies, maya.id);

  expect((await maya.readMember()).accountId).toBe(emailVerified ? maya.id : null);
});

test('refuses a deleted Auth user', async () => {
  const { uid } = await auth.createUser({});
  await auth.deleteUser(uid);

  const request = ensureMembership(dependencies, uid);

  await expect(request).rejects.toMatchObject(matchErrorCode('unauthenticated'));
  expect((await firestore.doc(`members/${uid}`).get()).exists).toBe(false);
});

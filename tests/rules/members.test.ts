import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
  type DocumentData,
} from 'firebase/firestore';

import { MAX_DISPLAY_NAME_LENGTH } from '../../src/domain/limits';
import { DEFAULT_PROFILE } from '../../src/domain/members/member';
import { createMember, LIST_ID } from '../support/fixtures/factories';
import {
  CALLERS,
  deleteAsServer,
  getFirestoreAs,
  getReferenceAs,
  MEMBERS,
  NON_MEMBERS,
  removePartner,
  STRANGER_LIST_ID,
  type Caller,
} from './environment';

const OWNER_PATH = 'members/owner';
const SWITCH_PATHS = Object.keys(DEFAULT_PROFILE.notify).map((name) => `notify.${name}`);
const PROFILE_CHANGES: DocumentData[] = [
  { displayName: 'May' },
  { pushSubscriptionId: 'token', pushPlatform: 'android' },
  { pushSubscriptionId: 'token', pushPlatform: 'ios' },
  { pushSubscriptionId: null, pushPlatform: null },
  { hasWidget: true },
  ...SWITCH_PATHS.map((path) => ({ [path]: false })),
];

function updateOwner(caller: Caller, changes: DocumentData) {
  return updateDoc(getReferenceAs(caller, OWNER_PATH), changes);
}

function queryListMembers(caller: Caller) {
  const members = collection(getFirestoreAs(caller), 'members');
  return getDocsFromServer(query(members, where('listId', '==', LIST_ID)));
}

describe('reading a member', () => {
  test.each(MEMBERS)('allows %s', async (caller) => {
    await assertSucceeds(getDocFromServer(getReferenceAs(caller, OWNER_PATH)));
  });

  test.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(getDocFromServer(getReferenceAs(caller, OWNER_PATH)));
  });

  test('denies a former partner', async () => {
    await removePartner();

    await assertFails(getDocFromServer(getReferenceAs('partner', OWNER_PATH)));
  });

  test('shows a new user that their document is missing', async () => {
    const snapshot = await getDocFromServer(getReferenceAs('newUser', 'members/newUser'));

    expect(snapshot.exists()).toBe(false);
  });

  test('shows a deleted member that their document is missing', async () => {
    await deleteAsServer(OWNER_PATH);

    const snapshot = await getDocFromServer(getReferenceAs('owner', OWNER_PATH));

    expect(snapshot.exists()).toBe(false);
  });

  test('does not reveal that another user has no document', async () => {
    await assertFails(getDocFromServer(getReferenceAs('stranger', 'members/newUser')));
  });
});

describe('querying the members of a list', () => {
  test.each(MEMBERS)('returns both members to %s', async (caller) => {
    const snapshot = await queryListMembers(caller);

    expect(snapshot.docs.map(({ id }) => id)).toEqual(MEMBERS);
  });

  test.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(queryListMembers(caller));
  });

  test('denies a former partner', async () => {
    await removePartner();

    await assertFails(queryListMembers('partner'));
  });

  test('denies a query without the listId filter', async () => {
    await assertFails(getDocsFromServer(collection(getFirestoreAs('owner'), 'members')));
  });
});

describe.each(PROFILE_CHANGES)('writing the profile change %j', (changes) => {
  test('allows the member who owns the document', async () => {
    await assertSucceeds(updateOwner('owner', changes));
  });

  test.each(['partner', ...NON_MEMBERS] as const)('denies %s', async (caller) => {
    await assertFails(updateOwner(caller, changes));
  });
});

describe('the profile fields', () => {
  test.each(['a', 'é', '家', '🧹'])('allows the longest displayName of %s', async (character) => {
    const displayName = character.repeat(MAX_DISPLAY_NAME_LENGTH / character.length);

    await assertSucceeds(updateOwner('owner', { displayName }));
  });

  test.each([
    ['displayName', MAX_DISPLAY_NAME_LENGTH + 1],
    ['pushSubscriptionId', 4097],
  ])('denies a %s of %i characters', async (field, length) => {
    await assertFails(updateOwner('owner', { [field]: 'a'.repeat(length) }));
  });

  test.each([
    ['displayName', ''],
    ['displayName', ['Maya']],
    ['pushSubscriptionId', ''],
    ['pushSubscriptionId', 1],
    ['pushPlatform', 'web'],
    ['hasWidget', 'yes'],
    ['notify', true],
    ['notify.deleted', true],
    ...SWITCH_PATHS.map((path) => [path, 'off']),
  ])('denies %s = %j', async (path, value) => {
    await assertFails(updateOwner('owner', { [path]: value }));
  });

  test.each([...Object.keys(DEFAULT_PROFILE), ...SWITCH_PATHS])(
    'denies removing %s',
    async (path) => {
      await assertFails(updateOwner('owner', { [path]: deleteField() }));
    },
  );
});

describe('what only the server writes', () => {
  test.each([
    ['id', 'partner'],
    ['listId', STRANGER_LIST_ID],
    ['accountId', 'account'],
    ['joinedAt', 2],
    ['unknownField', true],
  ])('denies a member setting their own %s', async (field, value) => {
    await assertFails(updateOwner('owner', { [field]: value }));
  });

  test('denies a new user creating their own member', async () => {
    const reference = getReferenceAs('newUser', 'members/newUser');

    await assertFails(setDoc(reference, createMember({ id: 'newUser' })));
  });

  test.each(CALLERS)('denies %s deleting a member', async (caller) => {
    await assertFails(deleteDoc(getReferenceAs(caller, OWNER_PATH)));
  });
});

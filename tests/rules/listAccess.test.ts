import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  arrayUnion,
  collection,
  collectionGroup,
  deleteDoc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { LIST_ID } from '../support/fixtures/factories';
import {
  CALLERS,
  getFirestoreAs,
  getReferenceAs,
  MEMBERS,
  NON_MEMBERS,
  removePartner,
  type Caller,
} from './environment';
import { COMPLETE, createAdd, getEventPath, TASK_PATH, writeAction } from './taskWrites';

const LIST_PATH = `lists/${LIST_ID}`;
const EVENT_ID = 'first-event';
const EVENT_PATH = getEventPath(EVENT_ID);

function createRead(path: string) {
  return (caller: Caller) => getDocFromServer(getReferenceAs(caller, path));
}

function createQuery(name: string) {
  return (caller: Caller) => getDocsFromServer(collection(getFirestoreAs(caller), LIST_PATH, name));
}

beforeEach(() => writeAction('owner', { ...createAdd({ assignee: 'me' }), id: EVENT_ID }));

describe.each<[string, (caller: Caller) => Promise<unknown>]>([
  ['reading the list', createRead(LIST_PATH)],
  ['reading a task', createRead(TASK_PATH)],
  ['reading an event', createRead(EVENT_PATH)],
  ['querying the tasks', createQuery('tasks')],
  ['querying the events', createQuery('events')],
  ['adding a task', (caller) => writeAction(caller, { ...createAdd(), taskId: 'second-task' })],
  ['completing a task that is assigned to owner', (caller) => writeAction(caller, COMPLETE)],
])('%s', (_description, sendRequest) => {
  test.each(MEMBERS)('allows %s', async (caller) => {
    await assertSucceeds(sendRequest(caller));
  });

  test.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(sendRequest(caller));
  });

  test('denies a former partner', async () => {
    await removePartner();

    await assertFails(sendRequest('partner'));
  });
});

describe.each(CALLERS)('as %s', (caller) => {
  test('denies creating a list', async () => {
    const list = { id: 'new-list', memberIds: [caller], createdAt: 1 };

    await assertFails(setDoc(getReferenceAs(caller, 'lists/new-list'), list));
  });

  test('denies adding to memberIds', async () => {
    const changes = { memberIds: arrayUnion('stranger') };

    await assertFails(updateDoc(getReferenceAs(caller, LIST_PATH), changes));
  });

  test('denies replacing memberIds', async () => {
    await assertFails(updateDoc(getReferenceAs(caller, LIST_PATH), { memberIds: [caller] }));
  });

  test('denies changing an event', async () => {
    await assertFails(updateDoc(getReferenceAs(caller, EVENT_PATH), { at: 1 }));
  });

  test.each([LIST_PATH, TASK_PATH, EVENT_PATH])('denies deleting %s', async (path) => {
    await assertFails(deleteDoc(getReferenceAs(caller, path)));
  });

  test.each(['lists', 'tasks', 'events'])('denies querying all %s', async (name) => {
    await assertFails(getDocsFromServer(collectionGroup(getFirestoreAs(caller), name)));
  });
});

import { assertFails } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore';

import { LIST_ID } from '../support/fixtures/factories';
import { CALLERS, getReferenceAs, writeAsServer } from './environment';

const COLLECTIONS = ['invites', 'emailCodes', 'rateLimits', 'deliveries', 'quietWindows'];

/** It names `owner` and their list, so no ownership check would explain a denial. */
const RECORD = { listId: LIST_ID, createdBy: 'owner' };

describe.each(COLLECTIONS)('the %s collection', (collectionName) => {
  const path = `${collectionName}/owner`;

  beforeEach(() => writeAsServer({ [path]: RECORD }));

  test.each<[string, (reference: DocumentReference) => Promise<unknown>]>([
    ['get', getDocFromServer],
    ['list', (reference) => getDocsFromServer(reference.parent)],
    ['create', (reference) => setDoc(doc(reference.parent, 'partner'), RECORD)],
    ['update', (reference) => setDoc(reference, RECORD)],
    ['delete', deleteDoc],
  ])('denies %s to every caller', async (_method, sendRequest) => {
    for (const caller of CALLERS) await assertFails(sendRequest(getReferenceAs(caller, path)));
  });
});

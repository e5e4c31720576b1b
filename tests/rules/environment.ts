import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, setLogLevel, type DocumentData } from 'firebase/firestore';

import { FIRESTORE_PORT, LOOPBACK_HOST } from '../../dev/endpoints';
import { createMember, LIST_ID } from '../support/fixtures/factories';

// Importing this file registers the hooks that load the rules and reset the data before each test.

/** A project of its own, so that clearing it leaves the development data alone. */
const RULES_PROJECT_ID = 'demo-eitherway-rules';
export const STRANGER_LIST_ID = 'stranger-list';

/** A user id, or `signedOut`. `owner` and `partner` share a list, and `newUser` has no member. */
export type Caller = 'owner' | 'partner' | 'stranger' | 'newUser' | 'signedOut';
export const MEMBERS = ['owner', 'partner'] as const;
export const NON_MEMBERS = ['stranger', 'newUser', 'signedOut'] as const;
export const CALLERS = [...MEMBERS, ...NON_MEMBERS];

type TestFirestore = ReturnType<typeof createFirestore>;

let environment: RulesTestEnvironment;
const firestoreByCaller = new Map<Caller, TestFirestore>();

function createFirestore(caller: Caller) {
  return caller === 'signedOut'
    ? environment.unauthenticatedContext().firestore()
    : environment.authenticatedContext(caller).firestore();
}

export function getFirestoreAs(caller: Caller): TestFirestore {
  const firestore = firestoreByCaller.get(caller) ?? createFirestore(caller);
  firestoreByCaller.set(caller, firestore);
  return firestore;
}

export function getReferenceAs(caller: Caller, path: string) {
  return doc(getFirestoreAs(caller), path);
}

export function readRules(): string {
  return readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
}

export function loadRules(rules: string): Promise<RulesTestEnvironment> {
  return initializeTestEnvironment({
    projectId: RULES_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: FIRESTORE_PORT, rules },
  });
}

/** Merges each value of `fieldsByPath` into its document, as the functions would. */
export function writeAsServer(fieldsByPath: Record<string, DocumentData>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(fieldsByPath).map(([path, fields]) =>
        setDoc(doc(firestore, path), fields, { merge: true }),
      ),
    );
  });
}

export function deleteAsServer(path: string) {
  return environment.withSecurityRulesDisabled((context) =>
    deleteDoc(doc(context.firestore(), path)),
  );
}

/** Moves `partner` to a list of their own, and leaves the tasks as they are. */
export function removePartner() {
  return writeAsServer({
    [`lists/${LIST_ID}`]: { memberIds: ['owner'] },
    'members/partner': { listId: 'partner-list' },
  });
}

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await loadRules(readRules());
});

beforeEach(async () => {
  await environment.clearFirestore();
  await writeAsServer({
    [`lists/${LIST_ID}`]: { id: LIST_ID, memberIds: MEMBERS, createdAt: 1 },
    [`lists/${STRANGER_LIST_ID}`]: { id: STRANGER_LIST_ID, memberIds: ['stranger'], createdAt: 1 },
    'members/owner': createMember({ id: 'owner' }),
    'members/partner': createMember({ id: 'partner' }),
    'members/stranger': createMember({ id: 'stranger', listId: STRANGER_LIST_ID }),
  });
});

afterAll(() => environment.cleanup());

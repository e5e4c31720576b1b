import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { eventDocumentSchema, taskDocumentSchema } from '../../domain/documents';
import { memberSchema, type Member, type MemberProfile } from '../../domain/members/member';
import type { CrashReporter, Unsubscribe } from '../platform';
import type { ListDatabase, LoadedList, MemberObserver, Observer, Scope } from '../server';
import { commitOperation } from './commitOperation';
import { runRequest, toServerError } from './errors';
import {
  queryMembers,
  queryOpenTasks,
  queryRecentClosedTasks,
  queryRecentEvents,
  queryRecentTasks,
} from './listQueries';

/** Without metadata changes, a listener stays silent when the server confirms its cached result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createListDatabase(
  firestore: Firestore,
  crashReporter: CrashReporter,
): ListDatabase {
  let reconnectCount = 0;

  function parseDocuments<Value>(snapshots: DocumentSnapshot[], schema: z.ZodType<Value>): Value[] {
    return snapshots.flatMap((snapshot) => {
      const result = schema.safeParse(snapshot.data());
      if (result.success) return [result.data];
      const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
      crashReporter.reportError(new Error(`Document ${snapshot.ref.path} has invalid ${fields}`));
      return [];
    });
  }

  function findPartner(snapshots: DocumentSnapshot[], { memberId }: Scope): Member | null {
    return parseDocuments(snapshots, memberSchema).find(({ id }) => id !== memberId) ?? null;
  }

  async function readList(scope: Scope, sinceMs: number): Promise<LoadedList> {
    const [openTasks, closedTasks, events, members] = await Promise.all([
      getDocsFromServer(queryOpenTasks(firestore, scope.listId)),
      getDocsFromServer(queryRecentClosedTasks(firestore, scope.listId, sinceMs)),
      getDocsFromServer(queryRecentEvents(firestore, scope.listId, sinceMs)),
      getDocsFromServer(queryMembers(firestore, scope.listId)),
    ]);
    return {
      tasks: parseDocuments([...openTasks.docs, ...closedTasks.docs], taskDocumentSchema),
      events: parseDocuments(events.docs, eventDocumentSchema),
      partner: findPartner(members.docs, scope),
    };
  }

  /** A reconnect fails the reads in progress as offline, so the load then starts again. */
  async function loadList(scope: Scope, sinceMs: number): Promise<LoadedList> {
    const initialReconnectCount = reconnectCount;
    try {
      return await readList(scope, sinceMs);
    } catch (error) {
      if (reconnectCount === initialReconnectCount) throw error;
      return loadList(scope, sinceMs);
    }
  }

  function subscribeToChanges<Value>(
    changesQuery: Query,
    schema: z.ZodType<Value>,
    observer: Observer<Value[]>,
  ): Unsubscribe {
    // A snapshot from the cache is partial, so its changes wait for one that the server confirms.
    const changedDocuments = new Map<string, DocumentSnapshot>();
    return onSnapshot(changesQuery, LISTEN_OPTIONS, {
      next(snapshot) {
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'removed') changedDocuments.set(change.doc.id, change.doc);
        }
        if (snapshot.metadata.fromCache) return;
        const values = parseDocuments([...changedDocuments.values()], schema);
        changedDocuments.clear();
        observer.onValue(values);
      },
      error: (error) => observer.onError(toServerError(error, 'subscribeToChanges')),
    });
  }

  function subscribeToMember(memberId: string, observer: MemberObserver): Unsubscribe {
    return onSnapshot(doc(firestore, 'members', memberId), LISTEN_OPTIONS, {
      next(snapshot) {
        if (snapshot.metadata.fromCache) return observer.onDisconnect();
        if (!snapshot.exists()) return observer.onValue(null);
        const [member] = parseDocuments([snapshot], memberSchema);
        if (member) observer.onValue(member);
      },
      error: (error) => observer.onError(toServerError(error, 'subscribeToMember')),
    });
  }

  function subscribeToPartner(scope: Scope, observer: Observer<Member | null>): Unsubscribe {
    return onSnapshot(queryMembers(firestore, scope.listId), LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) observer.onValue(findPartner(snapshot.docs, scope));
      },
      error: (error) => observer.onError(toServerError(error, 'subscribeToPartner')),
    });
  }

  /**
   * A transaction bypasses the SDK's cache. After `updateDoc`, a listener emits the unconfirmed
   * change, and one that is still starting can report the document as missing.
   */
  async function updateProfile(memberId: string, changes: Partial<MemberProfile>): Promise<void> {
    const reference = doc(firestore, 'members', memberId);
    await runTransaction(
      firestore,
      (transaction) => Promise.resolve(transaction.update(reference, changes)),
      { maxAttempts: 1 },
    );
  }

  async function reopenConnection(): Promise<void> {
    reconnectCount += 1;
    // The SDK runs calls in order. A read that started between these two would fail as offline.
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  }

  return {
    commitOperation: (scope, operation) =>
      runRequest('commitOperation', () => commitOperation(firestore, scope, operation)),
    loadList: (scope, sinceMs) => runRequest('loadList', () => loadList(scope, sinceMs)),
    subscribeToTasks: (listId, sinceMs, observer) =>
      subscribeToChanges(
        queryRecentTasks(firestore, listId, sinceMs),
        taskDocumentSchema,
        observer,
      ),
    subscribeToCompletionEvents: (listId, sinceMs, observer) =>
      subscribeToChanges(
        queryRecentEvents(firestore, listId, sinceMs),
        eventDocumentSchema,
        observer,
      ),
    subscribeToMember,
    subscribeToPartner,
    updateProfile: (memberId, changes) =>
      runRequest('updateProfile', () => updateProfile(memberId, changes)),
    reconnect: () => runRequest('reconnect', reopenConnection),
  };
}

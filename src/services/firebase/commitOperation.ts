import {
  doc,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import {
  eventDocumentSchema,
  getPartnerId,
  listDocumentSchema,
  taskDocumentSchema,
} from '../../domain/documents';
import { getRequiredEventId } from '../../domain/reducer/completion';
import { planCommit, type CommitInput } from '../../domain/reducer/planCommit';
import { ServerError } from '../../domain/serverError';
import type { ChangeEvent } from '../../domain/tasks/changeEvent';
import type { Operation } from '../../domain/tasks/operation';
import type { CommitResult, Scope } from '../server';
import { getFirebaseErrorCode } from './errors';

/** The rules compare `version` before the SDK's precondition does, hence `permission-denied`. */
const CONFLICT_CODES = ['permission-denied', 'failed-precondition', 'already-exists', 'aborted'];

async function readCommitInput(
  firestore: Firestore,
  transaction: Transaction,
  scope: Scope,
  operation: Operation,
): Promise<CommitInput> {
  const listReference = doc(firestore, 'lists', scope.listId);

  async function readEvent(eventId: string | null): Promise<ChangeEvent | null> {
    if (eventId === null) return null;
    const snapshot = await transaction.get(doc(listReference, 'events', eventId));
    return snapshot.exists() ? eventDocumentSchema.parse(snapshot.data()) : null;
  }

  const [listSnapshot, taskSnapshot, event] = await Promise.all([
    transaction.get(listReference),
    transaction.get(doc(listReference, 'tasks', operation.taskId)),
    readEvent(operation.id),
  ]);
  const task = taskSnapshot.exists() ? taskDocumentSchema.parse(taskSnapshot.data()) : null;
  const partnerId = getPartnerId(listDocumentSchema.parse(listSnapshot.data()), scope.memberId);
  const completionEvent = await readEvent(getRequiredEventId(task, operation));
  return { task, event, context: { ...scope, partnerId, completionEvent } };
}

function writeOperation(
  firestore: Firestore,
  transaction: Transaction,
  input: CommitInput,
  operation: Operation,
): CommitResult {
  const result = planCommit(input, operation);
  if (result === null) return { task: input.task, event: input.event };

  const listReference = doc(firestore, 'lists', input.context.listId);
  const syncedAt = serverTimestamp();
  transaction.set(doc(listReference, 'tasks', result.task.id), { ...result.task, syncedAt });
  transaction.set(doc(listReference, 'events', result.event.id), { ...result.event, syncedAt });
  return result;
}

/** Commits `operation`, and repeats the transaction for as long as other writes get ahead of it. */
export async function commitOperation(
  firestore: Firestore,
  scope: Scope,
  operation: Operation,
): Promise<CommitResult> {
  let previousVersion: number | undefined;
  for (;;) {
    let version: number | undefined;
    try {
      return await runTransaction(
        firestore,
        async (transaction) => {
          const input = await readCommitInput(firestore, transaction, scope, operation);
          version = input.task?.version ?? 0;
          return writeOperation(firestore, transaction, input, operation);
        },
        // The SDK's own retries back off, and hide an outage from the offline indicator.
        { maxAttempts: 1 },
      );
    } catch (error) {
      const code = getFirebaseErrorCode(error) ?? 'unknown';
      const isWriteRefused = version !== undefined && CONFLICT_CODES.includes(code);
      if (!isWriteRefused) throw error;
      if (version === previousVersion) {
        const message = `Operation "${operation.kind}" on version ${version} failed with ${code}`;
        throw new ServerError({ code: 'invalidRequest' }, message);
      }
      previousVersion = version;
    }
  }
}

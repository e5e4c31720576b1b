import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CallableDependencies } from './callable';

export type DatabaseDependencies = Pick<CallableDependencies, 'firestore' | 'getNowMs'>;

export interface TransactionContext {
  firestore: Firestore;
  transaction: Transaction;
  nowMs: number;
}

/**
 * Runs `update` in a transaction. Every read must precede the first write. Await each read in turn:
 * under contention, a parallel one can fail with an error that the SDK does not retry.
 */
export function runInTransaction<Result>(
  { firestore, getNowMs }: DatabaseDependencies,
  update: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) =>
    update({ firestore, transaction, nowMs: getNowMs() }),
  );
}

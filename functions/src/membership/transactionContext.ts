import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CallableDependencies } from '../callable';

export type DatabaseDependencies = Pick<CallableDependencies, 'firestore' | 'getNowMs'>;

export interface TransactionContext {
  firestore: Firestore;
  transaction: Transaction;
  nowMs: number;
}

/** Runs `update` in a transaction. Firestore requires every read to precede the first write. */
export function runInTransaction<Result>(
  { firestore, getNowMs }: DatabaseDependencies,
  update: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) =>
    update({ firestore, transaction, nowMs: getNowMs() }),
  );
}

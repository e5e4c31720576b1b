import { createHash, randomUUID } from 'node:crypto';

import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ServerError } from '../../src/domain/serverError';
import {
  runInTransaction,
  type DatabaseDependencies,
  type TransactionContext,
} from './transactionContext';

/** Allows `maxCount` attempts under `key` in any span of `windowMs`. */
export interface RateLimit {
  /** Names the action and its subject, such as `join:member:<id>`. Only its hash is stored. */
  key: string;
  maxCount: number;
  windowMs: number;
}

export interface CountedAttempt {
  /** Removes the attempt from every limit, for limits that count only failures. */
  refundAttempt(): Promise<void>;
}

const attemptsSchema = z.array(z.object({ id: z.string(), at: z.number() })).default([]);

interface Counter {
  limit: RateLimit;
  /** The attempts inside the window, oldest first. */
  attempts: z.infer<typeof attemptsSchema>;
}

export function getCounterReference(firestore: Firestore, limit: RateLimit): DocumentReference {
  const hash = createHash('sha256').update(`${limit.windowMs}:${limit.key}`).digest('hex');
  return firestore.collection('rateLimits').doc(hash);
}

async function readCounters(
  { firestore, transaction, nowMs }: TransactionContext,
  limits: RateLimit[],
): Promise<Counter[]> {
  const references = limits.map((limit) => getCounterReference(firestore, limit));
  const snapshots = await transaction.getAll(...references);
  return limits.map((limit, index) => {
    const attempts = attemptsSchema.parse(snapshots[index]?.get('attempts'));
    return { limit, attempts: attempts.filter((attempt) => attempt.at > nowMs - limit.windowMs) };
  });
}

/** Returns the time until `counter` accepts an attempt, or 0 if it accepts one now. */
function getRetryAfterMs({ limit, attempts }: Counter, nowMs: number): number {
  const blockingAttempt = attempts.at(-limit.maxCount);
  return blockingAttempt ? blockingAttempt.at + limit.windowMs - nowMs : 0;
}

/**
 * Counts one attempt against all of `limits`, or throws `rateLimited` and counts none. Call it
 * before the limited work, so that concurrent requests cannot all start under the limit.
 */
export async function consumeRateLimits(
  dependencies: DatabaseDependencies,
  limits: RateLimit[],
): Promise<CountedAttempt> {
  const { firestore } = dependencies;
  const attempt = await runInTransaction(dependencies, async (context) => {
    const { transaction, nowMs } = context;
    const counters = await readCounters(context, limits);
    const retryAfterMs = Math.max(...counters.map((counter) => getRetryAfterMs(counter, nowMs)));
    if (retryAfterMs > 0) {
      const message = `Rate limit exceeded; retry after ${retryAfterMs} ms`;
      throw new ServerError({ code: 'rateLimited', retryAfterMs }, message);
    }

    const newAttempt = { id: randomUUID(), at: nowMs };
    for (const { limit, attempts } of counters) {
      transaction.set(getCounterReference(firestore, limit), {
        attempts: [...attempts, newAttempt],
        purgeAt: nowMs + limit.windowMs,
      });
    }
    return newAttempt;
  });

  return {
    async refundAttempt() {
      const batch = firestore.batch();
      const changes = { attempts: FieldValue.arrayRemove(attempt) };
      for (const limit of limits) batch.update(getCounterReference(firestore, limit), changes);
      await batch.commit();
    },
  };
}

import { setTimeout } from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '../../../src/domain/dates/time';

export const RETRY_DELAYS_MS = [1 * SECOND_MS, 4 * SECOND_MS];

/** Calls `sendPush`, and again after each delay while it fails. Resolves to whether it succeeded. */
export async function sendWithRetry(
  description: string,
  sendPush: () => Promise<void>,
  retryDelaysMs: readonly number[],
): Promise<boolean> {
  try {
    await sendPush();
    return true;
  } catch (error) {
    const [delayMs, ...laterDelaysMs] = retryDelaysMs;
    if (delayMs === undefined) {
      logger.error(`Dropped the ${description} after its last retry`, error);
      return false;
    }
    await setTimeout(delayMs);
    return sendWithRetry(description, sendPush, laterDelaysMs);
  }
}

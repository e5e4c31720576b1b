import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { DAY_MS, MINUTE_MS, timestampSchema } from '../../../src/domain/dates/time';
import type { ChangeEvent } from '../../../src/domain/tasks/changeEvent';

const DELIVERIES_COLLECTION = 'deliveries';
const ALERT_COOLDOWNS_COLLECTION = 'quietWindows';
/** For this long after an alert, notifications to the same member are silent. */
const ALERT_COOLDOWN_MS = MINUTE_MS;

/** Outlasts the platform's redelivery of an event. */
const DELIVERY_RETENTION_MS = 7 * DAY_MS;

const alertCooldownSchema = z.object({ endsAt: timestampSchema });

/** The errors of a conditional write that another writer got ahead of. */
const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ]),
});

async function isWriteAccepted(conditionalWrite: Promise<unknown>): Promise<boolean> {
  try {
    await conditionalWrite;
    return true;
  } catch (error) {
    if (writeConflictSchema.safeParse(error).success) return false;
    throw error;
  }
}

/** The imported events of one commit share an id, so that a merge refreshes the widget once. */
function getDeliveryId({ listId, id, isImported, syncedAt }: ChangeEvent): string {
  return isImported ? `${listId}-import-${syncedAt}` : `${listId}-${id}`;
}

/** Resolves to true for exactly one of the invocations that receive `event`. */
export function claimDelivery(
  firestore: Firestore,
  event: ChangeEvent,
  nowMs: number,
): Promise<boolean> {
  const reference = firestore.collection(DELIVERIES_COLLECTION).doc(getDeliveryId(event));
  return isWriteAccepted(reference.create({ purgeAt: nowMs + DELIVERY_RETENTION_MS }));
}

/**
 * Starts the alert cooldown of `memberId` unless one is active, and resolves to whether it did. Of
 * concurrent callers one succeeds. It uses a precondition, because transactions from a long offline
 * queue would contend for the document's lock.
 */
export async function startAlertCooldown(
  firestore: Firestore,
  memberId: string,
  nowMs: number,
): Promise<boolean> {
  const reference = firestore.collection(ALERT_COOLDOWNS_COLLECTION).doc(memberId);
  const snapshot = await reference.get();
  const endsAt = nowMs + ALERT_COOLDOWN_MS;
  const record = { endsAt, purgeAt: endsAt + DAY_MS };
  if (!snapshot.exists) return isWriteAccepted(reference.create(record));
  if (nowMs < alertCooldownSchema.parse(snapshot.data()).endsAt) return false;
  return isWriteAccepted(reference.update(record, { lastUpdateTime: snapshot.updateTime }));
}

export async function cancelAlertCooldown(firestore: Firestore, memberId: string): Promise<void> {
  await firestore.collection(ALERT_COOLDOWNS_COLLECTION).doc(memberId).delete();
}

import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { memberSchema } from '../../../src/domain/members/member';

/**
 * Removes a member's new push token from the members who held it earlier. A phone that signs out
 * offline cannot clear its token, and the system can issue the same one to its next member.
 */
export async function releasePushToken(
  firestore: Firestore,
  { before, after }: Record<'before' | 'after', QueryDocumentSnapshot>,
): Promise<void> {
  const token = memberSchema.parse(after.data()).pushSubscriptionId;
  if (token === null || token === before.get('pushSubscriptionId')) return;

  await firestore.runTransaction(async (transaction) => {
    const holders = await transaction.get(
      after.ref.parent.where('pushSubscriptionId', '==', token),
    );
    // Triggers run in any order, so a holder who was updated later keeps the token.
    const earlierHolders = holders.docs.filter((holder) => holder.updateTime < after.updateTime);
    for (const { ref } of earlierHolders) {
      transaction.update(ref, { pushSubscriptionId: null, pushPlatform: null, hasWidget: false });
    }
  });
}

import { randomUUID } from 'node:crypto';

import { connectAdmin } from '../../../dev/adminConnection';
import { getRecipientLimits } from '../../../functions/src/account/requestEmailCode';
import { getCounterReference } from '../../../functions/src/rateLimiter';
import { fetchLatestMessage } from './mailbox';

export function createAddress() {
  return `maya.${randomUUID().slice(0, 8)}@example.com`;
}

export function getWrongCode(code: string) {
  return code === '482913' ? '482914' : '482913';
}

/** Returns the latest code that the SMTP sink received for `email`. */
export async function fetchEmailCode(email: string) {
  const code = (await fetchLatestMessage(email))?.code;
  if (!code) throw new Error(`The SMTP sink has no code for ${email}`);
  return code;
}

/** Lets a test request another code for `email` without waiting. */
export async function resetRecipientLimits(email: string) {
  const { firestore } = connectAdmin();
  await Promise.all(
    getRecipientLimits(email).map((limit) => getCounterReference(firestore, limit).delete()),
  );
}

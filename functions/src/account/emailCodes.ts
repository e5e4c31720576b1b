import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MS,
  MAX_EMAIL_CODE_ATTEMPT_COUNT,
} from '../../../src/domain/account/accountEmailCode';
import { timestampSchema } from '../../../src/domain/dates/time';
import { ServerError, type ServerErrorDetails } from '../../../src/domain/serverError';
import { runInTransaction, type DatabaseDependencies } from '../transactionContext';

export interface EmailCodeDependencies extends DatabaseDependencies {
  /** Returns the HMAC key. An unkeyed hash of six digits is reversed by trying them all. */
  getEmailCodeKey: () => string;
}

/** A code is valid only for the user who requested it and the address that it was sent to. */
interface EmailCode {
  userId: string;
  email: string;
  code: string;
}

const emailCodeDocumentSchema = z.object({
  hash: z.string(),
  expiresAt: timestampSchema,
  failedAttemptCount: z.int(),
  purgeAt: timestampSchema,
});

type EmailCodeDocument = z.infer<typeof emailCodeDocumentSchema>;

/** One document a user, so that nobody else can replace or lock their code. */
export function getEmailCodeReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('emailCodes').doc(userId);
}

function hashCode(key: string, { userId, email, code }: EmailCode): Buffer {
  return createHmac('sha256', key)
    .update(JSON.stringify([userId, email, code]))
    .digest();
}

export function createRandomEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

/** Replaces the user's previous code. */
export async function storeCode(
  { firestore, getNowMs, getEmailCodeKey }: EmailCodeDependencies,
  emailCode: EmailCode,
): Promise<void> {
  const expiresAt = getNowMs() + EMAIL_CODE_LIFETIME_MS;
  const document: EmailCodeDocument = {
    hash: hashCode(getEmailCodeKey(), emailCode).toString('hex'),
    expiresAt,
    failedAttemptCount: 0,
    purgeAt: expiresAt,
  };
  await getEmailCodeReference(firestore, emailCode.userId).set(document);
}

/** Throws unless `emailCode` is the user's live code. The transaction serializes concurrent tries. */
export async function checkCode(
  dependencies: EmailCodeDependencies,
  emailCode: EmailCode,
  { shouldConsume }: { shouldConsume: boolean },
): Promise<void> {
  const reference = getEmailCodeReference(dependencies.firestore, emailCode.userId);
  const hash = hashCode(dependencies.getEmailCodeKey(), emailCode);

  // A refusal is returned, because throwing would roll back the count of failed attempts.
  const refusal = await runInTransaction<ServerErrorDetails | null>(
    dependencies,
    async ({ transaction, nowMs }) => {
      const snapshot = await transaction.get(reference);
      const document = emailCodeDocumentSchema.optional().parse(snapshot.data());
      if (!document || nowMs >= document.expiresAt) return { code: 'emailCodeExpired' };
      if (document.failedAttemptCount >= MAX_EMAIL_CODE_ATTEMPT_COUNT) {
        return { code: 'emailCodeLocked' };
      }
      if (timingSafeEqual(hash, Buffer.from(document.hash, 'hex'))) {
        if (shouldConsume) transaction.delete(reference);
        return null;
      }

      const failedAttemptCount = document.failedAttemptCount + 1;
      transaction.update(reference, { failedAttemptCount });
      const remainingAttemptCount = MAX_EMAIL_CODE_ATTEMPT_COUNT - failedAttemptCount;
      if (remainingAttemptCount === 0) return { code: 'emailCodeLocked' };
      return { code: 'emailCodeWrong', remainingAttemptCount };
    },
  );
  if (refusal) throw new ServerError(refusal, `Email code of user ${emailCode.userId} refused`);
}

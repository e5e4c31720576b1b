import { EMAIL_CODE_RESEND_DELAY_MS } from '../../../src/domain/account/accountEmailCode';
import type { EmailCodeRequest } from '../../../src/domain/account/accountRequests';
import { DAY_MS, HOUR_MS } from '../../../src/domain/dates/time';
import type { Caller } from '../callable';
import { consumeRateLimits, type RateLimit } from '../rateLimiter';
import { createCodeEmail } from './codeEmail';
import { createRandomEmailCode, storeCode, type EmailCodeDependencies } from './emailCodes';
import type { Mailer } from './mailer';

export function getRecipientLimits(email: string): RateLimit[] {
  const key = `emailCode:recipient:${email}`;
  return [
    { key, maxCount: 1, windowMs: EMAIL_CODE_RESEND_DELAY_MS },
    { key, maxCount: 5, windowMs: HOUR_MS },
    { key, maxCount: 15, windowMs: DAY_MS },
  ];
}

function getClientLimits(clientAddress: string): RateLimit[] {
  return [{ key: `emailCode:client:${clientAddress}`, maxCount: 30, windowMs: HOUR_MS }];
}

/** Emails a new code. It never reads Auth, so it cannot reveal whether `email` has an account. */
export async function requestEmailCode(
  dependencies: EmailCodeDependencies & { mailer: Mailer },
  { userId, clientAddress }: Caller,
  { email }: EmailCodeRequest,
): Promise<void> {
  const code = createRandomEmailCode();
  const recipientAttempt = await consumeRateLimits(dependencies, getRecipientLimits(email));
  try {
    await consumeRateLimits(dependencies, getClientLimits(clientAddress));
    await dependencies.mailer.sendEmail(email, createCodeEmail(code));
  } catch (error) {
    await recipientAttempt.refundAttempt();
    throw error;
  }
  // Stored last: a refunded request must not leave a code to guess at.
  await storeCode(dependencies, { userId, email, code });
}

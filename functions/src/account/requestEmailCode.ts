import { EMAIL_CODE_RESEND_DELAY_MS } from '../../../src/domain/accountEmailCode';
import type { EmailCodeRequest } from '../../../src/domain/accountRequests';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import type { Caller } from '../callable';
import { consumeRateLimits } from '../rateLimiter';
import { createCodeEmail } from './codeEmail';
import { createRandomCode, storeCode, type EmailCodeDependencies } from './emailCodes';
import type { Mailer } from './mailer';

const RECIPIENT_LIMITS = [
  { maxCount: 1, windowMs: EMAIL_CODE_RESEND_DELAY_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 15, windowMs: DAY_MS },
];
const CLIENT_LIMIT = { maxCount: 30, windowMs: HOUR_MS };

/** Emails a new code. It never reads Auth, so it cannot reveal whether `email` has an account. */
export async function requestEmailCode(
  dependencies: EmailCodeDependencies & { mailer: Mailer },
  { userId, clientAddress }: Caller,
  { email }: EmailCodeRequest,
): Promise<void> {
  const code = createRandomCode();
  const recipientAttempt = await consumeRateLimits(
    dependencies,
    RECIPIENT_LIMITS.map((limit) => ({ ...limit, key: `emailCode:recipient:${email}` })),
  );
  try {
    const clientLimit = { ...CLIENT_LIMIT, key: `emailCode:client:${clientAddress}` };
    await consumeRateLimits(dependencies, [clientLimit]);
    await dependencies.mailer.sendEmail(email, createCodeEmail(code));
  } catch (error) {
    await recipientAttempt.refundAttempt();
    throw error;
  }
  // Stored last: a refunded request must not leave a code to guess at.
  await storeCode(dependencies, { userId, email, code });
}

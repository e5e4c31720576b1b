import { randomUUID } from 'node:crypto';

import { connectAdmin } from '../../../dev/adminConnection';
import type { EmailContent } from '../../../functions/src/account/mailer';
import { requestEmailCode } from '../../../functions/src/account/requestEmailCode';
import { verifyEmailCode } from '../../../functions/src/account/verifyEmailCode';
import type { AccountIntent } from '../../../src/domain/account/account';
import { extractEmailCode } from '../../../src/domain/account/accountEmailCode';
import type { ServerErrorDetails } from '../../../src/domain/serverError';

export function expectRefusal(request: Promise<unknown>, details: ServerErrorDetails) {
  return expect(request).rejects.toMatchObject({ details });
}

/** Creates an anonymous user who calls the email code handlers directly, at the time of `clock`. */
export async function createCodeCaller(clock: { nowMs: number }) {
  const { auth, firestore } = connectAdmin();
  const { uid: userId } = await auth.createUser({});
  const sendEmail = jest.fn(async (_recipient: string, _content: EmailContent) => {});
  const dependencies = {
    auth,
    firestore,
    mailer: { sendEmail },
    getNowMs: () => clock.nowMs,
    getEmailCodeKey: () => 'test-key',
  };
  const caller = { userId, clientAddress: randomUUID() };

  function getSentCode() {
    return extractEmailCode(sendEmail.mock.lastCall![1].text);
  }

  async function requestCode(email: string) {
    await requestEmailCode(dependencies, caller, { email });
    return getSentCode();
  }

  function verifyCode(email: string, code: string, intent: AccountIntent = 'save') {
    return verifyEmailCode(dependencies, userId, { email, code, intent });
  }

  return { userId, dependencies, sendEmail, getSentCode, requestCode, verifyCode };
}

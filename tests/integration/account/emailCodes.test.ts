import { deleteApp } from 'firebase-admin/app';

import { connectAdmin } from '../../../dev/adminConnection';
import { getEmailCodeReference } from '../../../functions/src/account/emailCodes';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/dates/time';
import { createAddress, getWrongCode } from '../../support/emulator/accountEmail';
import { createCodeCaller, expectRefusal } from '../../support/emulator/accountFunctions';

const { app, firestore } = connectAdmin();
const clock = { nowMs: 0 };
let email: string;
let caller: Awaited<ReturnType<typeof createCodeCaller>>;

beforeEach(async () => {
  clock.nowMs = Date.now();
  email = createAddress();
  caller = await createCodeCaller(clock);
});
afterAll(() => deleteApp(app));

function sendWrongCodes(code: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      caller.verifyCode(email, getWrongCode(code)).catch((error) => error.details),
    ),
  );
}

describe('a code', () => {
  test('is stored without its digits or its address', async () => {
    await caller.requestCode(email);

    expect((await getEmailCodeReference(firestore, caller.userId).get()).data()).toEqual({
      hash: expect.stringMatching(/^[0-9a-f]{64}$/),
      failedAttemptCount: 0,
      expiresAt: clock.nowMs + 10 * MINUTE_MS,
      purgeAt: clock.nowMs + 10 * MINUTE_MS,
    });
  });

  test('matches its hash only under the same key', async () => {
    const code = await caller.requestCode(email);
    caller.dependencies.getEmailCodeKey = () => 'another-key';

    await expectRefusal(caller.verifyCode(email, code), { code: 'emailCodeWrong' });
  });

  test('works until just before 10 minutes', async () => {
    const code = await caller.requestCode(email);
    clock.nowMs += 10 * MINUTE_MS - 1;

    expect(await caller.verifyCode(email, code)).toEqual({ customToken: expect.any(String) });
  });

  test('expires after 10 minutes', async () => {
    const code = await caller.requestCode(email);
    clock.nowMs += 10 * MINUTE_MS;

    await expectRefusal(caller.verifyCode(email, code), { code: 'emailCodeExpired' });
  });

  test('yields one token for two uses that arrive together', async () => {
    const code = await caller.requestCode(email);

    const results = await Promise.allSettled([
      caller.verifyCode(email, code),
      caller.verifyCode(email, code),
    ]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('works after four wrong tries', async () => {
    const code = await caller.requestCode(email);
    for (let index = 0; index < 4; index++) await sendWrongCodes(code, 1);

    expect(await caller.verifyCode(email, code)).toEqual({ customToken: expect.any(String) });
  });

  test('locks after five wrong tries that arrive together', async () => {
    const code = await caller.requestCode(email);

    const refusals = await sendWrongCodes(code, 5);

    expect(refusals.map((details) => details.remainingAttemptCount ?? 0).sort()).toEqual([
      0, 1, 2, 3, 4,
    ]);
    await expectRefusal(caller.verifyCode(email, code), { code: 'emailCodeLocked' });
  });

  test('replaces a locked code', async () => {
    const lockedCode = await caller.requestCode(email);
    for (let index = 0; index < 5; index++) await sendWrongCodes(lockedCode, 1);
    clock.nowMs += MINUTE_MS;

    const code = await caller.requestCode(email);

    expect(await caller.verifyCode(email, code)).toEqual({ customToken: expect.any(String) });
  });

  test('is invalid if its email failed', async () => {
    caller.sendEmail.mockRejectedValueOnce(new Error('SMTP delivery failed'));
    await expect(caller.requestCode(email)).rejects.toThrow('SMTP');

    await expectRefusal(caller.verifyCode(email, caller.getSentCode()), {
      code: 'emailCodeExpired',
    });
  });
});

describe('rate limits', () => {
  test.each([
    { requestCount: 1, intervalMs: 29 * SECOND_MS, retryAfterMs: SECOND_MS },
    { requestCount: 5, intervalMs: MINUTE_MS, retryAfterMs: 55 * MINUTE_MS },
    { requestCount: 15, intervalMs: HOUR_MS, retryAfterMs: 9 * HOUR_MS },
  ])(
    'refuse any user an address that had $requestCount codes $intervalMs ms apart',
    async ({ requestCount, intervalMs, retryAfterMs }) => {
      for (let index = 0; index < requestCount; index++) {
        await caller.requestCode(email);
        clock.nowMs += intervalMs;
      }
      const otherCaller = await createCodeCaller(clock);

      await expectRefusal(otherCaller.requestCode(email), { code: 'rateLimited', retryAfterMs });
      expect(otherCaller.sendEmail).not.toHaveBeenCalled();
    },
  );

  test('refuse a client address its 31st code in an hour', async () => {
    for (let index = 0; index < 30; index++) await caller.requestCode(createAddress());

    await expectRefusal(caller.requestCode(email), { code: 'rateLimited', retryAfterMs: HOUR_MS });
  });

  test('allow an immediate retry after a failed email', async () => {
    caller.sendEmail.mockRejectedValueOnce(new Error('SMTP delivery failed'));
    await expect(caller.requestCode(email)).rejects.toThrow('SMTP');

    expect(await caller.requestCode(email)).toMatch(/^\d{6}$/);
  });
});

import { deleteApp } from 'firebase-admin/app';

import { connectAdmin } from '../../../dev/adminConnection';
import { findAddressOwnerId } from '../../../functions/src/account/accountAddresses';
import type { EmailVerification } from '../../../src/domain/account/accountRequests';
import { MINUTE_MS } from '../../../src/domain/dates/time';
import { createAddress, getWrongCode } from '../../support/emulator/accountEmail';
import { createCodeCaller, expectRefusal } from '../../support/emulator/accountFunctions';

const { app, auth } = connectAdmin();
const clock = { nowMs: Date.now() };
let email: string;
let caller: Awaited<ReturnType<typeof createCodeCaller>>;
let otherCaller: typeof caller;

beforeEach(async () => {
  email = createAddress();
  [caller, otherCaller] = await Promise.all([createCodeCaller(clock), createCodeCaller(clock)]);
});
afterAll(() => deleteApp(app));

function getTokenUserId({ customToken }: EmailVerification) {
  return JSON.parse(Buffer.from(customToken!.split('.')[1]!, 'base64url').toString()).uid;
}

test('sends the same email whether or not the address has an account', async () => {
  await auth.updateUser(otherCaller.userId, { email, emailVerified: true });

  async function requestMaskedEmail(recipient: string) {
    const code = await caller.requestCode(recipient);
    return JSON.stringify(caller.sendEmail.mock.lastCall![1]).replaceAll(code, 'CODE');
  }

  expect(await requestMaskedEmail(email)).toBe(await requestMaskedEmail(createAddress()));
});

test.each([true, false])(
  'refuses a wrong sign-in code alike when hasAccount is %s',
  async (hasAccount) => {
    if (hasAccount) await auth.updateUser(otherCaller.userId, { email, emailVerified: true });
    const code = await caller.requestCode(email);

    await expectRefusal(caller.verifyCode(email, getWrongCode(code), 'signIn'), {
      code: 'emailCodeWrong',
      remainingAttemptCount: 4,
    });
  },
);

test('attaches no address to a member who enters another user’s code', async () => {
  const code = await caller.requestCode(email);

  await expectRefusal(otherCaller.verifyCode(email, code), { code: 'emailCodeExpired' });

  expect(await findAddressOwnerId(auth, email)).toBeNull();
});

test('refuses a code for an address other than its recipient', async () => {
  await auth.updateUser(otherCaller.userId, { email, emailVerified: true });
  const code = await caller.requestCode(createAddress());

  await expectRefusal(caller.verifyCode(email, code, 'signIn'), { code: 'emailCodeWrong' });
});

test('keeps a code valid while another user locks theirs for the same address', async () => {
  const code = await caller.requestCode(email);
  clock.nowMs += MINUTE_MS;
  const wrongCode = getWrongCode(await otherCaller.requestCode(email));
  for (let index = 0; index < 5; index++) {
    await expect(otherCaller.verifyCode(email, wrongCode)).rejects.toThrow();
  }

  expect(getTokenUserId(await caller.verifyCode(email, code))).toBe(caller.userId);
});

test('leaves an address with its account when another user saves with it', async () => {
  await auth.updateUser(otherCaller.userId, { email, emailVerified: true });

  const verification = await caller.verifyCode(email, await caller.requestCode(email));

  expect(getTokenUserId(verification)).toBe(otherCaller.userId);
  expect(await findAddressOwnerId(auth, email)).toBe(otherCaller.userId);
});

test('does not sign in to a user who holds the address unverified', async () => {
  await auth.updateUser(otherCaller.userId, { email });

  const verification = await caller.verifyCode(email, await caller.requestCode(email), 'signIn');

  expect(verification).toEqual({ customToken: null });
});

test('takes an address from a user who holds it unverified', async () => {
  await auth.updateUser(otherCaller.userId, { email, password: 'a-password' });

  await caller.verifyCode(email, await caller.requestCode(email));

  expect(await findAddressOwnerId(auth, email)).toBe(caller.userId);
});

test('does not replace the address of a saved account', async () => {
  await auth.updateUser(caller.userId, { email: createAddress(), emailVerified: true });
  const code = await caller.requestCode(email);

  await expectRefusal(caller.verifyCode(email, code), { code: 'invalidRequest' });
});

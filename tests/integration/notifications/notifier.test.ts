import { randomUUID } from 'node:crypto';

import { createNotifier } from '../../../functions/src/notifications/notifier';
import type { Member } from '../../../src/domain/members/member';
import { PUSH_CONTENT } from '../../support/fixtures/pushContent';
import { createSharedList, firestore } from './sharedList';

async function createRecipient(fields: Partial<Member> = {}) {
  const { recipient } = await createSharedList({ pushSubscriptionId: 'token', ...fields });
  const transports = {
    android: { sendNotification: jest.fn(), sendWidgetRefresh: jest.fn() },
    ios: { sendNotification: jest.fn() },
  };
  const notifier = createNotifier(firestore, transports);
  const reference = firestore.doc(`members/${recipient.id}`);
  const message = { text: PUSH_CONTENT.text, isSilent: false, taskVersion: 1 };
  return {
    transports,
    reference,
    sendNotification: () => notifier.send(recipient.id, 'added', 'task-1', message),
    sendWidgetRefresh: () => notifier.sendWidgetRefresh(recipient.id),
    readToken: async () => (await reference.get()).get('pushSubscriptionId'),
  };
}

test.each(['android', 'ios'] as const)('sends through the %s transport', async (pushPlatform) => {
  const { transports, sendNotification } = await createRecipient({ pushPlatform });

  await sendNotification();

  expect(transports[pushPlatform].sendNotification).toHaveBeenCalledWith('token', PUSH_CONTENT);
});

test('sends nothing to a member without a token', async () => {
  const { transports, sendNotification } = await createRecipient({ pushSubscriptionId: null });

  await sendNotification();

  expect(transports.android.sendNotification).not.toHaveBeenCalled();
});

test('sends no widget refresh to an iOS token', async () => {
  const { transports, sendWidgetRefresh } = await createRecipient({ pushPlatform: 'ios' });

  await sendWidgetRefresh();

  expect(transports.android.sendWidgetRefresh).not.toHaveBeenCalled();
});

test.each(['sendNotification', 'sendWidgetRefresh'] as const)(
  'clears a token that %s finds invalid',
  async (method) => {
    const recipient = await createRecipient();
    recipient.transports.android[method].mockResolvedValue('invalidToken');

    await recipient[method]();

    expect(await recipient.readToken()).toBeNull();
  },
);

test('keeps a token that replaced the invalid one during the send', async () => {
  const { transports, reference, sendNotification, readToken } = await createRecipient();
  const newerToken = randomUUID();
  transports.android.sendNotification.mockImplementation(async () => {
    await reference.update({ pushSubscriptionId: newerToken });
    return 'invalidToken';
  });

  await sendNotification();

  expect(await readToken()).toBe(newerToken);
});

test('keeps the token when the transport fails', async () => {
  const { transports, sendNotification, readToken } = await createRecipient();
  transports.android.sendNotification.mockRejectedValue(new Error('Service unavailable'));

  await expect(sendNotification()).rejects.toThrow('Service unavailable');

  expect(await readToken()).toBe('token');
});

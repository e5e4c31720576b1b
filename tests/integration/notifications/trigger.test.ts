import { randomUUID } from 'node:crypto';

import { startPairedClients } from '../../support/emulator/emulatorClient';
import { queryPushRecords, readPushRecords } from '../../support/emulator/pushRecords';
import { firestore } from './sharedList';

async function pairWithSubscription({ hasWidget = false } = {}) {
  const [recipient, actor] = await startPairedClients();
  const token = randomUUID();
  recipient.client.updateProfile({ pushSubscriptionId: token, pushPlatform: 'android', hasWidget });
  await recipient.waitUntilSynced();

  async function waitForPushes(pushCount: number) {
    await new Promise<void>((resolve, reject) => {
      const unsubscribe = queryPushRecords(firestore, token).onSnapshot(({ size }) => {
        if (size < pushCount) return;
        unsubscribe();
        resolve();
      }, reject);
    });
    return (await readPushRecords(firestore, token)).map((record) => record.content);
  }

  return { actor, waitForPushes };
}

test('a committed operation notifies the partner', async () => {
  const { actor, waitForPushes } = await pairWithSubscription();

  const taskId = actor.addTask('Buy milk', { assignee: 'partner' });

  expect(await waitForPushes(1)).toEqual([
    {
      text: 'Sam added Buy milk for you',
      isSilent: false,
      payload: { kind: 'added', taskId, taskVersion: 1 },
    },
  ]);
});

test('a committed operation refreshes the widget of the partner', async () => {
  const { actor, waitForPushes } = await pairWithSubscription({ hasWidget: true });

  actor.addTask('Buy milk');

  expect(await waitForPushes(2)).toContain(null);
});

test('an offline queue alerts once', async () => {
  const { actor, waitForPushes } = await pairWithSubscription();
  const titles = ['Eggs', 'Flour', 'Sugar', 'Butter'];
  actor.setConnected(false);
  for (const title of titles) actor.addTask(title);

  actor.setConnected(true);

  const pushes = await waitForPushes(titles.length);
  expect(pushes.filter((push) => !push.isSilent)).toHaveLength(1);
});

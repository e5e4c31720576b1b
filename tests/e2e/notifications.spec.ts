import { expect } from '@playwright/test';

import { connectAdmin } from '../../dev/adminConnection';
import { pairThroughInviteScreen } from '../support/browser/pairing';
import {
  addTask,
  completeTask,
  openTab,
  test,
  waitForMember,
  type OpenDevice,
} from '../support/browser/preview';
import { waitForPushToken } from '../support/browser/previewPush';
import { readPushRecords } from '../support/emulator/pushRecords';

/** Pairs Maya with Sam, who then accepts the explanation on the List. */
async function pairWithNotifications(openDevice: OpenDevice) {
  const [actorPage, recipientPage] = [await openDevice(), await openDevice()];
  await pairThroughInviteScreen(actorPage, recipientPage);
  await recipientPage.getByRole('button', { name: 'Turn on notifications' }).click();
  return { actorPage, recipientPage, token: await waitForPushToken(recipientPage) };
}

test('acceptance check 10: with Completed off, only the adds notify', async ({ openDevice }) => {
  const { actorPage, recipientPage, token } = await pairWithNotifications(openDevice);
  await openTab(recipientPage, 'Settings');
  await recipientPage.getByRole('switch', { name: 'Completed' }).click();
  await expect.poll(async () => (await waitForMember(recipientPage)).notify.completed).toBe(false);

  await addTask(actorPage, 'Buy milk');
  await expect(recipientPage.getByText('Maya added Buy milk').first()).toBeVisible();
  await completeTask(actorPage, 'Buy milk');
  // This add's notification shows that the server has got past the completion.
  await addTask(actorPage, 'Post the card');
  await expect(recipientPage.getByText('Maya added Post the card').first()).toBeVisible();

  const records = await readPushRecords(connectAdmin().firestore, token);
  expect(records.map((record) => record.content?.payload.kind)).toEqual(['added', 'added']);
});

test('the message of a completion leads to its entry in Done', async ({ openDevice }) => {
  const { actorPage, recipientPage } = await pairWithNotifications(openDevice);
  await addTask(recipientPage, 'Buy milk');
  await completeTask(actorPage, 'Buy milk');
  await expect(recipientPage.getByText('Maya finished Buy milk').first()).toBeVisible();

  await recipientPage.getByRole('button', { name: 'View' }).click();

  await expect(recipientPage.getByTestId('highlight-accent')).toBeVisible();
  await expect(recipientPage.getByLabel('Buy milk, done by Maya')).toBeVisible();
});

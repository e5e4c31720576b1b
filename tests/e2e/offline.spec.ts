import { expect, type Page } from '@playwright/test';

import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT } from '../../dev/endpoints';
import { pairThroughInviteScreen } from '../support/browser/pairing';
import {
  addTask,
  completeTask,
  getTaskRow,
  openTab,
  readStoredQueue,
  test,
} from '../support/browser/preview';

function isServerUrl(url: URL) {
  return [AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT].includes(Number(url.port));
}

async function finishTwoTasksOffline(page: Page) {
  await page.context().setOffline(true);
  await addTask(page, 'Buy milk');
  await addTask(page, 'Post the card');
  await completeTask(page, 'Post the card');
  await completeTask(page, 'Buy milk');
  await expect(page.getByText('Offline · 4 to sync')).toBeVisible();
}

/** The preview loads over the network, so a restart blocks only the server. */
async function restartWithoutServer(page: Page) {
  await page.context().route(isServerUrl, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}

async function expectBothTasksSynced(page: Page, partnerPage: Page) {
  await openTab(partnerPage, 'Done');
  await expect(partnerPage.getByLabel('Buy milk, done by Maya')).toBeVisible();
  await expect(partnerPage.getByLabel('Post the card, done by Maya')).toBeVisible();
  await expect.poll(async () => (await readStoredQueue(page)).entries).toEqual([]);
}

test('acceptance check 8: changes made in airplane mode sync on reconnect', async ({
  openDevice,
}) => {
  const [page, partnerPage] = [await openDevice(), await openDevice()];
  await pairThroughInviteScreen(page, partnerPage);
  await finishTwoTasksOffline(page);

  await page.context().setOffline(false);

  await expectBothTasksSynced(page, partnerPage);
});

test('acceptance check 8: offline changes survive a restart', async ({ openDevice }) => {
  const [page, partnerPage] = [await openDevice(), await openDevice()];
  await pairThroughInviteScreen(page, partnerPage);
  await finishTwoTasksOffline(page);
  await restartWithoutServer(page);
  await expect(page.getByText('Offline · 4 to sync')).toBeVisible();

  await page.context().unroute(isServerUrl);

  await expectBothTasksSynced(page, partnerPage);
});

test('a first launch without the server syncs its tasks later', async ({ page }) => {
  await page.context().route(isServerUrl, (route) => route.abort());
  await page.goto('/');
  await addTask(page, 'Buy milk');
  await expect(page.getByText('Offline · 1 to sync')).toBeVisible();

  await page.context().unroute(isServerUrl);

  await expect.poll(async () => (await readStoredQueue(page)).entries).toEqual([]);
  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
});

import { expect, type Page } from '@playwright/test';

import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/time';
import { pairThroughInviteScreen } from '../support/browser/pairing';
import {
  addTask,
  completeTask,
  getButton,
  getTaskRow,
  openTab,
  readStoredQueue,
  test,
  type OpenDevice,
} from '../support/browser/preview';

/** Pairs Maya and Sam on a list with one recurring task, "Mop". */
async function openPairedDevices(openDevice: OpenDevice) {
  const preferences = { hasAnsweredNotificationPrompt: true, hasDismissedSaveSuggestion: true };
  const mayaPage = await openDevice({ preferences });
  const samPage = await openDevice({ preferences });
  await pairThroughInviteScreen(mayaPage, samPage);
  await addTask(mayaPage, 'Mop every 3 days');
  await expect(getTaskRow(samPage, 'Mop')).toBeVisible();
  return { mayaPage, samPage };
}

async function expectRecurringRow(page: Page, title: string, label: RegExp) {
  await openTab(page, 'Recurring');
  await expect(getTaskRow(page, title)).toHaveAccessibleName(label);
}

test('acceptance check 5: a Sunday task completed on a Wednesday is next due on Sunday', async ({
  openDevice,
}) => {
  const page = await openDevice({ startTime: new Date('2027-01-13T09:00:00Z') });
  await addTask(page, 'Water plants every Sunday');

  await completeTask(page, 'Water plants');

  await expect(getTaskRow(page, 'Water plants')).toBeHidden();
  await expectRecurringRow(page, 'Water plants', /due on Sunday/);
  await expect(getTaskRow(page, 'Water plants')).toContainText(/^Sun17/);
});

test('acceptance check 6: "2 weeks after done" completed on the 3rd is next due on the 17th', async ({
  openDevice,
}) => {
  const page = await openDevice({ startTime: new Date('2027-02-01T09:00:00Z') });
  await addTask(page, 'Change sheets 2 weeks after done');
  await page.clock.fastForward(2 * DAY_MS);

  await completeTask(page, 'Change sheets');

  await expectRecurringRow(page, 'Change sheets', /due on 17 Feb/);
});

test('a completed task returns at local midnight with no network', async ({ openDevice }) => {
  const page = await openDevice({
    startTime: new Date('2027-01-13T23:00:00-05:00'),
    timeZone: 'America/New_York',
  });
  await addTask(page, 'Feed the fish every day');
  await completeTask(page, 'Feed the fish');
  await expect.poll(async () => (await readStoredQueue(page)).entries).toEqual([]);
  await page.context().setOffline(true);
  await page.clock.fastForward(50 * MINUTE_MS);
  await expect(getTaskRow(page, 'Feed the fish')).toBeHidden();

  await page.clock.fastForward(10 * MINUTE_MS);

  await expect(getTaskRow(page, 'Feed the fish')).toBeVisible();
});

test('a double tap on Recurring completes one task', async ({ openDevice }) => {
  const page = await openDevice();
  await addTask(page, 'Mop every 3 days');
  await addTask(page, 'Dust every 3 days');
  await openTab(page, 'Recurring');

  await page.getByLabel('Complete Mop').last().dblclick({ delay: 80 });

  await expect(page.getByRole('heading', { name: 'Coming up, 1' })).toBeVisible();
  await expect(getTaskRow(page, 'Dust')).toHaveAccessibleName(/ready. Not done yet/);
});

test('Take turns passes the task to the member who did not complete it', async ({ openDevice }) => {
  const { mayaPage, samPage } = await openPairedDevices(openDevice);
  await getTaskRow(mayaPage, 'Mop').click();
  await mayaPage.getByRole('switch', { name: 'Take turns' }).click();
  await getButton(mayaPage, 'Save').click();
  await expect(getTaskRow(samPage, 'Mop')).toContainText('Taking turns');

  await completeTask(samPage, 'Mop');

  await expectRecurringRow(mayaPage, 'Mop', /assigned to you,.*Last done by Sam/);
  await expectRecurringRow(samPage, 'Mop', /assigned to Maya,.*Last done by you/);
});

test('Skip once advances the task on both devices without credit', async ({ openDevice }) => {
  const { mayaPage, samPage } = await openPairedDevices(openDevice);
  await getTaskRow(mayaPage, 'Mop').click();

  await getButton(mayaPage, 'Skip once').click();

  await expect(getTaskRow(samPage, 'Mop')).toBeHidden();
  for (const page of [mayaPage, samPage]) {
    await expectRecurringRow(page, 'Mop', /due on \w+day. Not done yet$/);
  }
});

test('an offline edit of the notes keeps the partner’s new title', async ({ openDevice }) => {
  const { mayaPage, samPage } = await openPairedDevices(openDevice);
  await getTaskRow(mayaPage, 'Mop').click();
  await mayaPage.context().setOffline(true);
  await getTaskRow(samPage, 'Mop').click();
  await samPage.getByRole('textbox', { name: 'Title' }).fill('Mop the hall');
  await getButton(samPage, 'Save').click();
  await mayaPage.getByRole('textbox', { name: 'Notes' }).fill('Use the blue bucket');
  await getButton(mayaPage, 'Save').click();

  await mayaPage.context().setOffline(false);

  for (const page of [mayaPage, samPage]) {
    await expect(getTaskRow(page, 'Mop the hall')).toContainText('Use the blue bucket');
  }
});

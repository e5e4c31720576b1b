import { expect, type Page } from '@playwright/test';

import {
  createInviteCode,
  joinWithCode,
  pairThroughInviteScreen,
} from '../support/browser/pairing';
import {
  addTask,
  completeTask,
  getButton,
  getTaskRow,
  openTab,
  seedList,
  test,
  waitForMember,
  type OpenDevice,
} from '../support/browser/preview';
import { createOpenInvite } from '../support/emulator/membershipServer';

/** Opens Maya's device with one task, on the Invite screen. */
async function openInviter(openDevice: OpenDevice) {
  const maya = await openDevice();
  await addTask(maya, 'Buy milk');
  return { maya, code: await createInviteCode(maya) };
}

/** The preview has no share sheet, and puts the message on the clipboard. */
async function shareInvite(page: Page) {
  await getButton(page, 'Share link').click();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function leaveSharedList(openDevice: OpenDevice, buttonName: string) {
  const [maya, sam] = [await openDevice(), await openDevice()];
  await addTask(maya, 'Buy milk');
  await pairThroughInviteScreen(maya, sam);
  await openTab(sam, 'Settings');
  await getButton(sam, 'Leave list').click();
  await getButton(sam, buttonName).click();
  await expect(getButton(sam, buttonName)).toBeHidden();
  await openTab(sam, 'List');
  return { maya, sam };
}

test('acceptance check 2: entering a code shows the shared list', async ({ openDevice }) => {
  const { maya, code } = await openInviter(openDevice);
  const sam = await openDevice();

  await joinWithCode(sam, code);

  await expect(getTaskRow(sam, 'Buy milk')).toBeVisible();
  await getButton(maya, 'Go to the list').click();
  for (const page of [maya, sam]) {
    await expect(page.getByLabel(/^Maya, 0 tasks/)).toBeVisible();
    await expect(page.getByLabel(/^Sam, 0 tasks/)).toBeVisible();
  }
});

test('acceptance check 3: a third device is refused', async ({ openDevice }) => {
  const code = await pairThroughInviteScreen(await openDevice(), await openDevice());
  const alex = await openDevice();

  await joinWithCode(alex, code, 'Alex');

  await expect(alex.getByRole('alert')).toContainText('This list already has two people.');
});

test('opening the shared link joins after a confirmation', async ({ openDevice }) => {
  const { maya } = await openInviter(openDevice);
  const [path] = /\/join\/\S+/.exec(await shareInvite(maya))!;
  const sam = await openDevice({ path });
  await expect(sam.getByRole('heading', { name: 'Join Maya’s list?' })).toBeVisible();

  await sam.getByRole('textbox', { name: 'Your name' }).fill('Sam');
  await getButton(sam, 'Join list').click();

  await expect(getTaskRow(sam, 'Buy milk')).toBeVisible();
  await expect(maya.getByLabel('Sam, Your partner')).toBeVisible();
});

test('pasting the whole shared message joins', async ({ openDevice }) => {
  const { maya } = await openInviter(openDevice);
  const message = await shareInvite(maya);
  const sam = await openDevice();

  await joinWithCode(sam, message);

  await expect(getTaskRow(sam, 'Buy milk')).toBeVisible();
});

test('a link tells a paired member to leave first', async ({ openDevice }) => {
  const page = await openDevice();
  const { listId } = await seedList(page);

  await page.goto(`/join/${(await createOpenInvite()).code}`);

  await expect(page.getByText('To join another list, leave this one first.')).toBeVisible();
  expect((await waitForMember(page)).listId).toBe(listId);
});

test('merging brings open tasks with the Done history', async ({ openDevice }) => {
  const { maya, code } = await openInviter(openDevice);
  const sam = await openDevice();
  await addTask(sam, 'Fix the bike');
  await addTask(sam, 'Return the parcel');
  await completeTask(sam, 'Return the parcel');
  await joinWithCode(sam, code);

  await getButton(sam, 'Merge my tasks').click();

  await getButton(maya, 'Go to the list').click();
  for (const page of [maya, sam]) {
    await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
    await expect(getTaskRow(page, 'Fix the bike')).toHaveCount(1);
  }
  await openTab(maya, 'Done');
  await expect(maya.getByLabel('Return the parcel, done by Sam')).toBeVisible();
});

test('discarding leaves only the inviter’s tasks', async ({ openDevice }) => {
  const { code } = await openInviter(openDevice);
  const sam = await openDevice();
  await addTask(sam, 'Fix the bike');
  await joinWithCode(sam, code);

  await getButton(sam, 'Discard my tasks').click();

  await expect(getTaskRow(sam, 'Buy milk')).toBeVisible();
  await expect(getTaskRow(sam, 'Fix the bike')).toBeHidden();
});

test('leaving hands the list to the remaining member', async ({ openDevice }) => {
  const { maya, sam } = await leaveSharedList(openDevice, 'Leave without a copy');

  await expect(sam.getByText('No tasks yet.')).toBeVisible();
  await expect(maya.getByText('Sam left the list').first()).toBeVisible();
  await expect(getTaskRow(maya, 'Buy milk')).toBeVisible();
});

test('leaving with a copy starts a solo list with the tasks', async ({ openDevice }) => {
  const { sam } = await leaveSharedList(openDevice, 'Leave with a copy');

  await expect(getButton(sam, 'Have a code?')).toBeVisible();
  await expect(getTaskRow(sam, 'Buy milk')).toBeVisible();
});

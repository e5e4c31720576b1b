import { expect, type Page } from '@playwright/test';

import { INVITE_LIFETIME_MS } from '../../src/domain/members/inviteCode';
import { openInviteScreen, readInviteCode, submitCode } from '../support/browser/pairing';
import {
  getButton,
  openTab,
  seedList,
  test,
  type OpenDevice,
  type SeedOptions,
} from '../support/browser/preview';
import { createPair, createServerMember } from '../support/emulator/membershipServer';
import { captureOtherWidths, captureState, LONGEST_NAMES, SCREENSHOT_DEVICE } from './capture';

/** The device keeps the real time, because the server's clock sets a code's expiry. */
const { preferences } = SCREENSHOT_DEVICE;

async function openInvite(openDevice: OpenDevice, options: SeedOptions = {}) {
  const page = await openDevice({ preferences });
  await seedList(page, { partnerName: null, ...options });
  await openInviteScreen(page);
  return { page, code: await readInviteCode(page) };
}

async function createCode(inviterName: string, ageMs = 0) {
  const inviter = await createServerMember(inviterName);
  inviter.clock.offsetMs = -ageMs;
  return (await inviter.createInvite()).code;
}

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, `invite-${name}`);
}

test('name and loading', async ({ openDevice }) => {
  const page = await openDevice({ preferences, path: '/join' });
  await captureText(page, 'What’s your name?', 'name');
  await captureOtherWidths(page, 'invite-name');

  await page.route('**/createInvite', () => {});
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya');
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Getting your code')).toBeVisible();
  await captureState(page, 'invite-loading');
});

test('own code', async ({ openDevice }) => {
  const { page } = await openInvite(openDevice);
  await captureText(page, 'Expires in 47 hours', 'code');
  await captureOtherWidths(page, 'invite-code');

  await getButton(page, 'Copy code').click();
  await captureText(page, 'Copied', 'copied');

  await page.clock.setSystemTime(Date.now() + INVITE_LIFETIME_MS);
  await captureText(page, 'This code has expired.', 'expired');
});

test('offline', async ({ openDevice }) => {
  const { page } = await openInvite(openDevice);
  await page.context().setOffline(true);
  await getButton(page, 'New code').click();
  await submitCode(page, 'R2WD9H');
  await captureText(page, 'Couldn’t get your code', 'offline');
  await captureOtherWidths(page, 'invite-offline');
});

test('join errors', async ({ openDevice }) => {
  const { page, code: ownCode } = await openInvite(openDevice);
  const errors = [
    ['character', 'R2WD0H', 'Codes never have'],
    ['invalid', 'R2WD9H', 'That code isn’t valid.'],
    ['own', ownCode, 'That’s your own code.'],
    ['expired', await createCode('Sam', INVITE_LIFETIME_MS), 'That code has expired.'],
    ['full', (await createPair()).code, 'This list already has two people.'],
  ];
  for (const [name, code, message] of errors) {
    await submitCode(page, code);
    await captureText(page, message, `error-${name}`);
  }
});

test('too many tries', async ({ openDevice }) => {
  const { page } = await openInvite(openDevice);
  for (let index = 0; index <= 10; index++) {
    await submitCode(page, 'R2WD9H');
    await expect(getButton(page, 'Join list')).toBeEnabled();
  }
  await captureText(page, 'Too many tries.', 'error-rate-limited');
});

test('merge or discard', async ({ openDevice }) => {
  const titles = ['Buy milk', 'Fix the bike', 'Return the parcel', 'Water plants'];
  const { page } = await openInvite(openDevice, {
    buildList: (builder) => titles.forEach((title) => builder.addTask(title)),
  });
  await submitCode(page, await createCode('Sam'));
  await captureText(page, 'Bring your 4 tasks along?', 'merge');

  await getButton(page, 'Cancel').click();
  await submitCode(page, await createCode(LONGEST_NAMES.partnerName));
  await expect(page.getByText(LONGEST_NAMES.partnerName)).toBeVisible();
  await captureOtherWidths(page, 'invite-merge');
});

test('partner joined', async ({ openDevice }) => {
  const { page, code } = await openInvite(openDevice);
  await (await createServerMember('Sam')).joinList(code);
  await captureText(page, 'You’re both in', 'partner-joined');
});

test('link', async ({ openDevice }) => {
  const page = await openDevice({ preferences, path: `/join/${await createCode('Sam')}` });
  await captureText(page, 'Join Sam’s list?', 'link-name');

  await seedList(page, { displayName: LONGEST_NAMES.displayName, partnerName: null });
  await page.goto(`/join/${await createCode(LONGEST_NAMES.partnerName)}`);
  await captureText(page, 'Invited you', 'link');
  await captureOtherWidths(page, 'invite-link');

  await page.goto(`/join/${await createCode('Sam', INVITE_LIFETIME_MS)}`);
  await captureText(page, 'You can’t use this invite', 'link-expired');

  await page.route('**/getInvitePreview', () => {});
  await page.reload();
  await captureText(page, 'Checking whose list this is…', 'link-loading');
});

test('already paired', async ({ openDevice }) => {
  const page = await openDevice({ preferences });
  await seedList(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Partner,/ }).click();
  await captureText(page, 'You already share a list', 'paired');

  await getButton(page, 'Leave list').click();
  await captureText(page, 'Leave this list?', 'leave');
});

test('link while paired', async ({ openDevice }) => {
  const page = await openDevice({ preferences });
  await seedList(page, LONGEST_NAMES);
  await page.goto('/join/R2WD9H');
  await captureText(page, 'leave this one first', 'paired-link');
  await captureOtherWidths(page, 'invite-paired-link');

  await getButton(page, 'Leave list').click();
  await expect(getButton(page, 'Leave with a copy')).toBeVisible();
  await captureOtherWidths(page, 'invite-leave');
});

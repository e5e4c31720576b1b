import { expect, type Page } from '@playwright/test';

import { connectAdmin } from '../../dev/adminConnection';
import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { createCodeEmail } from '../../functions/src/account/codeEmail';
import { getEmailCodeReference } from '../../functions/src/account/emailCodes';
import { HOUR_MS } from '../../src/domain/dates/time';
import {
  continueWithEmail,
  continueWithProvider,
  enterCode,
  openAccount,
  removeCredentials,
  sendCode,
} from '../support/browser/accountPreview';
import {
  addTask,
  expectHeading,
  getButton,
  openTab,
  seedList,
  test,
  waitForMember,
} from '../support/browser/preview';
import { createAddress, getWrongCode } from '../support/emulator/accountEmail';
import { captureOtherWidths, captureState, LONGEST_NAMES, SCREENSHOT_DEVICE } from './capture';

async function captureHeading(page: Page, heading: string, name: string) {
  await expectHeading(page, heading);
  await captureState(page, `account-${name}`);
}

async function captureAlert(page: Page, alertText: string, name: string) {
  await expect(page.getByRole('alert', { name: alertText })).toBeVisible();
  await captureState(page, `account-${name}`);
}

test('account: choosing a method', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await waitForMember(page);
  await openAccount(page);
  await captureHeading(page, 'Keep your list safe', 'save');
  await captureOtherWidths(page, 'account-save');
  await getButton(page, 'Already saved one? Sign in').click();
  await captureHeading(page, 'Welcome back', 'sign-in');
  await continueWithProvider(page, 'Google', createAddress());
  await captureHeading(page, 'No account found', 'not-found');
  await getButton(page, 'Cancel').click();
  await page.context().setOffline(true);
  await continueWithProvider(page, 'Google', createAddress());
  await captureAlert(page, 'offline', 'unreachable');
});

test('account: email code', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  const codeReference = getEmailCodeReference(
    connectAdmin().firestore,
    (await waitForMember(page)).id,
  );
  await openAccount(page);
  await getButton(page, 'Continue with email').click();
  await captureHeading(page, 'What’s your email?', 'address');
  const wrongCode = getWrongCode(await sendCode(page, createAddress()));
  await captureHeading(page, 'Check your email', 'code-sent');
  await enterCode(page, wrongCode);
  await captureAlert(page, '4 tries left', 'code-wrong');
  await captureOtherWidths(page, 'account-code-wrong');
  await page.clock.setSystemTime(SCREENSHOT_DEVICE.startTime.getTime() + HOUR_MS);
  await expect(getButton(page, 'Send again')).toBeVisible();
  await codeReference.update({ failedAttemptCount: 4 });
  await enterCode(page, wrongCode);
  await captureAlert(page, 'Too many wrong tries', 'code-locked');
  await codeReference.update({ expiresAt: 0 });
  await enterCode(page, wrongCode);
  await captureAlert(page, 'expired', 'code-expired');
});

test('account: saved', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page);
  await openAccount(page);
  await continueWithProvider(page, 'Google', createAddress());
  await captureHeading(page, 'Your account is saved', 'saved');
  await getButton(page, 'Delete account').click();
  await captureHeading(page, 'Delete your account?', 'delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Sign out').click();
  await captureHeading(page, 'Sign out?', 'sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await openTab(page, 'List');
  await addTask(page, 'Buy milk');
  await openAccount(page);
  await getButton(page, 'Sign out').click();
  await captureAlert(page, '1 change hasn’t synced', 'sign-out-unsynced');
});

test('account: already in use', async ({ openDevice }) => {
  const email = `maximiliana.wolfeschlegelsteinhausen.${createAddress()}`;
  const savedPage = await openDevice(SCREENSHOT_DEVICE);
  await openAccount(savedPage);
  await continueWithEmail(savedPage, email);
  await expectHeading(savedPage, 'Your account is saved');
  await captureOtherWidths(savedPage, 'account-saved');

  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, { ...LONGEST_NAMES, buildList: addSampleTasks });
  await openAccount(page);
  await continueWithProvider(page, 'Google', email);
  await captureHeading(page, 'You already have an account', 'in-use');
  await getButton(page, 'Sign in to that account').click();
  await captureHeading(page, 'tasks along?', 'merge');
  await captureOtherWidths(page, 'account-merge');
});

test('account: credentials lost', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, { buildList: addSampleTasks });
  await removeCredentials(page);
  await expect(getButton(page, /signed out/)).toBeVisible();
  await captureState(page, 'list-credentials-lost');
  await getButton(page, /signed out/).click();
  await captureHeading(page, 'You’ve been signed out', 'credentials-lost');
  await getButton(page, 'Continue on a new list').click();
  await captureHeading(page, 'Continue on a new list?', 'new-list');
});

test('account: the code email', async ({ page }) => {
  await page.setContent(createCodeEmail('482913').html);
  await captureHeading(page, 'Here’s your code', 'email');
  await captureOtherWidths(page, 'account-email');
});

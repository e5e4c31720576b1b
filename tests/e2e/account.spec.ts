import { expect, type Page } from '@playwright/test';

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
  getTaskRow,
  readStoredQueue,
  test,
  waitForMember,
  type OpenDevice,
} from '../support/browser/preview';
import { createAddress, getWrongCode } from '../support/emulator/accountEmail';

function continueWith(page: Page, method: string, email: string) {
  return method === 'email'
    ? continueWithEmail(page, email)
    : continueWithProvider(page, method, email);
}

async function waitForEmptyQueue(page: Page) {
  await expect.poll(async () => (await readStoredQueue(page)).entries).toEqual([]);
}

/** Opens a device with the task "Buy milk", and leaves it on its saved Account screen. */
async function openSavedDevice(openDevice: OpenDevice, method: string) {
  const email = createAddress();
  const page = await openDevice();
  await addTask(page, 'Buy milk');
  const { id, listId } = await waitForMember(page);
  await openAccount(page);
  await continueWith(page, method, email);
  await expect(page.getByText(`Signed in with ${method}`)).toBeVisible();
  await waitForEmptyQueue(page);
  return { page, email, member: { id, listId } };
}

test('acceptance check 11: a saved email account restores its list on a new phone', async ({
  openDevice,
}) => {
  const { email, member } = await openSavedDevice(openDevice, 'email');
  const page = await openDevice();

  await getButton(page, 'New phone? Sign in').click();
  await continueWithEmail(page, email);

  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  expect(await waitForMember(page)).toMatchObject(member);
});

test('accepts the right code typed straight after a wrong one', async ({ openDevice }) => {
  const page = await openDevice();
  await openAccount(page);
  await getButton(page, 'Continue with email').click();
  const code = await sendCode(page, createAddress());
  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert', { name: '4 tries left' })).toBeVisible();

  await enterCode(page, code);

  await expectHeading(page, 'Your account is saved');
});

test('merges a new phone’s tasks into a Google account', async ({ openDevice }) => {
  const savedDevice = await openSavedDevice(openDevice, 'Google');
  const page = await openDevice();
  await addTask(page, 'Call the landlord');
  await openAccount(page);
  await getButton(page, 'Already saved one? Sign in').click();
  await continueWithProvider(page, 'Google', savedDevice.email);

  await getButton(page, 'Merge my tasks').click();

  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  await savedDevice.page.goto('/');
  await expect(getTaskRow(savedDevice.page, 'Call the landlord')).toBeVisible();
});

test('discards a new phone’s tasks for an Apple account that is already in use', async ({
  openDevice,
}) => {
  const { email } = await openSavedDevice(openDevice, 'Apple');
  const page = await openDevice();
  await addTask(page, 'Call the landlord');
  await openAccount(page);
  page.on('dialog', (dialog) => dialog.accept(email));
  await getButton(page, 'Continue with Apple').click();
  await getButton(page, 'Sign in to that account').click();

  await getButton(page, 'Discard my tasks').click();

  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  await expect(getTaskRow(page, 'Call the landlord')).toBeHidden();
});

test('gets the list back after signing out', async ({ openDevice }) => {
  const { page, email } = await openSavedDevice(openDevice, 'Google');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out of this phone').click();
  await expectHeading(page, 'No tasks yet');

  await getButton(page, 'New phone? Sign in').click();
  await continueWithProvider(page, 'Google', email);

  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
});

test('finds no account after deleting it', async ({ openDevice }) => {
  const { page, email } = await openSavedDevice(openDevice, 'Apple');
  page.on('dialog', (dialog) => dialog.accept(email));
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await expectHeading(page, 'No tasks yet');

  await getButton(page, 'New phone? Sign in').click();
  await getButton(page, 'Continue with Apple').click();

  await expectHeading(page, 'No account found');
});

test('syncs a task added without credentials after signing in again', async ({ openDevice }) => {
  const { page, email, member } = await openSavedDevice(openDevice, 'email');
  await removeCredentials(page);
  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  await addTask(page, 'Call the landlord');

  await getButton(page, /signed out/).click();
  await continueWithEmail(page, email);

  await expect(getTaskRow(page, 'Call the landlord')).toBeVisible();
  await waitForEmptyQueue(page);
  expect(await waitForMember(page)).toMatchObject(member);
});

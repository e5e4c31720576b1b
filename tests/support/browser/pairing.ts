import { expect, type Page } from '@playwright/test';

import { getButton } from './preview';

const CODE_LABEL_PREFIX = 'Your code: ';

export async function enterName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await getButton(page, 'Continue').click();
}

export async function openInviteScreen(page: Page) {
  await page.getByRole('button', { name: 'Better with two' }).click();
}

/** Returns the code that the Invite screen shows, once it has loaded. */
export async function readInviteCode(page: Page) {
  const label = await page.getByLabel(CODE_LABEL_PREFIX).getAttribute('aria-label');
  return label!.replace(CODE_LABEL_PREFIX, '').replaceAll(', ', '');
}

/** Takes a member without a name from the List to their code, and returns it. */
export async function createInviteCode(page: Page, name = 'Maya') {
  await openInviteScreen(page);
  await enterName(page, name);
  return readInviteCode(page);
}

export async function submitCode(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(text);
  await getButton(page, 'Join list').click();
}

/** Takes a member without a name from the List through "Have a code?" and Join list. */
export async function joinWithCode(page: Page, text: string, name = 'Sam') {
  await getButton(page, 'Have a code?').click();
  await enterName(page, name);
  await submitCode(page, text);
}

/**
 * Pairs two fresh installs as Maya and Sam, and leaves both on the List. Sam must have no tasks.
 * Returns the used code.
 */
export async function pairThroughInviteScreen(firstPage: Page, secondPage: Page) {
  const code = await createInviteCode(firstPage);
  await joinWithCode(secondPage, code);
  await getButton(firstPage, 'Go to the list').click();
  for (const page of [firstPage, secondPage]) {
    await getButton(page, 'Dismiss notice').click();
    await expect(getButton(page, 'Dismiss notice')).toBeHidden();
  }
  return code;
}

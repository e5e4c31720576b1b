import type { Page } from '@playwright/test';

import { fetchEmailCode, resetRecipientLimits } from '../emulator/accountEmail';
import { expectHeading, getButton, openTab } from './preview';

export async function openAccount(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Account,/).click();
}

/** Answers the fake provider's dialog with the identity `email`. */
export async function continueWithProvider(page: Page, label: string, email: string) {
  page.once('dialog', (dialog) => dialog.accept(email));
  await getButton(page, `Continue with ${label}`).click();
}

/** Submits `email` in the address step, and returns the code from the SMTP sink. */
export async function sendCode(page: Page, email: string) {
  await resetRecipientLimits(email);
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Send code').click();
  await expectHeading(page, 'Check your email');
  return fetchEmailCode(email);
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).pressSequentially(code);
}

export async function continueWithEmail(page: Page, email: string) {
  await getButton(page, 'Continue with email').click();
  await enterCode(page, await sendCode(page, email));
}

/** Relaunches the app without its stored Auth user. */
export async function removeCredentials(page: Page) {
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    for (const key of keys) localStorage.removeItem(key);
  });
  await page.goto('/');
}

import { expect, type Page } from '@playwright/test';

import { THEMES } from '../../src/theme/palettes';
import { continueWithProvider } from '../support/browser/accountPreview';
import {
  getButton,
  openTab,
  seedList,
  test,
  type OpenDevice,
  type SeedOptions,
} from '../support/browser/preview';
import { createAddress } from '../support/emulator/accountEmail';
import { captureOtherWidths, captureState, LONGEST_NAMES, SCREENSHOT_DEVICE } from './capture';

async function openSettings(openDevice: OpenDevice, options?: SeedOptions) {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, options);
  await openTab(page, 'Settings');
  return page;
}

async function scrollToEnd(page: Page) {
  await page.getByText(/^Eitherway \d/).evaluate((element) => element.scrollIntoView());
}

test('Settings, paired', async ({ openDevice }) => {
  const page = await openSettings(openDevice);

  await expect(page.getByText(/^Sharing with Sam/)).toBeVisible();
  await captureState(page, 'settings-paired');
  await scrollToEnd(page);
  await captureState(page, 'settings-paired-end');
});

test('Settings, solo', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await openTab(page, 'Settings');

  await expect(page.getByText('Just you for now')).toBeVisible();
  await captureState(page, 'settings-solo');
  await scrollToEnd(page);
  await captureState(page, 'settings-solo-end');
});

test('Settings, with a saved account', async ({ openDevice }) => {
  const page = await openSettings(openDevice);
  await getButton(page, 'Account, Not saved').click();
  await continueWithProvider(page, 'Google', createAddress());
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await page.goto('/settings');

  await expect(getButton(page, 'Account, Saved with Google')).toBeVisible();
  await captureState(page, 'settings-saved');
  await scrollToEnd(page);
  await captureState(page, 'settings-saved-end');
});

test('Settings, editing the name', async ({ openDevice }) => {
  const page = await openSettings(openDevice);
  await getButton(page, 'Display name, Maya').click();
  const field = page.getByRole('textbox', { name: 'Your name' });

  await expect(field).toBeVisible();
  await captureState(page, 'settings-name');
  await field.fill(`${LONGEST_NAMES.displayName}ausen`);
  await field.press('Enter');
  await expect(page.getByText('A name can have up to 30 characters.')).toBeVisible();
  await captureOtherWidths(page, 'settings-name-too-long');
});

test('Settings, in each theme', async ({ openDevice }) => {
  const page = await openSettings(openDevice);

  for (const { name } of THEMES.slice(1)) {
    await page.getByRole('radio', { name: `${name} theme` }).check();
    await captureState(page, `settings-theme-${name.toLowerCase()}`);
  }
});

test('Settings, with the longest names', async ({ openDevice }) => {
  const page = await openSettings(openDevice, LONGEST_NAMES);

  await expect(page.getByText(/^Sharing with Bartholomeus/)).toBeVisible();
  await captureOtherWidths(page, 'settings-longest');
});

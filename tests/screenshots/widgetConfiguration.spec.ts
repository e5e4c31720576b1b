import { expect, type Page } from '@playwright/test';

import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { getTaskRow, seedList, test } from '../support/browser/preview';
import {
  captureOtherWidths,
  captureState,
  LONGEST_NAMES,
  LONGEST_TITLE,
  SCREENSHOT_DEVICE,
} from './capture';

const CONFIGURATION_PATH = '/widget-configuration';

async function selectFilter(page: Page, name: RegExp) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

test('widget configuration', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, { buildList: addSampleTasks });
  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  await page.goto(CONFIGURATION_PATH);
  await selectFilter(page, /^Mine/);
  await captureState(page, 'widget-configuration');
});

test('widget configuration with the longest text', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, {
    ...LONGEST_NAMES,
    buildList: (builder) => builder.addTask(LONGEST_TITLE, { assignee: 'partner' }),
  });
  await expect(getTaskRow(page, LONGEST_TITLE)).toBeVisible();
  await page.goto(CONFIGURATION_PATH);
  await selectFilter(page, /^Theirs/);
  await captureOtherWidths(page, 'widget-configuration');
});

test('widget configuration before the first launch', async ({ openDevice }) => {
  const page = await openDevice({ ...SCREENSHOT_DEVICE, path: CONFIGURATION_PATH });
  await selectFilter(page, /^All/);
  await captureState(page, 'widget-configuration-first-run');
});

import { expect, type Page } from '@playwright/test';

import { connectAdmin } from '../../dev/adminConnection';
import { FAKE_TOKEN_KEY, PUSH_RECORDS_COLLECTION } from '../../dev/push/pushRecord';
import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { openTab, seedList, test, type OpenDevice } from '../support/browser/preview';
import { setPermission } from '../support/browser/previewPush';
import { PUSH_CONTENT } from '../support/fixtures/pushContent';
import {
  captureOtherWidths,
  captureState,
  LONGEST_NAMES,
  LONGEST_TITLE,
  SCREENSHOT_DEVICE,
} from './capture';

async function scrollToSection(page: Page) {
  const row = page.getByRole('switch', { name: 'Added' });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openSection(openDevice: OpenDevice) {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page);
  await openTab(page, 'Settings');
  await scrollToSection(page);
  return page;
}

async function seedSampleTasks(page: Page) {
  await seedList(page, { buildList: addSampleTasks });
  await expect(page.getByText('Water plants')).toBeVisible();
  await expect(page.getByTestId(/^highlight/)).toHaveCount(0);
}

async function sendPush(page: Page, text: string) {
  const token = await page.evaluate((key) => localStorage.getItem(key), FAKE_TOKEN_KEY);
  const record = { token, content: { ...PUSH_CONTENT, text }, sentAt: 0, isDelivered: false };
  await connectAdmin().firestore.collection(PUSH_RECORDS_COLLECTION).add(record);
  await expect(page.getByRole('button', { name: 'View' })).toBeVisible();
}

test('Notifications, in each permission state', async ({ openDevice }) => {
  const page = await openSection(openDevice);

  await expect(page.getByText('Allow notifications')).toBeVisible();
  await captureState(page, 'notifications-not-asked');
  await setPermission(page, 'denied');
  await expect(page.getByText('Notifications are off in system settings')).toBeVisible();
  await captureState(page, 'notifications-denied');
  await captureOtherWidths(page, 'notifications-denied');
  await page.getByText('Open settings').click();
  await expect(page.getByText('Open settings')).toBeHidden();
  await captureState(page, 'notifications-granted');
  await page.getByRole('switch', { name: 'Notify me' }).click();
  await expect(page.getByRole('switch', { name: 'Added' })).toBeDisabled();
  await captureState(page, 'notifications-off');
});

test('Notifications, the daily reminder', async ({ openDevice }) => {
  const page = await openSection(openDevice);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  const timeRow = page.getByRole('button', { name: 'Reminder time' });

  await expect(timeRow).toBeVisible();
  await captureState(page, 'notifications-reminder');
  await timeRow.click();
  await expect(page.getByRole('radiogroup', { name: 'Hour' })).toBeVisible();
  await captureState(page, 'notifications-reminder-hour');
  await captureOtherWidths(page, 'notifications-reminder-hour');
});

test('Notifications, the explanation', async ({ openDevice }) => {
  const page = await openDevice({ startTime: SCREENSHOT_DEVICE.startTime });
  await seedSampleTasks(page);

  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
  await captureState(page, 'notifications-prompt');
});

test('Notifications, the in-app message', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedSampleTasks(page);
  await setPermission(page, 'granted');

  await sendPush(page, 'Sam added Buy milk');
  await captureState(page, 'notifications-message');
  await page.getByRole('button', { name: 'View' }).click();
  await sendPush(page, `${LONGEST_NAMES.partnerName} handed you ${LONGEST_TITLE}`);
  await captureOtherWidths(page, 'notifications-message');
});

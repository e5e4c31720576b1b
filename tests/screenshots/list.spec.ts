import { expect, type Page } from '@playwright/test';

import { connectAdmin } from '../../dev/adminConnection';
import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { writeMember } from '../../dev/sampleData/serverRecords';
import { deleteMember } from '../../functions/src/membership/memberRemoval';
import { THEMES } from '../../src/theme/palettes';
import {
  addTask,
  completeTask,
  getTaskRow,
  seedList,
  test,
  type OpenDevice,
} from '../support/browser/preview';
import { dragRow, swipeRow } from '../support/browser/swipe';
import {
  captureOtherWidths,
  captureState,
  LONGEST_NAMES,
  LONGEST_TITLE,
  SCREENSHOT_DEVICE,
} from './capture';

async function openSampleList(openDevice: OpenDevice, preferences = {}) {
  const page = await openDevice({
    ...SCREENSHOT_DEVICE,
    preferences: { ...SCREENSHOT_DEVICE.preferences, ...preferences },
  });
  const ids = await seedList(page, { buildList: addSampleTasks });
  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  return { page, ...ids };
}

async function captureAfterHighlights(page: Page, text: string, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await expect(page.getByTestId(/^highlight/)).toHaveCount(0);
  await captureState(page, name);
}

for (const [themeIndex, { name }] of THEMES.entries()) {
  test(`the ${name} theme`, async ({ openDevice }) => {
    const colors = { myColorIndex: themeIndex, partnerColorIndex: themeIndex + 1 };
    const { page } = await openSampleList(openDevice, { themeIndex, ...colors });
    await captureAfterHighlights(page, 'Buy milk', `list-${name.toLowerCase()}`);
  });
}

test('a solo list, until a partner joins', async ({ openDevice }) => {
  const page = await openDevice({ ...SCREENSHOT_DEVICE, preferences: {} });
  await captureAfterHighlights(page, 'No tasks yet.', 'list-first-run');
  await captureOtherWidths(page, 'list-first-run');
  const { listId } = await seedList(page, { partnerName: null, buildList: addSampleTasks });
  await captureAfterHighlights(page, 'Buy milk', 'list-solo');
  await writeMember(connectAdmin().firestore, { listId, displayName: 'Sam' });
  await captureAfterHighlights(page, 'You’re sharing with Sam', 'list-partner-joined');
});

test('empty states of a paired list', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page);
  await captureAfterHighlights(page, 'No tasks yet.', 'list-paired-empty');
  await addTask(page, 'Buy milk');
  await completeTask(page, 'Buy milk');
  await captureAfterHighlights(page, 'All done.', 'list-all-done');
  await page.getByRole('switch', { name: 'Maya' }).click();
  await page.getByRole('textbox').fill('Mow the lawn');
  await page.getByRole('radio', { name: 'Sam' }).click();
  await addTask(page, 'Mow the lawn');
  await expect(page.getByText('to Theirs')).toBeHidden();
  await captureAfterHighlights(page, 'Nothing for you.', 'list-filter-no-match');
});

test('swipes', async ({ openDevice }) => {
  const { page } = await openSampleList(openDevice);
  await dragRow(page, 'Book the boiler service', 132);
  await captureAfterHighlights(page, 'Done', 'list-swipe-right');
  await page.mouse.up();
  await expect(getTaskRow(page, 'Book the boiler service')).toBeHidden();
  await swipeRow(page, 'Return the parcel', 'left');
  await captureAfterHighlights(page, 'Them', 'list-swipe-left');
});

test('the add field', async ({ openDevice }) => {
  const { page } = await openSampleList(openDevice);
  const addField = page.getByRole('textbox', { name: 'Add a task' });
  await addField.fill('Clean oven 2 weeks after done');
  await captureAfterHighlights(page, 'Tap to keep as text', 'list-typing');
  await addField.fill(`${LONGEST_TITLE} and the leak`);
  await captureAfterHighlights(page, 'up to 200 characters', 'list-title-too-long');
  await addField.fill(
    '- Eggs\n- Bread\n- Mop floors every Saturday\n- Soap\n- Rice\n- Tea\n- Foil',
  );
  await captureAfterHighlights(page, 'Add 7 tasks?', 'list-paste');
});

test('filtered while offline', async ({ openDevice }) => {
  const { page } = await openSampleList(openDevice);
  await page.context().setOffline(true);
  await completeTask(page, 'Return the parcel');
  await page.getByRole('switch', { name: 'Maya' }).click();
  await captureAfterHighlights(page, 'Offline · 1 to sync', 'list-offline');
});

test('a row that cannot sync', async ({ openDevice }) => {
  const { page } = await openSampleList(openDevice);
  const json = { error: { status: 'PERMISSION_DENIED' } };
  await page.route(/documents:commit/, (route) => route.fulfill({ status: 403, json }));
  await swipeRow(page, 'Return the parcel', 'left');
  await page.getByRole('button', { name: 'Assign to me' }).click();
  page.removeAllListeners('console');
  await captureAfterHighlights(page, 'Can’t sync', 'list-cannot-sync');
});

test('the partner left', async ({ openDevice }) => {
  const { page, partnerId } = await openSampleList(openDevice);
  await deleteMember({ firestore: connectAdmin().firestore, getNowMs: Date.now }, partnerId!);
  await captureAfterHighlights(page, 'Sam left the list', 'list-partner-left');
});

test('the first load after joining', async ({ openDevice }) => {
  const { page } = await openSampleList(openDevice);
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.includes('/cache/'));
    for (const key of cacheKeys) localStorage.removeItem(key);
  });
  await page.route(/Listen\/channel/, () => {});
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading your list' })).toBeVisible();
  await captureState(page, 'list-loading');
});

test('storage failures', async ({ openDevice }) => {
  const { page } = await openSampleList(openDevice);
  page.removeAllListeners('console');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage is full');
    };
  });
  await completeTask(page, 'Book the boiler service');
  await captureAfterHighlights(page, 'storage is full', 'launch-storage-full');
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('The storage is unreadable');
    };
  });
  await page.reload();
  await captureAfterHighlights(page, 'Something went wrong', 'launch-crash');
});

test('the longest text', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  const options = { assignee: 'me', isAlternating: true, notes: LONGEST_TITLE } as const;
  await seedList(page, {
    ...LONGEST_NAMES,
    buildList(list) {
      list.addTask('Buy milk', { assignee: 'me' });
      list.addTask(`${LONGEST_TITLE} every 2 weeks on Mon, Wed and Fri`, options);
    },
  });
  await swipeRow(page, 'Buy milk', 'left');
  await page.context().setOffline(true);
  await expect(page.getByTestId(/^highlight/)).toHaveCount(0);
  await captureOtherWidths(page, 'list-longest');
});

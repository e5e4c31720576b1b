import { expect } from '@playwright/test';

import { connectAdmin } from '../../dev/adminConnection';
import { createListBuilder, type ListBuilder } from '../../dev/sampleData/listBuilder';
import { addSampleHistory, addSampleTasks } from '../../dev/sampleData/sampleList';
import { writeRecords } from '../../dev/sampleData/serverRecords';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates/time';
import {
  openTab,
  seedList,
  test,
  type OpenDevice,
  type SeedOptions,
} from '../support/browser/preview';
import {
  captureOtherWidths,
  captureState,
  LONGEST_NAMES,
  LONGEST_TITLE,
  SCREENSHOT_DEVICE,
} from './capture';

async function openDone(openDevice: OpenDevice, options?: SeedOptions) {
  const page = await openDevice(SCREENSHOT_DEVICE);
  const ids = await seedList(page, options);
  await openTab(page, 'Done');
  return { page, ids };
}

function addSampleList(builder: ListBuilder) {
  addSampleTasks(builder);
  addSampleHistory(builder);
}

test('Done, empty', async ({ openDevice }) => {
  const { page } = await openDone(openDevice);

  await expect(page.getByText('Nothing finished yet.')).toBeVisible();
  await captureState(page, 'done-empty');
});

test('Done, by day', async ({ openDevice }) => {
  const { page } = await openDone(openDevice, { buildList: addSampleList });

  await expect(page.getByText('back on 23 Jan')).toBeVisible();
  await captureState(page, 'done-by-day');
  await captureOtherWidths(page, 'done-by-day');
});

test('Done, by a former member', async ({ openDevice }) => {
  const { page, ids } = await openDone(openDevice, { partnerName: null });
  const nowMs = SCREENSHOT_DEVICE.startTime.getTime();
  const builder = createListBuilder({ ...ids, partnerId: 'former-member', nowMs, timeZone: 'UTC' });
  addSampleHistory(builder);
  await writeRecords(connectAdmin().firestore, builder.getRecords());

  await expect(page.getByLabel('done by a former member').first()).toBeVisible();
  await captureState(page, 'done-former-member');
});

test('Done, after a quiet week', async ({ openDevice }) => {
  const { page } = await openDone(openDevice, {
    buildList(builder) {
      const taskId = builder.addTask('Book the dentist', { ageMs: 10 * DAY_MS });
      builder.completeTask(taskId, { ageMs: 9 * DAY_MS });
    },
  });

  await expect(page.getByText('A quiet week')).toBeVisible();
  await captureState(page, 'done-quiet-week');
});

test('Done, with the longest text', async ({ openDevice }) => {
  const { page } = await openDone(openDevice, {
    ...LONGEST_NAMES,
    buildList(builder) {
      addSampleList(builder);
      const taskId = builder.addTask(LONGEST_TITLE, { ageMs: HOUR_MS });
      builder.completeTask(taskId, { actor: 'partner' });
    },
  });

  await expect(page.getByText(LONGEST_TITLE)).toBeVisible();
  await captureOtherWidths(page, 'done-longest');
});

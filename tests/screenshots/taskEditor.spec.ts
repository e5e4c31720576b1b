import { expect, type Page } from '@playwright/test';

import { connectAdmin } from '../../dev/adminConnection';
import { createListBuilder } from '../../dev/sampleData/listBuilder';
import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { writeRecords } from '../../dev/sampleData/serverRecords';
import type { Task } from '../../src/domain/tasks/task';
import { getButton, getTaskRow, openTab, seedList, test } from '../support/browser/preview';
import {
  captureOtherWidths,
  captureState,
  LONGEST_NAMES,
  LONGEST_TITLE,
  SCREENSHOT_DEVICE,
} from './capture';

async function openEditor(page: Page, title: string) {
  await getTaskRow(page, title).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
}

async function closeSheet(page: Page) {
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Cancel')).toBeHidden();
}

/** Opens the editor of a new task. Returns the builder that changes it as the partner. */
async function openSharedTask(page: Page, text: string) {
  const nowMs = SCREENSHOT_DEVICE.startTime.getTime();
  const builder = createListBuilder({ ...(await seedList(page)), nowMs, timeZone: 'UTC' });
  builder.addTask(text, { actor: 'partner' });
  await writeRecords(connectAdmin().firestore, builder.getRecords());
  const task = builder.getRecords().tasks[0]!;
  await openEditor(page, task.title);
  return { builder, task };
}

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureState(page, name);
}

test('a weekly task', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, { buildList: addSampleTasks });
  await openEditor(page, 'Water plants');
  await captureWithText(page, 'editor-weekly', 'Today, then Sun 17 and Wed 20 Jan');
  await captureOtherWidths(page, 'editor-weekly');

  await getButton(page, 'Postpone').click();
  await captureWithText(page, 'editor-postpone', 'In three days');
  await closeSheet(page);

  await page.getByRole('textbox', { name: 'Title' }).clear();
  await page.getByRole('textbox', { name: 'Interval' }).fill('0');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'editor-invalid', 'Give the task a title.');
});

test('coming-up tasks', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, { buildList: addSampleTasks });
  await openTab(page, 'Recurring');
  await openEditor(page, 'Wash the towels');
  await captureWithText(page, 'editor-after-done', 'Done early');
  await getButton(page, 'Unit, days').click();
  await captureWithText(page, 'editor-unit', 'Days, weeks or months');
  await closeSheet(page);
  await getButton(page, 'Close').click();

  await openEditor(page, 'Pay the rent');
  await getButton(page, 'Day of the month, 1st').click();
  await captureWithText(page, 'editor-month-day', 'Day of the month');
  await page.getByRole('radio', { name: '31st' }).click();
  await captureWithText(page, 'editor-monthly', 'Or the last day of a shorter month');
});

test('a one-off task on a solo list', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, { partnerName: null, buildList: (builder) => builder.addTask('Buy milk') });
  await openEditor(page, 'Buy milk');
  await captureWithText(page, 'editor-one-off', 'Added by you');
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy milk every Friday');
  await captureWithText(page, 'editor-phrase', 'Keep as text');
  await getButton(page, 'Close').click();
  await captureWithText(page, 'editor-unsaved', 'Save your changes?');
});

for (const [name, text] of [
  ['editor-completed', 'Buy milk'],
  ['editor-occurrence-completed', 'Water plants every Sunday'],
] as const) {
  test(`"${text}" completed by the partner`, async ({ openDevice }) => {
    const page = await openDevice(SCREENSHOT_DEVICE);
    const { builder, task } = await openSharedTask(page, text);
    builder.completeTask(task.id, { actor: 'partner' });
    await writeRecords(connectAdmin().firestore, builder.getRecords());
    await captureWithText(page, name, 'Completed by Sam');
  });
}

test('a task deleted by the partner', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  const { task } = await openSharedTask(page, 'Buy milk');
  const deletedTask: Task = { ...task, status: 'deleted', deletedAt: task.createdAt, version: 2 };
  await writeRecords(connectAdmin().firestore, { tasks: [deletedTask], events: [] });
  await captureWithText(page, 'editor-deleted', 'This task was deleted');
});

test('the longest text', async ({ openDevice }) => {
  const page = await openDevice(SCREENSHOT_DEVICE);
  await seedList(page, {
    ...LONGEST_NAMES,
    buildList(builder) {
      const options = { actor: 'partner', title: LONGEST_TITLE, isAlternating: true } as const;
      builder.completeTask(builder.addTask('Task every 99 months on the 31st', options), options);
    },
  });
  await openTab(page, 'Recurring');
  await openEditor(page, LONGEST_TITLE);
  await captureOtherWidths(page, 'editor-longest');
});

test('a task that does not exist', async ({ openDevice }) => {
  const page = await openDevice({ ...SCREENSHOT_DEVICE, path: '/task/unknown' });
  await captureWithText(page, 'editor-missing', 'This task isn’t on your list');
});

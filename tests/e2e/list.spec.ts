import { expect } from '@playwright/test';

import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { pairThroughInviteScreen } from '../support/browser/pairing';
import { addTask, getTaskRow, openTab, seedList, test } from '../support/browser/preview';
import { swipeRow } from '../support/browser/swipe';

test('acceptance check 1: a fresh install adds a task under Either', async ({ openDevice }) => {
  const page = await openDevice();

  await page.getByRole('textbox', { name: 'Add a task' }).pressSequentially('Buy milk\n');

  await expect(page.getByRole('heading', { name: 'Either, 1' })).toBeVisible();
  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance check 4: an Either task is credited to whoever completes it', async ({
  openDevice,
}) => {
  const [firstPage, secondPage] = [await openDevice(), await openDevice()];
  await pairThroughInviteScreen(firstPage, secondPage);
  await addTask(firstPage, 'Buy milk');

  await swipeRow(secondPage, 'Buy milk', 'right');

  await openTab(firstPage, 'Done');
  await expect(firstPage.getByLabel('Buy milk, done by Sam')).toBeVisible();
});

test('acceptance check 7: my filter hides only Theirs', async ({ openDevice }) => {
  const page = await openDevice();
  await seedList(page, { buildList: addSampleTasks });
  await expect(getTaskRow(page, 'Return the parcel')).toBeVisible();

  await page.getByRole('switch', { name: 'Maya' }).click();

  await expect(getTaskRow(page, 'Return the parcel')).toBeHidden();
  await expect(getTaskRow(page, 'Book the boiler service')).toBeVisible();
  await expect(getTaskRow(page, 'Buy milk')).toBeVisible();
});

test('acceptance check 9: Undo restores a deleted task with the same id', async ({
  openDevice,
}) => {
  const page = await openDevice();
  let taskId = '';
  await seedList(page, { buildList: (list) => (taskId = list.addTask('Buy milk')) });
  await swipeRow(page, 'Buy milk', 'left');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(getTaskRow(page, 'Buy milk')).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await getTaskRow(page, 'Buy milk').click();
  await expect(page).toHaveURL(`/task/${taskId}`);
});

test('the partner sees a claimed task move', async ({ openDevice }) => {
  const [firstPage, secondPage] = [await openDevice(), await openDevice()];
  await pairThroughInviteScreen(firstPage, secondPage);
  await addTask(firstPage, 'Buy milk');
  await swipeRow(secondPage, 'Buy milk', 'left');

  await secondPage.getByRole('button', { name: 'Assign to me' }).click();

  await expect(getTaskRow(firstPage, 'Buy milk')).toHaveAccessibleName(/assigned to Sam/);
});

test('a pasted list reaches the partner as separate tasks', async ({ openDevice }) => {
  const [firstPage, secondPage] = [await openDevice(), await openDevice()];
  await pairThroughInviteScreen(firstPage, secondPage);
  await firstPage.getByRole('textbox', { name: 'Add a task' }).focus();
  await firstPage.keyboard.insertText('• Buy milk\r\n\r\n2) Water plants every Sunday\n- [ ] Mop');

  await firstPage.getByRole('button', { name: 'Add 3 tasks' }).click();

  await expect(secondPage.getByRole('heading', { name: 'Either, 3' })).toBeVisible();
  await expect(getTaskRow(secondPage, 'Water plants')).toHaveAccessibleName(/Every Sunday/);
});

test('a new task scrolls into view on a long list', async ({ openDevice }) => {
  const page = await openDevice();
  await seedList(page, {
    buildList(list) {
      for (let index = 0; index < 100; index++) list.addTask(`Task ${index}`);
    },
  });
  await expect(getTaskRow(page, 'Task 0')).toBeVisible();

  await addTask(page, 'Buy milk');

  await expect(getTaskRow(page, 'Buy milk')).toBeInViewport();
});

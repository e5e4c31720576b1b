import { expect } from '@playwright/test';

import { addSampleHistory } from '../../dev/sampleData/sampleList';
import { DAY_MS } from '../../src/domain/dates/time';
import { pairThroughInviteScreen } from '../support/browser/pairing';
import {
  addTask,
  completeTask,
  getButton,
  getTaskRow,
  openTab,
  seedList,
  test,
} from '../support/browser/preview';

test('Untick reopens a task that the partner completed', async ({ openDevice }) => {
  const [mayaPage, samPage] = await Promise.all([openDevice(), openDevice()]);
  await pairThroughInviteScreen(mayaPage, samPage);
  await addTask(mayaPage, 'Buy milk');
  await completeTask(samPage, 'Buy milk');
  await expect(getTaskRow(samPage, 'Buy milk')).toBeHidden();
  await openTab(mayaPage, 'Done');
  await expect(mayaPage.getByLabel('Buy milk, done by Sam')).toBeVisible();

  await getButton(mayaPage, 'Untick Buy milk').click();

  await expect(mayaPage.getByText('Nothing finished yet.')).toBeVisible();
  await expect(getTaskRow(samPage, 'Buy milk')).toBeVisible();
});

test('a link scrolls to an old completion', async ({ openDevice }) => {
  const page = await openDevice();
  let taskId = '';
  await seedList(page, {
    buildList(builder) {
      addSampleHistory(builder);
      taskId = builder.addTask('Paint the fence', { ageMs: 20 * DAY_MS });
      builder.completeTask(taskId, { ageMs: 20 * DAY_MS });
    },
  });

  await page.goto(`/done?taskId=${taskId}`);

  await expect(page.getByLabel('Paint the fence, done by you')).toBeInViewport();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the first entry of a day leaves the header in view (${reducedMotion})`, async ({
    openDevice,
  }) => {
    const page = await openDevice();
    await seedList(page, {
      buildList(builder) {
        builder.addTask('Buy milk');
        for (let index = 0; index < 15; index++) {
          const taskId = builder.addTask(`Task ${index}`, { ageMs: DAY_MS });
          builder.completeTask(taskId, { ageMs: DAY_MS });
        }
      },
    });
    await page.emulateMedia({ reducedMotion });
    await page.goto('/done');
    await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

    await openTab(page, 'List');
    await completeTask(page, 'Buy milk');
    await openTab(page, 'Done');

    await expect(page.getByLabel('Buy milk, done by you')).toBeVisible();
    await expect(page.getByText('The last 30 days')).toBeInViewport();
  });
}

import { expect } from '@playwright/test';

import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { DAY_MS } from '../../src/domain/dates/time';
import { openTab, seedList, test, type SeedOptions } from '../support/browser/preview';
import {
  captureOtherWidths,
  captureState,
  LONGEST_NAMES,
  LONGEST_TITLE,
  SCREENSHOT_DEVICE,
} from './capture';

const STATES: (SeedOptions & { name: string; overline: string })[] = [
  { name: 'recurring', overline: '3 ready, 3 coming up', buildList: addSampleTasks },
  { name: 'recurring-empty', overline: 'Chores that come back' },
  {
    name: 'recurring-ready-never-done',
    overline: '2 ready',
    buildList(builder) {
      builder.addTask('Water plants every Sunday', { assignee: 'me' });
      builder.addTask('Change sheets 2 weeks after done');
    },
  },
  {
    name: 'recurring-coming-up',
    overline: '2 coming up',
    buildList(builder) {
      builder.completeTask(builder.addTask('Feed the fish every day', { isAlternating: true }));
      builder.completeTask(builder.addTask('Service the boiler yearly'), { actor: 'partner' });
    },
  },
  {
    name: 'recurring-longest',
    overline: '1 ready, 1 coming up',
    ...LONGEST_NAMES,
    buildList(builder) {
      const text = 'Task every 3 weeks on Mon, Tue, Wed, Thu, Sat and Sun';
      const options = { title: LONGEST_TITLE, isAlternating: true, ageMs: 9 * DAY_MS };
      builder.addTask(text, options);
      builder.completeTask(builder.addTask(text, options), { actor: 'partner' });
    },
  },
];

for (const { name, overline, ...seedOptions } of STATES) {
  test(name, async ({ openDevice }) => {
    const page = await openDevice(SCREENSHOT_DEVICE);
    await seedList(page, seedOptions);
    await openTab(page, 'Recurring');
    await expect(page.getByText(overline, { exact: true })).toBeVisible();
    await captureState(page, name);
    await captureOtherWidths(page, name);
  });
}

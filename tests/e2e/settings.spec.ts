import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { pairThroughInviteScreen } from '../support/browser/pairing';
import { addTask, getButton, openTab, test } from '../support/browser/preview';

/** Collects each color that the page's first heading has, from the start of the next launch. */
async function recordHeadingColors(page: Page) {
  const colors = new Set<string>();
  await page.exposeFunction('reportColor', (color: string) => void colors.add(color));
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const heading = document.querySelector('[role=heading]');
      if (heading) Reflect.get(window, 'reportColor')(getComputedStyle(heading).color);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  return colors;
}

test('a new display name reaches the partner live', async ({ openDevice }) => {
  const [mayaPage, samPage] = await Promise.all([openDevice(), openDevice()]);
  await pairThroughInviteScreen(mayaPage, samPage);
  await openTab(samPage, 'Settings');
  await openTab(mayaPage, 'Settings');

  await getButton(mayaPage, 'Display name, Maya').click();
  await mayaPage.getByRole('textbox', { name: 'Your name' }).fill('Maya Rose');
  await getButton(mayaPage, 'Save').click();

  await expect(samPage.getByText(/^Sharing with Maya Rose/)).toBeVisible();
});

test('the appearance survives a restart', async ({ openDevice }) => {
  const optionNames = ['My colour, Pink', 'Partner’s colour, Blue', 'Ocean theme', 'Dark'];
  const page = await openDevice({ path: '/settings' });
  for (const name of optionNames) await page.getByRole('radio', { name }).check();

  await page.reload();

  for (const name of optionNames) await expect(page.getByRole('radio', { name })).toBeChecked();
});

test('a launch draws only the chosen theme', async ({ openDevice }) => {
  const page = await openDevice({ path: '/settings' });
  for (const name of ['Ocean theme', 'Dark']) await page.getByRole('radio', { name }).check();
  const heading = page.getByRole('heading', { name: 'Settings' });
  const expectedColor = await heading.evaluate((element) => getComputedStyle(element).color);
  const drawnColors = await recordHeadingColors(page);

  await page.reload();

  await expect(heading).toBeVisible();
  await expect.poll(() => [...drawnColors]).toEqual([expectedColor]);
});

test('Export tasks produces a file that is safe to open in a spreadsheet', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await addTask(page, '=Crème brûlée 🎂');
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');

  await getButton(page, 'Export tasks').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\uFEFF"Title",.*\r\n"'=Crème brûlée 🎂","Open","Either"/);
});

test('every appearance option is a 48 px target on a 320 px screen', async ({ openDevice }) => {
  const page = await openDevice({ path: '/settings' });
  await page.setViewportSize({ width: 320, height: 640 });
  const options = page.getByRole('radio');
  await expect(options).toHaveCount(20);

  function getMinSidePx() {
    return options.evaluateAll((elements) =>
      Math.min(...elements.flatMap((element) => [element.clientWidth, element.clientHeight])),
    );
  }

  await expect.poll(getMinSidePx).toBeGreaterThanOrEqual(48);
});

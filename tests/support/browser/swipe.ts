import type { Page } from '@playwright/test';

import { getTaskRow } from './preview';

/** Presses the row of `title` and drags it by `distancePx`, without releasing it. */
export async function dragRow(page: Page, title: string, distancePx: number) {
  const row = getTaskRow(page, title);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distancePx, y + height / 2, { steps: 10 });
}

export async function swipeRow(page: Page, title: string, direction: 'left' | 'right') {
  await dragRow(page, title, direction === 'left' ? -150 : 140);
  await page.mouse.up();
}

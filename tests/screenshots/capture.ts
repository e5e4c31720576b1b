import type { Page } from '@playwright/test';

import { MAX_DISPLAY_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../src/domain/limits';
import type { DeviceOptions } from '../support/browser/preview';

const OUTPUT_DIRECTORY = 'screenshots';
const OTHER_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
/** Covers the longest entry animation. */
const ANIMATION_FRAME_COUNT = 24;

/** A device whose clock and answered prompts give the same picture on every run. */
export const SCREENSHOT_DEVICE = {
  startTime: new Date('2027-01-13T09:41:00Z'),
  preferences: { hasAnsweredNotificationPrompt: true, hasDismissedSaveSuggestion: true },
} satisfies DeviceOptions;

export const LONGEST_NAMES = {
  displayName: 'Maximiliana Wolfeschlegelsteinhausen'.slice(0, MAX_DISPLAY_NAME_LENGTH),
  partnerName: 'Bartholomeus Featherstonehaugh'.slice(0, MAX_DISPLAY_NAME_LENGTH),
};
export const LONGEST_TITLE = 'Ask the letting agent about the damp patch behind the wardrobe, '
  .repeat(4)
  .slice(0, MAX_TITLE_LENGTH)
  .trim();

async function waitForFrames(page: Page, frameCount: number) {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Writes `<name>-light.png` and `<name>-dark.png`. */
export async function captureState(page: Page, name: string) {
  await waitForFrames(page, ANIMATION_FRAME_COUNT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page, 3);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
  }
}

/** Like `captureState`, on the smallest and the largest phone, as `<name>-<width>-<mode>.png`. */
export async function captureOtherWidths(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  for (const otherViewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(otherViewport);
    await captureState(page, `${name}-${otherViewport.width}`);
  }
  await page.setViewportSize(viewport);
}

import { expect } from '@playwright/test';

import { getLinkOrigin, LOOPBACK_HOST } from '../../dev/endpoints';
import { test } from '../support/browser/preview';
import { captureOtherWidths, captureState } from './capture';

const PAGES = [
  { name: 'join', path: '/join/K7MQ4X', heading: 'You’re invited' },
  { name: 'sign-in', path: '/sign-in#state=1', heading: 'Almost there' },
  { name: 'privacy', path: '/privacy', heading: 'Privacy' },
  { name: 'not-found', path: '/join/K7M', heading: 'Nothing here' },
];

for (const { name, path, heading } of PAGES) {
  test(`the ${name} page`, async ({ openDevice }) => {
    const page = await openDevice({ path: `${getLinkOrigin(LOOPBACK_HOST)}${path}` });
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureState(page, `web-${name}`);
    await captureOtherWidths(page, `web-${name}`);
  });
}

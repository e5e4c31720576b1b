import type { Page } from '@playwright/test';

/** Gives `page` the status bar and home indicator insets of a 390 × 844 phone. Call before `goto`. */
export async function emulateSafeAreaInsets(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}

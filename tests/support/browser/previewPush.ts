import { expect, type Page } from '@playwright/test';

import { PREVIEW_PERMISSION_KEY } from '../../../dev/push/pushRecord';
import type { PermissionState } from '../../../src/services/notifications';
import { waitForMember } from './preview';

/** Resolves to the device's push token, once the server has it. */
export async function waitForPushToken(page: Page): Promise<string> {
  await expect.poll(async () => (await waitForMember(page)).pushSubscriptionId).not.toBeNull();
  return (await waitForMember(page)).pushSubscriptionId!;
}

/** Changes the permission as the system settings would, and returns to the app. */
export async function setPermission(page: Page, permission: PermissionState) {
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      document.dispatchEvent(new Event('visibilitychange'));
    },
    [PREVIEW_PERMISSION_KEY, permission] as const,
  );
}

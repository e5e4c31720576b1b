import { test as baseTest, expect, type Page } from '@playwright/test';

import { connectAdmin } from '../../../dev/adminConnection';
import { createListBuilder, type ListBuilder } from '../../../dev/sampleData/listBuilder';
import { writeMember, writeRecords } from '../../../dev/sampleData/serverRecords';
import type { Member } from '../../../src/domain/members/member';
import type { Preferences } from '../../../src/domain/preferences';
import { PREFERENCES_KEY } from '../../../src/store/persistence/persistence';
import { QUEUE_KEY } from '../../../src/store/persistence/queueStorage';
import { serializeValue } from '../../../src/store/persistence/storedValue';
import { emulateSafeAreaInsets } from './safeAreaInsets';

/** What the browser and the libraries log for an outage, a refused request or Reduce Motion. */
const EXPECTED_LOG_PATTERN =
  /Failed to load resource|(WebChannel|Rest)Connection RPC|Could not reach Cloud Firestore|Reduced motion setting/;

export interface DeviceOptions {
  path?: string;
  /** The time at which the device's clock starts. Defaults to the real time. */
  startTime?: Date;
  timeZone?: string;
  preferences?: Partial<Preferences>;
}

export type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

/** `openDevice` launches a fresh install in its own browser context. A console warning fails the test. */
export const test = baseTest.extend<{ openDevice: OpenDevice }>({
  openDevice: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];
    await provideFixture(async ({ path = '/', startTime, timeZone = 'UTC', preferences } = {}) => {
      const page = await (await browser.newContext({ timezoneId: timeZone })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !EXPECTED_LOG_PATTERN.test(message.text())) {
          consoleProblems.push(message.text());
        }
      });
      await emulateSafeAreaInsets(page);
      // Against `npm run dev`, a saved file would otherwise reload the page in mid-test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      if (startTime) await page.clock.setSystemTime(startTime);
      if (preferences) {
        const entry = [PREFERENCES_KEY, serializeValue(preferences)] as const;
        await page.addInitScript(([key, value]) => localStorage.setItem(key, value), entry);
      }
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(consoleProblems).toEqual([]);
  },
});

/** Returns the session and the PendingOp entries in the device's storage. */
export async function readStoredQueue(page: Page) {
  const text = await page.evaluate((key) => localStorage.getItem(key), QUEUE_KEY);
  return JSON.parse(text ?? '{}').data;
}

/** Resolves to the device's member, once the server has created it. */
export async function waitForMember(page: Page): Promise<Member> {
  await expect.poll(async () => (await readStoredQueue(page))?.session.member).toBeTruthy();
  return (await readStoredQueue(page)).session.member;
}

export interface SeedOptions {
  displayName?: string;
  /** Null for a solo list. */
  partnerName?: string | null;
  buildList?: (builder: ListBuilder) => void;
}

/** Gives the device's list names, a partner without a device, and tasks, through the Admin SDK. */
export async function seedList(page: Page, options: SeedOptions = {}) {
  const { displayName = 'Maya', partnerName = 'Sam', buildList } = options;
  const { firestore } = connectAdmin();
  const { id: memberId, listId } = await waitForMember(page);
  const nowMs = await page.evaluate(() => Date.now());
  await writeMember(firestore, { id: memberId, listId, displayName, joinedAt: nowMs });
  const partner =
    partnerName === null
      ? null
      : await writeMember(firestore, { listId, displayName: partnerName, joinedAt: nowMs });
  const ids = { listId, memberId, partnerId: partner?.id ?? null };
  const builder = createListBuilder({ ...ids, nowMs, timeZone: 'UTC' });
  buildList?.(builder);
  await writeRecords(firestore, builder.getRecords());
  if (partner) await page.getByRole('button', { name: 'Dismiss notice' }).click();
  return ids;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function addTask(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Add a task' }).fill(text);
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('textbox', { name: 'Add a task' }).blur();
}

/** Locates the row of the List or Recurring whose title is `title`. */
export function getTaskRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, assigned to` });
}

/** Taps the circle, which is hidden from the screen reader in favor of the row's Complete action. */
export async function completeTask(page: Page, title: string) {
  await page.getByLabel(`Complete ${title}`, { exact: true }).first().click();
}

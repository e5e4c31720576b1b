import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, MAILBOX_PORT } from './dev/endpoints';

const STATIC_PREVIEW_ADDRESS = `${LOOPBACK_HOST}:8090`;
const EXPORT_TIMEOUT_MS = 600_000;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const webServers = [
  {
    command: `npm run build:preview && serve dev/dist --single --no-clipboard --listen tcp://${STATIC_PREVIEW_ADDRESS}`,
    url: `http://${STATIC_PREVIEW_ADDRESS}`,
    timeout: EXPORT_TIMEOUT_MS,
  },
  { command: 'npm run smtp-sink', url: `http://${LOOPBACK_HOST}:${MAILBOX_PORT}` },
];

// PREVIEW_URL selects a preview that is already running, such as that of `npm run dev`.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  // Two browsers, the emulators and a test runner already fill two cores.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // Under load, the Firestore emulator can cancel a request because another client has closed.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  webServer: runningPreviewUrl ? [] : webServers,
  use: {
    baseURL: runningPreviewUrl ?? `http://${STATIC_PREVIEW_ADDRESS}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});

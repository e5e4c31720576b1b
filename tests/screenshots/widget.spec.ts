import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';
import { build } from 'esbuild';

import { createListBuilder, type ListBuilder } from '../../dev/sampleData/listBuilder';
import { addSampleTasks } from '../../dev/sampleData/sampleList';
import { DEFAULT_PROFILE } from '../../src/domain/members/member';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type WidgetFilter,
} from '../../src/domain/preferences';
import { createInitialListState, type ListState } from '../../src/store/listState';
import { updateSession } from '../../src/store/sessionTransitions';
import type { ColorScheme } from '../../src/theme/createTheme';
import pluginOptions from '../../src/widget/pluginOptions.json';
import { createWidgetModel } from '../../src/widget/widgetModel';
import { LONGEST_NAMES, LONGEST_TITLE, SCREENSHOT_DEVICE } from './capture';

const NOW_MS = SCREENSHOT_DEVICE.startTime.getTime();
const WALLPAPERS = {
  light: 'linear-gradient(170deg, #54639C, #B98A95)',
  dark: 'linear-gradient(170deg, #2B3356, #5C4149)',
};
const FIRST_INSTALL_STATE = createInitialListState({
  getNowMs: () => NOW_MS,
  getTimeZone: () => 'UTC',
  is24HourFormat: () => true,
});

interface Scene {
  state?: ListState;
  filter?: WidgetFilter;
  width?: number;
  height: number;
  fontScale?: number;
  preferences?: Partial<Preferences>;
}

function createState(
  buildList: (builder: ListBuilder) => void,
  { displayName, partnerName } = { displayName: 'Maya', partnerName: 'Sam' },
): ListState {
  const ids = { listId: 'list', memberId: 'maya', partnerId: 'sam' };
  const builder = createListBuilder({ ...ids, nowMs: NOW_MS, timeZone: 'UTC' });
  buildList(builder);
  const tasks = new Map(builder.getRecords().tasks.map((task) => [task.id, task]));
  const member = { ...DEFAULT_PROFILE, accountId: null, listId: ids.listId, joinedAt: NOW_MS };
  return updateSession(
    { ...FIRST_INSTALL_STATE, tasks },
    {
      member: { ...member, id: ids.memberId, displayName },
      partner: { ...member, id: ids.partnerId, displayName: partnerName },
    },
  );
}

const sampleState = createState(addSampleTasks);
const emptyState = createState(() => {});
const longTextState = createState((builder) => {
  for (let index = 0; index < 120; index++) builder.addTask(LONGEST_TITLE, { assignee: 'partner' });
}, LONGEST_NAMES);

const HOME_SCREENS: Record<string, Scene[]> = {
  filters: [{ height: 332 }, { height: 236, filter: 'mine' }, { height: 160, filter: 'theirs' }],
  sizes: [
    { width: 165, height: 200 },
    { width: 165, height: 200, filter: 'theirs' },
    { height: 110 },
    { height: 420, preferences: { themeIndex: 2, myColorIndex: 2, partnerColorIndex: 3 } },
  ],
  empty: [
    { height: 160, state: emptyState, filter: 'mine' },
    { height: 200, state: FIRST_INSTALL_STATE },
    { width: 165, height: 110, state: emptyState },
    { width: 165, height: 110, state: FIRST_INSTALL_STATE },
    {
      width: 165,
      height: 200,
      state: updateSession(emptyState, { partner: null }),
      filter: 'theirs',
    },
    { width: 165, height: 200, state: { ...emptyState, isLoadingList: true } },
  ],
  'long-text': [
    { height: 200, state: longTextState, filter: 'theirs' },
    { height: 332, fontScale: 2 },
    { width: 165, height: 200, state: longTextState, filter: 'theirs' },
    { width: 165, height: 200, state: FIRST_INSTALL_STATE, fontScale: 2 },
  ],
};

function createFontFace(fontPath: string) {
  const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: ${path.parse(fontPath).name}; src: url(${source}); }`;
}

function createModel(scene: Scene) {
  const { state = sampleState, filter = 'all', width = 350, height, fontScale = 1 } = scene;
  const preferences = {
    ...DEFAULT_PREFERENCES,
    ...scene.preferences,
    widgetFilters: { 1: filter },
  };
  return createWidgetModel(state, preferences, { widgetId: 1, size: { width, height, fontScale } });
}

let rendererScript: string;

test.beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'widgetRenderer.tsx')],
    bundle: true,
    write: false,
    globalName: 'widgetRenderer',
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    alias: { 'react-native': 'react-native-web' },
    // The library requires this module on Android only.
    external: ['*/NativeAndroidWidget'],
    define: { global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
  });
  rendererScript = outputFiles[0].text;
});

async function drawScenes(
  page: Page,
  scenes: Scene[],
  colorScheme: ColorScheme,
  background: string,
) {
  await page.setContent(`<!doctype html><meta name="viewport" content="width=device-width">
    <style>
      ${pluginOptions.fonts.map(createFontFace).join('')}
      html { min-height: 100%; background: ${background}; }
      body { display: flex; flex-wrap: wrap; gap: 20px; margin: 36px 20px; }
    </style>`);
  await page.addScriptTag({ content: rendererScript });
  await page.evaluate(
    async ([models, scheme]) => {
      document.body.innerHTML = models
        .map((model) => window.widgetRenderer.renderWidgetHtml(model, scheme))
        .join('');
      await Promise.all([...document.fonts].map((font) => font.load()));
    },
    [scenes.map(createModel), colorScheme] as const,
  );
  await expect(page.getByRole('figure')).toHaveCount(scenes.length);
}

for (const [name, scenes] of Object.entries(HOME_SCREENS)) {
  test(`widget ${name}`, async ({ page }) => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await drawScenes(page, scenes, colorScheme, WALLPAPERS[colorScheme]);
      await page.screenshot({ path: `screenshots/widget-${name}-${colorScheme}.png` });
    }
  });
}

// assets/widget-preview.png is a copy of this picture.
test('widget picker preview', async ({ page }) => {
  await drawScenes(page, [{ height: 332 }], 'light', 'transparent');
  await page
    .getByRole('figure')
    .screenshot({ path: 'screenshots/widget-preview.png', omitBackground: true });
});

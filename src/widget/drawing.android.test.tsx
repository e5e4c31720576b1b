import { PixelRatio } from 'react-native';

import type { ListBuilder } from '../../dev/sampleData/listBuilder';
import { createWidgetDevice } from '../../tests/support/devices/widgetDevice';
import {
  addWidget,
  flattenTree,
  getClickArea,
  getDrawing,
  getDrawnTitles,
  getDrawnValues,
  LARGE_SIZE,
  resizeWidget,
  WIDGET_ID,
} from '../../tests/support/fakes/fakeLauncher';
import type { Preferences } from '../domain/preferences';
import { MEMBER_COLORS } from '../theme/colors';
import { THEMES } from '../theme/palettes';
import pluginOptions from './pluginOptions.json';

const getFontScale = jest.spyOn(PixelRatio, 'getFontScale');

beforeEach(() => getFontScale.mockReturnValue(1));

function addSevenTasks(builder: ListBuilder) {
  for (let index = 1; index <= 7; index++) builder.addTask(`Task ${index}`);
}

async function addWidgetWith(preferences: Partial<Preferences>, deviceOptions = {}) {
  const { client } = await createWidgetDevice(deviceOptions);
  await client.loadStoredData();
  client.preferencesStore.setState(preferences);
  await addWidget();
}

describe('filters', () => {
  test.each([
    ['all', 'All tasks', ['Water plants', 'Return the parcel', 'Buy milk']],
    ['mine', 'Mine', ['Water plants', 'Buy milk']],
    ['theirs', 'Sam’s', ['Return the parcel']],
  ] as const)('lists the tasks of "%s" under %s', async (filter, heading, expectedTitles) => {
    await addWidgetWith({ widgetFilters: { [WIDGET_ID]: filter } });

    expect(getDrawnValues('text').slice(0, 2)).toEqual([heading, String(expectedTitles.length)]);
    expect(getDrawnTitles()).toEqual(expectedTitles);
  });

  test('gives each placed widget its own filter', async () => {
    await addWidgetWith({ widgetFilters: { [WIDGET_ID]: 'mine', 2: 'theirs' } });

    await addWidget(LARGE_SIZE, 2);

    expect(getDrawnTitles(WIDGET_ID)).toEqual(['Water plants', 'Buy milk']);
    expect(getDrawnTitles(2)).toEqual(['Return the parcel']);
  });
});

describe('sizes', () => {
  test.each([
    { width: 160, height: 110, fontScale: 1, rowCount: 1, lastText: '6 more' },
    { width: 160, height: 200, fontScale: 1, rowCount: 2, lastText: '5 more' },
    { width: 350, height: 324, fontScale: 1, rowCount: 5, lastText: '2 more' },
    { width: 350, height: 324, fontScale: 2, rowCount: 3, lastText: '4 more' },
    { width: 350, height: 395, fontScale: 1, rowCount: 6, lastText: '1 more' },
    { width: 350, height: 396, fontScale: 1, rowCount: 7, lastText: 'Task 7' },
  ])(
    'fits $rowCount of 7 rows in $width × $height dp at font scale $fontScale',
    async ({ width, height, fontScale, rowCount, lastText }) => {
      getFontScale.mockReturnValue(fontScale);
      await createWidgetDevice({ buildList: addSevenTasks });

      await addWidget({ width, height });

      expect(getDrawnTitles()).toHaveLength(rowCount);
      expect(getDrawnValues('text').at(-1)).toBe(lastText);
    },
  );

  test('redraws after a resize', async () => {
    await addWidgetWith({}, { buildList: addSevenTasks });

    await resizeWidget({ width: 350, height: 200 });

    expect(getDrawnTitles()).toEqual(['Task 1', 'Task 2']);
  });
});

describe('states', () => {
  test.each(['all', 'mine', 'theirs'] as const)(
    'shows "All done" when "%s" is empty',
    async (filter) => {
      await addWidgetWith({ widgetFilters: { [WIDGET_ID]: filter } }, { buildList: () => {} });

      expect(getDrawnValues('text').at(-1)).toBe('All done');
    },
  );

  test('explains an empty "theirs" on a solo list', async () => {
    await addWidgetWith({ widgetFilters: { [WIDGET_ID]: 'theirs' } }, { hasPartner: false });

    expect(getDrawnValues('text')).toEqual(['Theirs', 'No partner yet']);
  });

  test('offers to open the app before the first launch', async () => {
    await addWidgetWith({}, { hasLaunched: false });

    expect(getDrawnValues('text')).toEqual(['Eitherway', 'Tap to start your list']);
    expect(getClickArea('Open Eitherway to start your list').clickAction).toBe('OPEN_APP');
  });
});

describe('appearance', () => {
  const { light, dark } = THEMES[3];

  test.each([
    ['system', light.surface, dark.surface],
    ['light', light.surface, undefined],
    ['dark', dark.surface, undefined],
  ] as const)('draws the chosen theme in %s mode', async (mode, expectedDefault, expectedNight) => {
    await addWidgetWith({ themeIndex: 3, mode });

    expect(getDrawing().light.props.backgroundColor).toBe(expectedDefault);
    expect(getDrawing().dark?.props.backgroundColor).toBe(expectedNight);
  });

  test.each([
    ['M', 2],
    ['S', 5],
  ])('draws the initial %s on the chosen color %i', async (initial, colorIndex) => {
    await addWidgetWith({ myColorIndex: 2, partnerColorIndex: 5 });

    const avatar = flattenTree(getDrawing().light).find(
      (node) => node.children?.[0]?.props.text === initial,
    );
    expect(avatar?.props.backgroundColor).toBe(MEMBER_COLORS[colorIndex].light);
  });

  test('uses exactly the fonts that the plugin bundles', async () => {
    await addWidgetWith({});

    const bundledFamilies = pluginOptions.fonts.map((path) => /(\w+)\.ttf$/.exec(path)?.[1]);
    expect(new Set(getDrawnValues('fontFamily'))).toEqual(new Set(bundledFamilies));
  });
});

describe('click areas', () => {
  test('labels every area for TalkBack', async () => {
    await createWidgetDevice();

    await addWidget({ width: 350, height: 190 });

    expect(getDrawnValues('accessibilityLabel')).toEqual([
      'Eitherway, All tasks, 3 tasks',
      'Add a task',
      'Complete Water plants',
      'Water plants, assigned to you',
      'Complete Return the parcel',
      'Return the parcel, assigned to Sam',
      'Show 1 more task',
    ]);
  });

  test('has one area outside the list, so that none cancels another', async () => {
    await addWidgetWith({});

    const nodes = flattenTree(getDrawing().light);
    const listNodes = nodes.filter((node) => node.type === 'ListWidget').flatMap(flattenTree);
    expect(
      nodes.filter((node) => node.props.clickAction && !listNodes.includes(node)),
    ).toHaveLength(1);
  });
});

import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { MEMBER_COLORS, PROVIDER_BUTTON_COLORS } from './colors';
import { createTheme, type ColorName } from './createTheme';
import { THEMES } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const BASE_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceVariant'];

type BackgroundsByForeground = [foreground: ColorName, backgrounds: ColorName[]][];

const TEXT_PAIRS: BackgroundsByForeground = [
  ['textPrimary', [...BASE_BACKGROUNDS, 'accentContainer']],
  ['textSecondary', [...BASE_BACKGROUNDS, 'accentContainer']],
  ['accent', [...BASE_BACKGROUNDS, 'accentContainer']],
  ['onAccent', ['accent']],
  ['onInverseSurface', ['inverseSurface']],
  ['inverseAccent', ['inverseSurface']],
  ['danger', ['background', 'surface', 'dangerContainer']],
  ['warning', ['background', 'surface', 'warningContainer']],
  ['success', ['background', 'surface']],
  ['onStatus', ['success', 'danger']],
];

/** Returns the WCAG 2 relative luminance of `hexColor`. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findFailingPairs(
  colors: Record<ColorName, string>,
  pairs: BackgroundsByForeground,
  minRatio: number,
) {
  return pairs.flatMap(([foreground, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(colors[foreground], colors[background]) < minRatio)
      .map(
        (background) =>
          `${foreground} ${colors[foreground]} on ${background} ${colors[background]}`,
      ),
  );
}

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('computes the WCAG ratio of %s on white as %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each(COLOR_SCHEMES)('%s mode', (colorScheme) => {
  describe.each(THEMES.map(({ name }, themeIndex) => ({ name, themeIndex })))(
    '$name',
    ({ themeIndex }) => {
      const preferences = { ...DEFAULT_PREFERENCES, themeIndex };
      const { colors } = createTheme(preferences, colorScheme);

      function findFailingMemberPairs(pairs: BackgroundsByForeground, minRatio: number) {
        return MEMBER_COLORS.flatMap((memberColor) =>
          findFailingPairs({ ...colors, me: memberColor[colorScheme] }, pairs, minRatio),
        );
      }

      test('text reaches 4.5:1', () => {
        expect(findFailingPairs(colors, TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
      });

      test('outlines reach 3:1', () => {
        expect(
          findFailingPairs(colors, [['outline', BASE_BACKGROUNDS]], MIN_GRAPHIC_CONTRAST),
        ).toEqual([]);
      });

      test('every swatch reaches 3:1', () => {
        expect(findFailingMemberPairs([['me', BASE_BACKGROUNDS]], MIN_GRAPHIC_CONTRAST)).toEqual(
          [],
        );
      });

      test('text on every swatch reaches 4.5:1', () => {
        expect(findFailingMemberPairs([['onMemberColor', ['me']]], MIN_TEXT_CONTRAST)).toEqual([]);
      });
    },
  );

  test.each(['apple', 'google'] as const)('the %s button label reaches 4.5:1', (provider) => {
    const { text, background } = PROVIDER_BUTTON_COLORS[provider][colorScheme];
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

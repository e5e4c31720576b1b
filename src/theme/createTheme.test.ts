import { createTheme } from './createTheme';

const PREFERENCES = { themeIndex: 1, myColorIndex: 4, partnerColorIndex: 5 };

test.each([
  ['light', { accent: '#006D42', me: '#36810C', partner: '#944DD3' }],
  ['dark', { accent: '#7FC79E', me: '#81CB67', partner: '#CA9BFF' }],
] as const)('resolves the preferred colors in %s mode', (colorScheme, expectedColors) => {
  expect(createTheme(PREFERENCES, colorScheme).colors).toMatchObject(expectedColors);
});

test('tints the floating shadow with the text color in light mode', () => {
  expect(createTheme(PREFERENCES, 'light').shadows.floating.boxShadow).toBe('0 8px 24px #0928191f');
});

test('replaces the floating shadow with a border in dark mode', () => {
  expect(createTheme(PREFERENCES, 'dark').shadows.floating.boxShadow).toBe('0 0 0 1px #253227');
});

test('rejects an index that is out of range', () => {
  expect(() => createTheme({ ...PREFERENCES, themeIndex: 5 }, 'light')).toThrow('themeIndex 5');
});

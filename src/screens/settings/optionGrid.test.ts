import { getColumnCount } from './optionGrid';

test.each([
  [6, 48, 430, 6],
  [6, 48, 344, 6],
  [6, 48, 343, 3],
  [6, 48, 320, 3],
  [5, 56, 360, 5],
  [5, 56, 320, 3],
  [5, 112, 320, 2],
  [5, 400, 320, 1],
])(
  'lays out %d options of %d px in a %d px window as %d columns',
  (optionCount, minColumnWidthPx, windowWidthPx, expectedCount) => {
    expect(getColumnCount(optionCount, minColumnWidthPx, windowWidthPx)).toBe(expectedCount);
  },
);

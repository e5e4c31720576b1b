import { getColumnCount } from './optionGrid';

test.each([
  [6, 48, 430, 6],
  [6, 48, 344, 6],
  [6, 48, 343, 3],
  [6, 48, 320, 3],
  [5, 52, 320, 5],
  [5, 104, 390, 3],
  [5, 104, 320, 2],
  [5, 400, 320, 1],
])(
  'lays out %d options of %d px in a %d px window as %d columns',
  (optionCount, minColumnWidthPx, windowWidthPx, expectedCount) => {
    expect(getColumnCount(optionCount, minColumnWidthPx, windowWidthPx)).toBe(expectedCount);
  },
);

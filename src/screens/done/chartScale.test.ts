import fc from 'fast-check';

import {
  BAR_HEIGHT_PX,
  getSegmentHeightPx,
  MIN_SEGMENT_HEIGHT_PX,
  SEGMENT_GAP_PX,
} from './chartScale';

test('fits any three counts into a bar', () => {
  const countArbitrary = fc.integer({ min: 1, max: 10_000 });
  fc.assert(
    fc.property(fc.tuple(countArbitrary, countArbitrary, countArbitrary), (counts) => {
      const totalCount = counts[0] + counts[1] + counts[2];
      const heightPx = counts.reduce(
        (sumPx, count) => sumPx + getSegmentHeightPx(count, totalCount),
        2 * SEGMENT_GAP_PX,
      );
      expect(heightPx).toBeLessThanOrEqual(BAR_HEIGHT_PX);
    }),
    { seed: 1 },
  );
});

test('keeps one task visible beside a thousand', () => {
  expect(getSegmentHeightPx(1, 1000)).toBe(MIN_SEGMENT_HEIGHT_PX);
});

test('draws the only task of a week as a short segment', () => {
  expect(getSegmentHeightPx(1, 1)).toBeLessThan(BAR_HEIGHT_PX / 3);
});

export const BAR_HEIGHT_PX = 56;
export const SEGMENT_GAP_PX = 2;
export const MIN_SEGMENT_HEIGHT_PX = 3;

/** One each for the member, the partner and former members. */
const MAX_SEGMENT_COUNT = 3;
/** The smallest count that fills a bar, so that a single task does not. */
const MIN_FULL_SCALE_COUNT = 4;
const SCALABLE_HEIGHT_PX =
  BAR_HEIGHT_PX -
  MAX_SEGMENT_COUNT * MIN_SEGMENT_HEIGHT_PX -
  (MAX_SEGMENT_COUNT - 1) * SEGMENT_GAP_PX;

/** Returns the height of a segment of `count` tasks, where the busiest day has `maxDayCount`. */
export function getSegmentHeightPx(count: number, maxDayCount: number): number {
  const fraction = count / Math.max(maxDayCount, MIN_FULL_SCALE_COUNT);
  return MIN_SEGMENT_HEIGHT_PX + Math.floor(fraction * SCALABLE_HEIGHT_PX);
}

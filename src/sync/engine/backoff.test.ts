import { advanceClock } from '../../../tests/support/devices/syncDevice';
import { SECOND_MS } from '../../domain/dates/time';
import { createBackoff, getRetryDelayMs } from './backoff';

test('doubles the delay from 2 s up to 300 s', () => {
  const attemptCounts = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 5000];

  const delaysInSeconds = attemptCounts.map((count) => getRetryDelayMs(count) / SECOND_MS);

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 300]);
});

test('replaces a scheduled retry with the next one', async () => {
  const retry = jest.fn();
  const backoff = createBackoff(retry);

  backoff.scheduleRetry();
  backoff.scheduleRetry();
  await advanceClock(4 * SECOND_MS);

  expect(retry).toHaveBeenCalledTimes(1);
});

test('cancels a scheduled retry on reset', () => {
  const backoff = createBackoff(jest.fn());
  backoff.scheduleRetry();

  backoff.resetDelay();

  expect(backoff.isWaiting()).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('returns to the first delay on reset', async () => {
  const retry = jest.fn();
  const backoff = createBackoff(retry);
  backoff.scheduleRetry();
  backoff.resetDelay();

  backoff.scheduleRetry();
  await advanceClock(2 * SECOND_MS);

  expect(retry).toHaveBeenCalledTimes(1);
});

import { getMsUntilNextDay } from '../domain/localDate';
import type { Unsubscribe } from '../services/platform';
import type { SyncServices } from '../services/services';
import { evictHistory } from '../store/cacheTransitions';
import { readCalendar, type ListStore } from '../store/listState';

/** Keeps `today` and `timeZone` current, at midnight and on foreground, and evicts old history. */
export function watchCalendar(store: ListStore, { clock, lifecycle }: SyncServices): Unsubscribe {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function updateCalendar(): void {
    const nowMs = clock.getNowMs();
    const calendar = readCalendar(clock);
    store.setState((state) => evictHistory({ ...state, ...calendar }, nowMs));
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(updateCalendar, getMsUntilNextDay(nowMs, calendar.timeZone));
  }

  updateCalendar();
  const unsubscribe = lifecycle.subscribeToForeground(updateCalendar);
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}

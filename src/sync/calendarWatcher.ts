import { getMsUntilNextDay } from '../domain/dates/localDate';
import { MINUTE_MS } from '../domain/dates/time';
import type { TimeoutHandle, Unsubscribe } from '../services/platform';
import type { SyncServices } from '../services/services';
import { evictHistory } from '../store/cacheTransitions';
import { readCalendar, type ListStore } from '../store/listState';

/** `Clock` has no event for a change of the time zone or the system time. */
const POLL_INTERVAL_MS = MINUTE_MS;

/** Keeps `today` and `timeZone` current, and evicts old history at launch and on each new day. */
export function watchCalendar(store: ListStore, { clock, lifecycle }: SyncServices): Unsubscribe {
  let timer: TimeoutHandle | undefined;

  function updateCalendar(): void {
    store.setState((state) => evictHistory({ ...state, ...readCalendar(clock) }, clock.getNowMs()));
  }

  function pollCalendar(): void {
    const { today, timeZone } = readCalendar(clock);
    const state = store.getState();
    if (today !== state.today || timeZone !== state.timeZone) updateCalendar();
    const delayMs = Math.min(getMsUntilNextDay(clock.getNowMs(), timeZone), POLL_INTERVAL_MS);
    clearTimeout(timer);
    timer = setTimeout(pollCalendar, delayMs);
  }

  updateCalendar();
  pollCalendar();
  const unsubscribe = lifecycle.subscribeToForeground(pollCalendar);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

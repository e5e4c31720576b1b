import { useEffect } from 'react';

import type { TimeoutHandle } from '../services/platform';
import { useFeedbackStore } from './useApp';

/** Dismisses each snackbar after its duration, whichever screen is showing by then. */
export function useSnackbarTimeouts(): void {
  const feedbackStore = useFeedbackStore();
  useEffect(() => {
    const timersByKind = new Map<string, TimeoutHandle>();
    const unsubscribe = feedbackStore.subscribe(({ snackbars, actions }, previousState) => {
      for (const entry of snackbars) {
        if (entry.durationMs === null || previousState.snackbars.includes(entry)) continue;
        clearTimeout(timersByKind.get(entry.kind));
        timersByKind.set(
          entry.kind,
          setTimeout(() => actions.dismissSnackbar(entry.id), entry.durationMs),
        );
      }
    });
    return () => {
      unsubscribe();
      for (const timer of timersByKind.values()) clearTimeout(timer);
    };
  }, [feedbackStore]);
}

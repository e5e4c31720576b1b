import { useEffect } from 'react';

import { DEFAULT_SNACKBAR_DURATION_MS } from '../store/feedbackStore';
import { useFeedbackStore, useServices } from './useApp';

/** Copies the system's screen reader status and timeout setting into the feedback store. */
export function useScreenReaderSettings(): void {
  const { screenReader } = useServices();
  const feedbackStore = useFeedbackStore();
  useEffect(
    () =>
      screenReader.subscribeToStatus((isScreenReaderEnabled) => {
        feedbackStore.setState({ isScreenReaderEnabled });
        void screenReader
          .getRecommendedTimeoutMs(DEFAULT_SNACKBAR_DURATION_MS)
          .then((snackbarDurationMs) => feedbackStore.setState({ snackbarDurationMs }));
      }),
    [screenReader, feedbackStore],
  );
}

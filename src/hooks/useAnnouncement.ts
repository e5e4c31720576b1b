import { useEffect } from 'react';

import { useFeedback } from './useApp';

/** Speaks `text` through the screen reader when it appears or changes. */
export function useAnnouncement(text: string): void {
  const feedback = useFeedback();
  useEffect(() => feedback.announceText(text), [feedback, text]);
}

import { AccessibilityInfo } from 'react-native';

import type { Unsubscribe } from '../platform';
import type { ScreenReader } from '../screenReader';

function subscribeToStatus(handler: (isEnabled: boolean) => void): Unsubscribe {
  // The initial status arrives asynchronously; a change or an unsubscribe before then supersedes it.
  let shouldEmitInitialStatus = true;
  void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
    if (shouldEmitInitialStatus) handler(isEnabled);
  });
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', (isEnabled) => {
    shouldEmitInitialStatus = false;
    handler(isEnabled);
  });

  return () => {
    shouldEmitInitialStatus = false;
    subscription.remove();
  };
}

export const deviceScreenReader: ScreenReader = {
  subscribeToStatus,
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  getRecommendedTimeoutMs: (defaultTimeoutMs) =>
    AccessibilityInfo.getRecommendedTimeoutMillis(defaultTimeoutMs),
};

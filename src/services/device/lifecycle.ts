import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Lifecycle, Unsubscribe } from '../platform';

function subscribeToNetwork(handler: (isConnected: boolean) => void): Unsubscribe {
  let lastValue: boolean | undefined;
  return NetInfo.addEventListener((state) => {
    // An unknown state (null) counts as connected, so that sync is attempted.
    const isConnected = state.isConnected !== false;
    // NetInfo also emits changes of detail, such as the signal strength.
    if (isConnected === lastValue) return;
    lastValue = isConnected;
    handler(isConnected);
  });
}

/** Ignores a return from iOS's `inactive` state alone, in which the app kept running. */
function subscribeToForeground(handler: () => void): Unsubscribe {
  let isInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      isInBackground = true;
    } else if (state === 'active' && isInBackground) {
      isInBackground = false;
      handler();
    }
  });
  return () => subscription.remove();
}

export function createLifecycle(): Lifecycle {
  // The reachability probe would poll a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribeToNetwork, subscribeToForeground };
}

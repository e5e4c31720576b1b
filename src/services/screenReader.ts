import type { View } from 'react-native';

import type { Unsubscribe } from './platform';

export interface ScreenReader {
  /** Emits whether TalkBack or VoiceOver is on, and then every change. */
  subscribeToStatus(handler: (isEnabled: boolean) => void): Unsubscribe;
  moveFocus(view: View): void;
  /** Returns `defaultTimeoutMs`, extended by Android's "Time to take action" setting. */
  getRecommendedTimeoutMs(defaultTimeoutMs: number): Promise<number>;
}

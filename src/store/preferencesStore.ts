import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(): PreferencesStore {
  return createStore(() => DEFAULT_PREFERENCES);
}

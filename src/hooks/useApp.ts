import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '../domain/preferences';
import type { Services } from '../services/services';
import type { FeedbackActions, FeedbackState, FeedbackStore } from '../store/feedbackStore';
import type { ListState } from '../store/listState';
import type { Client } from '../sync/client';
import type { NotificationController } from '../sync/notifications/notificationController';

export interface AppDependencies {
  services: Services;
  client: Client;
  feedbackStore: FeedbackStore;
  notifications: NotificationController;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (dependencies === null) throw new Error('AppContext has no provider above this component');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useClient(): Client {
  return useDependencies().client;
}

export function useNotifications(): NotificationController {
  return useDependencies().notifications;
}

export function useFeedbackStore(): FeedbackStore {
  return useDependencies().feedbackStore;
}

/** `selector` must return a stable value: a field, a primitive or a memoized result. */
export function useListState<Value>(selector: (state: ListState) => Value): Value {
  return useStore(useClient().listStore, selector);
}

export function usePreferences(): Preferences {
  return useStore(useClient().preferencesStore);
}

export function useFeedbackState<Value>(selector: (state: FeedbackState) => Value): Value {
  return useStore(useFeedbackStore(), selector);
}

export function useFeedback(): FeedbackActions {
  return useFeedbackState((state) => state.actions);
}

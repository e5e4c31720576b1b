import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationServices, PermissionState } from '../../services/notifications';
import type { SyncServices } from '../../services/services';
import type { Client } from '../client';
import { startReminderWorker, type ReminderWorker } from './reminderWorker';

/** Holds null until the system has answered. */
type PermissionStore = StoreApi<PermissionState | null>;

export interface NotificationContext {
  client: Client;
  services: NotificationServices & SyncServices;
  permissionStore: PermissionStore;
}

/** The permission state and the daily reminder, without React. No method rejects. */
export interface NotificationController {
  permissionStore: PermissionStore;
  /** Starts the client, then keeps the permission state and the reminders current. Idempotent. */
  start(): Promise<void>;
  /** Shows the system dialog, unless it has been shown before. */
  requestPermission(): Promise<void>;
  /** Resolves when the reminders match the list. A background task awaits it before it ends. */
  flushReminders(): Promise<void>;
}

export function createNotificationController(
  client: Client,
  services: NotificationContext['services'],
): NotificationController {
  const { push, lifecycle, crashReporter } = services;
  const permissionStore: PermissionStore = createStore<PermissionState | null>(() => null);
  let reminderWorker: ReminderWorker | null = null;
  let startup: Promise<void> | null = null;

  function storePermission(request: Promise<PermissionState>): Promise<void> {
    return request.then((state) => permissionStore.setState(state), crashReporter.reportError);
  }

  async function startWorkers(): Promise<void> {
    await Promise.all([client.start(), storePermission(push.getPermission())]);
    lifecycle.subscribeToForeground(() => void storePermission(push.getPermission()));
    reminderWorker = startReminderWorker({ client, services, permissionStore });
  }

  function startController(): Promise<void> {
    startup ??= startWorkers().catch((error: unknown) => {
      startup = null;
      crashReporter.reportError(error);
    });
    return startup;
  }

  return {
    permissionStore,
    start: startController,
    async requestPermission() {
      if (permissionStore.getState() !== 'undetermined') return;
      await storePermission(push.requestPermission());
    },
    async flushReminders() {
      await startController();
      await reminderWorker?.flushReminders();
    },
  };
}

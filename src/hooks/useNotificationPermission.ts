import { useStore } from 'zustand';

import type { PermissionState } from '../services/notifications';
import { useNotifications } from './useApp';

/** Returns null until the system has answered. It is read again on each return to the app. */
export function useNotificationPermission(): PermissionState | null {
  return useStore(useNotifications().permissionStore);
}

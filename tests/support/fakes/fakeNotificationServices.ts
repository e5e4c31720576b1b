import type { NotificationPayload } from '../../../src/domain/notifications/notificationPayload';
import type {
  PermissionState,
  PushSubscription,
  ReceivedNotification,
} from '../../../src/services/notifications';

const FAKE_SUBSCRIPTION: PushSubscription = { id: 'token-1', platform: 'android' };

function createEmitter<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    emitValue: (value: Value) => handlers.forEach((handler) => handler(value)),
    addHandler: jest.fn((handler: (value: Value) => void) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    }),
  };
}

/** Jest mocks for a phone that has granted the permission. The `emit` methods act as the system. */
export function createFakeNotificationServices() {
  const tokens = createEmitter<PushSubscription>();
  const arrivals = createEmitter<ReceivedNotification>();
  const taps = createEmitter<NotificationPayload>();
  let widgetHandler = async () => {};
  return {
    push: {
      register: jest.fn(async () => FAKE_SUBSCRIPTION),
      unregister: jest.fn(async () => {}),
      onTokenChange: tokens.addHandler,
      onReceive: arrivals.addHandler,
      onTap: taps.addHandler,
      onWidgetRefresh: jest.fn(async (handler: () => Promise<void>) => {
        widgetHandler = handler;
      }),
      getPermission: jest.fn(async (): Promise<PermissionState> => 'granted'),
      requestPermission: jest.fn(async (): Promise<PermissionState> => 'granted'),
      openSystemSettings: jest.fn(async () => {}),
      emitToken: tokens.emitValue,
      emitNotification: arrivals.emitValue,
      emitTap: taps.emitValue,
      emitWidgetRefresh: () => widgetHandler(),
    },
    reminders: { setReminders: jest.fn(async (_timesMs: readonly number[]) => {}) },
  };
}

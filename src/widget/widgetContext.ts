import type { SyncServices } from '../services/services';
import type { Client } from '../sync/client';
import type { NotificationController } from '../sync/notifications/notificationController';
import type { PlacedWidget, WidgetModel } from './widgetModel';

/** The part of Android that the widget logic uses. Without it, that logic runs in plain Node. */
export interface WidgetHost {
  getPlacedWidgets(): Promise<PlacedWidget[]>;
  drawWidget(widgetId: number, model: WidgetModel): Promise<void>;
  isAppInForeground(): boolean;
  /** Calls `handler` each time the app leaves the foreground. */
  onAppBackground(handler: () => void): void;
}

export interface WidgetContext {
  client: Client;
  services: SyncServices;
  notifications: Pick<NotificationController, 'flushReminders'>;
  host: WidgetHost;
}

import type { DeviceServices } from '../../src/services/device/createDeviceServices';
import { deviceSharing } from '../../src/services/device/sharing';
import type { Lifecycle, SharedFile, Unsubscribe } from '../../src/services/platform';
import './preview.css';

function doNothing(): void {}

/** NetInfo listens to `navigator.connection` in Chromium, which misses emulated offline mode. */
const browserLifecycle: Lifecycle = {
  subscribeToNetwork(handler: (isConnected: boolean) => void): Unsubscribe {
    const controller = new AbortController();
    window.addEventListener('online', () => handler(true), { signal: controller.signal });
    window.addEventListener('offline', () => handler(false), { signal: controller.signal });
    handler(navigator.onLine);
    return () => controller.abort();
  },

  subscribeToForeground(handler: () => void): Unsubscribe {
    function emitIfVisible(): void {
      if (document.visibilityState === 'visible') handler();
    }
    document.addEventListener('visibilitychange', emitIfVisible);
    return () => document.removeEventListener('visibilitychange', emitIfVisible);
  },
};

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Stand-ins for the device services that the browser preview lacks. */
export const browserServices: Partial<DeviceServices> = {
  lifecycle: browserLifecycle,
  haptics: { playSuccess: doNothing, playLightImpact: doNothing },
  // There is no share sheet: text goes to the clipboard, and a file is downloaded.
  sharing: { ...deviceSharing, shareText: deviceSharing.copyText, shareFile: downloadFile },
  screenReader: {
    // react-native-web always reports that a screen reader is on.
    subscribeToStatus(handler: (isEnabled: boolean) => void): Unsubscribe {
      handler(false);
      return doNothing;
    },
    moveFocus: (view) => view.focus(),
    getRecommendedTimeoutMs: (defaultTimeoutMs) => Promise.resolve(defaultTimeoutMs),
  },
};

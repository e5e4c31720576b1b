import type { Services } from '../../../src/services/services';
import { createFakeAccountServices } from './fakeAccountServices';
import type { FakeDevice } from './fakeDevice';
import { createFakeNotificationServices } from './fakeNotificationServices';

/** Extends the sync services of `device` with a Jest mock for each remaining service. */
export function createFakeServices(device: FakeDevice, { isScreenReaderEnabled = false } = {}) {
  return {
    ...device.services,
    ...createFakeAccountServices(device),
    ...createFakeNotificationServices(),
    config: { version: '1.0.0', linkOrigin: 'https://eitherway.example' },
    haptics: { playSuccess: jest.fn(), playLightImpact: jest.fn() },
    sharing: {
      copyText: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      openWebPage: jest.fn().mockResolvedValue(undefined),
    },
    screenReader: {
      subscribeToStatus(handler) {
        handler(isScreenReaderEnabled);
        return () => {};
      },
      moveFocus: jest.fn(),
      getRecommendedTimeoutMs: async (defaultTimeoutMs) => defaultTimeoutMs,
    },
  } satisfies Services;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { deviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { deviceScreenReader } from './screenReader';
import { deviceSharing } from './sharing';

export type DeviceServices = Pick<
  Services,
  'storage' | 'clock' | 'lifecycle' | 'createId' | 'haptics' | 'sharing' | 'screenReader'
>;

/** Returns the services that need only the phone, which both entry points use. */
export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    clock: deviceClock,
    lifecycle: createLifecycle(),
    createId: randomUUID,
    haptics: deviceHaptics,
    sharing: deviceSharing,
    screenReader: deviceScreenReader,
  };
}

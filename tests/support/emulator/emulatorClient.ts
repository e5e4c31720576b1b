import { setLogLevel } from 'firebase/firestore';

import { createEmulatorDevice, pairDevices, type EmulatorDevice } from './emulatorDevice';

const openDevices: EmulatorDevice[] = [];

// The SDK logs each outage and refusal that a test causes. Faults appear in `reportedErrors`.
setLogLevel('silent');

afterEach(() => Promise.all(openDevices.splice(0).map((device) => device.close())));

/** Creates a fresh install that has not been started. It is closed after the current test. */
export async function installClient(): Promise<EmulatorDevice> {
  const device = await createEmulatorDevice();
  openDevices.push(device);
  return device;
}

/** Starts a fresh install, and waits for its anonymous member and solo list. */
export async function startClient(displayName?: string): Promise<EmulatorDevice> {
  const device = await installClient();
  await device.client.start();
  if (displayName) device.client.updateProfile({ displayName });
  await device.waitUntilSynced();
  return device;
}

/** Starts the devices of Maya and of Sam, who has joined her list. */
export async function startPairedClients(): Promise<[EmulatorDevice, EmulatorDevice]> {
  const devices = await Promise.all([startClient('Maya'), startClient('Sam')]);
  await pairDevices(...devices);
  return devices;
}

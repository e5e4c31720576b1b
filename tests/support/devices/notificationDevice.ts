import { createClient } from '../../../src/sync/client';
import { createNotificationController } from '../../../src/sync/notifications/notificationController';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeNotificationServices } from '../fakes/fakeNotificationServices';
import { createFakeServer } from '../fakes/fakeServer';

/** Maya's phone on a solo list, with its notification controller and no screen. Nothing is started. */
export function createNotificationDevice() {
  const server = createFakeServer();
  const device = createFakeDevice(server, 'maya');
  const services = { ...device.services, ...createFakeNotificationServices() };
  const client = createClient(services);
  const controller = createNotificationController(client, services);
  const { permissionStore } = controller;
  return { server, device, services, client, controller, permissionStore };
}

import { advanceClock, launchPair } from '../../../tests/support/devices/syncDevice';
import { MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { DISCONNECT_GRACE_MS } from './listenerWorkers';

async function launchDisconnectedDevice() {
  const { maya } = await launchPair();
  const reconnectSpy = jest.spyOn(maya.services.database, 'reconnect');
  maya.network.setServerReachable(false);
  await advanceClock(DISCONNECT_GRACE_MS);
  return { maya, reconnectSpy };
}

test('reopens a connection that stays silent', async () => {
  const { reconnectSpy } = await launchDisconnectedDevice();

  await advanceClock(2 * SECOND_MS);

  expect(reconnectSpy).toHaveBeenCalledTimes(1);
});

test('leaves a recovered connection open', async () => {
  const { maya, reconnectSpy } = await launchDisconnectedDevice();

  maya.network.setServerReachable(true);
  await advanceClock(MINUTE_MS);

  expect(reconnectSpy).not.toHaveBeenCalled();
});

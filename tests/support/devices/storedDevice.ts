import { getRecordKey } from '../../../src/store/persistence/cacheStorage';
import { QUEUE_KEY } from '../../../src/store/persistence/queueStorage';
import { advanceClock, launchPair, type SyncDevice } from './syncDevice';

export function readStoredQueue(device: SyncDevice) {
  return JSON.parse(device.storedEntries.get(QUEUE_KEY)!).data;
}

/** Leaves Maya offline with the synced task "Cached" and the unsynced task "Queued". */
export async function launchWithStoredTasks() {
  const { maya } = await launchPair();
  const cachedTaskId = maya.addTask({ title: 'Cached' });
  await advanceClock();
  maya.network.setConnected(false);
  maya.addTask({ title: 'Queued' });
  await advanceClock();
  return { maya, cachedTaskKey: getRecordKey('tasks', maya.getTask(cachedTaskId)) };
}

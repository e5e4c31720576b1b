import { connectAdmin } from '../../../dev/adminConnection';
import { createListBuilder, type ListBuilder } from '../../../dev/sampleData/listBuilder';
import { writeRecords } from '../../../dev/sampleData/serverRecords';
import { eventDocumentSchema } from '../../../src/domain/documents';
import type { EmulatorDevice } from '../../support/emulator/emulatorDevice';

// Reads and writes the list of a device through the Admin SDK, as the functions would.

const { firestore } = connectAdmin();

afterAll(() => firestore.terminate());

export function getTaskReference(device: EmulatorDevice, taskId: string) {
  return firestore.doc(`lists/${device.getScope().listId}/tasks/${taskId}`);
}

/** Returns the events of the list in commit order. */
export async function readEvents(device: EmulatorDevice) {
  const events = firestore.collection(`lists/${device.getScope().listId}/events`);
  const { docs } = await events.orderBy('syncedAt').get();
  return docs.map((snapshot) => eventDocumentSchema.parse(snapshot.data()));
}

/** Writes the past actions of `buildList` to the server, and returns what it returns. */
export async function writeHistory<Result>(
  device: EmulatorDevice,
  buildList: (builder: ListBuilder) => Result,
): Promise<Result> {
  const settings = { ...device.getScope(), partnerId: null, nowMs: Date.now(), timeZone: 'UTC' };
  const builder = createListBuilder(settings);
  const result = buildList(builder);
  await writeRecords(firestore, builder.getRecords());
  return result;
}

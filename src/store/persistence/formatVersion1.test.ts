import { createFakeDevice } from '../../../tests/support/fakes/fakeDevice';
import { createFakeServer } from '../../../tests/support/fakes/fakeServer';
import { createClient } from '../../sync/client';
// Installed apps hold data in this format. If a test here fails, add a migration: never edit it.
import fixture from './formatVersion1.fixture.json';

async function openFixture() {
  const device = createFakeDevice(createFakeServer(), 'maya');
  for (const [key, value] of Object.entries(fixture)) {
    device.storedEntries.set(key, JSON.stringify(value));
  }
  const client = createClient(device.services);
  await client.loadStoredData();
  return {
    device,
    state: client.listStore.getState(),
    preferences: client.preferencesStore.getState(),
  };
}

test('reports nothing', async () => {
  const { device } = await openFixture();

  expect(device.reportedErrors).toEqual([]);
});

test('reads every preference', async () => {
  const { preferences } = await openFixture();

  expect(preferences).toMatchObject(fixture['eitherway/preferences'].data);
});

test('reads the session with every kind of operation', async () => {
  const { state } = await openFixture();

  expect({ session: state.session, entries: state.queue }).toEqual(fixture['eitherway/queue'].data);
});

test('reads the cache', async () => {
  const { state } = await openFixture();

  expect([
    state.cursors,
    ...state.confirmedTasks.values(),
    ...state.confirmedEvents.values(),
  ]).toEqual([
    fixture['eitherway/cache/list/cursors'].data,
    fixture['eitherway/cache/list/tasks/cached'].data,
    fixture['eitherway/cache/list/events/completion'].data,
  ]);
});

test('replays the queue', async () => {
  const { state } = await openFixture();

  expect(state.tasks.get('queued')).toMatchObject({
    title: 'Pay rent',
    notes: 'By transfer',
    status: 'open',
    postponedUntil: '2027-01-16',
    version: 9,
  });
});

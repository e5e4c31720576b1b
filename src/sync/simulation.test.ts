import fc from 'fast-check';

import type { SyncDevice } from '../../tests/support/devices/syncDevice';
import {
  expectDevicesToEqualServer,
  expectDoneToMatchTasks,
  expectNoErrors,
  expectNoLostSave,
  expectNoRepeatedOperation,
  expectOneEntryPerOccurrence,
  expectValidTasks,
} from '../../tests/support/simulation/invariants';
import { runSchedule } from '../../tests/support/simulation/runSchedule';
import { scheduleArbitrary } from '../../tests/support/simulation/steps';
import { MINUTE_MS, SECOND_MS } from '../domain/dates/time';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = MINUTE_MS + RUN_COUNT * SECOND_MS;

/** Leaves `device` with only what its storage holds. */
async function restartOffline(device: SyncDevice) {
  device.network.setConnected(false);
  device.enterForeground();
  await device.client.waitForWrites();
  await device.launchApp();
}

test(
  `two clients converge on the server after each of ${RUN_COUNT} random schedules`,
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const result = await runSchedule(schedule);

      expectNoRepeatedOperation(result);
      expectNoLostSave(result);
      expectDevicesToEqualServer(result);
      expectValidTasks(result);
      expectOneEntryPerOccurrence(result);
      expectDoneToMatchTasks(result);
      expectNoErrors(result);

      for (const device of result.devices) await restartOffline(device);
      expectDevicesToEqualServer(result);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);

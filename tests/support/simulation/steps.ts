import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/dates/time';
import { assigneeRoleSchema } from '../../../src/domain/members/assignee';
import { COMMIT_TIMEOUT_MS } from '../../../src/sync/engine/queueWorker';
import type { ListenerName, RequestFault } from '../fakes/fakeNetwork';
import {
  createAfterDoneRule,
  createCalendarRule,
  createMonthDayRule,
  createWeekdayRule,
} from '../fixtures/repeatRules';

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

function defineAction<const Kind extends string, Values>(
  kind: Kind,
  weight: number,
  values: { [Key in keyof Values]: fc.Arbitrary<Values[Key]> },
) {
  return { weight, arbitrary: fc.record<Values>(values).map((record) => ({ kind, ...record })) };
}

const taskFields = {
  title: fc.constantFrom('Dishes', 'Laundry', 'Bins'),
  notes: fc.constantFrom(null, 'Before noon', 'Upstairs'),
  assignee: fc.constantFrom(...assigneeRoleSchema.options),
  repeat: fc.option(
    fc.constantFrom(
      createCalendarRule(1, 'day'),
      createWeekdayRule([0, 4]),
      createMonthDayRule(31),
      createAfterDoneRule(3, 'day'),
    ),
    { freq: 3 },
  ),
  isAlternating: fc.boolean(),
};

// Favors the oldest task, so that the two devices often act on the same one.
const taskIndex = fc.oneof(fc.constant(0), fc.nat(1), fc.nat(9));

const userActionArbitrary = fc.oneof(
  defineAction('add', 2, {
    fieldsList: fc.array(fc.record(taskFields), { minLength: 1, maxLength: 3 }),
  }),
  defineAction('edit', 3, { taskIndex, changes: fc.record(taskFields, { requiredKeys: [] }) }),
  defineAction('complete', 8, { taskIndex }),
  defineAction('uncomplete', 3, { taskIndex }),
  defineAction('delete', 2, { taskIndex }),
  defineAction('restore', 1, { taskIndex }),
  defineAction('skip', 2, { taskIndex }),
  defineAction('postpone', 2, { taskIndex, optionIndex: fc.nat(2) }),
  defineAction('undo', 4, {}),
  defineAction('discard', 1, {}),
);

const requestFault = fc.constantFrom<RequestFault>(
  { isResponseLost: true },
  { responseDelayMs: SECOND_MS },
  { responseDelayMs: Infinity },
  { requestDelayMs: SECOND_MS },
  // Reaches the server after the client has timed out and retried.
  { requestDelayMs: 3 * COMMIT_TIMEOUT_MS },
  { requestDelayMs: Infinity },
);

const connection = fc.constantFrom('online', 'airplaneMode', 'unreachable');

const environmentActionArbitrary = fc.oneof(
  defineAction('setConnection', 6, { connection }),
  defineAction('injectFault', 5, { fault: requestFault }),
  defineAction('pauseListeners', 2, { names: fc.subarray<ListenerName>(['tasks', 'events']) }),
  defineAction('restart', 2, {}),
  defineAction('scheduleCrash', 2, { writeCount: fc.nat(6) }),
  defineAction('setStorageFull', 1, { isFull: fc.boolean() }),
  defineAction('enterForeground', 1, {}),
  defineAction('advanceDays', 2, { dayCount: fc.constantFrom(1, 1, 2, 7, 26) }),
  defineAction('setClockSkew', 1, { skewMs: fc.constantFrom(0, -HOUR_MS, DAY_MS, -DAY_MS) }),
);

const stepArbitrary = fc.record({
  deviceName: fc.constantFrom('maya', 'sam'),
  action: fc.oneof(
    { weight: 3, arbitrary: userActionArbitrary },
    { weight: 2, arbitrary: environmentActionArbitrary },
  ),
  /** The time until the next step. With null, that step runs before any request or write. */
  delayMs: fc.constantFrom(0, null, 10, 3 * SECOND_MS, MINUTE_MS),
});

export const scheduleArbitrary = fc.record({
  initialTasks: fc.array(fc.record(taskFields), { minLength: 1, maxLength: 2 }),
  initialConnections: fc.record({ maya: connection, sam: connection }),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

export type UserAction = ValueOf<typeof userActionArbitrary>;
export type Step = ValueOf<typeof stepArbitrary>;
export type SimulationSchedule = ValueOf<typeof scheduleArbitrary>;

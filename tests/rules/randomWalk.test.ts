import fc from 'fast-check';

import { addDays } from '../../src/domain/dates/localDate';
import { changeEventSchema, type ChangeEvent } from '../../src/domain/tasks/changeEvent';
import type { Task } from '../../src/domain/tasks/task';
import { commitOperation } from '../../src/services/firebase/commitOperation';
import { LIST_ID, NOW_MS, TODAY } from '../support/fixtures/factories';
import { repeatRuleArbitrary } from '../support/fixtures/repeatRules';
import { deleteAsServer, getFirestoreAs, MEMBERS, writeAsServer } from './environment';
import { toOperation, getEventPath, type Action } from './taskWrites';

// For a longer or different walk, set these environment variables.
const SEED = Number(process.env.RULES_WALK_SEED ?? 1);
const TASK_COUNT = Number(process.env.RULES_WALK_TASK_COUNT ?? 20);
const STEPS_PER_TASK = 50;

const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1 });
const dateArbitrary = fc.nat(800).map((dayCount) => addDays(TODAY, dayCount));

const fieldArbitraries = {
  title: textArbitrary,
  notes: fc.option(textArbitrary),
  assignee: fc.constantFrom('me', 'partner', 'either'),
  repeat: fc.option(repeatRuleArbitrary, { freq: 3 }),
  isAlternating: fc.boolean(),
};

/** The frequency of each step. `purge` and `toggleMembership` are the server's. */
const STEP_WEIGHTS = {
  complete: 8,
  uncomplete: 5,
  edit: 5,
  delete: 1,
  restore: 2,
  skip: 2,
  unskip: 2,
  postpone: 1,
  purge: 1,
  toggleMembership: 1,
};

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  actor: fc.constantFrom(...MEMBERS),
  /** How many steps ago the action happened, as if it had waited in an offline queue. */
  age: fc.nat(6),
  localDate: dateArbitrary,
  otherDate: fc.option(dateArbitrary),
  changes: fc.record(fieldArbitraries, { requiredKeys: [] }),
  occurrenceField: fc.constantFrom('nextDueAt', 'completedOccurrenceDate', 'skippedOccurrenceDate'),
  hasSeenLastCompletion: fc.constantFrom(true, false, false, false),
  isRetraction: fc.boolean(),
});

const walkArbitrary = fc.record({
  creator: fc.constantFrom(...MEMBERS),
  fields: fc.record(fieldArbitraries),
  dates: fc.option(fc.record({ anchorDate: dateArbitrary, dueDate: dateArbitrary })),
  steps: fc.array(stepArbitrary, { minLength: STEPS_PER_TASK, maxLength: STEPS_PER_TASK }),
});

type Walk = typeof walkArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createAction(step: Walk['steps'][number], task: Task): Action {
  const { kind, changes, otherDate, isRetraction } = step;
  const completionId = task.completionId ?? 'none';
  switch (kind) {
    case 'edit':
      return { kind, changes, lastDoneDate: otherDate };
    case 'complete':
      return {
        kind,
        occurrenceDate: task[step.occurrenceField],
        previousCompletionId: step.hasSeenLastCompletion ? completionId : undefined,
      };
    case 'uncomplete':
      return { kind, completionId, isRetraction };
    case 'skip':
    case 'postpone':
      return { kind, occurrenceDate: task.nextDueAt ?? TODAY, postponedUntil: otherDate };
    case 'unskip':
      return {
        kind,
        occurrenceDate: task.skippedOccurrenceDate ?? TODAY,
        postponedUntil: otherDate,
      };
    case 'delete':
    case 'restore':
      return { kind };
    default:
      throw new Error(`Step "${kind}" is not an operation`);
  }
}

function setMembers(hasPartner: boolean) {
  return writeAsServer({ [`lists/${LIST_ID}`]: { memberIds: hasPartner ? MEMBERS : ['owner'] } });
}

/** Returns the committed events. Rejects at the first write that the rules deny. */
async function runWalk(taskId: string, { creator, fields, dates, steps }: Walk) {
  const events: ChangeEvent[] = [];
  let hasPartner = true;

  async function commitAction(actor: Walk['creator'], action: Action): Promise<Task> {
    const memberId = hasPartner ? actor : 'owner';
    const operation = toOperation({ ...action, taskId });
    const scope = { memberId, listId: LIST_ID };
    const { task, event } = await commitOperation(getFirestoreAs(memberId), scope, operation);
    if (event) events.push(event);
    return task!;
  }

  await setMembers(hasPartner);
  let task = await commitAction(creator, {
    kind: 'add',
    fields,
    dates: dates ?? undefined,
    at: NOW_MS,
  });
  for (const [index, step] of steps.entries()) {
    if (step.kind === 'purge') {
      await deleteAsServer(getEventPath(task.completionId ?? task.lastEventId));
    } else if (step.kind === 'toggleMembership') {
      hasPartner = !hasPartner;
      await setMembers(hasPartner);
    } else {
      const time = { at: NOW_MS + index - step.age, localDate: step.localDate };
      task = await commitAction(step.actor, { ...createAction(step, task), ...time });
    }
  }
  return events;
}

function getEventVariant({ kind, superseded, reinstatesEventId }: ChangeEvent): string {
  if (superseded) return 'superseding';
  return reinstatesEventId ? 'reinstating' : kind;
}

test(
  'allows every write of a random walk through each variant of event',
  async () => {
    const walks = fc.sample(walkArbitrary, { seed: SEED, numRuns: TASK_COUNT, unbiased: true });
    const events: ChangeEvent[] = [];

    for (const [index, walk] of walks.entries()) {
      events.push(...(await runWalk(`task-${index}`, walk)));
    }

    expect(new Set(events.map(getEventVariant))).toEqual(
      new Set([...changeEventSchema.shape.kind.options, 'superseding', 'reinstating']),
    );
  },
  TASK_COUNT * 20_000,
);

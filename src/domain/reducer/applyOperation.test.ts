import {
  createEvent,
  createOperation,
  createOperationContext,
  createTask,
  createTaskFields,
  NOW_MS,
  TODAY,
} from '../../../tests/support/fixtures/factories';
import { applyOperations } from '../../../tests/support/fixtures/reducer';
import { createWeekdayRule } from '../../../tests/support/fixtures/repeatRules';
import type { OperationOf, TaskFields } from '../tasks/operation';
import { applyOperation } from './applyOperation';
import { getOperationTime } from './operationTime';
import { planCommit } from './planCommit';

const SUNDAY_RULE = createWeekdayRule([0]);
const context = createOperationContext();

function applyAdd(fields: Partial<TaskFields>, dates?: OperationOf<'add'>['dates']) {
  const operation = createOperation('add', { fields: createTaskFields(fields), dates });
  return applyOperation(null, operation, context)!;
}

describe('an add', () => {
  test('creates an open task at version 1', () => {
    expect(applyAdd({ title: 'Dishes' }).task).toMatchObject({
      title: 'Dishes',
      status: 'open',
      version: 1,
      createdBy: 'maya',
      createdAt: NOW_MS,
    });
  });

  test.each([
    ['me', 'maya'],
    ['partner', 'sam'],
    ['either', 'either'],
  ] as const)('resolves the assignee %s to %s', (assignee, expectedAssignee) => {
    expect(applyAdd({ assignee }).task.assignee).toBe(expectedAssignee);
  });

  test('makes a recurring task due at once, ahead of its anchor', () => {
    expect(applyAdd({ repeat: SUNDAY_RULE }).task).toMatchObject({
      nextDueAt: TODAY,
      repeatAnchorDate: '2027-01-17',
    });
  });

  test('keeps the dates of a task from another list', () => {
    const dates = { anchorDate: '2027-01-03', dueDate: '2027-01-24' };

    expect(applyAdd({ repeat: SUNDAY_RULE }, dates).task).toMatchObject({
      nextDueAt: '2027-01-24',
      repeatAnchorDate: '2027-01-03',
    });
  });

  test('has no effect on an existing task', () => {
    expect(applyOperation(createTask(), createOperation('add'), context)).toBeNull();
  });
});

test.each([
  'edit',
  'complete',
  'uncomplete',
  'delete',
  'restore',
  'skip',
  'unskip',
  'postpone',
] as const)('ignores %s for a missing task', (kind) => {
  expect(applyOperation(null, createOperation(kind), context)).toBeNull();
});

test('raises the version by one', () => {
  const { task } = applyOperations(createTask({ version: 7 }), createOperation('delete'));

  expect(task.version).toBe(8);
});

test('records an operation in an event with its id', () => {
  const { task, event } = applyOperations(createTask(), createOperation('delete', { id: 'op-1' }));

  expect(event).toMatchObject({ id: 'op-1', kind: 'deleted', actor: 'maya', at: NOW_MS });
  expect(task.lastEventId).toBe('op-1');
});

test('hands the turn of a former member to Either', () => {
  const task = createTask({ repeat: SUNDAY_RULE, assignee: 'sam', isAlternating: true });
  const soloContext = createOperationContext({ partnerId: null });

  const result = applyOperation(task, createOperation('skip'), soloContext);

  expect(result?.task).toMatchObject({ assignee: 'either', isAlternating: false });
});

describe('planCommit', () => {
  const operation = createOperation('complete');

  test('applies an operation that has no event', () => {
    const plan = planCommit({ task: createTask(), event: null, context }, operation);

    expect(plan?.task.status).toBe('done');
  });

  test('writes nothing for an operation whose event exists', () => {
    expect(planCommit({ task: createTask(), event: createEvent(), context }, operation)).toBeNull();
  });
});

describe('getOperationTime', () => {
  const at = NOW_MS + 5000;
  const titleEdit = createOperation('edit', { changes: { title: 'Edited' } });
  const completion = createOperation('complete', { occurrenceDate: TODAY });

  test.each([
    { operation: titleEdit, history: [{ ...titleEdit, at }] },
    { operation: completion, history: [completion, createOperation('uncomplete', { at })] },
    { operation: createOperation('uncomplete'), history: [{ ...completion, at }] },
    {
      operation: createOperation('delete'),
      history: [createOperation('delete'), createOperation('restore', { at })],
    },
    { operation: createOperation('restore'), history: [createOperation('delete', { at })] },
    { operation: createOperation('postpone'), history: [createOperation('postpone', { at })] },
  ])('moves $operation.kind past the value that it replaces', ({ operation, history }) => {
    const { task } = applyOperations(createTask({ repeat: SUNDAY_RULE }), ...history);

    expect(getOperationTime(task, operation)).toBe(at + 1);
  });

  test('ignores the time of a field that the edit leaves alone', () => {
    const notesEdit = createOperation('edit', { changes: { notes: 'Edited' }, at });
    const { task } = applyOperations(createTask(), notesEdit);

    expect(getOperationTime(task, titleEdit)).toBe(NOW_MS);
  });
});

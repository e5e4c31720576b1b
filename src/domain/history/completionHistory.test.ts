import { createEvent, createTask, NOW_MS, TODAY } from '../../../tests/support/fixtures/factories';
import type { ChangeEvent } from '../tasks/changeEvent';
import { getCompletions } from './completionHistory';

function getCompletionIds(events: ChangeEvent[], task = createTask()) {
  return getCompletions(events, new Map([[task.id, task]])).map(({ event }) => event.id);
}

const earlier = createEvent({ id: 'earlier' });
const later = createEvent({ id: 'later', at: NOW_MS + 1 });
const superseding = { ...earlier, cancelsEventId: 'later' };
const uncompletion = createEvent({ kind: 'uncompleted', cancelsEventId: 'earlier' });

test('lists the newest completion first', () => {
  expect(getCompletionIds([earlier, later])).toEqual(['later', 'earlier']);
});

test('orders completions with the same time regardless of their arrival', () => {
  const other = createEvent({ id: 'other' });

  expect(getCompletionIds([earlier, other])).toEqual(getCompletionIds([other, earlier]));
});

test('omits a reverted completion', () => {
  expect(getCompletionIds([earlier, uncompletion])).toEqual([]);
});

test('omits a superseded completion', () => {
  expect(getCompletionIds([later, superseding])).toEqual(['earlier']);
});

test('lists a reinstated completion', () => {
  const retraction = { ...uncompletion, reinstatesEventId: 'later' };

  expect(getCompletionIds([retraction, later, superseding])).toEqual(['later']);
});

test('omits a completion whose task is missing', () => {
  expect(getCompletionIds([createEvent({ taskId: 'purged' })])).toEqual([]);
});

test('omits the completion of a deleted one-off task', () => {
  expect(getCompletionIds([earlier], createTask({ status: 'deleted' }))).toEqual([]);
});

test('lists the occurrences of a deleted recurring task', () => {
  const occurrence = { ...earlier, previous: { ...earlier.previous!, nextDueAt: TODAY } };

  expect(getCompletionIds([occurrence], createTask({ status: 'deleted' }))).toEqual(['earlier']);
});

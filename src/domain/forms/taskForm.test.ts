import { buildTask } from '../../../tests/support/fixtures/builtTask';
import { MEMBER_IDS, TODAY } from '../../../tests/support/fixtures/factories';
import { createWeekdayRule } from '../../../tests/support/fixtures/repeatRules';
import type { Task } from '../tasks/task';
import type { RepeatForm } from './repeatForm';
import {
  createTaskForm,
  getRepeatEdits,
  getStoredValues,
  pruneEdits,
  validateTaskForm,
  type TaskEdits,
} from './taskForm';

const CONTEXT = { memberIds: MEMBER_IDS, today: TODAY };

/** Returns the changes after `edits`, followed by `repeatValues` on the repeat controls. */
function getChanges(task: Task, edits: TaskEdits, repeatValues?: Partial<RepeatForm>) {
  const storedValues = getStoredValues(task, CONTEXT);
  const form = createTaskForm({ ...storedValues, ...edits }, CONTEXT);
  const repeatEdits = repeatValues && getRepeatEdits(form, { ...form.repeat, ...repeatValues });
  const finalForm = createTaskForm({ ...storedValues, ...edits, ...repeatEdits }, CONTEXT);
  return validateTaskForm(finalForm, storedValues).changes;
}

test('ignores a change of whitespace', () => {
  expect(getChanges(buildTask('Buy milk'), { title: ' Buy\n milk ', notes: '\n' })).toEqual({});
});

test('turns cleared notes into null', () => {
  const task = buildTask('Buy milk', { notes: 'Two pints' });
  expect(getChanges(task, { notes: '' })).toEqual({ notes: null });
});

test.each(['Mop every week', 'Mop every month'])('leaves the rule of "%s" unchanged', (text) => {
  expect(getChanges(buildTask(text), {}, { mode: 'calendar' })).toEqual({});
});

test('omits Take turns for a task that does not repeat', () => {
  expect(getChanges(buildTask('Mop'), { isAlternating: true })).toEqual({});
});

test('shows Either once the chosen partner has left', () => {
  const context = { ...CONTEXT, memberIds: { ...MEMBER_IDS, partnerId: null } };
  const storedValues = getStoredValues(buildTask('Mop'), context);
  expect(createTaskForm({ ...storedValues, assignee: 'partner' }, context).assignee).toBe('either');
});

test('drops an edit that restores the stored value', () => {
  const storedValues = getStoredValues(buildTask('Mop'), CONTEXT);
  const edits = { title: 'Mop', notes: 'Hall', repeat: { ...storedValues.repeat } };
  expect(pruneEdits(edits, storedValues)).toEqual({ notes: 'Hall' });
});

describe('a repeat phrase at the end of the title', () => {
  test('replaces the stored rule', () => {
    const changes = getChanges(buildTask('Mop daily'), { title: 'Sweep every Friday' });
    expect(changes).toEqual({ title: 'Sweep', repeat: createWeekdayRule([5]) });
  });

  test('stays as text if the stored title already ends in it', () => {
    const task = buildTask('Yoga', { title: 'Ask about yoga on Mondays' });
    const title = 'Ask Jo about yoga on Mondays';
    expect(getChanges(task, { title })).toEqual({ title });
  });

  test('is refined by the repeat controls', () => {
    const edits = { title: 'Mop every Friday' };
    const changes = getChanges(buildTask('Mop'), edits, { intervalText: '2' });
    expect(changes).toEqual({ repeat: createWeekdayRule([5], 2) });
  });

  test('stays as text after None is chosen', () => {
    const title = 'Mop every Friday';
    expect(getChanges(buildTask('Mop'), { title }, { mode: 'none' })).toEqual({ title });
  });
});

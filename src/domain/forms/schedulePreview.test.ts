import fc from 'fast-check';

import { buildTask } from '../../../tests/support/fixtures/builtTask';
import { createOperationContext, TODAY } from '../../../tests/support/fixtures/factories';
import { repeatRuleArbitrary } from '../../../tests/support/fixtures/repeatRules';
import { addDays } from '../dates/localDate';
import { DAY_MS } from '../dates/time';
import { isSameRepeatRule } from '../recurrence';
import { applyOperation } from '../reducer/applyOperation';
import { getSchedule } from '../tasks/task';
import { describeNextDates, previewSchedule } from './schedulePreview';

test.each([
  ['Water plants every Wed, Sun', 'Today, then Sun 17 and Wed 20 Jan'],
  ['Pay the rent every month on the 31st', 'Today, then Sun 31 Jan and Sun 28 Feb'],
  ['Change sheets 2 weeks after done', 'Today, then Wed 27 Jan if done on time'],
  ['Buy milk', null],
])('describes the dates of "%s" as %j', (text, expected) => {
  expect(describeNextDates(buildTask(text), TODAY)).toBe(expected);
});

test('starts the dates of a postponed task at its postponement', () => {
  const task = { ...buildTask('Water plants every Sunday'), postponedUntil: '2027-01-20' };
  expect(describeNextDates(task, TODAY)).toBe('Wed 20 Jan, then Sun 24 and Sun 31 Jan');
});

test('previews the schedule that the reducer saves', () => {
  const editArbitrary = fc.record({
    storedRepeat: repeatRuleArbitrary,
    repeat: fc.option(repeatRuleArbitrary),
    ageDayCount: fc.nat(60),
    completionCount: fc.nat(2),
  });
  const property = fc.property(editArbitrary, (edit) => {
    const { storedRepeat, repeat, ageDayCount, completionCount } = edit;
    fc.pre(!isSameRepeatRule(storedRepeat, repeat));
    const ageMs = ageDayCount * DAY_MS;
    const task = buildTask('Mop', { repeat: storedRepeat, ageMs, completionCount });
    const lastDoneDate = completionCount > 0 ? addDays(TODAY, -ageDayCount) : null;
    const header = { id: 'edit', taskId: task.id, at: task.updatedAt, localDate: TODAY };
    const result = applyOperation(
      task,
      { ...header, kind: 'edit', changes: { repeat }, lastDoneDate },
      createOperationContext(),
    );

    const previewTask = previewSchedule(task, { repeat }, { today: TODAY, timeZone: 'UTC' });

    expect(getSchedule(previewTask)).toEqual(getSchedule(result!.task));
  });
  fc.assert(property, { seed: 5 });
});

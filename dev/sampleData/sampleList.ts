import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates/time';
import { HISTORY_DAY_COUNT } from '../../src/domain/limits';
import type { ListBuilder } from './listBuilder';

const FINISHED_TITLES = [
  'Empty the dishwasher',
  'Pick up the prescription',
  'Renew the parking permit',
  'Fold the laundry',
  'Order cat food',
  'Clean the fridge',
  'Post the birthday card',
  'Mop the kitchen',
  'Send the meter reading',
  'Book the dentist',
  'Take the glass to recycling',
];

/** The number of one-off tasks finished on each day, counting back from today, in a cycle. */
const DAILY_COMPLETION_COUNTS = [2, 2, 1, 3, 4, 1, 2];
/** One day less than Done lists, because the oldest completions are some hours older still. */
const SAMPLE_DAY_COUNT = HISTORY_DAY_COUNT - 1;

/** Adds the open tasks of a typical household, with recurring ones both ready and coming up. */
export function addSampleTasks(builder: ListBuilder): void {
  const ageMs = SAMPLE_DAY_COUNT * DAY_MS;
  const notes = 'The fern only needs a little.';
  const plantsId = builder.addTask('Water plants every Wed, Sun', { ageMs, assignee: 'me', notes });
  builder.addTask('Book the boiler service', { ageMs, assignee: 'me' });
  const binsId = builder.addTask('Take the bins out every Tuesday', {
    ageMs,
    assignee: 'me',
    isAlternating: true,
  });
  builder.addTask('Return the parcel', { ageMs, assignee: 'partner' });
  builder.addTask('Buy milk', { ageMs, actor: 'partner' });
  builder.addTask('Change sheets 2 weeks after done');
  builder.addTask('Call the landlord', { notes: 'About the kitchen tap' });
  const stairsId = builder.addTask('Vacuum the stairs every Saturday', { ageMs });
  const towelsId = builder.addTask('Wash the towels 10 days after done', { ageMs });
  const rentId = builder.addTask('Pay the rent every month on the 1st', { ageMs, assignee: 'me' });

  builder.completeTask(rentId, { ageMs: 12 * DAY_MS });
  builder.completeTask(binsId, { ageMs: 8 * DAY_MS });
  builder.completeTask(stairsId, { ageMs: 4 * DAY_MS, actor: 'partner' });
  builder.completeTask(plantsId, { ageMs: 3 * DAY_MS });
  builder.completeTask(towelsId, { ageMs: 86 * MINUTE_MS, actor: 'partner' });
}

/** Adds a month of one-off tasks that the two members finished in turn. */
export function addSampleHistory(builder: ListBuilder): void {
  let taskIndex = 0;
  for (let dayIndex = 0; dayIndex < SAMPLE_DAY_COUNT; dayIndex++) {
    const completionCount = DAILY_COMPLETION_COUNTS[dayIndex % DAILY_COMPLETION_COUNTS.length] ?? 0;
    for (let index = 0; index < completionCount; index++) {
      const ageMs = dayIndex * DAY_MS + index * HOUR_MS + ((taskIndex * 7 + 3) % 60) * MINUTE_MS;
      const title = FINISHED_TITLES[taskIndex % FINISHED_TITLES.length] ?? '';
      const taskId = builder.addTask(title, { ageMs: ageMs + HOUR_MS });
      builder.completeTask(taskId, { ageMs, actor: taskIndex % 2 === 0 ? 'me' : 'partner' });
      taskIndex += 1;
    }
  }
}

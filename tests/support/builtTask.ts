import { createListBuilder, type ListBuilder } from '../../dev/sampleData/listBuilder';

/** A Wednesday. */
export const TODAY = '2027-01-13';
export const MEMBER_IDS = { memberId: 'maya', partnerId: 'sam' };

/** Returns the task that adding `text` on `TODAY` creates, after `completionCount` completions. */
export function buildTask(
  text: string,
  options: Parameters<ListBuilder['addTask']>[1] & { completionCount?: number } = {},
) {
  const { completionCount = 0, ...taskOptions } = options;
  const settings = { ...MEMBER_IDS, listId: 'list', nowMs: Date.parse(TODAY), timeZone: 'UTC' };
  const builder = createListBuilder(settings);
  const taskId = builder.addTask(text, taskOptions);
  for (let index = 0; index < completionCount; index++) builder.completeTask(taskId, taskOptions);
  return builder.getRecords().tasks[0]!;
}

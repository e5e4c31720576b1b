import { createListBuilder, type ListBuilder } from '../../dev/sampleData/listBuilder';
import { LIST_ID, MEMBER_IDS, NOW_MS } from './factories';

/** Returns the task that adding `text` at `NOW_MS` creates, after `completionCount` completions. */
export function buildTask(
  text: string,
  options: Parameters<ListBuilder['addTask']>[1] & { completionCount?: number } = {},
) {
  const { completionCount = 0, ...taskOptions } = options;
  const settings = { ...MEMBER_IDS, listId: LIST_ID, nowMs: NOW_MS, timeZone: 'UTC' };
  const builder = createListBuilder(settings);
  const taskId = builder.addTask(text, taskOptions);
  for (let index = 0; index < completionCount; index++) builder.completeTask(taskId, taskOptions);
  return builder.getRecords().tasks[0]!;
}

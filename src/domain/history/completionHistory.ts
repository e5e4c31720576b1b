import type { ChangeEvent } from '../tasks/changeEvent';
import type { Task } from '../tasks/task';

export interface Completion {
  event: ChangeEvent;
  task: Task;
}

/** Returns, by completion id, how often it was cancelled less how often it was reinstated. */
function countCancellations(events: readonly ChangeEvent[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { cancelsEventId, reinstatesEventId } of events) {
    if (cancelsEventId) counts.set(cancelsEventId, (counts.get(cancelsEventId) ?? 0) + 1);
    if (reinstatesEventId) counts.set(reinstatesEventId, (counts.get(reinstatesEventId) ?? 0) - 1);
  }
  return counts;
}

/** The id breaks a tie, so that both devices list the same order. */
function compareNewestFirst({ event: first }: Completion, { event: second }: Completion): number {
  if (first.at !== second.at) return second.at - first.at;
  return first.id < second.id ? 1 : -1;
}

/** Returns the completions in `events` that are in effect, newest first. */
export function getCompletions(
  events: readonly ChangeEvent[],
  tasks: ReadonlyMap<string, Task>,
): Completion[] {
  const cancellationCounts = countCancellations(events);
  const completions: Completion[] = [];
  for (const event of events) {
    const task = tasks.get(event.taskId);
    if (event.kind !== 'completed' || task === undefined) continue;
    const isCancelled = (cancellationCounts.get(event.id) ?? 0) > 0;
    // The occurrences of a deleted recurring task stay in the history.
    const isDeletedOneOff = task.status === 'deleted' && event.previous?.nextDueAt === null;
    if (!isCancelled && !isDeletedOneOff) completions.push({ event, task });
  }
  return completions.sort(compareNewestFirst);
}

import type { RecurringSection, RecurringSections } from '../../store/recurringSelectors';

// The key of a heading is its section, and that of a Ready row is its task id, as on the List. A
// Coming up row has another key, or FlashList would scroll after a completed row to keep it still.
const COMING_UP_PREFIX = 'comingUp/';

export interface RecurringItem {
  section: RecurringSection;
  /** Null for the section's heading. */
  taskId: string | null;
}

/** Returns the keys of the heading and the rows of each non-empty section. */
export function getRecurringKeys({ ready, comingUp }: RecurringSections): string[] {
  const readyKeys = ['ready', ...ready.map((task) => task.id)];
  const comingUpKeys = ['comingUp', ...comingUp.map((task) => COMING_UP_PREFIX + task.id)];
  return [...(ready.length > 0 ? readyKeys : []), ...(comingUp.length > 0 ? comingUpKeys : [])];
}

export function parseRecurringKey(key: string): RecurringItem {
  if (key === 'ready' || key === 'comingUp') return { section: key, taskId: null };
  if (!key.startsWith(COMING_UP_PREFIX)) return { section: 'ready', taskId: key };
  return { section: 'comingUp', taskId: key.slice(COMING_UP_PREFIX.length) };
}

import { formatRelativeDatePhrase } from '../domain/dates/dateLabel';
import type { LocalDate } from '../domain/dates/time';
import { getEffectiveDueDate } from '../domain/tasks/task';
import { formatCount } from '../domain/text/pluralize';
import type { AppliedOperation } from '../store/taskCommands';

const MAX_QUOTED_TITLE_LENGTH = 40;

/** Returns `title` in quotes, shortened so that the rest of a snackbar's sentence stays visible. */
export function quoteTitle(title: string): string {
  const characters = Array.from(title);
  if (characters.length <= MAX_QUOTED_TITLE_LENGTH) return `“${title}”`;
  return `“${characters.slice(0, MAX_QUOTED_TITLE_LENGTH).join('').trimEnd()}…”`;
}

/** Returns "Completed “Buy milk”", followed for a recurring task by the date of its return. */
export function describeResult(verb: string, { task }: AppliedOperation, today: LocalDate): string {
  const result = `${verb} ${quoteTitle(task.title)}`;
  const dueDate = getEffectiveDueDate(task);
  return dueDate ? `${result}. Back ${formatRelativeDatePhrase(dueDate, today)}` : result;
}

export function describeDeletions([first, ...others]: AppliedOperation[]): string {
  if (first && others.length === 0) return `Deleted ${quoteTitle(first.task.title)}`;
  return `${others.length + 1} deleted`;
}

export function describeUndo([first, ...others]: AppliedOperation[]): string {
  if (first && others.length === 0) return `Undone. ${quoteTitle(first.task.title)} is back`;
  return `Undone. ${formatCount(others.length + 1, 'task')} are back`;
}

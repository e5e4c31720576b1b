import { MAX_OPEN_TASK_COUNT, MAX_PASTED_LINE_COUNT } from '../limits';
import { parseRepeatPhrase } from '../repeatPhrase';
import type { TaskFields } from '../tasks/operation';
import { titleInputSchema } from '../tasks/task';
import { formatCount } from '../text/pluralize';
import { parsePastedList } from './pastedList';

export type DraftEntry = Pick<TaskFields, 'title' | 'repeat'>;

export interface TaskDraft {
  /** One entry a line. Empty if there is an error. */
  entries: DraftEntry[];
  error: string | null;
}

interface DraftOptions {
  /** Leaves the repeat phrase of a single line in its title. */
  isPlainText: boolean;
  openTaskCount: number;
}

function findCountError(lineCount: number, openTaskCount: number): string | null {
  if (lineCount > MAX_PASTED_LINE_COUNT) {
    return `You can add up to ${MAX_PASTED_LINE_COUNT} lines at once. This has ${formatCount(lineCount, 'line')}.`;
  }
  if (lineCount > 0 && openTaskCount + lineCount > MAX_OPEN_TASK_COUNT) {
    return `A list holds up to ${formatCount(MAX_OPEN_TASK_COUNT, 'open task')}. Finish or delete some first.`;
  }
  return null;
}

/** Reads the text of the add field as tasks, or as the message for the first limit it exceeds. */
export function parseTaskDraft(
  text: string,
  { isPlainText, openTaskCount }: DraftOptions,
): TaskDraft {
  const lines = parsePastedList(text);
  const countError = findCountError(lines.length, openTaskCount);
  if (countError !== null) return { entries: [], error: countError };

  const isLiteral = isPlainText && lines.length === 1;
  const entries: DraftEntry[] = [];
  for (const [index, line] of lines.entries()) {
    const { title, repeat } = isLiteral ? { title: line, repeat: null } : parseRepeatPhrase(line);
    const result = titleInputSchema.safeParse(title);
    if (!result.success) {
      const location = lines.length > 1 ? `Task ${index + 1}: ` : '';
      return { entries: [], error: `${location}${result.error.issues[0]?.message}` };
    }
    entries.push({ title: result.data, repeat });
  }
  return { entries, error: null };
}

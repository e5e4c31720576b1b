import type { LocalDate } from '../dates/time';
import {
  getAssigneeRole,
  resolveAssignee,
  type AssigneeRole,
  type MemberIds,
} from '../members/assignee';
import { isSameRepeatRule } from '../recurrence';
import type { RepeatRule } from '../repeat/repeatRule';
import { parseRepeatPhrase } from '../repeatPhrase';
import type { TaskFields } from '../tasks/operation';
import { getRepeatRule, notesInputSchema, titleInputSchema, type Task } from '../tasks/task';
import {
  createRepeatForm,
  createRepeatRule,
  repeatFormSchema,
  type RepeatForm,
} from './repeatForm';

export interface TaskFormValues {
  title: string;
  notes: string;
  assignee: AssigneeRole;
  repeat: RepeatForm;
  isAlternating: boolean;
  /** The rule of a repeat phrase that stays in `title` as plain text. */
  literalRepeat: RepeatRule | null;
}

/** The values that the member has changed. Every other value follows the stored task. */
export type TaskEdits = Partial<TaskFormValues>;

export interface TaskForm extends TaskFormValues {
  /** Set while `title` ends in a repeat phrase. `repeat` then shows the phrase's rule. */
  phrase: { titleWithoutPhrase: string; repeat: RepeatRule } | null;
}

export interface TaskFormValidation {
  /** The valid fields that differ from the stored task. */
  changes: Partial<TaskFields>;
  errors: Record<'title' | 'notes' | 'repeat', string | undefined>;
}

interface TaskFormContext {
  memberIds: MemberIds;
  today: LocalDate;
}

export function getStoredValues(task: Task, { memberIds, today }: TaskFormContext): TaskFormValues {
  return {
    title: task.title,
    notes: task.notes ?? '',
    assignee: getAssigneeRole(task.assignee, memberIds),
    repeat: createRepeatForm(getRepeatRule(task), task.repeatAnchorDate ?? today),
    isAlternating: task.isAlternating,
    literalRepeat: parseRepeatPhrase(task.title).repeat,
  };
}

/** Returns `edits` without the values that equal `storedValues`, so that they follow it again. */
export function pruneEdits(edits: TaskEdits, storedValues: TaskFormValues): TaskEdits {
  const storedEntries = new Map(Object.entries(storedValues));
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(storedEntries.get(field)),
    ),
  );
}

/** Returns what the editor shows for `values`. */
export function createTaskForm(
  values: TaskFormValues,
  { memberIds, today }: TaskFormContext,
): TaskForm {
  // The partner can leave after being chosen.
  const assignee = getAssigneeRole(resolveAssignee(values.assignee, memberIds), memberIds);
  const { title: titleWithoutPhrase, repeat } = parseRepeatPhrase(values.title);
  if (repeat === null || isSameRepeatRule(repeat, values.literalRepeat)) {
    return { ...values, assignee, phrase: null };
  }
  const phrase = { titleWithoutPhrase, repeat };
  return { ...values, assignee, phrase, repeat: createRepeatForm(repeat, today) };
}

/**
 * Returns the edits that set the repeat controls to `repeat`. The controls take over from a
 * typed phrase, which leaves the title, or stays as plain text if the task is not to repeat.
 */
export function getRepeatEdits({ phrase }: TaskForm, repeat: RepeatForm): TaskEdits {
  if (phrase === null) return { repeat };
  if (repeat.mode === 'none') return { repeat, literalRepeat: phrase.repeat };
  const title = phrase.titleWithoutPhrase;
  return { repeat, title, literalRepeat: parseRepeatPhrase(title).repeat };
}

export function validateTaskForm(form: TaskForm, storedValues: TaskFormValues): TaskFormValidation {
  const title = titleInputSchema.safeParse(form.phrase?.titleWithoutPhrase ?? form.title);
  const notes = notesInputSchema.safeParse(form.notes);
  const repeat = repeatFormSchema.safeParse(form.repeat);

  const changes: Partial<TaskFields> = {};
  if (title.success && title.data !== storedValues.title) changes.title = title.data;
  if (notes.success && (notes.data ?? '') !== storedValues.notes) changes.notes = notes.data;
  if (form.assignee !== storedValues.assignee) changes.assignee = form.assignee;
  if (repeat.success && !isSameRepeatRule(repeat.data, createRepeatRule(storedValues.repeat))) {
    changes.repeat = repeat.data;
  }
  if (form.repeat.mode !== 'none' && form.isAlternating !== storedValues.isAlternating) {
    changes.isAlternating = form.isAlternating;
  }

  const errors = {
    title: title.error?.issues[0]?.message,
    notes: notes.error?.issues[0]?.message,
    repeat: repeat.error?.issues[0]?.message,
  };
  return { changes, errors };
}

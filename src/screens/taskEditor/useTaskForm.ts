import { useState } from 'react';

import {
  createTaskForm,
  getStoredValues,
  pruneEdits,
  validateTaskForm,
  type TaskEdits,
  type TaskForm,
  type TaskFormValidation,
} from '../../domain/forms/taskForm';
import type { Task } from '../../domain/tasks/task';
import { useListState } from '../../hooks/useApp';
import { useToday } from '../../hooks/useCalendar';
import { selectMemberIds } from '../../store/taskSelectors';

interface TaskFormState extends TaskFormValidation {
  form: TaskForm;
  /** The error of the topmost invalid field. */
  firstError: string | undefined;
  hasUnsavedChanges: boolean;
  applyEdits: (values: TaskEdits) => void;
}

/** Merges the member's edits with the current values of `task`. */
export function useTaskForm(task: Task): TaskFormState {
  const context = { memberIds: useListState(selectMemberIds), today: useToday() };
  const [edits, setEdits] = useState<TaskEdits>({});
  const storedValues = getStoredValues(task, context);
  const form = createTaskForm({ ...storedValues, ...edits }, context);
  const { changes, errors } = validateTaskForm(form, storedValues);
  const firstError = errors.title ?? errors.notes ?? errors.repeat;
  const hasUnsavedChanges = firstError !== undefined || Object.keys(changes).length > 0;

  function applyEdits(values: TaskEdits): void {
    setEdits((currentEdits) => pruneEdits({ ...currentEdits, ...values }, storedValues));
  }

  return { form, changes, errors, firstError, hasUnsavedChanges, applyEdits };
}

import type { AccessibilityProps } from 'react-native';

import type { LocalDate } from '../../domain/dates/time';
import type { AssigneeRole } from '../../domain/members/assignee';
import { getPostponeOptions, type PostponeName } from '../../domain/tasks/postponement';
import { isRecurring, type Task } from '../../domain/tasks/task';
import type { TaskActions } from '../../hooks/useTaskActions';

const POSTPONE_LABELS: Record<PostponeName, string> = {
  tomorrow: 'Postpone until tomorrow',
  inThreeDays: 'Postpone for three days',
  nextWeek: 'Postpone until next week',
};

export interface RowAction {
  name: 'complete' | AssigneeRole | 'delete' | 'skip' | PostponeName;
  /** What the screen reader calls the action. */
  label: string;
  run: () => void;
}

interface RowActionContext {
  actions: TaskActions;
  hasPartner: boolean;
  today: LocalDate;
}

/** Returns everything that a row can do to `task`, for both its swipes and the screen reader. */
export function getRowActions(
  task: Task,
  { actions, hasPartner, today }: RowActionContext,
): RowAction[] {
  const assignees: AssigneeRole[] = hasPartner ? ['me', 'partner', 'either'] : ['me', 'either'];
  const rowActions: RowAction[] = [
    { name: 'complete', label: 'Complete', run: () => actions.completeTask(task) },
    ...assignees.map((name) => ({
      name,
      label: `Assign to ${name}`,
      run: () => actions.assignTask(task, name),
    })),
    { name: 'delete', label: 'Delete', run: () => actions.deleteTask(task) },
  ];
  if (!isRecurring(task)) return rowActions;
  return [
    ...rowActions,
    { name: 'skip', label: 'Skip once', run: () => actions.skipTask(task) },
    ...getPostponeOptions(task, today).map(({ name, date }) => ({
      name,
      label: POSTPONE_LABELS[name],
      run: () => actions.postponeTask(task, date),
    })),
  ];
}

/** Returns the props that expose `rowActions` as the screen reader's custom actions. */
export function getAccessibilityActionProps(
  rowActions: RowAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: rowActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      rowActions.find((action) => action.name === nativeEvent.actionName)?.run(),
  };
}

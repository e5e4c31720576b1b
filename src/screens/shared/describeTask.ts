import type { AssigneeRole } from '../../domain/assignee';
import { formatRelativeDate } from '../../domain/dateLabel';
import { describeAssignee } from '../../domain/memberLabel';
import { getOverdueDate } from '../../domain/recurrence';
import { describeRepeatRule } from '../../domain/repeatLabel';
import { getRepeatRule, type Task } from '../../domain/task';
import type { LocalDate } from '../../domain/time';

interface DescriptionContext {
  assignee: AssigneeRole;
  partnerName: string | null;
  today: LocalDate;
}

/** Returns what the screen reader reads for a row: its title, assignee and badges. */
export function describeTask(
  task: Task,
  { assignee, partnerName, today }: DescriptionContext,
): string {
  const repeat = getRepeatRule(task);
  const overdueDate = getOverdueDate(task, today);
  const parts = [task.title, `assigned to ${describeAssignee(assignee, partnerName)}`];
  if (repeat) parts.push(describeRepeatRule(repeat));
  if (task.isAlternating) parts.push('taking turns');
  if (overdueDate) parts.push(`due since ${formatRelativeDate(overdueDate, today)}`);
  return parts.join(', ');
}

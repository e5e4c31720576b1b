import { formatRelativeDate } from '../../domain/dates/dateLabel';
import type { LocalDate } from '../../domain/dates/time';
import type { AssigneeRole } from '../../domain/members/assignee';
import { describeAssignee } from '../../domain/members/memberLabel';
import { getOverdueDate } from '../../domain/recurrence';
import { describeRepeatRule } from '../../domain/repeat/repeatLabel';
import { getRepeatRule, type Task } from '../../domain/tasks/task';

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
